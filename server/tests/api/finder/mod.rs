mod conversation;
mod crawlers;
mod events;
mod form;
mod home;
mod languages;
mod limits;
mod recording;
mod tag_page;

use crate::helpers::{Finder, TaggedItem, TestServer};

pub async fn start_with_tagged_item() -> (TestServer, TaggedItem, Finder) {
    let server = TestServer::start().await;
    let item = TaggedItem::create(&server).await;
    let finder = server.create_finder();
    (server, item, finder)
}

/// Moves every scan into the past.
async fn age_scans(server: &TestServer, seconds: i32) {
    sqlx::query("UPDATE scans SET scanned_at = scanned_at - make_interval(secs => $1)")
        .bind(seconds)
        .execute(&server.pool)
        .await
        .unwrap();
}
