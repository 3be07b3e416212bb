use std::net::Ipv6Addr;

use base64::prelude::*;
use reqwest::{Method, RequestBuilder, Response};
use uuid::Uuid;

use crate::helpers::ApiClient;

/// A finder's browser, with its own cookie and client address.
///
/// Unlike the API tests' finder, it returns errors, because the server may be killed mid-request.
pub struct Finder {
    browser_id: Uuid,
    address: Ipv6Addr,
}

#[derive(Clone, Debug)]
pub struct FinderScan {
    pub id: Uuid,
    pub token: String,
}

impl Finder {
    pub fn generate() -> Self {
        let address = Ipv6Addr::new(0x2001, 0xdb8, rand::random(), rand::random(), 0, 0, 0, 1);
        Self {
            browser_id: Uuid::new_v4(),
            address,
        }
    }

    pub async fn request_tag_page(
        &self,
        client: &ApiClient,
        tag_code: &str,
    ) -> reqwest::Result<Response> {
        self.build_request(client, Method::GET, &format!("/t/{tag_code}"))
            .send()
            .await
    }

    /// Loads the tag's page and returns the scan that its form names.
    pub async fn scan_tag(
        &self,
        client: &ApiClient,
        tag_code: &str,
    ) -> reqwest::Result<FinderScan> {
        let response = self.request_tag_page(client, tag_code).await?;
        let page = response.error_for_status()?.text().await?;
        let (_, rest) = page
            .split_once("action=\"/s/")
            .expect("page has no form action");
        let token = rest.split('"').next().unwrap().to_owned();
        let token_bytes = BASE64_URL_SAFE_NO_PAD.decode(&token).unwrap();
        Ok(FinderScan {
            id: Uuid::from_slice(&token_bytes[..16]).unwrap(),
            token,
        })
    }

    pub async fn send_message(
        &self,
        client: &ApiClient,
        scan: &FinderScan,
        text: &str,
    ) -> reqwest::Result<()> {
        let request = self.build_request(client, Method::POST, &format!("/s/{}", scan.token));
        request
            .form(&[("message", text)])
            .send()
            .await?
            .error_for_status()
            .map(drop)
    }

    fn build_request(&self, client: &ApiClient, method: Method, path: &str) -> RequestBuilder {
        client
            .build_page_request(method, path)
            .header("cookie", format!("browser={}", self.browser_id))
            .header("x-forwarded-for", self.address.to_string())
    }
}
