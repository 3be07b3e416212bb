//! What an owner records to claim a lost item from an airline.

mod handlers;
mod types;

pub use types::Claim;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        handlers::open_claim,
        handlers::update_claim,
        handlers::close_claim
    ))
}
