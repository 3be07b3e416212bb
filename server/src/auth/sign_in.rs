use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use validator::Validate;

use super::session::{AuthSession, create_session, get_bearer_token};
use crate::account::EmailAddress;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::{ClientAddress, Json};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
pub struct SignInRequest {
    email: EmailAddress,
    #[schema(format = Password)]
    password: String,
}

/// Sign in with a password
#[utoipa::path(post, path = "/auth/sign-in", tag = "auth", security(()), request_body = SignInRequest,
    responses(
        (status = OK, description = "A new session", body = AuthSession),
        (status = UNAUTHORIZED, description = "`invalid_credentials`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ))]
pub async fn sign_in(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<AuthSession>> {
    // Keeps one address from filling the hashing queue with many different emails.
    state.rate_limits.password_attempts.acquire(address)?;
    let attempt = verify_credentials(&state, &request);
    state
        .rate_limits
        .failed_sign_ins
        .limit_failures(
            (&request.email, address),
            ErrorCode::InvalidCredentials,
            attempt,
        )
        .await
        .map(Json)
}

async fn verify_credentials(state: &AppState, request: &SignInRequest) -> ApiResult<AuthSession> {
    let invalid_credentials = ApiError::new(
        ErrorCode::InvalidCredentials,
        "the email or password is incorrect",
    );
    let email = request.email.as_str();
    let stored_hash = sqlx::query_scalar!(
        "SELECT password_hash FROM users WHERE sign_in_email = $1",
        email
    )
    .fetch_optional(&state.pool)
    .await?
    .flatten();
    if !state
        .password_hasher
        .verify_password(&request.password, stored_hash.clone())
        .await?
    {
        return Err(invalid_credentials);
    }

    // A password change during verification must not leave a session for the old password.
    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE sign_in_email = $1 AND password_hash = $2 FOR SHARE",
        email,
        stored_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(invalid_credentials)?;
    let session = create_session(state, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(session)
}

/// Revoke the session and its push token
///
/// Accepts an expired or already revoked session, so that a sign-out made offline can be sent late.
#[utoipa::path(post, path = "/auth/sign-out", tag = "auth",
    responses((status = NO_CONTENT, description = "The session is revoked")))]
pub async fn sign_out(State(state): State<AppState>, headers: HeaderMap) -> ApiResult<StatusCode> {
    let session = state
        .session_keys
        .decode_token(get_bearer_token(&headers)?.token())?;
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&state.pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}
