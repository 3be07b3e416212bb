//! The owner's view of scans. The finder's pages record them.

mod conversation_state;
mod cursor;
mod history;
mod queries;
mod types;

pub use cursor::ScanCursor;
pub use queries::{ScanFilter, check_scan_owner, list_scans};
pub use types::Scan;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(history::get_scans))
        .routes(routes!(history::get_scan))
        .routes(routes!(conversation_state::mark_conversation_read))
        .routes(routes!(conversation_state::close_conversation))
}
