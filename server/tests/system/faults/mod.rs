mod cluster;
mod connections;
mod database_restart;
mod instances;
mod logs;
#[cfg(target_os = "linux")]
mod memory;
mod outside_services;
mod termination;

use sqlx::{Connection, PgConnection};

use crate::helpers::{TestDatabase, wait_until};

/// Waits until every job has finished and its row is purged.
async fn wait_for_job_purge(database: &TestDatabase) {
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    wait_until("the job table is empty", async || {
        let query = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM apalis.jobs");
        (query.fetch_one(&mut connection).await.unwrap() == 0).then_some(())
    })
    .await;
}
