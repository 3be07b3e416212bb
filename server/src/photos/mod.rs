//! Private item photos.

mod deletion;
mod directory_store;
mod download;
mod encoder;
mod form;
mod s3_store;
mod store;
mod upload;

use std::sync::Arc;

use axum::extract::DefaultBodyLimit;
pub use deletion::{delete_unreferenced_photo, enqueue_owner_photo_deletions, remove_item_photo};
pub use directory_store::DirectoryPhotoStore;
pub use download::get_photo_url;
pub use encoder::PhotoEncoder;
pub use s3_store::S3PhotoStore;
pub use store::PhotoStore;
pub use upload::MAX_CONCURRENT_UPLOADS;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::config::Environment;
use crate::error::{ApiError, ErrorCode};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload::upload_photo, deletion::delete_photo))
        .layer(DefaultBodyLimit::max(form::MAX_FORM_BYTES))
        .routes(routes!(download::download_photo))
}

/// Uses S3 when `S3_BUCKET` is set, and `PHOTO_DIRECTORY` otherwise.
pub fn create_photo_store(environment: &Environment) -> anyhow::Result<Arc<dyn PhotoStore>> {
    Ok(match S3PhotoStore::from_environment(environment)? {
        Some(store) => Arc::new(store),
        None => Arc::new(DirectoryPhotoStore::from_environment(environment)?),
    })
}

fn convert_store_error(error: anyhow::Error) -> ApiError {
    tracing::warn!("photo store failed: {error:#}");
    ApiError::new(
        ErrorCode::ServiceUnavailable,
        "the photo store is unavailable",
    )
}
