//! The signed-in owner's account.

mod alert_email;
mod deletion;
mod email_address;
mod export;
mod lock;
mod profile;
mod push_token;
mod user;

pub use deletion::revoke_apple_token;
pub use email_address::EmailAddress;
pub use lock::lock_account;
pub use push_token::PushPlatform;
pub use user::{Language, MAX_DISPLAY_NAME_LENGTH, User, load_user};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            profile::get_account,
            profile::update_account,
            deletion::delete_account
        ))
        .routes(routes!(
            push_token::register_push_token,
            push_token::unregister_push_token
        ))
        .routes(routes!(
            alert_email::request_alert_email,
            alert_email::remove_alert_email
        ))
        .routes(routes!(alert_email::confirm_alert_email))
        .routes(routes!(export::export_account))
}
