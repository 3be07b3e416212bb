//! `/s/{token}`, the finder's link to one scan and its conversation.

use std::collections::HashMap;

use axum::extract::{Query, State};
use axum::response::{IntoResponse, Redirect, Response};

use super::{PathParameter, render_page_or_notice};
use crate::finder::conversation::{Conversation, find_conversation, find_earlier_conversation};
use crate::finder::pages::{ItemPage, Notice, PageKind};
use crate::finder::scan_token::ScanToken;
use crate::finder::submission::{PostedForm, save_submission};
use crate::finder::visitor::Visitor;
use crate::state::AppState;

/// `view=tag` shows the tag's page, without the confirmation.
pub async fn get_scan_page(
    State(state): State<AppState>,
    visitor: Visitor,
    PathParameter(token): PathParameter,
    Query(query): Query<HashMap<String, String>>,
) -> Response {
    let is_tag_view = query.get("view").is_some_and(|view| view == "tag");
    let kind = if is_tag_view {
        PageKind::Tag
    } else {
        PageKind::Confirmation
    };
    let page = async {
        state
            .rate_limits
            .finder_loads
            .acquire(visitor.address)
            .map_err(Notice::TooManyLoads)?;
        let mut conversation = load_conversation(&state, &token).await?;
        // The finder may paste the link into a chat, whose preview crawler then loads it.
        if visitor.is_automated {
            conversation.item = conversation.item.remove_contacts();
            conversation.messages.clear();
        }
        render_conversation(&state, &visitor, &conversation, kind).await
    };
    render_page_or_notice(&visitor, None, page).await
}

pub async fn post_to_scan(
    State(state): State<AppState>,
    visitor: Visitor,
    PathParameter(token): PathParameter,
    form: PostedForm,
) -> Response {
    let page = async {
        state
            .rate_limits
            .finder_posts
            .acquire(visitor.address)
            .map_err(Notice::TooManyPosts)?;
        let conversation = load_conversation(&state, &token).await?;
        submit_form(&state, &visitor, &conversation, &form).await
    };
    render_page_or_notice(&visitor, Some(&form.fields), page).await
}

pub async fn load_conversation(state: &AppState, token: &str) -> Result<Conversation, Notice> {
    let token = ScanToken::parse(token).ok_or(Notice::NotFound)?;
    find_conversation(&state.pool, token)
        .await?
        .ok_or(Notice::NotFound)
}

/// Redirects to the conversation, or shows the form again with the reason for its refusal.
pub async fn submit_form(
    state: &AppState,
    visitor: &Visitor,
    conversation: &Conversation,
    form: &PostedForm,
) -> Result<Response, Notice> {
    let result = match &form.submission {
        Ok(submission) => save_submission(&state.pool, conversation, submission).await?,
        Err(error) => Err(*error),
    };
    match result {
        Ok(()) => {
            let url = visitor.build_url(&format!("/s/{}", conversation.token));
            Ok(Redirect::to(&url).into_response())
        }
        Err(error) => {
            render_conversation(
                state,
                visitor,
                conversation,
                PageKind::Refusal(&form.fields, error),
            )
            .await
        }
    }
}

pub async fn render_conversation(
    state: &AppState,
    visitor: &Visitor,
    conversation: &Conversation,
    kind: PageKind<'_>,
) -> Result<Response, Notice> {
    let scan_id = conversation.token.scan_id;
    let earlier_conversation =
        find_earlier_conversation(&state.pool, visitor.browser, scan_id).await?;
    Ok(ItemPage {
        visitor,
        conversation,
        earlier_conversation,
        kind,
    }
    .render_response())
}
