use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::http::Path;
use crate::live::{Collection, publish_change};
use crate::state::AppState;

/// Delete a flight
///
/// A claim that names the flight stays open without it.
#[utoipa::path(delete, path = "/flights/{id}", tag = "flights",
    responses((status = NO_CONTENT, description = "The flight is deleted")))]
pub async fn delete_flight(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "DELETE FROM flights WHERE id = $1 AND owner_id = $2 RETURNING id",
        id,
        user_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("flight"))?;
    for collection in [Collection::Flights, Collection::Items] {
        publish_change(&mut *transaction, user_id, collection).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
