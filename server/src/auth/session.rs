//! Sessions. A signed token names a session row, and the row decides validity and expiry.

use axum::extract::FromRequestParts;
use axum::http::HeaderMap;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::account::{User, load_user};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const IDLE_LIFETIME: TimeDelta = TimeDelta::days(180);

/// `last_used_at` is written at most this often, so that most requests cause no write.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::hours(1);

/// The token's claims. As a handler argument, it requires a valid session.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct Session {
    #[serde(rename = "sid")]
    pub id: Uuid,
    #[serde(rename = "sub")]
    pub user_id: Uuid,
}

#[derive(Serialize, ToSchema)]
pub struct AuthSession {
    /// The bearer token for subsequent requests.
    token: String,
    user: User,
}

pub struct SessionKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl SessionKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    fn encode_token(&self, session: Session) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &session,
            &self.encoding_key,
        )?)
    }

    /// Verifies the signature only. The session may be expired or revoked.
    pub(super) fn decode_token(&self, token: &str) -> ApiResult<Session> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims)
            .map_err(|_| ApiError::new(ErrorCode::Unauthorized, "the bearer token is invalid"))
    }
}

pub(super) async fn create_session(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<AuthSession> {
    let session = Session {
        id: Uuid::new_v4(),
        user_id,
    };
    sqlx::query!(
        "INSERT INTO sessions (id, user_id) VALUES ($1, $2)",
        session.id,
        user_id
    )
    .execute(&mut *connection)
    .await?;
    Ok(AuthSession {
        token: state.session_keys.encode_token(session)?,
        user: load_user(connection, user_id).await?,
    })
}

/// Returns the session that `token` names, and extends its lifetime.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<Session> {
    let session = state.session_keys.decode_token(token)?;
    let last_used_at = sqlx::query_scalar!(
        r#"SELECT (SELECT last_used_at FROM sessions WHERE id = $1 AND user_id = users.id)
           FROM users WHERE id = $2"#,
        session.id,
        session.user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::new(
        ErrorCode::AccountDeleted,
        "the account is deleted",
    ))?
    .ok_or(ApiError::new(
        ErrorCode::Unauthorized,
        "the session is revoked",
    ))?;

    let idle_time = Utc::now() - last_used_at;
    if idle_time > IDLE_LIFETIME {
        return Err(ApiError::new(
            ErrorCode::SessionExpired,
            "the session is expired",
        ));
    }
    if idle_time > RENEWAL_INTERVAL {
        sqlx::query!(
            "UPDATE sessions SET last_used_at = now() WHERE id = $1",
            session.id
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(session)
}

pub(super) fn get_bearer_token(headers: &HeaderMap) -> ApiResult<Bearer> {
    headers
        .typed_get::<Authorization<Bearer>>()
        .map(|authorization| authorization.0)
        .ok_or(ApiError::new(
            ErrorCode::Unauthorized,
            "a bearer token is required",
        ))
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        authenticate_token(state, get_bearer_token(&parts.headers)?.token()).await
    }
}
