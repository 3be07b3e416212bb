//! Behaviour that all JSON routes share.

use reqwest::Method;
use serde_json::json;

use crate::helpers::{ApiResponse, TestServer};

#[tokio::test]
async fn malformed_json_is_an_invalid_request() {
    let server = TestServer::start().await;

    let request = server
        .client
        .build_request(Method::POST, "/auth/sign-in")
        .header("content-type", "application/json")
        .body("{");

    ApiResponse::receive(request)
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn missing_field_is_named() {
    let server = TestServer::start().await;

    let response = server
        .client
        .post("/auth/sign-in", json!({ "email": "ana@example.com" }))
        .await;

    response.assert_invalid_field("password");
}

#[tokio::test]
async fn field_of_another_type_is_named() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;

    let response = owner
        .patch("/account", json!({ "sharePhone": "yes" }))
        .await;

    response.assert_invalid_field("sharePhone");
}

#[tokio::test]
async fn nul_character_is_refused() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;

    let response = owner
        .patch("/account", json!({ "displayName": "A\0na" }))
        .await;

    response.assert_invalid_field("displayName");
}

#[tokio::test]
async fn body_over_64_kilobytes_is_refused() {
    let server = TestServer::start().await;

    let response = server
        .client
        .sign_in("ana@example.com", &"a".repeat(64_000))
        .await;

    response.assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn unknown_route_gets_a_json_error() {
    let server = TestServer::start().await;

    server
        .client
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn unsupported_method_gets_a_json_error() {
    let server = TestServer::start().await;

    server
        .client
        .get("/auth/sign-in")
        .await
        .assert_error(405, "method_not_allowed");
}

#[tokio::test]
async fn responses_are_not_cacheable() {
    let server = TestServer::start().await;

    let response = server.sign_up().await.get("/account").await;

    assert_eq!(response.headers["cache-control"], "no-store");
}

#[tokio::test]
async fn cors_allows_bearer_tokens_but_no_cookies() {
    let server = TestServer::start().await;

    let preflight = server
        .client
        .build_request(Method::OPTIONS, "/account")
        .header("origin", "https://example.com")
        .header("access-control-request-method", "PATCH")
        .header("access-control-request-headers", "authorization");

    let headers = ApiResponse::receive(preflight).await.headers;
    assert_eq!(headers["access-control-allow-headers"], "authorization");
    assert!(!headers.contains_key("access-control-allow-credentials"));
}

#[tokio::test]
async fn service_info_reports_an_unconfigured_service() {
    let server = TestServer::start_with(|_, adapters| adapters.mailer = None).await;

    let info = server.client.get("/service").await.expect_status(200);

    assert_eq!(info["hasMail"], false);
    assert_eq!(info["publicUrl"], server.client.origin);
}
