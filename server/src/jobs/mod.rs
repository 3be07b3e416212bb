//! Background jobs, stored in PostgreSQL by apalis. A job runs at least once.

mod job;
mod purge;
mod queue;
mod retry;
mod worker;

pub use job::Job;
pub use purge::{delete_account_jobs, purge_finished_jobs};
pub use queue::{enqueue_job, enqueue_job_after, enqueue_jobs};
pub use worker::spawn_workers;
