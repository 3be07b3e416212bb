//! ID tags: their codes, and which item each one is on.

mod code;
mod issue;
mod link;
mod release;

pub use code::TagCode;
pub use release::release_tag;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(link::link_tag, link::unlink_tag))
        .routes(routes!(issue::issue_tag_code))
}
