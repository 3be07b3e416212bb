//! The API's single error type and its JSON representation.

use std::borrow::Cow;
use std::time::Duration;

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// A stable identifier that clients translate.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    ValidationFailed,
    Unauthorized,
    SessionExpired,
    AccountDeleted,
    InvalidCredentials,
    InvalidAppleToken,
    WrongPassword,
    NotFound,
    FlightNotFound,
    MethodNotAllowed,
    RequestTimeout,
    AccountExists,
    TagClaimed,
    Superseded,
    ConversationClosed,
    IdConflict,
    PayloadTooLarge,
    InvalidCode,
    InvalidImage,
    ImageTooLarge,
    ItemLimitReached,
    FlightLimitReached,
    MessageLimitReached,
    RateLimited,
    InternalError,
    ServiceUnavailable,
    FlightSourceUnavailable,
    MailUnavailable,
    AppleSignInUnavailable,
}

impl ErrorCode {
    pub fn get_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidRequest => StatusCode::BAD_REQUEST,
            Unauthorized | SessionExpired | AccountDeleted | InvalidCredentials
            | InvalidAppleToken => StatusCode::UNAUTHORIZED,
            WrongPassword => StatusCode::FORBIDDEN,
            NotFound | FlightNotFound => StatusCode::NOT_FOUND,
            MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            AccountExists | TagClaimed | Superseded | ConversationClosed | IdConflict => {
                StatusCode::CONFLICT
            }
            PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            ValidationFailed | InvalidCode | InvalidImage | ImageTooLarge | ItemLimitReached
            | FlightLimitReached | MessageLimitReached => StatusCode::UNPROCESSABLE_ENTITY,
            RateLimited => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            ServiceUnavailable
            | FlightSourceUnavailable
            | MailUnavailable
            | AppleSignInUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// Technical English for developers. Clients show their own text for `code`.
    pub message: String,
    /// The request field that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<String>,
}

#[derive(Clone, Debug, thiserror::Error)]
#[error("{code:?}: {message}")]
pub struct ApiError {
    pub code: ErrorCode,
    pub message: Cow<'static, str>,
    pub field: Option<String>,
    pub retry_after: Option<Duration>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<Cow<'static, str>>) -> Self {
        Self {
            code,
            message: message.into(),
            field: None,
            retry_after: None,
        }
    }

    /// `field` is the camelCase name in the request.
    pub fn invalid_field(field: impl Into<String>, message: impl Into<Cow<'static, str>>) -> Self {
        Self::new(ErrorCode::ValidationFailed, message).with_field(field)
    }

    /// Also the response for another account's resource, so that ids cannot be probed.
    pub fn not_found(resource: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource} not found"))
    }

    /// For a client-generated `id` that is in use and does not indicate a replay.
    pub fn id_conflict(resource: &str) -> Self {
        Self::new(
            ErrorCode::IdConflict,
            format!("id belongs to another {resource}"),
        )
        .with_field("id")
    }

    pub fn with_field(self, field: impl Into<String>) -> Self {
        Self {
            field: Some(field.into()),
            ..self
        }
    }

    /// The value of `Retry-After`, rounded up so that the window has ended by then.
    pub fn get_retry_seconds(&self) -> Option<u64> {
        self.retry_after.map(|delay| delay.as_secs() + 1)
    }

    fn internal() -> Self {
        Self::new(ErrorCode::InternalError, "internal server error")
    }

    pub fn database_unavailable() -> Self {
        Self::new(ErrorCode::ServiceUnavailable, "the database is unavailable")
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self
            .get_retry_seconds()
            .map(|seconds| [(header::RETRY_AFTER, seconds)]);
        let status = self.code.get_status();
        let challenge =
            (status == StatusCode::UNAUTHORIZED).then_some([(header::WWW_AUTHENTICATE, "Bearer")]);
        let body = ErrorBody {
            code: self.code,
            message: self.message.into_owned(),
            field: self.field,
        };
        (status, retry_after, challenge, Json(body)).into_response()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        use sqlx::Error::*;
        match &error {
            Database(cause) => convert_database_error(cause.as_ref()),
            RowNotFound => Self::not_found("resource"),
            Io(_) | Tls(_) | Protocol(_) | PoolTimedOut | PoolClosed | WorkerCrashed => {
                tracing::warn!(%error, "database unavailable");
                Self::database_unavailable()
            }
            _ => {
                tracing::error!(%error, "query failed");
                Self::internal()
            }
        }
    }
}

/// Logs the SQLSTATE but not PostgreSQL's message, which can quote a user's values.
fn convert_database_error(error: &dyn sqlx::error::DatabaseError) -> ApiError {
    let sqlstate = error.code().unwrap_or_default();
    if error.is_foreign_key_violation() {
        // The referenced row was deleted by a concurrent request.
        return ApiError::not_found("referenced resource");
    }
    match sqlstate.get(..2) {
        // Data exception, such as a timestamp outside PostgreSQL's range.
        Some("22") => ApiError::new(ErrorCode::ValidationFailed, "a value is out of range"),
        // Connection, rollback, resource and operator-intervention errors: a retry can succeed.
        Some("08" | "40" | "53" | "57") => {
            tracing::warn!(%sqlstate, "database unavailable");
            ApiError::database_unavailable()
        }
        _ => {
            tracing::error!(%sqlstate, constraint = error.constraint(), "query failed");
            ApiError::internal()
        }
    }
}

/// The cause is logged, so its message must hold no personal content.
impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        match error.downcast::<sqlx::Error>() {
            Ok(database_error) => database_error.into(),
            Err(error) => {
                tracing::error!("request failed: {error:#}");
                Self::internal()
            }
        }
    }
}
