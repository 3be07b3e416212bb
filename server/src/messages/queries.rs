use sqlx::PgExecutor;
use uuid::Uuid;

use super::Message;

/// Returns the scan's conversation, oldest first.
pub async fn list_messages(
    executor: impl PgExecutor<'_>,
    scan_id: Uuid,
) -> sqlx::Result<Vec<Message>> {
    sqlx::query_as!(
        Message,
        r#"SELECT id, scan_id, sender AS "sender: _", text, preset AS "preset: _", sent_at AS at
           FROM messages WHERE scan_id = $1 ORDER BY sent_at"#,
        scan_id,
    )
    .fetch_all(executor)
    .await
}
