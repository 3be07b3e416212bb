use askama::Template;

use crate::finder::submission::{FINDER_PRESETS, FormError, FormFields};
use crate::localisation::{Locale, get_variant_name};
use crate::messages::MAX_MESSAGE_LENGTH;

#[derive(Template)]
#[template(path = "message_form.html")]
pub struct MessageForm<'a> {
    pub locale: Locale,
    /// `None` posts to the page's own URL.
    pub action: Option<&'a str>,
    pub fields: &'a FormFields,
    pub error: Option<FormError>,
    pub message_count: usize,
    pub has_location: bool,
    /// A closed conversation shows the form only to display a refused message again.
    pub is_closed: bool,
}

impl<'a> MessageForm<'a> {
    /// A form that belongs to no conversation.
    pub fn new(locale: Locale, fields: &'a FormFields) -> Self {
        Self {
            locale,
            action: None,
            fields,
            error: None,
            message_count: fields.message_count.parse().unwrap_or(0),
            has_location: false,
            is_closed: false,
        }
    }

    fn get_heading_id(&self) -> &'static str {
        if self.message_count == 0 {
            "form-heading"
        } else {
            "form-heading-reply"
        }
    }
}
