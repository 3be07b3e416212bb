//! No route reads or changes another account's data. Routes come from the OpenAPI document, so a
//! new route is covered as soon as it exists.

use chrono::Utc;
use reqwest::Method;
use revoir_server::http::render_openapi_json;
use serde_json::{Value, json};

use super::support::*;
use crate::helpers::photos::{build_photo_form, create_jpeg, upload_photo};
use crate::helpers::{ApiClient, ApiResponse, TestServer, generate_id};

const TIME: &str = "2024-01-01T10:00:00Z";

/// The ids of one resource of each kind.
struct Resources {
    item: String,
    photo: String,
    flight: String,
    scan: String,
}

impl Resources {
    async fn create(server: &TestServer, owner: &ApiClient) -> Self {
        let (item, photo) = (owner.create_item().await, generate_id());
        owner
            .link_tag(&item, &format!("AAA-{}", &item[..8]))
            .await
            .expect_status(200);
        upload_photo(owner, &item, &photo, create_jpeg())
            .await
            .expect_status(200);
        owner
            .put(
                &format!("/items/{item}/claim"),
                json!({ "arrivalDate": "2024-01-01" }),
            )
            .await
            .expect_status(200);
        register_tracker(owner).await;
        assign_tracker(owner, &item, TIME).await.expect_status(200);
        let flight = create_flight(owner, &[&item]).await;
        let scan = server.insert_scan(&item).await;
        server.append_finder_message(&scan, "Found it").await;
        Self {
            item,
            photo,
            flight,
            scan,
        }
    }

    fn fill_path(&self, template: &str) -> String {
        template
            .replace("/items/{id}", &format!("/items/{}", self.item))
            .replace("/flights/{id}", &format!("/flights/{}", self.flight))
            .replace("/scans/{id}", &format!("/scans/{}", self.scan))
            .replace("{itemId}", &self.item)
            .replace("{photoId}", &self.photo)
    }
}

/// Returns the method and path template of each operation that requires a session.
fn list_private_operations() -> Vec<(Method, String)> {
    let document: Value = serde_json::from_str(&render_openapi_json()).unwrap();
    let mut operations = Vec::new();
    for (template, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            if operation.get("security").is_none() {
                operations.push((method.to_uppercase().parse().unwrap(), template.clone()));
            }
        }
    }
    operations
}

/// Unknown fields are ignored, so one JSON body is valid for every route with a path parameter.
async fn send_valid_request(client: &ApiClient, method: &Method, path: &str) -> ApiResponse {
    let request = client.build_request(method.clone(), path);
    let request = match *method {
        Method::GET | Method::DELETE => request,
        _ if path.ends_with("/photo") => {
            request.multipart(build_photo_form(&generate_id(), create_jpeg()))
        }
        _ => request.json(&json!({
            "id": generate_id(), "name": "Renamed", "status": "lost", "tagCode": "AAA-3F9C",
            "arrivalDate": "2024-02-02", "text": "Hello", "readUntil": Utc::now(),
        })),
    };
    ApiResponse::receive(request).await
}

async fn read_account_data(owner: &ApiClient) -> Vec<Value> {
    let mut data = Vec::new();
    for path in ["/items", "/flights", "/scans", "/tracker"] {
        data.push(owner.get(path).await.expect_status(200));
    }
    data
}

/// Returns a server, the resources of one account, and a second account with its own.
async fn start_with_two_accounts() -> (TestServer, Resources, ApiClient, Resources) {
    let server = TestServer::start().await;
    let foreign = Resources::create(&server, &server.sign_up().await).await;
    let client = server.sign_up().await;
    let own = Resources::create(&server, &client).await;
    (server, foreign, client, own)
}

#[tokio::test]
async fn every_private_route_requires_a_session() {
    let server = TestServer::start().await;
    let resources = Resources::create(&server, &server.sign_up().await).await;

    for (method, template) in list_private_operations() {
        let response =
            send_valid_request(&server.client, &method, &resources.fill_path(&template)).await;
        assert_eq!(response.status, 401, "{method} {template}");
    }
}

