//! The push gateway, SMTP, S3 and the flight source are down, stalled or return garbage.

use serde_json::json;

use super::wait_for_job_purge;
use crate::helpers::photos::create_jpeg;
use crate::helpers::{TestDatabase, wait_until};
use crate::support::*;

/// A server with one failing outside service.
struct Scenario {
    server: ServerProcess,
    owner: Owner,
    proxy: FaultProxy,
    database: TestDatabase,
}

impl Scenario {
    /// `variable` is the URL setting of the service that fails.
    async fn start(variable: &str, fault: Fault) -> Self {
        let database = TestDatabase::create().await;
        let proxy = FaultProxy::start().await;
        proxy.set_fault(fault);
        let url = proxy.build_url(if variable == "SMTP_URL" {
            "smtp"
        } else {
            "http"
        });
        let mut variables = vec![(variable, url.as_str())];
        if variable == "S3_ENDPOINT_URL" {
            variables.push(("S3_BUCKET", "photos"));
        }
        let server = ServerProcess::start(&database.url, &variables).await;
        let owner = Owner::sign_up(&server.client).await;
        Self {
            server,
            owner,
            proxy,
            database,
        }
    }

    /// Scans the tag once the server has connected to the failing service.
    async fn scan_during_fault(&self) -> FinderScan {
        self.proxy.wait_for_connection().await;
        self.scan_tag().await
    }

    async fn scan_tag(&self) -> FinderScan {
        let scan = Finder::generate()
            .scan_tag(&self.server.client, TAG_CODE)
            .await
            .unwrap();
        self.owner
            .client
            .get(&format!("/scans/{}", scan.id))
            .await
            .expect_status(200);
        scan
    }
}

async fn assert_push_is_delivered_after(fault: Fault) {
    let scenario = Scenario::start("PUSH_GATEWAY_URL", fault).await;
    let scans = [
        scenario.scan_tag().await,
        scenario.scan_during_fault().await,
    ];

    let gateway = GatewayServer::start().await;
    scenario.proxy.forward_to(gateway.get_address());

    for scan in scans {
        gateway.wait_for_push(scan.id, None).await;
    }
}

async fn assert_mail_is_rescheduled_after(fault: Fault) {
    let scenario = Scenario::start("SMTP_URL", fault).await;

    scenario.owner.request_password_reset().await;

    scenario.scan_during_fault().await;
    assert!(scenario.server.wait_for_job_failures(1).await[0].contains("delay=2s"));
}

async fn assert_photo_upload_gets_503(fault: Fault) {
    let scenario = Scenario::start("S3_ENDPOINT_URL", fault).await;

    let (response, _) = tokio::join!(
        scenario.owner.upload_photo(create_jpeg()),
        scenario.scan_during_fault()
    );

    response.assert_error(503, "service_unavailable");
    assert_eq!(
        scenario.owner.client.list_items().await[0]["photoId"],
        json!(null)
    );
}

async fn assert_flight_lookup_gets_503(fault: Fault) {
    let scenario = Scenario::start("FLIGHT_SOURCE_URL", fault).await;
    let path = format!(
        "/flight-legs?flightIata=AF1234&date={}",
        chrono::Utc::now().date_naive()
    );

    let (response, _) = tokio::join!(
        scenario.owner.client.get(&path),
        scenario.scan_during_fault()
    );

    response.assert_error(503, "flight_source_unavailable");
}

macro_rules! define_fault_tests {
    ($($name:ident: $assertion:ident($fault:ident);)*) => {
        $(#[tokio::test]
        async fn $name() {
            $assertion(Fault::$fault).await;
        })*
    };
}

define_fault_tests! {
    push_is_retried_after_a_gateway_outage: assert_push_is_delivered_after(Down);
    push_is_retried_after_a_gateway_timeout: assert_push_is_delivered_after(Stalled);
    push_is_retried_after_an_unexpected_response: assert_push_is_delivered_after(UnexpectedPage);
    mail_is_rescheduled_after_an_smtp_outage: assert_mail_is_rescheduled_after(Down);
    mail_is_rescheduled_after_an_smtp_timeout: assert_mail_is_rescheduled_after(Stalled);
    mail_is_rescheduled_after_a_garbage_response: assert_mail_is_rescheduled_after(Garbage);
    photo_upload_gets_503_during_an_s3_outage: assert_photo_upload_gets_503(Down);
    photo_upload_gets_503_after_an_s3_timeout: assert_photo_upload_gets_503(Stalled);
    photo_upload_gets_503_after_a_garbage_response: assert_photo_upload_gets_503(Garbage);
    flight_lookup_gets_503_during_a_source_outage: assert_flight_lookup_gets_503(Down);
    flight_lookup_gets_503_after_a_source_timeout: assert_flight_lookup_gets_503(Stalled);
    flight_lookup_gets_503_after_an_unexpected_response: assert_flight_lookup_gets_503(UnexpectedPage);
}

#[tokio::test]
async fn retry_delay_doubles() {
    let scenario = Scenario::start("PUSH_GATEWAY_URL", Fault::Down).await;

    scenario.scan_tag().await;

    let failures = scenario.server.wait_for_job_failures(2).await;
    assert!(
        failures[0].contains("delay=2s") && failures[1].contains("delay=4s"),
        "{failures:?}"
    );
}

#[tokio::test]
async fn failed_and_finished_attempts_are_purged() {
    let scenario = Scenario::start("PUSH_GATEWAY_URL", Fault::Down).await;
    scenario.scan_tag().await;
    scenario.server.wait_for_job_failures(1).await;

    let gateway = GatewayServer::start().await;
    scenario.proxy.forward_to(gateway.get_address());

    wait_for_job_purge(&scenario.database).await;
    assert_eq!(gateway.get_notifications().await.len(), 1);
}

#[tokio::test]
async fn unregistered_push_token_is_removed() {
    let scenario = Scenario::start("PUSH_GATEWAY_URL", Fault::Down).await;
    let gateway = GatewayServer::start().await;
    gateway.report_unregistered(Owner::PUSH_TOKEN).await;
    scenario.proxy.forward_to(gateway.get_address());

    scenario.scan_tag().await;

    wait_until("the token is removed", async || {
        let user = scenario.owner.client.get("/account").await.body;
        (user["pushTokens"] == json!([])).then_some(())
    })
    .await;
}
