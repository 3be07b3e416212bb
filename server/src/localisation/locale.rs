use std::collections::HashMap;

use fluent_templates::fluent_bundle::FluentValue;
use fluent_templates::{LanguageIdentifier, langid, static_loader};

use super::get_variant_name;
use crate::account::Language;
use crate::messages::MessagePreset;

static_loader! {
    static MESSAGES = {
        locales: "./locales",
        fallback_language: "en",
        // Isolation marks would end up in push titles and email subjects. No right-to-left
        // message interpolates text of the other direction.
        customise: |bundle| bundle.set_use_isolating(false),
    };
}

/// A language of the finder pages. Pushes and emails exist in the owner's [`Language`] only.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub enum Locale {
    #[default]
    English,
    French,
    Spanish,
    German,
    Italian,
    Portuguese,
    Dutch,
    Turkish,
    Arabic,
    Japanese,
    Korean,
    SimplifiedChinese,
}

impl Locale {
    pub const ALL: [Self; 12] = [
        Self::English,
        Self::French,
        Self::Spanish,
        Self::German,
        Self::Italian,
        Self::Portuguese,
        Self::Dutch,
        Self::Turkish,
        Self::Arabic,
        Self::Japanese,
        Self::Korean,
        Self::SimplifiedChinese,
    ];

    /// The name of the directory in `locales/`, and the value of the `lang` query parameter.
    pub fn get_code(self) -> LanguageIdentifier {
        match self {
            Self::English => langid!("en"),
            Self::French => langid!("fr"),
            Self::Spanish => langid!("es"),
            Self::German => langid!("de"),
            Self::Italian => langid!("it"),
            Self::Portuguese => langid!("pt"),
            Self::Dutch => langid!("nl"),
            Self::Turkish => langid!("tr"),
            Self::Arabic => langid!("ar"),
            Self::Japanese => langid!("ja"),
            Self::Korean => langid!("ko"),
            Self::SimplifiedChinese => langid!("zh-Hans"),
        }
    }

    /// The value of the HTML `dir` attribute.
    pub fn get_direction(self) -> &'static str {
        if self == Self::Arabic { "rtl" } else { "ltr" }
    }

    pub fn get_text(self, message_id: &str) -> String {
        self.format_text(message_id, &[])
    }

    pub fn get_preset_text(self, preset: &MessagePreset) -> String {
        self.get_text(&format!(
            "preset-{}",
            get_variant_name(preset).replace('_', "-")
        ))
    }

    /// `arguments` are `(variable, value)` pairs. On failure, logs and returns `message_id`.
    pub fn format_text(self, message_id: &str, arguments: &[(&str, &str)]) -> String {
        let arguments: HashMap<_, _> = arguments
            .iter()
            .map(|&(name, value)| (name, FluentValue::from(value)))
            .collect();
        // `Loader::lookup` would negotiate the language again for each message.
        MESSAGES
            .lookup_single_language(&self.get_code(), message_id, Some(&arguments))
            .unwrap_or_else(|error| {
                tracing::error!(locale = ?self, message_id, %error, "message lookup failed");
                message_id.to_owned()
            })
    }
}

impl From<Language> for Locale {
    fn from(language: Language) -> Self {
        match language {
            Language::En => Self::English,
            Language::Fr => Self::French,
        }
    }
}
