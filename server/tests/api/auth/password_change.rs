use serde_json::json;

use crate::helpers::{ApiClient, ApiResponse, PASSWORD, TestServer};

const EMAIL: &str = "ana@example.com";
const NEW_PASSWORD: &str = "a new password";

async fn change_password(owner: &ApiClient, current_password: &str) -> ApiResponse {
    let request = json!({ "currentPassword": current_password, "password": NEW_PASSWORD });
    owner.put("/account/password", request).await
}

#[tokio::test]
async fn new_password_replaces_the_old_one() {
    let server = TestServer::start().await;
    let owner = server.client.sign_up_as(EMAIL).await;

    change_password(&owner, PASSWORD).await.expect_status(204);

    server
        .client
        .sign_in(EMAIL, PASSWORD)
        .await
        .expect_status(401);
    server
        .client
        .sign_in(EMAIL, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn change_revokes_only_the_other_sessions() {
    let server = TestServer::start().await;
    let phone = server.client.sign_up_as(EMAIL).await;
    let tablet = phone.with_session(&phone.sign_in(EMAIL, PASSWORD).await.body);

    change_password(&phone, PASSWORD).await.expect_status(204);

    phone.get("/account").await.expect_status(200);
    tablet
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn incorrect_current_password_changes_nothing() {
    let server = TestServer::start().await;
    let owner = server.client.sign_up_as(EMAIL).await;

    change_password(&owner, "incorrect")
        .await
        .assert_error(403, "wrong_password");

    server
        .client
        .sign_in(EMAIL, PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn guesses_of_the_current_password_are_limited() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    for _ in 0..10 {
        change_password(&owner, "incorrect")
            .await
            .expect_status(403);
    }

    change_password(&owner, PASSWORD)
        .await
        .assert_error(429, "rate_limited");
}
