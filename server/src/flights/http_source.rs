//! The client of the contract in docs/flight-source.md.

use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use chrono::NaiveDate;
use reqwest::{Client, Response};
use serde::Deserialize;
use url::Url;
use validator::Validate;

use super::{FlightLeg, FlightNumber, FlightSource};
use crate::config::Environment;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_RESPONSE_BYTES: usize = 64_000;

pub struct HttpFlightSource {
    client: Client,
    url: Url,
}

#[derive(Deserialize, Validate)]
struct SourceResponse {
    #[validate(nested)]
    legs: Vec<FlightLeg>,
}

impl HttpFlightSource {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(url) = environment.parse_optional::<Url>("FLIGHT_SOURCE_URL")? else {
            return Ok(None);
        };
        ensure!(
            matches!(url.scheme(), "http" | "https"),
            "FLIGHT_SOURCE_URL must be http or https"
        );
        Self::new(url, REQUEST_TIMEOUT).map(Some)
    }

    pub fn new(url: Url, timeout: Duration) -> anyhow::Result<Self> {
        Ok(Self {
            client: Client::builder().timeout(timeout).build()?,
            url,
        })
    }
}

#[async_trait]
impl FlightSource for HttpFlightSource {
    async fn lookup(
        &self,
        number: &FlightNumber,
        date: NaiveDate,
    ) -> anyhow::Result<Vec<FlightLeg>> {
        // Errors are logged, and the URL holds a user's flight and possibly an API key.
        let response = self
            .client
            .get(self.url.clone())
            .query(&[("flightIata", number.as_str()), ("date", &date.to_string())])
            .send()
            .await
            .and_then(Response::error_for_status)
            .map_err(reqwest::Error::without_url)?;
        parse_legs(&read_limited_body(response).await?)
    }
}

async fn read_limited_body(mut response: Response) -> anyhow::Result<Vec<u8>> {
    let mut body = Vec::new();
    while let Some(chunk) = response
        .chunk()
        .await
        .map_err(reqwest::Error::without_url)?
    {
        body.extend_from_slice(&chunk);
        ensure!(
            body.len() <= MAX_RESPONSE_BYTES,
            "response exceeds {MAX_RESPONSE_BYTES} bytes"
        );
    }
    Ok(body)
}

fn parse_legs(body: &[u8]) -> anyhow::Result<Vec<FlightLeg>> {
    let response: SourceResponse =
        serde_json::from_slice(body).context("response does not match the contract")?;
    response.validate().context("response has an invalid leg")?;
    ensure!(
        response.legs.iter().all(FlightLeg::is_chronological),
        "response has a leg whose arrScheduled is not after its depScheduled"
    );
    Ok(response.legs)
}
