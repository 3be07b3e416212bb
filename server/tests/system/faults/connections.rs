//! Slow, idle and oversized requests.

use std::time::Duration;

use futures_util::future::join_all;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use crate::helpers::{TestDatabase, wait_until};
use crate::support::*;

/// Longer than each of the server's timeouts.
const CLOSE_TIMEOUT: Duration = Duration::from_secs(60);

const SIGN_IN_HEAD: &str =
    "POST /api/v1/auth/sign-in HTTP/1.1\r\nhost: localhost\r\ncontent-type: application/json\r\n";

async fn send_bytes(server: &ServerProcess, request: &str) -> TcpStream {
    let mut stream = TcpStream::connect(&server.address).await.unwrap();
    stream.write_all(request.as_bytes()).await.unwrap();
    stream
}

async fn read_until_closed(mut stream: TcpStream) -> String {
    let mut response = Vec::new();
    let read = tokio::time::timeout(CLOSE_TIMEOUT, stream.read_to_end(&mut response));
    // A reset also counts as closed.
    let _ = read.await.expect("the server kept the connection open");
    String::from_utf8(response).unwrap()
}

#[tokio::test]
async fn connection_without_a_complete_request_head_is_closed() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;

    let streams = [
        send_bytes(&server, "").await,
        send_bytes(&server, SIGN_IN_HEAD).await,
    ];

    assert_eq!(join_all(streams.map(read_until_closed)).await, ["", ""]);
}

#[tokio::test]
async fn idle_keep_alive_connection_is_closed() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;

    let stream = send_bytes(&server, "GET /health HTTP/1.1\r\nhost: localhost\r\n\r\n").await;

    assert!(read_until_closed(stream).await.starts_with("HTTP/1.1 200"));
}

#[tokio::test]
async fn incomplete_body_gets_408() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;

    let stream = send_bytes(
        &server,
        &format!("{SIGN_IN_HEAD}content-length: 100\r\n\r\n{{"),
    )
    .await;

    assert!(read_until_closed(stream).await.starts_with("HTTP/1.1 408"));
}

#[tokio::test]
async fn slow_clients_do_not_block_a_scan() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;
    let owner = Owner::sign_up(&server.client).await;
    let slow_request = format!(
        "PATCH /api/v1/account HTTP/1.1\r\nhost: localhost\r\nauthorization: Bearer {}\r\n\
         content-type: application/json\r\ncontent-length: 100\r\n\r\n{{",
        owner.client.token.as_ref().unwrap(),
    );
    let streams = join_all((0..100).map(|_| send_bytes(&server, &slow_request))).await;

    Finder::generate()
        .scan_tag(&server.client, TAG_CODE)
        .await
        .unwrap();

    let is_pending = |stream: &TcpStream| stream.try_read(&mut [0]).is_err();
    assert!(
        streams.iter().all(is_pending),
        "the scan waited for the slow requests to time out"
    );
}

#[tokio::test]
async fn oversized_body_gets_413_before_it_is_complete() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;
    let body_start = " ".repeat(64_001);

    let stream = send_bytes(
        &server,
        &format!("{SIGN_IN_HEAD}content-length: 1000000000\r\n\r\n{body_start}"),
    )
    .await;

    assert!(read_until_closed(stream).await.starts_with("HTTP/1.1 413"));
}

#[tokio::test]
async fn oversized_request_head_gets_431() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;

    let stream = send_bytes(
        &server,
        &format!("{SIGN_IN_HEAD}cookie: {}", "a".repeat(66_000)),
    )
    .await;

    assert!(read_until_closed(stream).await.starts_with("HTTP/1.1 431"));
}

#[tokio::test]
async fn connections_past_the_limit_are_refused_until_others_close() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[("MAX_CONNECTION_COUNT", "4")]).await;
    let request_service_info = || {
        server
            .client
            .build_request(reqwest::Method::GET, "/service")
            .send()
    };
    let idle_streams = join_all((0..4).map(|_| send_bytes(&server, ""))).await;

    assert!(request_service_info().await.is_err());

    drop(idle_streams);
    wait_until("a connection is accepted", async || {
        request_service_info().await.ok()
    })
    .await;
}
