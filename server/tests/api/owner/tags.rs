use reqwest::Method;
use serde_json::json;

use super::support::start_with_item;
use crate::helpers::{ApiClient, ApiResponse, collect_field};

const CODE: &str = "AAA-3F9C";
const OTHER_CODE: &str = "AAA-8WXT";

async fn link_tag_from(owner: &ApiClient, item_id: &str, address: &str) -> ApiResponse {
    let request = owner.build_request(Method::PUT, &format!("/items/{item_id}/tag"));
    ApiResponse::receive(
        request
            .header("x-forwarded-for", address)
            .json(&json!({ "tagCode": CODE })),
    )
    .await
}

#[tokio::test]
async fn typed_code_is_stored_in_canonical_form() {
    let (_server, owner, id) = start_with_item().await;

    let item = owner.link_tag(&id, " aaa 7k2q ").await.expect_status(200);

    assert_eq!(item["idTagCode"], "AAA-7K2Q");
}

#[tokio::test]
async fn malformed_code_is_rejected() {
    let (_server, owner, id) = start_with_item().await;

    owner
        .link_tag(&id, "BBB-7K2Q")
        .await
        .assert_invalid_field("tagCode");
}

#[tokio::test]
async fn replayed_link_keeps_the_tag() {
    let (_server, owner, id) = start_with_item().await;
    owner.link_tag(&id, CODE).await.expect_status(200);

    assert_eq!(
        owner.link_tag(&id, CODE).await.expect_status(200)["idTagCode"],
        CODE
    );
}

#[tokio::test]
async fn code_of_another_account_is_refused_and_changes_no_tag() {
    let (server, owner, id) = start_with_item().await;
    owner.link_tag(&id, CODE).await.expect_status(200);
    let other = server.sign_up().await;
    let other_id = other.create_item().await;
    other
        .link_tag(&other_id, OTHER_CODE)
        .await
        .expect_status(200);

    other
        .link_tag(&other_id, CODE)
        .await
        .assert_error(409, "tag_claimed");

    assert_eq!(owner.list_items().await[0]["idTagCode"], CODE);
    assert_eq!(other.list_items().await[0]["idTagCode"], OTHER_CODE);
}

#[tokio::test]
async fn two_accounts_racing_for_a_code_give_one_owner() {
    let (server, owner, id) = start_with_item().await;
    let other = server.sign_up().await;
    let other_id = other.create_item().await;

    for round in 0..25 {
        let code = format!("AAA-RACE{round}");
        let (first, second) =
            tokio::join!(owner.link_tag(&id, &code), other.link_tag(&other_id, &code));
        let mut statuses = [first.status, second.status];
        statuses.sort();
        assert_eq!(statuses, [200, 409]);
    }
}

#[tokio::test]
async fn relinking_moves_the_tag_between_own_items() {
    let (_server, owner, first_id) = start_with_item().await;
    let second_id = owner.create_item().await;
    owner.link_tag(&first_id, CODE).await.expect_status(200);
    owner
        .link_tag(&second_id, OTHER_CODE)
        .await
        .expect_status(200);

    owner.link_tag(&second_id, CODE).await.expect_status(200);

    assert_eq!(
        collect_field(&owner.list_items().await, "idTagCode"),
        json!([null, CODE])
    );
}

#[tokio::test]
async fn earlier_scans_stay_with_the_earlier_item() {
    let (server, owner, first_id) = start_with_item().await;
    owner
        .link_tag(&first_id, "AAA-TEST")
        .await
        .expect_status(200);
    let scan_id = server.insert_scan(&first_id).await;

    owner
        .link_tag(&owner.create_item().await, "AAA-TEST")
        .await
        .expect_status(200);

    assert_eq!(
        owner
            .get(&format!("/scans/{scan_id}"))
            .await
            .expect_status(200)["itemId"],
        first_id
    );
}

#[tokio::test]
async fn replaced_tag_can_be_claimed_by_another_account() {
    let (server, owner, id) = start_with_item().await;
    owner.link_tag(&id, CODE).await.expect_status(200);

    owner.link_tag(&id, OTHER_CODE).await.expect_status(200);

    let other = server.sign_up().await;
    other
        .link_tag(&other.create_item().await, CODE)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn unlinking_is_safe_to_replay() {
    let (_server, owner, id) = start_with_item().await;
    owner.link_tag(&id, CODE).await.expect_status(200);

    for _ in 0..2 {
        let item = owner
            .delete(&format!("/items/{id}/tag"))
            .await
            .expect_status(200);
        assert_eq!(item["idTagCode"], json!(null));
    }
}

#[tokio::test]
async fn account_is_limited_to_100_link_attempts_from_any_address() {
    let (_server, owner, id) = start_with_item().await;
    for host in 0..100 {
        link_tag_from(&owner, &id, &format!("192.0.2.{host}"))
            .await
            .expect_status(200);
    }

    link_tag_from(&owner, &id, "192.0.2.200")
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn address_is_limited_to_100_link_attempts_from_any_account() {
    let (server, owner, id) = start_with_item().await;
    for _ in 0..100 {
        link_tag_from(&owner, &id, "192.0.2.1")
            .await
            .expect_status(200);
    }

    let other = server.sign_up().await;
    link_tag_from(&other, &other.create_item().await, "192.0.2.1")
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn issued_code_has_8_characters_and_its_finder_url() {
    let (_server, owner, _) = start_with_item().await;

    let issued = owner.post("/tag-codes", json!({})).await.expect_status(201);

    let code = issued["tagCode"].as_str().unwrap();
    assert_eq!(code.strip_prefix("AAA-").map(str::len), Some(8));
    assert_eq!(issued["url"], format!("{}/t/{code}", owner.origin));
}

#[tokio::test]
async fn issued_code_can_be_linked() {
    let (_server, owner, id) = start_with_item().await;
    let issued = owner.post("/tag-codes", json!({})).await.expect_status(201);

    let item = owner
        .link_tag(&id, issued["tagCode"].as_str().unwrap())
        .await;

    assert_eq!(item.expect_status(200)["idTagCode"], issued["tagCode"]);
}
