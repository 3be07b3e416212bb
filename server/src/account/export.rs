//! The export of an account's data. Scans are unbounded, so they are streamed page by page.

use axum::body::Body;
use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use chrono::{DateTime, Utc};
use futures_util::{StreamExt, stream};
use serde::Serialize;
use serde_json::json;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{User, load_user};
use crate::auth::Session;
use crate::error::{ApiResult, ErrorBody};
use crate::flights::{Flight, list_flights};
use crate::items::{Item, list_items};
use crate::messages::{Message, list_messages};
use crate::scans::{Scan, ScanCursor, ScanFilter, list_scans};
use crate::state::AppState;
use crate::tracker::{TrackerState, load_tracker_state};

const FORMAT_VERSION: u32 = 1;
const SCAN_PAGE_SIZE: i64 = 200;

/// Closes the `scans` array and the document.
const DOCUMENT_END: &str = "]}";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountExport {
    format_version: u32,
    exported_at: DateTime<Utc>,
    user: User,
    /// With their claims. Photos are referenced by `photoUrl`.
    items: Vec<Item>,
    tracker: TrackerState,
    flights: Vec<Flight>,
    // Must stay the last field: the streamed scans are appended to it.
    /// Newest first.
    scans: Vec<ExportedScan>,
}

#[derive(Serialize, ToSchema)]
struct ExportedScan {
    #[serde(flatten)]
    scan: Scan,
    messages: Vec<Message>,
}

/// Export all of the account's data
#[utoipa::path(get, path = "/account/export", tag = "account",
    responses(
        (status = OK, description = "The account's data", body = AccountExport),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ))]
pub async fn export_account(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<impl IntoResponse> {
    let (pool, user_id) = (state.pool.clone(), session.user_id);
    state.rate_limits.exports.acquire(user_id)?;
    let export = AccountExport {
        format_version: FORMAT_VERSION,
        exported_at: Utc::now(),
        user: load_user(&pool, user_id).await?,
        items: list_items(&pool, user_id).await?,
        tracker: load_tracker_state(&pool, user_id).await?,
        flights: list_flights(&pool, user_id).await?,
        scans: Vec::new(),
    };
    let mut document_start = serde_json::to_string(&export).map_err(anyhow::Error::from)?;
    document_start.truncate(document_start.len() - DOCUMENT_END.len());

    // A database error aborts the response, so a client never receives a partial export as valid.
    let scan_pages = stream::try_unfold(None, move |cursor| {
        render_scan_page(pool.clone(), user_id, cursor)
    });
    let chunks = stream::iter([Ok(document_start)])
        .chain(scan_pages)
        .chain(stream::iter([Ok(DOCUMENT_END.to_owned())]));
    Ok((
        [(header::CONTENT_TYPE, "application/json")],
        Body::from_stream(chunks),
    ))
}

/// Returns the JSON array elements that follow `cursor` and the next cursor, or `None` at the end.
async fn render_scan_page(
    pool: PgPool,
    owner_id: Uuid,
    cursor: Option<ScanCursor>,
) -> sqlx::Result<Option<(String, Option<ScanCursor>)>> {
    let filter = ScanFilter {
        cursor,
        limit: Some(SCAN_PAGE_SIZE),
        ..ScanFilter::default()
    };
    let scans = list_scans(&pool, owner_id, filter).await?;
    let Some(next_cursor) = scans.last().map(|scan| ScanCursor {
        scanned_at: scan.at,
        id: scan.id,
    }) else {
        return Ok(None);
    };

    let mut elements = Vec::new();
    for scan in scans {
        let messages = match scan.last_message_at {
            Some(_) => list_messages(&pool, scan.id).await?,
            None => Vec::new(),
        };
        elements.push(json!(ExportedScan { scan, messages }).to_string());
    }
    let separator = if cursor.is_some() { "," } else { "" };
    Ok(Some((
        format!("{separator}{}", elements.join(",")),
        Some(next_cursor),
    )))
}
