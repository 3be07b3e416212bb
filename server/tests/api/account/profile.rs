use serde_json::{Value, json};

use crate::helpers::TestServer;

#[tokio::test]
async fn patch_stores_every_field() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    let patch = json!({
        "displayName": "Ana", "phone": "+33639981234", "email": "ana@example.com",
        "sharePhone": true, "shareEmail": true, "language": "fr",
        "notificationsEnabled": false, "onboardingCompleted": true,
    });

    owner
        .patch("/account", patch.clone())
        .await
        .expect_status(200);

    let user = owner.get("/account").await.expect_status(200);
    for (field, expected) in patch.as_object().unwrap() {
        assert_eq!(&user[field], expected, "{field}");
    }
}

#[tokio::test]
async fn null_clears_a_contact_and_absence_keeps_it() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    let contacts = json!({ "phone": "+33639981234", "email": "ana@example.com" });
    owner.patch("/account", contacts).await.expect_status(200);

    let user = owner
        .patch("/account", json!({ "phone": null }))
        .await
        .expect_status(200);

    assert_eq!(user["phone"], json!(null));
    assert_eq!(user["email"], "ana@example.com");
}

#[tokio::test]
async fn patch_changes_no_other_account() {
    let server = TestServer::start().await;
    let (owner, other) = (server.sign_up().await, server.sign_up().await);

    owner
        .patch("/account", json!({ "displayName": "Ana" }))
        .await
        .expect_status(200);

    assert_eq!(other.get("/account").await.body["displayName"], "");
}

#[tokio::test]
async fn display_name_is_limited_to_60_unicode_characters() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;

    let at_limit = owner
        .patch("/account", json!({ "displayName": "🧳".repeat(60) }))
        .await;
    let over_limit = owner
        .patch("/account", json!({ "displayName": "a".repeat(61) }))
        .await;

    at_limit.expect_status(200);
    over_limit.assert_invalid_field("displayName");
}

#[tokio::test]
async fn phone_that_is_not_e164_is_refused() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;

    for phone in [
        "0639981234",
        "+0639981234",
        "+33",
        "+3363998123412345",
        "<script>alert(1)</script>",
    ] {
        owner
            .patch("/account", json!({ "phone": phone }))
            .await
            .assert_invalid_field("phone");
    }
}

#[tokio::test]
async fn email_is_parsed_as_the_app_parses_it() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    let cases: Value =
        serde_json::from_str(include_str!("../../../../test/fixtures/input-cases.json")).unwrap();

    for case in cases["email"].as_array().unwrap() {
        let response = owner
            .patch("/account", json!({ "email": case["input"] }))
            .await;

        let expected_status = if case["expected"].is_null() { 422 } else { 200 };
        assert_eq!(
            (response.status, &response.body["email"]),
            (expected_status, &case["expected"]),
            "{case}"
        );
    }
}
