//! The multipart body of an upload.

use axum::body::Bytes;
use axum::extract::multipart::{Field, MultipartError};
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::MAX_BODY_BYTES;

const MAX_PHOTO_BYTES: usize = 10_000_000;
/// Leaves room for the multipart framing and `photoId`.
pub const MAX_FORM_BYTES: usize = MAX_PHOTO_BYTES + MAX_BODY_BYTES;

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct PhotoUpload {
    pub photo_id: Uuid,
    /// JPEG, PNG or WebP, up to 10 MB and 50 megapixels.
    #[schema(value_type = String, format = Binary)]
    pub file: Bytes,
}

impl PhotoUpload {
    pub async fn read_from_request(request: Request) -> ApiResult<Self> {
        let mut multipart = Multipart::from_request(request, &())
            .await
            .map_err(|rejection| ApiError::new(ErrorCode::InvalidRequest, rejection.body_text()))?;
        let (mut photo_id, mut file) = (None, None);
        while let Some(field) = multipart.next_field().await? {
            match field.name() {
                Some("photoId") => photo_id = field.text().await?.parse().ok(),
                Some("file") => file = Some(read_file(field).await?),
                _ => {}
            }
        }
        Ok(Self {
            photo_id: photo_id
                .ok_or_else(|| ApiError::invalid_field("photoId", "photoId must be a UUID"))?,
            file: file.ok_or_else(|| ApiError::invalid_field("file", "file is required"))?,
        })
    }
}

async fn read_file(field: Field<'_>) -> ApiResult<Bytes> {
    let bytes = field.bytes().await?;
    if bytes.len() > MAX_PHOTO_BYTES {
        return Err(create_size_error());
    }
    Ok(bytes)
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => create_size_error(),
            _ => Self::new(ErrorCode::InvalidRequest, error.body_text()),
        }
    }
}

fn create_size_error() -> ApiError {
    ApiError::new(
        ErrorCode::PayloadTooLarge,
        format!("file exceeds {MAX_PHOTO_BYTES} bytes"),
    )
}
