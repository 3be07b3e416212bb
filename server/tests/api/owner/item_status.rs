use serde_json::json;

use super::support::start_with_item;
use crate::helpers::{ApiClient, ApiResponse};

const MONDAY: &str = "2024-01-01T10:00:00Z";
const TUESDAY: &str = "2024-01-02T10:00:00Z";
const WEDNESDAY: &str = "2024-01-03T10:00:00Z";

async fn set_status(owner: &ApiClient, id: &str, status: &str, changed_at: &str) -> ApiResponse {
    let change = json!({ "status": status, "changedAt": changed_at });
    owner.put(&format!("/items/{id}/status"), change).await
}

async fn report_loss_with_details(owner: &ApiClient, id: &str) {
    set_status(owner, id, "lost", MONDAY)
        .await
        .expect_status(200);
    let details = json!({ "lostNote": "Red ribbon", "lastKnownLocation": "Belt 28" });
    owner
        .patch(&format!("/items/{id}"), details)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn loss_report_records_when_the_user_made_it() {
    let (_server, owner, id) = start_with_item().await;

    let item = set_status(&owner, &id, "lost", MONDAY)
        .await
        .expect_status(200);

    assert_eq!(
        json!([item["status"], item["lostAt"]]),
        json!(["lost", MONDAY])
    );
}

#[tokio::test]
async fn status_changes_without_a_time_apply_in_order() {
    let (_server, owner, id) = start_with_item().await;

    for status in ["lost", "found", "normal"] {
        let item = owner
            .put(&format!("/items/{id}/status"), json!({ "status": status }))
            .await;
        assert_eq!(item.expect_status(200)["status"], status);
    }
}

#[tokio::test]
async fn replayed_loss_report_keeps_the_note() {
    let (_server, owner, id) = start_with_item().await;
    report_loss_with_details(&owner, &id).await;

    let item = set_status(&owner, &id, "lost", MONDAY)
        .await
        .expect_status(200);

    assert_eq!(item["lostNote"], "Red ribbon");
}

#[tokio::test]
async fn found_item_keeps_the_details_of_its_loss() {
    let (_server, owner, id) = start_with_item().await;
    report_loss_with_details(&owner, &id).await;

    let item = set_status(&owner, &id, "found", TUESDAY)
        .await
        .expect_status(200);

    assert_eq!(
        json!([item["lostAt"], item["lostNote"]]),
        json!([MONDAY, "Red ribbon"])
    );
}

#[tokio::test]
async fn new_loss_resets_the_details_of_the_previous_one() {
    let (_server, owner, id) = start_with_item().await;
    report_loss_with_details(&owner, &id).await;
    set_status(&owner, &id, "found", TUESDAY)
        .await
        .expect_status(200);

    let item = set_status(&owner, &id, "lost", WEDNESDAY)
        .await
        .expect_status(200);

    let details = json!([item["lostAt"], item["lostNote"], item["lastKnownLocation"]]);
    assert_eq!(details, json!([WEDNESDAY, null, null]));
}

#[tokio::test]
async fn loss_report_applies_even_after_a_later_change() {
    let (_server, owner, id) = start_with_item().await;
    set_status(&owner, &id, "found", TUESDAY)
        .await
        .expect_status(200);

    let item = set_status(&owner, &id, "lost", MONDAY)
        .await
        .expect_status(200);

    assert_eq!(item["status"], "lost");
}

#[tokio::test]
async fn change_older_than_the_loss_report_is_superseded() {
    let (_server, owner, id) = start_with_item().await;
    set_status(&owner, &id, "lost", TUESDAY)
        .await
        .expect_status(200);

    set_status(&owner, &id, "found", MONDAY)
        .await
        .assert_error(409, "superseded");

    assert_eq!(owner.list_items().await[0]["status"], "lost");
}

#[tokio::test]
async fn repeated_loss_report_supersedes_a_change_made_in_between() {
    let (_server, owner, id) = start_with_item().await;
    set_status(&owner, &id, "lost", MONDAY)
        .await
        .expect_status(200);
    set_status(&owner, &id, "lost", WEDNESDAY)
        .await
        .expect_status(200);

    set_status(&owner, &id, "found", TUESDAY)
        .await
        .assert_error(409, "superseded");
}

#[tokio::test]
async fn report_dated_in_the_future_does_not_block_later_changes() {
    let (_server, owner, id) = start_with_item().await;
    set_status(&owner, &id, "lost", "2999-01-01T00:00:00Z")
        .await
        .expect_status(200);

    let item = owner
        .put(&format!("/items/{id}/status"), json!({ "status": "found" }))
        .await;

    assert_eq!(item.expect_status(200)["status"], "found");
}
