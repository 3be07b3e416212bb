use std::sync::Arc;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GenericImageView, ImageEncoder, ImageFormat};
use reqwest::Method;
use reqwest::multipart::Form;
use revoir_server::photos::DirectoryPhotoStore;
use serde_json::{Value, json};
use tempfile::NamedTempFile;

use super::support::start_with_item;
use crate::helpers::photos::*;
use crate::helpers::{ApiClient, ApiResponse, TestServer, generate_id};

/// A big-endian TIFF block with one entry: orientation 6, a quarter turn clockwise.
const EXIF: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
const POSITION: &[u8] = b"49.0047N 2.5710E";

fn create_jpeg_with_exif() -> Vec<u8> {
    let mut file = Vec::new();
    let mut encoder = JpegEncoder::new(&mut file);
    encoder
        .set_exif_metadata([EXIF, POSITION].concat())
        .unwrap();
    DynamicImage::new_rgb8(16, 8)
        .write_with_encoder(encoder)
        .unwrap();
    file
}

async fn download_photo(client: &ApiClient, item: &Value) -> reqwest::Response {
    let request = client.build_page_request(Method::GET, item["photoUrl"].as_str().unwrap());
    request
        .bearer_auth(client.token.as_ref().unwrap())
        .send()
        .await
        .unwrap()
}

/// Uploads `file` and returns the bytes that the server then serves.
async fn round_trip_photo(file: Vec<u8>) -> Vec<u8> {
    let (_server, owner, id) = start_with_item().await;
    let item = upload_photo(&owner, &id, &generate_id(), file)
        .await
        .expect_status(200);
    let response = download_photo(&owner, &item).await;
    assert_eq!(response.headers()["content-type"], "image/jpeg");
    response.bytes().await.unwrap().into()
}

fn decode_jpeg(file: &[u8]) -> DynamicImage {
    image::load_from_memory_with_format(file, ImageFormat::Jpeg).unwrap()
}

async fn run_delayed_jobs(server: &TestServer) {
    server
        .execute_sql("UPDATE apalis.jobs SET run_at = now()")
        .await;
    server.wait_for_idle_jobs().await;
}

#[tokio::test]
async fn each_supported_format_is_served_as_jpeg() {
    for format in [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP] {
        let photo = round_trip_photo(encode_image(&DynamicImage::new_rgb8(16, 8), format)).await;
        assert_eq!(decode_jpeg(&photo).dimensions(), (16, 8));
    }
}

#[tokio::test]
async fn exif_orientation_is_applied() {
    let photo = round_trip_photo(create_jpeg_with_exif()).await;

    assert_eq!(decode_jpeg(&photo).dimensions(), (8, 16));
}

#[tokio::test]
async fn exif_data_is_removed() {
    let contains_position =
        |file: &[u8]| file.windows(POSITION.len()).any(|bytes| bytes == POSITION);
    let file = create_jpeg_with_exif();
    assert!(contains_position(&file));

    assert!(!contains_position(&round_trip_photo(file).await));
}

#[tokio::test]
async fn large_photo_is_reduced_to_2048_pixels_a_side() {
    let photo = round_trip_photo(encode_image(
        &DynamicImage::new_rgb8(4096, 16),
        ImageFormat::Png,
    ))
    .await;

    assert_eq!(decode_jpeg(&photo).dimensions(), (2048, 8));
}

#[tokio::test]
async fn transparent_pixels_become_white() {
    let photo = round_trip_photo(encode_image(
        &DynamicImage::new_rgba8(8, 8),
        ImageFormat::Png,
    ))
    .await;

    assert_eq!(decode_jpeg(&photo).get_pixel(0, 0).0, [255; 4]);
}

#[tokio::test]
async fn file_that_is_not_an_image_is_refused() {
    let (_server, owner, id) = start_with_item().await;

    for file in [
        b"".to_vec(),
        b"<svg onload='alert(1)'/>".to_vec(),
        create_jpeg()[..40].to_vec(),
    ] {
        upload_photo(&owner, &id, &generate_id(), file)
            .await
            .assert_error(422, "invalid_image");
    }
}

