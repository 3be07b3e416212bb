use axum::extract::State;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::TagCode;
use crate::account::lock_account;
use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::{ClientAddress, Json, Path};
use crate::items::{Item, commit_item_change, lock_item};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TagLink {
    /// Case, spaces and dashes are ignored.
    #[schema(value_type = String, example = "AAA-3F9C")]
    tag_code: TagCode,
}

/// Link a tag to an item
///
/// Moves the tag if it is on another of the account's items, and releases the item's previous tag.
#[utoipa::path(put, path = "/items/{id}/tag", tag = "tags", request_body = TagLink,
    responses(
        (status = OK, description = "The updated item", body = Item),
        (status = CONFLICT, description = "`tag_claimed`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ))]
pub async fn link_tag(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    address: ClientAddress,
    Path(id): Path<Uuid>,
    Json(TagLink { tag_code }): Json<TagLink>,
) -> ApiResult<Json<Item>> {
    state.rate_limits.tag_links_by_account.acquire(user_id)?;
    state.rate_limits.tag_links_by_address.acquire(address)?;

    let mut transaction = state.pool.begin().await?;
    // Two of the owner's requests that swap tags between items would otherwise deadlock.
    lock_account(&mut transaction, user_id).await?;
    lock_item(&mut transaction, user_id, id).await?;
    claim_tag(&mut transaction, user_id, id, &tag_code).await?;
    sqlx::query!(
        "DELETE FROM tags WHERE item_id = $1 AND code <> $2",
        id,
        tag_code.as_str()
    )
    .execute(&mut *transaction)
    .await?;
    Ok(Json(commit_item_change(transaction, user_id, id).await?))
}

/// The primary key decides between accounts that claim `code` concurrently.
async fn claim_tag(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    item_id: Uuid,
    code: &TagCode,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO tags (code, item_id) VALUES ($1, $2)
         ON CONFLICT (code) DO UPDATE SET item_id = $2
         WHERE (SELECT owner_id FROM items WHERE id = tags.item_id) = $3
         RETURNING code",
        code.as_str(),
        item_id,
        owner_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| {
        ApiError::new(ErrorCode::TagClaimed, "tagCode belongs to another account")
            .with_field("tagCode")
    })?;
    Ok(())
}

/// Release an item's tag
#[utoipa::path(delete, path = "/items/{id}/tag", tag = "tags",
    responses((status = OK, description = "The updated item", body = Item)))]
pub async fn unlink_tag(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Item>> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, user_id, id).await?;
    sqlx::query!("DELETE FROM tags WHERE item_id = $1", id)
        .execute(&mut *transaction)
        .await?;
    Ok(Json(commit_item_change(transaction, user_id, id).await?))
}
