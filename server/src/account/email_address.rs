use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;
use validator::ValidateEmail;

const MAX_EMAIL_BYTES: usize = 254;

/// An email address. The server trims it and converts it to lower case.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Email)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = &'static str;

    fn try_from(input: String) -> Result<Self, Self::Error> {
        let address = input.nfkc().collect::<String>().trim().to_lowercase();
        let is_valid = address.len() <= MAX_EMAIL_BYTES
            && address.validate_email()
            // lettre must accept the address as a recipient, and a host without a dot is a typo.
            && address.parse().is_ok_and(|parsed: lettre::Address| parsed.domain().contains('.'));
        is_valid
            .then_some(Self(address))
            .ok_or("expected an email address such as name@example.com")
    }
}
