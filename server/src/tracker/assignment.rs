use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::state::{TrackerState, commit_tracker_change};
use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::Json;
use crate::items::lock_item;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTrackerAssignment {
    id: Uuid,
    item_id: Uuid,
    /// When the user moved the tracker. A future time counts as now.
    from: DateTime<Utc>,
}

/// Assign the tracker to an item
///
/// The log is ordered by `from`, not by arrival. An assignment that was queued offline and is
/// older than the current one is logged as already ended.
#[utoipa::path(post, path = "/tracker/assignments", tag = "tracker", request_body = NewTrackerAssignment,
    responses(
        (status = OK, description = "The tracker and its log", body = TrackerState),
        (status = NOT_FOUND, description = "The account has no tracker or no such item", body = ErrorBody),
        (status = CONFLICT, description = "`id_conflict`", body = ErrorBody),
    ))]
pub async fn assign_tracker(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Json(request): Json<NewTrackerAssignment>,
) -> ApiResult<Json<TrackerState>> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, user_id, request.item_id).await?;
    // The tracker's row lock serialises changes to its log.
    let tracker_id = sqlx::query_scalar!(
        "UPDATE trackers SET updated_at = now() WHERE owner_id = $1 RETURNING id",
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("tracker"))?;

    let replayed_assignment = sqlx::query!(
        "SELECT id FROM tracker_assignments WHERE id = $1 AND tracker_id = $2",
        request.id,
        tracker_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if replayed_assignment.is_none() {
        insert_assignment(&mut transaction, tracker_id, &request).await?;
    }
    Ok(Json(commit_tracker_change(transaction, user_id).await?))
}

/// Ends the assignment that was in effect at `from`. The new one lasts until the next one starts.
async fn insert_assignment(
    transaction: &mut PgConnection,
    tracker_id: Uuid,
    assignment: &NewTrackerAssignment,
) -> ApiResult<()> {
    let started_at = assignment.from.min(Utc::now());
    sqlx::query!(
        "UPDATE tracker_assignments SET ended_at = $2
         WHERE tracker_id = $1 AND started_at <= $2 AND (ended_at IS NULL OR ended_at > $2)",
        tracker_id,
        started_at,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO tracker_assignments (id, tracker_id, item_id, started_at, ended_at)
         SELECT $1, $2, $3, $4, min(started_at)
         FROM tracker_assignments WHERE tracker_id = $2 AND started_at > $4
         ON CONFLICT (id) DO NOTHING RETURNING id",
        assignment.id,
        tracker_id,
        assignment.item_id,
        started_at,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::id_conflict("assignment"))?;
    Ok(())
}
