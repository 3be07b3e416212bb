//! ID tags: their codes, and which item each one is on.

mod code;
mod issue;
mod link;
mod release;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use code::TagCode;
pub use release::release_tag;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(link::link_tag, link::unlink_tag))
        .routes(routes!(issue::issue_tag_code))
}
