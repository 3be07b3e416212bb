//! Retries with backoff. apalis alone spends all of a job's attempts without any delay.

use std::time::Duration;

use apalis::prelude::{BoxDynError, Data};

use super::queue::{Payload, push_payloads};
use crate::state::AppState;

const MAX_RETRY_DELAY: Duration = Duration::from_secs(5 * 60);
const RETRY_PERIOD: Duration = Duration::from_secs(24 * 3600);

/// Runs the job, and enqueues its next attempt as a new task if it fails.
///
/// Returns an error only when that enqueueing fails, in which case apalis repeats this task.
pub(super) async fn run_with_retry(
    mut payload: Payload,
    state: Data<AppState>,
) -> Result<(), BoxDynError> {
    let Err(error) = payload.job.run(&state).await else {
        return Ok(());
    };
    payload.failure_count += 1;
    let queue = payload.job.get_queue().get_name();
    let failure_count = payload.failure_count;
    let Some(delay) = get_retry_delay(failure_count) else {
        tracing::error!(queue, failure_count, "job abandoned: {error:#}");
        return Ok(());
    };
    tracing::warn!(queue, failure_count, ?delay, "job failed: {error:#}");
    let mut connection = state.pool.acquire().await?;
    Ok(push_payloads(&mut connection, &[payload], delay).await?)
}

/// Returns `None` once the earlier delays add up to [`RETRY_PERIOD`].
fn get_retry_delay(failure_count: u32) -> Option<Duration> {
    let get_backoff = |count| Duration::from_secs(2u64.saturating_pow(count)).min(MAX_RETRY_DELAY);
    let elapsed: Duration = (1..failure_count).map(get_backoff).sum();
    (elapsed < RETRY_PERIOD).then(|| get_backoff(failure_count))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn delay_doubles_up_to_the_maximum() {
        let delays: Vec<_> = (1..=10)
            .filter_map(get_retry_delay)
            .map(|delay| delay.as_secs())
            .collect();

        assert_eq!(delays, [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    }

    #[test]
    fn retries_end_after_24_hours() {
        let total: Duration = (1..).map_while(get_retry_delay).sum();

        assert!((RETRY_PERIOD..RETRY_PERIOD + MAX_RETRY_DELAY).contains(&total));
    }
}
