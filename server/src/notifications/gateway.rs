use async_trait::async_trait;
use uuid::Uuid;

use crate::account::PushPlatform;

/// A notification for one device.
#[derive(Clone, Debug)]
pub struct Push {
    pub token: String,
    pub platform: PushPlatform,
    pub title: String,
    pub body: String,
    pub urgency: PushUrgency,
    /// The device replaces a displayed notification that has the same id.
    pub collapse_id: Uuid,
    pub scan_id: Uuid,
    pub item_id: Uuid,
}

/// How much a push interrupts. Every push is sent for immediate delivery.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum PushUrgency {
    /// The tag has exceeded its notification limit.
    Silent,
    Normal,
    /// The item is reported lost.
    High,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum PushOutcome {
    Accepted,
    /// The token will never work again, for example because the app was uninstalled.
    Unregistered,
}

#[async_trait]
pub trait PushGateway: Send + Sync {
    /// An error means that a retry may succeed. Its message holds no token or personal content.
    async fn send_push(&self, push: Push) -> anyhow::Result<PushOutcome>;
}
