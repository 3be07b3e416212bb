use anyhow::Context;
use axum::extract::State;
use axum::http::StatusCode;

use crate::auth::Session;
use crate::error::ApiResult;
use crate::jobs::{self, Job};
use crate::photos::enqueue_owner_photo_deletions;
use crate::state::AppState;

/// Delete the account and all of its data
///
/// Rows and queued jobs are deleted at once. Photo removal and Apple revocation follow as jobs.
#[utoipa::path(delete, path = "/account", tag = "account",
    responses((status = NO_CONTENT, description = "The account is deleted")))]
pub async fn delete_account(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<StatusCode> {
    let user_id = session.user_id;
    let mut transaction = state.pool.begin().await?;
    // The lock blocks new items, whose photos would otherwise be missed. FOR UPDATE would also block
    // the foreign key check of an item change in progress, and deadlock with it below.
    let apple_refresh_token = sqlx::query_scalar!(
        "SELECT apple_refresh_token FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .flatten();
    if let Some(refresh_token) = apple_refresh_token {
        jobs::enqueue_job(
            &mut transaction,
            None,
            Job::RevokeAppleToken { refresh_token },
        )
        .await?;
    }

    // Waits for uploads and scans in progress. Scans lock items in the same order.
    sqlx::query!(
        "SELECT id FROM items WHERE owner_id = $1 ORDER BY id FOR UPDATE",
        user_id
    )
    .fetch_all(&mut *transaction)
    .await?;
    enqueue_owner_photo_deletions(&mut transaction, user_id).await?;

    // Every other table cascades from users.
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    jobs::delete_account_jobs(&mut *transaction, user_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The job that follows the deletion of an Apple account.
pub async fn revoke_apple_token(state: &AppState, refresh_token: &str) -> anyhow::Result<()> {
    let apple = state
        .adapters
        .apple
        .as_ref()
        .context("APPLE_PRIVATE_KEY is unset")?;
    apple.revoke_token(refresh_token).await
}
