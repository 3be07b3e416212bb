//! State shared by request handlers and background tasks.

use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::adapters::Adapters;
use crate::auth::{PasswordHasher, SessionKeys};
use crate::config::Config;
use crate::rate_limit::RateLimits;

#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub config: Config,
    pub pool: PgPool,
    pub adapters: Adapters,
    pub rate_limits: RateLimits,
    pub session_keys: SessionKeys,
    pub password_hasher: PasswordHasher,
    /// Cancelled when shutdown begins. Long-lived streams and tasks must end on it.
    pub shutdown: CancellationToken,
    /// Tasks that graceful shutdown waits for.
    pub tasks: TaskTracker,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, adapters: Adapters) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(SharedState {
            session_keys: SessionKeys::new(&config.session_secret)?,
            password_hasher: PasswordHasher::default(),
            rate_limits: RateLimits::default(),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            config,
            pool,
            adapters,
        })))
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}
