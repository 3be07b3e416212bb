use crate::helpers::{Page, TestServer};

async fn submit_code(server: &TestServer, input: &str) -> Page {
    let finder = server.create_finder();
    let request = finder
        .build_request(reqwest::Method::GET, "/t")
        .query(&[("code", input)]);
    finder.receive_page(request).await
}

#[tokio::test]
async fn code_as_people_type_it_leads_to_the_tag_page() {
    let server = TestServer::start().await;

    for input in [
        " aaa-7k2q ",
        "AAA 7K2Q",
        "aaa7k2q",
        "AAA–7K2Q",
        "ａａａー７ｋ２ｑ",
    ] {
        let redirect = submit_code(&server, input).await.expect_status(303);
        assert_eq!(redirect.get_header("location"), "/t/AAA-7K2Q", "{input}");
    }
}

#[tokio::test]
async fn malformed_code_is_explained_and_shown_again_as_text() {
    let server = TestServer::start().await;

    let page = submit_code(&server, "\"><b>AAA").await.expect_status(422);

    page.assert_contains("A code is AAA- followed by 4 to 8 letters or digits.");
    page.assert_contains("value=\"&#34;&#62;&#60;b&#62;AAA\"");
}

#[tokio::test]
async fn chosen_language_is_kept_on_the_way_to_the_tag_page() {
    let server = TestServer::start().await;
    let finder = server.create_finder();

    finder
        .get_page("/?lang=ko")
        .await
        .assert_contains("name=\"lang\" value=\"ko\"");
    let redirect = finder.get_page("/t?code=aaa7k2q&lang=ko").await;

    assert_eq!(redirect.get_header("location"), "/t/AAA-7K2Q?lang=ko");
}
