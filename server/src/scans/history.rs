use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::Scan;
use super::cursor::ScanCursor;
use super::queries::{ScanFilter, list_scans, load_scan};
use crate::auth::Session;
use crate::error::ApiResult;
use crate::http::{Json, Path, Query};
use crate::state::AppState;

const DEFAULT_PAGE_SIZE: u32 = 50;

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ScanParameters {
    item_id: Option<Uuid>,
    created_after: Option<DateTime<Utc>>,
    has_location: Option<bool>,
    has_unread: Option<bool>,
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    cursor: Option<ScanCursor>,
    #[validate(range(min = 1, max = 500))]
    #[param(minimum = 1, maximum = 500, default = 50)]
    limit: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScanPage {
    scans: Vec<Scan>,
    /// Null on the last page.
    #[schema(required, value_type = Option<String>)]
    next_cursor: Option<ScanCursor>,
}

/// List the account's scans
#[utoipa::path(get, path = "/scans", tag = "scans", params(ScanParameters),
    responses((status = OK, description = "One page, newest first", body = ScanPage)))]
pub async fn get_scans(
    State(state): State<AppState>,
    session: Session,
    Query(parameters): Query<ScanParameters>,
) -> ApiResult<Json<ScanPage>> {
    let page_size = parameters.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let filter = ScanFilter {
        scan_id: None,
        item_id: parameters.item_id,
        created_after: parameters.created_after,
        has_location: parameters.has_location,
        has_unread: parameters.has_unread,
        cursor: parameters.cursor,
        // The extra row shows whether there is a next page.
        limit: Some(i64::from(page_size) + 1),
    };
    let mut scans = list_scans(&state.pool, session.user_id, filter).await?;

    let has_next_page = scans.len() > page_size as usize;
    scans.truncate(page_size as usize);
    let next_cursor = scans
        .last()
        .filter(|_| has_next_page)
        .map(|scan| ScanCursor {
            scanned_at: scan.at,
            id: scan.id,
        });
    Ok(Json(ScanPage { scans, next_cursor }))
}

/// Get a scan
#[utoipa::path(get, path = "/scans/{id}", tag = "scans",
    responses((status = OK, description = "The scan", body = Scan)))]
pub async fn get_scan(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Scan>> {
    Ok(Json(load_scan(&state.pool, session.user_id, id).await?))
}
