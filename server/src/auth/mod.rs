//! Sign-up, sign-in and sessions.

mod apple_sign_in;
mod password;
mod password_change;
mod password_reset;
mod session;
mod sign_in;
mod sign_up;

pub use password::{NewPassword, PasswordHasher};
pub use session::{Session, SessionKeys, authenticate_token};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up::sign_up))
        .routes(routes!(sign_in::sign_in))
        .routes(routes!(sign_in::sign_out))
        .routes(routes!(apple_sign_in::sign_in_with_apple))
        .routes(routes!(password_change::change_password))
        .routes(routes!(password_reset::request_password_reset))
        .routes(routes!(password_reset::confirm_password_reset))
}
