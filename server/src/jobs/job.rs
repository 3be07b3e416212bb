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
    /// Tells the owner about a new scan, or about a message or location added to one.
    NotifyOwner {
        scan_id: Uuid,
    },
    RetryPush {
        scan_id: Uuid,
        session_id: Uuid,
        is_silent: bool,
    },
    SendAlertEmail {
        scan_id: Uuid,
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
            Self::NotifyOwner { .. } | Self::RetryPush { .. } => Queue::Push,
            Self::SendAlertEmail { .. } => Queue::Mail,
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
            Self::NotifyOwner { scan_id } => {
                crate::notifications::notify_owner(state, *scan_id).await
            }
            Self::RetryPush {
                scan_id,
                session_id,
                is_silent,
            } => crate::notifications::retry_push(state, *scan_id, *session_id, *is_silent).await,
            Self::SendAlertEmail { scan_id } => {
                crate::notifications::send_alert_email(state, *scan_id).await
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
