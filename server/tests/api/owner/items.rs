use futures_util::future::join_all;
use serde_json::{Value, json};

use super::support::start_with_item;
use crate::helpers::{ApiClient, TestServer, collect_field, generate_id};

fn build_new_item() -> Value {
    json!({ "id": generate_id(), "name": "City bike", "type": "bike" })
}

async fn insert_499_items(server: &TestServer, owner: &ApiClient) {
    let statement = "INSERT INTO items (id, owner_id, name, item_type)
                     SELECT gen_random_uuid(), $1, 'Bag', 'bag' FROM generate_series(1, 499)";
    server
        .execute_with_id(statement, owner.get_user_id().await)
        .await;
}

#[tokio::test]
async fn created_item_is_listed_after_older_items() {
    let (_server, owner, first_id) = start_with_item().await;

    let item = owner
        .post("/items", build_new_item())
        .await
        .expect_status(201);

    let items = owner.list_items().await;
    assert_eq!(collect_field(&items, "id"), json!([first_id, item["id"]]));
    assert_eq!(items[1], item);
}

#[tokio::test]
async fn replayed_creation_keeps_later_edits() {
    let (_server, owner, id) = start_with_item().await;
    owner
        .patch(&format!("/items/{id}"), json!({ "name": "Renamed" }))
        .await
        .expect_status(200);

    let replay = owner
        .post(
            "/items",
            json!({ "id": id, "name": "Blue suitcase", "type": "suitcase" }),
        )
        .await;

    assert_eq!(replay.expect_status(200)["name"], "Renamed");
}

#[tokio::test]
async fn concurrent_replays_create_one_item() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    let item = build_new_item();

    let responses = join_all((0..4).map(|_| owner.post("/items", item.clone()))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 200, 200, 201]);
}

#[tokio::test]
async fn receipt_number_is_stored_without_separators() {
    let server = TestServer::start().await;
    let mut item = build_new_item();
    item["receiptNumber"] = json!("0 057 123456");

    let item = server
        .sign_up()
        .await
        .post("/items", item)
        .await
        .expect_status(201);

    assert_eq!(item["receiptNumber"], "0057123456");
}

#[tokio::test]
async fn creation_names_the_invalid_field() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;

    for (field, value) in [
        ("id", "7"),
        ("name", "  "),
        ("type", "boat"),
        ("colour", "teal"),
        ("receiptNumber", "<b>1234"),
    ] {
        let mut item = build_new_item();
        item[field] = json!(value);
        owner.post("/items", item).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn patch_changes_only_the_given_fields() {
    let (_server, owner, id) = start_with_item().await;
    let path = format!("/items/{id}");
    let mut expected = owner
        .patch(&path, json!({ "brand": "Delsey" }))
        .await
        .expect_status(200);

    let item = owner
        .patch(&path, json!({ "type": "bag" }))
        .await
        .expect_status(200);

    expected["type"] = json!("bag");
    expected["updatedAt"] = item["updatedAt"].clone();
    assert_eq!(item, expected);
}

#[tokio::test]
async fn null_or_blank_text_clears_a_field() {
    let (_server, owner, id) = start_with_item().await;
    let path = format!("/items/{id}");
    owner
        .patch(&path, json!({ "receiptNumber": "AF123456" }))
        .await
        .expect_status(200);

    let item = owner
        .patch(&path, json!({ "colour": null, "receiptNumber": " " }))
        .await
        .expect_status(200);

    assert_eq!(
        json!([item["colour"], item["receiptNumber"]]),
        json!([null, null])
    );
}

#[tokio::test]
async fn text_limits_count_characters() {
    let (_server, owner, id) = start_with_item().await;
    let path = format!("/items/{id}");

    for (field, limit) in [
        ("name", 60),
        ("brand", 60),
        ("contents", 500),
        ("lostNote", 300),
        ("lastKnownLocation", 120),
    ] {
        let text = "🧳".repeat(limit);
        assert_eq!(
            owner
                .patch(&path, json!({ field: text }))
                .await
                .expect_status(200)[field],
            text
        );
        owner
            .patch(&path, json!({ field: text + "x" }))
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn line_break_counts_as_one_character() {
    let (_server, owner, id) = start_with_item().await;
    let note = format!("{}\r\nb", "a".repeat(298));

    owner
        .patch(&format!("/items/{id}"), json!({ "lostNote": note }))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn markup_in_a_name_is_stored_as_text() {
    let (_server, owner, id) = start_with_item().await;
    let name = "<script>alert(1)</script>'; --";

    let item = owner
        .patch(&format!("/items/{id}"), json!({ "name": name }))
        .await;

    assert_eq!(item.expect_status(200)["name"], name);
}

#[tokio::test]
async fn concurrent_creations_stop_at_500_items() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    insert_499_items(&server, &owner).await;

    let mut responses = join_all((0..4).map(|_| owner.post("/items", build_new_item()))).await;

    responses.sort_by_key(|response| response.status);
    assert_eq!(responses[0].status, 201);
    for response in &responses[1..] {
        response.assert_error(422, "item_limit_reached");
    }
}

#[tokio::test]
async fn replay_succeeds_at_the_item_limit() {
    let (server, owner, id) = start_with_item().await;
    insert_499_items(&server, &owner).await;

    owner
        .post("/items", json!({ "id": id, "name": "Bag", "type": "bag" }))
        .await
        .expect_status(200);
}
