//! The jobs that deliver alerts.

use futures_util::future::join_all;
use uuid::Uuid;

use super::PushOutcome;
use super::content::{build_alert_email, build_push};
use super::scan_state::{Device, ScanState, find_scan_state, list_devices};
use crate::jobs::{Job, enqueue_job, enqueue_jobs};
use crate::live::{self, Collection};
use crate::rate_limit::RateLimits;
use crate::state::AppState;

/// Alerts the owner on every channel. A failed push is retried by a job of its own, which repeats
/// neither the email nor the pushes to other devices.
pub async fn notify_owner(state: &AppState, scan_id: Uuid) -> anyhow::Result<()> {
    let Some(scan) = find_scan_state(&state.pool, scan_id).await? else {
        return Ok(());
    };
    let devices = list_devices(&state.pool, scan.owner_id).await?;
    // NOTIFY serialises commits, so it is sent here and not in the scan's transaction.
    live::publish_scan_change(&state.pool, scan.owner_id, scan_id).await?;

    if scan.alert_email.is_some()
        && state
            .rate_limits
            .alert_emails
            .acquire(&scan.tag_code)
            .is_ok()
    {
        let mut connection = state.pool.acquire().await?;
        enqueue_job(
            &mut connection,
            Some(scan.owner_id),
            Job::SendAlertEmail { scan_id },
        )
        .await?;
    }

    let is_silent =
        !scan.has_owner_reply && !acquire_audible_push(&state.rate_limits, &scan.tag_code);
    let sends = devices
        .iter()
        .map(|device| send_push(state, &scan, device, is_silent));
    let mut retry_jobs = Vec::new();
    for (device, result) in devices.iter().zip(join_all(sends).await) {
        if let Err(error) = result {
            tracing::warn!("push failed: {error:#}");
            let session_id = device.session_id;
            retry_jobs.push((
                scan.owner_id,
                Job::RetryPush {
                    scan_id,
                    session_id,
                    is_silent,
                },
            ));
        }
    }
    if !retry_jobs.is_empty() {
        enqueue_jobs(&mut *state.pool.acquire().await?, retry_jobs).await?;
    }
    Ok(())
}

pub async fn retry_push(
    state: &AppState,
    scan_id: Uuid,
    session_id: Uuid,
    is_silent: bool,
) -> anyhow::Result<()> {
    let Some(scan) = find_scan_state(&state.pool, scan_id).await? else {
        return Ok(());
    };
    let devices = list_devices(&state.pool, scan.owner_id).await?;
    match devices
        .iter()
        .find(|device| device.session_id == session_id)
    {
        Some(device) => send_push(state, &scan, device, is_silent).await,
        None => Ok(()),
    }
}

pub async fn send_alert_email(state: &AppState, scan_id: Uuid) -> anyhow::Result<()> {
    if let Some(mailer) = &state.adapters.mailer
        && let Some(scan) = find_scan_state(&state.pool, scan_id).await?
        && let Some(recipient) = scan.alert_email.clone()
    {
        mailer
            .send_mail(build_alert_email(&scan, recipient))
            .await?;
    }
    Ok(())
}

/// Counts a push against its tag's limits, and returns whether it may make a sound.
fn acquire_audible_push(limits: &RateLimits, tag_code: &str) -> bool {
    // Every push opens the interval, so that the first one past the hourly limit is silent.
    let is_first_in_interval = limits.audible_pushes_past_limit.acquire(tag_code).is_ok();
    limits.audible_pushes.acquire(tag_code).is_ok() || is_first_in_interval
}

async fn send_push(
    state: &AppState,
    scan: &ScanState,
    device: &Device,
    is_silent: bool,
) -> anyhow::Result<()> {
    let Some(gateway) = &state.adapters.push_gateway else {
        return Ok(());
    };
    if gateway
        .send_push(build_push(scan, device, is_silent))
        .await?
        == PushOutcome::Unregistered
    {
        let mut transaction = state.pool.begin().await?;
        sqlx::query!("DELETE FROM push_tokens WHERE token = $1", device.token)
            .execute(&mut *transaction)
            .await?;
        live::publish_change(&mut *transaction, scan.owner_id, Collection::Account).await?;
        transaction.commit().await?;
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use std::time::Duration;

    use super::*;
    use crate::rate_limit::RateLimiter;

    #[test]
    fn one_push_per_interval_is_audible_past_the_hourly_limit() {
        let limits = RateLimits {
            audible_pushes: RateLimiter::new("pushes", 0, Duration::from_secs(3600)),
            ..RateLimits::default()
        };

        let results = [(); 3].map(|()| acquire_audible_push(&limits, "AAA-7K2Q"));

        assert_eq!(results, [true, false, false]);
    }
}
