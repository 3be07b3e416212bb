//! The HTTP adapter against the contract in docs/flight-source.md.

use std::time::Duration;

use chrono::Utc;
use revoir_server::flights::{FlightLeg, FlightSource, HttpFlightSource};
use serde_json::{Value, json};
use wiremock::matchers::{any, method, path, query_param};
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::support::build_leg;

const TIMEOUT: Duration = Duration::from_secs(30);

async fn call_source(mock: Mock, timeout: Duration) -> anyhow::Result<Vec<FlightLeg>> {
    let server = MockServer::start().await;
    mock.mount(&server).await;
    let source = HttpFlightSource::new(
        format!("{}/legs?key=secret", server.uri()).parse()?,
        timeout,
    )?;
    source
        .lookup(&"af 1234".parse()?, "2027-01-11".parse()?)
        .await
}

async fn look_up_with_response(response: ResponseTemplate) -> anyhow::Result<Vec<FlightLeg>> {
    call_source(Mock::given(any()).respond_with(response), TIMEOUT).await
}

fn respond_with_legs(legs: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({ "legs": legs }))
}

#[tokio::test]
async fn request_adds_the_number_and_date_to_the_configured_url() {
    let mock = Mock::given(method("GET"))
        .and(path("/legs"))
        .and(query_param("key", "secret"))
        .and(query_param("flightIata", "AF1234"))
        .and(query_param("date", "2027-01-11"))
        .respond_with(respond_with_legs(json!([])));

    assert_eq!(call_source(mock, TIMEOUT).await.unwrap(), []);
}

#[tokio::test]
async fn documented_example_is_accepted() {
    let (_, remainder) = include_str!("../../../../docs/flight-source.md")
        .split_once("```json")
        .unwrap();
    let (example, _) = remainder.split_once("```").unwrap();

    let legs = look_up_with_response(ResponseTemplate::new(200).set_body_string(example))
        .await
        .unwrap();

    assert_eq!(
        legs[0].dep_scheduled.to_rfc3339(),
        "2027-01-11T14:50:00+00:00"
    );
}

#[tokio::test]
async fn optional_fields_may_be_absent() {
    let mut leg = build_leg(Utc::now());
    leg.as_object_mut()
        .unwrap()
        .retain(|_, value| !value.is_null());

    let legs = look_up_with_response(respond_with_legs(json!([leg])))
        .await
        .unwrap();

    assert_eq!(legs[0].dep_gate, None);
}

#[tokio::test]
async fn error_status_is_a_failure() {
    for status in [404, 500] {
        let response = ResponseTemplate::new(status).set_body_json(json!({ "legs": [] }));
        assert!(
            look_up_with_response(response).await.is_err(),
            "status: {status}"
        );
    }
}

#[tokio::test]
async fn failure_does_not_reveal_the_url() {
    let error = look_up_with_response(ResponseTemplate::new(500))
        .await
        .unwrap_err();

    assert!(!format!("{error:#}").contains("secret"), "error: {error:#}");
}

#[tokio::test]
async fn body_in_another_format_is_a_failure() {
    for body in ["", "<html>Maintenance</html>", "{}", r#"{"legs": [{}]}"#] {
        let response = ResponseTemplate::new(200).set_body_string(body);
        assert!(
            look_up_with_response(response).await.is_err(),
            "body: {body}"
        );
    }
}

#[tokio::test]
async fn invalid_leg_is_a_failure() {
    for (field, value) in [
        ("status", "teleported"),
        ("depIata", "Paris"),
        ("depTimeZone", "GMT+25"),
        ("depScheduled", "2020-01-01T15:50:00"),
        ("arrScheduled", "2020-01-01T00:00:00Z"),
        ("depGate", "F\0"),
    ] {
        let mut leg = build_leg(Utc::now());
        leg[field] = json!(value);
        assert!(
            look_up_with_response(respond_with_legs(json!([leg])))
                .await
                .is_err(),
            "field: {field}"
        );
    }
}

#[tokio::test]
async fn oversized_body_is_a_failure() {
    let legs = vec![build_leg(Utc::now()); 500];

    let error = look_up_with_response(respond_with_legs(json!(legs)))
        .await
        .unwrap_err();

    assert_eq!(error.to_string(), "response exceeds 64000 bytes");
}

#[tokio::test]
async fn stalled_source_times_out() {
    let mock = Mock::given(any()).respond_with(respond_with_legs(json!([])).set_delay(TIMEOUT));

    let error = call_source(mock, Duration::from_millis(50))
        .await
        .unwrap_err();

    assert!(error.downcast::<reqwest::Error>().unwrap().is_timeout());
}
