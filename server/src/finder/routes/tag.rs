//! `/t/{code}`, the URL on the tag.

use axum::extract::State;
use axum::response::{IntoResponse, Redirect, Response};

use super::scan::{render_conversation, submit_form};
use super::{PathParameter, render_page_or_notice};
use crate::finder::conversation::{Conversation, find_conversation};
use crate::finder::item::find_item_without_contacts;
use crate::finder::pages::{ItemPage, Notice, PageKind};
use crate::finder::submission::{PostedForm, save_submission};
use crate::finder::visitor::Visitor;
use crate::state::AppState;
use crate::tags::TagCode;

pub async fn get_tag_page(
    State(state): State<AppState>,
    visitor: Visitor,
    PathParameter(input): PathParameter,
) -> Response {
    // After an error status the browser discards the prefetch, and loads the page when it is opened.
    if visitor.is_prefetch {
        return Notice::Unavailable.render_response(&visitor, None);
    }
    let page = load_tag_page(&state, &visitor, input);
    let response = render_page_or_notice(&visitor, None, page).await;
    (visitor.build_cookie_header(&state.config), response).into_response()
}

pub async fn post_to_tag(
    State(state): State<AppState>,
    visitor: Visitor,
    PathParameter(input): PathParameter,
    form: PostedForm,
) -> Response {
    let page = submit_tag_form(&state, &visitor, input, &form);
    let response = render_page_or_notice(&visitor, Some(&form.fields), page).await;
    (visitor.build_cookie_header(&state.config), response).into_response()
}

async fn load_tag_page(
    state: &AppState,
    visitor: &Visitor,
    input: String,
) -> Result<Response, Notice> {
    state
        .rate_limits
        .finder_loads
        .acquire(visitor.address)
        .map_err(Notice::TooManyLoads)?;
    let Ok(code) = input.parse::<TagCode>() else {
        return limit_code_guessing(state, visitor, input, None);
    };
    if visitor.is_automated {
        let item = find_item_without_contacts(&state.pool, &code).await?;
        let item = limit_code_guessing(state, visitor, input, item)?;
        return Ok(ItemPage::render_without_scan(visitor, &code, &item));
    }
    let conversation = record_scan(state, visitor, code).await?;
    let conversation = limit_code_guessing(state, visitor, input, conversation)?;
    render_conversation(state, visitor, &conversation, PageKind::Tag).await
}

async fn submit_tag_form(
    state: &AppState,
    visitor: &Visitor,
    input: String,
    form: &PostedForm,
) -> Result<Response, Notice> {
    state
        .rate_limits
        .finder_posts
        .acquire(visitor.address)
        .map_err(Notice::TooManyPosts)?;
    let submission = form
        .submission
        .as_ref()
        .map_err(|error| Notice::InvalidForm(*error))?;
    let conversation = match input.parse() {
        Ok(code) => record_scan(state, visitor, code).await?,
        Err(_) => None,
    };
    match limit_code_guessing(state, visitor, input, conversation.as_ref()) {
        Ok(conversation) => submit_form(state, visitor, conversation, form).await,
        Err(Notice::TooManyUnknownCodes(_)) => {
            if let Some(conversation) = &conversation {
                // Showing a refusal would reveal that the tag is registered.
                save_submission(&state.pool, conversation, submission)
                    .await?
                    .ok();
            }
            Ok(Redirect::to(&visitor.build_url("/sent")).into_response())
        }
        Err(notice) => Err(notice),
    }
}

/// Returns `None` for a tag on no item.
async fn record_scan(
    state: &AppState,
    visitor: &Visitor,
    code: TagCode,
) -> Result<Option<Conversation>, Notice> {
    let Some(scan) = state
        .scan_recorder
        .record_scan(code, visitor.browser)
        .await?
    else {
        return Ok(None);
    };
    if !scan.is_new {
        return Ok(find_conversation(&state.pool, scan.token).await?);
    }
    Ok(Some(Conversation {
        token: scan.token,
        owner_id: scan.owner_id,
        item: scan.item,
        has_location: false,
        is_closed: false,
        messages: Vec::new(),
    }))
}

/// Counts an unknown code. Past the limit, known and unknown codes get the same notice.
///
/// It runs after the lookup, because a finder behind a shared address must still reach the owner.
fn limit_code_guessing<T>(
    state: &AppState,
    visitor: &Visitor,
    input: String,
    lookup: Option<T>,
) -> Result<T, Notice> {
    let limiter = &state.rate_limits.unknown_codes;
    let allowance = match lookup {
        Some(_) => limiter.check(visitor.address),
        None => limiter.acquire(visitor.address),
    };
    allowance.map_err(Notice::TooManyUnknownCodes)?;
    lookup.ok_or(Notice::UnknownTag(input))
}
