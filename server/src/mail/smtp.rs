use std::time::Duration;

use anyhow::{Context, anyhow, bail, ensure};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

use super::{Mail, Mailer};
use crate::config::{Environment, has_loopback_host};

const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    /// Returns `None` when `SMTP_URL` is unset.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(url) = environment.parse_optional::<Url>("SMTP_URL")? else {
            return Ok(None);
        };
        ensure!(
            requires_tls(&url) || has_loopback_host(&url),
            "SMTP_URL must use smtps:// or ?tls=required unless its host is loopback"
        );
        let sender = environment.parse_required("MAIL_FROM")?;
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Some(Self { transport, sender }))
    }
}

fn requires_tls(url: &Url) -> bool {
    let tls_mode = url.query_pairs().find(|(name, _)| name == "tls");
    url.scheme() == "smtps" || tls_mode.is_some_and(|(_, mode)| mode == "required")
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.to.parse()?))
            .message_id(Some(format!(
                "<{}@{}>",
                uuid::Uuid::new_v4(),
                self.sender.email.domain()
            )))
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;

        // lettre's own timeout covers connecting, but not a peer that stalls afterwards.
        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|_| anyhow!("SMTP server did not respond within {SEND_TIMEOUT:?}"))?;
        let Err(error) = result else { return Ok(()) };
        match error.status() {
            // The text of an SMTP reply can quote the recipient's address.
            Some(status) => bail!("SMTP server responded with status {status}"),
            None if error.is_response() => bail!("SMTP server sent a malformed reply"),
            None => bail!("SMTP delivery failed: {error}"),
        }
    }
}
