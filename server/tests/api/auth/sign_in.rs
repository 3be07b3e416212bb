use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use crate::helpers::{ApiResponse, PASSWORD, TestServer};

const EMAIL: &str = "ana@example.com";

async fn sign_in_from(server: &TestServer, forwarded_for: &str, password: &str) -> ApiResponse {
    let request = server
        .client
        .build_request(Method::POST, "/auth/sign-in")
        .header("x-forwarded-for", forwarded_for)
        .json(&json!({ "email": EMAIL, "password": password }));
    ApiResponse::receive(request).await
}

async fn fail_ten_sign_ins(server: &TestServer, forwarded_for: &str) {
    for _ in 0..10 {
        sign_in_from(server, forwarded_for, "incorrect")
            .await
            .assert_error(401, "invalid_credentials");
    }
}

#[tokio::test]
async fn email_as_typed_signs_in_to_the_same_account() {
    let server = TestServer::start().await;
    let owner = server.client.sign_up_as(EMAIL).await;

    let session = server
        .client
        .sign_in(" Ana@Example.com ", PASSWORD)
        .await
        .expect_status(200);

    let user_id = server.client.with_session(&session).get_user_id().await;
    assert_eq!(user_id, owner.get_user_id().await);
}

#[tokio::test]
async fn composed_and_decomposed_accents_are_the_same_password() {
    let server = TestServer::start().await;
    let request = json!({ "email": EMAIL, "password": "valise d\u{e9}tourn\u{e9}e" });
    server
        .client
        .post("/auth/sign-up", request)
        .await
        .expect_status(201);

    let response = server
        .client
        .sign_in(EMAIL, "valise de\u{301}tourne\u{301}e")
        .await;

    response.expect_status(200);
}

#[tokio::test]
async fn incorrect_password_and_unknown_email_get_the_same_response() {
    let server = TestServer::start().await;
    server.client.sign_up_as(EMAIL).await;

    let incorrect_password = server.client.sign_in(EMAIL, "incorrect").await;
    let unknown_email = server.client.sign_in("unknown@example.com", PASSWORD).await;

    incorrect_password.assert_error(401, "invalid_credentials");
    assert_eq!(incorrect_password.body, unknown_email.body);
}

#[tokio::test]
async fn ten_failures_block_the_correct_password_from_that_address() {
    let server = TestServer::start().await;
    server.client.sign_up_as(EMAIL).await;
    fail_ten_sign_ins(&server, "192.0.2.1").await;

    let response = sign_in_from(&server, "192.0.2.1", PASSWORD).await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn failures_from_one_address_do_not_block_another() {
    let server = TestServer::start().await;
    server.client.sign_up_as(EMAIL).await;
    fail_ten_sign_ins(&server, "192.0.2.1").await;

    let response = sign_in_from(&server, "192.0.2.2", PASSWORD).await;

    response.expect_status(200);
}

#[tokio::test]
async fn forged_entry_before_the_proxy_entry_does_not_evade_the_limit() {
    let server = TestServer::start().await;
    fail_ten_sign_ins(&server, "192.0.2.1").await;

    let response = sign_in_from(&server, "198.51.100.7, 192.0.2.1", PASSWORD).await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn forged_header_does_not_evade_the_limit_without_a_trusted_proxy() {
    let server = TestServer::start_with(|config, _| config.trusted_proxy_count = 0).await;
    fail_ten_sign_ins(&server, "192.0.2.1").await;

    let response = sign_in_from(&server, "192.0.2.2", PASSWORD).await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn concurrent_guesses_cannot_exceed_the_limit() {
    let server = TestServer::start().await;

    let responses = join_all((0..16).map(|_| server.client.sign_in(EMAIL, "incorrect"))).await;

    let verified_count = responses
        .iter()
        .filter(|response| response.status == 401)
        .count();
    assert_eq!(verified_count, 10);
}

#[tokio::test]
async fn successful_sign_ins_are_not_limited() {
    let server = TestServer::start().await;
    server.client.sign_up_as(EMAIL).await;

    for _ in 0..11 {
        server
            .client
            .sign_in(EMAIL, PASSWORD)
            .await
            .expect_status(200);
    }
}

#[tokio::test]
async fn address_is_limited_to_120_attempts_across_emails() {
    let server = TestServer::start().await;
    let emails: Vec<_> = (0..121)
        .map(|index| format!("{index}@example.com"))
        .collect();

    let responses = join_all(
        emails
            .iter()
            .map(|email| server.client.sign_in(email, PASSWORD)),
    )
    .await;

    let limited_count = responses
        .iter()
        .filter(|response| response.status == 429)
        .count();
    assert_eq!(limited_count, 1);
}
