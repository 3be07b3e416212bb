use std::sync::Arc;

use async_trait::async_trait;
use revoir_server::mail::{Mail, Mailer};

use super::set_alert_email;
use crate::finder::start_with_tagged_item;
use crate::helpers::{TaggedItem, TestServer};

const ALERT_ADDRESS: &str = "alerts@example.org";

struct StalledMailer(tokio::sync::Notify);

#[async_trait]
impl Mailer for StalledMailer {
    async fn send_mail(&self, _: Mail) -> anyhow::Result<()> {
        self.0.notify_one();
        std::future::pending().await
    }
}

#[tokio::test]
async fn alert_email_quotes_the_message_of_the_finder() {
    let (server, item, finder) = start_with_tagged_item().await;
    set_alert_email(&server, ALERT_ADDRESS).await;

    finder
        .send_message(&item.tag_path, "Belt 28\nTerminal 2")
        .await;

    let mails = server.wait_for_mail(2).await;
    let mail = mails
        .iter()
        .find(|mail| mail.body.contains("> Belt 28\n> Terminal 2"))
        .unwrap();
    assert_eq!(mail.to, ALERT_ADDRESS);
    assert_eq!(mail.subject, "Your Weekend case tag was scanned");
}

#[tokio::test]
async fn no_email_is_sent_without_a_confirmed_address() {
    let (server, item, finder) = start_with_tagged_item().await;

    finder.scan_tag(&item.code).await;

    server.wait_for_idle_jobs().await;
    assert!(server.mailer.get_sent_mail().is_empty());
}

#[tokio::test]
async fn tag_sends_at_most_10_emails_an_hour() {
    let (server, item, _) = start_with_tagged_item().await;
    set_alert_email(&server, ALERT_ADDRESS).await;

    for _ in 0..12 {
        server.create_finder().scan_tag(&item.code).await;
    }

    server.wait_for_idle_jobs().await;
    assert_eq!(server.mailer.get_sent_mail().len(), 10);
}

#[tokio::test]
async fn stalled_mail_server_does_not_block_pushes() {
    let mailer = Arc::new(StalledMailer(Default::default()));
    let server = TestServer::start_with(|config, adapters| {
        config.job_worker_count = 1;
        adapters.mailer = Some(mailer.clone());
    })
    .await;
    let item = TaggedItem::create(&server).await;
    item.register_push_token("device", "ios").await;
    set_alert_email(&server, ALERT_ADDRESS).await;
    server.create_finder().scan_tag(&item.code).await;
    mailer.0.notified().await;

    server.create_finder().scan_tag(&item.code).await;

    assert_eq!(server.wait_for_pushes(2).await.len(), 2);
}
