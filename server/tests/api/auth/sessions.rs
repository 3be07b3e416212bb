use serde_json::json;

use crate::helpers::{PASSWORD, TestServer};

const EXPIRE_SESSIONS: &str = "UPDATE sessions SET last_used_at = now() - interval '181 days'";

#[tokio::test]
async fn request_without_a_token_is_unauthorized() {
    let server = TestServer::start().await;

    server
        .client
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn token_with_another_signature_is_unauthorized() {
    let server = TestServer::start().await;
    let (first, second) = (server.sign_up().await, server.sign_up().await);
    let (claims, _) = first.token.as_ref().unwrap().rsplit_once('.').unwrap();
    let (_, signature) = second.token.as_ref().unwrap().rsplit_once('.').unwrap();

    let client = server
        .client
        .with_session(&json!({ "token": format!("{claims}.{signature}") }));

    client
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn sign_out_revokes_only_its_own_session() {
    let server = TestServer::start().await;
    let phone = server.client.sign_up_as("ana@example.com").await;
    let tablet = phone.with_session(&phone.sign_in("ana@example.com", PASSWORD).await.body);

    phone
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    phone
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
    tablet.get("/account").await.expect_status(200);
}

#[tokio::test]
async fn sign_out_is_safe_to_replay() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    owner
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    owner
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);
}

#[tokio::test]
async fn session_expires_180_days_after_its_last_use() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;

    server.execute_sql(EXPIRE_SESSIONS).await;

    owner
        .get("/account")
        .await
        .assert_error(401, "session_expired");
}

#[tokio::test]
async fn use_extends_a_session() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;

    for _ in 0..2 {
        server
            .execute_sql("UPDATE sessions SET last_used_at = last_used_at - interval '179 days'")
            .await;
        owner.get("/account").await.expect_status(200);
    }
}

#[tokio::test]
async fn sign_out_revokes_an_expired_session() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    server.execute_sql(EXPIRE_SESSIONS).await;

    owner
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    owner
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
}
