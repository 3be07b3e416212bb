//! The outside services that the server calls. The entry point chooses the implementations.

use std::sync::Arc;

use crate::apple::{APPLE_ORIGIN, AppleClient, AppleIdentityProvider};
use crate::config::Environment;
use crate::flights::{FlightSource, HttpFlightSource};
use crate::mail::{Mailer, SmtpMailer};
use crate::notifications::{GorushGateway, PushGateway};
use crate::photos::{PhotoStore, create_photo_store};

/// `None` means that the operator has not configured the service.
#[derive(Clone)]
pub struct Adapters {
    pub flight_source: Option<Arc<dyn FlightSource>>,
    pub photo_store: Arc<dyn PhotoStore>,
    pub apple: Option<Arc<dyn AppleIdentityProvider>>,
    pub mailer: Option<Arc<dyn Mailer>>,
    pub push_gateway: Option<Arc<dyn PushGateway>>,
}

impl Adapters {
    /// Builds the production adapters.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        Ok(Self {
            flight_source: HttpFlightSource::from_environment(environment)?
                .map(|source| Arc::new(source) as _),
            photo_store: create_photo_store(environment)?,
            apple: AppleClient::from_environment(environment, APPLE_ORIGIN)?
                .map(|client| Arc::new(client) as _),
            mailer: SmtpMailer::from_environment(environment)?.map(|mailer| Arc::new(mailer) as _),
            push_gateway: GorushGateway::from_environment(environment)?
                .map(|gateway| Arc::new(gateway) as _),
        })
    }

    pub fn log_unconfigured_services(&self) {
        if self.flight_source.is_none() {
            tracing::warn!("FLIGHT_SOURCE_URL is unset: flights can only be entered manually");
        }
        if self.apple.is_none() {
            tracing::warn!("APPLE_PRIVATE_KEY is unset: Apple sign-in is disabled");
        }
        if self.push_gateway.is_none() {
            tracing::warn!("PUSH_GATEWAY_URL is unset: no push notification is sent");
        }
        if self.mailer.is_none() {
            tracing::warn!("SMTP_URL is unset: password reset and email alerts are disabled");
        }
    }
}
