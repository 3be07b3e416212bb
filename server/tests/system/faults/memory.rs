//! Floods of expensive requests keep the server's peak memory bounded.

use std::time::Duration;

use futures_util::future::join_all;
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;
use tokio::time::timeout;

use crate::helpers::TestDatabase;
use crate::helpers::photos::create_jpeg;
use crate::support::*;

/// The kernel's counter is approximate, so a later reading can be slightly lower.
fn read_peak_memory_megabytes(server: &ServerProcess) -> usize {
    let status =
        std::fs::read_to_string(format!("/proc/{}/status", server.process.get_id())).unwrap();
    let (_, rest) = status.split_once("VmHWM:").unwrap();
    rest.split_whitespace()
        .next()
        .unwrap()
        .parse::<usize>()
        .unwrap()
        / 1024
}

/// A small JPEG whose frame header declares 16,000 x 16,000 pixels, 768 MB when decoded.
fn build_decompression_bomb() -> Vec<u8> {
    let mut jpeg = create_jpeg();
    let frame_header = jpeg
        .windows(2)
        .position(|marker| marker == [0xff, 0xc0])
        .unwrap();
    jpeg[frame_header + 5..frame_header + 9]
        .copy_from_slice([16_000_u16.to_be_bytes(); 2].as_flattened());
    jpeg
}

#[tokio::test]
async fn decompression_bombs_are_refused_without_decoding() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;
    let owner = Owner::sign_up(&server.client).await;
    let initial_peak = read_peak_memory_megabytes(&server);

    let responses = join_all((0..16).map(|_| owner.upload_photo(build_decompression_bomb()))).await;

    for response in responses {
        response.assert_error(422, "image_too_large");
    }
    let growth = read_peak_memory_megabytes(&server).saturating_sub(initial_peak);
    assert!(growth < 100, "peak memory grew by {growth} MB");
}

#[tokio::test]
async fn concurrent_sign_ins_do_not_all_hash_at_once() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;
    let initial_peak = read_peak_memory_megabytes(&server);
    let core_count = std::thread::available_parallelism().unwrap().get();
    let emails: Vec<_> = (0..100)
        .map(|index| format!("{index}@example.com"))
        .collect();

    join_all(
        emails
            .iter()
            .map(|email| server.client.sign_in(email, "incorrect")),
    )
    .await;

    // One hash takes 19 MB, so 100 at once would take 1,900 MB.
    let growth = read_peak_memory_megabytes(&server).saturating_sub(initial_peak);
    assert!(
        growth < 200 + 19 * core_count,
        "peak memory grew by {growth} MB"
    );
}

#[tokio::test]
async fn incomplete_uploads_are_not_all_buffered() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[]).await;
    let owner = Owner::sign_up(&server.client).await;
    let initial_peak = read_peak_memory_megabytes(&server);
    let request_start = format!(
        "PUT /api/v1/items/{}/photo HTTP/1.1\r\nhost: localhost\r\nauthorization: Bearer {}\r\n\
         content-type: multipart/form-data; boundary=x\r\ncontent-length: 10000000\r\n\r\n\
         --x\r\ncontent-disposition: form-data; name=\"file\"\r\n\r\n{}",
        owner.item_id,
        owner.client.token.as_ref().unwrap(),
        "a".repeat(9_000_000),
    );

    let _open_streams = join_all((0..100).map(async |_| {
        let mut stream = TcpStream::connect(&server.address).await.unwrap();
        // The write blocks or fails when the server declines to read the body.
        let _ = timeout(
            Duration::from_secs(10),
            stream.write_all(request_start.as_bytes()),
        )
        .await;
        stream
    }))
    .await;

    // Buffering all of them would take at least 900 MB.
    let growth = read_peak_memory_megabytes(&server).saturating_sub(initial_peak);
    assert!(growth < 600, "peak memory grew by {growth} MB");
}
