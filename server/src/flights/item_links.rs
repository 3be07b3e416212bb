use axum::extract::State;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::queries::commit_flight_change;
use super::{Flight, lock_flight};
use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct FlightItemPath {
    id: Uuid,
    item_id: Uuid,
}

/// Link an item to a flight
#[utoipa::path(put, path = "/flights/{id}/items/{itemId}", tag = "flights", params(FlightItemPath),
    responses((status = OK, description = "The updated flight", body = Flight)))]
pub async fn link_flight_item(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(path): Path<FlightItemPath>,
) -> ApiResult<Json<Flight>> {
    let mut transaction = state.pool.begin().await?;
    lock_flight(&mut transaction, user_id, path.id).await?;
    insert_item_links(&mut transaction, user_id, path.id, &[path.item_id]).await?;
    Ok(Json(
        commit_flight_change(transaction, user_id, path.id).await?,
    ))
}

/// Unlink an item from a flight
#[utoipa::path(delete, path = "/flights/{id}/items/{itemId}", tag = "flights", params(FlightItemPath),
    responses((status = OK, description = "The updated flight", body = Flight)))]
pub async fn unlink_flight_item(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(path): Path<FlightItemPath>,
) -> ApiResult<Json<Flight>> {
    let mut transaction = state.pool.begin().await?;
    lock_flight(&mut transaction, user_id, path.id).await?;
    sqlx::query!(
        "DELETE FROM flight_items WHERE flight_id = $1 AND item_id = $2",
        path.id,
        path.item_id
    )
    .execute(&mut *transaction)
    .await?;
    Ok(Json(
        commit_flight_change(transaction, user_id, path.id).await?,
    ))
}

/// Fails unless every item is the owner's. Existing links are kept.
pub async fn insert_item_links(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    flight_id: Uuid,
    item_ids: &[Uuid],
) -> ApiResult<()> {
    let owned_item_ids = sqlx::query_scalar!(
        "SELECT id FROM items WHERE id = ANY($1) AND owner_id = $2 FOR KEY SHARE",
        item_ids,
        owner_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    if !item_ids
        .iter()
        .all(|item_id| owned_item_ids.contains(item_id))
    {
        return Err(ApiError::not_found("item"));
    }
    sqlx::query!(
        "INSERT INTO flight_items (flight_id, item_id) SELECT $1, unnest($2::uuid[]) ON CONFLICT DO NOTHING",
        flight_id,
        item_ids,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
