//! One apalis worker per queue, replaced whenever a database error ends it.

use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use uuid::Uuid;

use super::purge::purge_periodically;
use super::queue::{Payload, Queue};
use super::retry::run_with_retry;
use crate::state::AppState;

/// A dead worker's jobs run again after 16 s. That exceeds the push gateway's timeout, which
/// bounds how long a live worker can go without a heartbeat.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(2);
const MISSED_HEARTBEAT_LIMIT: usize = 8;
const RESTART_DELAY: Duration = Duration::from_secs(1);

/// Runs up to `JOB_WORKER_COUNT` jobs of each queue concurrently, until shutdown.
pub fn spawn_workers(state: &AppState) {
    if state.config.job_worker_count == 0 {
        return;
    }
    for queue in Queue::ALL {
        state.tasks.spawn(supervise_worker(state.clone(), queue));
    }
    let purge = purge_periodically(state.pool.clone());
    state
        .tasks
        .spawn(state.shutdown.clone().run_until_cancelled_owned(purge));
}

async fn supervise_worker(state: AppState, queue: Queue) {
    while !state.shutdown.is_cancelled() {
        let shutdown = async {
            state.shutdown.cancelled().await;
            Ok(())
        };
        if let Err(error) = build_monitor(state.clone(), queue)
            .run_with_signal(shutdown)
            .await
        {
            tracing::warn!(queue = queue.get_name(), %error, "worker ended");
        }
        state
            .shutdown
            .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
            .await;
    }
}

fn build_monitor(state: AppState, queue: Queue) -> Monitor {
    let concurrency = state.config.job_worker_count;
    // Polling starts a push sooner than apalis's LISTEN does. A worker sends no heartbeat while
    // fetched jobs wait for a free slot, so the queues of slow services fetch one at a time.
    let (poll_interval, batch_size) = match queue {
        Queue::Push => (Duration::from_millis(50), concurrency),
        Queue::Mail | Queue::Cleanup => (Duration::from_millis(500), 1),
    };
    let config = Config::default()
        .queue(queue.get_name())
        .batch_size(batch_size)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MISSED_HEARTBEAT_LIMIT)
        // Fetching has already assigned the job to this worker.
        .lock_tasks(false);

    let monitor = Monitor::new().register(move |_| {
        let storage = PostgresStorage::<Payload>::new(&state.pool).with_config(config.clone());
        // Under a reused name, the previous worker's interrupted jobs would never be orphaned.
        WorkerBuilder::new(format!("{}-{}", queue.get_name(), Uuid::new_v4()))
            .backend(storage.poll_with_interval(poll_interval))
            .concurrency(concurrency)
            .catch_panic()
            .data(state.clone())
            .build(run_with_retry)
    });
    // With a terminator, `run_with_signal` also returns when the worker ends before the signal.
    monitor.with_terminator(std::future::pending())
}
