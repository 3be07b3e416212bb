use std::time::Duration;

use reqwest::{Method, Response};
use serde_json::json;

use super::start_with_tagged_item;
use crate::helpers::{Finder, TaggedItem, TestServer};

async fn open_stream(finder: &Finder, conversation_path: &str) -> Response {
    let request = finder.build_request(Method::GET, &format!("{conversation_path}/events"));
    request
        .timeout(Duration::from_secs(60))
        .send()
        .await
        .unwrap()
}

/// Returns everything received up to the chunk that contains `expected`.
async fn read_until(stream: &mut Response, expected: &str) -> String {
    let mut received = Vec::new();
    while !String::from_utf8_lossy(&received).contains(expected) {
        received.extend(stream.chunk().await.unwrap().expect("stream ended"));
    }
    String::from_utf8(received).unwrap()
}

#[tokio::test]
async fn stream_starts_with_the_existing_messages() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    item.reply_to_latest_scan(json!({ "text": "Sent before connecting" }))
        .await;

    let events = read_until(
        &mut open_stream(&finder, &path).await,
        "Sent before connecting",
    )
    .await;

    assert!(events.contains("id: 0\n"), "{events}");
}

#[tokio::test]
async fn reply_arrives_in_the_language_of_the_finder() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let finder = finder.with_header("accept-language", "ja");
    let mut stream = open_stream(&finder, &finder.scan_tag(&item.code).await).await;

    item.reply_to_latest_scan(json!({ "preset": "on_my_way" }))
        .await;

    read_until(&mut stream, "今から向かいます").await;
}

#[tokio::test]
async fn stream_carries_no_message_of_another_conversation() {
    let (server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    let mut stream = open_stream(&finder, &path).await;
    server.create_finder().scan_tag(&item.code).await;

    item.reply_to_latest_scan(json!({ "text": "For the other finder" }))
        .await;
    finder.send_message(&path, "End of test").await;

    assert!(
        !read_until(&mut stream, "End of test")
            .await
            .contains("For the other finder")
    );
}

#[tokio::test]
async fn closing_the_conversation_sends_a_closed_event() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let mut stream = open_stream(&finder, &finder.scan_tag(&item.code).await).await;

    item.close_latest_scan().await;

    read_until(&mut stream, "event: closed\n").await;
}

#[tokio::test]
async fn stream_ends_at_shutdown() {
    let (server, item, finder) = start_with_tagged_item().await;
    let stream = open_stream(&finder, &finder.scan_tag(&item.code).await).await;

    server.state.shutdown.cancel();

    assert_eq!(stream.text().await.unwrap(), "");
}

#[tokio::test]
async fn streams_take_at_most_half_of_the_connections() {
    let server = TestServer::start_with(|config, _| config.max_connection_count = 8).await;
    let item = TaggedItem::create(&server).await;
    let finder = server.create_finder();
    let path = finder.scan_tag(&item.code).await;

    let mut streams = Vec::new();
    for _ in 0..5 {
        streams.push(open_stream(&finder, &path).await);
    }

    let statuses: Vec<_> = streams
        .iter()
        .map(|stream| stream.status().as_u16())
        .collect();
    assert_eq!(statuses, [200, 200, 200, 200, 503]);
}
