use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::item_links::insert_item_links;
use super::queries::{commit_flight_change, load_flight};
use super::{Flight, FlightLeg, FlightNumber};
use crate::account::lock_account;
use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::Json;
use crate::state::AppState;

const MAX_FLIGHTS_PER_ACCOUNT: i64 = 1000;

/// Carries the leg itself, so that storing it needs no flight source and can be queued offline.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewFlight {
    id: Uuid,
    #[schema(value_type = String, example = "AF1234")]
    flight_iata: FlightNumber,
    date: NaiveDate,
    #[validate(nested)]
    leg: FlightLeg,
    /// A manual leg holds wall-clock times, so its arrival may precede its departure.
    is_manual: bool,
    fetched_at: DateTime<Utc>,
    #[validate(length(max = 500))]
    #[schema(max_items = 500)]
    item_ids: Vec<Uuid>,
}

/// Follow a flight
#[utoipa::path(post, path = "/flights", tag = "flights", request_body = NewFlight,
    responses(
        (status = CREATED, description = "The new flight", body = Flight),
        (status = OK, description = "A replay: the flight as it is now", body = Flight),
        (status = NOT_FOUND, description = "An item does not exist in this account", body = ErrorBody),
        (status = CONFLICT, description = "`id_conflict`", body = ErrorBody),
        (status = UNPROCESSABLE_ENTITY, description = "`validation_failed` or `flight_limit_reached`", body = ErrorBody),
    ))]
pub async fn create_flight(
    State(state): State<AppState>,
    Session { user_id, .. }: Session,
    Json(request): Json<NewFlight>,
) -> ApiResult<(StatusCode, Json<Flight>)> {
    if !request.is_manual && !request.leg.is_chronological() {
        return Err(ApiError::invalid_field(
            "leg.arrScheduled",
            "arrScheduled must be after depScheduled",
        ));
    }

    let mut transaction = state.pool.begin().await?;
    lock_account(&mut transaction, user_id).await?;
    let existing = sqlx::query!(
        r#"SELECT count(*) AS "flight_count!", coalesce(bool_or(id = $2), false) AS "is_replay!"
           FROM flights WHERE owner_id = $1"#,
        user_id,
        request.id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if existing.is_replay {
        let flight = load_flight(&mut *transaction, user_id, request.id).await?;
        return Ok((StatusCode::OK, Json(flight)));
    }
    if existing.flight_count >= MAX_FLIGHTS_PER_ACCOUNT {
        let message = format!("account has reached its limit of {MAX_FLIGHTS_PER_ACCOUNT} flights");
        return Err(ApiError::new(ErrorCode::FlightLimitReached, message));
    }

    insert_flight(&mut transaction, user_id, &request).await?;
    insert_item_links(&mut transaction, user_id, request.id, &request.item_ids).await?;
    let flight = commit_flight_change(transaction, user_id, request.id).await?;
    Ok((StatusCode::CREATED, Json(flight)))
}

async fn insert_flight(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    flight: &NewFlight,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO flights (id, owner_id, flight_iata, departure_date, leg, is_manual, fetched_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING RETURNING id",
        flight.id,
        owner_id,
        flight.flight_iata.as_str(),
        flight.date,
        sqlx::types::Json(&flight.leg) as _,
        flight.is_manual,
        // A future time would make every refresh look older than the stored leg.
        flight.fetched_at.min(Utc::now()),
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::id_conflict("flight"))?;
    Ok(())
}
