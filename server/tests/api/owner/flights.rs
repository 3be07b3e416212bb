use chrono::{TimeDelta, Utc};
use serde_json::json;

use super::support::{build_new_flight, create_flight, list_flights, start_with_item};
use crate::helpers::{collect_field, generate_id};

#[tokio::test]
async fn flight_has_the_fields_of_its_leg() {
    let (_server, owner, _) = start_with_item().await;
    let request = build_new_flight(Utc::now(), &[]);

    let flight = owner
        .post("/flights", request.clone())
        .await
        .expect_status(201);

    for (field, expected) in request["leg"].as_object().unwrap() {
        assert_eq!(flight.get(field), Some(expected), "field: {field}");
    }
}

#[tokio::test]
async fn date_stays_local_to_the_departure_airport() {
    let (_server, owner, _) = start_with_item().await;
    let mut request = build_new_flight("2024-08-27T00:15:00+01:00".parse().unwrap(), &[]);
    request["date"] = json!("2024-08-27");

    assert_eq!(
        owner.post("/flights", request).await.expect_status(201)["date"],
        "2024-08-27"
    );
}

#[tokio::test]
async fn flight_number_is_stored_in_canonical_form() {
    let (_server, owner, _) = start_with_item().await;
    let mut request = build_new_flight(Utc::now(), &[]);
    request["flightIata"] = json!("af 0006");

    assert_eq!(
        owner.post("/flights", request).await.expect_status(201)["flightIata"],
        "AF6"
    );
}

#[tokio::test]
async fn flights_are_listed_in_order_of_departure() {
    let (_server, owner, _) = start_with_item().await;
    let later = build_new_flight(Utc::now() + TimeDelta::days(200), &[]);
    let later = owner.post("/flights", later).await.expect_status(201);
    let earlier_id = create_flight(&owner, &[]).await;

    assert_eq!(
        collect_field(&list_flights(&owner).await, "id"),
        json!([earlier_id, later["id"]])
    );
}

#[tokio::test]
async fn replayed_creation_does_not_restore_an_unlinked_item() {
    let (_server, owner, item_id) = start_with_item().await;
    let request = build_new_flight(Utc::now(), &[&item_id]);
    owner
        .post("/flights", request.clone())
        .await
        .expect_status(201);
    let path = format!(
        "/flights/{}/items/{item_id}",
        request["id"].as_str().unwrap()
    );
    let expected = owner.delete(&path).await.expect_status(200);

    owner.post("/flights", request).await.expect_status(200);

    assert_eq!(list_flights(&owner).await, json!([expected]));
}

#[tokio::test]
async fn creation_names_the_invalid_leg_field() {
    let (_server, owner, _) = start_with_item().await;

    for (field, value) in [
        ("depIata", "Paris"),
        ("arrTimeZone", "Mars/Olympus"),
        ("arrScheduled", "2020-01-01T00:00:00Z"),
    ] {
        let mut request = build_new_flight(Utc::now(), &[]);
        request["leg"][field] = json!(value);
        owner
            .post("/flights", request)
            .await
            .assert_invalid_field(&format!("leg.{field}"));
    }
}

#[tokio::test]
async fn manual_flight_may_arrive_earlier_on_the_clock() {
    let (_server, owner, _) = start_with_item().await;
    let mut request = build_new_flight("2024-11-09T19:53:00Z".parse().unwrap(), &[]);
    request["isManual"] = json!(true);
    request["leg"]["arrScheduled"] = json!("2024-11-09T18:59:00Z");

    owner.post("/flights", request).await.expect_status(201);
}

#[tokio::test]
async fn flight_with_an_unknown_item_is_not_stored() {
    let (_server, owner, _) = start_with_item().await;

    owner
        .post("/flights", build_new_flight(Utc::now(), &[&generate_id()]))
        .await
        .assert_error(404, "not_found");

    assert_eq!(list_flights(&owner).await, json!([]));
}

#[tokio::test]
async fn linking_an_item_is_safe_to_replay() {
    let (_server, owner, first_id) = start_with_item().await;
    let second_id = owner.create_item().await;
    let path = format!(
        "/flights/{}/items/{second_id}",
        create_flight(&owner, &[&first_id]).await
    );

    for _ in 0..2 {
        let flight = owner.put(&path, json!({})).await.expect_status(200);
        assert_eq!(flight["itemIds"], json!([first_id, second_id]));
    }
}

#[tokio::test]
async fn unlinking_an_item_is_safe_to_replay() {
    let (_server, owner, item_id) = start_with_item().await;
    let path = format!(
        "/flights/{}/items/{item_id}",
        create_flight(&owner, &[&item_id]).await
    );

    for _ in 0..2 {
        assert_eq!(
            owner.delete(&path).await.expect_status(200)["itemIds"],
            json!([])
        );
    }
}

#[tokio::test]
async fn replayed_deletion_is_not_found() {
    let (_server, owner, item_id) = start_with_item().await;
    let path = format!("/flights/{}", create_flight(&owner, &[&item_id]).await);
    owner.delete(&path).await.expect_status(204);

    owner.delete(&path).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn account_is_limited_to_1000_flights() {
    let (server, owner, _) = start_with_item().await;
    let statement = "INSERT INTO flights
                     SELECT gen_random_uuid(), owner_id, flight_iata, departure_date, leg, is_manual, fetched_at
                     FROM flights, generate_series(1, 998) WHERE id = $1";
    server
        .execute_with_id(statement, create_flight(&owner, &[]).await)
        .await;
    create_flight(&owner, &[]).await;

    let response = owner
        .post("/flights", build_new_flight(Utc::now(), &[]))
        .await;

    response.assert_error(422, "flight_limit_reached");
}
