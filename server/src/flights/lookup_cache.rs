use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, NaiveDate, Utc};
use moka::future::Cache;
use serde::Serialize;
use utoipa::ToSchema;

use super::{FlightLeg, FlightNumber, FlightSource};

const TIME_TO_LIVE: Duration = Duration::from_secs(5 * 60);
const MAX_ENTRY_COUNT: u64 = 10_000;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FlightLookup {
    /// In order of departure.
    pub legs: Vec<FlightLeg>,
    pub fetched_at: DateTime<Utc>,
}

/// Shares one request to the source among everyone who follows a flight, including callers that
/// arrive while it is in progress. Failures are not cached.
pub struct FlightLookupCache {
    source: Option<Arc<dyn FlightSource>>,
    lookups: Cache<(FlightNumber, NaiveDate), FlightLookup>,
}

impl FlightLookupCache {
    pub fn new(source: Option<Arc<dyn FlightSource>>) -> Self {
        let lookups = Cache::builder()
            .max_capacity(MAX_ENTRY_COUNT)
            .time_to_live(TIME_TO_LIVE)
            .build();
        Self { source, lookups }
    }

    /// Returns `None` when the source fails or none is configured.
    pub async fn get_lookup(&self, number: &FlightNumber, date: NaiveDate) -> Option<FlightLookup> {
        self.lookups
            .optionally_get_with((number.clone(), date), self.fetch_lookup(number, date))
            .await
    }

    async fn fetch_lookup(&self, number: &FlightNumber, date: NaiveDate) -> Option<FlightLookup> {
        let mut legs = self
            .source
            .as_ref()?
            .lookup(number, date)
            .await
            .inspect_err(|error| tracing::warn!("flight source lookup failed: {error:#}"))
            .ok()?;
        legs.sort_by_key(|leg| leg.dep_scheduled);
        Some(FlightLookup {
            legs,
            fetched_at: Utc::now(),
        })
    }
}
