//! The gorush adapter against a mock that follows gorush's documented responses.

use std::sync::Arc;

use revoir_server::config::Environment;
use revoir_server::notifications::GorushGateway;
use serde_json::{Value, json};
use wiremock::matchers::{method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::set_alert_email;
use crate::helpers::{TaggedItem, TestServer};

struct Scenario {
    gorush: MockServer,
    server: TestServer,
    item: TaggedItem,
}

impl Scenario {
    /// The gateway answers with `failures` in turn, and then accepts every push.
    async fn start(platform: &str, failures: Vec<ResponseTemplate>) -> Self {
        let gorush = MockServer::start().await;
        let mock_push = || Mock::given(method("POST")).and(path("/api/push"));
        for failure in failures {
            mock_push()
                .respond_with(failure)
                .up_to_n_times(1)
                .mount(&gorush)
                .await;
        }
        mock_push()
            .respond_with(build_response(1, json!([])))
            .mount(&gorush)
            .await;

        let mut environment = Environment::default();
        environment.set("PUSH_GATEWAY_URL", gorush.uri());
        environment.set("APPLE_BUNDLE_ID", "com.example.revoir");
        let gateway = GorushGateway::from_environment(&environment)
            .unwrap()
            .unwrap();
        let server =
            TestServer::start_with(|_, adapters| adapters.push_gateway = Some(Arc::new(gateway)))
                .await;
        let item = TaggedItem::create(&server).await;
        item.register_push_token("device", platform).await;
        Self {
            gorush,
            server,
            item,
        }
    }

    /// Returns every notification that the gateway received until the jobs finished.
    async fn scan_tag(&self) -> Vec<Value> {
        self.server.create_finder().scan_tag(&self.item.code).await;
        self.server.wait_for_idle_jobs().await;
        let requests = self.gorush.received_requests().await.unwrap();
        requests
            .iter()
            .map(|request| request.body_json::<Value>().unwrap()["notifications"][0].take())
            .collect()
    }

    async fn get_push_tokens(&self) -> Value {
        self.item.owner.get("/account").await.expect_status(200)["pushTokens"].take()
    }
}

fn build_response(count: u32, logs: Value) -> ResponseTemplate {
    ResponseTemplate::new(200)
        .set_body_json(json!({ "success": "ok", "counts": count, "logs": logs }))
}

fn build_delivery_failure(error: &str) -> ResponseTemplate {
    build_response(
        1,
        json!([{ "type": "failed-push", "platform": "ios", "token": "***", "error": error }]),
    )
}

#[tokio::test]
async fn ios_push_of_a_lost_item_is_time_sensitive() {
    let scenario = Scenario::start("ios", vec![]).await;
    scenario.item.report_lost().await;

    let notifications = scenario.scan_tag().await;

    let scan_id = &scenario.item.list_scans().await[0]["id"];
    let expected = json!({
        "tokens": ["device"],
        "platform": 1,
        "topic": "com.example.revoir",
        "push_type": "alert",
        "title": "Your Weekend case tag was scanned",
        "message": "Open Revoir to see the scan and write to the finder.",
        "priority": "high",
        "interruption_level": "time-sensitive",
        "sound": "default",
        "collapse_id": scan_id,
        "data": { "body": { "scanId": scan_id, "itemId": scenario.item.id } },
    });
    assert_eq!(notifications, [expected]);
}

#[tokio::test]
async fn android_push_has_a_channel_and_a_tag_but_no_topic() {
    let scenario = Scenario::start("android", vec![]).await;

    let notification = scenario.scan_tag().await.remove(0);

    let scan_id = &scenario.item.list_scans().await[0]["id"];
    assert_eq!(notification["platform"], 2);
    assert_eq!(
        notification["android"]["notification"],
        json!({ "channel_id": "scans", "tag": scan_id })
    );
    assert_eq!(notification.get("topic"), None);
}

#[tokio::test]
async fn unregistered_token_is_removed_without_a_retry() {
    let scenario = Scenario::start("ios", vec![build_delivery_failure("Unregistered")]).await;

    assert_eq!(scenario.scan_tag().await.len(), 1);
    assert_eq!(scenario.get_push_tokens().await, json!([]));
}

#[tokio::test]
async fn other_delivery_failure_is_retried_and_keeps_the_token() {
    let scenario = Scenario::start("ios", vec![build_delivery_failure("ServiceUnavailable")]).await;

    assert_eq!(scenario.scan_tag().await.len(), 2);
    assert_eq!(scenario.get_push_tokens().await, json!(["device"]));
}

#[tokio::test]
async fn push_to_a_disabled_platform_is_retried() {
    let scenario = Scenario::start("ios", vec![build_response(0, json!([]))]).await;

    assert_eq!(scenario.scan_tag().await.len(), 2);
}

#[tokio::test]
async fn error_status_and_malformed_response_are_retried() {
    let failures = vec![
        ResponseTemplate::new(500),
        ResponseTemplate::new(200).set_body_string("<html>"),
    ];
    let scenario = Scenario::start("ios", failures).await;

    assert_eq!(scenario.scan_tag().await.len(), 3);
}

#[tokio::test]
async fn retried_push_does_not_repeat_the_email() {
    let scenario = Scenario::start("ios", vec![ResponseTemplate::new(500)]).await;
    set_alert_email(&scenario.server, "alerts@example.org").await;

    scenario.scan_tag().await;

    assert_eq!(scenario.server.mailer.get_sent_mail().len(), 1);
}
