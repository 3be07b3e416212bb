//! Outgoing email.

mod smtp;

use async_trait::async_trait;
use serde::Serialize;
pub use smtp::SmtpMailer;

/// A plain-text email.
#[derive(Clone, Debug, Serialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    /// An error means that a retry may succeed. Its message holds no personal content.
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()>;
}
