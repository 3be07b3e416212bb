//! Password reset by a mailed code. No response reveals whether an address has an account.

use std::time::Duration;

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::NewPassword;
use super::password_change::replace_password;
use super::session::{AuthSession, create_session};
use crate::account::EmailAddress;
use crate::error::{ApiResult, ErrorBody, ErrorCode};
use crate::http::{ClientAddress, Json};
use crate::state::AppState;
use crate::verification::{self, Purpose, VerificationCode};

/// Far longer than the database writes that only an existing account causes, which it hides.
const MIN_RESPONSE_TIME: Duration = Duration::from_millis(300);

#[derive(Deserialize, Validate, ToSchema)]
pub struct PasswordResetRequest {
    email: EmailAddress,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PasswordResetConfirmation {
    email: EmailAddress,
    code: VerificationCode,
    password: NewPassword,
}

/// Mail a password reset code
#[utoipa::path(post, path = "/auth/password-reset", tag = "auth", security(()), request_body = PasswordResetRequest,
    responses(
        (status = NO_CONTENT, description = "A code is sent if the address has an account"),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ))]
pub async fn request_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    verification::authorize_code_request(&state, address, &request.email)?;
    pad_response_time(async {
        if let Some(user_id) = find_user_id(&state, &request.email).await? {
            verification::request_code(&state, user_id, Purpose::PasswordReset, &request.email)
                .await?;
        }
        Ok(StatusCode::NO_CONTENT)
    })
    .await
}

/// Set a new password with a mailed code, revoke all sessions and sign in
#[utoipa::path(post, path = "/auth/password-reset/confirm", tag = "auth", security(()), request_body = PasswordResetConfirmation,
    responses(
        (status = OK, description = "A new session", body = AuthSession),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ))]
pub async fn confirm_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(confirmation): Json<PasswordResetConfirmation>,
) -> ApiResult<Json<AuthSession>> {
    state.rate_limits.password_attempts.acquire(address)?;
    let attempt = pad_response_time(reset_password(&state, &confirmation));
    state
        .rate_limits
        .failed_codes
        .limit_failures(&confirmation.email, ErrorCode::InvalidCode, attempt)
        .await
        .map(Json)
}

async fn reset_password(
    state: &AppState,
    confirmation: &PasswordResetConfirmation,
) -> ApiResult<AuthSession> {
    let password_hash = state
        .password_hasher
        .hash_password(&confirmation.password)
        .await?;
    let user_id = find_user_id(state, &confirmation.email)
        .await?
        .ok_or_else(verification::create_invalid_code_error)?;

    let mut redemption =
        verification::redeem_code(state, user_id, Purpose::PasswordReset, &confirmation.code)
            .await?;
    replace_password(&mut redemption.transaction, user_id, &password_hash, None).await?;
    let session = create_session(state, &mut redemption.transaction, user_id).await?;
    redemption.transaction.commit().await?;
    Ok(session)
}

async fn find_user_id(state: &AppState, email: &EmailAddress) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE sign_in_email = $1",
        email.as_str()
    )
    .fetch_optional(&state.pool)
    .await
}

async fn pad_response_time<T>(response: impl Future<Output = T>) -> T {
    tokio::join!(response, tokio::time::sleep(MIN_RESPONSE_TIME)).0
}
