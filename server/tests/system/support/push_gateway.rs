use std::net::SocketAddr;

use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::matchers::{body_string_contains, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use crate::helpers::wait_until;

/// A local server that responds as gorush does, and records notifications.
pub struct GatewayServer(MockServer);

impl GatewayServer {
    pub async fn start() -> Self {
        let server = MockServer::start().await;
        Mock::given(path("/api/push"))
            .respond_with(build_response(json!([])))
            .mount(&server)
            .await;
        Self(server)
    }

    pub fn get_address(&self) -> SocketAddr {
        *self.0.address()
    }

    pub fn get_url(&self) -> String {
        self.0.uri()
    }

    pub async fn report_unregistered(&self, token: &str) {
        let logs = json!([{ "type": "failed-push", "platform": "ios", "error": "Unregistered" }]);
        Mock::given(body_string_contains(token))
            .respond_with(build_response(logs))
            .with_priority(1)
            .mount(&self.0)
            .await;
    }

    pub async fn get_notifications(&self) -> Vec<Value> {
        let requests = self.0.received_requests().await.unwrap();
        // A killed server can leave a truncated request.
        let bodies = requests
            .iter()
            .filter_map(|request| request.body_json::<Value>().ok());
        bodies
            .map(|mut body| body["notifications"][0].take())
            .collect()
    }

    /// Waits for a notification of the scan, with `message` as its body if one is given.
    pub async fn wait_for_push(&self, scan_id: Uuid, message: Option<&str>) -> Value {
        wait_until("the gateway receives the push", async || {
            self.get_notifications()
                .await
                .into_iter()
                .find(|notification| {
                    notification["data"]["body"]["scanId"] == scan_id.to_string()
                        && message.is_none_or(|text| notification["message"] == text)
                })
        })
        .await
    }
}

fn build_response(logs: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({ "success": "ok", "counts": 1, "logs": logs }))
}
