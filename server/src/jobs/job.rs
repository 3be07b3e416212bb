use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::queue::Queue;
use crate::state::AppState;
use crate::verification::Purpose;

/// Payloads hold ids only: a job reads current data when it runs, and does nothing if it is gone.
/// Queued jobs outlive a release, so a variant's name and fields must stay readable.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum Job {
    DeleteUnreferencedPhoto {
        photo_key: Uuid,
    },
    /// Holds the token itself, because the account's row is already deleted.
    RevokeAppleToken {
        refresh_token: String,
    },
    SendVerificationCode {
        user_id: Uuid,
        purpose: Purpose,
    },
}

impl Job {
    pub(super) fn get_queue(&self) -> Queue {
        match self {
            Self::DeleteUnreferencedPhoto { .. } => Queue::Cleanup,
            Self::RevokeAppleToken { .. } => Queue::Cleanup,
            Self::SendVerificationCode { .. } => Queue::Mail,
        }
    }

    /// An error schedules a retry. It is logged, so it must hold no personal content.
    pub(super) async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        match self {
            Self::DeleteUnreferencedPhoto { photo_key } => {
                crate::photos::delete_unreferenced_photo(state, *photo_key).await
            }
            Self::RevokeAppleToken { refresh_token } => {
                crate::account::revoke_apple_token(state, refresh_token).await
            }
            Self::SendVerificationCode { user_id, purpose } => {
                crate::verification::send_code(state, *user_id, *purpose).await
            }
        }
    }
}
