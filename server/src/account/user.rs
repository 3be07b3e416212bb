use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

pub const MAX_DISPLAY_NAME_LENGTH: u64 = 60;

/// The language of the app and of the owner's notifications.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "language", rename_all = "lowercase")]
pub enum Language {
    #[default]
    En,
    Fr,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub display_name: String,
    /// The contact phone number, in E.164 format.
    #[schema(required)]
    pub phone: Option<String>,
    /// The contact email address, which is independent of `signInEmail`.
    #[schema(required)]
    pub email: Option<String>,
    pub share_phone: bool,
    pub share_email: bool,
    pub language: Language,
    pub push_tokens: Vec<String>,
    pub created_at: DateTime<Utc>,
    /// Null for an account that signs in with Apple.
    #[schema(required)]
    pub sign_in_email: Option<String>,
    pub notifications_enabled: bool,
    /// The confirmed address that receives scan alerts.
    #[schema(required)]
    pub alert_email: Option<String>,
    pub onboarding_completed: bool,
}

pub async fn load_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, display_name, phone, contact_email AS email, share_phone, share_email,
                  language AS "language: Language", created_at, sign_in_email,
                  notifications_enabled, alert_email, onboarding_completed,
                  ARRAY(SELECT token FROM push_tokens
                        JOIN sessions ON sessions.id = push_tokens.session_id
                        WHERE sessions.user_id = users.id ORDER BY token) AS "push_tokens!"
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(executor)
    .await
}
