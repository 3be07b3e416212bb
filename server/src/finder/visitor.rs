//! The client of a finder page: its address, browser cookie, language and type.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderName, Method, header};
use axum_extra::extract::CookieJar;
use uuid::{NoContext, Timestamp, Uuid};

use crate::config::Config;
use crate::error::ApiError;
use crate::http::ClientAddress;
use crate::localisation::{Locale, negotiate_locale};
use crate::state::AppState;

const BROWSER_COOKIE: &str = "browser";
const BROWSER_COOKIE_MAX_AGE_SECONDS: u32 = 30 * 24 * 3600;

/// Link-preview and search crawlers. Narrow, because missing a finder is worse than a false alert.
const CRAWLER_USER_AGENTS: [&str; 14] = [
    "facebookexternalhit/",
    "Twitterbot",
    "Slackbot",
    "TelegramBot",
    "Discordbot",
    "LinkedInBot",
    "SkypeUriPreview",
    "Googlebot",
    "bingbot",
    "Applebot",
    "DuckDuckBot",
    "YandexBot",
    "Baiduspider",
    "kakaotalk-scrap",
];

pub struct Visitor {
    pub address: ClientAddress,
    pub browser: Browser,
    pub locale: Locale,
    /// Whether `locale` comes from the `lang` query parameter, which links must then carry.
    pub is_language_chosen: bool,
    /// A crawler or a HEAD request.
    pub is_automated: bool,
    pub is_prefetch: bool,
}

#[derive(Clone, Copy)]
pub struct Browser {
    pub id: Uuid,
    /// The request had no cookie, so no earlier scan can have this `id`.
    pub is_new: bool,
}

impl Visitor {
    /// Adds the chosen language to `path`, which may have a query.
    pub fn build_url(&self, path: &str) -> String {
        if !self.is_language_chosen {
            return path.to_owned();
        }
        let separator = if path.contains('?') { '&' } else { '?' };
        format!("{path}{separator}lang={}", self.locale.get_code())
    }

    pub fn build_cookie_header(&self, config: &Config) -> [(HeaderName, String); 1] {
        let secure = if config.public_url.scheme() == "https" {
            "; Secure"
        } else {
            ""
        };
        let attributes = format!(
            "Max-Age={BROWSER_COOKIE_MAX_AGE_SECONDS}; Path=/; HttpOnly; SameSite=Lax{secure}"
        );
        [(
            header::SET_COOKIE,
            format!("{BROWSER_COOKIE}={}; {attributes}", self.browser.id),
        )]
    }
}

impl FromRequestParts<AppState> for Visitor {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let address = ClientAddress::from_request_parts(parts, state).await?;
        let get_header = |name: &str| {
            let value = parts.headers.get(name);
            value
                .and_then(|value| value.to_str().ok())
                .unwrap_or_default()
        };
        let chosen_locale = find_chosen_locale(parts.uri.query().unwrap_or_default());
        Ok(Self {
            address,
            browser: identify_browser(&CookieJar::from_headers(&parts.headers)),
            locale: chosen_locale
                .or_else(|| negotiate_locale(get_header("accept-language")))
                .unwrap_or_default(),
            is_language_chosen: chosen_locale.is_some(),
            is_automated: parts.method == Method::HEAD || is_crawler(get_header("user-agent")),
            is_prefetch: get_header("sec-purpose").contains("prefetch"),
        })
    }
}

fn find_chosen_locale(query: &str) -> Option<Locale> {
    let (_, code) =
        url::form_urlencoded::parse(query.as_bytes()).find(|(name, _)| name == "lang")?;
    negotiate_locale(&code)
}

fn identify_browser(cookies: &CookieJar) -> Browser {
    let known_id = cookies
        .get(BROWSER_COOKIE)
        .and_then(|cookie| cookie.value().parse().ok());
    Browser {
        // Time-ordered ids append to the index. Without a context, all 74 other bits are random.
        id: known_id.unwrap_or_else(|| Uuid::new_v7(Timestamp::now(NoContext))),
        is_new: known_id.is_none(),
    }
}

fn is_crawler(user_agent: &str) -> bool {
    // WhatsApp's in-app browser names the app too, but never first.
    user_agent.starts_with("WhatsApp/")
        || CRAWLER_USER_AGENTS
            .iter()
            .any(|name| user_agent.contains(name))
}
