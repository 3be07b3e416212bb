//! The account's one location tracker, and the log of the items that it was on.

mod assignment;
mod registration;
mod state;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use state::{TrackerState, get_tracker_state};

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
