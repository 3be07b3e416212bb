mod email;
mod gorush;
mod jobs;
mod push;

use crate::helpers::{TestServer, wait_until};

/// Waits until no job is queued or running.
async fn wait_for_idle_jobs(server: &TestServer) {
    wait_until("every job has finished", async || {
        let query = sqlx::query_scalar(
            "SELECT NOT EXISTS (SELECT FROM apalis.jobs WHERE status <> 'Done')",
        );
        let is_idle: bool = query.fetch_one(&server.pool).await.unwrap();
        is_idle.then_some(())
    })
    .await;
}

async fn set_alert_email(server: &TestServer, address: &str) {
    sqlx::query("UPDATE users SET alert_email = $1")
        .bind(address)
        .execute(&server.pool)
        .await
        .unwrap();
}
