use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::NewPassword;
use super::session::{AuthSession, create_session};
use crate::account::{EmailAddress, Language};
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::{ClientAddress, Json};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
pub struct SignUpRequest {
    email: EmailAddress,
    password: NewPassword,
    #[schema(nullable = false)]
    language: Option<Language>,
}

/// Create an account with a password
#[utoipa::path(post, path = "/auth/sign-up", tag = "auth", security(()), request_body = SignUpRequest,
    responses(
        (status = CREATED, description = "The new account's session", body = AuthSession),
        (status = CONFLICT, description = "`account_exists`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ))]
pub async fn sign_up(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<(StatusCode, Json<AuthSession>)> {
    state.rate_limits.sign_ups.acquire(address)?;
    let password_hash = state
        .password_hasher
        .hash_password(&request.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (id, sign_in_email, password_hash, language) VALUES ($1, $2, $3, $4)
         ON CONFLICT (sign_in_email) DO NOTHING RETURNING id",
        Uuid::new_v4(),
        request.email.as_str(),
        password_hash,
        request.language.unwrap_or_default() as Language,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::new(
        ErrorCode::AccountExists,
        "an account with this email exists",
    ))?;
    let session = create_session(&state, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(session)))
}
