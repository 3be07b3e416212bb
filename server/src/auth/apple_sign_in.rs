use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::session::{AuthSession, create_session};
use crate::account::{Language, MAX_DISPLAY_NAME_LENGTH};
use crate::apple::AppleCredential;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::{ClientAddress, Json};
use crate::state::AppState;
use crate::text::deserialize_optional_text;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppleSignInRequest {
    identity_token: String,
    authorization_code: String,
    /// The raw value whose SHA-256 hex digest was sent to Apple.
    nonce: String,
    /// Used for a new account. It is truncated, since the user cannot edit it at this point.
    #[serde(default, deserialize_with = "deserialize_optional_text")]
    display_name: Option<String>,
    /// Used for a new account.
    #[schema(nullable = false)]
    language: Option<Language>,
}

/// Sign in with Apple, creating the account on first use
#[utoipa::path(post, path = "/auth/apple", tag = "auth", security(()), request_body = AppleSignInRequest,
    responses(
        (status = OK, description = "A new session", body = AuthSession),
        (status = UNAUTHORIZED, description = "`invalid_apple_token`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ))]
pub async fn sign_in_with_apple(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<AppleSignInRequest>,
) -> ApiResult<Json<AuthSession>> {
    let apple = state.adapters.apple.as_ref().ok_or(ApiError::new(
        ErrorCode::AppleSignInUnavailable,
        "Apple sign-in is not configured",
    ))?;
    let credential = AppleCredential {
        identity_token: request.identity_token,
        authorization_code: request.authorization_code,
        nonce: request.nonce,
    };
    let attempt = async { Ok(apple.verify_credential(&credential).await?) };
    let identity = state
        .rate_limits
        .failed_sign_ins
        .limit_failures(address, ErrorCode::InvalidAppleToken, attempt)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (id, apple_subject, apple_refresh_token, display_name, language)
         VALUES ($1, $2, $3, left($4, $5), $6)
         ON CONFLICT (apple_subject) DO UPDATE SET apple_refresh_token = $3
         RETURNING id",
        Uuid::new_v4(),
        identity.subject,
        identity.refresh_token,
        request.display_name.unwrap_or_default(),
        MAX_DISPLAY_NAME_LENGTH as i32,
        request.language.unwrap_or_default() as Language,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let session = create_session(&state, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(session))
}
