//! Sign-up, sign-in and sessions.

mod password;
mod session;
mod sign_in;
mod sign_up;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use password::{NewPassword, PasswordHasher};
pub use session::{Session, SessionKeys, authenticate_token};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up::sign_up))
        .routes(routes!(sign_in::sign_in))
        .routes(routes!(sign_in::sign_out))
}
