use std::fmt;
use std::str::FromStr;

use rand::seq::IndexedRandom;
use serde_with::DeserializeFromStr;

use crate::identifier::{is_ascii_alphanumeric, normalize_identifier};

const PREFIX: &str = "AAA";
const MIN_SUFFIX_LENGTH: usize = 4;
const MAX_SUFFIX_LENGTH: usize = 8;
/// Omits characters that are confused in print: 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V.
const ISSUED_ALPHABET: &[u8] = b"34679ACDEFGHJKMNPRTWXY";

/// A tag code in canonical form: `AAA-` and 4 to 8 upper-case letters or digits.
#[derive(Clone, Debug, PartialEq, Eq, Hash, DeserializeFromStr)]
pub struct TagCode(String);

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("tagCode must be \"AAA-\" followed by 4 to 8 letters or digits")]
pub struct InvalidTagCode;

impl TagCode {
    pub fn generate_random() -> Self {
        let suffix: String = ISSUED_ALPHABET
            .choose_iter(&mut rand::rng())
            .expect("ISSUED_ALPHABET is not empty")
            .take(MAX_SUFFIX_LENGTH)
            .map(|&byte| char::from(byte))
            .collect();
        Self(format!("{PREFIX}-{suffix}"))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for TagCode {
    type Err = InvalidTagCode;

    fn from_str(input: &str) -> Result<Self, Self::Err> {
        normalize_identifier(input)
            .strip_prefix(PREFIX)
            .filter(|suffix| (MIN_SUFFIX_LENGTH..=MAX_SUFFIX_LENGTH).contains(&suffix.len()))
            .filter(|suffix| is_ascii_alphanumeric(suffix))
            .map(|suffix| Self(format!("{PREFIX}-{suffix}")))
            .ok_or(InvalidTagCode)
    }
}

impl fmt::Display for TagCode {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}
