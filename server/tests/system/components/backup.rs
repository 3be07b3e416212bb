//! `deploy/backup.sh`, and the restore procedure in `docs/deployment.md`.

use std::fs::File;
use std::path::Path;
use std::process::Command;
use std::time::{Duration, SystemTime};

use tempfile::TempDir;

use super::get_repository_path;
use crate::helpers::TestDatabase;
use crate::support::*;

/// Returns the path of the dump.
async fn run_backup(database: &TestDatabase, backup_directory: &Path) -> String {
    let mut command = Command::new(get_repository_path("deploy/backup.sh"));
    run_command(
        command
            .arg(backup_directory)
            .env("DATABASE_URL", &database.url),
    )
    .await
    .trim()
    .to_owned()
}

#[tokio::test]
async fn restored_database_serves_the_same_data_and_runs_its_queued_jobs() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &[("JOB_WORKER_COUNT", "0")]).await;
    let owner = Owner::sign_up(&server.client).await;
    let scan = Finder::generate()
        .scan_tag(&server.client, TAG_CODE)
        .await
        .unwrap();
    let backup_directory = TempDir::new().unwrap();
    let dump_path = run_backup(&database, backup_directory.path()).await;

    let restored_database = TestDatabase::create().await;
    let arguments = [
        "--single-transaction",
        "--no-owner",
        "--dbname",
        &restored_database.url,
        &dump_path,
    ];
    run_command(Command::new("pg_restore").args(arguments)).await;

    let gateway = GatewayServer::start().await;
    let restored_server = ServerProcess::start(
        &restored_database.url,
        &[("PUSH_GATEWAY_URL", &gateway.get_url())],
    )
    .await;
    let restored_items = owner.connect_to(&restored_server.client).list_items().await;
    assert_eq!(restored_items, owner.client.list_items().await);
    gateway.wait_for_push(scan.id, None).await;
}

#[tokio::test]
async fn backup_deletes_only_expired_dumps() {
    let database = TestDatabase::create().await;
    let backup_directory = TempDir::new().unwrap();
    let files = [
        ("revoir-expired.dump", 30),
        ("revoir-recent.dump", 28),
        ("other.dump", 30),
    ];
    for (name, age_days) in files {
        let modified_at = SystemTime::now() - Duration::from_hours(24 * age_days);
        File::create(backup_directory.path().join(name))
            .unwrap()
            .set_modified(modified_at)
            .unwrap();
    }

    run_backup(&database, backup_directory.path()).await;

    let exists = files.map(|(name, _)| backup_directory.path().join(name).exists());
    assert_eq!(exists, [false, true, true]);
}
