//! HTML rendering. The templates are in `templates/`, and escape every value by default.

mod item_page;
mod layout;
mod message_form;
mod notice;

pub use item_page::{ItemPage, PageKind, render_message};
pub use layout::add_security_headers;
pub use notice::Notice;
