//! The WebSocket through which an open app learns that a collection changed.

use std::pin::pin;
use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::http::StatusCode;
use axum::response::Response;
use futures_util::StreamExt;
use serde::{Deserialize, Serialize};
use tokio::time::{Instant, interval_at, timeout};

use super::{Collection, LiveEvent};
use crate::auth::{Session, authenticate_token};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const MAX_CLIENT_MESSAGE_BYTES: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
/// A client that stops reading is disconnected, so messages never accumulate for it.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const PING_INTERVAL: Duration = Duration::from_secs(25);
const CLOSE_CODE_UNAUTHORIZED: u16 = 4401;

type CloseCode = u16;

/// The client's first message. Browsers cannot set headers on a WebSocket handshake.
#[derive(Deserialize)]
struct Authentication {
    token: String,
}

#[derive(Serialize)]
#[serde(tag = "type", rename_all = "snake_case")]
enum ServerMessage {
    Ready,
    Changed {
        collection: Collection,
    },
    /// A text message, because clients cannot observe protocol-level pings.
    Ping,
}

pub async fn upgrade_connection(
    State(state): State<AppState>,
    upgrade: WebSocketUpgrade,
) -> ApiResult<Response> {
    let permit = state
        .live_socket_permits
        .clone()
        .try_acquire_owned()
        .map_err(|_| {
            ApiError::new(
                ErrorCode::ServiceUnavailable,
                "WebSocket count has reached MAX_CONNECTION_COUNT",
            )
        })?;
    Ok(upgrade
        .read_buffer_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_frame_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_message_size(MAX_CLIENT_MESSAGE_BYTES)
        .on_upgrade(async move |mut socket| {
            let code = forward_changes(&state, &mut socket)
                .await
                .err()
                .unwrap_or(close_code::AWAY);
            let frame = CloseFrame {
                code,
                reason: Default::default(),
            };
            // The client may have disconnected already.
            let _ = timeout(SEND_TIMEOUT, socket.send(Message::Close(Some(frame)))).await;
            drop(permit);
        }))
}

/// Returns `Ok` when the client disconnects or the server shuts down.
async fn forward_changes(state: &AppState, socket: &mut WebSocket) -> Result<(), CloseCode> {
    let token = receive_token(socket).await?;
    let session = authenticate_socket(state, &token).await?;
    let mut events = pin!(state.live.subscribe_to_owner(session.user_id));
    // A revocation between the first check and the subscription produces no event.
    authenticate_socket(state, &token).await?;
    send_message(socket, ServerMessage::Ready).await?;

    let mut pings = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    loop {
        tokio::select! {
            event = events.next() => match event {
                Some(event) => handle_event(state, socket, &token, event).await?,
                None => return Ok(()),
            },
            message = socket.recv() => {
                if !matches!(message, Some(Ok(_))) {
                    return Ok(());
                }
            }
            _ = pings.tick() => send_message(socket, ServerMessage::Ping).await?,
        }
    }
}

async fn handle_event(
    state: &AppState,
    socket: &mut WebSocket,
    token: &str,
    event: LiveEvent,
) -> Result<(), CloseCode> {
    match event {
        LiveEvent::Changed(collection) => {
            send_message(socket, ServerMessage::Changed { collection }).await?;
        }
        LiveEvent::SessionRevoked => {
            authenticate_socket(state, token).await?;
        }
        LiveEvent::Resync => {
            authenticate_socket(state, token).await?;
            for collection in Collection::ALL {
                send_message(socket, ServerMessage::Changed { collection }).await?;
            }
        }
    }
    Ok(())
}

async fn receive_token(socket: &mut WebSocket) -> Result<String, CloseCode> {
    let Ok(Some(Ok(Message::Text(text)))) = timeout(AUTHENTICATION_TIMEOUT, socket.recv()).await
    else {
        return Err(close_code::POLICY);
    };
    let authentication: Authentication =
        serde_json::from_str(&text).map_err(|_| CLOSE_CODE_UNAUTHORIZED)?;
    Ok(authentication.token)
}

async fn authenticate_socket(state: &AppState, token: &str) -> Result<Session, CloseCode> {
    authenticate_token(state, token)
        .await
        .map_err(|error| match error.code.get_status() {
            StatusCode::UNAUTHORIZED => CLOSE_CODE_UNAUTHORIZED,
            _ => close_code::AGAIN,
        })
}

async fn send_message(socket: &mut WebSocket, message: ServerMessage) -> Result<(), CloseCode> {
    let message = Message::text(serde_json::json!(message).to_string());
    match timeout(SEND_TIMEOUT, socket.send(message)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(close_code::AWAY),
    }
}
