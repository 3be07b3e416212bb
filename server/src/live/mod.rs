//! Live updates: tells an owner's open apps which collection changed.

mod change;

pub use change::{CHANGE_CHANNEL, Change, Collection, publish_change};
