//! The connection pool and schema migration.

use std::time::Duration;

use anyhow::{Context, anyhow};
use apalis_postgres::PostgresStorage;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

use crate::config::Config;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);

/// Opens a single connection. Unlike a pool, it reports a refused connection without retrying.
pub async fn open_connection(options: &PgConnectOptions) -> anyhow::Result<PgConnection> {
    let cause =
        match tokio::time::timeout(CONNECT_TIMEOUT, PgConnection::connect_with(options)).await {
            Ok(Ok(connection)) => return Ok(connection),
            Ok(Err(error)) => error.to_string(),
            Err(_) => format!("no response within {CONNECT_TIMEOUT:?}"),
        };
    let (host, port) = (options.get_host(), options.get_port());
    Err(anyhow!(
        "cannot connect to PostgreSQL at {host}:{port} (DATABASE_URL): {cause}"
    ))
}

/// Applies pending migrations. SQLx holds an advisory lock, so instances may start concurrently.
pub async fn run_migrations(options: &PgConnectOptions) -> anyhow::Result<()> {
    let mut connection = open_connection(options).await?;
    PostgresStorage::migrations()
        .run(&mut connection)
        .await
        .context("job queue migration failed")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("database migration failed")?;
    Ok(connection.close().await?)
}

pub fn create_pool(config: &Config) -> PgPool {
    PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // The default pings on every acquisition, which adds a round trip to each request.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(config.database.clone())
}

/// Whether `error` is a violation of the constraint or unique index `name`.
pub fn violates_constraint(error: &sqlx::Error, name: &str) -> bool {
    error
        .as_database_error()
        .and_then(|error| error.constraint())
        == Some(name)
}
