//! Normalisation shared by the parsers of codes and numbers that users type.

use unicode_normalization::UnicodeNormalization;

/// Converts `input` to upper case and removes whitespace and dashes. NFKC maps the full-width
/// characters of East Asian keyboards to ASCII.
pub fn normalize_identifier(input: &str) -> String {
    input
        .nfkc()
        .filter(|&character| !character.is_whitespace() && !is_dash(character))
        .map(|character| character.to_ascii_uppercase())
        .collect()
}

/// U+30FC is what the hyphen key of a Japanese keyboard produces.
fn is_dash(character: char) -> bool {
    matches!(
        character,
        '-' | '\u{2010}'..='\u{2015}' | '\u{2212}' | '\u{30FC}'
    )
}

pub fn is_ascii_alphanumeric(text: &str) -> bool {
    text.bytes().all(|byte| byte.is_ascii_alphanumeric())
}
