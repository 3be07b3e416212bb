//! What the finder sends: a message, a position or both.

mod form;
mod storage;

pub use form::{FINDER_PRESETS, FormError, FormFields, PostedForm};
pub use storage::save_submission;
