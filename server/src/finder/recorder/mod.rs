//! Records a scan for each page load. Concurrent loads share a transaction, and so one commit.

mod batch;

use std::sync::Arc;
use std::time::Duration;

pub use batch::RecordedScan;
use batch::{Load, LoadOutcome, record_loads};
use sqlx::PgPool;
use tokio::sync::{Semaphore, mpsc, oneshot};
use tokio::time::Instant;

use super::visitor::Browser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::tags::TagCode;

/// While one batch waits for its commit, others use the database. A higher count shrinks batches.
const MAX_CONCURRENT_BATCH_COUNT: usize = 3;
const MAX_BATCH_SIZE: usize = 64;
const QUEUE_CAPACITY: usize = 1024;
const LOCK_RETRY_DELAY: Duration = Duration::from_millis(20);
const RECORDING_TIMEOUT: Duration = Duration::from_secs(10);

pub struct ScanRecorder {
    queue: mpsc::Sender<QueuedLoad>,
}

struct QueuedLoad {
    load: Load,
    deadline: Instant,
    reply: oneshot::Sender<ApiResult<Option<RecordedScan>>>,
}

impl ScanRecorder {
    /// The recorder's task ends when the recorder is dropped.
    pub fn start(pool: &PgPool) -> Self {
        let (queue, receiver) = mpsc::channel(QUEUE_CAPACITY);
        tokio::spawn(dispatch_batches(pool.clone(), queue.downgrade(), receiver));
        Self { queue }
    }

    /// Returns after the commit, or `None` for a tag on no item. A queued load is recorded even if
    /// the finder disconnects.
    pub(super) async fn record_scan(
        &self,
        code: TagCode,
        browser: Browser,
    ) -> ApiResult<Option<RecordedScan>> {
        let deadline = Instant::now() + RECORDING_TIMEOUT;
        let (reply, response) = oneshot::channel();
        let recording = async {
            self.queue
                .send(QueuedLoad {
                    load: Load { code, browser },
                    deadline,
                    reply,
                })
                .await
                .ok()?;
            response.await.ok()
        };
        let result = tokio::time::timeout_at(deadline, recording)
            .await
            .ok()
            .flatten();
        result.unwrap_or_else(|| {
            tracing::warn!("scan not recorded within {RECORDING_TIMEOUT:?}");
            Err(ApiError::new(
                ErrorCode::ServiceUnavailable,
                "recording the scan timed out",
            ))
        })
    }
}

/// Takes whatever is waiting, with no timer: a single load on an idle server commits at once.
async fn dispatch_batches(
    pool: PgPool,
    queue: mpsc::WeakSender<QueuedLoad>,
    mut receiver: mpsc::Receiver<QueuedLoad>,
) {
    let permits = Arc::new(Semaphore::new(MAX_CONCURRENT_BATCH_COUNT));
    while let Ok(permit) = permits.clone().acquire_owned().await {
        let mut batch = Vec::new();
        if receiver.recv_many(&mut batch, MAX_BATCH_SIZE).await == 0 {
            return;
        }
        let recording = record_batch(pool.clone(), queue.clone(), batch);
        tokio::spawn(async move {
            recording.await;
            drop(permit);
        });
    }
}

async fn record_batch(pool: PgPool, queue: mpsc::WeakSender<QueuedLoad>, batch: Vec<QueuedLoad>) {
    let loads: Vec<_> = batch.iter().map(|queued| &queued.load).collect();
    let recording = record_with_isolated_failures(&pool, &loads);
    // A connection whose peer has disappeared would otherwise hold its permit indefinitely.
    let Ok(outcomes) = tokio::time::timeout(RECORDING_TIMEOUT, recording).await else {
        return;
    };
    for (queued, outcome) in batch.into_iter().zip(outcomes) {
        let result = match outcome {
            Ok(LoadOutcome::Recorded(scan)) => Ok(Some(scan)),
            Ok(LoadOutcome::UnknownTag) => Ok(None),
            Ok(LoadOutcome::ItemLocked) => {
                tokio::spawn(requeue_load(queue.clone(), queued));
                continue;
            }
            Err(error) => Err(error),
        };
        // Sending fails when the finder has disconnected.
        queued.reply.send(result).ok();
    }
}

/// If PostgreSQL refuses a statement, records each load alone, so that only its cause fails.
async fn record_with_isolated_failures(
    pool: &PgPool,
    loads: &[&Load],
) -> Vec<ApiResult<LoadOutcome>> {
    match record_loads(pool, loads).await {
        Ok(outcomes) => outcomes.into_iter().map(Ok).collect(),
        Err(sqlx::Error::Database(_)) if loads.len() > 1 => {
            let mut outcomes = Vec::new();
            for load in loads {
                let result = record_loads(pool, &[load]).await;
                outcomes.push(
                    result
                        .map(|mut outcomes| outcomes.remove(0))
                        .map_err(ApiError::from),
                );
            }
            outcomes
        }
        Err(error) => vec![Err(error.into()); loads.len()],
    }
}

/// Waits outside any batch and without a connection, so that a locked item delays no other tag.
async fn requeue_load(queue: mpsc::WeakSender<QueuedLoad>, queued: QueuedLoad) {
    tokio::time::sleep(LOCK_RETRY_DELAY).await;
    if Instant::now() < queued.deadline
        && let Some(queue) = queue.upgrade()
    {
        queue.send(queued).await.ok();
    }
}
