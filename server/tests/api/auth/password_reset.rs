use futures_util::future::join_all;
use serde_json::json;

use crate::helpers::{ApiClient, ApiResponse, TestServer};

const EMAIL: &str = "ana@example.com";
const UNKNOWN_EMAIL: &str = "unknown@example.com";
const NEW_PASSWORD: &str = "a new password";

async fn request_reset(server: &TestServer, email: &str) -> ApiResponse {
    server
        .client
        .post("/auth/password-reset", json!({ "email": email }))
        .await
}

async fn confirm_reset(server: &TestServer, email: &str, code: &str) -> ApiResponse {
    let request = json!({ "email": email, "code": code, "password": NEW_PASSWORD });
    server
        .client
        .post("/auth/password-reset/confirm", request)
        .await
}

async fn start_with_mailed_code() -> (TestServer, ApiClient, String) {
    let server = TestServer::start().await;
    let owner = server.client.sign_up_as(EMAIL).await;
    request_reset(&server, EMAIL).await.expect_status(204);
    let code = server.wait_for_code(1).await;
    (server, owner, code)
}

fn get_incorrect_code(code: &str) -> &'static str {
    if code == "000000" { "111111" } else { "000000" }
}

#[tokio::test]
async fn mailed_code_sets_the_password() {
    let (server, _, code) = start_with_mailed_code().await;

    confirm_reset(&server, EMAIL, &code)
        .await
        .expect_status(200);

    server
        .client
        .sign_in(EMAIL, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn reset_replaces_all_sessions_with_a_new_one() {
    let (server, owner, code) = start_with_mailed_code().await;

    let session = confirm_reset(&server, EMAIL, &code)
        .await
        .expect_status(200);

    owner
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
    owner
        .with_session(&session)
        .get("/account")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_typed_with_spaces_is_accepted() {
    let (server, _, code) = start_with_mailed_code().await;

    let typed_code = format!(" {} {} ", &code[..3], &code[3..]);

    confirm_reset(&server, EMAIL, &typed_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_typed_with_a_typographic_dash_is_accepted() {
    let (server, _, code) = start_with_mailed_code().await;
    let typed_code = format!("{}–{}", &code[..3], &code[3..]);

    confirm_reset(&server, EMAIL, &typed_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_is_single_use() {
    let (server, _, code) = start_with_mailed_code().await;
    confirm_reset(&server, EMAIL, &code)
        .await
        .expect_status(200);

    confirm_reset(&server, EMAIL, &code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn code_expires_after_30_minutes() {
    let (server, _, code) = start_with_mailed_code().await;

    server
        .execute_sql(
            "UPDATE verification_codes SET expires_at = expires_at - interval '30 minutes'",
        )
        .await;

    confirm_reset(&server, EMAIL, &code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn five_incorrect_attempts_invalidate_the_code() {
    let (server, _, code) = start_with_mailed_code().await;

    join_all((0..5).map(|_| confirm_reset(&server, EMAIL, get_incorrect_code(&code)))).await;

    confirm_reset(&server, EMAIL, &code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn new_code_has_its_own_attempts() {
    let (server, _, code) = start_with_mailed_code().await;
    join_all((0..5).map(|_| confirm_reset(&server, EMAIL, get_incorrect_code(&code)))).await;

    request_reset(&server, EMAIL).await.expect_status(204);

    confirm_reset(&server, EMAIL, &server.wait_for_code(2).await)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_does_not_reset_another_account() {
    let (server, _, code) = start_with_mailed_code().await;
    server.client.sign_up_as("other@example.com").await;

    confirm_reset(&server, "other@example.com", &code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn request_for_an_unknown_email_succeeds_and_sends_nothing() {
    let server = TestServer::start().await;
    server.client.sign_up_as(EMAIL).await;

    request_reset(&server, UNKNOWN_EMAIL)
        .await
        .expect_status(204);

    request_reset(&server, EMAIL).await.expect_status(204);
    let recipients: Vec<_> = server
        .wait_for_mail(1)
        .await
        .into_iter()
        .map(|mail| mail.to)
        .collect();
    assert_eq!(recipients, [EMAIL]);
}

#[tokio::test]
async fn unknown_email_and_incorrect_code_get_the_same_response() {
    let (server, _, code) = start_with_mailed_code().await;

    let incorrect_code = confirm_reset(&server, EMAIL, get_incorrect_code(&code)).await;
    let unknown_email = confirm_reset(&server, UNKNOWN_EMAIL, &code).await;

    assert_eq!(incorrect_code.body, unknown_email.body);
}

#[tokio::test]
async fn recipient_limit_also_applies_to_an_unknown_email() {
    let server = TestServer::start().await;

    join_all((0..5).map(|_| request_reset(&server, UNKNOWN_EMAIL))).await;

    request_reset(&server, UNKNOWN_EMAIL)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn email_is_limited_to_20_incorrect_codes() {
    let server = TestServer::start().await;

    join_all((0..20).map(|_| confirm_reset(&server, EMAIL, "000000"))).await;

    confirm_reset(&server, EMAIL, "000000")
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn mail_is_in_the_language_of_the_account() {
    let server = TestServer::start().await;
    let owner = server.client.sign_up_as(EMAIL).await;
    owner
        .patch("/account", json!({ "language": "fr" }))
        .await
        .expect_status(200);

    request_reset(&server, EMAIL).await.expect_status(204);

    let mail = &server.wait_for_mail(1).await[0];
    assert!(mail.subject.contains("mot de passe"), "{mail:?}");
    assert!(mail.body.contains("valable 30 minutes"), "{mail:?}");
}

#[tokio::test]
async fn request_fails_when_mail_is_not_configured() {
    let server = TestServer::start_with(|_, adapters| adapters.mailer = None).await;

    request_reset(&server, EMAIL)
        .await
        .assert_error(503, "mail_unavailable");
}
