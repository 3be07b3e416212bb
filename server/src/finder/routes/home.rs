//! Pages that read no data.

use std::collections::HashMap;

use axum::extract::Query;
use axum::response::{IntoResponse, Redirect, Response};

use crate::finder::pages::Notice;
use crate::finder::visitor::Visitor;
use crate::tags::TagCode;

pub async fn get_home_page(visitor: Visitor) -> Response {
    Notice::Home.render_response(&visitor, None)
}

pub async fn redirect_to_typed_code(
    visitor: Visitor,
    Query(mut query): Query<HashMap<String, String>>,
) -> Response {
    let Some(input) = query.remove("code") else {
        return Notice::Home.render_response(&visitor, None);
    };
    match input.parse::<TagCode>() {
        Ok(code) => Redirect::to(&visitor.build_url(&format!("/t/{code}"))).into_response(),
        Err(_) => Notice::InvalidCode(input).render_response(&visitor, None),
    }
}

pub async fn get_sent_page(visitor: Visitor) -> Response {
    Notice::Sent.render_response(&visitor, None)
}

pub async fn get_not_found_page(visitor: Visitor) -> Response {
    Notice::NotFound.render_response(&visitor, None)
}
