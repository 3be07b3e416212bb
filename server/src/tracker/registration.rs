use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::state::{TrackerState, commit_tracker_change, load_tracker_state};
use crate::account::lock_account;
use crate::auth::Session;
use crate::database::violates_constraint;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::Json;
use crate::state::AppState;
use crate::text::deserialize_text;

#[derive(Deserialize, Validate, ToSchema)]
pub struct TrackerRegistration {
    /// Ignored when the account already has a tracker.
    id: Uuid,
    #[serde(deserialize_with = "deserialize_text")]
    #[validate(length(min = 1, max = 40))]
    #[schema(min_length = 1, max_length = 40)]
    serial: String,
}

/// Get the tracker and its log
#[utoipa::path(get, path = "/tracker", tag = "tracker",
    responses((status = OK, description = "The tracker, if any, and its log", body = TrackerState)))]
pub async fn get_tracker(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<TrackerState>> {
    Ok(Json(
        load_tracker_state(&state.pool, session.user_id).await?,
    ))
}

/// Register the tracker or correct its serial
#[utoipa::path(put, path = "/tracker", tag = "tracker", request_body = TrackerRegistration,
    responses(
        (status = OK, description = "The tracker and its log", body = TrackerState),
        (status = CONFLICT, description = "`id_conflict`", body = ErrorBody),
    ))]
pub async fn register_tracker(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Json(request): Json<TrackerRegistration>,
) -> ApiResult<Json<TrackerState>> {
    let mut transaction = state.pool.begin().await?;
    // Otherwise a concurrent replay could violate the primary key, which ON CONFLICT does not cover.
    lock_account(&mut transaction, user_id).await?;
    sqlx::query!(
        "INSERT INTO trackers (id, owner_id, serial) VALUES ($1, $2, $3)
         ON CONFLICT (owner_id) DO UPDATE SET serial = $3, updated_at = now()",
        request.id,
        user_id,
        request.serial,
    )
    .execute(&mut *transaction)
    .await
    .map_err(|error| {
        if violates_constraint(&error, "trackers_pkey") {
            ApiError::id_conflict("tracker")
        } else {
            error.into()
        }
    })?;
    Ok(Json(commit_tracker_change(transaction, user_id).await?))
}

/// Delete the tracker and its log
#[utoipa::path(delete, path = "/tracker", tag = "tracker",
    responses((status = NO_CONTENT, description = "The account has no tracker")))]
pub async fn delete_tracker(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("DELETE FROM trackers WHERE owner_id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    commit_tracker_change(transaction, user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
