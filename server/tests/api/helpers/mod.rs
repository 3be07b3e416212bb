mod client;
mod database;
mod server;
mod wait;

pub use client::{ApiClient, ApiResponse, PASSWORD};
pub use database::TestDatabase;
pub use server::TestServer;
pub use wait::wait_until;
