use std::fmt;

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use uuid::Uuid;

/// The finder's credential for one scan: its id and a random secret, in base64url.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct ScanToken {
    pub scan_id: Uuid,
    pub secret: Uuid,
}

impl ScanToken {
    pub fn generate_random() -> Self {
        Self {
            scan_id: Uuid::now_v7(),
            secret: Uuid::new_v4(),
        }
    }

    pub fn parse(text: &str) -> Option<Self> {
        let bytes = BASE64_URL_SAFE_NO_PAD.decode(text).ok()?;
        let (scan_id, secret) = bytes.split_first_chunk()?;
        Some(Self {
            scan_id: Uuid::from_bytes(*scan_id),
            secret: Uuid::from_slice(secret).ok()?,
        })
    }
}

impl fmt::Display for ScanToken {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let bytes = [self.scan_id.into_bytes(), self.secret.into_bytes()];
        formatter.write_str(&BASE64_URL_SAFE_NO_PAD.encode(bytes.as_flattened()))
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn token_survives_a_round_trip(scan_id: u128, secret: u128) {
            let token = ScanToken { scan_id: Uuid::from_u128(scan_id), secret: Uuid::from_u128(secret) };

            prop_assert_eq!(ScanToken::parse(&token.to_string()), Some(token));
        }

        #[test]
        fn text_of_another_length_is_refused(text in "[A-Za-z0-9_-]{0,42}|[A-Za-z0-9_-]{44,64}") {
            prop_assert_eq!(ScanToken::parse(&text), None);
        }
    }
}
