//! axum's extractors with validation and the API's error format.
//!
//! They keep axum's names because utoipa infers request bodies and parameters from them.

use axum::extract::rejection::JsonRejection;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::Value;
use validator::{Validate, ValidationErrors, ValidationErrorsKind};

use super::MAX_BODY_BYTES;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// PostgreSQL cannot store NUL in text.
const NUL_MESSAGE: &str = "text must not contain a NUL character";

/// A validated JSON request body, or a JSON response.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned + Validate, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let axum::Json(fields) =
            axum::Json::<serde_json::Map<String, Value>>::from_request(request, state)
                .await
                .map_err(convert_json_rejection)?;
        if let Some((field, _)) = fields.iter().find(|(_, value)| contains_nul(value)) {
            return Err(ApiError::invalid_field(field, NUL_MESSAGE));
        }
        let body: T =
            serde_path_to_error::deserialize(Value::Object(fields)).map_err(convert_field_error)?;
        body.validate()?;
        Ok(Self(body))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(path) => Ok(Self(path.0)),
            Err(rejection) => Err(ApiError::new(
                ErrorCode::InvalidRequest,
                rejection.body_text(),
            )),
        }
    }
}

/// A validated query string.
pub struct Query<T>(pub T);

impl<T: DeserializeOwned + Validate, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        if parts.uri.query().is_some_and(|query| query.contains("%00")) {
            return Err(ApiError::new(ErrorCode::InvalidRequest, NUL_MESSAGE));
        }
        let axum::extract::Query(query) = axum::extract::Query::<T>::try_from_uri(&parts.uri)
            .map_err(|rejection| ApiError::new(ErrorCode::InvalidRequest, rejection.body_text()))?;
        query.validate()?;
        Ok(Self(query))
    }
}

fn contains_nul(value: &Value) -> bool {
    match value {
        Value::String(text) => text.contains('\0'),
        Value::Array(values) => values.iter().any(contains_nul),
        Value::Object(fields) => fields.values().any(contains_nul),
        _ => false,
    }
}

fn convert_json_rejection(rejection: JsonRejection) -> ApiError {
    if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
        let message = format!("request body exceeds {MAX_BODY_BYTES} bytes");
        return ApiError::new(ErrorCode::PayloadTooLarge, message);
    }
    ApiError::new(ErrorCode::InvalidRequest, rejection.body_text())
}

fn convert_field_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let message = error.inner().to_string();
    // serde reports a missing field at its parent's path and names it only in the message.
    let missing_field = message
        .strip_prefix("missing field `")
        .map(|rest| rest.trim_end_matches('`').to_owned());
    let segments = error
        .path()
        .iter()
        .map(ToString::to_string)
        .chain(missing_field);
    ApiError::invalid_field(segments.collect::<Vec<_>>().join("."), message)
}

/// Reports one invalid field: the first in alphabetical order, so that the result is stable.
impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let Some((name, kind)) = errors
            .into_errors()
            .into_iter()
            .min_by(|a, b| a.0.cmp(&b.0))
        else {
            return Self::new(ErrorCode::ValidationFailed, "request is invalid");
        };
        let field = convert_to_camel_case(&name);
        match kind {
            ValidationErrorsKind::Field(errors) => {
                let rules: Vec<_> = errors.iter().map(describe_rule).collect();
                Self::invalid_field(&field, format!("{field} is invalid: {}", rules.join("; ")))
            }
            ValidationErrorsKind::Struct(nested) => {
                let error = Self::from(*nested);
                let path = format!("{field}.{}", error.field.as_deref().unwrap_or_default());
                error.with_field(path)
            }
            ValidationErrorsKind::List(_) => {
                Self::invalid_field(&field, format!("{field} has an invalid element"))
            }
        }
    }
}

/// Names the rule and its limits. The value is omitted because it may be a password.
fn describe_rule(error: &validator::ValidationError) -> String {
    let limits = ["min", "max", "equal"]
        .into_iter()
        .filter_map(|name| Some(format!(", {name} {}", error.params.get(name)?)));
    let rule = error.message.as_ref().unwrap_or(&error.code);
    format!("{rule}{}", limits.collect::<String>())
}

fn convert_to_camel_case(snake_case: &str) -> String {
    let mut words = snake_case.split('_');
    let mut camel_case = words.next().unwrap_or_default().to_owned();
    for word in words {
        let mut characters = word.chars();
        camel_case.extend(characters.next().map(|first| first.to_ascii_uppercase()));
        camel_case.extend(characters);
    }
    camel_case
}
