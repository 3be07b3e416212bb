//! Normalisation of text that users type.

use serde::{Deserialize, Deserializer};

/// Trims the text and converts each line break to one `\n`, so that it counts as one character.
pub fn normalize_text(text: &str) -> String {
    text.trim().replace("\r\n", "\n").replace('\r', "\n")
}

/// For `#[serde(deserialize_with)]`: applies [`normalize_text`] before validation runs.
pub fn deserialize_text<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    String::deserialize(deserializer).map(|text| normalize_text(&text))
}

/// Like [`deserialize_text`] for a nullable field. Blank text becomes `None`.
pub fn deserialize_optional_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    let text = Option::<String>::deserialize(deserializer)?;
    Ok(text
        .map(|text| normalize_text(&text))
        .filter(|text| !text.is_empty()))
}

/// For a nullable PATCH field with `#[serde(default)]`: `None` is absent, `Some(None)` clears it.
pub fn deserialize_patch_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<String>>, D::Error> {
    deserialize_optional_text(deserializer).map(Some)
}
