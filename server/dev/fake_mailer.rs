use std::sync::Mutex;

use async_trait::async_trait;
use revoir_server::mail::{Mail, Mailer};

/// Logs and records mail instead of sending it.
#[derive(Default)]
pub struct FakeMailer {
    sent_mail: Mutex<Vec<Mail>>,
}

impl FakeMailer {
    /// Oldest first.
    pub fn get_sent_mail(&self) -> Vec<Mail> {
        self.sent_mail.lock().unwrap().clone()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        tracing::info!("mail to {}: {}\n{}", mail.to, mail.subject, mail.body);
        self.sent_mail.lock().unwrap().push(mail);
        Ok(())
    }
}
