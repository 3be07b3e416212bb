//! The client of the contract in docs/flight-source.md.

use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use chrono::NaiveDate;
use reqwest::Client;
use serde::Deserialize;
use url::Url;
use validator::Validate;

use super::{FlightLeg, FlightNumber, FlightSource};
use crate::config::Environment;
use crate::http::fetch_response_body;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(5);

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
        let request = self
            .client
            .get(self.url.clone())
            .query(&[("flightIata", number.as_str()), ("date", &date.to_string())]);
        parse_legs(&fetch_response_body(request).await?)
    }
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
