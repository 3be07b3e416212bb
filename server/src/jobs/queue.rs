//! Queues, and enqueueing inside the caller's transaction.

use std::time::Duration;

use apalis::prelude::TaskBuilder;
use apalis_postgres::queries::push_tasks;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::Job;

/// Each queue has its own worker, so that a slow service delays only the jobs that call it.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub(super) enum Queue {
    Push,
    Mail,
    Cleanup,
}

impl Queue {
    pub(super) const ALL: [Self; 3] = [Self::Push, Self::Mail, Self::Cleanup];

    /// The suffix is the format version of [`Payload`].
    pub(super) fn get_name(self) -> &'static str {
        match self {
            Self::Push => "push-v1",
            Self::Mail => "mail-v1",
            Self::Cleanup => "cleanup-v1",
        }
    }
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub(super) struct Payload {
    pub account_id: Option<Uuid>,
    pub failure_count: u32,
    pub job: Job,
}

/// Deleting the account `account_id` deletes the job. `None` is for a job that must outlive it.
pub async fn enqueue_job(
    connection: &mut PgConnection,
    account_id: Option<Uuid>,
    job: Job,
) -> sqlx::Result<()> {
    enqueue_job_after(connection, account_id, job, Duration::ZERO).await
}

/// Like [`enqueue_job`], for a job that must not start before `delay` has elapsed.
pub async fn enqueue_job_after(
    connection: &mut PgConnection,
    account_id: Option<Uuid>,
    job: Job,
    delay: Duration,
) -> sqlx::Result<()> {
    let payload = Payload {
        account_id,
        failure_count: 0,
        job,
    };
    push_payloads(connection, &[payload], delay).await
}

/// Enqueues `(account_id, job)` pairs with one statement per queue.
pub async fn enqueue_jobs(
    connection: &mut PgConnection,
    jobs: Vec<(Uuid, Job)>,
) -> sqlx::Result<()> {
    let payloads: Vec<_> = jobs
        .into_iter()
        .map(|(account_id, job)| Payload {
            account_id: Some(account_id),
            failure_count: 0,
            job,
        })
        .collect();
    push_payloads(connection, &payloads, Duration::ZERO).await
}

pub(super) async fn push_payloads(
    connection: &mut PgConnection,
    payloads: &[Payload],
    delay: Duration,
) -> sqlx::Result<()> {
    for queue in Queue::ALL {
        let tasks: Vec<_> = payloads
            .iter()
            .filter(|payload| payload.job.get_queue() == queue)
            .map(|payload| serde_json::to_vec(payload).expect("a payload serialises to JSON"))
            .map(|json| TaskBuilder::new(json).run_after(delay).build())
            .collect();
        if tasks.is_empty() {
            continue;
        }
        push_tasks(&mut *connection, queue.get_name(), tasks)
            .await
            .map_err(|error| match error {
                apalis_postgres::Error::Database(error) => error,
                other => sqlx::Error::Encode(other.into()),
            })?;
    }
    Ok(())
}
