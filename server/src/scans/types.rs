use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::messages::{Message, MessagePreset};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Scan {
    pub id: Uuid,
    pub tag_code: String,
    pub item_id: Uuid,
    pub owner_id: Uuid,
    pub at: DateTime<Utc>,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    #[schema(required)]
    pub accuracy_m: Option<f64>,
    #[schema(required)]
    pub located_at: Option<DateTime<Utc>>,
    /// Whether the finder shared a position.
    pub finder_consent: bool,
    /// The text of the finder's first message.
    #[schema(required)]
    pub message: Option<String>,
    /// The preset of the finder's first message.
    #[schema(required)]
    pub message_preset: Option<MessagePreset>,
    /// The finder's latest message.
    #[schema(required)]
    pub latest_message: Option<Message>,
    /// The time of the latest message from either side.
    #[schema(required)]
    pub last_message_at: Option<DateTime<Utc>>,
    pub unread_count: i32,
    /// True once the owner closes the conversation, or 30 days after its last message.
    pub is_closed: bool,
}
