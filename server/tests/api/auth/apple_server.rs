//! A local server with Apple's key, token and revocation endpoints, for the real `AppleClient`.

use std::collections::HashMap;
use std::sync::{Arc, LazyLock};

use aws_lc_rs::encoding::AsDer;
use aws_lc_rs::rsa::{self, KeySize};
use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair, KeyPair};
use base64::prelude::*;
use jsonwebtoken::jwk::Jwk;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, get_current_timestamp};
use revoir_server::apple::AppleClient;
use revoir_server::config::Environment;
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use crate::helpers::TestServer;

pub const ISSUER: &str = "https://appleid.apple.com";
pub const BUNDLE_ID: &str = "com.example.revoir";
pub const KEY_ID: &str = "published-key";
pub const NONCE: &str = "raw-nonce";
pub const SUBJECT: &str = "001234.apple-subject";

pub static SIGNING_KEY: LazyLock<EncodingKey> = LazyLock::new(generate_rsa_key);

pub struct AppleServer {
    mock_server: MockServer,
    /// Verifies the client secrets that the Revoir server signs.
    pub client_public_key: DecodingKey,
}

impl AppleServer {
    /// Starts this server, and a Revoir server that uses it.
    pub async fn start() -> (Self, TestServer) {
        let client_key = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
        let apple = Self {
            mock_server: MockServer::start().await,
            client_public_key: DecodingKey::from_ec_der(client_key.public_key().as_ref()),
        };
        apple.mount_endpoints().await;

        let mut environment = Environment::default();
        environment.set("APPLE_BUNDLE_ID", BUNDLE_ID);
        environment.set("APPLE_TEAM_ID", "TEAM123456");
        environment.set("APPLE_KEY_ID", "KEY1234567");
        environment.set(
            "APPLE_PRIVATE_KEY",
            encode_pem(client_key.to_pkcs8v1().unwrap().as_ref()),
        );
        let client = AppleClient::from_environment(&environment, &apple.mock_server.uri())
            .unwrap()
            .unwrap();
        let server =
            TestServer::start_with(|_, adapters| adapters.apple = Some(Arc::new(client))).await;
        (apple, server)
    }

    async fn mount_endpoints(&self) {
        let mut key = Jwk::from_encoding_key(&SIGNING_KEY, Algorithm::RS256).unwrap();
        key.common.key_id = Some(KEY_ID.to_owned());
        let id_token = sign_token(&build_claims(), KEY_ID, &SIGNING_KEY);
        for (endpoint, body) in [
            ("/auth/keys", json!({ "keys": [key] })),
            (
                "/auth/token",
                json!({ "id_token": id_token, "refresh_token": "refresh-token" }),
            ),
            ("/auth/revoke", json!({})),
        ] {
            let response = ResponseTemplate::new(200).set_body_json(body);
            Mock::given(path(endpoint))
                .respond_with(response)
                .mount(&self.mock_server)
                .await;
        }
    }

    pub async fn respond_once(&self, endpoint: &str, status: u16, body: Value) {
        Mock::given(path(endpoint))
            .respond_with(ResponseTemplate::new(status).set_body_json(body))
            .with_priority(1)
            .up_to_n_times(1)
            .mount(&self.mock_server)
            .await;
    }

    /// Returns the form fields of each request to `endpoint`.
    pub async fn get_requests(&self, endpoint: &str) -> Vec<HashMap<String, String>> {
        let parse_form = |request: &Request| {
            url::form_urlencoded::parse(&request.body)
                .into_owned()
                .collect()
        };
        let requests = self.mock_server.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.url.path() == endpoint)
            .map(parse_form)
            .collect()
    }
}

pub fn build_claims() -> Value {
    json!({
        "iss": ISSUER,
        "aud": BUNDLE_ID,
        "sub": SUBJECT,
        "exp": get_current_timestamp() + 600,
        "nonce": hex::encode(Sha256::digest(NONCE)),
        "email": "ana@example.com",
        "email_verified": "true",
    })
}

pub fn sign_token(claims: &Value, key_id: &str, key: &EncodingKey) -> String {
    let mut header = Header::new(Algorithm::RS256);
    header.kid = Some(key_id.to_owned());
    jsonwebtoken::encode(&header, claims, key).unwrap()
}

pub fn generate_rsa_key() -> EncodingKey {
    let der = rsa::KeyPair::generate(KeySize::Rsa2048)
        .unwrap()
        .as_der()
        .unwrap();
    EncodingKey::from_rsa_pem(encode_pem(der.as_ref()).as_bytes()).unwrap()
}

fn encode_pem(der: &[u8]) -> String {
    let contents = BASE64_STANDARD.encode(der);
    format!("-----BEGIN PRIVATE KEY-----\n{contents}\n-----END PRIVATE KEY-----")
}
