//! The development entry point: the real server with fakes in place of outside services.

#[path = "../tests/fakes/flight_source.rs"]
mod fake_flight_source;
mod fake_mailer;
mod sample_account;

use std::process::ExitCode;
use std::sync::Arc;

use anyhow::Context;
use axum::routing::get;
use axum::{Json, Router};
use revoir_server::adapters::Adapters;
use revoir_server::config::{Config, Environment};
use revoir_server::photos::DirectoryPhotoStore;
use revoir_server::server::Server;
use revoir_server::{database, telemetry};
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, Executor};
use tower_http::cors::CorsLayer;

use fake_flight_source::FakeFlightSource;
use fake_mailer::FakeMailer;

const DEFAULT_VARIABLES: [(&str, &str); 4] = [
    (
        "PHOTO_DIRECTORY",
        concat!(env!("CARGO_MANIFEST_DIR"), "/../dev/.data/photos"),
    ),
    (
        "DATABASE_URL",
        "postgres://postgres@127.0.0.1:5432/revoir_dev",
    ),
    ("PUBLIC_URL", "http://127.0.0.1:8080"),
    (
        "SESSION_SECRET",
        "development-only-session-secret-0123456789",
    ),
];

#[tokio::main]
async fn main() -> ExitCode {
    telemetry::init_logging();
    telemetry::report_exit(run_dev_server().await)
}

async fn run_dev_server() -> anyhow::Result<()> {
    let mut environment = Environment::from_process();
    for (name, value) in DEFAULT_VARIABLES {
        if environment.get(name).is_none() {
            environment.set(name, value);
        }
    }
    let config = Config::from_environment(&environment)?;
    create_database_if_missing(&config.database).await?;

    let mailer = Arc::new(FakeMailer::default());
    let adapters = Adapters {
        flight_source: Some(Arc::new(FakeFlightSource::default())),
        photo_store: Arc::new(DirectoryPhotoStore::from_environment(&environment)?),
        mailer: Some(mailer.clone()),
    };
    let dev_routes = Router::new()
        .route("/dev/mail", get(async move || Json(mailer.get_sent_mail())))
        .layer(CorsLayer::permissive());

    let server = Server::bind(config, adapters).await?;
    sample_account::seed_sample_account(&server.state).await?;
    server.merge_routes(dev_routes).run_until_signal().await
}

async fn create_database_if_missing(options: &PgConnectOptions) -> anyhow::Result<()> {
    let name = options
        .get_database()
        .context("DATABASE_URL must name a database")?;
    let mut connection = database::open_connection(&options.clone().database("postgres")).await?;
    let statement: Option<String> = sqlx::query_scalar(
        "SELECT format('CREATE DATABASE %I', $1)
         WHERE NOT EXISTS (SELECT FROM pg_database WHERE datname = $1)",
    )
    .bind(name)
    .fetch_optional(&mut connection)
    .await?;
    if let Some(statement) = statement {
        connection.execute(AssertSqlSafe(statement)).await?;
    }
    Ok(())
}
