//! Configuration from environment variables, validated once at start-up.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::num::NonZeroU32;
use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_SESSION_SECRET_BYTES: usize = 32;
const DEFAULT_LISTEN_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8080);
const DEFAULT_JOB_WORKER_COUNT: usize = 16;
const DEFAULT_DATABASE_POOL_SIZE: u32 = 16;
const DEFAULT_MAX_CONNECTION_COUNT: u32 = 10_000;

/// A snapshot of environment variables. An empty value counts as unset.
#[derive(Clone, Default)]
pub struct Environment(HashMap<String, String>);

impl Environment {
    pub fn from_process() -> Self {
        let variables = std::env::vars_os().filter_map(|(name, value)| {
            Some((name.into_string().ok()?, value.into_string().ok()?))
        });
        Self(variables.collect())
    }

    pub fn set(&mut self, name: &str, value: impl Into<String>) {
        self.0.insert(name.to_owned(), value.into());
    }

    pub fn get(&self, name: &str) -> Option<&str> {
        let value = self.0.get(name)?.trim();
        (!value.is_empty()).then_some(value)
    }

    /// Errors name the variable but not its value, which may be a secret.
    pub fn parse_optional<T: FromStr<Err: Display>>(
        &self,
        name: &str,
    ) -> anyhow::Result<Option<T>> {
        self.get(name)
            .map(|value| {
                value
                    .parse()
                    .map_err(|error| anyhow!("{name} is invalid: {error}"))
            })
            .transpose()
    }

    pub fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.parse_optional(name)?
            .with_context(|| format!("{name} is required"))
    }
}

/// Settings of the server itself. Each adapter reads its own variables.
#[derive(Clone)]
pub struct Config {
    pub database: PgConnectOptions,
    pub database_pool_size: u32,
    pub public_url: Url,
    pub session_secret: String,
    /// The number of `X-Forwarded-For` entries to trust, counted from the right.
    pub trusted_proxy_count: usize,
    pub listen_address: SocketAddr,
    pub max_connection_count: u32,
    /// The number of jobs that run concurrently. With 0 the instance serves HTTP only.
    pub job_worker_count: usize,
}

impl Config {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let database = environment.parse_required("DATABASE_URL")?;
        let public_url = parse_public_url(environment)?;

        let session_secret: String = environment.parse_required("SESSION_SECRET")?;
        ensure!(
            session_secret.len() >= MIN_SESSION_SECRET_BYTES,
            "SESSION_SECRET must be at least {MIN_SESSION_SECRET_BYTES} bytes long"
        );

        // TLS ends at a proxy, and a default of 0 would give every client the proxy's address.
        let trusted_proxy_count = environment.parse_optional("TRUSTED_PROXY_COUNT")?;
        ensure!(
            trusted_proxy_count.is_some() || public_url.scheme() != "https",
            "TRUSTED_PROXY_COUNT is required when PUBLIC_URL is https"
        );

        Ok(Self {
            database,
            database_pool_size: environment
                .parse_optional("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_DATABASE_POOL_SIZE, NonZeroU32::get),
            public_url,
            session_secret,
            trusted_proxy_count: trusted_proxy_count.unwrap_or(0),
            listen_address: environment
                .parse_optional("LISTEN_ADDRESS")?
                .unwrap_or(DEFAULT_LISTEN_ADDRESS),
            max_connection_count: environment
                .parse_optional("MAX_CONNECTION_COUNT")?
                .map_or(DEFAULT_MAX_CONNECTION_COUNT, NonZeroU32::get),
            job_worker_count: environment
                .parse_optional("JOB_WORKER_COUNT")?
                .unwrap_or(DEFAULT_JOB_WORKER_COUNT),
        })
    }

    pub fn require_secure_public_url(&self) -> anyhow::Result<()> {
        ensure!(
            self.public_url.scheme() == "https" || has_loopback_host(&self.public_url),
            "PUBLIC_URL must be https unless its host is loopback"
        );
        Ok(())
    }

    /// `PUBLIC_URL` without a trailing slash.
    pub fn get_public_origin(&self) -> &str {
        self.public_url.as_str().trim_end_matches('/')
    }
}

fn parse_public_url(environment: &Environment) -> anyhow::Result<Url> {
    let url: Url = environment.parse_required("PUBLIC_URL")?;
    let is_origin = url.as_str() == format!("{}/", url.origin().ascii_serialization());
    ensure!(
        matches!(url.scheme(), "http" | "https") && is_origin,
        "PUBLIC_URL must be an http or https origin without a path, such as https://tags.example.com"
    );
    Ok(url)
}

pub fn has_loopback_host(url: &Url) -> bool {
    // `Url::host` reports an IPv4 address as a domain under schemes such as smtp.
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    host == "localhost"
        || host
            .parse()
            .is_ok_and(|address: IpAddr| address.is_loopback())
}
