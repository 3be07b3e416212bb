//! Texts of the finder pages, pushes and emails. The Fluent files in `locales/` are embedded.

mod locale;
mod negotiation;

pub use locale::Locale;
pub use negotiation::negotiate_locale;
use serde::Serialize;

/// Returns the serialised name of a unit enum variant, which is also its key in the Fluent files.
pub fn get_variant_name(variant: &impl Serialize) -> String {
    match serde_json::to_value(variant) {
        Ok(serde_json::Value::String(name)) => name,
        _ => unreachable!("variant must be a unit enum variant"),
    }
}
