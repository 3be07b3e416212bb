use std::str::FromStr;

use serde_with::DeserializeFromStr;

use crate::identifier::{is_ascii_alphanumeric, normalize_identifier};

/// An IATA flight designator in canonical form: upper case, without separators or leading zeros.
#[derive(Clone, Debug, PartialEq, Eq, Hash, DeserializeFromStr)]
pub struct FlightNumber(String);

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("flightIata must be a 2-character airline code, 1 to 4 digits and an optional letter")]
pub struct InvalidFlightNumber;

impl FlightNumber {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for FlightNumber {
    type Err = InvalidFlightNumber;

    fn from_str(input: &str) -> Result<Self, Self::Err> {
        let designator = normalize_identifier(input);
        let (airline, remainder) = designator.split_at_checked(2).ok_or(InvalidFlightNumber)?;
        let digits = remainder
            .strip_suffix(|character: char| character.is_ascii_uppercase())
            .unwrap_or(remainder);
        let is_zero = digits.bytes().all(|byte| byte == b'0');

        let is_airline_valid = is_ascii_alphanumeric(airline) && !is_numeric(airline);
        let is_number_valid = digits.len() <= 4 && is_numeric(digits) && !is_zero;
        if is_airline_valid && is_number_valid {
            Ok(Self(format!(
                "{airline}{}",
                remainder.trim_start_matches('0')
            )))
        } else {
            Err(InvalidFlightNumber)
        }
    }
}

fn is_numeric(text: &str) -> bool {
    text.bytes().all(|byte| byte.is_ascii_digit())
}
