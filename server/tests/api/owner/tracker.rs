use chrono::Utc;
use futures_util::future::join_all;
use revoir_server::database::violates_constraint;
use serde_json::{Value, json};

use super::support::{assign_tracker, parse_time, register_tracker, start_with_item};
use crate::helpers::{ApiClient, collect_field, generate_id};

const MONDAY: &str = "2024-01-01T10:00:00Z";
const TUESDAY: &str = "2024-01-02T10:00:00Z";
const WEDNESDAY: &str = "2024-01-03T10:00:00Z";

/// Returns `[itemId, from, to]` for each assignment.
async fn get_log(owner: &ApiClient) -> Value {
    let state = owner.get("/tracker").await.expect_status(200);
    let assignments = state["assignments"].as_array().unwrap();
    assignments
        .iter()
        .map(|entry| json!([entry["itemId"], entry["from"], entry["to"]]))
        .collect()
}

#[tokio::test]
async fn new_account_has_no_tracker() {
    let (_server, owner, _) = start_with_item().await;

    let state = owner.get("/tracker").await.expect_status(200);

    assert_eq!(state, json!({ "tracker": null, "assignments": [] }));
}

#[tokio::test]
async fn second_registration_only_corrects_the_serial() {
    let (_server, owner, id) = start_with_item().await;
    register_tracker(&owner).await;
    let before = assign_tracker(&owner, &id, MONDAY).await.expect_status(200);

    let after = owner
        .put(
            "/tracker",
            json!({ "id": generate_id(), "serial": " RV-9 " }),
        )
        .await
        .expect_status(200);

    assert_eq!(after["tracker"]["serial"], "RV-9");
    assert_eq!(after["tracker"]["id"], before["tracker"]["id"]);
    assert_eq!(after["assignments"], before["assignments"]);
}

#[tokio::test]
async fn serial_must_have_1_to_40_characters() {
    let (_server, owner, _) = start_with_item().await;

    for serial in [" ".to_owned(), "7".repeat(41)] {
        owner
            .put("/tracker", json!({ "id": generate_id(), "serial": serial }))
            .await
            .assert_invalid_field("serial");
    }
}

#[tokio::test]
async fn assignment_without_a_tracker_is_not_found() {
    let (_server, owner, id) = start_with_item().await;

    assign_tracker(&owner, &id, MONDAY)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn reassignment_closes_the_open_assignment() {
    let (_server, owner, suitcase) = start_with_item().await;
    let bike = owner.create_item().await;
    register_tracker(&owner).await;
    assign_tracker(&owner, &suitcase, MONDAY)
        .await
        .expect_status(200);

    let state = assign_tracker(&owner, &bike, TUESDAY)
        .await
        .expect_status(200);

    assert_eq!(state["tracker"]["currentItemId"], bike);
    assert_eq!(
        get_log(&owner).await,
        json!([[bike, TUESDAY, null], [suitcase, MONDAY, TUESDAY]])
    );
}

#[tokio::test]
async fn log_is_the_same_for_every_order_of_arrival() {
    let (_server, owner, first) = start_with_item().await;
    let (second, third) = (owner.create_item().await, owner.create_item().await);
    let moves = [(&first, MONDAY), (&second, TUESDAY), (&third, WEDNESDAY)];
    let expected = json!([
        [third, WEDNESDAY, null],
        [second, TUESDAY, WEDNESDAY],
        [first, MONDAY, TUESDAY]
    ]);

    for order in [
        [0, 1, 2],
        [0, 2, 1],
        [1, 0, 2],
        [1, 2, 0],
        [2, 0, 1],
        [2, 1, 0],
    ] {
        register_tracker(&owner).await;
        for (item_id, from) in order.map(|index| moves[index]) {
            assign_tracker(&owner, item_id, from)
                .await
                .expect_status(200);
        }
        assert_eq!(get_log(&owner).await, expected, "order: {order:?}");
        owner.delete("/tracker").await.expect_status(204);
    }
}

#[tokio::test]
async fn later_request_wins_when_times_are_equal() {
    let (_server, owner, suitcase) = start_with_item().await;
    let bike = owner.create_item().await;
    register_tracker(&owner).await;
    assign_tracker(&owner, &suitcase, MONDAY)
        .await
        .expect_status(200);

    assign_tracker(&owner, &bike, MONDAY)
        .await
        .expect_status(200);

    assert_eq!(
        get_log(&owner).await,
        json!([[bike, MONDAY, null], [suitcase, MONDAY, MONDAY]])
    );
}

#[tokio::test]
async fn replayed_assignment_changes_nothing() {
    let (_server, owner, suitcase) = start_with_item().await;
    register_tracker(&owner).await;
    let assignment = json!({ "id": generate_id(), "itemId": suitcase, "from": MONDAY });
    owner
        .post("/tracker/assignments", assignment.clone())
        .await
        .expect_status(200);
    assign_tracker(&owner, &owner.create_item().await, TUESDAY)
        .await
        .expect_status(200);
    let expected = get_log(&owner).await;

    owner
        .post("/tracker/assignments", assignment)
        .await
        .expect_status(200);

    assert_eq!(get_log(&owner).await, expected);
}

#[tokio::test]
async fn assignment_dated_in_the_future_starts_now() {
    let (_server, owner, id) = start_with_item().await;
    register_tracker(&owner).await;

    let state = assign_tracker(&owner, &id, "2999-01-01T00:00:00Z")
        .await
        .expect_status(200);

    assert!(parse_time(&state["assignments"][0]["from"]) <= Utc::now());
}

#[tokio::test]
async fn concurrent_assignments_form_a_contiguous_log() {
    let (_server, owner, _) = start_with_item().await;
    register_tracker(&owner).await;

    join_all([MONDAY, TUESDAY, WEDNESDAY].map(async |from| {
        assign_tracker(&owner, &owner.create_item().await, from)
            .await
            .expect_status(200)
    }))
    .await;

    let state = owner.get("/tracker").await.expect_status(200);
    assert_eq!(
        collect_field(&state["assignments"], "to"),
        json!([null, WEDNESDAY, TUESDAY])
    );
}

#[tokio::test]
async fn database_refuses_a_second_open_assignment() {
    let (server, owner, id) = start_with_item().await;
    register_tracker(&owner).await;
    assign_tracker(&owner, &id, MONDAY).await.expect_status(200);

    let result = sqlx::query(
        "INSERT INTO tracker_assignments (id, tracker_id, item_id, started_at)
         SELECT gen_random_uuid(), tracker_id, item_id, now() FROM tracker_assignments",
    )
    .execute(&server.pool)
    .await;

    assert!(violates_constraint(
        &result.unwrap_err(),
        "tracker_assignments_open_key"
    ));
}

#[tokio::test]
async fn deletion_is_safe_to_replay() {
    let (_server, owner, _) = start_with_item().await;
    register_tracker(&owner).await;

    for _ in 0..2 {
        owner.delete("/tracker").await.expect_status(204);
    }

    assert_eq!(
        owner.get("/tracker").await.expect_status(200)["tracker"],
        json!(null)
    );
}
