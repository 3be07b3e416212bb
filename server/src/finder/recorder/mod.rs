//! Records a scan for each page load. Concurrent loads share a transaction, and so one commit.

mod batch;

use std::hash::{BuildHasher, RandomState};
use std::time::Duration;

use sqlx::PgPool;
use tokio::sync::{mpsc, oneshot};
use tokio::time::Instant;

pub use batch::RecordedScan;
use batch::{Load, LoadOutcome, record_loads};

use super::visitor::Browser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::tags::TagCode;

/// While one writer waits for its commit, another can use the database.
const WRITER_COUNT: usize = 2;
const MAX_BATCH_SIZE: usize = 64;
const QUEUE_CAPACITY: usize = 1024;
const LOCK_RETRY_DELAY: Duration = Duration::from_millis(20);
const RECORDING_TIMEOUT: Duration = Duration::from_secs(10);

pub struct ScanRecorder {
    queues: Vec<mpsc::Sender<QueuedLoad>>,
    hasher: RandomState,
}

struct QueuedLoad {
    load: Load,
    deadline: Instant,
    reply: oneshot::Sender<ApiResult<Option<RecordedScan>>>,
}

impl ScanRecorder {
    /// The writer tasks end when the recorder is dropped.
    pub fn start(pool: &PgPool) -> Self {
        let spawn_writer = |_| {
            let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
            tokio::spawn(run_writer(pool.clone(), sender.downgrade(), receiver));
            sender
        };
        Self {
            queues: (0..WRITER_COUNT).map(spawn_writer).collect(),
            hasher: RandomState::new(),
        }
    }

    /// Returns after the commit, or `None` for a tag on no item. A queued load is recorded even if
    /// the finder disconnects.
    pub(super) async fn record_scan(
        &self,
        code: TagCode,
        browser: Browser,
    ) -> ApiResult<Option<RecordedScan>> {
        // One writer handles all loads of a tag, so writers never compete for an item's lock.
        let queue = &self.queues[self.hasher.hash_one(&code) as usize % WRITER_COUNT];
        let deadline = Instant::now() + RECORDING_TIMEOUT;
        let (reply, response) = oneshot::channel();
        let recording = async {
            queue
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
async fn run_writer(
    pool: PgPool,
    queue: mpsc::WeakSender<QueuedLoad>,
    mut receiver: mpsc::Receiver<QueuedLoad>,
) {
    let mut batch = Vec::new();
    while receiver.recv_many(&mut batch, MAX_BATCH_SIZE).await > 0 {
        let loads: Vec<_> = batch.iter().map(|queued| &queued.load).collect();
        let recording = record_with_isolated_failures(&pool, &loads);
        // A connection whose peer has disappeared would otherwise block this writer indefinitely.
        let Ok(outcomes) = tokio::time::timeout(RECORDING_TIMEOUT, recording).await else {
            batch.clear();
            continue;
        };
        for (queued, outcome) in batch.drain(..).zip(outcomes) {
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

/// Waits outside the writer and without a connection, so that a locked item delays no other tag.
async fn requeue_load(queue: mpsc::WeakSender<QueuedLoad>, queued: QueuedLoad) {
    tokio::time::sleep(LOCK_RETRY_DELAY).await;
    if Instant::now() < queued.deadline
        && let Some(queue) = queue.upgrade()
    {
        queue.send(queued).await.ok();
    }
}
