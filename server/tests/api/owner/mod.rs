//! The routes for an owner's items and everything attached to them.

mod claims;
mod conversations;
mod flight_lookup;
mod flight_refresh;
mod flight_source;
mod flights;
mod isolation;
mod item_deletion;
mod item_status;
mod items;
mod live;
mod photos;
mod s3_store;
mod scans;
mod support;
mod tags;
mod tracker;
