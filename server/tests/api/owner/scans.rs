use serde_json::{Value, json};

use super::support::start_with_item;
use crate::helpers::{ApiClient, TestServer, collect_field};

async fn list_scan_ids(owner: &ApiClient, query: &str) -> Value {
    collect_field(
        &owner
            .get(&format!("/scans?{query}"))
            .await
            .expect_status(200)["scans"],
        "id",
    )
}

async fn add_location(server: &TestServer, scan_id: &str) {
    let statement = "UPDATE scans SET latitude = 49, longitude = 2.5, accuracy_m = 25, located_at = now() WHERE id = $1";
    server.execute_with_id(statement, scan_id).await;
}

#[tokio::test]
async fn scans_are_listed_newest_first() {
    let (server, owner, item_id) = start_with_item().await;
    let (older, newer) = (
        server.insert_scan(&item_id).await,
        server.insert_scan(&item_id).await,
    );

    assert_eq!(list_scan_ids(&owner, "").await, json!([newer, older]));
}

#[tokio::test]
async fn located_scan_has_its_position_and_consent() {
    let (server, owner, item_id) = start_with_item().await;
    let id = server.insert_scan(&item_id).await;
    add_location(&server, &id).await;

    let scan = owner.get(&format!("/scans/{id}")).await.expect_status(200);

    let fields = json!([
        scan["lat"],
        scan["lng"],
        scan["accuracyM"],
        scan["finderConsent"]
    ]);
    assert_eq!(fields, json!([49.0, 2.5, 25.0, true]));
}

#[tokio::test]
async fn item_filter_excludes_other_items() {
    let (server, owner, item_id) = start_with_item().await;
    let expected = server.insert_scan(&item_id).await;
    server.insert_scan(&owner.create_item().await).await;

    assert_eq!(
        list_scan_ids(&owner, &format!("itemId={item_id}")).await,
        json!([expected])
    );
}

#[tokio::test]
async fn date_filter_excludes_older_scans() {
    let (server, owner, item_id) = start_with_item().await;
    let (older, newer) = (
        server.insert_scan(&item_id).await,
        server.insert_scan(&item_id).await,
    );
    server
        .execute_with_id(
            "UPDATE scans SET scanned_at = '2020-01-01' WHERE id = $1",
            older,
        )
        .await;

    assert_eq!(
        list_scan_ids(&owner, "createdAfter=2021-01-01T00:00:00Z").await,
        json!([newer])
    );
}

#[tokio::test]
async fn location_filter_partitions_the_scans() {
    let (server, owner, item_id) = start_with_item().await;
    let (located, unlocated) = (
        server.insert_scan(&item_id).await,
        server.insert_scan(&item_id).await,
    );
    add_location(&server, &located).await;

    assert_eq!(
        list_scan_ids(&owner, "hasLocation=true").await,
        json!([located])
    );
    assert_eq!(
        list_scan_ids(&owner, "hasLocation=false").await,
        json!([unlocated])
    );
}

#[tokio::test]
async fn unread_filter_returns_scans_with_unread_messages() {
    let (server, owner, item_id) = start_with_item().await;
    let unread = server.insert_scan(&item_id).await;
    server.insert_scan(&item_id).await;
    server.append_finder_message(&unread, "Found it").await;

    assert_eq!(
        list_scan_ids(&owner, "hasUnread=true").await,
        json!([unread])
    );
}

#[tokio::test]
async fn pages_cover_scans_with_equal_times_once_while_new_scans_arrive() {
    let (server, owner, item_id) = start_with_item().await;
    for _ in 0..6 {
        server.insert_scan(&item_id).await;
    }
    server
        .execute_sql("UPDATE scans SET scanned_at = '2024-01-01 10:00:00.123456Z'")
        .await;
    let expected = list_scan_ids(&owner, "").await;

    let mut scans = Vec::new();
    let mut next_path = Some("/scans?limit=2".to_owned());
    while let Some(path) = next_path {
        let page = owner.get(&path).await.expect_status(200);
        scans.extend_from_slice(page["scans"].as_array().unwrap());
        next_path = page["nextCursor"]
            .as_str()
            .map(|cursor| format!("/scans?limit=2&cursor={cursor}"));
        server.insert_scan(&item_id).await;
    }

    assert_eq!(collect_field(&json!(scans), "id"), expected);
}

#[tokio::test]
async fn full_last_page_has_no_cursor() {
    let (server, owner, item_id) = start_with_item().await;
    server.insert_scan(&item_id).await;

    assert_eq!(
        owner.get("/scans?limit=1").await.expect_status(200)["nextCursor"],
        json!(null)
    );
}

#[tokio::test]
async fn limit_must_be_1_to_500() {
    let (_server, owner, _) = start_with_item().await;

    for limit in [0, 501] {
        owner
            .get(&format!("/scans?limit={limit}"))
            .await
            .assert_invalid_field("limit");
    }
}

#[tokio::test]
async fn malformed_cursor_is_rejected() {
    let (_server, owner, item_id) = start_with_item().await;

    for cursor in [
        "abc".to_owned(),
        "1_2".to_owned(),
        format!("{}_{item_id}", i64::MAX),
    ] {
        owner
            .get(&format!("/scans?cursor={cursor}"))
            .await
            .assert_error(400, "invalid_request");
    }
}
