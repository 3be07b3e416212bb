use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{Item, ItemStatus, commit_item_change, lock_item};
use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::{Json, Path};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatusChange {
    status: ItemStatus,
    /// When the user made the change. An absent or future time counts as now.
    #[schema(nullable = false)]
    changed_at: Option<DateTime<Utc>>,
}

/// Report an item lost, found or normal
///
/// A loss report always applies. It clears `lostNote` and `lastKnownLocation` unless the item is
/// already lost.
#[utoipa::path(put, path = "/items/{id}/status", tag = "items", request_body = StatusChange,
    responses(
        (status = OK, description = "The updated item", body = Item),
        (status = CONFLICT, description = "`superseded`: the item was reported lost after `changedAt`", body = ErrorBody),
    ))]
pub async fn set_item_status(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
    Json(change): Json<StatusChange>,
) -> ApiResult<Json<Item>> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, user_id, id).await?;
    // A report dated in the future by a wrong clock would supersede every change until then.
    let now = Utc::now();
    let changed_at = change.changed_at.unwrap_or(now).min(now);
    match change.status {
        ItemStatus::Lost => report_loss(&mut transaction, id, changed_at).await?,
        status => clear_loss(&mut transaction, id, status, changed_at).await?,
    }
    Ok(Json(commit_item_change(transaction, user_id, id).await?))
}

async fn report_loss(
    transaction: &mut PgConnection,
    item_id: Uuid,
    reported_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE items SET
             status = 'lost',
             lost_at = CASE WHEN status = 'lost' THEN lost_at ELSE $2 END,
             lost_note = CASE WHEN status = 'lost' THEN lost_note END,
             last_known_location = CASE WHEN status = 'lost' THEN last_known_location END,
             last_loss_report_at =
                 CASE WHEN status = 'lost' THEN greatest(last_loss_report_at, $2) ELSE $2 END
         WHERE id = $1",
        item_id,
        reported_at,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

async fn clear_loss(
    transaction: &mut PgConnection,
    item_id: Uuid,
    status: ItemStatus,
    changed_at: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE items SET status = $2
         WHERE id = $1 AND (status = 'lost' AND last_loss_report_at > $3) IS NOT TRUE
         RETURNING id",
        item_id,
        status as _,
        changed_at,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or(ApiError::new(
        ErrorCode::Superseded,
        "item was reported lost after changedAt",
    ))?;
    Ok(())
}
