//! Two instances on one database.

use std::collections::HashSet;

use futures_util::future::try_join_all;
use serde_json::json;

use super::wait_for_job_purge;
use crate::helpers::TestDatabase;
use crate::support::*;

/// Both start at once on an empty database, so their migrations race.
async fn start_instances(
    database: &TestDatabase,
    variables: &[(&str, &str)],
) -> [ServerProcess; 2] {
    let start_instance = || ServerProcess::start(&database.url, variables);
    tokio::join!(start_instance(), start_instance()).into()
}

#[tokio::test]
async fn racing_loads_from_one_browser_make_one_scan_and_one_push() {
    let database = TestDatabase::create().await;
    let gateway = GatewayServer::start().await;
    let servers = start_instances(&database, &[("PUSH_GATEWAY_URL", &gateway.get_url())]).await;
    Owner::sign_up(&servers[0].client).await;
    let round_count = 10;

    for _ in 0..round_count {
        let finder = Finder::generate();
        let loads = (0..16).map(|index| finder.scan_tag(&servers[index % 2].client, TAG_CODE));
        let scans = try_join_all(loads).await.unwrap();
        assert_eq!(
            scans
                .iter()
                .map(|scan| scan.id)
                .collect::<HashSet<_>>()
                .len(),
            1
        );
    }

    wait_for_job_purge(&database).await;
    assert_eq!(gateway.get_notifications().await.len(), round_count);
}

#[tokio::test]
async fn scan_on_one_instance_reaches_a_socket_on_the_other() {
    let database = TestDatabase::create().await;
    let finder_server = ServerProcess::start(&database.url, &[]).await;
    // Without workers, this instance can learn of the scan only through the database.
    let owner_server = ServerProcess::start(&database.url, &[("JOB_WORKER_COUNT", "0")]).await;
    let owner = Owner::sign_up(&owner_server.client).await;
    let mut socket = LiveSocket::connect(&owner.client).await;

    Finder::generate()
        .scan_tag(&finder_server.client, TAG_CODE)
        .await
        .unwrap();

    socket.wait_for_change("scans").await;
}

#[tokio::test]
async fn sign_out_on_one_instance_applies_to_the_other() {
    let database = TestDatabase::create().await;
    let [first, second] = start_instances(&database, &[]).await;
    let owner = Owner::sign_up(&first.client).await;

    owner
        .connect_to(&second.client)
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    owner
        .client
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
}
