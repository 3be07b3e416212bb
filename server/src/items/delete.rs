use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::lock_item;
use crate::auth::Session;
use crate::error::ApiResult;
use crate::http::Path;
use crate::live::{Collection, publish_change};
use crate::photos::remove_item_photo;
use crate::state::AppState;

/// Delete an item
///
/// Releases its tag, and deletes its photo, scans, claim, flight links and tracker assignments.
#[utoipa::path(delete, path = "/items/{id}", tag = "items",
    responses((status = NO_CONTENT, description = "The item is deleted")))]
pub async fn delete_item(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, user_id, id).await?;
    remove_item_photo(&mut transaction, id).await?;
    sqlx::query!("DELETE FROM items WHERE id = $1", id)
        .execute(&mut *transaction)
        .await?;
    for collection in [
        Collection::Items,
        Collection::Scans,
        Collection::Flights,
        Collection::Tracker,
    ] {
        publish_change(&mut *transaction, user_id, collection).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
