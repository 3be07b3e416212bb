mod client;
mod database;
mod finder;
pub mod photos;
mod resources;
mod server;
mod tagged_item;
mod wait;

pub use client::{ApiClient, ApiResponse, PASSWORD};
pub use database::TestDatabase;
pub use finder::{Finder, Page};
pub use resources::{collect_field, generate_id};
pub use server::TestServer;
pub use tagged_item::{OWNER_EMAIL, OWNER_PHONE, TaggedItem};
pub use wait::wait_until;
