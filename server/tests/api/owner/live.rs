use std::pin::pin;
use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use revoir_server::live::{Collection, LiveEvent};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::support::{create_flight, register_tracker};
use crate::helpers::{ApiClient, PASSWORD, TestServer, wait_until};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);

struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    async fn open(client: &ApiClient) -> Result<Self, Error> {
        let url = format!("{}/api/v1/live", client.origin.replace("http", "ws"));
        Ok(Self(connect_async(url).await?.0))
    }

    async fn connect(owner: &ApiClient) -> Self {
        let mut socket = Self::open(owner).await.unwrap();
        socket.send_json(json!({ "token": owner.token })).await;
        assert_eq!(socket.receive_json().await, json!({ "type": "ready" }));
        socket
    }

    async fn send_json(&mut self, value: Value) {
        self.0.send(Message::text(value.to_string())).await.unwrap();
    }

    /// Skips pings, and represents a close frame as `{"closeCode": code}`.
    async fn receive_json(&mut self) -> Value {
        let receive = async {
            loop {
                match self.0.next().await.unwrap().unwrap() {
                    Message::Close(frame) => {
                        return json!({ "closeCode": u16::from(frame.unwrap().code) });
                    }
                    Message::Text(text) if text == r#"{"type":"ping"}"# => {}
                    message => return serde_json::from_slice(&message.into_data()).unwrap(),
                }
            }
        };
        timeout(RECEIVE_TIMEOUT, receive).await.unwrap()
    }

    async fn expect_change(&mut self, collection: &str) {
        assert_eq!(
            self.receive_json().await,
            json!({ "type": "changed", "collection": collection })
        );
    }
}

/// Waits for the listener's first health check, which follows its initial resync.
async fn start_listening_server() -> TestServer {
    let server = TestServer::start().await;
    wait_until("the listener is connected", async || {
        find_listener_process(&server).await
    })
    .await;
    server
}

async fn find_listener_process(server: &TestServer) -> Option<i32> {
    sqlx::query_scalar(
        "SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'revoir-live' AND query = 'SELECT 1'",
    )
    .fetch_optional(&server.pool)
    .await
    .unwrap()
}

#[tokio::test]
async fn each_write_announces_its_collection() {
    let server = start_listening_server().await;
    let owner = server.sign_up().await;
    let mut socket = LiveSocket::connect(&owner).await;

    let item_id = owner.create_item().await;
    socket.expect_change("items").await;
    create_flight(&owner, &[]).await;
    socket.expect_change("flights").await;
    register_tracker(&owner).await;
    socket.expect_change("tracker").await;
    server
        .append_finder_message(&server.insert_scan(&item_id).await, "Found it")
        .await;
    socket.expect_change("scans").await;
}

#[tokio::test]
async fn changes_of_another_account_are_not_announced() {
    let server = start_listening_server().await;
    let owner = server.sign_up().await;
    let mut socket = LiveSocket::connect(&owner).await;

    server.sign_up().await.create_item().await;
    register_tracker(&owner).await;

    socket.expect_change("tracker").await;
}

#[tokio::test]
async fn invalid_token_closes_with_4401() {
    let server = start_listening_server().await;
    let mut socket = LiveSocket::open(&server.client).await.unwrap();

    socket.send_json(json!({ "token": "forged" })).await;

    assert_eq!(socket.receive_json().await, json!({ "closeCode": 4401 }));
}

#[tokio::test]
async fn socket_that_sends_no_token_is_closed() {
    let server = start_listening_server().await;

    let mut socket = LiveSocket::open(&server.client).await.unwrap();

    assert_eq!(socket.receive_json().await, json!({ "closeCode": 1008 }));
}

#[tokio::test]
async fn oversized_message_closes_the_socket() {
    let server = start_listening_server().await;
    let mut socket = LiveSocket::connect(&server.sign_up().await).await;

    socket.send_json(json!("x".repeat(5000))).await;

    let received = timeout(RECEIVE_TIMEOUT, socket.0.next()).await.unwrap();
    assert!(
        !matches!(received, Some(Ok(Message::Text(_)))),
        "received: {received:?}"
    );
}

#[tokio::test]
async fn sign_out_closes_only_the_socket_of_that_session() {
    let server = start_listening_server().await;
    let phone = server.client.sign_up_as("ana@example.com").await;
    let tablet = phone.with_session(
        &phone
            .sign_in("ana@example.com", PASSWORD)
            .await
            .expect_status(200),
    );
    let mut phone_socket = LiveSocket::connect(&phone).await;
    let mut tablet_socket = LiveSocket::connect(&tablet).await;

    phone
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);
    tablet.create_item().await;

    assert_eq!(
        phone_socket.receive_json().await,
        json!({ "closeCode": 4401 })
    );
    tablet_socket.expect_change("items").await;
}

#[tokio::test]
async fn listener_reconnects_and_announces_every_collection() {
    let server = start_listening_server().await;
    let owner = server.sign_up().await;
    let mut socket = LiveSocket::connect(&owner).await;

    let process_id = find_listener_process(&server).await;
    sqlx::query("SELECT pg_terminate_backend($1)")
        .bind(process_id)
        .execute(&server.pool)
        .await
        .unwrap();

    for collection in ["account", "items", "scans", "flights", "tracker"] {
        socket.expect_change(collection).await;
    }
    owner.create_item().await;
    socket.expect_change("items").await;
}

#[tokio::test]
async fn shutdown_closes_the_socket() {
    let server = start_listening_server().await;
    let mut socket = LiveSocket::connect(&server.sign_up().await).await;

    server.state.shutdown.cancel();

    assert_eq!(socket.receive_json().await, json!({ "closeCode": 1001 }));
}

#[tokio::test]
async fn socket_count_is_limited() {
    let server = TestServer::start_with(|config, _| config.max_connection_count = 4).await;
    let owner = server.sign_up().await;
    let mut open_sockets = Vec::new();
    for _ in 0..4 {
        open_sockets.push(LiveSocket::connect(&owner).await);
    }

    let result = LiveSocket::open(&server.client).await;

    assert!(matches!(result, Err(Error::Http(response)) if response.status() == 503));
}

#[tokio::test]
async fn scan_subscriber_is_told_when_the_owner_closes_the_conversation() {
    let server = start_listening_server().await;
    let owner = server.sign_up().await;
    let scan_id = server.insert_scan(&owner.create_item().await).await;
    let mut events = pin!(
        server
            .state
            .live
            .subscribe_to_scan(scan_id.parse().unwrap())
    );

    owner
        .post(&format!("/scans/{scan_id}/close"), json!({}))
        .await
        .expect_status(200);

    let event = timeout(RECEIVE_TIMEOUT, events.next()).await.unwrap();
    assert_eq!(event, Some(LiveEvent::Changed(Collection::Scans)));
}
