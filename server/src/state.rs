//! State shared by request handlers and background tasks.

use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::Semaphore;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::adapters::Adapters;
use crate::auth::{PasswordHasher, SessionKeys};
use crate::config::Config;
use crate::finder::ScanRecorder;
use crate::flights::FlightLookupCache;
use crate::live::LiveHub;
use crate::photos::{MAX_CONCURRENT_UPLOADS, PhotoEncoder};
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
    pub photo_encoder: PhotoEncoder,
    pub photo_upload_permits: Semaphore,
    pub flight_lookups: FlightLookupCache,
    pub scan_recorder: ScanRecorder,
    pub live: LiveHub,
    /// An upgraded connection no longer counts towards the HTTP connection limit.
    pub live_socket_permits: Arc<Semaphore>,
    /// Cancelled when shutdown begins. Long-lived streams and tasks must end on it.
    pub shutdown: CancellationToken,
    /// Tasks that graceful shutdown waits for.
    pub tasks: TaskTracker,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, adapters: Adapters) -> anyhow::Result<Self> {
        let shutdown = CancellationToken::new();
        Ok(Self(Arc::new(SharedState {
            session_keys: SessionKeys::new(&config.session_secret)?,
            password_hasher: PasswordHasher::default(),
            rate_limits: RateLimits::default(),
            photo_encoder: PhotoEncoder::default(),
            photo_upload_permits: Semaphore::new(MAX_CONCURRENT_UPLOADS),
            flight_lookups: FlightLookupCache::new(adapters.flight_source.clone()),
            scan_recorder: ScanRecorder::start(&pool),
            live: LiveHub::new(shutdown.clone()),
            live_socket_permits: Arc::new(Semaphore::new(config.max_connection_count as usize)),
            shutdown,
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
