use axum::extract::State;
use uuid::Uuid;

use super::requests::ItemPatch;
use super::{Item, commit_item_change, lock_item};
use crate::auth::Session;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::state::AppState;

/// Change an item's fields
#[utoipa::path(patch, path = "/items/{id}", tag = "items", request_body = ItemPatch,
    responses((status = OK, description = "The updated item", body = Item)))]
pub async fn update_item(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
    Json(patch): Json<ItemPatch>,
) -> ApiResult<Json<Item>> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, user_id, id).await?;
    sqlx::query!(
        "UPDATE items SET
             name = coalesce($2, name),
             item_type = coalesce($3, item_type),
             colour = CASE WHEN $4 THEN $5 ELSE colour END,
             receipt_number = CASE WHEN $6 THEN $7 ELSE receipt_number END,
             brand = CASE WHEN $8 THEN $9 ELSE brand END,
             contents = CASE WHEN $10 THEN $11 ELSE contents END,
             lost_note = CASE WHEN $12 THEN $13 ELSE lost_note END,
             last_known_location = CASE WHEN $14 THEN $15 ELSE last_known_location END
         WHERE id = $1",
        id,
        patch.name,
        patch.item_type as _,
        patch.colour.is_some(),
        patch.colour.flatten() as _,
        patch.receipt_number.is_some(),
        patch.receipt_number.flatten() as _,
        patch.brand.is_some(),
        patch.brand.flatten(),
        patch.contents.is_some(),
        patch.contents.flatten(),
        patch.lost_note.is_some(),
        patch.lost_note.flatten(),
        patch.last_known_location.is_some(),
        patch.last_known_location.flatten(),
    )
    .execute(&mut *transaction)
    .await?;
    Ok(Json(commit_item_change(transaction, user_id, id).await?))
}
