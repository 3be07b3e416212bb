use std::time::Duration;

use axum::extract::State;
use chrono::{TimeDelta, Utc};
use futures_util::{StreamExt, TryStreamExt, stream};
use tokio::time::sleep;

use super::list::FlightList;
use super::{Flight, FlightLeg, list_flights};
use crate::auth::Session;
use crate::error::ApiResult;
use crate::http::Json;
use crate::live::{Collection, publish_change};
use crate::state::AppState;

/// Flights are refreshed this long before and after their scheduled departure.
const REFRESH_WINDOW: TimeDelta = TimeDelta::hours(24);
const MAX_CONCURRENT_LOOKUPS: usize = 4;
/// Flights that a slow source has not answered by then keep their data.
const REFRESH_TIMEOUT: Duration = Duration::from_secs(8);

/// Refresh the account's flights from the source
///
/// Covers flights within 24 hours of their scheduled departure that were not entered manually.
/// When the source fails, a flight keeps its data and its `fetchedAt`.
#[utoipa::path(post, path = "/flights/refresh", tag = "flights",
    responses((status = OK, description = "Every flight, in order of departure", body = FlightList)))]
pub async fn refresh_flights(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
) -> ApiResult<Json<FlightList>> {
    let mut flights = list_flights(&state.pool, user_id).await?;
    flights.retain(is_refreshable);
    stream::iter(flights)
        .map(|flight| refresh_flight(&state, flight))
        .buffer_unordered(MAX_CONCURRENT_LOOKUPS)
        .take_until(sleep(REFRESH_TIMEOUT))
        .try_collect::<()>()
        .await?;
    let flights = list_flights(&state.pool, user_id).await?;
    Ok(Json(FlightList { flights }))
}

fn is_refreshable(flight: &Flight) -> bool {
    !flight.is_manual && (flight.leg.dep_scheduled - Utc::now()).abs() <= REFRESH_WINDOW
}

async fn refresh_flight(state: &AppState, flight: Flight) -> anyhow::Result<()> {
    let number = flight.flight_iata.parse()?;
    let Some(lookup) = state.flight_lookups.get_lookup(&number, flight.date).await else {
        return Ok(());
    };
    let Some(leg) = find_matching_leg(&lookup.legs, &flight.leg) else {
        return Ok(());
    };
    // Another instance may have stored a newer lookup than the one that this instance has cached.
    sqlx::query!(
        "UPDATE flights SET leg = $2, fetched_at = $3 WHERE id = $1 AND fetched_at < $3",
        flight.id,
        sqlx::types::Json(leg) as _,
        lookup.fetched_at,
    )
    .execute(&state.pool)
    .await?;
    if *leg != flight.leg {
        publish_change(&state.pool, flight.owner_id, Collection::Flights).await?;
    }
    Ok(())
}

/// Ignores the arrival airport, which a diversion changes. A shuttle can depart from one airport
/// twice in a day, so the nearest scheduled departure decides.
fn find_matching_leg<'a>(legs: &'a [FlightLeg], stored_leg: &FlightLeg) -> Option<&'a FlightLeg> {
    legs.iter()
        .filter(|leg| leg.dep_iata == stored_leg.dep_iata)
        .min_by_key(|leg| (leg.dep_scheduled - stored_leg.dep_scheduled).abs())
}
