use std::net::Ipv4Addr;
use std::sync::Mutex;

use reqwest::header::{COOKIE, HeaderMap, HeaderName, SET_COOKIE};
use reqwest::{Method, RequestBuilder};

use super::ApiClient;

/// A finder's browser: it has its own client address and keeps the site's cookie.
pub struct Finder {
    client: ApiClient,
    headers: HeaderMap,
    cookie: Mutex<Option<String>>,
}

#[derive(Debug)]
pub struct Page {
    pub status: u16,
    pub headers: HeaderMap,
    pub html: String,
}

impl Finder {
    pub fn new(origin: &str) -> Self {
        let finder = Self {
            client: ApiClient::new(origin),
            headers: HeaderMap::new(),
            cookie: Mutex::default(),
        };
        finder.with_header(
            "x-forwarded-for",
            &Ipv4Addr::from_bits(rand::random()).to_string(),
        )
    }

    /// Sends the header with every request.
    pub fn with_header(mut self, name: &'static str, value: &str) -> Self {
        self.headers
            .insert(HeaderName::from_static(name), value.parse().unwrap());
        self
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .client
            .build_page_request(method, path)
            .headers(self.headers.clone());
        match self.cookie.lock().unwrap().as_ref() {
            Some(cookie) => request.header(COOKIE, cookie),
            None => request,
        }
    }

    pub async fn get_page(&self, path: &str) -> Page {
        self.receive_page(self.build_request(Method::GET, path))
            .await
    }

    pub async fn post_form(&self, path: &str, fields: &[(&str, &str)]) -> Page {
        self.receive_page(self.build_request(Method::POST, path).form(fields))
            .await
    }

    /// Loads the tag's page and returns the path of its conversation.
    pub async fn scan_tag(&self, code: &str) -> String {
        self.get_page(&format!("/t/{code}"))
            .await
            .expect_status(200)
            .get_form_action()
    }

    pub async fn send_message(&self, conversation_path: &str, text: &str) {
        self.post_form(conversation_path, &[("message", text)])
            .await
            .expect_status(303);
    }

    pub async fn receive_page(&self, request: RequestBuilder) -> Page {
        let response = request.send().await.unwrap();
        let headers = response.headers().clone();
        if let Some(cookie) = headers.get(SET_COOKIE) {
            let pair = cookie.to_str().unwrap().split(';').next().unwrap();
            *self.cookie.lock().unwrap() = Some(pair.to_owned());
        }
        Page {
            status: response.status().as_u16(),
            headers,
            html: response.text().await.unwrap(),
        }
    }
}

impl Page {
    #[track_caller]
    pub fn expect_status(self, expected: u16) -> Self {
        assert_eq!(self.status, expected, "page: {}", self.get_main_html());
        self
    }

    #[track_caller]
    pub fn get_header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    /// Returns the markup between the first `start` and the next `end`.
    pub fn find_between(&self, start: &str, end: &str) -> Option<&str> {
        Some(self.html.split_once(start)?.1.split_once(end)?.0)
    }

    pub fn get_main_html(&self) -> &str {
        self.find_between("<main>", "</main>").unwrap_or(&self.html)
    }

    #[track_caller]
    pub fn get_form_action(&self) -> String {
        self.find_between(" action=\"", "\"")
            .expect("page has no form action")
            .to_owned()
    }

    #[track_caller]
    pub fn assert_contains(&self, text: &str) {
        assert!(
            self.html.contains(text),
            "{text:?} is not in {}",
            self.get_main_html()
        );
    }

    #[track_caller]
    pub fn assert_omits(&self, text: &str) {
        assert!(
            !self.html.contains(text),
            "{text:?} is in {}",
            self.get_main_html()
        );
    }
}
