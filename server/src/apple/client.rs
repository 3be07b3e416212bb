use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use jsonwebtoken::{Algorithm, EncodingKey, Header, Validation};
use serde::Deserialize;
use serde_json::json;
use sha2::{Digest, Sha256};

use super::key_cache::KeyCache;
use super::{AppleCredential, AppleError, AppleIdentity, AppleIdentityProvider};
use crate::config::Environment;

/// Apple's API origin, which is also the issuer of its tokens.
pub const APPLE_ORIGIN: &str = "https://appleid.apple.com";

const REQUEST_TIMEOUT: Duration = Duration::from_secs(5);
const CLIENT_SECRET_LIFETIME_SECONDS: u64 = 300;

pub struct AppleClient {
    http_client: reqwest::Client,
    api_origin: String,
    key_cache: KeyCache,
    bundle_id: String,
    team_id: String,
    key_id: String,
    private_key: EncodingKey,
}

#[derive(Deserialize)]
struct IdentityClaims {
    sub: String,
    nonce: Option<String>,
}

#[derive(Deserialize)]
#[serde(untagged)]
enum TokenResponse {
    Granted {
        id_token: String,
        refresh_token: String,
    },
    Refused {
        error: String,
    },
}

impl AppleClient {
    /// Returns `None` when `APPLE_PRIVATE_KEY` is unset.
    pub fn from_environment(
        environment: &Environment,
        api_origin: &str,
    ) -> anyhow::Result<Option<Self>> {
        let Some(pem) = environment.get("APPLE_PRIVATE_KEY") else {
            return Ok(None);
        };
        // Environment files often hold a multi-line value with escaped line breaks.
        let private_key = EncodingKey::from_ec_pem(pem.replace("\\n", "\n").as_bytes())
            .context("APPLE_PRIVATE_KEY must be the contents of the .p8 file")?;
        let http_client = reqwest::Client::builder()
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        Ok(Some(Self {
            key_cache: KeyCache::new(http_client.clone(), format!("{api_origin}/auth/keys")),
            http_client,
            api_origin: api_origin.to_owned(),
            bundle_id: environment.parse_required("APPLE_BUNDLE_ID")?,
            team_id: environment.parse_required("APPLE_TEAM_ID")?,
            key_id: environment.parse_required("APPLE_KEY_ID")?,
            private_key,
        }))
    }

    async fn verify_identity_token(&self, token: &str) -> Result<IdentityClaims, AppleError> {
        let key_id = jsonwebtoken::decode_header(token)
            .ok()
            .and_then(|header| header.kid)
            .ok_or(AppleError::InvalidCredential(
                "identityToken is not a JWT with a key id",
            ))?;
        let key = self.key_cache.get_key(&key_id).await?;

        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_issuer(&[APPLE_ORIGIN]);
        validation.set_audience(&[&self.bundle_id]);
        validation.set_required_spec_claims(&["iss", "aud", "exp", "sub"]);
        jsonwebtoken::decode(token, &key, &validation)
            .map(|data| data.claims)
            .map_err(|_| {
                AppleError::InvalidCredential(
                    "identityToken has a bad signature, issuer, audience or expiry",
                )
            })
    }

    async fn exchange_code(&self, code: &str) -> anyhow::Result<TokenResponse> {
        let fields = [("grant_type", "authorization_code"), ("code", code)];
        Ok(self.post_form("/auth/token", &fields).await?.json().await?)
    }

    async fn post_form(
        &self,
        path: &str,
        fields: &[(&str, &str)],
    ) -> anyhow::Result<reqwest::Response> {
        let client_secret = self.sign_client_secret()?;
        let client_fields = [
            ("client_id", self.bundle_id.as_str()),
            ("client_secret", &client_secret),
        ];
        let request = self.http_client.post(format!("{}{path}", self.api_origin));
        Ok(request
            .form(&[&client_fields, fields].concat())
            .send()
            .await?)
    }

    fn sign_client_secret(&self) -> anyhow::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.key_id.clone());
        let now = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.team_id,
            "sub": self.bundle_id,
            "aud": APPLE_ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        });
        Ok(jsonwebtoken::encode(&header, &claims, &self.private_key)?)
    }
}

#[async_trait]
impl AppleIdentityProvider for AppleClient {
    async fn verify_credential(
        &self,
        credential: &AppleCredential,
    ) -> Result<AppleIdentity, AppleError> {
        let claims = self
            .verify_identity_token(&credential.identity_token)
            .await?;
        if claims.nonce != Some(hex::encode(Sha256::digest(&credential.nonce))) {
            return Err(AppleError::InvalidCredential(
                "nonce does not match identityToken",
            ));
        }

        // Apple accepts a code once, so the exchange also rejects a replayed credential.
        match self.exchange_code(&credential.authorization_code).await? {
            TokenResponse::Granted {
                id_token,
                refresh_token,
            } => {
                if self.verify_identity_token(&id_token).await?.sub != claims.sub {
                    return Err(AppleError::InvalidCredential(
                        "authorizationCode belongs to another user",
                    ));
                }
                Ok(AppleIdentity {
                    subject: claims.sub,
                    refresh_token,
                })
            }
            TokenResponse::Refused { error } if error == "invalid_grant" => Err(
                AppleError::InvalidCredential("authorizationCode is expired or already used"),
            ),
            TokenResponse::Refused { error } => {
                Err(anyhow!("code exchange failed: {error}").into())
            }
        }
    }

    async fn revoke_token(&self, refresh_token: &str) -> anyhow::Result<()> {
        let fields = [
            ("token", refresh_token),
            ("token_type_hint", "refresh_token"),
        ];
        self.post_form("/auth/revoke", &fields)
            .await?
            .error_for_status()?;
        Ok(())
    }
}
