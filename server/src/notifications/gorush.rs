//! Sends pushes through gorush. It reports failed deliveries only when `core.sync` is true.

use std::time::Duration;

use anyhow::{Context, bail, ensure};
use async_trait::async_trait;
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use super::{Push, PushGateway, PushOutcome, PushUrgency};
use crate::account::PushPlatform;
use crate::config::Environment;
use crate::http::fetch_response_body;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

/// gorush relays the errors of APNs (the first two) and FCM as free text.
const UNREGISTERED_ERRORS: [&str; 4] = [
    "Unregistered",
    "BadDeviceToken",
    "NotRegistered",
    "Requested entity was not found",
];

pub struct GorushGateway {
    client: reqwest::Client,
    push_url: Url,
    apple_bundle_id: Option<String>,
}

#[derive(Deserialize)]
struct GorushResponse {
    counts: u32,
    logs: Option<Vec<GorushLog>>,
}

#[derive(Deserialize)]
struct GorushLog {
    r#type: String,
    #[serde(default)]
    error: String,
}

impl GorushGateway {
    /// Returns `None` when `PUSH_GATEWAY_URL`, gorush's base URL, is unset.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(mut push_url) = environment.parse_optional::<Url>("PUSH_GATEWAY_URL")? else {
            return Ok(None);
        };
        ensure!(
            matches!(push_url.scheme(), "http" | "https"),
            "PUSH_GATEWAY_URL must be an http or https URL"
        );
        push_url.set_path(&format!(
            "{}/api/push",
            push_url.path().trim_end_matches('/')
        ));
        // The gateway is on a private network, which HTTP_PROXY would not reach.
        let client = reqwest::Client::builder()
            .timeout(REQUEST_TIMEOUT)
            .no_proxy()
            .build()?;
        let apple_bundle_id = environment.parse_optional("APPLE_BUNDLE_ID")?;
        Ok(Some(Self {
            client,
            push_url,
            apple_bundle_id,
        }))
    }

    fn build_notification(&self, push: &Push) -> Value {
        let (channel_id, interruption_level, sound) = match push.urgency {
            PushUrgency::Silent => ("scans-silent", "passive", None),
            PushUrgency::Normal => ("scans", "active", Some("default")),
            PushUrgency::High => ("lost-items", "time-sensitive", Some("default")),
        };
        let mut notification = json!({
            "tokens": [push.token],
            "title": push.title,
            "message": push.body,
            // APNs may delay a push of normal priority.
            "priority": "high",
            "sound": sound,
            // expo-notifications exposes only `body` to the app.
            "data": { "body": { "scanId": push.scan_id, "itemId": push.item_id } },
        });
        match push.platform {
            PushPlatform::Ios => {
                notification["platform"] = json!(1);
                notification["topic"] = json!(self.apple_bundle_id);
                notification["push_type"] = json!("alert");
                notification["collapse_id"] = json!(push.collapse_id);
                notification["interruption_level"] = json!(interruption_level);
            }
            // No `topic` here: gorush would also send the push to the FCM topic of that name.
            PushPlatform::Android => {
                notification["platform"] = json!(2);
                notification["data"]["tag"] = json!(push.collapse_id);
                notification["android"] = json!({
                    "priority": "high",
                    "notification": { "channel_id": channel_id, "tag": push.collapse_id },
                });
            }
        }
        notification
    }

    async fn post_notification(&self, notification: Value) -> anyhow::Result<GorushResponse> {
        let request = self.client.post(self.push_url.clone());
        let request = request.json(&json!({ "notifications": [notification] }));
        let body = fetch_response_body(request).await?;
        // The error of serde would quote the body, which can hold the message.
        serde_json::from_slice(&body)
            .ok()
            .context("response is not in gorush's format")
    }
}

#[async_trait]
impl PushGateway for GorushGateway {
    async fn send_push(&self, push: Push) -> anyhow::Result<PushOutcome> {
        let notification = self.build_notification(&push);
        let response = self
            .post_notification(notification)
            .await
            .context("push gateway request failed")?;
        // gorush answers 200 for a failed delivery, and for a platform that it has disabled.
        let logs = response.logs.unwrap_or_default();
        if let Some(GorushLog { error, .. }) = logs.iter().find(|log| log.r#type == "failed-push") {
            if UNREGISTERED_ERRORS.iter().any(|text| error.contains(text)) {
                return Ok(PushOutcome::Unregistered);
            }
            // A transport error quotes the APNs URL, which ends in the token.
            bail!(
                "push delivery failed: {}",
                error.replace(&push.token, "<token>")
            );
        }
        ensure!(
            response.counts > 0,
            "push gateway has disabled platform {:?}",
            push.platform
        );
        Ok(PushOutcome::Accepted)
    }
}
