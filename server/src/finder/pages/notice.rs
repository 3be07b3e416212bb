//! Pages that show no item: the home page, and the responses to requests that cannot be served.

use askama::Template;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};

use super::layout::Layout;
use super::message_form::MessageForm;
use crate::error::ApiError;
use crate::finder::submission::{FormError, FormFields};
use crate::finder::visitor::Visitor;
use crate::localisation::Locale;

const UNAVAILABLE_RETRY_SECONDS: u64 = 10;

pub enum Notice {
    Home,
    /// Holds what was typed.
    InvalidCode(String),
    /// Holds the code in the URL.
    UnknownTag(String),
    NotFound,
    TooManyLoads(ApiError),
    TooManyPosts(ApiError),
    TooManyUnknownCodes(ApiError),
    /// A post to a tag was refused before the tag was looked up.
    InvalidForm(FormError),
    /// Confirms a post without revealing whether its tag is registered.
    Sent,
    Unavailable,
}

#[derive(Template)]
#[template(path = "notice.html")]
struct NoticeTemplate<'a> {
    locale: Locale,
    is_language_chosen: bool,
    picture: Picture,
    title: &'a str,
    text_id: &'static str,
    action: NoticeAction<'a>,
}

enum Picture {
    Items,
    Search,
    Clock,
    Offline,
    Check,
}

enum NoticeAction<'a> {
    TypeCode { input: &'a str, is_invalid: bool },
    Write(MessageForm<'a>),
    Reload,
    None,
}

impl Notice {
    /// `posted_fields` is the form of a POST request. It is shown again, so that nothing is lost.
    pub fn render_response(
        &self,
        visitor: &Visitor,
        posted_fields: Option<&FormFields>,
    ) -> Response {
        let locale = visitor.locale;
        let empty_fields = FormFields::default();
        let fields = posted_fields.unwrap_or(&empty_fields);
        let offer_code = |input, is_invalid| NoticeAction::TypeCode { input, is_invalid };
        let offer_form = |error| {
            NoticeAction::Write(MessageForm {
                error,
                ..MessageForm::new(locale, fields)
            })
        };

        #[rustfmt::skip]
        let (picture, title_id, text_id, action) = match self {
            Self::Home => (Picture::Items, "home-heading", "home-text", offer_code("", false)),
            Self::InvalidCode(input) => (Picture::Items, "home-heading", "home-text", offer_code(input, true)),
            Self::UnknownTag(code) => (Picture::Search, "unknown-tag-heading", "unknown-tag-text", offer_code(code, false)),
            Self::NotFound => (Picture::Search, "not-found-heading", "not-found-text", offer_code("", false)),
            Self::TooManyLoads(_) => (Picture::Clock, "rate-limited-heading", "too-many-loads-text", NoticeAction::Reload),
            Self::TooManyPosts(_) => (Picture::Clock, "rate-limited-heading", "too-many-posts-text", offer_form(None)),
            Self::TooManyUnknownCodes(_) => (Picture::Clock, "rate-limited-heading", "too-many-codes-text", offer_form(None)),
            Self::InvalidForm(error) => (Picture::Items, "home-heading", "item-thanks", offer_form(Some(*error))),
            Self::Sent => (Picture::Check, "sent-heading", "sent-text", NoticeAction::None),
            Self::Unavailable if posted_fields.is_some() => (Picture::Offline, "unavailable-heading", "unsent-text", offer_form(None)),
            Self::Unavailable => (Picture::Offline, "unavailable-heading", "unavailable-text", NoticeAction::Reload),
        };
        let title = &locale.get_text(title_id);
        let is_language_chosen = visitor.is_language_chosen;
        let content = &NoticeTemplate {
            locale,
            is_language_chosen,
            picture,
            title,
            text_id,
            action,
        };
        let html = Layout {
            locale,
            title,
            language_url_prefix: "?",
            content,
        }
        .render_html();

        let retry_after = self
            .get_retry_seconds()
            .map(|seconds| [(header::RETRY_AFTER, seconds)]);
        // A finder may tap only once, so the page reloads itself until the scan is recorded.
        let is_reloading = matches!(self, Self::Unavailable) && posted_fields.is_none();
        let refresh = is_reloading.then_some([(header::REFRESH, UNAVAILABLE_RETRY_SECONDS)]);
        (self.get_status(), retry_after, refresh, html).into_response()
    }

    fn get_status(&self) -> StatusCode {
        match self {
            Self::Home | Self::Sent => StatusCode::OK,
            Self::InvalidCode(_) => StatusCode::UNPROCESSABLE_ENTITY,
            Self::InvalidForm(error) => error.get_status(),
            Self::UnknownTag(_) | Self::NotFound => StatusCode::NOT_FOUND,
            Self::TooManyLoads(_) | Self::TooManyPosts(_) | Self::TooManyUnknownCodes(_) => {
                StatusCode::TOO_MANY_REQUESTS
            }
            Self::Unavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }

    fn get_retry_seconds(&self) -> Option<u64> {
        match self {
            Self::TooManyLoads(limit)
            | Self::TooManyPosts(limit)
            | Self::TooManyUnknownCodes(limit) => limit.get_retry_seconds(),
            Self::Unavailable => Some(UNAVAILABLE_RETRY_SECONDS),
            _ => None,
        }
    }
}

/// Every server error gets the same notice, because the finder can only retry.
impl From<ApiError> for Notice {
    fn from(_: ApiError) -> Self {
        Self::Unavailable
    }
}

impl From<sqlx::Error> for Notice {
    fn from(error: sqlx::Error) -> Self {
        // The conversion to `ApiError` logs the cause.
        ApiError::from(error).into()
    }
}
