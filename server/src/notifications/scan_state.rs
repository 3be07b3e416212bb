//! What an alert is built from. It is read at send time, so a retry carries the latest state.

use sqlx::PgPool;
use uuid::Uuid;

use crate::account::{Language, PushPlatform};
use crate::messages::MessagePreset;

pub struct ScanState {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub item_id: Uuid,
    pub tag_code: String,
    pub item_name: String,
    pub is_item_lost: bool,
    pub has_location: bool,
    pub has_owner_reply: bool,
    /// With `message_preset`, the finder's latest message.
    pub message_text: Option<String>,
    pub message_preset: Option<MessagePreset>,
    pub language: Language,
    pub alert_email: Option<String>,
}

pub struct Device {
    pub session_id: Uuid,
    pub token: String,
    pub platform: PushPlatform,
}

/// Returns `None` when the scan was deleted with its item or account.
pub async fn find_scan_state(pool: &PgPool, scan_id: Uuid) -> sqlx::Result<Option<ScanState>> {
    sqlx::query_as!(
        ScanState,
        r#"SELECT scans.id, scans.owner_id, item_id, tag_code, items.name AS item_name,
                  items.status = 'lost' AS "is_item_lost!",
                  located_at IS NOT NULL AS "has_location!",
                  EXISTS (SELECT FROM messages WHERE scan_id = $1 AND sender = 'owner')
                      AS "has_owner_reply!",
                  latest.text AS "message_text?", latest.preset AS "message_preset?: _",
                  language AS "language: _", alert_email
           FROM scans
           JOIN items ON items.id = item_id
           JOIN users ON users.id = scans.owner_id
           LEFT JOIN (SELECT text, preset FROM messages WHERE scan_id = $1 AND sender = 'finder'
                      ORDER BY sent_at DESC LIMIT 1) AS latest ON true
           WHERE scans.id = $1"#,
        scan_id,
    )
    .fetch_optional(pool)
    .await
}

/// Returns no device when the owner has turned notifications off.
pub async fn list_devices(pool: &PgPool, owner_id: Uuid) -> sqlx::Result<Vec<Device>> {
    sqlx::query_as!(
        Device,
        r#"SELECT session_id, token, platform AS "platform: _"
           FROM push_tokens
           JOIN sessions ON sessions.id = session_id
           JOIN users ON users.id = user_id
           WHERE user_id = $1 AND notifications_enabled"#,
        owner_id,
    )
    .fetch_all(pool)
    .await
}
