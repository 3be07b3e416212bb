//! Sign in with Apple: the identity provider's interface and its HTTP client.

mod client;
mod key_cache;

use async_trait::async_trait;
pub use client::{APPLE_ORIGIN, AppleClient};

use crate::error::{ApiError, ErrorCode};

pub struct AppleCredential {
    pub identity_token: String,
    pub authorization_code: String,
    /// The value whose SHA-256 hex digest the app sent to Apple.
    pub nonce: String,
}

pub struct AppleIdentity {
    pub subject: String,
    /// Stored only so that it can be revoked when the account is deleted.
    pub refresh_token: String,
}

#[derive(Debug, thiserror::Error)]
pub enum AppleError {
    #[error("{0}")]
    InvalidCredential(&'static str),
    #[error(transparent)]
    Unavailable(#[from] anyhow::Error),
}

#[async_trait]
pub trait AppleIdentityProvider: Send + Sync {
    async fn verify_credential(
        &self,
        credential: &AppleCredential,
    ) -> Result<AppleIdentity, AppleError>;

    async fn revoke_token(&self, refresh_token: &str) -> anyhow::Result<()>;
}

impl From<AppleError> for ApiError {
    fn from(error: AppleError) -> Self {
        match error {
            AppleError::InvalidCredential(reason) => {
                Self::new(ErrorCode::InvalidAppleToken, reason)
            }
            AppleError::Unavailable(cause) => {
                tracing::warn!("Apple sign-in failed: {cause:#}");
                Self::new(
                    ErrorCode::AppleSignInUnavailable,
                    "Apple's servers are unavailable",
                )
            }
        }
    }
}
