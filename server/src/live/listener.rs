//! The instance's single LISTEN connection.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgListener, PgPoolOptions};
use tokio::time::{interval, sleep, timeout};

use super::hub::LiveHub;
use super::notification::CHANNEL;
use crate::state::AppState;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(2);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const HEALTH_CHECK_INTERVAL: Duration = Duration::from_secs(30);
const HEALTH_CHECK_TIMEOUT: Duration = Duration::from_secs(5);

/// Forwards notifications to `state.live`, and reconnects after any failure, until shutdown.
pub fn spawn_listener(state: &AppState) {
    let database = state
        .config
        .database
        .clone()
        .application_name("revoir-live");
    let listener = run_listener(database, state.live.clone());
    state
        .tasks
        .spawn(state.shutdown.clone().run_until_cancelled_owned(listener));
}

async fn run_listener(database: PgConnectOptions, hub: LiveHub) {
    loop {
        let Err(error) = forward_notifications(&database, &hub).await;
        tracing::warn!("live update listener failed and will reconnect: {error:#}");
        sleep(RECONNECT_DELAY).await;
    }
}

async fn forward_notifications(
    database: &PgConnectOptions,
    hub: &LiveHub,
) -> anyhow::Result<Infallible> {
    // The connection has its own pool, so that it takes no slot from requests.
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(CONNECT_TIMEOUT)
        .connect_lazy_with(database.clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    // PostgreSQL does not keep the notifications that were sent while nobody listened.
    hub.request_resync();

    let mut health_checks = interval(HEALTH_CHECK_INTERVAL);
    loop {
        tokio::select! {
            received = listener.try_recv() => {
                let received = received?.context("LISTEN connection was closed")?;
                hub.dispatch_notification(serde_json::from_str(received.payload())?);
            }
            // A connection that only reads would never notice a peer that has disappeared.
            _ = health_checks.tick() => {
                let health_check = sqlx::query("SELECT 1").execute(&mut listener);
                timeout(HEALTH_CHECK_TIMEOUT, health_check).await??;
                hub.remove_unused_topics();
            }
        }
    }
}
