//! Alerts that tell an owner about a scan: live update, push and email.

mod content;
mod delivery;
mod gateway;
mod gorush;
mod scan_state;

pub use delivery::{notify_owner, retry_push, send_alert_email};
pub use gateway::{Push, PushGateway, PushOutcome, PushUrgency};
pub use gorush::GorushGateway;
