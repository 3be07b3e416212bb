//! HTTP infrastructure shared by all routes.

mod client_address;
mod connection;
mod extract;
mod openapi;
mod router;

pub use client_address::ClientAddress;
pub use connection::serve_connections;
pub use extract::{Json, Path, Query};
pub use openapi::render_openapi_json;
pub use router::{API_PREFIX, MAX_BODY_BYTES, build_router};
