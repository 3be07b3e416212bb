//! Notifications between instances, through PostgreSQL's NOTIFY. Inside a transaction, a
//! notification is delivered at the commit and never after a rollback.

use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

pub const CHANNEL: &str = "live_updates";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Collection {
    Account,
    Items,
    Scans,
    Flights,
    Tracker,
}

impl Collection {
    pub const ALL: [Self; 5] = [
        Self::Account,
        Self::Items,
        Self::Scans,
        Self::Flights,
        Self::Tracker,
    ];
}

#[derive(Debug, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Notification {
    CollectionChanged {
        owner_id: Uuid,
        collection: Collection,
    },
    ScanChanged {
        owner_id: Uuid,
        scan_id: Uuid,
    },
    /// Sent by a trigger on the sessions table.
    SessionRevoked {
        owner_id: Uuid,
    },
}

/// Tells the owner's open apps to fetch `collection` again.
pub async fn publish_change(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    collection: Collection,
) -> sqlx::Result<()> {
    publish_notification(
        executor,
        Notification::CollectionChanged {
            owner_id,
            collection,
        },
    )
    .await
}

/// Tells the owner's open apps and the finder's open page that a scan changed.
pub async fn publish_scan_change(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    scan_id: Uuid,
) -> sqlx::Result<()> {
    publish_notification(executor, Notification::ScanChanged { owner_id, scan_id }).await
}

async fn publish_notification(
    executor: impl PgExecutor<'_>,
    notification: Notification,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT pg_notify($1, $2::jsonb::text)",
        CHANNEL,
        Json(notification) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}
