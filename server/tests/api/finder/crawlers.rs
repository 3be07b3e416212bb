use reqwest::Method;

use super::start_with_tagged_item;
use crate::helpers::{OWNER_EMAIL, OWNER_PHONE};

const CRAWLER: &str = "facebookexternalhit/1.1";

#[tokio::test]
async fn link_preview_records_no_scan() {
    let (server, item, _) = start_with_tagged_item().await;

    for user_agent in [
        CRAWLER,
        "WhatsApp/2.23.20.0 A",
        "Mozilla/5.0 (compatible; Googlebot/2.1)",
    ] {
        let crawler = server.create_finder().with_header("user-agent", user_agent);
        crawler.get_page(&item.tag_path).await.expect_status(200);
    }

    assert!(item.list_scans().await.is_empty());
}

#[tokio::test]
async fn link_preview_gets_the_form_without_contacts() {
    let (_server, item, finder) = start_with_tagged_item().await;
    item.share_contacts().await;

    let page = finder
        .with_header("user-agent", CRAWLER)
        .get_page(&item.tag_path)
        .await;

    assert_eq!(page.get_form_action(), item.tag_path);
    page.assert_omits(OWNER_PHONE);
    page.assert_omits(OWNER_EMAIL);
}

#[tokio::test]
async fn link_preview_of_a_conversation_gets_no_contact_or_message() {
    let (_server, item, finder) = start_with_tagged_item().await;
    item.share_contacts().await;
    let path = finder.scan_tag(&item.code).await;
    finder.send_message(&path, "Belt 28").await;

    let page = finder
        .with_header("user-agent", CRAWLER)
        .get_page(&path)
        .await
        .expect_status(200);

    page.assert_omits(OWNER_PHONE);
    page.assert_omits("Belt 28");
}

#[tokio::test]
async fn browsers_that_resemble_crawlers_record_a_scan() {
    let (server, item, _) = start_with_tagged_item().await;
    let user_agents = [
        "Mozilla/5.0 (Linux; Android 12; CUBOT P60) Chrome/120.0 Mobile",
        "Mozilla/5.0 (iPhone) Mobile/15E148 [FBAN/FBIOS;FBAV/440.0]",
        "Mozilla/5.0 (Linux; Android 14; wv) Chrome/120.0 Mobile WhatsApp/2.24",
    ];

    for user_agent in user_agents {
        server
            .create_finder()
            .with_header("user-agent", user_agent)
            .scan_tag(&item.code)
            .await;
    }

    assert_eq!(item.list_scans().await.len(), user_agents.len());
}

#[tokio::test]
async fn head_request_records_no_scan() {
    let (_server, item, finder) = start_with_tagged_item().await;

    finder
        .receive_page(finder.build_request(Method::HEAD, &item.tag_path))
        .await
        .expect_status(200);

    assert!(item.list_scans().await.is_empty());
}

#[tokio::test]
async fn prefetch_is_refused_and_records_no_scan() {
    let (_server, item, finder) = start_with_tagged_item().await;

    let prefetcher = finder.with_header("sec-purpose", "prefetch;prerender");
    prefetcher.get_page(&item.tag_path).await.expect_status(503);

    assert!(item.list_scans().await.is_empty());
}

#[tokio::test]
async fn post_to_the_tag_records_a_scan_and_redirects_to_its_conversation() {
    let (_server, item, finder) = start_with_tagged_item().await;

    let redirect = finder
        .post_form(&item.tag_path, &[("message", "Belt 28")])
        .await
        .expect_status(303);

    finder
        .get_page(redirect.get_header("location"))
        .await
        .assert_contains("Belt 28");
    assert_eq!(item.list_scans().await[0]["message"], "Belt 28");
}
