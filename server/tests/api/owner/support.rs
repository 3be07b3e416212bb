use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};

use crate::helpers::{ApiClient, ApiResponse, TestServer, generate_id};

/// Returns a server, an owner and the id of the owner's only item.
pub async fn start_with_item() -> (TestServer, ApiClient, String) {
    let server = TestServer::start().await;
    let owner = server.sign_up().await;
    let item_id = owner.create_item().await;
    (server, owner, item_id)
}

pub fn parse_time(value: &Value) -> DateTime<Utc> {
    value.as_str().unwrap().parse().unwrap()
}

pub fn build_leg(departure: DateTime<Utc>) -> Value {
    json!({
        "status": "unknown",
        "depIata": "CDG", "arrIata": "BER",
        "depCity": "Paris", "arrCity": "Berlin",
        "depTimeZone": "Europe/Paris", "arrTimeZone": "Europe/Berlin",
        "depScheduled": departure, "depEstimated": null,
        "arrScheduled": departure + TimeDelta::minutes(105), "arrEstimated": null,
        "depGate": null, "depTerminal": null,
    })
}

/// A request for AF1234 whose status is `unknown`, which the fake source never returns.
pub fn build_new_flight(departure: DateTime<Utc>, item_ids: &[&str]) -> Value {
    json!({
        "id": generate_id(),
        "flightIata": "AF1234",
        "date": departure.date_naive(),
        "leg": build_leg(departure),
        "isManual": false,
        "fetchedAt": "2024-01-01T00:00:00Z",
        "itemIds": item_ids,
    })
}

pub async fn create_flight(owner: &ApiClient, item_ids: &[&str]) -> String {
    let flight = owner
        .post("/flights", build_new_flight(Utc::now(), item_ids))
        .await;
    flight.expect_status(201)["id"].as_str().unwrap().to_owned()
}

pub async fn list_flights(owner: &ApiClient) -> Value {
    owner.get("/flights").await.expect_status(200)["flights"].take()
}

pub async fn register_tracker(owner: &ApiClient) -> Value {
    let tracker = json!({ "id": generate_id(), "serial": "RV-4821" });
    owner.put("/tracker", tracker).await.expect_status(200)
}

pub async fn assign_tracker(owner: &ApiClient, item_id: &str, from: &str) -> ApiResponse {
    let assignment = json!({ "id": generate_id(), "itemId": item_id, "from": from });
    owner.post("/tracker/assignments", assignment).await
}
