use serde_json::json;

use super::support::*;
use crate::helpers::generate_id;
use crate::helpers::photos::{create_jpeg, upload_photo, wait_for_photo_count};

#[tokio::test]
async fn replayed_deletion_is_not_found() {
    let (_server, owner, id) = start_with_item().await;
    owner
        .delete(&format!("/items/{id}"))
        .await
        .expect_status(204);

    owner
        .delete(&format!("/items/{id}"))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn deletion_releases_the_tag() {
    let (server, owner, id) = start_with_item().await;
    owner.link_tag(&id, "AAA-3F9C").await.expect_status(200);

    owner
        .delete(&format!("/items/{id}"))
        .await
        .expect_status(204);

    let other = server.sign_up().await;
    other
        .link_tag(&other.create_item().await, "AAA-3F9C")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn deletion_removes_scans_and_their_messages() {
    let (server, owner, id) = start_with_item().await;
    server
        .append_finder_message(&server.insert_scan(&id).await, "Found it")
        .await;

    owner
        .delete(&format!("/items/{id}"))
        .await
        .expect_status(204);

    let query = "SELECT (SELECT count(*) FROM scans) + (SELECT count(*) FROM messages)";
    let row_count: i64 = sqlx::query_scalar(query)
        .fetch_one(&server.pool)
        .await
        .unwrap();
    assert_eq!(row_count, 0);
}

#[tokio::test]
async fn deletion_removes_the_photo() {
    let (server, owner, id) = start_with_item().await;
    upload_photo(&owner, &id, &generate_id(), create_jpeg())
        .await
        .expect_status(200);

    owner
        .delete(&format!("/items/{id}"))
        .await
        .expect_status(204);

    wait_for_photo_count(&server, 0).await;
}

#[tokio::test]
async fn deletion_keeps_the_flight_without_the_item() {
    let (_server, owner, id) = start_with_item().await;
    create_flight(&owner, &[&id]).await;

    owner
        .delete(&format!("/items/{id}"))
        .await
        .expect_status(204);

    assert_eq!(list_flights(&owner).await[0]["itemIds"], json!([]));
}

#[tokio::test]
async fn deletion_leaves_the_tracker_unassigned() {
    let (_server, owner, id) = start_with_item().await;
    register_tracker(&owner).await;
    assign_tracker(&owner, &id, "2024-01-01T10:00:00Z")
        .await
        .expect_status(200);

    owner
        .delete(&format!("/items/{id}"))
        .await
        .expect_status(204);

    let state = owner.get("/tracker").await.expect_status(200);
    assert_eq!(state["tracker"]["serial"], "RV-4821");
    assert_eq!(state["tracker"]["currentItemId"], json!(null));
}
