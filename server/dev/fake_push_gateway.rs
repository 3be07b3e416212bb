use std::sync::Mutex;

use async_trait::async_trait;
use revoir_server::notifications::{Push, PushGateway, PushOutcome};

/// Logs and records pushes instead of sending them.
#[derive(Default)]
pub struct FakePushGateway {
    sent_pushes: Mutex<Vec<Push>>,
}

impl FakePushGateway {
    /// Oldest first.
    pub fn get_sent_pushes(&self) -> Vec<Push> {
        self.sent_pushes.lock().unwrap().clone()
    }
}

#[async_trait]
impl PushGateway for FakePushGateway {
    async fn send_push(&self, push: Push) -> anyhow::Result<PushOutcome> {
        tracing::info!("push ({:?}): {}\n{}", push.urgency, push.title, push.body);
        self.sent_pushes.lock().unwrap().push(push);
        Ok(PushOutcome::Accepted)
    }
}
