//! Seeds the account that `npm run dev` offers as its test login.

use anyhow::Context;
use chrono::{Days, NaiveDate, Utc};
use chrono_tz::Europe::Paris;
use revoir_server::auth::NewPassword;
use revoir_server::flights::{FlightLeg, FlightSource};
use revoir_server::state::AppState;
use serde::Deserialize;
use sqlx::types::Json;

use crate::fake_flight_source::FakeFlightSource;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SampleAccount {
    email: String,
    password: NewPassword,
    tag_code: String,
}

/// Leaves an existing sample account and its data unchanged.
pub async fn seed_sample_account(state: &AppState) -> anyhow::Result<()> {
    let account: SampleAccount =
        serde_json::from_str(include_str!("../../dev/sampleAccount.json"))?;
    let password_hash = state
        .password_hasher
        .hash_password(&account.password)
        .await?;
    let today = Utc::now().with_timezone(&Paris).date_naive();

    let mut transaction = state.pool.begin().await?;
    // A multi-statement script takes no bind parameters, so it reads them from this table.
    sqlx::query(
        "CREATE TEMPORARY TABLE sample_parameters ON COMMIT DROP AS
         SELECT $1 AS email, $2 AS password_hash, $3 AS tag_code, $4 AS today,
                $5 AS inbound_leg, $6 AS outbound_leg",
    )
    .bind(account.email)
    .bind(password_hash)
    .bind(account.tag_code)
    .bind(today)
    .bind(Json(get_first_leg("AF1025", today - Days::new(1)).await?))
    .bind(Json(get_first_leg("AF1234", today).await?))
    .execute(&mut *transaction)
    .await?;
    sqlx::raw_sql(include_str!("sample_account.sql"))
        .execute(&mut *transaction)
        .await?;
    Ok(transaction.commit().await?)
}

async fn get_first_leg(number: &str, date: NaiveDate) -> anyhow::Result<FlightLeg> {
    let legs = FakeFlightSource::default()
        .lookup(&number.parse()?, date)
        .await?;
    legs.into_iter()
        .next()
        .with_context(|| format!("the timetable has no {number}"))
}
