use serde_json::json;
use sqlx::AssertSqlSafe;

use super::populated_account::{ALERT_EMAIL, EMAIL, PopulatedAccount, TAG_CODE};
use crate::helpers::photos::{count_stored_photos, wait_for_photo_count};
use crate::helpers::{PASSWORD, TestServer, wait_until};

/// Returns the tables, of any schema, with a row whose text matches the regular expression.
async fn find_tables_matching(server: &TestServer, pattern: &str) -> Vec<String> {
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
         WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename <> '_sqlx_migrations'",
    )
    .fetch_all(&server.pool)
    .await
    .unwrap();

    let mut transaction = server.pool.begin().await.unwrap();
    // Job payloads are JSON in a bytea column, which the default hex output would hide.
    sqlx::query("SET LOCAL bytea_output = escape")
        .execute(&mut *transaction)
        .await
        .unwrap();
    let mut matching_tables = Vec::new();
    for table in tables {
        let statement = format!("SELECT EXISTS (SELECT FROM {table} AS row WHERE row::text ~ $1)");
        let query = sqlx::query_scalar(AssertSqlSafe(statement)).bind(pattern);
        if query.fetch_one(&mut *transaction).await.unwrap() {
            matching_tables.push(table);
        }
    }
    matching_tables.sort();
    matching_tables
}

#[tokio::test]
async fn no_table_refers_to_the_account_afterwards() {
    // Without workers, the account's jobs are still queued at deletion.
    let server = TestServer::start_with(|config, _| config.job_worker_count = 0).await;
    let account = PopulatedAccount::create(&server).await;
    let user_id = account.client.get_user_id().await.to_string();
    let references = [
        &user_id,
        &account.item_id,
        &account.scan_id,
        &account.flight_id,
        EMAIL,
        ALERT_EMAIL,
        TAG_CODE,
        "push-token",
    ]
    .join("|");
    let mut tables_before = find_tables_matching(&server, &references).await;
    let mut application_tables: Vec<String> = sqlx::query_scalar(
        "SELECT 'public.' || tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> '_sqlx_migrations'",
    )
    .fetch_all(&server.pool)
    .await
    .unwrap();
    application_tables.sort();
    assert_eq!(tables_before.remove(0), "apalis.jobs");
    assert_eq!(
        tables_before, application_tables,
        "PopulatedAccount must fill every table"
    );

    account.client.delete("/account").await.expect_status(204);

    assert_eq!(
        find_tables_matching(&server, &references).await,
        Vec::<String>::new()
    );
}

#[tokio::test]
async fn photos_are_removed() {
    let server = TestServer::start().await;
    let account = PopulatedAccount::create(&server).await;
    assert_eq!(count_stored_photos(&server), 1);

    account.client.delete("/account").await.expect_status(204);

    wait_for_photo_count(&server, 0).await;
}

#[tokio::test]
async fn other_accounts_keep_their_data() {
    let server = TestServer::start().await;
    let other_account = PopulatedAccount::create(&server).await;
    let items_before = other_account.client.list_items().await;

    server
        .sign_up()
        .await
        .delete("/account")
        .await
        .expect_status(204);

    assert_eq!(other_account.client.list_items().await, items_before);
}

#[tokio::test]
async fn token_reports_the_deletion() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;

    owner.delete("/account").await.expect_status(204);

    owner
        .get("/items")
        .await
        .assert_error(401, "account_deleted");
}

#[tokio::test]
async fn sign_in_record_is_deleted_at_once() {
    let server = TestServer::start().await;
    let owner = server.client.sign_up_as(EMAIL).await;

    owner.delete("/account").await.expect_status(204);

    server
        .client
        .sign_in(EMAIL, PASSWORD)
        .await
        .assert_error(401, "invalid_credentials");
}

#[tokio::test]
async fn another_account_can_claim_the_tag() {
    let server = TestServer::start().await;
    let account = PopulatedAccount::create(&server).await;

    account.client.delete("/account").await.expect_status(204);

    let other = server.sign_up().await;
    let item = other
        .link_tag(&other.create_item().await, TAG_CODE)
        .await
        .expect_status(200);
    assert_eq!(item["idTagCode"], json!(TAG_CODE));
}

#[tokio::test]
async fn deletion_does_not_deadlock_with_an_item_change_in_progress() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    owner.create_item().await;
    // A transaction's second update of a row checks its foreign key, which locks the user's row.
    let update_item = || sqlx::query("UPDATE items SET updated_at = now()");
    let mut transaction = server.pool.begin().await.unwrap();
    update_item().execute(&mut *transaction).await.unwrap();
    let finish_change = async {
        wait_until("the deletion waits for the item", async || {
            sqlx::query(
                "SELECT FROM pg_stat_activity
                 WHERE datname = current_database() AND wait_event = 'transactionid'",
            )
            .fetch_optional(&server.pool)
            .await
            .unwrap()
        })
        .await;
        update_item().execute(&mut *transaction).await.unwrap();
        transaction.commit().await.unwrap();
    };

    let (response, ()) = tokio::join!(owner.delete("/account"), finish_change);

    response.expect_status(204);
}
