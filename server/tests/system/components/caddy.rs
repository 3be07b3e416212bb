//! `deploy/Caddyfile`, with a certificate from Caddy's local authority.

use reqwest::{Certificate, Client, Response};
use serde_json::json;
use tempfile::TempDir;

use super::{build_component_command, get_repository_path};
use crate::helpers::{TestDatabase, generate_id, wait_until};
use crate::support::*;

/// Keeps Caddy on loopback, off port 80, and out of the system's trust store.
const TEST_OPTIONS: &str =
    "admin off\ndefault_bind 127.0.0.1\nauto_https disable_redirects\nskip_install_trust";

struct Caddy {
    origin: String,
    client: Client,
    process: ChildProcess,
    _home_directory: TempDir,
}

impl Caddy {
    async fn start(upstream: &str) -> Self {
        let home_directory = TempDir::new().unwrap();
        let caddyfile = std::fs::read_to_string(get_repository_path("deploy/Caddyfile")).unwrap();
        let caddyfile = caddyfile.replacen("\n{\n", &format!("\n{{\n{TEST_OPTIONS}\n"), 1);
        std::fs::write(home_directory.path().join("Caddyfile"), caddyfile).unwrap();

        let host = format!("localhost:{}", allocate_port());
        let process = ChildProcess::spawn(
            build_component_command("caddy")
                .arg("run")
                .current_dir(&home_directory)
                .envs(["HOME", "XDG_DATA_HOME"].map(|name| (name, home_directory.path())))
                .envs([
                    ("REVOIR_HOST", host.as_str()),
                    ("REVOIR_UPSTREAM", upstream),
                ]),
        );
        wait_until("Caddy has a certificate", async || {
            process
                .read_output()
                .contains("certificate obtained")
                .then_some(())
        })
        .await;

        let root_path = home_directory
            .path()
            .join("caddy/pki/authorities/local/root.crt");
        let root = Certificate::from_pem(&std::fs::read(root_path).unwrap()).unwrap();
        let client = Client::builder()
            .no_proxy()
            .tls_certs_only([root])
            .build()
            .unwrap();
        let caddy = Self {
            origin: format!("https://{host}"),
            client,
            process,
            _home_directory: home_directory,
        };
        wait_until("Caddy serves HTTPS", async || {
            caddy.request_page("/health").await.ok()
        })
        .await;
        caddy
    }

    async fn request_page(&self, path: &str) -> reqwest::Result<Response> {
        self.client
            .get(format!("{}{path}", self.origin))
            .send()
            .await
    }
}

#[tokio::test]
async fn finder_page_is_served_over_https_with_hsts() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;
    Owner::sign_up(&server.client).await;
    let caddy = Caddy::start(&server.address).await;

    let response = caddy.request_page(&format!("/t/{TAG_CODE}")).await.unwrap();

    assert_eq!(response.status(), 200);
    assert_eq!(
        response.headers()["strict-transport-security"],
        "max-age=31536000"
    );
}

#[tokio::test]
async fn forged_forwarded_address_does_not_evade_a_rate_limit() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;
    let caddy = Caddy::start(&server.address).await;

    let mut statuses = Vec::new();
    for index in 0..11 {
        let request = caddy
            .client
            .post(format!("{}/api/v1/auth/sign-in", caddy.origin))
            .header("x-forwarded-for", format!("192.0.2.{index}"))
            .json(&json!({ "email": OWNER_EMAIL, "password": "incorrect" }));
        statuses.push(request.send().await.unwrap().status());
    }

    assert_eq!(statuses[9..], [401, 429]);
}

#[tokio::test]
async fn owner_reply_streams_through_without_buffering() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;
    let owner = Owner::sign_up(&server.client).await;
    let scan = Finder::generate()
        .scan_tag(&server.client, TAG_CODE)
        .await
        .unwrap();
    let caddy = Caddy::start(&server.address).await;
    let mut events = caddy
        .request_page(&format!("/s/{}/events", scan.token))
        .await
        .unwrap();

    let reply = json!({ "id": generate_id(), "text": "Arriving at noon" });
    owner
        .client
        .post(&format!("/scans/{}/messages", scan.id), reply)
        .await
        .expect_status(201);

    let mut received = Vec::new();
    wait_until("the reply arrives", async || {
        received.extend(events.chunk().await.unwrap()?);
        String::from_utf8_lossy(&received)
            .contains("Arriving at noon")
            .then_some(())
    })
    .await;
}

#[tokio::test]
async fn failed_request_is_logged_without_its_tag_code() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;
    let caddy = Caddy::start(&server.address).await;
    drop(server);

    let response = caddy.request_page(&format!("/t/{TAG_CODE}")).await.unwrap();

    assert_eq!(response.status(), 502);
    let log = wait_until("Caddy logs the error", async || {
        Some(caddy.process.read_output()).filter(|log| log.contains("http.log.error"))
    })
    .await;
    assert!(!log.contains(TAG_CODE));
}
