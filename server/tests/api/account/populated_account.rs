use chrono::Utc;
use serde_json::json;

use crate::helpers::photos::{create_jpeg, upload_photo};
use crate::helpers::{ApiClient, TestServer, generate_id};

pub const EMAIL: &str = "ana@example.com";
pub const ALERT_EMAIL: &str = "alerts@example.com";
pub const TAG_CODE: &str = "AAA-7K2Q";

/// An account with a row in every table.
pub struct PopulatedAccount {
    pub client: ApiClient,
    pub item_id: String,
    pub scan_id: String,
    pub flight_id: String,
}

impl PopulatedAccount {
    pub async fn create(server: &TestServer) -> Self {
        let client = server.client.sign_up_as(EMAIL).await;
        let registration = json!({ "pushToken": "push-token", "platform": "ios" });
        client
            .put("/account/push-token", registration)
            .await
            .expect_status(204);
        client
            .post("/account/alert-email", json!({ "email": ALERT_EMAIL }))
            .await
            .expect_status(204);

        let item_id = client.create_item().await;
        client.link_tag(&item_id, TAG_CODE).await.expect_status(200);
        upload_photo(&client, &item_id, &generate_id(), create_jpeg())
            .await
            .expect_status(200);
        assign_tracker(&client, &item_id).await;
        let flight_id = add_flight(&client, &item_id).await;
        open_claim(&client, &item_id, &flight_id).await;

        let finder = server.create_finder();
        finder
            .send_message(&finder.scan_tag(TAG_CODE).await, "At belt 4")
            .await;
        let scans = client.get("/scans").await.expect_status(200);
        let scan_id = scans["scans"][0]["id"].as_str().unwrap().to_owned();
        Self {
            client,
            item_id,
            scan_id,
            flight_id,
        }
    }
}

async fn assign_tracker(client: &ApiClient, item_id: &str) {
    client
        .put(
            "/tracker",
            json!({ "id": generate_id(), "serial": "HGQK1234" }),
        )
        .await
        .expect_status(200);
    let assignment = json!({ "id": generate_id(), "itemId": item_id, "from": Utc::now() });
    client
        .post("/tracker/assignments", assignment)
        .await
        .expect_status(200);
}

async fn add_flight(client: &ApiClient, item_id: &str) -> String {
    let (id, date) = (generate_id(), Utc::now().date_naive());
    let lookup = client
        .get(&format!("/flight-legs?flightIata=AF1234&date={date}"))
        .await
        .body;
    let flight = json!({
        "id": id, "flightIata": "AF1234", "date": date, "leg": lookup["legs"][0],
        "isManual": false, "fetchedAt": lookup["fetchedAt"], "itemIds": [item_id],
    });
    client.post("/flights", flight).await.expect_status(201);
    id
}

async fn open_claim(client: &ApiClient, item_id: &str, flight_id: &str) {
    client
        .put(
            &format!("/items/{item_id}/status"),
            json!({ "status": "lost" }),
        )
        .await
        .expect_status(200);
    let claim = json!({ "arrivalDate": Utc::now().date_naive(), "flightId": flight_id });
    client
        .put(&format!("/items/{item_id}/claim"), claim)
        .await
        .expect_status(200);
}
