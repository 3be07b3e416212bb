//! The flights that an owner follows, and the source of their data.

mod create;
mod delete;
mod http_source;
mod item_links;
mod leg;
mod list;
mod lookup;
mod lookup_cache;
mod number;
mod queries;
mod refresh;
mod source;

pub use http_source::HttpFlightSource;
pub use leg::{FlightLeg, FlightStatus};
pub use lookup_cache::FlightLookupCache;
pub use number::FlightNumber;
pub use queries::{Flight, list_flights, lock_flight};
pub use source::FlightSource;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(lookup::look_up_flight))
        .routes(routes!(list::get_flights, create::create_flight))
        .routes(routes!(refresh::refresh_flights))
        .routes(routes!(delete::delete_flight))
        .routes(routes!(
            item_links::link_flight_item,
            item_links::unlink_flight_item
        ))
}
