//! Appends the finder's and the owner's messages to a conversation.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{Message, MessagePreset, MessageSender};
use crate::error::{ApiError, ErrorCode};
use crate::live::publish_scan_change;

const MAX_MESSAGES_PER_CONVERSATION: i64 = 100;

/// The caller has validated the content and has authorised `sender` for the scan.
pub struct MessageDraft {
    pub id: Uuid,
    pub scan_id: Uuid,
    pub sender: MessageSender,
    pub text: Option<String>,
    pub preset: Option<MessagePreset>,
}

pub struct AppendedMessage {
    pub message: Message,
    /// False when the draft's `id` was stored by an earlier request.
    pub is_new: bool,
}

#[derive(Debug, thiserror::Error)]
pub enum AppendError {
    #[error("scan does not exist")]
    ScanNotFound,
    #[error("conversation is closed")]
    ConversationClosed,
    #[error("conversation has reached its limit of {MAX_MESSAGES_PER_CONVERSATION} messages")]
    LimitReached,
    #[error("id belongs to another message")]
    IdConflict,
    #[error(transparent)]
    Database(#[from] sqlx::Error),
}

impl From<AppendError> for ApiError {
    fn from(error: AppendError) -> Self {
        let code = match error {
            AppendError::ScanNotFound => ErrorCode::NotFound,
            AppendError::ConversationClosed => ErrorCode::ConversationClosed,
            AppendError::LimitReached => ErrorCode::MessageLimitReached,
            AppendError::IdConflict => ErrorCode::IdConflict,
            AppendError::Database(cause) => return cause.into(),
        };
        Self::new(code, error.to_string())
    }
}

/// Stores `draft` and publishes the change. `transaction` holds the scan's row lock afterwards,
/// which keeps the message limit and the unread count exact under concurrency.
pub async fn append_message(
    transaction: &mut PgConnection,
    draft: &MessageDraft,
) -> Result<AppendedMessage, AppendError> {
    let scan = sqlx::query!(
        r#"SELECT owner_id, is_conversation_closed(closed_at, last_message_at) AS "is_closed!"
           FROM scans WHERE id = $1 FOR NO KEY UPDATE"#,
        draft.scan_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(AppendError::ScanNotFound)?;

    if let Some(message) = find_stored_message(transaction, draft).await? {
        return Ok(AppendedMessage {
            message,
            is_new: false,
        });
    }
    if scan.is_closed {
        return Err(AppendError::ConversationClosed);
    }
    if count_messages(transaction, draft.scan_id).await? >= MAX_MESSAGES_PER_CONVERSATION {
        return Err(AppendError::LimitReached);
    }

    let message = insert_message(transaction, draft)
        .await?
        .ok_or(AppendError::IdConflict)?;
    sqlx::query!(
        "UPDATE scans SET last_message_at = $2, unread_count = unread_count + $3 WHERE id = $1",
        draft.scan_id,
        message.at,
        i32::from(draft.sender == MessageSender::Finder),
    )
    .execute(&mut *transaction)
    .await?;
    publish_scan_change(transaction, scan.owner_id, draft.scan_id).await?;
    Ok(AppendedMessage {
        message,
        is_new: true,
    })
}

async fn find_stored_message(
    connection: &mut PgConnection,
    draft: &MessageDraft,
) -> sqlx::Result<Option<Message>> {
    sqlx::query_as!(
        Message,
        r#"SELECT id, scan_id, sender AS "sender: _", text, preset AS "preset: _", sent_at AS at
           FROM messages WHERE id = $1 AND scan_id = $2 AND sender = $3"#,
        draft.id,
        draft.scan_id,
        draft.sender as _,
    )
    .fetch_optional(connection)
    .await
}

async fn count_messages(connection: &mut PgConnection, scan_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM messages WHERE scan_id = $1"#,
        scan_id
    )
    .fetch_one(connection)
    .await
}

async fn insert_message(
    connection: &mut PgConnection,
    draft: &MessageDraft,
) -> sqlx::Result<Option<Message>> {
    sqlx::query_as!(
        Message,
        r#"INSERT INTO messages (id, scan_id, sender, text, preset) VALUES ($1, $2, $3, $4, $5)
           ON CONFLICT (id) DO NOTHING
           RETURNING id, scan_id, sender AS "sender: _", text, preset AS "preset: _", sent_at AS at"#,
        draft.id,
        draft.scan_id,
        draft.sender as _,
        draft.text,
        draft.preset as _,
    )
    .fetch_optional(connection)
    .await
}
