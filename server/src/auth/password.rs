//! Password rules and hashing.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};
use serde::Deserialize;
use tokio::sync::Semaphore;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};

const QUEUE_TIMEOUT: Duration = Duration::from_secs(10);

/// A password of 8 to 128 characters.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Password, min_length = 8, max_length = 128)]
pub struct NewPassword(String);

impl TryFrom<String> for NewPassword {
    type Error = &'static str;

    fn try_from(password: String) -> Result<Self, Self::Error> {
        let is_valid = (8..=128).contains(&password.chars().count());
        is_valid
            .then_some(Self(password))
            .ok_or("password must have 8 to 128 characters")
    }
}

/// Runs Argon2id on blocking threads, on at most half of the cores, so that a flood of sign-ins
/// cannot stall other requests or exhaust memory.
pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, usize::from);
        Self {
            permits: Arc::new(Semaphore::new(core_count.div_ceil(2))),
        }
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: &NewPassword) -> ApiResult<String> {
        let password = normalize_password(&password.0);
        self.run_blocking(move || Ok(Argon2::default().hash_password(&password)?.to_string()))
            .await
    }

    /// Without a `stored_hash` it does the same work, so that timing does not reveal accounts.
    pub async fn verify_password(
        &self,
        password: &str,
        stored_hash: Option<String>,
    ) -> ApiResult<bool> {
        let password = normalize_password(password);
        self.run_blocking(move || {
            let Some(stored_hash) = stored_hash else {
                Argon2::default().hash_password(&password)?;
                return Ok(false);
            };
            let stored_hash = PasswordHash::new(&stored_hash)?;
            Ok(Argon2::default()
                .verify_password(&password, &stored_hash)
                .is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        work: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> ApiResult<T> {
        let Ok(Ok(permit)) =
            tokio::time::timeout(QUEUE_TIMEOUT, self.permits.clone().acquire_owned()).await
        else {
            return Err(ApiError::new(
                ErrorCode::ServiceUnavailable,
                "the password hashing queue is full",
            ));
        };
        // The task owns the permit, because it keeps running when the client disconnects.
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            work()
        });
        Ok(task.await.context("password hashing panicked")??)
    }
}

/// Keyboards differ in whether they compose accented characters.
fn normalize_password(password: &str) -> Vec<u8> {
    password.nfkc().collect::<String>().into_bytes()
}
