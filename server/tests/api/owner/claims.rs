use serde_json::json;

use super::support::{create_flight, start_with_item};
use crate::helpers::ApiClient;

/// Returns the claim's path.
async fn open_claim(owner: &ApiClient, item_id: &str) -> String {
    let path = format!("/items/{item_id}/claim");
    owner
        .put(&path, json!({ "arrivalDate": "2024-08-27" }))
        .await
        .expect_status(200);
    path
}

#[tokio::test]
async fn opened_claim_is_part_of_the_item() {
    let (_server, owner, id) = start_with_item().await;

    open_claim(&owner, &id).await;

    assert_eq!(
        owner.list_items().await[0]["claim"]["arrivalDate"],
        "2024-08-27"
    );
}

#[tokio::test]
async fn opening_again_leaves_the_claim_unchanged() {
    let (_server, owner, id) = start_with_item().await;
    let path = open_claim(&owner, &id).await;
    let expected = owner
        .patch(&path, json!({ "fileReference": "GYD J2 12345" }))
        .await
        .expect_status(200);

    let item = owner
        .put(&path, json!({ "arrivalDate": "2024-09-01" }))
        .await
        .expect_status(200);

    assert_eq!(item["claim"], expected["claim"]);
}

#[tokio::test]
async fn patch_sets_clears_and_keeps_fields() {
    let (_server, owner, id) = start_with_item().await;
    let path = open_claim(&owner, &id).await;
    owner
        .patch(
            &path,
            json!({ "fileReference": "PHLDL19676", "reportedOn": "2024-08-27" }),
        )
        .await
        .expect_status(200);

    let item = owner
        .patch(
            &path,
            json!({ "reportedOn": null, "returnedOn": "2024-08-30" }),
        )
        .await
        .expect_status(200);

    let claim = &item["claim"];
    let fields = json!([
        claim["fileReference"],
        claim["reportedOn"],
        claim["returnedOn"]
    ]);
    assert_eq!(fields, json!(["PHLDL19676", null, "2024-08-30"]));
}

#[tokio::test]
async fn patch_without_an_open_claim_is_not_found() {
    let (_server, owner, id) = start_with_item().await;

    let response = owner
        .patch(
            &format!("/items/{id}/claim"),
            json!({ "fileReference": "A1" }),
        )
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn patch_names_the_invalid_field() {
    let (_server, owner, id) = start_with_item().await;
    let path = open_claim(&owner, &id).await;

    for (field, value) in [
        ("fileReference", "A".repeat(31)),
        ("returnedOn", "2024-02-30".into()),
    ] {
        owner
            .patch(&path, json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn claim_stays_open_after_the_item_is_found() {
    let (_server, owner, id) = start_with_item().await;
    open_claim(&owner, &id).await;

    let item = owner
        .put(&format!("/items/{id}/status"), json!({ "status": "found" }))
        .await;

    assert!(item.expect_status(200)["claim"].is_object());
}

#[tokio::test]
async fn claim_stays_open_after_its_flight_is_deleted() {
    let (_server, owner, id) = start_with_item().await;
    let flight_id = create_flight(&owner, &[]).await;
    owner
        .patch(
            &open_claim(&owner, &id).await,
            json!({ "flightId": flight_id }),
        )
        .await
        .expect_status(200);

    owner
        .delete(&format!("/flights/{flight_id}"))
        .await
        .expect_status(204);

    let claim = &owner.list_items().await[0]["claim"];
    assert_eq!(
        json!([claim["arrivalDate"], claim["flightId"]]),
        json!(["2024-08-27", null])
    );
}

#[tokio::test]
async fn closing_is_safe_to_replay() {
    let (_server, owner, id) = start_with_item().await;
    let path = open_claim(&owner, &id).await;

    for _ in 0..2 {
        assert_eq!(
            owner.delete(&path).await.expect_status(200)["claim"],
            json!(null)
        );
    }
}
