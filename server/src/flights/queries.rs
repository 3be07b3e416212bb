use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::FlightLeg;
use crate::error::{ApiError, ApiResult};
use crate::live::{Collection, publish_change};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Flight {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub flight_iata: String,
    /// The departure date, local to the departure airport.
    pub date: NaiveDate,
    pub item_ids: Vec<Uuid>,
    /// True when the user entered the leg. Such a flight is never refreshed.
    pub is_manual: bool,
    pub fetched_at: DateTime<Utc>,
    #[serde(flatten)]
    pub leg: FlightLeg,
}

/// Returns the owner's flights in order of departure.
pub async fn list_flights(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Flight>> {
    let mut flights = select_flights(executor, owner_id, None).await?;
    flights.sort_by_key(|flight| (flight.leg.dep_scheduled, flight.id));
    Ok(flights)
}

pub async fn load_flight(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    flight_id: Uuid,
) -> ApiResult<Flight> {
    let mut flights = select_flights(executor, owner_id, Some(flight_id)).await?;
    flights.pop().ok_or_else(|| ApiError::not_found("flight"))
}

/// Checks that the flight is the owner's, and blocks its deletion until the transaction ends.
pub async fn lock_flight(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    flight_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM flights WHERE id = $1 AND owner_id = $2 FOR KEY SHARE",
        flight_id,
        owner_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("flight"))?;
    Ok(())
}

/// Publishes the change, commits, and returns the flight as it was committed.
pub async fn commit_flight_change(
    mut transaction: PgTransaction<'_>,
    owner_id: Uuid,
    flight_id: Uuid,
) -> ApiResult<Flight> {
    let flight = load_flight(&mut *transaction, owner_id, flight_id).await?;
    publish_change(&mut *transaction, owner_id, Collection::Flights).await?;
    transaction.commit().await?;
    Ok(flight)
}

async fn select_flights(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    flight_id: Option<Uuid>,
) -> sqlx::Result<Vec<Flight>> {
    sqlx::query!(
        r#"SELECT id, flight_iata, departure_date, leg AS "leg: Json<FlightLeg>", is_manual, fetched_at,
                  ARRAY(SELECT item_id FROM flight_items WHERE flight_id = flights.id
                        ORDER BY link_order) AS "item_ids!"
           FROM flights WHERE owner_id = $1 AND ($2::uuid IS NULL OR id = $2)"#,
        owner_id,
        flight_id,
    )
    .map(|row| Flight {
        id: row.id,
        owner_id,
        flight_iata: row.flight_iata,
        date: row.departure_date,
        item_ids: row.item_ids,
        is_manual: row.is_manual,
        fetched_at: row.fetched_at,
        leg: row.leg.0,
    })
    .fetch_all(executor)
    .await
}
