//! Public routes that describe the server.

use std::time::Duration;

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiError, ApiResult};
use crate::http::Json;
use crate::state::AppState;

const HEALTH_CHECK_TIMEOUT: Duration = Duration::from_secs(5);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_service_info))
        .routes(routes!(get_health))
}

/// The optional services that the operator has configured.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ServiceInfo {
    /// The origin of tag URLs, without a trailing slash.
    public_url: String,
    has_push: bool,
    has_mail: bool,
    has_flight_source: bool,
    has_apple_sign_in: bool,
}

/// Describe the server's configured services
#[utoipa::path(get, path = "/service", tag = "service", security(()),
    responses((status = OK, description = "The configured services", body = ServiceInfo)))]
async fn get_service_info(State(state): State<AppState>) -> Json<ServiceInfo> {
    Json(ServiceInfo {
        public_url: state.config.get_public_origin().to_owned(),
        has_push: state.adapters.push_gateway.is_some(),
        has_mail: state.adapters.mailer.is_some(),
        has_flight_source: state.adapters.flight_source.is_some(),
        has_apple_sign_in: state.adapters.apple.is_some(),
    })
}

/// Check that the database responds
#[utoipa::path(get, path = "/health", tag = "service", security(()),
    responses((status = OK, description = "The database responds")))]
pub async fn get_health(State(state): State<AppState>) -> ApiResult<()> {
    let query = sqlx::query("SELECT 1").execute(&state.pool);
    tokio::time::timeout(HEALTH_CHECK_TIMEOUT, query)
        .await
        .map_err(|_| ApiError::database_unavailable())??;
    Ok(())
}
