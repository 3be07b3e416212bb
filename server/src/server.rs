//! Start-up and shutdown.

use std::time::Duration;

use anyhow::Context;
use axum::Router;
use tokio::net::TcpListener;

use crate::adapters::Adapters;
use crate::config::Config;
use crate::state::AppState;
use crate::{database, http};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Server {
    pub state: AppState,
    listener: TcpListener,
    router: Router,
}

impl Server {
    /// Listens on `LISTEN_ADDRESS` and migrates the database.
    pub async fn bind(config: Config, adapters: Adapters) -> anyhow::Result<Self> {
        let address = config.listen_address;
        let listener = TcpListener::bind(address)
            .await
            .with_context(|| format!("cannot listen on {address} (LISTEN_ADDRESS)"))?;
        Self::from_listener(listener, config, adapters).await
    }

    pub async fn from_listener(
        listener: TcpListener,
        config: Config,
        adapters: Adapters,
    ) -> anyhow::Result<Self> {
        database::run_migrations(&config.database).await?;
        adapters.log_unconfigured_services();
        let pool = database::create_pool(&config);
        let state = AppState::new(config, pool, adapters)?;
        let router = http::build_router(state.clone());
        Ok(Self {
            state,
            listener,
            router,
        })
    }

    /// Serves `routes` beside the server's own.
    pub fn merge_routes(mut self, routes: Router) -> Self {
        self.router = routes.merge(self.router);
        self
    }

    /// Serves until `state.shutdown` is cancelled, then waits for requests and jobs in progress.
    pub async fn run(self) -> anyhow::Result<()> {
        let Self {
            state,
            listener,
            router,
        } = self;
        spawn_background_tasks(&state);
        tracing::info!("listening on {}", listener.local_addr()?);
        http::serve_connections(listener, router, &state).await;

        state.tasks.close();
        if tokio::time::timeout(SHUTDOWN_TIMEOUT, state.tasks.wait())
            .await
            .is_err()
        {
            tracing::warn!(task_count = state.tasks.len(), "shutdown timed out");
        }
        Ok(())
    }

    /// Serves until SIGINT or SIGTERM.
    pub async fn run_until_signal(self) -> anyhow::Result<()> {
        #[cfg(unix)]
        let mut signal = tokio::signal::unix::signal(tokio::signal::unix::SignalKind::terminate())?;
        #[cfg(windows)]
        let mut signal = tokio::signal::windows::ctrl_shutdown()?;

        let shutdown = self.state.shutdown.clone();
        tokio::spawn(async move {
            tokio::select! {
                _ = tokio::signal::ctrl_c() => {}
                _ = signal.recv() => {}
            }
            tracing::info!("shutting down");
            shutdown.cancel();
        });
        self.run().await
    }
}

fn spawn_background_tasks(state: &AppState) {
    crate::jobs::spawn_workers(state);
    crate::live::spawn_listener(state);
}
