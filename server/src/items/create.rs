use axum::extract::State;
use axum::http::StatusCode;

use super::requests::NewItem;
use super::{Item, commit_item_change, load_item};
use crate::account::lock_account;
use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::Json;
use crate::state::AppState;

const MAX_ITEMS_PER_ACCOUNT: i64 = 500;

/// Create an item
#[utoipa::path(post, path = "/items", tag = "items", request_body = NewItem,
    responses(
        (status = CREATED, description = "The new item", body = Item),
        (status = OK, description = "A replay: the item as it is now", body = Item),
        (status = CONFLICT, description = "`id_conflict`", body = ErrorBody),
        (status = UNPROCESSABLE_ENTITY, description = "`validation_failed` or `item_limit_reached`", body = ErrorBody),
    ))]
pub async fn create_item(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Json(request): Json<NewItem>,
) -> ApiResult<(StatusCode, Json<Item>)> {
    let mut transaction = state.pool.begin().await?;
    lock_account(&mut transaction, user_id).await?;
    let existing = sqlx::query!(
        r#"SELECT count(*) AS "item_count!", coalesce(bool_or(id = $2), false) AS "is_replay!"
           FROM items WHERE owner_id = $1"#,
        user_id,
        request.id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if existing.is_replay {
        let item = load_item(&mut *transaction, user_id, request.id).await?;
        return Ok((StatusCode::OK, Json(item)));
    }
    if existing.item_count >= MAX_ITEMS_PER_ACCOUNT {
        let message = format!("account has reached its limit of {MAX_ITEMS_PER_ACCOUNT} items");
        return Err(ApiError::new(ErrorCode::ItemLimitReached, message));
    }

    sqlx::query!(
        "INSERT INTO items (id, owner_id, name, item_type, colour, receipt_number)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING RETURNING id",
        request.id,
        user_id,
        request.name,
        request.item_type as _,
        request.colour as _,
        request.receipt_number as _,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::id_conflict("item"))?;
    let item = commit_item_change(transaction, user_id, request.id).await?;
    Ok((StatusCode::CREATED, Json(item)))
}
