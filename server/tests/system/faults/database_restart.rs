use reqwest::Method;
use serde_json::json;

use super::cluster::Cluster;
use crate::helpers::{ApiResponse, wait_until};
use crate::support::*;

async fn get_health_status(server: &ServerProcess) -> u16 {
    ApiResponse::receive(server.client.build_page_request(Method::GET, "/health"))
        .await
        .status
}

#[tokio::test]
async fn requests_get_503_while_the_database_is_down() {
    let cluster = Cluster::create().await;
    let server = ServerProcess::start(&cluster.url, &[]).await;
    let owner = Owner::sign_up(&server.client).await;
    let finder = Finder::generate();

    cluster.stop("fast").await;

    let (health_status, api_response, page) = tokio::join!(
        get_health_status(&server),
        owner.client.get("/items"),
        finder.request_tag_page(&server.client, TAG_CODE),
    );
    assert_eq!(health_status, 503);
    api_response.assert_error(503, "service_unavailable");
    let page = page.unwrap();
    assert_eq!(page.status(), 503);
    assert!(
        page.text()
            .await
            .unwrap()
            .contains("Please keep this page open")
    );
}

#[tokio::test]
async fn http_workers_and_live_updates_recover_after_a_database_crash() {
    let cluster = Cluster::create().await;
    let gateway = GatewayServer::start().await;
    let server =
        ServerProcess::start(&cluster.url, &[("PUSH_GATEWAY_URL", &gateway.get_url())]).await;
    let owner = Owner::sign_up(&server.client).await;
    let mut socket = LiveSocket::connect(&owner.client).await;

    cluster.stop("immediate").await;
    assert_eq!(get_health_status(&server).await, 503);
    cluster.start().await;

    wait_until("the server is healthy", async || {
        (get_health_status(&server).await == 200).then_some(())
    })
    .await;
    let scan = Finder::generate()
        .scan_tag(&server.client, TAG_CODE)
        .await
        .unwrap();
    gateway.wait_for_push(scan.id, None).await;
    // After reconnecting, the server announces every collection once. Only a second announcement
    // proves that notifications flow again.
    socket.wait_for_change("account").await;
    owner
        .client
        .patch("/account", json!({ "displayName": "Ana" }))
        .await
        .expect_status(200);
    socket.wait_for_change("account").await;
}

#[tokio::test]
async fn push_in_progress_during_a_database_restart_is_delivered() {
    let cluster = Cluster::create().await;
    let (gateway, proxy) = (GatewayServer::start().await, FaultProxy::start().await);
    let server = ServerProcess::start(
        &cluster.url,
        &[("PUSH_GATEWAY_URL", &proxy.build_url("http"))],
    )
    .await;
    Owner::sign_up(&server.client).await;
    proxy.set_fault(Fault::Stalled);
    let scan = Finder::generate()
        .scan_tag(&server.client, TAG_CODE)
        .await
        .unwrap();
    proxy.wait_for_connection().await;

    cluster.stop("fast").await;
    assert_eq!(get_health_status(&server).await, 503);
    proxy.forward_to(gateway.get_address());
    cluster.start().await;

    gateway.wait_for_push(scan.id, None).await;
}
