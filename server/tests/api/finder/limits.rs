use super::start_with_tagged_item;
use crate::helpers::{Finder, OWNER_PHONE};

const UNKNOWN_TAG_PATH: &str = "/t/AAA-0000";

async fn exhaust_unknown_code_limit(finder: &Finder) {
    for _ in 0..20 {
        finder.get_page(UNKNOWN_TAG_PATH).await.expect_status(404);
    }
}

#[tokio::test]
async fn load_past_120_a_minute_is_refused_for_that_address_only() {
    let (server, item, finder) = start_with_tagged_item().await;
    for _ in 0..120 {
        finder.get_page("/s/malformed").await.expect_status(404);
    }

    let page = finder.get_page(&item.tag_path).await.expect_status(429);

    page.assert_contains("more than 120 pages in a minute");
    assert!((1..=60).contains(&page.get_header("retry-after").parse::<u32>().unwrap()));
    server
        .create_finder()
        .get_page(&item.tag_path)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn post_past_20_a_minute_is_refused_and_shown_again() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    for _ in 0..20 {
        finder.post_form(&path, &[]).await.expect_status(303);
    }

    let page = finder
        .post_form(&path, &[("message", "Belt 28")])
        .await
        .expect_status(429);

    page.assert_contains("more than 20 messages in a minute");
    page.assert_contains("Belt 28</textarea>");
}

#[tokio::test]
async fn past_the_unknown_code_limit_every_code_gets_the_same_page() {
    let (_server, item, finder) = start_with_tagged_item().await;
    item.share_contacts().await;
    exhaust_unknown_code_limit(&finder).await;

    let known_page = finder.get_page(&item.tag_path).await.expect_status(429);
    let unknown_page = finder.get_page(UNKNOWN_TAG_PATH).await.expect_status(429);

    assert_eq!(known_page.html, unknown_page.html);
    known_page.assert_omits(OWNER_PHONE);
}

#[tokio::test]
async fn crawler_cannot_guess_codes_past_the_limit() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let crawler = finder.with_header("user-agent", "Twitterbot/1.0");
    exhaust_unknown_code_limit(&crawler).await;

    crawler.get_page(&item.tag_path).await.expect_status(429);
}

#[tokio::test]
async fn past_the_unknown_code_limit_every_post_gets_the_same_confirmation() {
    let (_server, item, finder) = start_with_tagged_item().await;
    exhaust_unknown_code_limit(&finder).await;

    for path in [&item.tag_path, UNKNOWN_TAG_PATH] {
        let redirect = finder
            .post_form(path, &[("message", "Belt 28")])
            .await
            .expect_status(303);
        assert_eq!(redirect.get_header("location"), "/sent");
    }
    finder
        .get_page("/sent")
        .await
        .expect_status(200)
        .assert_contains("If this tag is registered");
}

#[tokio::test]
async fn past_the_unknown_code_limit_a_valid_code_still_reaches_the_owner() {
    let (server, item, finder) = start_with_tagged_item().await;
    item.register_push_token("device", "ios").await;
    exhaust_unknown_code_limit(&finder).await;

    finder.get_page(&item.tag_path).await;
    server.wait_for_pushes(1).await;
    finder.send_message(&item.tag_path, "Belt 28").await;

    let scans = item.list_scans().await;
    assert_eq!(scans.len(), 1);
    assert_eq!(scans[0]["message"], "Belt 28");
}

#[tokio::test]
async fn message_past_100_is_refused_and_shown_again() {
    let (server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    for _ in 0..100 {
        server.create_finder().send_message(&path, "Hello").await;
    }

    let page = finder
        .post_form(&path, &[("message", "Belt 28")])
        .await
        .expect_status(422);

    page.assert_contains("has reached 100 messages");
    page.assert_contains("Belt 28</textarea>");
}
