//! The address that receives scan alerts. It is stored only after confirmation.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{EmailAddress, User, load_user};
use crate::auth::Session;
use crate::error::{ApiResult, ErrorBody, ErrorCode};
use crate::http::{ClientAddress, Json};
use crate::live::{Collection, publish_change};
use crate::state::AppState;
use crate::verification::{self, Purpose, VerificationCode};

#[derive(Deserialize, Validate, ToSchema)]
pub struct AlertEmailRequest {
    email: EmailAddress,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct AlertEmailConfirmation {
    code: VerificationCode,
}

/// Mail a confirmation code to a new alert address
#[utoipa::path(post, path = "/account/alert-email", tag = "account", request_body = AlertEmailRequest,
    responses(
        (status = NO_CONTENT, description = "A code is sent"),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ))]
pub async fn request_alert_email(
    State(state): State<AppState>,
    session: Session,
    address: ClientAddress,
    Json(request): Json<AlertEmailRequest>,
) -> ApiResult<StatusCode> {
    verification::authorize_code_request(&state, address, &request.email)?;
    verification::request_code(&state, session.user_id, Purpose::AlertEmail, &request.email)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Confirm the alert address with its code
#[utoipa::path(post, path = "/account/alert-email/confirm", tag = "account", request_body = AlertEmailConfirmation,
    responses(
        (status = OK, description = "The updated account", body = User),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ))]
pub async fn confirm_alert_email(
    State(state): State<AppState>,
    session: Session,
    Json(confirmation): Json<AlertEmailConfirmation>,
) -> ApiResult<Json<User>> {
    let user_id = session.user_id;
    let attempt =
        verification::redeem_code(&state, user_id, Purpose::AlertEmail, &confirmation.code);
    let mut redemption = state
        .rate_limits
        .failed_codes
        .limit_failures(user_id, ErrorCode::InvalidCode, attempt)
        .await?;

    set_alert_email(
        &mut redemption.transaction,
        user_id,
        Some(&redemption.email),
    )
    .await?;
    let user = load_user(&mut *redemption.transaction, user_id).await?;
    redemption.transaction.commit().await?;
    Ok(Json(user))
}

/// Stop email alerts and cancel a pending confirmation
#[utoipa::path(delete, path = "/account/alert-email", tag = "account",
    responses((status = NO_CONTENT, description = "The account has no alert address")))]
pub async fn remove_alert_email(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "DELETE FROM verification_codes WHERE user_id = $1 AND purpose = 'alert_email'",
        session.user_id
    )
    .execute(&mut *transaction)
    .await?;
    set_alert_email(&mut transaction, session.user_id, None).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn set_alert_email(
    connection: &mut PgConnection,
    user_id: Uuid,
    email: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET alert_email = $2 WHERE id = $1",
        user_id,
        email
    )
    .execute(&mut *connection)
    .await?;
    publish_change(connection, user_id, Collection::Account).await
}
