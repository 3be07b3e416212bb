use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{NewPassword, Session};
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::Json;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordChange {
    #[schema(format = Password)]
    current_password: String,
    password: NewPassword,
}

/// Change the password and revoke the other sessions
#[utoipa::path(put, path = "/account/password", tag = "account", request_body = PasswordChange,
    responses(
        (status = NO_CONTENT, description = "The password is changed"),
        (status = FORBIDDEN, description = "`wrong_password`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ))]
pub async fn change_password(
    State(state): State<AppState>,
    session: Session,
    Json(change): Json<PasswordChange>,
) -> ApiResult<StatusCode> {
    let attempt = verify_current_password(&state, session.user_id, &change.current_password);
    state
        .rate_limits
        .failed_sign_ins
        .limit_failures(session.user_id, ErrorCode::WrongPassword, attempt)
        .await?;
    let password_hash = state
        .password_hasher
        .hash_password(&change.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    replace_password(
        &mut transaction,
        session.user_id,
        &password_hash,
        Some(session.id),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn verify_current_password(state: &AppState, user_id: Uuid, password: &str) -> ApiResult<()> {
    let stored_hash = sqlx::query_scalar!("SELECT password_hash FROM users WHERE id = $1", user_id)
        .fetch_one(&state.pool)
        .await?;
    if state
        .password_hasher
        .verify_password(password, stored_hash)
        .await?
    {
        return Ok(());
    }
    Err(
        ApiError::new(ErrorCode::WrongPassword, "currentPassword is incorrect")
            .with_field("currentPassword"),
    )
}

/// Stores the hash, and revokes pending codes and every session except `kept_session_id`.
pub(super) async fn replace_password(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM verification_codes WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
