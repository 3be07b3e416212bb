use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::{Flight, list_flights};
use crate::auth::Session;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct FlightList {
    pub flights: Vec<Flight>,
}

/// List the account's flights
#[utoipa::path(get, path = "/flights", tag = "flights",
    responses((status = OK, description = "Every flight, in order of departure", body = FlightList)))]
pub async fn get_flights(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<FlightList>> {
    let flights = list_flights(&state.pool, session.user_id).await?;
    Ok(Json(FlightList { flights }))
}
