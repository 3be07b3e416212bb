//! A cache of Apple's public keys.

use std::time::{Duration, Instant};

use anyhow::{Context, anyhow};
use jsonwebtoken::DecodingKey;
use jsonwebtoken::jwk::JwkSet;
use tokio::sync::Mutex;

use super::AppleError;

/// Limits the requests that tokens with invented key ids can cause.
const MIN_FETCH_INTERVAL: Duration = Duration::from_secs(60);

/// Bounds how long a key that Apple has withdrawn stays trusted.
const MAX_AGE: Duration = Duration::from_secs(3600);

pub struct KeyCache {
    http_client: reqwest::Client,
    url: String,
    contents: Mutex<CacheContents>,
}

#[derive(Default)]
struct CacheContents {
    key_set: JwkSet,
    last_fetch_at: Option<Instant>,
    last_fetch_failed: bool,
}

impl KeyCache {
    pub fn new(http_client: reqwest::Client, url: String) -> Self {
        Self {
            http_client,
            url,
            contents: Mutex::default(),
        }
    }

    pub async fn get_key(&self, key_id: &str) -> Result<DecodingKey, AppleError> {
        // The lock is held during a fetch, so concurrent sign-ins share one request.
        let mut contents = self.contents.lock().await;
        let is_cached = contents.key_set.find(key_id).is_some();
        let fetch_interval = if is_cached {
            MAX_AGE
        } else {
            MIN_FETCH_INTERVAL
        };
        if contents
            .last_fetch_at
            .is_none_or(|time| time.elapsed() >= fetch_interval)
        {
            let result = self.fetch_key_set().await;
            contents.last_fetch_at = Some(Instant::now());
            contents.last_fetch_failed = result.is_err();
            match result {
                Ok(key_set) => contents.key_set = key_set,
                Err(error) => tracing::warn!(%error, "cannot fetch Apple's public keys"),
            }
        }

        match contents.key_set.find(key_id) {
            Some(key) => Ok(DecodingKey::from_jwk(key).context("Apple's public key is invalid")?),
            None if contents.last_fetch_failed => {
                Err(anyhow!("public keys are unavailable").into())
            }
            None => Err(AppleError::InvalidCredential(
                "identityToken has an unknown key id",
            )),
        }
    }

    async fn fetch_key_set(&self) -> reqwest::Result<JwkSet> {
        self.http_client
            .get(&self.url)
            .send()
            .await?
            .error_for_status()?
            .json()
            .await
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;
    use wiremock::matchers::any;
    use wiremock::{Mock, MockServer, ResponseTemplate};

    use super::*;

    #[tokio::test]
    async fn unknown_key_is_fetched_once_the_minimum_interval_has_elapsed() {
        let server = MockServer::start().await;
        let key_set =
            json!({ "keys": [{ "kty": "RSA", "kid": "rotated", "n": "AQAB", "e": "AQAB" }] });
        Mock::given(any())
            .respond_with(ResponseTemplate::new(200).set_body_json(key_set))
            .mount(&server)
            .await;
        let cache = KeyCache::new(reqwest::Client::new(), server.uri());

        cache.contents.lock().await.last_fetch_at = Some(Instant::now() - MIN_FETCH_INTERVAL);

        assert!(cache.get_key("rotated").await.is_ok());
    }
}
