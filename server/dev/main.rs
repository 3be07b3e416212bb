//! The development entry point: the real server with fakes in place of outside services.

mod database;
mod fake_apple;
#[path = "../tests/fakes/flight_source.rs"]
mod fake_flight_source;
mod fake_mailer;
mod fake_push_gateway;
mod sample_account;

use std::process::ExitCode;
use std::sync::Arc;

use axum::routing::get;
use axum::{Json, Router};
use database::prepare_database;
use fake_apple::FakeApple;
use fake_flight_source::FakeFlightSource;
use fake_mailer::FakeMailer;
use fake_push_gateway::FakePushGateway;
use revoir_server::adapters::Adapters;
use revoir_server::config::{Config, Environment};
use revoir_server::notifications::{Push, PushUrgency};
use revoir_server::photos::DirectoryPhotoStore;
use revoir_server::server::Server;
use revoir_server::telemetry;
use serde_json::{Value, json};
use tower_http::cors::CorsLayer;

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
    telemetry::init_logging("warn,revoir_server=info,dev=info");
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
    let should_reset = environment.get("RESET_DATABASE") == Some("1");
    prepare_database(&config.database, should_reset).await?;

    let mailer = Arc::new(FakeMailer::default());
    let push_gateway = Arc::new(FakePushGateway::default());
    let adapters = Adapters {
        flight_source: Some(Arc::new(FakeFlightSource::default())),
        photo_store: Arc::new(DirectoryPhotoStore::from_environment(&environment)?),
        apple: Some(Arc::new(FakeApple)),
        mailer: Some(mailer.clone()),
        push_gateway: Some(push_gateway.clone()),
    };
    let dev_routes = Router::new()
        .route("/dev/mail", get(async move || Json(mailer.get_sent_mail())))
        .route(
            "/dev/pushes",
            get(async move || Json(describe_pushes(&push_gateway))),
        )
        .layer(CorsLayer::very_permissive());

    let server = Server::bind(config, adapters).await?;
    sample_account::seed_sample_account(&server.state).await?;
    server.merge_routes(dev_routes).run_until_signal().await
}

fn describe_pushes(gateway: &FakePushGateway) -> Vec<Value> {
    let describe_push = |push: Push| {
        json!({
            "token": push.token,
            "title": push.title,
            "body": push.body,
            "isHighPriority": push.urgency == PushUrgency::High,
            "scanId": push.scan_id,
            "itemId": push.item_id,
        })
    };
    gateway
        .get_sent_pushes()
        .into_iter()
        .map(describe_push)
        .collect()
}