#[tokio::test]
async fn decompression_bomb_is_refused() {
    let (_server, owner, id) = start_with_item().await;
    let file = include_bytes!("../../fixtures/100-megapixels.png").to_vec();

    upload_photo(&owner, &id, &generate_id(), file)
        .await
        .assert_error(422, "image_too_large");
}

#[tokio::test]
async fn file_size_limit_is_10_megabytes() {
    let (_server, owner, id) = start_with_item().await;
    let mut file = create_jpeg();
    file.resize(10_000_000, 0);
    upload_photo(&owner, &id, &generate_id(), file.clone())
        .await
        .expect_status(200);

    file.push(0);

    upload_photo(&owner, &id, &generate_id(), file)
        .await
        .assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn upload_names_the_missing_or_invalid_part() {
    let (_server, owner, id) = start_with_item().await;

    for (field, form) in [
        ("photoId", build_photo_form("7", create_jpeg())),
        ("file", Form::new().text("photoId", generate_id())),
    ] {
        let request = owner.build_request(Method::PUT, &format!("/items/{id}/photo"));
        ApiResponse::receive(request.multipart(form))
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn replayed_upload_stores_one_photo() {
    let (server, owner, id) = start_with_item().await;
    let photo_id = generate_id();
    let expected = upload_photo(&owner, &id, &photo_id, create_jpeg())
        .await
        .expect_status(200);

    let item = upload_photo(&owner, &id, &photo_id, create_jpeg())
        .await
        .expect_status(200);

    assert_eq!((item, count_stored_photos(&server)), (expected, 1));
}

#[tokio::test]
async fn replacement_deletes_only_the_previous_photo() {
    let (server, owner, id) = start_with_item().await;
    let previous = upload_photo(&owner, &id, &generate_id(), create_jpeg())
        .await
        .expect_status(200);

    let current = upload_photo(&owner, &id, &generate_id(), create_jpeg())
        .await
        .expect_status(200);
    run_delayed_jobs(&server).await;

    assert_eq!(count_stored_photos(&server), 1);
    assert_eq!(download_photo(&owner, &previous).await.status(), 404);
    assert_eq!(download_photo(&owner, &current).await.status(), 200);
}

#[tokio::test]
async fn removal_is_safe_to_replay_and_empties_the_store() {
    let (server, owner, id) = start_with_item().await;
    upload_photo(&owner, &id, &generate_id(), create_jpeg())
        .await
        .expect_status(200);

    for _ in 0..2 {
        let item = owner
            .delete(&format!("/items/{id}/photo"))
            .await
            .expect_status(200);
        assert_eq!(item["photoUrl"], json!(null));
    }

    wait_for_photo_count(&server, 0).await;
}

#[tokio::test]
async fn photo_of_an_upload_that_failed_to_commit_is_deleted() {
    let (server, owner, id) = start_with_item().await;
    server
        .execute_sql("ALTER TABLE items ADD CHECK (photo_id IS NULL)")
        .await;
    upload_photo(&owner, &id, &generate_id(), create_jpeg())
        .await
        .expect_status(500);
    assert_eq!(count_stored_photos(&server), 1);

    run_delayed_jobs(&server).await;

    assert_eq!(count_stored_photos(&server), 0);
}

#[tokio::test]
async fn store_failure_is_reported_as_unavailable() {
    let regular_file = NamedTempFile::new().unwrap();
    let store = DirectoryPhotoStore::new(regular_file.path().to_owned());
    let server = TestServer::start_with(|_, adapters| adapters.photo_store = Arc::new(store)).await;
    let owner = server.sign_up().await;

    let response = upload_photo(
        &owner,
        &owner.create_item().await,
        &generate_id(),
        create_jpeg(),
    )
    .await;

    response.assert_error(503, "service_unavailable");
}
