use std::sync::atomic::Ordering;

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::support::parse_time;
use crate::helpers::{ApiClient, ApiResponse, TestServer, collect_field};

async fn look_up_flight(owner: &ApiClient, number: &str) -> ApiResponse {
    owner
        .get(&format!("/flight-legs?flightIata={number}&date=2024-11-09"))
        .await
}

#[tokio::test]
async fn typed_number_finds_its_leg() {
    let server = TestServer::start().await;

    let lookup = look_up_flight(&server.sign_up().await, "af%200006")
        .await
        .expect_status(200);

    assert_eq!(collect_field(&lookup["legs"], "arrIata"), json!(["JFK"]));
}

#[tokio::test]
async fn number_with_two_legs_returns_both() {
    let server = TestServer::start().await;

    let lookup = look_up_flight(&server.sign_up().await, "SQ26")
        .await
        .expect_status(200);

    assert_eq!(
        collect_field(&lookup["legs"], "depIata"),
        json!(["SIN", "FRA"])
    );
}

#[tokio::test]
async fn leg_may_arrive_earlier_on_the_clock_than_it_departs() {
    let server = TestServer::start().await;

    let lookup = look_up_flight(&server.sign_up().await, "UA130")
        .await
        .expect_status(200);

    let leg = &lookup["legs"][0];
    let arrival = parse_time(&leg["arrScheduled"]);
    assert_eq!(arrival, parse_time(&json!("2024-11-09T18:59:00-05:00")));
    assert_eq!(
        arrival - parse_time(&leg["depScheduled"]),
        TimeDelta::minutes(13 * 60 + 6)
    );
}

#[tokio::test]
async fn unknown_number_is_not_found() {
    let server = TestServer::start().await;

    look_up_flight(&server.sign_up().await, "ZZ999")
        .await
        .assert_error(404, "flight_not_found");
}

#[tokio::test]
async fn malformed_number_is_rejected() {
    let server = TestServer::start().await;

    look_up_flight(&server.sign_up().await, "Berlin")
        .await
        .assert_invalid_field("flightIata");
}

#[tokio::test]
async fn lookup_is_unavailable_without_a_source() {
    let server = TestServer::start_with(|_, adapters| adapters.flight_source = None).await;

    look_up_flight(&server.sign_up().await, "AF1234")
        .await
        .assert_error(503, "flight_source_unavailable");
}

#[tokio::test]
async fn source_failure_is_not_cached() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    server
        .flight_source
        .is_failing
        .store(true, Ordering::Relaxed);
    look_up_flight(&owner, "AF1234")
        .await
        .assert_error(503, "flight_source_unavailable");

    server
        .flight_source
        .is_failing
        .store(false, Ordering::Relaxed);

    look_up_flight(&owner, "AF1234").await.expect_status(200);
}

#[tokio::test]
async fn followers_of_a_flight_share_one_lookup() {
    let server = TestServer::start().await;
    let owners = join_all((0..3).map(|_| server.sign_up())).await;

    for response in join_all(owners.iter().map(|owner| look_up_flight(owner, "AF1234"))).await {
        response.expect_status(200);
    }

    assert_eq!(server.flight_source.lookup_count.load(Ordering::Relaxed), 1);
}

#[tokio::test]
async fn lookups_per_account_are_limited() {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    for _ in 0..100 {
        look_up_flight(&owner, "AF1234").await.expect_status(200);
    }

    look_up_flight(&owner, "AF1234")
        .await
        .assert_error(429, "rate_limited");
}
