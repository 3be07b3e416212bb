use futures_util::future::join_all;
use serde_json::json;

use super::start_with_tagged_item;

#[tokio::test]
async fn empty_form_redirects_to_the_confirmation() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    let redirect = finder
        .post_form(&path, &[("message", " "), ("lat", ""), ("lng", "")])
        .await;

    assert_eq!(redirect.expect_status(303).get_header("location"), path);
    finder
        .get_page(&path)
        .await
        .assert_contains("Thank you. The owner can see it");
    assert!(item.list_latest_scan_messages().await.is_empty());
}

#[tokio::test]
async fn preset_is_stored_as_a_code_beside_the_text() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    finder
        .post_form(
            &path,
            &[("preset", "with_police"), ("message", "Terminal 2")],
        )
        .await;

    let message = &item.list_latest_scan_messages().await[0];
    assert_eq!(
        [&message["preset"], &message["text"]],
        ["with_police", "Terminal 2"]
    );
}

#[tokio::test]
async fn later_message_does_not_overwrite_the_first() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    finder.send_message(&path, "First").await;
    finder.send_message(&path, "Second").await;

    assert_eq!(item.list_scans().await[0]["message"], "First");
    assert_eq!(item.list_latest_scan_messages().await.len(), 2);
}

#[tokio::test]
async fn scan_keeps_the_latest_position() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    finder
        .post_form(&path, &[("lat", "1"), ("lng", "2"), ("accuracyM", "3")])
        .await;
    finder
        .post_form(
            &path,
            &[("lat", "49.0047"), ("lng", "-2.571"), ("accuracyM", "25.5")],
        )
        .await;
    finder.send_message(&path, "Still here").await;

    let scan = &item.list_scans().await[0];
    let position = json!([
        scan["lat"],
        scan["lng"],
        scan["accuracyM"],
        scan["finderConsent"]
    ]);
    assert_eq!(position, json!([49.0047, -2.571, 25.5, true]));
}

#[tokio::test]
async fn conversation_page_says_that_the_location_is_shared() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    finder.post_form(&path, &[("lat", "1"), ("lng", "2")]).await;

    finder
        .get_page(&path)
        .await
        .assert_contains(">Location shared with the owner.<");
}

#[tokio::test]
async fn double_submit_stores_one_message() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    let fields = [("message", "Belt 28"), ("messageCount", "0")];

    let pages = join_all((0..4).map(|_| finder.post_form(&path, &fields))).await;

    assert!(pages.iter().all(|page| page.status == 303));
    assert_eq!(item.list_latest_scan_messages().await.len(), 1);
}

#[tokio::test]
async fn same_text_sent_again_from_the_next_page_is_a_new_message() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    for _ in 0..2 {
        let page = finder.get_page(&path).await;
        let message_count = page
            .find_between("name=\"messageCount\" value=\"", "\"")
            .unwrap();
        finder
            .post_form(
                &path,
                &[("message", "Hello?"), ("messageCount", message_count)],
            )
            .await;
    }

    assert_eq!(item.list_latest_scan_messages().await.len(), 2);
}

#[tokio::test]
async fn length_limit_counts_an_emoji_or_a_line_break_as_one_character() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    finder
        .send_message(&path, &format!("{}\r\n🧳", "🧳".repeat(498)))
        .await;

    let scans = item.list_scans().await;
    assert_eq!(scans[0]["message"].as_str().unwrap().chars().count(), 500);
}

#[tokio::test]
async fn overlong_message_is_refused_and_shown_again() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let text = "a".repeat(501);

    for path in [&finder.scan_tag(&item.code).await, &item.tag_path] {
        let page = finder
            .post_form(path, &[("message", &text), ("preset", "with_finder")])
            .await;

        let page = page.expect_status(422);
        page.assert_contains("role=\"alert\">Your message is over 500 characters");
        page.assert_contains(&format!("{text}</textarea>"));
        page.assert_contains("value=\"with_finder\" checked");
    }
    assert!(item.list_latest_scan_messages().await.is_empty());
}

#[tokio::test]
async fn invalid_position_is_refused_and_the_message_is_shown_again() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    for (lat, lng, accuracy) in [
        ("91", "0", ""),
        ("0", "181", ""),
        ("NaN", "0", ""),
        ("1", "", ""),
        ("1", "1", "-1"),
        ("1", "1", "inf"),
    ] {
        let fields = [
            ("message", "Belt 28"),
            ("lat", lat),
            ("lng", lng),
            ("accuracyM", accuracy),
        ];
        let page = finder.post_form(&path, &fields).await.expect_status(422);

        page.assert_contains("Your location could not be read");
        page.assert_contains("Belt 28</textarea>");
        page.assert_contains("name=\"lat\" value=\"\"");
    }
}

#[tokio::test]
async fn nul_character_or_a_preset_of_the_owner_is_refused() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    for field in [("message", "a\0b"), ("preset", "call_me")] {
        let page = finder.post_form(&path, &[field]).await;
        page.expect_status(422)
            .assert_contains("Your message could not be read");
    }
}

#[tokio::test]
async fn oversized_body_gets_a_page_that_names_the_message_limit() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    let page = finder
        .post_form(&path, &[("message", &"a".repeat(65_000))])
        .await;

    page.expect_status(413)
        .assert_contains("role=\"alert\">Your message is over 500 characters");
}

#[tokio::test]
async fn markup_in_a_refused_form_stays_text() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    let markup = "\"></textarea><script>alert(1)</script>";

    let fields =
        ["message", "preset", "lat", "accuracyM", "messageCount"].map(|name| (name, markup));
    let page = finder.post_form(&path, &fields).await.expect_status(422);

    page.assert_contains("alert(1)");
    page.assert_omits("<script>alert");
}

#[tokio::test]
async fn message_is_shown_again_when_the_database_is_unavailable() {
    let (server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    drop(server.pool.close());

    let page = finder
        .post_form(&path, &[("message", "Belt 28")])
        .await
        .expect_status(503);

    page.assert_contains("Belt 28</textarea>");
    assert!(!page.headers.contains_key("refresh"));
}

#[tokio::test]
async fn message_is_shown_again_when_the_database_does_not_respond() {
    let (server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    let mut transaction = server.pool.begin().await.unwrap();
    let lock = sqlx::query("SELECT FROM scans FOR UPDATE");
    lock.execute(&mut *transaction).await.unwrap();

    let page = finder.post_form(&path, &[("message", "Belt 28")]).await;

    page.expect_status(503)
        .assert_contains("Belt 28</textarea>");
}
