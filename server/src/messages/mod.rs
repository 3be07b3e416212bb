//! The conversation between a finder and an owner. Each scan has one.

mod append;
mod owner_handlers;
mod queries;
mod types;

pub use append::{AppendError, AppendedMessage, MessageDraft, append_message};
pub use queries::list_messages;
pub use types::{MAX_MESSAGE_LENGTH, Message, MessagePreset, MessageSender};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        owner_handlers::get_messages,
        owner_handlers::send_message
    ))
}
