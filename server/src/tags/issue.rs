use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::TagCode;
use crate::auth::Session;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IssuedTagCode {
    tag_code: String,
    /// The finder page's URL, to write to an NFC sticker or to print as a QR code.
    url: String,
}

/// Issue an unused tag code
///
/// The code is not reserved: linking it to an item claims it.
#[utoipa::path(post, path = "/tag-codes", tag = "tags",
    responses((status = CREATED, description = "A random code", body = IssuedTagCode)))]
pub async fn issue_tag_code(
    State(state): State<AppState>,
    _session: Session,
) -> ApiResult<(StatusCode, Json<IssuedTagCode>)> {
    let code = generate_unused_code(&state.pool).await?;
    let issued = IssuedTagCode {
        tag_code: code.to_string(),
        url: format!("{}/t/{code}", state.config.get_public_origin()),
    };
    Ok((StatusCode::CREATED, Json(issued)))
}

async fn generate_unused_code(pool: &PgPool) -> sqlx::Result<TagCode> {
    loop {
        let code = TagCode::generate_random();
        let claimed_tag = sqlx::query!("SELECT code FROM tags WHERE code = $1", code.as_str())
            .fetch_optional(pool)
            .await?;
        if claimed_tag.is_none() {
            return Ok(code);
        }
    }
}
