//! Deletion of job rows, for which apalis has no API.

use std::time::Duration;

use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

const PURGE_INTERVAL: Duration = Duration::from_secs(15);

/// Deletes the account's queued, running and finished jobs.
///
/// Call it after deleting the user's row: that waits for scans in progress, and so for their jobs.
pub async fn delete_account_jobs(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM apalis.jobs WHERE convert_from(job, 'UTF8')::json ->> 'account_id' = $1",
        account_id.to_string(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Deletes finished jobs, and the rows of workers that have ended.
pub async fn purge_finished_jobs(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM apalis.jobs
         WHERE status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts)"
    )
    .execute(pool)
    .await?;
    sqlx::query!(
        "DELETE FROM apalis.workers
         WHERE last_seen < now() - interval '1 hour'
           AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)"
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub(super) async fn purge_periodically(pool: PgPool) {
    loop {
        tokio::time::sleep(PURGE_INTERVAL).await;
        if let Err(error) = purge_finished_jobs(&pool).await {
            tracing::warn!(%error, "purging finished jobs failed");
        }
    }
}
