//! The page of a tag and of a conversation: the item, the messages and the form.

use askama::Template;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};

use super::layout::Layout;
use super::message_form::MessageForm;
use crate::finder::conversation::Conversation;
use crate::finder::item::PublicItem;
use crate::finder::scan_token::ScanToken;
use crate::finder::submission::{FormError, FormFields};
use crate::finder::visitor::Visitor;
use crate::localisation::{Locale, get_variant_name};
use crate::messages::Message;
use crate::tags::TagCode;

pub struct ItemPage<'a> {
    pub visitor: &'a Visitor,
    pub conversation: &'a Conversation,
    pub earlier_conversation: Option<ScanToken>,
    pub kind: PageKind<'a>,
}

#[derive(Clone, Copy)]
pub enum PageKind<'a> {
    /// The finder has just opened the tag.
    Tag,
    Confirmation,
    Refusal(&'a FormFields, FormError),
}

#[derive(Template)]
#[template(path = "item.html")]
struct ItemTemplate<'a> {
    locale: Locale,
    title: &'a str,
    item: &'a PublicItem,
    earlier_conversation_url: Option<String>,
    conversation: Option<ConversationTemplate<'a>>,
    form: MessageForm<'a>,
}

#[derive(Template)]
#[template(path = "conversation.html")]
struct ConversationTemplate<'a> {
    locale: Locale,
    url: &'a str,
    events_url: String,
    messages: &'a [Message],
    is_closed: bool,
    is_confirmation: bool,
}

#[derive(Template)]
#[template(path = "message.html")]
struct MessageTemplate<'a> {
    locale: Locale,
    message: &'a Message,
}

impl ItemPage<'_> {
    pub fn render_response(&self) -> Response {
        let Self {
            visitor,
            conversation,
            kind,
            ..
        } = *self;
        let locale = visitor.locale;
        let path = format!("/s/{}", conversation.token);
        let url = visitor.build_url(&path);
        let (fields, error) = match kind {
            PageKind::Refusal(fields, error) => (fields, Some(error)),
            _ => (&FormFields::default(), None),
        };
        let is_confirmation = matches!(kind, PageKind::Confirmation);
        let content = ItemTemplate {
            locale,
            title: &conversation.item.format_title(locale),
            item: &conversation.item,
            earlier_conversation_url: self
                .earlier_conversation
                .map(|token| visitor.build_url(&format!("/s/{token}"))),
            conversation: Some(ConversationTemplate {
                locale,
                url: &url,
                events_url: visitor.build_url(&format!("{path}/events")),
                messages: &conversation.messages,
                is_closed: conversation.is_closed,
                is_confirmation,
            }),
            form: MessageForm {
                locale,
                action: Some(&url),
                fields,
                error,
                message_count: conversation.messages.len(),
                has_location: conversation.has_location,
                is_closed: conversation.is_closed,
            },
        };
        // Language links name the scan, not the tag, so following one never records another scan.
        let language_url_prefix = path + if is_confirmation { "?" } else { "?view=tag&" };
        let status = error.map_or(StatusCode::OK, FormError::get_status);
        (status, content.render_page(&language_url_prefix)).into_response()
    }

    /// The page for a request that recorded no scan. Its form posts to the tag.
    pub fn render_without_scan(visitor: &Visitor, code: &TagCode, item: &PublicItem) -> Response {
        let locale = visitor.locale;
        let empty_fields = FormFields::default();
        let content = ItemTemplate {
            locale,
            title: &item.format_title(locale),
            item,
            earlier_conversation_url: None,
            conversation: None,
            form: MessageForm {
                action: Some(&visitor.build_url(&format!("/t/{code}"))),
                ..MessageForm::new(locale, &empty_fields)
            },
        };
        content.render_page("?")
    }
}

impl ItemTemplate<'_> {
    fn render_page(&self, language_url_prefix: &str) -> Response {
        let layout = Layout {
            locale: self.locale,
            title: self.title,
            language_url_prefix,
            content: self,
        };
        layout.render_html().into_response()
    }
}

pub fn render_message(locale: Locale, message: &Message) -> String {
    MessageTemplate { locale, message }.to_string()
}
