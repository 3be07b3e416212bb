use std::net::SocketAddr;

use aws_sdk_s3::config::{BehaviorVersion, Credentials, Region};
use reqwest::Method;
use tempfile::TempDir;

use super::build_component_command;
use crate::helpers::photos::create_jpeg;
use crate::helpers::{TestDatabase, wait_until};
use crate::support::*;

const BUCKET: &str = "photos";

struct SeaweedFs {
    s3_address: SocketAddr,
    s3_client: aws_sdk_s3::Client,
    _process: ChildProcess,
    _data_directory: TempDir,
}

impl SeaweedFs {
    async fn start() -> Self {
        let data_directory = TempDir::new().unwrap();
        let s3_address = SocketAddr::from(([127, 0, 0, 1], allocate_port()));
        let internal_ports = [
            "master.port",
            "master.port.grpc",
            "volume.port",
            "volume.port.grpc",
            "filer.port",
            "filer.port.grpc",
            "s3.port.grpc",
        ];
        let process = ChildProcess::spawn(
            build_component_command("weed")
                .current_dir(&data_directory)
                .envs([
                    ("AWS_ACCESS_KEY_ID", S3_ACCESS_KEY),
                    ("AWS_SECRET_ACCESS_KEY", S3_SECRET_KEY),
                ])
                .args([
                    "server",
                    "-s3",
                    "-dir=.",
                    "-ip=127.0.0.1",
                    "-ip.bind=127.0.0.1",
                ])
                .args([
                    "-master.telemetry=false",
                    "-master.peers=none",
                    "-master.volumeSizeLimitMB=16",
                ])
                .args([
                    "-s3.port.iceberg=0",
                    &format!("-s3.port={}", s3_address.port()),
                ])
                .args(internal_ports.map(|name| format!("-{name}={}", allocate_port()))),
        );
        let config = aws_sdk_s3::Config::builder()
            .behavior_version(BehaviorVersion::latest())
            .credentials_provider(Credentials::new(
                S3_ACCESS_KEY,
                S3_SECRET_KEY,
                None,
                None,
                "test",
            ))
            .region(Region::new("us-east-1"))
            .endpoint_url(format!("http://{s3_address}"))
            .force_path_style(true);
        let s3_client = aws_sdk_s3::Client::from_conf(config.build());

        wait_until("the bucket is created", async || {
            s3_client.create_bucket().bucket(BUCKET).send().await.ok()
        })
        .await;
        // A new SeaweedFS accepts one write, then blocks the next until about 15 s after its
        // start, which would exceed the server's timeout.
        for _ in 0..2 {
            let request = s3_client.put_object().bucket(BUCKET).key("probe");
            request.body(vec![0; 4096].into()).send().await.unwrap();
        }
        s3_client
            .delete_object()
            .bucket(BUCKET)
            .key("probe")
            .send()
            .await
            .unwrap();
        Self {
            s3_address,
            s3_client,
            _process: process,
            _data_directory: data_directory,
        }
    }

    async fn count_objects(&self) -> usize {
        let listing = self
            .s3_client
            .list_objects_v2()
            .bucket(BUCKET)
            .send()
            .await
            .unwrap();
        listing.contents().len()
    }
}

#[tokio::test]
async fn uploaded_photo_is_stored_in_the_bucket_and_served() {
    let store = SeaweedFs::start().await;
    let database = TestDatabase::create().await;
    let endpoint_url = format!("http://{}", store.s3_address);
    let server = ServerProcess::start(
        &database.url,
        &[("S3_BUCKET", BUCKET), ("S3_ENDPOINT_URL", &endpoint_url)],
    )
    .await;
    let owner = Owner::sign_up(&server.client).await;

    let item = owner.upload_photo(create_jpeg()).await.expect_status(200);

    assert_eq!(store.count_objects().await, 1);
    let path = format!(
        "/items/{}/photos/{}",
        owner.item_id,
        item["photoId"].as_str().unwrap()
    );
    let response = owner
        .client
        .build_request(Method::GET, &path)
        .send()
        .await
        .unwrap();
    let photo = image::load_from_memory(&response.bytes().await.unwrap()).unwrap();
    assert_eq!((photo.width(), photo.height()), (16, 8));
}

#[tokio::test]
async fn photo_of_an_account_deleted_during_an_s3_outage_is_removed_afterwards() {
    let (store, proxy) = (SeaweedFs::start().await, FaultProxy::start().await);
    proxy.forward_to(store.s3_address);
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(
        &database.url,
        &[
            ("S3_BUCKET", BUCKET),
            ("S3_ENDPOINT_URL", &proxy.build_url("http")),
        ],
    )
    .await;
    let owner = Owner::sign_up(&server.client).await;
    owner.upload_photo(create_jpeg()).await.expect_status(200);

    proxy.set_fault(Fault::Down);
    owner.client.delete("/account").await.expect_status(204);
    server.wait_for_job_failures(1).await;
    proxy.forward_to(store.s3_address);

    wait_until("the bucket is empty", async || {
        (store.count_objects().await == 0).then_some(())
    })
    .await;
}
