use serde_json::{Value, json};

use crate::helpers::{ApiClient, ApiResponse, TestServer};

const ALERT_EMAIL: &str = "alerts@example.com";

async fn start_with_mailed_code() -> (TestServer, ApiClient, String) {
    let server = TestServer::start().await;
    let owner = server.client.sign_up_as("ana@example.com").await;
    owner
        .post("/account/alert-email", json!({ "email": ALERT_EMAIL }))
        .await
        .expect_status(204);
    let code = server.wait_for_code(1).await;
    (server, owner, code)
}

async fn confirm_code(owner: &ApiClient, code: &str) -> ApiResponse {
    owner
        .post("/account/alert-email/confirm", json!({ "code": code }))
        .await
}

async fn get_alert_email(owner: &ApiClient) -> Value {
    owner.get("/account").await.expect_status(200)["alertEmail"].take()
}

#[tokio::test]
async fn code_is_mailed_to_the_new_address() {
    let (server, _, _) = start_with_mailed_code().await;

    assert_eq!(server.mailer.get_sent_mail()[0].to, ALERT_EMAIL);
}

#[tokio::test]
async fn address_is_stored_only_after_confirmation() {
    let (_server, owner, code) = start_with_mailed_code().await;
    assert_eq!(get_alert_email(&owner).await, json!(null));

    confirm_code(&owner, &code).await.expect_status(200);

    assert_eq!(get_alert_email(&owner).await, ALERT_EMAIL);
}

#[tokio::test]
async fn code_does_not_confirm_an_address_requested_later() {
    let (_server, owner, code) = start_with_mailed_code().await;

    owner
        .post(
            "/account/alert-email",
            json!({ "email": "other@example.com" }),
        )
        .await
        .expect_status(204);

    confirm_code(&owner, &code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn code_does_not_reset_the_password() {
    let (server, _, code) = start_with_mailed_code().await;

    let request = json!({ "email": "ana@example.com", "code": code, "password": "a new password" });
    let response = server
        .client
        .post("/auth/password-reset/confirm", request)
        .await;

    response.assert_error(422, "invalid_code");
}

#[tokio::test]
async fn removal_clears_the_address() {
    let (_server, owner, code) = start_with_mailed_code().await;
    confirm_code(&owner, &code).await.expect_status(200);

    owner
        .delete("/account/alert-email")
        .await
        .expect_status(204);

    assert_eq!(get_alert_email(&owner).await, json!(null));
}

#[tokio::test]
async fn removal_cancels_a_pending_confirmation() {
    let (_server, owner, code) = start_with_mailed_code().await;

    owner
        .delete("/account/alert-email")
        .await
        .expect_status(204);

    confirm_code(&owner, &code)
        .await
        .assert_error(422, "invalid_code");
}
