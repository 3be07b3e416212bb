//! The account's one location tracker, and the log of the items that it was on.

mod assignment;
mod registration;
mod state;

pub use state::{TrackerState, load_tracker_state};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            registration::get_tracker,
            registration::register_tracker,
            registration::delete_tracker
        ))
        .routes(routes!(assignment::assign_tracker))
}
