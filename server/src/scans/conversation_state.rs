use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::Scan;
use super::queries::load_scan;
use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::live::{Collection, publish_change, publish_scan_change};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadReceipt {
    /// The `at` of the latest message that the owner has seen. Later messages stay unread.
    read_until: DateTime<Utc>,
}

/// Mark a conversation as read
#[utoipa::path(put, path = "/scans/{id}/read", tag = "conversations", request_body = ReadReceipt,
    responses((status = OK, description = "The updated scan", body = Scan)))]
pub async fn mark_conversation_read(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
    Json(receipt): Json<ReadReceipt>,
) -> ApiResult<Json<Scan>> {
    let mut transaction = state.pool.begin().await?;
    // The count must be taken after the lock, or it would miss a message being appended.
    lock_scan(&mut transaction, user_id, id).await?;
    // Times are compared in milliseconds, the precision of a JavaScript Date.
    let result = sqlx::query!(
        "UPDATE scans SET unread_count = unread.count
         FROM (SELECT count(*) FROM messages
               WHERE scan_id = $1 AND sender = 'finder'
                 AND date_trunc('milliseconds', sent_at) > $2) unread
         WHERE id = $1 AND unread.count < unread_count",
        id,
        receipt.read_until,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() > 0 {
        publish_change(&mut *transaction, user_id, Collection::Scans).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_scan(&state.pool, user_id, id).await?))
}

/// Close a conversation
///
/// Neither side can write afterwards.
#[utoipa::path(post, path = "/scans/{id}/close", tag = "conversations",
    responses((status = OK, description = "The updated scan", body = Scan)))]
pub async fn close_conversation(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Scan>> {
    let mut transaction = state.pool.begin().await?;
    lock_scan(&mut transaction, user_id, id).await?;
    sqlx::query!(
        "UPDATE scans SET closed_at = now() WHERE id = $1 AND closed_at IS NULL",
        id
    )
    .execute(&mut *transaction)
    .await?;
    publish_scan_change(&mut *transaction, user_id, id).await?;
    transaction.commit().await?;
    Ok(Json(load_scan(&state.pool, user_id, id).await?))
}

async fn lock_scan(transaction: &mut PgConnection, owner_id: Uuid, scan_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM scans WHERE id = $1 AND owner_id = $2 FOR NO KEY UPDATE",
        scan_id,
        owner_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("scan"))?;
    Ok(())
}
