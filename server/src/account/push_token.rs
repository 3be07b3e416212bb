use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::{Validate, ValidationError};

use crate::auth::Session;
use crate::error::ApiResult;
use crate::http::Json;
use crate::live::{Collection, publish_change};
use crate::state::AppState;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "push_platform", rename_all = "lowercase")]
pub enum PushPlatform {
    Ios,
    Android,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushTokenRegistration {
    /// The raw APNs or FCM device token.
    #[validate(length(min = 1, max = 1024), custom(function = validate_printable_ascii))]
    #[schema(min_length = 1, max_length = 1024, pattern = "^[!-~]+$")]
    push_token: String,
    platform: PushPlatform,
}

fn validate_printable_ascii(token: &str) -> Result<(), ValidationError> {
    let is_valid = token.bytes().all(|byte| byte.is_ascii_graphic());
    is_valid
        .then_some(())
        .ok_or(ValidationError::new("expected printable ASCII characters"))
}

/// Register this session's push token
///
/// The token replaces the session's previous one, and is removed from any other session.
#[utoipa::path(put, path = "/account/push-token", tag = "account", request_body = PushTokenRegistration,
    responses((status = NO_CONTENT, description = "The token is registered")))]
pub async fn register_push_token(
    State(state): State<AppState>,
    session: Session,
    Json(registration): Json<PushTokenRegistration>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    // Serialises concurrent registrations, which would violate the one-token-per-session index.
    sqlx::query!(
        "SELECT id FROM sessions WHERE id = $1 FOR NO KEY UPDATE",
        session.id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM push_tokens WHERE session_id = $1", session.id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "INSERT INTO push_tokens (token, platform, session_id) VALUES ($1, $2, $3)
         ON CONFLICT (token) DO UPDATE SET platform = $2, session_id = $3",
        registration.push_token,
        registration.platform as PushPlatform,
        session.id,
    )
    .execute(&mut *transaction)
    .await?;
    publish_change(&mut *transaction, session.user_id, Collection::Account).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove this session's push token
#[utoipa::path(delete, path = "/account/push-token", tag = "account",
    responses((status = NO_CONTENT, description = "The session has no push token")))]
pub async fn unregister_push_token(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM push_tokens WHERE session_id = $1", session.id)
        .execute(&state.pool)
        .await?;
    publish_change(&state.pool, session.user_id, Collection::Account).await?;
    Ok(StatusCode::NO_CONTENT)
}
