//! Per-instance rate limits with bounded memory.

use std::collections::HashMap;
use std::hash::{BuildHasher, Hash, RandomState};
use std::sync::{Mutex, PoisonError};
use std::time::{Duration, Instant};

use crate::error::{ApiError, ApiResult, ErrorCode};

const MINUTE: Duration = Duration::from_secs(60);
const HOUR: Duration = Duration::from_secs(3600);

/// At most two generations are kept, about 4 MB for each limiter.
const MAX_KEYS_PER_GENERATION: usize = 50_000;

pub struct RateLimits {
    pub sign_ups: RateLimiter,
    pub password_attempts: RateLimiter,
    pub failed_sign_ins: RateLimiter,
    pub codes_by_address: RateLimiter,
    pub codes_by_recipient: RateLimiter,
    pub failed_codes: RateLimiter,
    pub exports: RateLimiter,
    pub flight_lookups: RateLimiter,
    pub tag_links_by_account: RateLimiter,
    pub tag_links_by_address: RateLimiter,
    pub finder_loads: RateLimiter,
    pub finder_posts: RateLimiter,
    pub finder_streams: RateLimiter,
    pub unknown_codes: RateLimiter,
    pub audible_pushes: RateLimiter,
    pub audible_pushes_past_limit: RateLimiter,
    pub alert_emails: RateLimiter,
}

impl Default for RateLimits {
    fn default() -> Self {
        Self {
            sign_ups: RateLimiter::new("sign-ups per address", 30, HOUR),
            password_attempts: RateLimiter::new("password attempts per address", 120, MINUTE),
            failed_sign_ins: RateLimiter::new("failed sign-ins", 10, 15 * MINUTE),
            codes_by_address: RateLimiter::new("mailed codes per address", 30, HOUR),
            codes_by_recipient: RateLimiter::new("mailed codes per recipient", 5, HOUR),
            failed_codes: RateLimiter::new("incorrect codes", 20, 24 * HOUR),
            exports: RateLimiter::new("exports per account", 10, HOUR),
            flight_lookups: RateLimiter::new("flight lookups per account", 100, HOUR),
            tag_links_by_account: RateLimiter::new("tag links per account", 100, HOUR),
            tag_links_by_address: RateLimiter::new("tag links per address", 100, HOUR),
            finder_loads: RateLimiter::new("finder page loads", 120, MINUTE),
            finder_posts: RateLimiter::new("finder posts", 20, MINUTE),
            finder_streams: RateLimiter::new("finder event streams", 120, MINUTE),
            unknown_codes: RateLimiter::new("unknown tag codes", 20, 10 * MINUTE),
            audible_pushes: RateLimiter::new("audible pushes per tag", 30, HOUR),
            audible_pushes_past_limit: RateLimiter::new("further pushes per tag", 1, 10 * MINUTE),
            alert_emails: RateLimiter::new("alert emails per tag", 10, HOUR),
        }
    }
}

/// Allows `limit` events per key in a window that starts at the key's first event.
///
/// governor is unsuitable here: it can neither check without counting nor cap its key count.
pub struct RateLimiter {
    name: &'static str,
    limit: u32,
    period: Duration,
    hasher: RandomState,
    generations: Mutex<Generations>,
}

/// Keys move to `current` when used. When it is full, the keys left in `previous` are evicted.
#[derive(Default)]
struct Generations {
    current: HashMap<u64, Window>,
    previous: HashMap<u64, Window>,
}

#[derive(Clone, Copy)]
struct Window {
    ends_at: Instant,
    event_count: u32,
}

impl RateLimiter {
    pub fn new(name: &'static str, limit: u32, period: Duration) -> Self {
        Self {
            name,
            limit,
            period,
            hasher: RandomState::new(),
            generations: Mutex::default(),
        }
    }

    /// Counts one event, or fails with `rate_limited` if `key` has reached the limit.
    pub fn acquire(&self, key: impl Hash) -> Result<(), ApiError> {
        self.update_window(key, |window| {
            self.check_window(window)?;
            window.event_count += 1;
            Ok(())
        })
    }

    /// Fails like [`Self::acquire`] without counting an event.
    pub fn check(&self, key: impl Hash) -> Result<(), ApiError> {
        self.update_window(key, |window| self.check_window(window))
    }

    /// Runs `attempt` and counts it only if it fails with `failure_code`.
    ///
    /// It is counted while it runs, so concurrent attempts cannot exceed the limit.
    pub async fn limit_failures<T>(
        &self,
        key: impl Hash,
        failure_code: ErrorCode,
        attempt: impl Future<Output = ApiResult<T>>,
    ) -> ApiResult<T> {
        self.acquire(&key)?;
        let result = attempt.await;
        if !matches!(&result, Err(error) if error.code == failure_code) {
            self.update_window(&key, |window| {
                window.event_count = window.event_count.saturating_sub(1)
            });
        }
        result
    }

    fn check_window(&self, window: &Window) -> Result<(), ApiError> {
        if window.event_count < self.limit {
            return Ok(());
        }
        let message = format!(
            "limit of {} {} in {} s reached",
            self.limit,
            self.name,
            self.period.as_secs()
        );
        Err(ApiError {
            retry_after: Some(window.ends_at.saturating_duration_since(Instant::now())),
            ..ApiError::new(ErrorCode::RateLimited, message)
        })
    }

    fn update_window<T>(&self, key: impl Hash, update: impl FnOnce(&mut Window) -> T) -> T {
        let key = self.hasher.hash_one(key);
        let now = Instant::now();
        let mut generations = self
            .generations
            .lock()
            .unwrap_or_else(PoisonError::into_inner);
        let mut window = generations
            .remove(key)
            .filter(|window| window.ends_at > now)
            .unwrap_or(Window {
                ends_at: now + self.period,
                event_count: 0,
            });
        let result = update(&mut window);
        if window.event_count > 0 {
            generations.insert(key, window);
        }
        result
    }
}

impl Generations {
    fn remove(&mut self, key: u64) -> Option<Window> {
        self.current
            .remove(&key)
            .or_else(|| self.previous.remove(&key))
    }

    fn insert(&mut self, key: u64, window: Window) {
        if self.current.len() >= MAX_KEYS_PER_GENERATION {
            self.previous = std::mem::take(&mut self.current);
        }
        self.current.insert(key, window);
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn keys_are_limited_independently() {
        let limiter = RateLimiter::new("events", 1, HOUR);
        limiter.acquire("first").unwrap();

        assert!(limiter.acquire("first").is_err());
        assert!(limiter.acquire("second").is_ok());
    }

    #[test]
    fn check_counts_no_event() {
        let limiter = RateLimiter::new("events", 1, HOUR);
        limiter.check("key").unwrap();

        assert!(limiter.acquire("key").is_ok());
    }

    #[test]
    fn limit_resets_after_the_period() {
        let limiter = RateLimiter::new("events", 1, Duration::from_millis(1));
        limiter.acquire("key").unwrap();
        std::thread::sleep(Duration::from_millis(2));

        assert!(limiter.acquire("key").is_ok());
    }

    #[test]
    fn key_count_is_bounded() {
        let limiter = RateLimiter::new("events", 1, HOUR);
        for key in 0..3 * MAX_KEYS_PER_GENERATION {
            limiter.acquire(key).unwrap();
        }

        let generations = limiter.generations.lock().unwrap();
        let key_count = generations.current.len() + generations.previous.len();
        assert_eq!(key_count, 2 * MAX_KEYS_PER_GENERATION);
    }
}
