use std::io::Cursor;

use chrono::{DateTime, TimeDelta, Utc};
use image::{DynamicImage, ImageFormat};
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};

use crate::helpers::{ApiClient, ApiResponse, TestServer, generate_id, wait_until};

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

pub fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut file = Vec::new();
    image.write_to(Cursor::new(&mut file), format).unwrap();
    file
}

pub fn create_jpeg() -> Vec<u8> {
    encode_image(&DynamicImage::new_rgb8(16, 8), ImageFormat::Jpeg)
}

pub fn build_photo_form(photo_id: &str, file: Vec<u8>) -> Form {
    Form::new()
        .text("photoId", photo_id.to_owned())
        .part("file", Part::bytes(file).file_name("photo.jpg"))
}

pub async fn upload_photo(
    owner: &ApiClient,
    item_id: &str,
    photo_id: &str,
    file: Vec<u8>,
) -> ApiResponse {
    let request = owner.build_request(Method::PUT, &format!("/items/{item_id}/photo"));
    ApiResponse::receive(request.multipart(build_photo_form(photo_id, file))).await
}

pub fn count_stored_photos(server: &TestServer) -> usize {
    std::fs::read_dir(&server.photo_directory).unwrap().count()
}

pub async fn wait_for_photo_count(server: &TestServer, expected: usize) {
    wait_until("the store has the expected photo count", async || {
        (count_stored_photos(server) == expected).then_some(())
    })
    .await;
}
