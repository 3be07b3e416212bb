use futures_util::future::join_all;
use serde_json::json;

use crate::helpers::{PASSWORD, TestServer};

#[tokio::test]
async fn new_account_shares_no_contact() {
    let server = TestServer::start().await;

    let owner = server.sign_up().await;

    let user = owner.get("/account").await.expect_status(200);
    assert_eq!(user["sharePhone"], false);
    assert_eq!(user["shareEmail"], false);
    assert_eq!(user["email"], json!(null));
}

#[tokio::test]
async fn email_differing_in_case_and_spaces_is_the_same_account() {
    let server = TestServer::start().await;
    server.client.sign_up_as("ana@example.com").await;

    let request = json!({ "email": " Ana@Example.com ", "password": PASSWORD });
    let response = server.client.post("/auth/sign-up", request).await;

    response.assert_error(409, "account_exists");
}

#[tokio::test]
async fn requested_language_is_stored() {
    let server = TestServer::start().await;

    let request = json!({ "email": "ana@example.com", "password": PASSWORD, "language": "fr" });
    let session = server
        .client
        .post("/auth/sign-up", request)
        .await
        .expect_status(201);

    assert_eq!(session["user"]["language"], "fr");
}

#[tokio::test]
async fn password_outside_8_to_128_characters_is_refused() {
    let server = TestServer::start().await;

    for password in ["é".repeat(7), "a".repeat(129)] {
        let request = json!({ "email": "ana@example.com", "password": password });
        server
            .client
            .post("/auth/sign-up", request)
            .await
            .assert_invalid_field("password");
    }
}

#[tokio::test]
async fn password_is_stored_as_an_argon2id_hash() {
    let server = TestServer::start().await;
    server.sign_up().await;

    let hash: String = sqlx::query_scalar("SELECT password_hash FROM users")
        .fetch_one(&server.pool)
        .await
        .unwrap();

    assert!(hash.starts_with("$argon2id$"));
}

#[tokio::test]
async fn concurrent_sign_ups_with_one_email_create_one_account() {
    let server = TestServer::start().await;
    let request = json!({ "email": "ana@example.com", "password": PASSWORD });

    let responses =
        join_all((0..4).map(|_| server.client.post("/auth/sign-up", request.clone()))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [201, 409, 409, 409]);
}

#[tokio::test]
async fn address_is_limited_to_30_sign_ups() {
    let server = TestServer::start().await;
    for _ in 0..30 {
        server.sign_up().await;
    }

    let request = json!({ "email": "ana@example.com", "password": PASSWORD });
    let response = server.client.post("/auth/sign-up", request).await;

    response.assert_error(429, "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
}
