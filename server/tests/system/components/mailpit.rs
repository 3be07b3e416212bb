use std::net::SocketAddr;

use reqwest::Method;
use serde_json::{Value, json};
use tempfile::TempDir;

use super::build_component_command;
use crate::helpers::{ApiClient, TestDatabase, wait_until};
use crate::support::*;

struct Mailpit {
    smtp_address: SocketAddr,
    api_client: ApiClient,
    _process: ChildProcess,
    _data_directory: TempDir,
}

impl Mailpit {
    fn start() -> Self {
        let smtp_address = SocketAddr::from(([127, 0, 0, 1], allocate_port()));
        let api_address = format!("127.0.0.1:{}", allocate_port());
        let data_directory = TempDir::new().unwrap();
        let process = ChildProcess::spawn(
            build_component_command("mailpit")
                .args(["--disable-version-check", "--smtp-disable-rdns"])
                .arg("--database")
                .arg(data_directory.path().join("mailpit.db"))
                .args([
                    "--smtp",
                    &smtp_address.to_string(),
                    "--listen",
                    &api_address,
                ]),
        );
        Self {
            smtp_address,
            api_client: ApiClient::new(&format!("http://{api_address}")),
            _process: process,
            _data_directory: data_directory,
        }
    }

    async fn wait_for_message(&self) -> Value {
        wait_until("Mailpit receives a message", async || {
            let response = self
                .api_client
                .build_request(Method::GET, "/message/latest")
                .send()
                .await;
            response.ok()?.error_for_status().ok()?.json().await.ok()
        })
        .await
    }
}

#[tokio::test]
async fn french_mail_arrives_with_its_addresses_and_accents() {
    let mailpit = Mailpit::start();
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(
        &database.url,
        &[("SMTP_URL", &format!("smtp://{}", mailpit.smtp_address))],
    )
    .await;
    let owner = Owner::sign_up(&server.client).await;
    owner
        .client
        .patch("/account", json!({ "language": "fr" }))
        .await
        .expect_status(200);

    owner.request_password_reset().await;

    let message = mailpit.wait_for_message().await;
    assert_eq!(
        message["From"],
        json!({ "Name": "Revoir", "Address": "revoir@example.com" })
    );
    assert_eq!(message["To"][0]["Address"], OWNER_EMAIL);
    assert!(
        message["Subject"]
            .as_str()
            .unwrap()
            .contains("réinitialiser")
    );
    assert!(message["Text"].as_str().unwrap().contains("à usage unique"));
}

#[tokio::test]
async fn code_delivered_after_an_smtp_outage_resets_the_password() {
    let (mailpit, proxy) = (Mailpit::start(), FaultProxy::start().await);
    let database = TestDatabase::create().await;
    let server =
        ServerProcess::start(&database.url, &[("SMTP_URL", &proxy.build_url("smtp"))]).await;
    Owner::sign_up(&server.client)
        .await
        .request_password_reset()
        .await;
    server.wait_for_job_failures(1).await;

    proxy.forward_to(mailpit.smtp_address);

    let message = mailpit.wait_for_message().await;
    let code = message["Text"]
        .as_str()
        .unwrap()
        .lines()
        .find(|line| line.len() == 6);
    let confirmation = json!({ "email": OWNER_EMAIL, "code": code, "password": "a new password" });
    server
        .client
        .post("/auth/password-reset/confirm", confirmation)
        .await
        .expect_status(200);
}