#[tokio::test]
async fn every_route_with_an_id_serves_its_owner_only() {
    let server = TestServer::start().await;
    let (owner, other) = (server.sign_up().await, server.sign_up().await);

    for (method, template) in list_private_operations() {
        if !template.contains('{') {
            continue;
        }
        let path = Resources::create(&server, &owner)
            .await
            .fill_path(&template);
        let expected = read_account_data(&owner).await;

        let status = send_valid_request(&other, &method, &path).await.status;
        assert_eq!(status, 404, "{method} {template}");
        assert_eq!(
            read_account_data(&owner).await,
            expected,
            "{method} {template}"
        );

        let status = send_valid_request(&owner, &method, &path).await.status;
        assert!(
            (200..300).contains(&status),
            "{method} {template} gave its owner {status}"
        );
    }
}

#[tokio::test]
async fn lists_contain_nothing_of_another_account() {
    let server = TestServer::start().await;
    let client = server.sign_up().await;
    let expected = read_account_data(&client).await;

    Resources::create(&server, &server.sign_up().await).await;

    assert_eq!(read_account_data(&client).await, expected);
}

#[tokio::test]
async fn scan_filter_does_not_reach_a_foreign_item() {
    let (_server, foreign, client, _) = start_with_two_accounts().await;

    let page = client
        .get(&format!("/scans?itemId={}", foreign.item))
        .await
        .expect_status(200);

    assert_eq!(page["scans"], json!([]));
}

#[tokio::test]
async fn writes_without_an_id_leave_another_account_unchanged() {
    let server = TestServer::start().await;
    let (owner, other) = (server.sign_up().await, server.sign_up().await);
    Resources::create(&server, &owner).await;
    let expected = read_account_data(&owner).await;

    Resources::create(&server, &other).await;
    other
        .post("/flights/refresh", json!({}))
        .await
        .expect_status(200);
    other.delete("/tracker").await.expect_status(204);

    assert_eq!(read_account_data(&owner).await, expected);
}

#[tokio::test]
async fn own_resource_cannot_refer_to_a_foreign_one() {
    let (_server, foreign, client, own) = start_with_two_accounts().await;
    let claim_path = format!("/items/{}/claim", own.item);
    let claim = json!({ "arrivalDate": "2024-01-01", "flightId": foreign.flight });

    let responses = [
        client
            .post("/flights", build_new_flight(Utc::now(), &[&foreign.item]))
            .await,
        client
            .put(
                &format!("/flights/{}/items/{}", own.flight, foreign.item),
                json!({}),
            )
            .await,
        client
            .put(
                &format!("/flights/{}/items/{}", foreign.flight, own.item),
                json!({}),
            )
            .await,
        client.put(&claim_path, claim.clone()).await,
        client.patch(&claim_path, claim).await,
        client
            .get(&format!("/items/{}/photos/{}", own.item, foreign.photo))
            .await,
        assign_tracker(&client, &foreign.item, TIME).await,
    ];

    assert_eq!(responses.map(|response| response.status), [404; 7]);
}

#[tokio::test]
async fn foreign_id_in_a_creation_is_a_conflict() {
    let server = TestServer::start().await;
    let (owner, other) = (server.sign_up().await, server.sign_up().await);
    let foreign = Resources::create(&server, &owner).await;
    let tracker = owner.get("/tracker").await.expect_status(200);
    let message = server
        .append_finder_message(&foreign.scan, "At belt 28")
        .await;
    let mut flight = build_new_flight(Utc::now(), &[]);
    flight["id"] = json!(foreign.flight);

    let tracker_response = other
        .put(
            "/tracker",
            json!({ "id": tracker["tracker"]["id"], "serial": "1" }),
        )
        .await;
    let own = Resources::create(&server, &other).await;
    let assignment =
        json!({ "id": tracker["assignments"][0]["id"], "itemId": own.item, "from": TIME });
    let responses = [
        tracker_response,
        other.post("/tracker/assignments", assignment).await,
        other
            .post(
                "/items",
                json!({ "id": foreign.item, "name": "Bag", "type": "bag" }),
            )
            .await,
        other.post("/flights", flight).await,
        other
            .post(
                &format!("/scans/{}/messages", own.scan),
                json!({ "id": message["id"], "text": "Hi" }),
            )
            .await,
    ];

    for response in responses {
        response.assert_error(409, "id_conflict");
    }
}
