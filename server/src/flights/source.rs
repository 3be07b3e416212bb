use async_trait::async_trait;
use chrono::NaiveDate;

use super::{FlightLeg, FlightNumber};

#[async_trait]
pub trait FlightSource: Send + Sync {
    /// Returns every leg of `number` that departs on `date`, local to its departure airport.
    /// An empty list means that the flight was not found.
    async fn lookup(
        &self,
        number: &FlightNumber,
        date: NaiveDate,
    ) -> anyhow::Result<Vec<FlightLeg>>;
}
