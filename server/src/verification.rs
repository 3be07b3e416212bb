//! Single-use, expiring, attempt-limited codes that prove access to a mailbox.

use anyhow::Context;
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use sqlx::PgTransaction;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::account::{EmailAddress, Language};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ClientAddress;
use crate::identifier::normalize_identifier;
use crate::jobs::{self, Job};
use crate::localisation::Locale;
use crate::mail::Mail;
use crate::state::AppState;

const LIFETIME_MINUTES: i32 = 30;
const MAX_ATTEMPT_COUNT: i32 = 5;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "verification_purpose", rename_all = "snake_case")]
pub enum Purpose {
    PasswordReset,
    AlertEmail,
}

/// Six digits. Spaces and dashes are ignored.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, pattern = "^[0-9]{6}$")]
pub struct VerificationCode(String);

impl TryFrom<String> for VerificationCode {
    type Error = &'static str;

    fn try_from(input: String) -> Result<Self, Self::Error> {
        let code = normalize_identifier(&input);
        let is_valid = code.len() == 6 && code.bytes().all(|byte| byte.is_ascii_digit());
        is_valid
            .then_some(Self(code))
            .ok_or("code must have 6 digits")
    }
}

impl VerificationCode {
    fn generate() -> Self {
        Self(format!("{:06}", rand::random_range(0..1_000_000)))
    }

    /// Includes the session secret, because an unkeyed hash of six digits is trivial to reverse.
    fn compute_hash(&self, state: &AppState) -> Vec<u8> {
        Sha256::new()
            .chain_update(&self.0)
            .chain_update(&state.config.session_secret)
            .finalize()
            .to_vec()
    }
}

/// A correct code. It is consumed when the caller commits `transaction`.
pub struct Redemption {
    pub transaction: PgTransaction<'static>,
    pub email: String,
}

/// Checks that mail is configured and counts the request against the rate limits.
pub fn authorize_code_request(
    state: &AppState,
    address: ClientAddress,
    recipient: &EmailAddress,
) -> ApiResult<()> {
    if state.adapters.mailer.is_none() {
        return Err(ApiError::new(
            ErrorCode::MailUnavailable,
            "mail is not configured",
        ));
    }
    state.rate_limits.codes_by_address.acquire(address)?;
    state.rate_limits.codes_by_recipient.acquire(recipient)
}

/// Invalidates any earlier code and enqueues the job that sends a new one.
pub async fn request_code(
    state: &AppState,
    user_id: Uuid,
    purpose: Purpose,
    email: &EmailAddress,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "INSERT INTO verification_codes (user_id, purpose, email, expires_at)
         VALUES ($1, $2, $3, now() + make_interval(mins => $4))
         ON CONFLICT (user_id, purpose) DO UPDATE
         SET email = $3, expires_at = excluded.expires_at, code_hash = NULL, attempt_count = 0",
        user_id,
        purpose as Purpose,
        email.as_str(),
        LIFETIME_MINUTES,
    )
    .execute(&mut *transaction)
    .await?;
    jobs::enqueue_job(
        &mut transaction,
        Some(user_id),
        Job::SendVerificationCode { user_id, purpose },
    )
    .await?;
    Ok(transaction.commit().await?)
}

/// The mail job. It generates the code, so that the job queue never stores one.
pub async fn send_code(state: &AppState, user_id: Uuid, purpose: Purpose) -> anyhow::Result<()> {
    let mailer = state
        .adapters
        .mailer
        .as_ref()
        .context("SMTP_URL is unset")?;
    let code = VerificationCode::generate();
    let recipient = sqlx::query!(
        r#"UPDATE verification_codes SET code_hash = $3 FROM users
           WHERE user_id = $1 AND purpose = $2 AND expires_at > now() AND users.id = user_id
           RETURNING email, language AS "language: Language""#,
        user_id,
        purpose as Purpose,
        code.compute_hash(state),
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(recipient) = recipient else {
        return Ok(());
    };

    let (subject_id, body_id) = match purpose {
        Purpose::PasswordReset => ("password-reset-subject", "password-reset-body"),
        Purpose::AlertEmail => (
            "alert-email-confirmation-subject",
            "alert-email-confirmation-body",
        ),
    };
    let locale = Locale::from(recipient.language);
    let arguments = [
        ("code", code.0.as_str()),
        ("minutes", &LIFETIME_MINUTES.to_string()),
    ];
    let mail = Mail {
        to: recipient.email,
        subject: locale.get_text(subject_id),
        body: locale.format_text(body_id, &arguments),
    };
    mailer.send_mail(mail).await
}

pub async fn redeem_code(
    state: &AppState,
    user_id: Uuid,
    purpose: Purpose,
    code: &VerificationCode,
) -> ApiResult<Redemption> {
    // Committed before the comparison, so that disconnecting cannot roll an attempt back.
    let attempt = sqlx::query!(
        "UPDATE verification_codes SET attempt_count = attempt_count + 1
         WHERE user_id = $1 AND purpose = $2 AND attempt_count < $3 AND expires_at > now()",
        user_id,
        purpose as Purpose,
        MAX_ATTEMPT_COUNT,
    )
    .execute(&state.pool)
    .await?;
    if attempt.rows_affected() == 0 {
        return Err(create_invalid_code_error());
    }

    let mut transaction = state.pool.begin().await?;
    let email = sqlx::query_scalar!(
        "DELETE FROM verification_codes WHERE user_id = $1 AND purpose = $2 AND code_hash = $3
         RETURNING email",
        user_id,
        purpose as Purpose,
        code.compute_hash(state),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_invalid_code_error)?;
    Ok(Redemption { transaction, email })
}

pub fn create_invalid_code_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidCode,
        "the code is incorrect, expired or already used",
    )
    .with_field("code")
}
