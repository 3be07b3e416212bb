use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::helpers::ApiClient;

const TIMEOUT: Duration = Duration::from_secs(60);

/// An open app's WebSocket.
pub struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    pub async fn connect(client: &ApiClient) -> Self {
        let url = format!("{}/api/v1/live", client.origin.replacen("http", "ws", 1));
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream
            .send(json!({ "token": client.token }).to_string().into())
            .await
            .unwrap();
        let mut socket = Self(stream);
        socket.wait_for_message(json!({ "type": "ready" })).await;
        socket
    }

    pub async fn wait_for_change(&mut self, collection: &str) {
        self.wait_for_message(json!({ "type": "changed", "collection": collection }))
            .await;
    }

    async fn wait_for_message(&mut self, expected: Value) {
        let receive = async {
            loop {
                let message = self.0.next().await.expect("socket is closed").unwrap();
                if serde_json::from_slice::<Value>(&message.into_data())
                    .is_ok_and(|value| value == expected)
                {
                    break;
                }
            }
        };
        let result = tokio::time::timeout(TIMEOUT, receive).await;
        assert!(result.is_ok(), "timed out waiting for {expected}");
    }
}
