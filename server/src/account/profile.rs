use axum::extract::State;
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use validator::{Validate, ValidationError};

use super::{EmailAddress, Language, MAX_DISPLAY_NAME_LENGTH, User, load_user};
use crate::auth::Session;
use crate::error::ApiResult;
use crate::http::Json;
use crate::live::{Collection, publish_change};
use crate::state::AppState;
use crate::text::deserialize_patch_text;

/// Absent fields are unchanged. Null clears `phone` or `email`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountPatch {
    #[serde(default, deserialize_with = "deserialize_patch_text")]
    #[validate(length(max = MAX_DISPLAY_NAME_LENGTH))]
    #[schema(value_type = Option<String>, nullable = false, max_length = 60)]
    display_name: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_patch_text")]
    #[validate(custom(function = validate_phone_number))]
    #[schema(value_type = Option<String>, pattern = r"^\+[1-9][0-9]{6,14}$")]
    phone: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<String>, format = Email)]
    email: Option<Option<EmailAddress>>,
    #[schema(nullable = false)]
    share_phone: Option<bool>,
    #[schema(nullable = false)]
    share_email: Option<bool>,
    #[schema(nullable = false)]
    language: Option<Language>,
    #[schema(nullable = false)]
    notifications_enabled: Option<bool>,
    #[schema(nullable = false)]
    onboarding_completed: Option<bool>,
}

fn validate_phone_number(phone: &str) -> Result<(), ValidationError> {
    let is_e164 = phone.strip_prefix('+').is_some_and(|digits| {
        (7..=15).contains(&digits.len())
            && !digits.starts_with('0')
            && digits.bytes().all(|byte| byte.is_ascii_digit())
    });
    is_e164.then_some(()).ok_or(ValidationError::new(
        "expected E.164 format, such as +33639981234",
    ))
}

/// Get the account
#[utoipa::path(get, path = "/account", tag = "account",
    responses((status = OK, description = "The account", body = User)))]
pub async fn get_account(State(state): State<AppState>, session: Session) -> ApiResult<Json<User>> {
    Ok(Json(load_user(&state.pool, session.user_id).await?))
}

/// Change contact details and preferences
#[utoipa::path(patch, path = "/account", tag = "account", request_body = AccountPatch,
    responses((status = OK, description = "The updated account", body = User)))]
pub async fn update_account(
    State(state): State<AppState>,
    session: Session,
    Json(patch): Json<AccountPatch>,
) -> ApiResult<Json<User>> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "UPDATE users SET
             display_name = coalesce($2, display_name),
             phone = CASE WHEN $3 THEN $4 ELSE phone END,
             contact_email = CASE WHEN $5 THEN $6 ELSE contact_email END,
             share_phone = coalesce($7, share_phone),
             share_email = coalesce($8, share_email),
             language = coalesce($9, language),
             notifications_enabled = coalesce($10, notifications_enabled),
             onboarding_completed = coalesce($11, onboarding_completed)
         WHERE id = $1",
        session.user_id,
        patch.display_name.map(Option::unwrap_or_default),
        patch.phone.is_some(),
        patch.phone.flatten(),
        patch.email.is_some(),
        patch
            .email
            .iter()
            .flatten()
            .next()
            .map(EmailAddress::as_str),
        patch.share_phone,
        patch.share_email,
        patch.language as Option<Language>,
        patch.notifications_enabled,
        patch.onboarding_completed,
    )
    .execute(&mut *transaction)
    .await?;
    publish_change(&mut *transaction, session.user_id, Collection::Account).await?;
    let user = load_user(&mut *transaction, session.user_id).await?;
    transaction.commit().await?;
    Ok(Json(user))
}
