use sqlx::PgConnection;
use uuid::Uuid;

/// Serialises the account's transactions that check a per-account rule before they write.
pub async fn lock_account(transaction: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_one(transaction)
    .await?;
    Ok(())
}
