//! The owner's belongings.

mod create;
mod delete;
mod list;
mod queries;
mod receipt_number;
mod requests;
mod status;
mod types;
mod update;

pub use queries::{commit_item_change, list_items, load_item, lock_item};
pub use receipt_number::ReceiptNumber;
pub use types::{Item, ItemColour, ItemStatus, ItemType};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list::get_items, create::create_item))
        .routes(routes!(update::update_item, delete::delete_item))
        .routes(routes!(status::set_item_status))
}
