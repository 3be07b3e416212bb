use std::sync::Arc;
use std::sync::atomic::Ordering;

use async_trait::async_trait;
use chrono::{NaiveDate, TimeDelta, Utc};
use revoir_server::flights::{FlightLeg, FlightNumber, FlightSource};
use serde_json::{Value, json};

use super::support::{build_leg, build_new_flight, parse_time};
use crate::helpers::TestServer;

/// Returns the flight before and after a refresh.
async fn create_and_refresh(server: &TestServer, request: Value) -> (Value, Value) {
    let owner = server.sign_up().await;
    let before = owner.post("/flights", request).await.expect_status(201);
    let mut refreshed = owner
        .post("/flights/refresh", json!({}))
        .await
        .expect_status(200);
    (before, refreshed["flights"][0].take())
}

#[tokio::test]
async fn flight_within_24_hours_of_departure_is_refreshed() {
    let server = TestServer::start().await;

    for hours in [-23, 23] {
        let request = build_new_flight(Utc::now() + TimeDelta::hours(hours), &[]);
        let (before, after) = create_and_refresh(&server, request).await;
        assert_eq!(after["depGate"], "F24");
        assert!(parse_time(&after["fetchedAt"]) > parse_time(&before["fetchedAt"]));
    }
}

#[tokio::test]
async fn flight_outside_the_window_causes_no_lookup() {
    let server = TestServer::start().await;

    for hours in [-25, 25] {
        create_and_refresh(
            &server,
            build_new_flight(Utc::now() + TimeDelta::hours(hours), &[]),
        )
        .await;
    }

    assert_eq!(server.flight_source.lookup_count.load(Ordering::Relaxed), 0);
}

#[tokio::test]
async fn manual_flight_is_unchanged() {
    let server = TestServer::start().await;
    let mut request = build_new_flight(Utc::now(), &[]);
    request["isManual"] = json!(true);

    let (before, after) = create_and_refresh(&server, request).await;

    assert_eq!(after, before);
}

#[tokio::test]
async fn flight_is_unchanged_when_the_source_fails() {
    let server = TestServer::start().await;
    server
        .flight_source
        .is_failing
        .store(true, Ordering::Relaxed);

    let (before, after) = create_and_refresh(&server, build_new_flight(Utc::now(), &[])).await;

    assert_eq!(after, before);
}

#[tokio::test]
async fn flight_is_unchanged_when_the_source_no_longer_lists_it() {
    let server = TestServer::start().await;
    let mut request = build_new_flight(Utc::now(), &[]);
    request["flightIata"] = json!("ZZ999");

    let (before, after) = create_and_refresh(&server, request).await;

    assert_eq!(after, before);
}

#[tokio::test]
async fn refresh_follows_the_leg_that_the_user_chose() {
    let server = TestServer::start().await;
    let mut request = build_new_flight(Utc::now(), &[]);
    request["flightIata"] = json!("SQ26");
    request["leg"]["depIata"] = json!("FRA");

    let (_, after) = create_and_refresh(&server, request).await;

    assert_eq!(
        json!([after["depIata"], after["arrIata"]]),
        json!(["FRA", "JFK"])
    );
}

/// Returns the same legs for every lookup.
struct FixedSource(Value);

#[async_trait]
impl FlightSource for FixedSource {
    async fn lookup(&self, _: &FlightNumber, _: NaiveDate) -> anyhow::Result<Vec<FlightLeg>> {
        Ok(serde_json::from_value(self.0.clone())?)
    }
}

#[tokio::test]
async fn refresh_follows_the_later_of_two_legs_from_one_airport() {
    let departure = Utc::now();
    let mut later_leg = build_leg(departure + TimeDelta::minutes(10));
    later_leg["depGate"] = json!("F24");
    let legs = json!([build_leg(departure - TimeDelta::hours(6)), later_leg]);
    let server = TestServer::start_with(|_, adapters| {
        adapters.flight_source = Some(Arc::new(FixedSource(legs)))
    })
    .await;

    let (_, after) = create_and_refresh(&server, build_new_flight(departure, &[])).await;

    assert_eq!(after["depGate"], "F24");
}
