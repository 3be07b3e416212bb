use jsonwebtoken::{Algorithm, Validation, get_current_timestamp};
use serde_json::{Value, json};

use super::apple_server::*;
use crate::helpers::{ApiResponse, TestServer, wait_until};

async fn sign_in_with_token(server: &TestServer, identity_token: &str) -> ApiResponse {
    let request = json!({
        "identityToken": identity_token,
        "authorizationCode": "authorization-code",
        "nonce": NONCE,
        "displayName": "Ana",
    });
    server.client.post("/auth/apple", request).await
}

async fn sign_in(server: &TestServer) -> ApiResponse {
    sign_in_with_token(server, &sign_token(&build_claims(), KEY_ID, &SIGNING_KEY)).await
}

/// A null `value` removes the claim.
async fn assert_claim_is_refused(name: &str, value: Value) {
    let (_apple, server) = AppleServer::start().await;
    let mut claims = build_claims();
    claims[name] = value;
    claims
        .as_object_mut()
        .unwrap()
        .retain(|_, value| !value.is_null());

    let response = sign_in_with_token(&server, &sign_token(&claims, KEY_ID, &SIGNING_KEY)).await;

    response.assert_error(401, "invalid_apple_token");
}

#[tokio::test]
async fn first_sign_in_creates_an_account_with_the_display_name() {
    let (_apple, server) = AppleServer::start().await;

    let session = sign_in(&server).await.expect_status(200);

    let user = server
        .client
        .with_session(&session)
        .get("/account")
        .await
        .expect_status(200);
    assert_eq!(user["displayName"], "Ana");
    assert_eq!(user["signInEmail"], json!(null));
}

#[tokio::test]
async fn later_sign_in_returns_the_account_unchanged() {
    let (_apple, server) = AppleServer::start().await;
    let owner = server.client.with_session(&sign_in(&server).await.body);
    let user = owner
        .patch("/account", json!({ "displayName": "Ana M." }))
        .await
        .expect_status(200);

    let session = sign_in(&server).await.expect_status(200);

    assert_eq!(session["user"], user);
}

#[tokio::test]
async fn identity_is_not_merged_into_a_password_account_with_its_email() {
    let (_apple, server) = AppleServer::start().await;
    let password_owner = server.client.sign_up_as("ana@example.com").await;

    let session = sign_in(&server).await.expect_status(200);

    assert_ne!(
        session["user"]["id"],
        json!(password_owner.get_user_id().await)
    );
}

#[tokio::test]
async fn another_issuer_is_refused() {
    assert_claim_is_refused("iss", json!("https://example.com")).await;
}

#[tokio::test]
async fn another_audience_is_refused() {
    assert_claim_is_refused("aud", json!("com.example.other")).await;
}

#[tokio::test]
async fn missing_audience_is_refused() {
    assert_claim_is_refused("aud", json!(null)).await;
}

#[tokio::test]
async fn expired_token_is_refused() {
    assert_claim_is_refused("exp", json!(get_current_timestamp() - 120)).await;
}

#[tokio::test]
async fn unhashed_nonce_is_refused() {
    assert_claim_is_refused("nonce", json!(NONCE)).await;
}

#[tokio::test]
async fn missing_nonce_is_refused() {
    assert_claim_is_refused("nonce", json!(null)).await;
}

#[tokio::test]
async fn authorization_code_of_another_subject_is_refused() {
    assert_claim_is_refused("sub", json!("005678.other-subject")).await;
}

#[tokio::test]
async fn token_signed_with_another_key_is_refused() {
    let (_apple, server) = AppleServer::start().await;

    let token = sign_token(&build_claims(), KEY_ID, &generate_rsa_key());

    sign_in_with_token(&server, &token)
        .await
        .assert_error(401, "invalid_apple_token");
}

#[tokio::test]
async fn used_authorization_code_is_refused() {
    let (apple, server) = AppleServer::start().await;

    apple
        .respond_once("/auth/token", 400, json!({ "error": "invalid_grant" }))
        .await;

    sign_in(&server)
        .await
        .assert_error(401, "invalid_apple_token");
}

#[tokio::test]
async fn keys_are_cached() {
    let (apple, server) = AppleServer::start().await;

    sign_in(&server).await.expect_status(200);
    sign_in(&server).await.expect_status(200);

    assert_eq!(apple.get_requests("/auth/keys").await.len(), 1);
}

#[tokio::test]
async fn unknown_key_id_does_not_fetch_keys_again_within_a_minute() {
    let (apple, server) = AppleServer::start().await;
    sign_in(&server).await.expect_status(200);

    let token = sign_token(&build_claims(), "unknown-key", &SIGNING_KEY);
    sign_in_with_token(&server, &token)
        .await
        .assert_error(401, "invalid_apple_token");

    assert_eq!(apple.get_requests("/auth/keys").await.len(), 1);
}

#[tokio::test]
async fn key_server_outage_is_reported_as_unavailable() {
    let (apple, server) = AppleServer::start().await;

    apple.respond_once("/auth/keys", 500, json!({})).await;

    sign_in(&server)
        .await
        .assert_error(503, "apple_sign_in_unavailable");
}

#[tokio::test]
async fn sign_in_fails_when_apple_is_not_configured() {
    let server = TestServer::start().await;

    sign_in(&server)
        .await
        .assert_error(503, "apple_sign_in_unavailable");
}

#[tokio::test]
async fn code_exchange_is_authenticated_with_a_signed_client_secret() {
    let (apple, server) = AppleServer::start().await;

    sign_in(&server).await.expect_status(200);

    let form = &apple.get_requests("/auth/token").await[0];
    assert_eq!(form["client_id"], BUNDLE_ID);
    assert_eq!(form["grant_type"], "authorization_code");
    assert_eq!(form["code"], "authorization-code");
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&[ISSUER]);
    let secret = jsonwebtoken::decode::<Value>(
        &form["client_secret"],
        &apple.client_public_key,
        &validation,
    )
    .unwrap();
    assert_eq!(secret.header.kid.unwrap(), "KEY1234567");
    assert_eq!(secret.claims["iss"], "TEAM123456");
    assert_eq!(secret.claims["sub"], BUNDLE_ID);
}

#[tokio::test]
async fn deletion_revokes_the_refresh_token_despite_a_failed_attempt() {
    let (apple, server) = AppleServer::start().await;
    let owner = server.client.with_session(&sign_in(&server).await.body);
    apple.respond_once("/auth/revoke", 500, json!({})).await;

    owner.delete("/account").await.expect_status(204);

    let retry = wait_until("the revocation is retried", async || {
        apple.get_requests("/auth/revoke").await.get(1).cloned()
    })
    .await;
    assert_eq!(retry["token"], "refresh-token");
    assert_eq!(retry["token_type_hint"], "refresh_token");
}
