use std::cell::RefCell;

use futures_util::future::join_all;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use crate::helpers::{ApiClient, TestDatabase, collect_field, wait_until};
use crate::support::*;

const FINDER_COUNT: usize = 8;
const MAX_SCANS_PER_FINDER: usize = 500;
const MESSAGE_COUNT_BEFORE_KILL: usize = 50;
const MESSAGE: &str = "At belt 4";

#[derive(Default)]
struct Acknowledgements {
    scans: Vec<FinderScan>,
    scans_with_message: Vec<FinderScan>,
}

/// Scans the tag and sends a message, each time as a new finder, until a request fails.
async fn generate_load(
    client: &ApiClient,
    acknowledged: &RefCell<Acknowledgements>,
) -> reqwest::Result<()> {
    for _ in 0..MAX_SCANS_PER_FINDER {
        let finder = Finder::generate();
        let scan = finder.scan_tag(client, TAG_CODE).await?;
        acknowledged.borrow_mut().scans.push(scan.clone());
        finder.send_message(client, &scan, MESSAGE).await?;
        acknowledged.borrow_mut().scans_with_message.push(scan);
    }
    Ok(())
}

async fn kill_under_load(server: &ServerProcess) -> Acknowledgements {
    let acknowledged = RefCell::<Acknowledgements>::default();
    let load = join_all((0..FINDER_COUNT).map(|_| generate_load(&server.client, &acknowledged)));
    let kill = async {
        wait_until("the load is running", async || {
            (acknowledged.borrow().scans_with_message.len() >= MESSAGE_COUNT_BEFORE_KILL)
                .then_some(())
        })
        .await;
        server.process.send_signal("KILL").await;
    };
    let (results, ()) = tokio::join!(load, kill);
    assert!(
        results.iter().all(Result::is_err),
        "the load ended before SIGKILL"
    );
    acknowledged.into_inner()
}

#[tokio::test]
async fn acknowledged_scans_and_messages_exist_after_sigkill() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;
    let owner = Owner::sign_up(&server.client).await;

    let acknowledged = kill_under_load(&server).await;

    let server = ServerProcess::start(&database.url, &[]).await;
    let client = owner.connect_to(&server.client);
    for scan in &acknowledged.scans {
        client
            .get(&format!("/scans/{}", scan.id))
            .await
            .expect_status(200);
    }
    for scan in &acknowledged.scans_with_message {
        let conversation = client
            .get(&format!("/scans/{}/messages", scan.id))
            .await
            .body;
        assert_eq!(collect_field(&conversation["messages"], "text")[0], MESSAGE);
    }
}

#[tokio::test]
async fn queued_and_interrupted_pushes_are_delivered_after_sigkill() {
    let database = TestDatabase::create().await;
    // The stalled gateway keeps the first jobs running and the others queued until SIGKILL.
    let stalled_gateway = FaultProxy::start().await;
    stalled_gateway.set_fault(Fault::Stalled);
    let server = ServerProcess::start(
        &database.url,
        &[("PUSH_GATEWAY_URL", &stalled_gateway.build_url("http"))],
    )
    .await;
    Owner::sign_up(&server.client).await;
    let interrupted_scan = Finder::generate()
        .scan_tag(&server.client, TAG_CODE)
        .await
        .unwrap();
    stalled_gateway.wait_for_connection().await;

    let acknowledged = kill_under_load(&server).await;

    let gateway = GatewayServer::start().await;
    let _server =
        ServerProcess::start(&database.url, &[("PUSH_GATEWAY_URL", &gateway.get_url())]).await;
    gateway.wait_for_push(interrupted_scan.id, None).await;
    for scan in &acknowledged.scans {
        gateway.wait_for_push(scan.id, None).await;
    }
    for scan in &acknowledged.scans_with_message {
        gateway.wait_for_push(scan.id, Some(MESSAGE)).await;
    }
}

#[tokio::test]
async fn sigterm_completes_a_scan_request_in_progress() {
    let database = TestDatabase::create().await;
    let mut server = ServerProcess::start(&database.url, &[]).await;
    Owner::sign_up(&server.client).await;
    let mut stream = TcpStream::connect(&server.address).await.unwrap();
    let head = format!(
        "POST /t/{TAG_CODE} HTTP/1.1\r\nhost: localhost\r\nexpect: 100-continue\r\n\
         content-type: application/x-www-form-urlencoded\r\ncontent-length: 13\r\n\r\n"
    );
    stream.write_all(head.as_bytes()).await.unwrap();
    // "100 Continue" arrives once the handler waits for the body.
    stream.readable().await.unwrap();

    server.process.send_signal("TERM").await;
    wait_until("the listener is closed", async || {
        TcpStream::connect(&server.address).await.err()
    })
    .await;
    stream.write_all(b"message=Hello").await.unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    assert!(response.contains("HTTP/1.1 303"), "{response}");
    assert!(server.process.wait_for_exit().await.success());
}

#[tokio::test]
async fn open_live_connections_do_not_block_shutdown() {
    let database = TestDatabase::create().await;
    let mut server = ServerProcess::start(&database.url, &[]).await;
    let owner = Owner::sign_up(&server.client).await;
    let scan = Finder::generate()
        .scan_tag(&server.client, TAG_CODE)
        .await
        .unwrap();
    let _socket = LiveSocket::connect(&owner.client).await;
    let request = server
        .client
        .build_page_request(reqwest::Method::GET, &format!("/s/{}/events", scan.token));
    let _event_stream = request.send().await.unwrap().error_for_status().unwrap();

    server.process.send_signal("TERM").await;

    assert!(server.process.wait_for_exit().await.success());
    assert!(!server.process.read_output().contains("shutdown timed out"));
}
