use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::convert_store_error;
use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::http::{API_PREFIX, Path};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct PhotoPath {
    id: Uuid,
    photo_id: Uuid,
}

pub fn get_photo_url(item_id: Uuid, photo_id: Uuid) -> String {
    format!("{API_PREFIX}/items/{item_id}/photos/{photo_id}")
}

/// Download an item's photo
#[utoipa::path(get, path = "/items/{id}/photos/{photoId}", tag = "photos", params(PhotoPath),
    responses((status = OK, description = "The photo", content_type = "image/jpeg")))]
pub async fn download_photo(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<PhotoPath>,
) -> ApiResult<impl IntoResponse> {
    let key = sqlx::query_scalar!(
        r#"SELECT photo_key AS "photo_key!" FROM items WHERE id = $1 AND owner_id = $2 AND photo_id = $3"#,
        path.id,
        session.user_id,
        path.photo_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("photo"))?;
    let jpeg = state
        .adapters
        .photo_store
        .get_photo(key)
        .await
        .map_err(convert_store_error)?;
    let jpeg = jpeg.ok_or_else(|| ApiError::not_found("photo"))?;
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    Ok((headers, jpeg))
}
