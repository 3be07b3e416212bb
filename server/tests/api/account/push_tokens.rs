use serde_json::{Value, json};

use crate::helpers::{ApiClient, ApiResponse, PASSWORD, TestServer};

const EMAIL: &str = "ana@example.com";

async fn register_token(owner: &ApiClient, token: &str) -> ApiResponse {
    owner
        .put(
            "/account/push-token",
            json!({ "pushToken": token, "platform": "ios" }),
        )
        .await
}

async fn get_tokens(owner: &ApiClient) -> Value {
    owner.get("/account").await.expect_status(200)["pushTokens"].take()
}

async fn sign_in_again(server: &TestServer) -> ApiClient {
    server
        .client
        .with_session(&server.client.sign_in(EMAIL, PASSWORD).await.body)
}

#[tokio::test]
async fn new_token_replaces_the_previous_token_of_the_session() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    register_token(&owner, "old-token").await.expect_status(204);

    register_token(&owner, "new-token").await.expect_status(204);

    assert_eq!(get_tokens(&owner).await, json!(["new-token"]));
}

#[tokio::test]
async fn token_moves_to_the_latest_session_that_registers_it() {
    let server = TestServer::start().await;
    let (first_owner, second_owner) = (server.sign_up().await, server.sign_up().await);
    register_token(&first_owner, "token")
        .await
        .expect_status(204);

    register_token(&second_owner, "token")
        .await
        .expect_status(204);

    assert_eq!(get_tokens(&first_owner).await, json!([]));
    assert_eq!(get_tokens(&second_owner).await, json!(["token"]));
}

#[tokio::test]
async fn removal_keeps_the_tokens_of_other_sessions() {
    let server = TestServer::start().await;
    let phone = server.client.sign_up_as(EMAIL).await;
    let tablet = sign_in_again(&server).await;
    register_token(&phone, "phone-token")
        .await
        .expect_status(204);
    register_token(&tablet, "tablet-token")
        .await
        .expect_status(204);

    phone.delete("/account/push-token").await.expect_status(204);

    assert_eq!(get_tokens(&phone).await, json!(["tablet-token"]));
}

#[tokio::test]
async fn token_survives_session_expiry() {
    let server = TestServer::start().await;
    let owner = server.client.sign_up_as(EMAIL).await;
    register_token(&owner, "token").await.expect_status(204);

    server
        .execute_sql("UPDATE sessions SET last_used_at = now() - interval '1 year'")
        .await;

    assert_eq!(
        get_tokens(&sign_in_again(&server).await).await,
        json!(["token"])
    );
}

#[tokio::test]
async fn sign_out_removes_the_token() {
    let server = TestServer::start().await;
    let owner = server.client.sign_up_as(EMAIL).await;
    register_token(&owner, "token").await.expect_status(204);

    owner
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    assert_eq!(get_tokens(&sign_in_again(&server).await).await, json!([]));
}

#[tokio::test]
async fn malformed_token_is_refused() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;

    for token in ["", "two words", &"a".repeat(1025)] {
        register_token(&owner, token)
            .await
            .assert_invalid_field("pushToken");
    }
}
