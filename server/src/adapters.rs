//! The outside services that the server calls. The entry point chooses the implementations.

use std::sync::Arc;

use crate::config::Environment;
use crate::mail::{Mailer, SmtpMailer};

/// `None` means that the operator has not configured the service.
#[derive(Clone)]
pub struct Adapters {
    pub mailer: Option<Arc<dyn Mailer>>,
}

impl Adapters {
    /// Builds the production adapters.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        Ok(Self {
            mailer: SmtpMailer::from_environment(environment)?.map(|mailer| Arc::new(mailer) as _),
        })
    }

    pub fn log_unconfigured_services(&self) {
        if self.mailer.is_none() {
            tracing::warn!("SMTP_URL is unset: password reset and email alerts are disabled");
        }
    }
}
