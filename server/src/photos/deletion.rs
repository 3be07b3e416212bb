//! Retried jobs delete stored photos, so that a store outage never blocks a request.
//! The jobs name no account, because they must outlive it.

use axum::extract::State;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::auth::Session;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::items::{Item, commit_item_change, lock_item};
use crate::jobs::{Job, enqueue_job};
use crate::state::AppState;

/// Remove an item's photo
#[utoipa::path(delete, path = "/items/{id}/photo", tag = "photos",
    responses((status = OK, description = "The updated item", body = Item)))]
pub async fn delete_photo(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Item>> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, user_id, id).await?;
    remove_item_photo(&mut transaction, id).await?;
    Ok(Json(commit_item_change(transaction, user_id, id).await?))
}

/// Detaches the item's photo, if any, and enqueues its deletion. The caller has locked the item.
pub async fn remove_item_photo(transaction: &mut PgConnection, item_id: Uuid) -> sqlx::Result<()> {
    let photo_key = sqlx::query_scalar!("SELECT photo_key FROM items WHERE id = $1", item_id)
        .fetch_one(&mut *transaction)
        .await?;
    let Some(photo_key) = photo_key else {
        return Ok(());
    };
    sqlx::query!(
        "UPDATE items SET photo_id = NULL, photo_key = NULL WHERE id = $1",
        item_id
    )
    .execute(&mut *transaction)
    .await?;
    enqueue_job(
        transaction,
        None,
        Job::DeleteUnreferencedPhoto { photo_key },
    )
    .await
}

/// Call it in the transaction that deletes the owner, before the deletion.
pub async fn enqueue_owner_photo_deletions(
    transaction: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<()> {
    let photo_keys = sqlx::query_scalar!(
        r#"SELECT photo_key AS "photo_key!" FROM items WHERE owner_id = $1 AND photo_key IS NOT NULL"#,
        owner_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for photo_key in photo_keys {
        enqueue_job(
            transaction,
            None,
            Job::DeleteUnreferencedPhoto { photo_key },
        )
        .await?;
    }
    Ok(())
}

pub async fn delete_unreferenced_photo(state: &AppState, photo_key: Uuid) -> anyhow::Result<()> {
    let referring_item = sqlx::query!("SELECT id FROM items WHERE photo_key = $1", photo_key)
        .fetch_optional(&state.pool)
        .await?;
    if referring_item.is_none() {
        state.adapters.photo_store.delete_photo(photo_key).await?;
    }
    Ok(())
}
