use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{
    MAX_MESSAGE_LENGTH, Message, MessageDraft, MessagePreset, MessageSender, append_message,
    list_messages,
};
use crate::account::load_user;
use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::{Json, Path};
use crate::scans::check_scan_owner;
use crate::state::AppState;
use crate::text::deserialize_optional_text;

#[derive(Serialize, ToSchema)]
pub struct MessageList {
    messages: Vec<Message>,
}

/// Requires `text`, `preset` or both.
#[derive(Deserialize, Validate, ToSchema)]
pub struct NewMessage {
    id: Uuid,
    #[serde(default, deserialize_with = "deserialize_optional_text")]
    #[validate(length(max = "(MAX_MESSAGE_LENGTH as u64)"))]
    #[schema(max_length = 500)]
    text: Option<String>,
    /// One of the owner's presets. `call_me` requires a shared phone number.
    preset: Option<MessagePreset>,
}

/// List a conversation's messages
#[utoipa::path(get, path = "/scans/{id}/messages", tag = "conversations",
    responses((status = OK, description = "Every message, oldest first", body = MessageList)))]
pub async fn get_messages(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<MessageList>> {
    check_scan_owner(&state.pool, session.user_id, id).await?;
    let messages = list_messages(&state.pool, id).await?;
    Ok(Json(MessageList { messages }))
}

/// Reply to the finder
#[utoipa::path(post, path = "/scans/{id}/messages", tag = "conversations", request_body = NewMessage,
    responses(
        (status = CREATED, description = "The new message", body = Message),
        (status = OK, description = "A replay: the stored message", body = Message),
        (status = CONFLICT, description = "`conversation_closed` or `id_conflict`", body = ErrorBody),
        (status = UNPROCESSABLE_ENTITY, description = "`validation_failed` or `message_limit_reached`", body = ErrorBody),
    ))]
pub async fn send_message(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Path(id): Path<Uuid>,
    Json(request): Json<NewMessage>,
) -> ApiResult<(StatusCode, Json<Message>)> {
    validate_content(&request)?;
    let draft = MessageDraft {
        id: request.id,
        scan_id: id,
        sender: MessageSender::Owner,
        text: request.text,
        preset: request.preset,
    };

    let mut transaction = state.pool.begin().await?;
    check_scan_owner(&mut *transaction, user_id, id).await?;
    let appended = append_message(&mut transaction, &draft).await?;
    // Checked after appending, so that a replay succeeds even if sharing was turned off since.
    if appended.is_new && draft.preset == Some(MessagePreset::CallMe) {
        require_shared_phone(&mut transaction, user_id).await?;
    }
    transaction.commit().await?;

    let status = if appended.is_new {
        StatusCode::CREATED
    } else {
        StatusCode::OK
    };
    Ok((status, Json(appended.message)))
}

fn validate_content(message: &NewMessage) -> ApiResult<()> {
    match message.preset {
        None if message.text.is_none() => Err(ApiError::invalid_field(
            "text",
            "text or preset is required",
        )),
        Some(preset) if preset.get_sender() != MessageSender::Owner => Err(
            ApiError::invalid_field("preset", "preset must be one of the owner's presets"),
        ),
        _ => Ok(()),
    }
}

async fn require_shared_phone(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let user = load_user(connection, user_id).await?;
    if user.share_phone && user.phone.is_some() {
        Ok(())
    } else {
        Err(ApiError::invalid_field(
            "preset",
            "call_me requires a phone number with sharePhone set",
        ))
    }
}
