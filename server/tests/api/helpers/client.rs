use std::sync::LazyLock;

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

pub const PASSWORD: &str = "correct horse battery";

/// Shared because loading the system's certificates is slow. Connections are not pooled, since
/// each test has its own runtime.
static HTTP_CLIENT: LazyLock<reqwest::Client> = LazyLock::new(|| {
    reqwest::Client::builder()
        .no_proxy()
        .redirect(reqwest::redirect::Policy::none())
        .pool_max_idle_per_host(0)
        .build()
        .unwrap()
});

/// A client of one server. It follows no redirect and stores no cookie.
#[derive(Clone)]
pub struct ApiClient {
    pub origin: String,
    pub token: Option<String>,
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Null` when the body is not JSON.
    pub body: Value,
}

impl ApiClient {
    pub fn new(origin: &str) -> Self {
        Self {
            origin: origin.to_owned(),
            token: None,
        }
    }

    /// Returns a client that uses the token of an `AuthSession` response.
    pub fn with_session(&self, session: &Value) -> Self {
        let token = session["token"].as_str().expect("response has no token");
        Self {
            origin: self.origin.clone(),
            token: Some(token.to_owned()),
        }
    }

    pub async fn sign_up_as(&self, email: &str) -> Self {
        let request = json!({ "email": email, "password": PASSWORD });
        self.with_session(&self.post("/auth/sign-up", request).await.expect_status(201))
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> ApiResponse {
        self.post(
            "/auth/sign-in",
            json!({ "email": email, "password": password }),
        )
        .await
    }

    pub async fn get_user_id(&self) -> Uuid {
        let user = self.get("/account").await.expect_status(200);
        user["id"].as_str().unwrap().parse().unwrap()
    }

    /// `path` is relative to the origin.
    pub fn build_page_request(&self, method: Method, path: &str) -> RequestBuilder {
        HTTP_CLIENT.request(method, format!("{}{path}", self.origin))
    }

    /// `path` is relative to `/api/v1`.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.build_page_request(method, &format!("/api/v1{path}"));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::DELETE, path)).await
    }
}

impl ApiResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: serde_json::from_slice(&response.bytes().await.unwrap()).unwrap_or_default(),
        }
    }

    /// Asserts the status and returns the body.
    #[track_caller]
    pub fn expect_status(self, expected: u16) -> Value {
        assert_eq!(self.status, expected, "body: {}", self.body);
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        let actual = (self.status, self.body["code"].as_str());
        assert_eq!(actual, (status, Some(code)), "body: {}", self.body);
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        self.assert_error(422, "validation_failed");
        assert_eq!(self.body["field"], field, "body: {}", self.body);
    }
}
