use std::str::FromStr;

use crate::identifier::{is_ascii_alphanumeric, normalize_identifier};

/// A luggage receipt number in canonical form: 4 to 20 upper-case letters or digits.
#[derive(Clone, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(transparent)]
pub struct ReceiptNumber(String);

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("receiptNumber must be 4 to 20 letters or digits")]
pub struct InvalidReceiptNumber;

impl ReceiptNumber {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for ReceiptNumber {
    type Err = InvalidReceiptNumber;

    fn from_str(input: &str) -> Result<Self, Self::Err> {
        let number = normalize_identifier(input);
        if (4..=20).contains(&number.len()) && is_ascii_alphanumeric(&number) {
            Ok(Self(number))
        } else {
            Err(InvalidReceiptNumber)
        }
    }
}
