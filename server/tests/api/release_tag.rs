//! The operator's `revoir-server release-tag` command.

use std::process::Output;

use sqlx::ConnectOptions;
use tokio::process::Command;

use crate::helpers::TestServer;

async fn run_release_tag(server: &TestServer, tag_code: &str) -> Output {
    Command::new(env!("CARGO_BIN_EXE_revoir-server"))
        .env_clear()
        .env(
            "DATABASE_URL",
            server.state.config.database.to_url_lossy().as_str(),
        )
        .args(["release-tag", tag_code])
        .output()
        .await
        .unwrap()
}

#[tokio::test]
async fn released_tag_can_be_claimed_by_another_account() {
    let server = TestServer::start().await;
    let (stranger, owner) = (server.sign_up().await, server.sign_up().await);
    stranger
        .link_tag(&stranger.create_item().await, "AAA-7K2Q")
        .await
        .expect_status(200);

    let output = run_release_tag(&server, "aaa 7k2q").await;

    assert!(output.status.success(), "{output:?}");
    owner
        .link_tag(&owner.create_item().await, "AAA-7K2Q")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn unclaimed_tag_is_reported_as_a_failure() {
    let server = TestServer::start().await;

    let output = run_release_tag(&server, "AAA-7K2Q").await;

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(output.stderr, b"error: no account has claimed AAA-7K2Q\n");
}
