//! Change events, shared between instances through LISTEN/NOTIFY.

use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use uuid::Uuid;

pub const CHANGE_CHANNEL: &str = "owner_changes";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Collection {
    Account,
    Items,
    Scans,
    Flights,
    Tracker,
}

/// The JSON payload of a notification on [`CHANGE_CHANNEL`].
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct Change {
    pub owner_id: Uuid,
    pub collection: Collection,
}

/// Inside a transaction, PostgreSQL delivers the event at commit.
pub async fn publish_change(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    collection: Collection,
) -> sqlx::Result<()> {
    let payload = serde_json::json!(Change {
        owner_id,
        collection
    })
    .to_string();
    sqlx::query!("SELECT pg_notify($1, $2)", CHANGE_CHANNEL, payload)
        .execute(executor)
        .await?;
    Ok(())
}
