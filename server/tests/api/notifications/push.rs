use futures_util::StreamExt;
use revoir_server::live::{Collection, LiveEvent};
use revoir_server::notifications::PushUrgency;
use serde_json::json;

use crate::finder::start_with_tagged_item;
use crate::helpers::{Finder, TaggedItem, TestServer};

async fn start_with_device() -> (TestServer, TaggedItem, Finder) {
    let (server, item, finder) = start_with_tagged_item().await;
    item.register_push_token("device", "ios").await;
    (server, item, finder)
}

/// Returns the conversation of the last scan.
async fn exhaust_audible_pushes(server: &TestServer, item: &TaggedItem) -> String {
    let mut path = String::new();
    for _ in 0..30 {
        path = server.create_finder().scan_tag(&item.code).await;
    }
    let pushes = server.wait_for_pushes(30).await;
    assert!(
        pushes
            .iter()
            .all(|push| push.urgency == PushUrgency::Normal)
    );
    path
}

#[tokio::test]
async fn scan_sends_a_push_that_names_the_item_and_the_scan() {
    let (server, item, finder) = start_with_device().await;

    finder.scan_tag(&item.code).await;

    let push = server.wait_for_pushes(1).await.remove(0);
    assert_eq!(push.title, "Your Weekend case tag was scanned");
    assert_eq!(
        (push.token.as_str(), push.urgency, push.item_id),
        ("device", PushUrgency::Normal, item.id)
    );
    assert_eq!(json!(push.scan_id), item.list_scans().await[0]["id"]);
}

#[tokio::test]
async fn merged_load_and_empty_form_send_no_further_push() {
    let (server, item, finder) = start_with_device().await;
    let path = finder.scan_tag(&item.code).await;

    finder.scan_tag(&item.code).await;
    finder.post_form(&path, &[]).await.expect_status(303);

    server.wait_for_idle_jobs().await;
    assert_eq!(server.push_gateway.get_sent_pushes().len(), 1);
}

#[tokio::test]
async fn location_sends_a_push_that_replaces_the_first() {
    let (server, item, finder) = start_with_device().await;
    let path = finder.scan_tag(&item.code).await;
    server.wait_for_pushes(1).await;

    finder
        .post_form(&path, &[("lat", "49"), ("lng", "2")])
        .await;

    let pushes = server.wait_for_pushes(2).await;
    assert_eq!(
        pushes[1].title,
        "Your Weekend case tag was scanned with location"
    );
    assert_eq!(pushes[1].collapse_id, pushes[0].collapse_id);
}

#[tokio::test]
async fn preset_of_a_japanese_finder_reaches_a_french_owner_in_french() {
    let (server, item, finder) = start_with_device().await;
    item.update_account(json!({ "language": "fr" })).await;
    let finder = finder.with_header("accept-language", "ja");
    let path = finder.scan_tag(&item.code).await;
    server.wait_for_pushes(1).await;

    finder
        .post_form(&path, &[("preset", "at_baggage_office"), ("message", "2F")])
        .await;

    let push = server.wait_for_pushes(2).await.remove(1);
    assert_eq!(push.title, "Votre étiquette Weekend case a été scannée");
    assert_eq!(push.body, "Au service bagages\n2F");
}

#[tokio::test]
async fn scan_of_a_lost_item_has_high_urgency_and_keeps_the_status() {
    let (server, item, finder) = start_with_device().await;
    item.report_lost().await;

    finder.scan_tag(&item.code).await;

    assert_eq!(
        server.wait_for_pushes(1).await[0].urgency,
        PushUrgency::High
    );
    assert_eq!(
        item.owner.get("/items").await.body["items"][0]["status"],
        "lost"
    );
}

#[tokio::test]
async fn no_push_is_sent_when_notifications_are_off() {
    let (server, item, finder) = start_with_device().await;
    item.update_account(json!({ "notificationsEnabled": false }))
        .await;

    finder.scan_tag(&item.code).await;

    server.wait_for_idle_jobs().await;
    assert!(server.push_gateway.get_sent_pushes().is_empty());
}

#[tokio::test]
async fn pushes_past_30_an_hour_are_silent_and_share_a_collapse_id() {
    let (server, item, _) = start_with_device().await;
    exhaust_audible_pushes(&server, &item).await;

    server.create_finder().scan_tag(&item.code).await;
    server.create_finder().scan_tag(&item.code).await;

    let pushes = server.wait_for_pushes(32).await;
    assert_eq!(
        [pushes[30].urgency, pushes[31].urgency],
        [PushUrgency::Silent; 2]
    );
    assert_eq!(pushes[30].collapse_id, pushes[31].collapse_id);
}

#[tokio::test]
async fn answered_conversation_stays_audible_past_the_limit() {
    let (server, item, finder) = start_with_device().await;
    let path = exhaust_audible_pushes(&server, &item).await;
    item.reply_to_latest_scan(json!({ "preset": "thank_you" }))
        .await;

    finder.send_message(&path, "Belt 28").await;

    assert_eq!(
        server.wait_for_pushes(31).await[30].urgency,
        PushUrgency::Normal
    );
}

#[tokio::test]
async fn scan_is_published_to_the_open_app_of_an_owner_without_a_device() {
    let (server, item, finder) = start_with_tagged_item().await;
    let events = server
        .state
        .live
        .subscribe_to_owner(item.owner.get_user_id().await);

    finder.scan_tag(&item.code).await;

    let scan_change = events.any(async |event| event == LiveEvent::Changed(Collection::Scans));
    assert_eq!(
        tokio::time::timeout(std::time::Duration::from_secs(60), scan_change).await,
        Ok(true)
    );
}
