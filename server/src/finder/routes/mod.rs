mod events;
mod home;
mod scan;
mod tag;

use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use axum::extract::{FromRequestParts, Path};
use axum::http::request::Parts;
use axum::response::Response;
use axum::routing::get;
use axum::{Extension, Router, middleware};
use tokio::sync::Semaphore;
use tower_http::CompressionLevel;
use tower_http::compression::CompressionLayer;

use super::pages::{Notice, add_security_headers};
use super::submission::FormFields;
use super::visitor::Visitor;
use crate::config::Config;
use crate::state::AppState;

/// Shorter than the server's request timeout, whose JSON error would discard the finder's message.
const PAGE_TIMEOUT: Duration = Duration::from_secs(15);

pub fn build_router(config: &Config) -> Router<AppState> {
    // Event streams stay open, so they may take only half of the connections.
    let stream_permits = Arc::new(Semaphore::new(config.max_connection_count as usize / 2));
    let tag_routes = get(tag::get_tag_page).post(tag::post_to_tag);
    Router::new()
        .route("/", get(home::get_home_page))
        .route("/t", get(home::redirect_to_typed_code))
        .route("/t/{code}", tag_routes.clone())
        .route("/t/{code}/", tag_routes)
        .route("/sent", get(home::get_sent_page))
        .route(
            "/s/{token}",
            get(scan::get_scan_page).post(scan::post_to_scan),
        )
        .route(
            "/s/{token}/events",
            get(events::stream_conversation).layer(Extension(stream_permits)),
        )
        .fallback(home::get_not_found_page)
        .layer(middleware::map_response(add_security_headers))
        .layer(CompressionLayer::new().quality(CompressionLevel::Fastest))
}

/// Awaits `page`, and renders a notice if it fails or times out.
async fn render_page_or_notice(
    visitor: &Visitor,
    posted_fields: Option<&FormFields>,
    page: impl Future<Output = Result<Response, Notice>>,
) -> Response {
    let notice = match tokio::time::timeout(PAGE_TIMEOUT, page).await {
        Ok(Ok(response)) => return response,
        Ok(Err(notice)) => notice,
        Err(_) => {
            tracing::warn!("page not rendered within {PAGE_TIMEOUT:?}");
            Notice::Unavailable
        }
    };
    notice.render_response(visitor, posted_fields)
}

/// The route's only path parameter. It is empty when it is not valid UTF-8.
struct PathParameter(String);

impl<S: Send + Sync> FromRequestParts<S> for PathParameter {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> Result<Self, Infallible> {
        let path = Path::<String>::from_request_parts(parts, state).await;
        Ok(Self(path.map(|Path(text)| text).unwrap_or_default()))
    }
}
