use std::io::Cursor;

use image::{DynamicImage, ImageFormat};
use reqwest::Method;
use reqwest::multipart::{Form, Part};

use super::{ApiClient, ApiResponse, TestServer, wait_until};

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
