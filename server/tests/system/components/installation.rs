use crate::helpers::TestDatabase;
use crate::support::*;

#[tokio::test]
async fn installed_binary_runs_the_primary_flow_from_an_empty_directory() {
    let binary =
        std::env::var("INSTALLED_SERVER_BINARY").expect("run through `npm run test:components`");
    let database = TestDatabase::create().await;
    let gateway = GatewayServer::start().await;
    let server = ServerProcess::start_binary(
        &binary,
        &database.url,
        &[("PUSH_GATEWAY_URL", &gateway.get_url())],
    )
    .await;
    let owner = Owner::sign_up(&server.client).await;
    let finder = Finder::generate();

    let scan = finder.scan_tag(&server.client, TAG_CODE).await.unwrap();
    finder
        .send_message(&server.client, &scan, "At belt 4")
        .await
        .unwrap();

    let push = gateway.wait_for_push(scan.id, Some("At belt 4")).await;
    assert_eq!(push["title"], "Your Blue suitcase tag was scanned");
    assert_eq!(
        owner.client.get("/scans").await.body["scans"][0]["message"],
        "At belt 4"
    );
}
