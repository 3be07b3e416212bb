//! HTTP infrastructure shared by the routes and the clients of outside services.

mod client_address;
mod connection;
mod extract;
mod openapi;
mod response_body;
mod router;

pub use client_address::ClientAddress;
pub use connection::serve_connections;
pub use extract::{Json, Path, Query};
pub use openapi::render_openapi_json;
pub use response_body::fetch_response_body;
pub use router::{API_PREFIX, MAX_BODY_BYTES, build_router};
