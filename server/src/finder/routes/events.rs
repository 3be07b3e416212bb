//! `/s/{token}/events`: the conversation as server-sent events.

use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use axum::Extension;
use axum::extract::State;
use axum::response::sse::{Event, KeepAlive, Sse};
use axum::response::{IntoResponse, Response};
use futures_util::{Stream, StreamExt, stream};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use super::scan::load_conversation;
use super::{PathParameter, render_page_or_notice};
use crate::finder::conversation::{Conversation, find_conversation};
use crate::finder::pages::{Notice, render_message};
use crate::finder::scan_token::ScanToken;
use crate::finder::visitor::Visitor;
use crate::localisation::Locale;
use crate::state::AppState;

/// The browser then reconnects. With the rate limit, this bounds the streams of one address.
const MAX_STREAM_DURATION: Duration = Duration::from_secs(5 * 60);

/// Sends each message as HTML, with its index as the event id, then `closed` if that happens.
pub async fn stream_conversation(
    State(state): State<AppState>,
    Extension(permits): Extension<Arc<Semaphore>>,
    visitor: Visitor,
    PathParameter(token): PathParameter,
) -> Response {
    let response = async {
        state
            .rate_limits
            .finder_streams
            .acquire(visitor.address)
            .map_err(Notice::TooManyLoads)?;
        let permit = permits
            .try_acquire_owned()
            .map_err(|_| Notice::Unavailable)?;
        let token = load_conversation(&state, &token).await?.token;
        let cursor = Cursor {
            state,
            token,
            locale: visitor.locale,
            sent_count: 0,
            _permit: permit,
        };
        Ok(Sse::new(create_event_stream(cursor))
            .keep_alive(KeepAlive::default())
            .into_response())
    };
    render_page_or_notice(&visitor, None, response).await
}

struct Cursor {
    state: AppState,
    token: ScanToken,
    locale: Locale,
    sent_count: usize,
    _permit: OwnedSemaphorePermit,
}

impl Cursor {
    /// `conversation` is `None` when the scan was deleted.
    fn take_new_events(&mut self, conversation: Option<Conversation>) -> Vec<Event> {
        let (messages, is_closed) = conversation.map_or((Vec::new(), true), |conversation| {
            (conversation.messages, conversation.is_closed)
        });
        let unsent_messages = messages.iter().enumerate().skip(self.sent_count);
        let mut events: Vec<_> = unsent_messages
            .map(|(index, message)| {
                Event::default()
                    .id(index.to_string())
                    .data(render_message(self.locale, message))
            })
            .collect();
        self.sent_count = messages.len();
        if is_closed {
            // A browser drops an event that has no data.
            events.push(Event::default().event("closed").data("closed"));
        }
        events
    }
}

/// Ends on a database error, after which the browser reconnects.
fn create_event_stream(cursor: Cursor) -> impl Stream<Item = Result<Event, Infallible>> {
    // The first read follows the subscription, so that no message falls between the two.
    let changes = cursor
        .state
        .live
        .subscribe_to_scan(cursor.token.scan_id)
        .map(drop);
    let triggers = stream::iter([()]).chain(changes).boxed();
    stream::unfold((cursor, triggers), async |(mut cursor, mut triggers)| {
        triggers.next().await?;
        let conversation = find_conversation(&cursor.state.pool, cursor.token)
            .await
            .ok()?;
        Some((
            stream::iter(cursor.take_new_events(conversation)),
            (cursor, triggers),
        ))
    })
    .flatten()
    .map(Ok)
    .take_until(tokio::time::sleep(MAX_STREAM_DURATION))
}
