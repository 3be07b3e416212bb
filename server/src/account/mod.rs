//! The signed-in owner's account.

mod email_address;
mod lock;
mod profile;
mod user;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use email_address::EmailAddress;
pub use lock::lock_account;
pub use user::{Language, User, load_user};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(profile::get_account, profile::update_account))
}
