use std::fs;

use serde_json::json;

use super::start_with_tagged_item;
use crate::helpers::{OWNER_EMAIL, OWNER_PHONE, TaggedItem, TestServer};

#[tokio::test]
async fn page_is_titled_with_colour_and_type() {
    let (_server, item, finder) = start_with_tagged_item().await;

    finder
        .get_page(&item.tag_path)
        .await
        .expect_status(200)
        .assert_contains("<h1>Blue suitcase</h1>");
}

#[tokio::test]
async fn item_without_a_colour_is_titled_with_its_type() {
    let (_server, item, finder) = start_with_tagged_item().await;
    item.update_item(json!({ "type": "bike", "colour": null }))
        .await;

    finder
        .get_page(&item.tag_path)
        .await
        .assert_contains("<h1>Bike</h1>");
}

#[tokio::test]
async fn page_omits_everything_that_is_not_shared() {
    let (_server, item, finder) = start_with_tagged_item().await;
    item.update_account(json!({ "displayName": "Camille Martin" }))
        .await;
    item.report_lost().await;
    item.update_item(json!({ "lostNote": "Left on the shuttle" }))
        .await;

    let tag_page = finder.get_page(&item.tag_path).await;
    let scan_page = finder.get_page(&tag_page.get_form_action()).await;

    for private_text in [
        OWNER_PHONE,
        OWNER_EMAIL,
        "@example.com",
        "Camille",
        "Weekend case",
        "shuttle",
    ] {
        tag_page.assert_omits(private_text);
        scan_page.assert_omits(private_text);
    }
}

#[tokio::test]
async fn sharing_the_phone_shows_it_without_the_email() {
    let (_server, item, finder) = start_with_tagged_item().await;
    item.update_account(json!({ "sharePhone": true })).await;

    let page = finder.get_page(&item.tag_path).await;

    page.assert_contains(&format!("href=\"tel:{OWNER_PHONE}\""));
    page.assert_contains(&format!("href=\"sms:{OWNER_PHONE}\""));
    page.assert_omits(OWNER_EMAIL);
}

#[tokio::test]
async fn sharing_the_email_shows_it_without_the_phone() {
    let (_server, item, finder) = start_with_tagged_item().await;
    item.update_account(json!({ "shareEmail": true })).await;

    let page = finder.get_page(&item.tag_path).await;

    page.assert_contains(&format!("href=\"mailto:{OWNER_EMAIL}\""));
    page.assert_omits(OWNER_PHONE);
}

#[tokio::test]
async fn email_address_cannot_add_headers_to_the_mail_link() {
    let (_server, item, finder) = start_with_tagged_item().await;
    item.update_account(json!({ "email": "a?subject=b@example.org", "shareEmail": true }))
        .await;

    finder
        .get_page(&item.tag_path)
        .await
        .assert_contains("mailto:a%3Fsubject%3Db@example.org");
}

#[tokio::test]
async fn banner_appears_once_the_item_is_reported_lost() {
    let (_server, item, finder) = start_with_tagged_item().await;
    finder
        .get_page(&item.tag_path)
        .await
        .assert_omits("reported lost");

    item.report_lost().await;

    finder
        .get_page(&item.tag_path)
        .await
        .assert_contains("This item has been reported lost");
}

#[tokio::test]
async fn tag_url_may_be_lower_case_with_a_trailing_slash_and_a_query() {
    let (_server, item, finder) = start_with_tagged_item().await;

    finder
        .get_page(&format!("{}/?utm=1", item.tag_path.to_lowercase()))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn unknown_or_malformed_code_gets_the_unregistered_page() {
    let server = TestServer::start().await;

    for code in ["AAA-0000", "hello", "%FF", "%00"] {
        let page = server.create_finder().get_page(&format!("/t/{code}")).await;
        page.expect_status(404)
            .assert_contains("This tag is not registered");
    }
}

#[tokio::test]
async fn every_page_forbids_caching_indexing_referrers_and_other_origins() {
    let (_server, item, finder) = start_with_tagged_item().await;

    for path in [
        &item.tag_path,
        &finder.scan_tag(&item.code).await,
        "/",
        "/t/AAA-0000",
        "/missing",
    ] {
        let page = finder.get_page(path).await;
        assert_eq!(page.get_header("cache-control"), "no-store");
        assert_eq!(page.get_header("x-robots-tag"), "noindex");
        assert_eq!(page.get_header("referrer-policy"), "no-referrer");
        let policy = page.get_header("content-security-policy");
        assert!(
            policy.starts_with("default-src 'none';") && !policy.contains("unsafe"),
            "{policy}"
        );
    }
}

#[tokio::test]
async fn cookie_is_http_only_and_secure_under_https() {
    let server = TestServer::start_with(|config, _| {
        config.public_url = "https://tags.example.com".parse().unwrap()
    })
    .await;
    let item = TaggedItem::create(&server).await;

    let page = server.create_finder().get_page(&item.tag_path).await;

    let attributes = page.get_header("set-cookie").split_once("; ").unwrap().1;
    assert_eq!(
        attributes,
        "Max-Age=2592000; Path=/; HttpOnly; SameSite=Lax; Secure"
    );
}

#[tokio::test]
async fn page_reloads_itself_while_the_database_is_unavailable() {
    let (server, item, finder) = start_with_tagged_item().await;
    drop(server.pool.close());

    let page = finder.get_page(&item.tag_path).await.expect_status(503);

    page.assert_contains("Revoir is briefly unavailable");
    assert_eq!(page.get_header("refresh"), "10");
}

/// The server keeps copies, so that it builds from its own directory.
#[test]
fn illustrations_equal_those_of_the_app() {
    for entry in fs::read_dir("templates/illustrations")
        .unwrap()
        .map(Result::unwrap)
    {
        let app_path = format!("../assets/illustrations/{}", entry.file_name().display());
        assert_eq!(
            fs::read(entry.path()).unwrap(),
            fs::read(&app_path).unwrap(),
            "{app_path}"
        );
    }
}
