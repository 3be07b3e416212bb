use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::{Item, list_items};
use crate::auth::Session;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct ItemList {
    items: Vec<Item>,
}

/// List the account's items
#[utoipa::path(get, path = "/items", tag = "items",
    responses((status = OK, description = "Every item, oldest first", body = ItemList)))]
pub async fn get_items(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<ItemList>> {
    let items = list_items(&state.pool, session.user_id).await?;
    Ok(Json(ItemList { items }))
}
