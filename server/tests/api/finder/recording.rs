use futures_util::future::join_all;
use sqlx::{AssertSqlSafe, Executor, Postgres, Transaction};

use super::{age_scans, start_with_tagged_item};
use crate::helpers::{TaggedItem, TestServer, wait_until};

async fn lock_item(server: &TestServer, item: &TaggedItem) -> Transaction<'static, Postgres> {
    let mut transaction = server.pool.begin().await.unwrap();
    let lock = sqlx::query("SELECT FROM items WHERE id = $1 FOR UPDATE").bind(item.id);
    lock.execute(&mut *transaction).await.unwrap();
    transaction
}

async fn create_other_items(server: &TestServer) -> Vec<TaggedItem> {
    join_all((0..8).map(|_| TaggedItem::create(server))).await
}

async fn load_as_new_finder(server: &TestServer, item: &TaggedItem) -> u16 {
    server.create_finder().get_page(&item.tag_path).await.status
}

async fn wait_for_stalled_statements(server: &TestServer, count: i64) {
    wait_until("the statements are stalled", async || {
        let query = sqlx::query_scalar(
            "SELECT count(*) FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event = 'PgSleep'",
        );
        let stalled_count: i64 = query.fetch_one(&server.pool).await.unwrap();
        (stalled_count >= count).then_some(())
    })
    .await;
}

#[tokio::test]
async fn load_records_a_scan_without_location() {
    let (_server, item, finder) = start_with_tagged_item().await;

    finder.scan_tag(&item.code).await;

    let scans = item.list_scans().await;
    assert_eq!(scans.len(), 1);
    assert_eq!(scans[0]["tagCode"], item.code);
    assert_eq!(scans[0]["finderConsent"], false);
}

#[tokio::test]
async fn load_sets_the_last_scan_time_of_the_item() {
    let (_server, item, finder) = start_with_tagged_item().await;

    finder.scan_tag(&item.code).await;

    let items = item.owner.get("/items").await.expect_status(200);
    assert_eq!(
        items["items"][0]["lastScanAt"],
        item.list_scans().await[0]["at"]
    );
}

#[tokio::test]
async fn reload_within_2_minutes_merges_into_the_same_scan() {
    let (server, item, finder) = start_with_tagged_item().await;
    let first_path = finder.scan_tag(&item.code).await;
    age_scans(&server, 100).await;

    assert_eq!(finder.scan_tag(&item.code).await, first_path);
    assert_eq!(item.list_scans().await.len(), 1);
}

#[tokio::test]
async fn reload_after_2_minutes_records_another_scan() {
    let (server, item, finder) = start_with_tagged_item().await;
    finder.scan_tag(&item.code).await;
    age_scans(&server, 121).await;

    finder.scan_tag(&item.code).await;

    assert_eq!(item.list_scans().await.len(), 2);
}

#[tokio::test]
async fn one_browser_records_a_scan_for_each_item() {
    let (server, item, finder) = start_with_tagged_item().await;
    let other_item = TaggedItem::create(&server).await;

    assert_ne!(
        finder.scan_tag(&item.code).await,
        finder.scan_tag(&other_item.code).await
    );
}

#[tokio::test]
async fn sixteen_concurrent_loads_from_one_browser_make_one_scan() {
    let (server, item, _) = start_with_tagged_item().await;

    for round_count in 1..=5 {
        let finder = server.create_finder();
        // Any tag page sets the cookie.
        finder.get_page("/t/AAA-0000").await;
        let paths = join_all((0..16).map(|_| finder.scan_tag(&item.code))).await;

        assert!(paths.iter().all(|path| *path == paths[0]));
        assert_eq!(item.list_scans().await.len(), round_count);
    }
}

#[tokio::test]
async fn concurrent_loads_from_different_browsers_make_a_scan_each() {
    let (server, item, _) = start_with_tagged_item().await;

    join_all((0..16).map(|_| load_as_new_finder(&server, &item))).await;

    assert_eq!(item.list_scans().await.len(), 16);
}

#[tokio::test]
async fn locked_item_blocks_only_its_own_loads() {
    let (server, item, _) = start_with_tagged_item().await;
    let other_items = create_other_items(&server).await;
    let lock = lock_item(&server, &item).await;

    // More blocked loads than the pool has connections.
    let blocked_loads = join_all((0..16).map(|_| load_as_new_finder(&server, &item)));
    let other_loads = async {
        let statuses = join_all(
            other_items
                .iter()
                .map(|other| load_as_new_finder(&server, other)),
        )
        .await;
        lock.rollback().await.unwrap();
        statuses
    };
    let (blocked_statuses, other_statuses) = tokio::join!(blocked_loads, other_loads);

    assert_eq!(other_statuses, [200; 8]);
    assert_eq!(blocked_statuses, [200; 16]);
}

#[tokio::test]
async fn load_is_recorded_after_the_finder_disconnects() {
    let (server, item, finder) = start_with_tagged_item().await;
    let lock = lock_item(&server, &item).await;
    let request = finder.build_request(reqwest::Method::GET, &item.tag_path);
    let error = request
        .timeout(std::time::Duration::from_secs(1))
        .send()
        .await
        .unwrap_err();
    assert!(error.is_timeout());

    lock.rollback().await.unwrap();

    wait_until("the scan is recorded", async || {
        item.list_scans().await.pop()
    })
    .await;
}

#[tokio::test]
async fn refused_insert_fails_only_its_own_load() {
    let (server, item, _) = start_with_tagged_item().await;
    let other_items = create_other_items(&server).await;
    let constraint = format!("ALTER TABLE scans ADD CHECK (item_id <> '{}')", item.id);
    server
        .pool
        .execute(AssertSqlSafe(constraint))
        .await
        .unwrap();

    let interleaved_items = other_items.iter().flat_map(|other| [&item, other]);
    let statuses = join_all(interleaved_items.map(|item| load_as_new_finder(&server, item))).await;

    assert_eq!(statuses, [503, 200].repeat(8));
}

#[tokio::test]
async fn scan_is_rolled_back_when_its_job_cannot_be_enqueued() {
    let (server, item, finder) = start_with_tagged_item().await;
    server
        .pool
        .execute("ALTER TABLE apalis.jobs ADD CHECK (false)")
        .await
        .unwrap();

    finder.get_page(&item.tag_path).await.expect_status(503);

    assert!(item.list_scans().await.is_empty());
}

#[tokio::test]
async fn recording_resumes_after_every_concurrent_batch_has_stalled() {
    let (server, item, _) = start_with_tagged_item().await;
    let stalled_items = join_all((0..3).map(|_| TaggedItem::create(&server))).await;
    let stall_other_inserts = format!(
        "ALTER TABLE scans ADD CHECK (item_id = '{}' OR pg_sleep(600) IS NULL)",
        item.id
    );
    server
        .pool
        .execute(AssertSqlSafe(stall_other_inserts))
        .await
        .unwrap();
    // Each load starts once the previous one has stalled, so that it gets a batch of its own.
    let stalled_loads = stalled_items.iter().zip(0..).map(async |(item, index)| {
        wait_for_stalled_statements(&server, index).await;
        load_as_new_finder(&server, item).await
    });
    assert_eq!(join_all(stalled_loads).await, [503; 3]);

    assert_eq!(load_as_new_finder(&server, &item).await, 200);
}
