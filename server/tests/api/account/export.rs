use std::collections::HashSet;

use serde_json::json;

use super::populated_account::PopulatedAccount;
use crate::helpers::{TestServer, collect_field};

#[tokio::test]
async fn export_holds_what_the_other_routes_return() {
    let server = TestServer::start().await;
    let PopulatedAccount {
        client, scan_id, ..
    } = PopulatedAccount::create(&server).await;

    let export = client.get("/account/export").await.expect_status(200);

    let mut scan = client.get(&format!("/scans/{scan_id}")).await.body;
    scan["messages"] =
        client.get(&format!("/scans/{scan_id}/messages")).await.body["messages"].take();
    let expected = json!({
        "formatVersion": 1,
        "exportedAt": export["exportedAt"],
        "user": client.get("/account").await.body,
        "items": client.list_items().await,
        "tracker": client.get("/tracker").await.body,
        "flights": client.get("/flights").await.body["flights"],
        "scans": [scan],
    });
    assert_eq!(export, expected);
}

#[tokio::test]
async fn export_holds_nothing_of_another_account() {
    let server = TestServer::start().await;
    PopulatedAccount::create(&server).await;

    let export = server
        .sign_up()
        .await
        .get("/account/export")
        .await
        .expect_status(200);

    for collection in ["/items", "/flights", "/scans", "/tracker/assignments"] {
        assert_eq!(export.pointer(collection), Some(&json!([])), "{collection}");
    }
}

#[tokio::test]
async fn export_holds_each_scan_of_a_long_history_once() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    let item_id = owner.create_item().await;
    for _ in 0..450 {
        server.insert_scan(&item_id).await;
    }
    server
        .execute_sql("UPDATE scans SET scanned_at = now()")
        .await;

    let export = owner.get("/account/export").await.expect_status(200);

    let ids: Vec<String> = serde_json::from_value(collect_field(&export["scans"], "id")).unwrap();
    assert_eq!(
        (ids.len(), HashSet::<&String>::from_iter(&ids).len()),
        (450, 450)
    );
}
