//! Route registration and middleware.

use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, header};
use axum::middleware::{self, Next};
use axum::response::{IntoResponse, Response};
use axum::routing::get;
use tower_http::compression::CompressionLayer;
use tower_http::cors::{AllowHeaders, Any, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::TraceLayer;
use utoipa_axum::router::OpenApiRouter;

use crate::error::{ApiError, ErrorCode};
use crate::state::AppState;

pub const API_PREFIX: &str = "/api/v1";
pub const MAX_BODY_BYTES: usize = 64_000;

/// Covers reading the request body and producing the response headers, not a streamed response.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

/// The JSON routes, relative to [`API_PREFIX`].
pub fn build_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::account::build_router())
        .merge(crate::auth::build_router())
        .merge(crate::claims::build_router())
        .merge(crate::flights::build_router())
        .merge(crate::items::build_router())
        .merge(crate::messages::build_router())
        .merge(crate::photos::build_router())
        .merge(crate::scans::build_router())
        .merge(crate::service::build_router())
        .merge(crate::tags::build_router())
        .merge(crate::tracker::build_router())
}

pub fn build_router(state: AppState) -> Router {
    let api_router = Router::from(build_api_router())
        .route("/live", get(crate::live::upgrade_connection))
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(ErrorCode::MethodNotAllowed, "method not allowed")
        })
        .layer(CompressionLayer::new())
        .layer(SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(build_cors_layer());

    Router::new()
        .route("/health", get(crate::service::get_health))
        .nest(API_PREFIX, api_router)
        .merge(crate::finder::build_router(&state.config))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(middleware::from_fn(limit_request_duration))
        .layer(
            TraceLayer::new_for_http()
                .make_span_with(create_request_span)
                .on_failure(()),
        )
        .with_state(state)
}

/// Any origin is safe because the API accepts bearer tokens only, never cookies.
fn build_cors_layer() -> CorsLayer {
    CorsLayer::new()
        .allow_origin(Any)
        .allow_methods(Any)
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([header::RETRY_AFTER])
        .max_age(Duration::from_secs(3600))
}

/// Records the route template, because the URI can hold a tag code or a scan token.
fn create_request_span(request: &Request) -> tracing::Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

async fn limit_request_duration(request: Request, next: Next) -> Response {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .unwrap_or_else(|_| {
            let message = format!("request did not complete within {REQUEST_TIMEOUT:?}");
            ApiError::new(ErrorCode::RequestTimeout, message).into_response()
        })
}
