use std::time::Duration;

use axum::extract::{Request, State};
use uuid::Uuid;

use super::form::PhotoUpload;
use super::{convert_store_error, remove_item_photo};
use crate::auth::Session;
use crate::error::{ApiResult, ErrorBody};
use crate::http::{Json, Path};
use crate::items::{Item, commit_item_change, load_item, lock_item};
use crate::jobs::{Job, enqueue_job_after};
use crate::state::AppState;

/// Each upload in progress holds up to 10 MB.
pub const MAX_CONCURRENT_UPLOADS: usize = 16;

/// Far longer than the request timeout, so the job never runs during its own upload.
const ORPHAN_CHECK_DELAY: Duration = Duration::from_secs(10 * 60);

/// Set an item's photo
///
/// The photo is stored upright as JPEG, at most 2048 pixels a side, without its metadata.
#[utoipa::path(put, path = "/items/{id}/photo", tag = "photos",
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The updated item", body = Item),
        (status = UNPROCESSABLE_ENTITY, description = "`validation_failed`, `invalid_image` or `image_too_large`", body = ErrorBody),
    ))]
pub async fn upload_photo(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
    request: Request,
) -> ApiResult<Json<Item>> {
    // An upload that waits for its permit leaves its body unread, so it uses no memory.
    let _permit = state
        .photo_upload_permits
        .acquire()
        .await
        .map_err(anyhow::Error::from)?;
    let upload = PhotoUpload::read_from_request(request).await?;
    let item = load_item(&state.pool, user_id, id).await?;
    if item.photo_id == Some(upload.photo_id) {
        return Ok(Json(item));
    }
    // The item is locked only after these slow steps, because its scans need the same lock.
    let jpeg = state.photo_encoder.encode_photo(upload.file).await?;
    let photo_key = store_photo(&state, jpeg).await?;

    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, user_id, id).await?;
    remove_item_photo(&mut transaction, id).await?;
    sqlx::query!(
        "UPDATE items SET photo_id = $2, photo_key = $3 WHERE id = $1",
        id,
        upload.photo_id,
        photo_key,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(Json(commit_item_change(transaction, user_id, id).await?))
}

/// Returns the photo's key. If the request then fails, a job deletes the unreferenced photo.
async fn store_photo(state: &AppState, jpeg: Vec<u8>) -> ApiResult<Uuid> {
    let photo_key = Uuid::new_v4();
    let job = Job::DeleteUnreferencedPhoto { photo_key };
    enqueue_job_after(
        &mut *state.pool.acquire().await?,
        None,
        job,
        ORPHAN_CHECK_DELAY,
    )
    .await?;
    state
        .adapters
        .photo_store
        .put_photo(photo_key, jpeg)
        .await
        .map_err(convert_store_error)?;
    Ok(photo_key)
}
