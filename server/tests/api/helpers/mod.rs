mod client;
mod database;
mod resources;
mod server;
mod wait;

pub use client::{ApiClient, ApiResponse, PASSWORD};
pub use database::TestDatabase;
pub use resources::{collect_field, generate_id};
pub use server::TestServer;
pub use wait::wait_until;
