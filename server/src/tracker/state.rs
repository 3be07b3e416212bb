use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgExecutor, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::live::{Collection, publish_change};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tracker {
    id: Uuid,
    owner_id: Uuid,
    serial: String,
    #[schema(required)]
    current_item_id: Option<Uuid>,
    updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrackerAssignment {
    id: Uuid,
    tracker_id: Uuid,
    item_id: Uuid,
    from: DateTime<Utc>,
    /// Null while the tracker is on the item.
    #[schema(required)]
    to: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct TrackerState {
    #[schema(required)]
    tracker: Option<Tracker>,
    /// Newest first.
    assignments: Vec<TrackerAssignment>,
}

pub async fn load_tracker_state(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<TrackerState> {
    let rows = sqlx::query!(
        r#"SELECT trackers.id, serial, updated_at, log.id AS "assignment_id?",
                  item_id AS "item_id?", started_at AS "started_at?", ended_at
           FROM trackers LEFT JOIN tracker_assignments log ON tracker_id = trackers.id
           WHERE owner_id = $1 ORDER BY started_at DESC, ended_at DESC NULLS FIRST"#,
        owner_id,
    )
    .fetch_all(executor)
    .await?;

    let assignments: Vec<_> = rows
        .iter()
        .filter_map(|row| {
            Some(TrackerAssignment {
                id: row.assignment_id?,
                tracker_id: row.id,
                item_id: row.item_id?,
                from: row.started_at?,
                to: row.ended_at,
            })
        })
        .collect();
    let open_assignment = assignments
        .iter()
        .find(|assignment| assignment.to.is_none());
    let tracker = rows.into_iter().next().map(|row| Tracker {
        id: row.id,
        owner_id,
        serial: row.serial,
        current_item_id: open_assignment.map(|assignment| assignment.item_id),
        updated_at: row.updated_at,
    });
    Ok(TrackerState {
        tracker,
        assignments,
    })
}

/// Publishes the change, commits, and returns the state as it was committed.
pub(super) async fn commit_tracker_change(
    mut transaction: PgTransaction<'_>,
    owner_id: Uuid,
) -> sqlx::Result<TrackerState> {
    let state = load_tracker_state(&mut *transaction, owner_id).await?;
    publish_change(&mut *transaction, owner_id, Collection::Tracker).await?;
    transaction.commit().await?;
    Ok(state)
}
