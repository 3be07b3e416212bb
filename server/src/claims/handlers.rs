use axum::extract::State;
use uuid::Uuid;

use super::types::{ClaimPatch, NewClaim};
use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::flights::lock_flight;
use crate::http::{Json, Path};
use crate::items::{Item, commit_item_change, lock_item};
use crate::state::AppState;

/// Open a claim
///
/// A claim that is already open is left unchanged.
#[utoipa::path(put, path = "/items/{id}/claim", tag = "claims", request_body = NewClaim,
    responses((status = OK, description = "The item with its claim", body = Item)))]
pub async fn open_claim(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
    Json(request): Json<NewClaim>,
) -> ApiResult<Json<Item>> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, user_id, id).await?;
    if let Some(flight_id) = request.flight_id {
        lock_flight(&mut transaction, user_id, flight_id).await?;
    }
    sqlx::query!(
        "INSERT INTO claims (item_id, arrival_date, flight_id) VALUES ($1, $2, $3)
         ON CONFLICT (item_id) DO NOTHING",
        id,
        request.arrival_date,
        request.flight_id,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(Json(commit_item_change(transaction, user_id, id).await?))
}

/// Change a claim's fields
#[utoipa::path(patch, path = "/items/{id}/claim", tag = "claims", request_body = ClaimPatch,
    responses((status = OK, description = "The item with its claim", body = Item)))]
pub async fn update_claim(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
    Json(patch): Json<ClaimPatch>,
) -> ApiResult<Json<Item>> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, user_id, id).await?;
    if let Some(flight_id) = patch.flight_id.flatten() {
        lock_flight(&mut transaction, user_id, flight_id).await?;
    }
    sqlx::query!(
        "UPDATE claims SET
             arrival_date = coalesce($2, arrival_date),
             flight_id = CASE WHEN $3 THEN $4 ELSE flight_id END,
             file_reference = CASE WHEN $5 THEN $6 ELSE file_reference END,
             reported_on = CASE WHEN $7 THEN $8 ELSE reported_on END,
             returned_on = CASE WHEN $9 THEN $10 ELSE returned_on END
         WHERE item_id = $1 RETURNING item_id",
        id,
        patch.arrival_date,
        patch.flight_id.is_some(),
        patch.flight_id.flatten(),
        patch.file_reference.is_some(),
        patch.file_reference.flatten(),
        patch.reported_on.is_some(),
        patch.reported_on.flatten(),
        patch.returned_on.is_some(),
        patch.returned_on.flatten(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("claim"))?;
    Ok(Json(commit_item_change(transaction, user_id, id).await?))
}

/// Close and delete a claim
#[utoipa::path(delete, path = "/items/{id}/claim", tag = "claims",
    responses((status = OK, description = "The item without a claim", body = Item)))]
pub async fn close_claim(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Item>> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, user_id, id).await?;
    sqlx::query!("DELETE FROM claims WHERE item_id = $1", id)
        .execute(&mut *transaction)
        .await?;
    Ok(Json(commit_item_change(transaction, user_id, id).await?))
}
