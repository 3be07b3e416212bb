use crate::helpers::{PASSWORD, TestDatabase};
use crate::support::*;

#[tokio::test]
async fn verbose_log_of_failures_holds_no_personal_content_tag_code_or_token() {
    let database = TestDatabase::create().await;
    let proxy = FaultProxy::start().await;
    let variables = [
        ("RUST_LOG", "info,revoir_server=trace,tower_http=trace"),
        ("PUSH_GATEWAY_URL", &proxy.build_url("http")),
        ("SMTP_URL", &proxy.build_url("smtp")),
    ];
    let server = ServerProcess::start(&database.url, &variables).await;
    let owner = Owner::sign_up(&server.client).await;
    let finder = Finder::generate();

    let scan = finder.scan_tag(&server.client, TAG_CODE).await.unwrap();
    finder
        .send_message(&server.client, &scan, "At belt 4")
        .await
        .unwrap();
    owner.request_password_reset().await;
    server.wait_for_job_failures(3).await;

    let log = server.process.read_output();
    assert!(log.contains("/t/{code}"));
    let session_token = owner.client.token.as_ref().unwrap();
    for secret in [
        TAG_CODE,
        &scan.token,
        session_token,
        OWNER_EMAIL,
        PASSWORD,
        Owner::PUSH_TOKEN,
        "At belt 4",
        "Blue suitcase",
    ] {
        assert!(!log.contains(secret), "the log holds {secret}");
    }
}
