use anyhow::Context;
use revoir_server::database::open_connection;
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, Executor};

/// Creates the database if it is missing. With `should_reset`, drops it first.
pub async fn prepare_database(
    options: &PgConnectOptions,
    should_reset: bool,
) -> anyhow::Result<()> {
    let name = options
        .get_database()
        .context("DATABASE_URL must name a database")?;
    let mut connection = open_connection(&options.clone().database("postgres")).await?;
    let (identifier, exists): (String, bool) = sqlx::query_as(
        "SELECT quote_ident($1), EXISTS (SELECT FROM pg_database WHERE datname = $1)",
    )
    .bind(name)
    .fetch_one(&mut connection)
    .await?;

    if exists && should_reset {
        connection
            .execute(AssertSqlSafe(format!(
                "DROP DATABASE {identifier} WITH (FORCE)"
            )))
            .await?;
    }
    if !exists || should_reset {
        connection
            .execute(AssertSqlSafe(format!("CREATE DATABASE {identifier}")))
            .await?;
    }
    Ok(())
}
