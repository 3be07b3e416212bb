//! Live updates: tells open apps and finder pages that their data changed, on any instance.

mod hub;
mod listener;
mod notification;
mod socket;

pub use hub::{LiveEvent, LiveHub};
pub use listener::spawn_listener;
pub use notification::{Collection, publish_change, publish_scan_change};
pub use socket::upgrade_connection;
