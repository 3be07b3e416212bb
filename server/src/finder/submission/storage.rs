use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::{Builder, Uuid};

use super::form::{FormError, Position, Submission};
use crate::finder::conversation::Conversation;
use crate::jobs::{Job, enqueue_job};
use crate::messages::{AppendError, MessageDraft, MessageSender, append_message};

/// Stores the submission and enqueues the owner's alert in one transaction. The inner error is a
/// refusal to show to the finder, after which nothing is stored.
pub async fn save_submission(
    pool: &PgPool,
    conversation: &Conversation,
    submission: &Submission,
) -> sqlx::Result<Result<(), FormError>> {
    let scan_id = conversation.token.scan_id;
    let mut transaction = pool.begin().await?;
    let mut has_changed = false;

    if let Some(draft) = build_message_draft(scan_id, submission) {
        match append_message(&mut transaction, &draft).await {
            Ok(appended) => has_changed = appended.is_new,
            Err(AppendError::LimitReached) => return Ok(Err(FormError::ConversationFull)),
            Err(AppendError::IdConflict) => return Ok(Err(FormError::InvalidMessage)),
            Err(AppendError::ConversationClosed | AppendError::ScanNotFound) => {
                return Ok(Err(FormError::ConversationClosed));
            }
            Err(AppendError::Database(error)) => return Err(error),
        }
    }
    if let Some(position) = &submission.position {
        if !update_position(&mut transaction, scan_id, position).await? {
            return Ok(Err(FormError::ConversationClosed));
        }
        has_changed = true;
    }
    if has_changed {
        enqueue_job(
            &mut transaction,
            Some(conversation.owner_id),
            Job::NotifyOwner { scan_id },
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(Ok(()))
}

fn build_message_draft(scan_id: Uuid, submission: &Submission) -> Option<MessageDraft> {
    let Submission {
        text,
        preset,
        message_count,
        ..
    } = submission;
    if text.is_none() && preset.is_none() {
        return None;
    }
    // The same content from the same page gets the same id, so a double submit is a replay.
    let id = message_count.map_or_else(Uuid::new_v4, |count| {
        let digest = Sha256::digest(format!("{scan_id} {count} {preset:?} {text:?}"));
        Builder::from_custom_bytes(std::array::from_fn(|index| digest[index])).into_uuid()
    });
    Some(MessageDraft {
        id,
        scan_id,
        sender: MessageSender::Finder,
        text: text.clone(),
        preset: *preset,
    })
}

/// Returns false when the conversation is closed.
async fn update_position(
    connection: &mut PgConnection,
    scan_id: Uuid,
    position: &Position,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE scans SET latitude = $2, longitude = $3, accuracy_m = $4, located_at = now()
         WHERE id = $1 AND NOT is_conversation_closed(closed_at, last_message_at)",
        scan_id,
        position.latitude,
        position.longitude,
        position.accuracy_m,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
