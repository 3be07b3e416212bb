use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::queue::Queue;
use crate::state::AppState;

/// Payloads hold ids only: a job reads current data when it runs, and does nothing if it is gone.
/// Queued jobs outlive a release, so a variant's name and fields must stay readable.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum Job {
    DeleteUnreferencedPhoto { photo_key: Uuid },
}

impl Job {
    pub(super) fn get_queue(&self) -> Queue {
        match self {
            Self::DeleteUnreferencedPhoto { .. } => Queue::Cleanup,
        }
    }

    /// An error schedules a retry. It is logged, so it must hold no personal content.
    pub(super) async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        match self {
            Self::DeleteUnreferencedPhoto { photo_key } => {
                crate::photos::delete_unreferenced_photo(state, *photo_key).await
            }
        }
    }
}
