//! The layout of every page. Style and script are inline, so that a page takes one request.

use std::fmt::Display;
use std::sync::LazyLock;

use askama::Template;
use axum::http::{HeaderName, HeaderValue, header};
use axum::response::{Html, Response};
use base64::prelude::{BASE64_STANDARD, Engine};
use sha2::{Digest, Sha256};

use crate::localisation::Locale;

/// Above the size of a page without messages, so that rendering does not reallocate.
const PAGE_CAPACITY_BYTES: usize = 24 * 1024;

static STYLE: LazyLock<String> =
    LazyLock::new(|| compact_source(include_str!("../../../templates/finder.css")));
static SCRIPT: LazyLock<String> =
    LazyLock::new(|| compact_source(include_str!("../../../templates/finder.js")));

static SECURITY_HEADERS: LazyLock<[(HeaderName, HeaderValue); 5]> = LazyLock::new(|| {
    let hash_source = |source: &str| BASE64_STANDARD.encode(Sha256::digest(source));
    let policy = format!(
        "default-src 'none'; style-src 'sha256-{}'; script-src 'sha256-{}'; img-src data:; \
         connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
        hash_source(&STYLE),
        hash_source(&SCRIPT),
    );
    [
        (
            header::CONTENT_SECURITY_POLICY,
            policy.parse().expect("policy is ASCII"),
        ),
        (header::CACHE_CONTROL, HeaderValue::from_static("no-store")),
        (
            header::REFERRER_POLICY,
            HeaderValue::from_static("no-referrer"),
        ),
        (
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ),
        (
            HeaderName::from_static("x-robots-tag"),
            HeaderValue::from_static("noindex"),
        ),
    ]
});

#[derive(Template)]
#[template(path = "layout.html")]
pub struct Layout<'a> {
    pub locale: Locale,
    pub title: &'a str,
    /// The language links' URL, up to and including the `?` or `&` before `lang`.
    pub language_url_prefix: &'a str,
    pub content: &'a dyn Display,
}

impl Layout<'_> {
    pub fn render_html(&self) -> Html<String> {
        let mut html = String::with_capacity(PAGE_CAPACITY_BYTES);
        self.render_into(&mut html)
            .expect("no template expression can fail");
        Html(html)
    }
}

pub async fn add_security_headers(mut response: Response) -> Response {
    response
        .headers_mut()
        .extend(SECURITY_HEADERS.iter().cloned());
    response
}

/// Drops indentation, blank lines and comments that fill a line.
fn compact_source(source: &str) -> String {
    let is_code =
        |line: &&str| !(line.is_empty() || line.starts_with("//") || line.starts_with("/*"));
    source
        .lines()
        .map(str::trim)
        .filter(is_code)
        .collect::<Vec<_>>()
        .join("\n")
}
