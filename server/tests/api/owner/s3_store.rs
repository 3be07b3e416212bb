use std::time::Duration;

use revoir_server::config::Environment;
use revoir_server::photos::{PhotoStore, S3PhotoStore};
use uuid::Uuid;
use wiremock::matchers::{any, body_bytes, header, header_regex, method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

const KEY: Uuid = Uuid::nil();
const OBJECT_PATH: &str = "/photos/v1-00000000-0000-0000-0000-000000000000.jpg";

async fn start_store(mock: Mock) -> (MockServer, S3PhotoStore) {
    let server = MockServer::start().await;
    mock.mount(&server).await;
    let mut environment = Environment::default();
    environment.set("S3_BUCKET", "photos");
    environment.set("S3_ENDPOINT_URL", server.uri());
    environment.set("AWS_ACCESS_KEY_ID", "test-key");
    environment.set("AWS_SECRET_ACCESS_KEY", "test-secret");
    (
        server,
        S3PhotoStore::from_environment(&environment)
            .unwrap()
            .unwrap(),
    )
}

fn respond_with_error(status: u16, code: &str) -> Mock {
    let body = format!("<Error><Code>{code}</Code></Error>");
    Mock::given(any()).respond_with(ResponseTemplate::new(status).set_body_string(body))
}

#[test]
fn bucket_without_credentials_names_the_variable() {
    let mut environment = Environment::default();
    environment.set("S3_BUCKET", "photos");

    let error = S3PhotoStore::from_environment(&environment).err().unwrap();

    assert_eq!(error.to_string(), "AWS_ACCESS_KEY_ID is required");
}

#[tokio::test]
async fn put_sends_a_signed_path_style_request() {
    let mock = Mock::given(method("PUT"))
        .and(path(OBJECT_PATH))
        .and(header("content-type", "image/jpeg"))
        .and(header_regex(
            "authorization",
            "^AWS4-HMAC-SHA256 Credential=test-key/",
        ))
        .and(body_bytes(*b"jpeg"))
        .respond_with(ResponseTemplate::new(200));
    let (_server, store) = start_store(mock.expect(1)).await;

    store.put_photo(KEY, b"jpeg".to_vec()).await.unwrap();
}

#[tokio::test]
async fn get_returns_the_object() {
    let response = ResponseTemplate::new(200).set_body_bytes(*b"jpeg");
    let (_server, store) = start_store(
        Mock::given(method("GET"))
            .and(path(OBJECT_PATH))
            .respond_with(response),
    )
    .await;

    assert_eq!(store.get_photo(KEY).await.unwrap().unwrap(), b"jpeg");
}

#[tokio::test]
async fn delete_addresses_the_object() {
    let mock = Mock::given(method("DELETE"))
        .and(path(OBJECT_PATH))
        .respond_with(ResponseTemplate::new(204));
    let (_server, store) = start_store(mock.expect(1)).await;

    store.delete_photo(KEY).await.unwrap();
}

#[tokio::test]
async fn missing_object_is_none() {
    let (_server, store) = start_store(respond_with_error(404, "NoSuchKey")).await;

    assert_eq!(store.get_photo(KEY).await.unwrap(), None);
}

#[tokio::test]
async fn missing_bucket_is_a_failure() {
    let (_server, store) = start_store(respond_with_error(404, "NoSuchBucket")).await;

    assert!(store.get_photo(KEY).await.is_err());
}

#[tokio::test]
async fn server_error_is_a_failure() {
    let (_server, store) = start_store(respond_with_error(500, "InternalError")).await;

    assert!(store.put_photo(KEY, b"jpeg".to_vec()).await.is_err());
}

#[tokio::test]
async fn response_in_another_format_is_a_failure() {
    let response = ResponseTemplate::new(404).set_body_string("no such route");
    let (_server, store) = start_store(Mock::given(any()).respond_with(response)).await;

    assert!(store.get_photo(KEY).await.is_err());
}

#[tokio::test]
async fn stalled_server_times_out() {
    let response = ResponseTemplate::new(204).set_delay(Duration::from_secs(60));
    let (_server, store) = start_store(Mock::given(any()).respond_with(response)).await;

    let error = store.delete_photo(KEY).await.unwrap_err();

    assert!(
        format!("{error:#}").contains("timed out"),
        "error: {error:#}"
    );
}
