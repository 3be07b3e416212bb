use std::sync::Arc;

use async_trait::async_trait;
use revoir_server::jobs::{delete_account_jobs, purge_finished_jobs};
use revoir_server::notifications::{Push, PushGateway, PushOutcome};
use sqlx::Executor;

use crate::finder::start_with_tagged_item;
use crate::helpers::{TaggedItem, TestServer, wait_until};

struct FailingGateway;

#[async_trait]
impl PushGateway for FailingGateway {
    async fn send_push(&self, _: Push) -> anyhow::Result<PushOutcome> {
        anyhow::bail!("connection refused")
    }
}

async fn start_without_workers() -> TestServer {
    TestServer::start_with(|config, _| config.job_worker_count = 0).await
}

async fn scan_new_item(server: &TestServer) -> TaggedItem {
    let item = TaggedItem::create(server).await;
    item.register_push_token(&item.code, "ios").await;
    server.create_finder().scan_tag(&item.code).await;
    item
}

async fn list_payloads(server: &TestServer) -> Vec<serde_json::Value> {
    let query = sqlx::query_scalar("SELECT convert_from(job, 'UTF8')::jsonb FROM apalis.jobs");
    query.fetch_all(&server.pool).await.unwrap()
}

#[tokio::test]
async fn payload_holds_ids_only() {
    let server = start_without_workers().await;

    let item = scan_new_item(&server).await;

    let expected = serde_json::json!({
        "account_id": item.owner.get_user_id().await,
        "failure_count": 0,
        "job": { "kind": "notify_owner", "scan_id": item.list_scans().await[0]["id"] },
    });
    assert_eq!(list_payloads(&server).await, [expected]);
}

#[tokio::test]
async fn failed_job_is_scheduled_again_after_a_delay() {
    let server = TestServer::start_with(|_, adapters| {
        adapters.push_gateway = Some(Arc::new(FailingGateway))
    })
    .await;

    scan_new_item(&server).await;

    let query = "SELECT 1 FROM apalis.jobs WHERE status = 'Pending' AND run_at > now()";
    wait_until("a retry is scheduled", async || {
        sqlx::query(query)
            .fetch_optional(&server.pool)
            .await
            .unwrap()
    })
    .await;
}

#[tokio::test]
async fn purge_deletes_finished_jobs() {
    let server = TestServer::start().await;
    scan_new_item(&server).await;
    server.wait_for_idle_jobs().await;

    purge_finished_jobs(&server.pool).await.unwrap();

    assert!(list_payloads(&server).await.is_empty());
}

#[tokio::test]
async fn purge_keeps_queued_jobs() {
    let server = start_without_workers().await;
    scan_new_item(&server).await;

    purge_finished_jobs(&server.pool).await.unwrap();

    assert_eq!(list_payloads(&server).await.len(), 1);
}

#[tokio::test]
async fn deleting_the_jobs_of_an_account_keeps_those_of_others() {
    let server = start_without_workers().await;
    let (deleted, kept) = (scan_new_item(&server).await, scan_new_item(&server).await);

    delete_account_jobs(&server.pool, deleted.owner.get_user_id().await)
        .await
        .unwrap();

    let payloads = list_payloads(&server).await;
    assert_eq!(payloads.len(), 1);
    assert_eq!(
        payloads[0]["account_id"],
        kept.owner.get_user_id().await.to_string()
    );
}

#[tokio::test]
async fn worker_is_replaced_after_a_database_error() {
    let (server, item, finder) = start_with_tagged_item().await;
    item.register_push_token("device", "ios").await;
    let find_worker = async |excluded_id: &str| {
        let query = "SELECT id FROM apalis.workers WHERE worker_type = 'push-v1' AND id <> $1";
        sqlx::query_scalar::<_, String>(query)
            .bind(excluded_id)
            .fetch_optional(&server.pool)
            .await
            .unwrap()
    };
    let first_id = wait_until("a worker is registered", async || find_worker("").await).await;

    server
        .pool
        .execute("ALTER FUNCTION apalis.get_jobs RENAME TO missing")
        .await
        .unwrap();
    wait_until("the worker is replaced", async || {
        find_worker(&first_id).await
    })
    .await;
    server
        .pool
        .execute("ALTER FUNCTION apalis.missing RENAME TO get_jobs")
        .await
        .unwrap();
    finder.scan_tag(&item.code).await;

    assert_eq!(server.wait_for_pushes(1).await.len(), 1);
}

#[tokio::test]
async fn job_of_a_dead_worker_runs_again() {
    let server = TestServer::start().await;
    scan_new_item(&server).await;
    server.wait_for_pushes(1).await;
    let statements = "
        INSERT INTO apalis.workers (id, worker_type, storage_name, last_seen)
        VALUES ('dead', 'push-v1', 'PgStorage', now() - interval '20 seconds');
        UPDATE apalis.jobs SET status = 'Queued', lock_by = 'dead'";

    server.pool.execute(statements).await.unwrap();

    assert_eq!(server.wait_for_pushes(2).await.len(), 2);
}

/// Never responds to a push.
#[derive(Default)]
struct StalledGateway(tokio::sync::Notify);

#[async_trait]
impl PushGateway for StalledGateway {
    async fn send_push(&self, _: Push) -> anyhow::Result<PushOutcome> {
        self.0.notify_one();
        std::future::pending().await
    }
}

#[tokio::test]
async fn worker_continues_when_an_account_is_deleted_during_its_job() {
    let gateway = Arc::new(StalledGateway::default());
    let server =
        TestServer::start_with(|_, adapters| adapters.push_gateway = Some(gateway.clone())).await;
    let item = scan_new_item(&server).await;
    gateway.0.notified().await;
    let worker_id: String = sqlx::query_scalar("SELECT lock_by FROM apalis.jobs")
        .fetch_one(&server.pool)
        .await
        .unwrap();

    item.owner.delete("/account").await.expect_status(204);

    let deleted_at = chrono::Utc::now();
    wait_until("the same worker sends a heartbeat", async || {
        sqlx::query("SELECT FROM apalis.workers WHERE id = $1 AND last_seen > $2")
            .bind(&worker_id)
            .bind(deleted_at)
            .fetch_optional(&server.pool)
            .await
            .unwrap()
    })
    .await;
}
