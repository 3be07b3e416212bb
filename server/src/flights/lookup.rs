use axum::extract::State;
use chrono::NaiveDate;
use serde::Deserialize;
use utoipa::IntoParams;
use validator::Validate;

use super::FlightNumber;
use super::lookup_cache::FlightLookup;
use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::{Json, Query};
use crate::state::AppState;

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct LookupParameters {
    /// Case, spaces and leading zeros are ignored.
    #[param(example = "AF1234")]
    flight_iata: String,
    /// The departure date, local to the departure airport.
    date: NaiveDate,
}

/// Look up the legs of a flight number on a date
#[utoipa::path(get, path = "/flight-legs", tag = "flights", params(LookupParameters),
    responses(
        (status = OK, description = "One or more legs", body = FlightLookup),
        (status = NOT_FOUND, description = "`flight_not_found`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
        (status = SERVICE_UNAVAILABLE, description = "`flight_source_unavailable`", body = ErrorBody),
    ))]
pub async fn look_up_flight(
    State(state): State<AppState>,
    session: Session,
    Query(parameters): Query<LookupParameters>,
) -> ApiResult<Json<FlightLookup>> {
    let number = parameters
        .flight_iata
        .parse::<FlightNumber>()
        .map_err(|error| ApiError::invalid_field("flightIata", error.to_string()))?;
    // A flight source usually charges for each lookup.
    state.rate_limits.flight_lookups.acquire(session.user_id)?;
    let lookup = state
        .flight_lookups
        .get_lookup(&number, parameters.date)
        .await
        .ok_or(ApiError::new(
            ErrorCode::FlightSourceUnavailable,
            "the flight source is not configured or did not respond",
        ))?;
    if lookup.legs.is_empty() {
        return Err(ApiError::new(
            ErrorCode::FlightNotFound,
            "flightIata has no leg on date",
        ));
    }
    Ok(Json(lookup))
}
