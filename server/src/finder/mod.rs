//! The public site: server-rendered pages for the person who found an item.

mod conversation;
mod item;
mod pages;
mod recorder;
mod routes;
mod scan_token;
mod submission;
mod visitor;

pub use recorder::ScanRecorder;
pub use routes::build_router;
