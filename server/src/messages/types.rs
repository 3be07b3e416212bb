use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub const MAX_MESSAGE_LENGTH: usize = 500;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "message_sender", rename_all = "snake_case")]
pub enum MessageSender {
    Finder,
    Owner,
}

/// A fixed message, stored as a code so that each side reads it in its own language.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "message_preset", rename_all = "snake_case")]
pub enum MessagePreset {
    AtBaggageOffice,
    WithFinder,
    AtHotelReception,
    WithPolice,
    ThankYou,
    KeepItSafe,
    OnMyWay,
    CallMe,
}

impl MessagePreset {
    /// Returns the side that may send this preset.
    pub fn get_sender(self) -> MessageSender {
        match self {
            Self::AtBaggageOffice
            | Self::WithFinder
            | Self::AtHotelReception
            | Self::WithPolice => MessageSender::Finder,
            Self::ThankYou | Self::KeepItSafe | Self::OnMyWay | Self::CallMe => {
                MessageSender::Owner
            }
        }
    }
}

/// Has `text`, `preset` or both.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub scan_id: Uuid,
    pub sender: MessageSender,
    #[schema(required)]
    pub text: Option<String>,
    #[schema(required)]
    pub preset: Option<MessagePreset>,
    pub at: DateTime<Utc>,
}
