use anyhow::ensure;
use reqwest::RequestBuilder;

const MAX_RESPONSE_BYTES: usize = 64_000;

/// Sends `request` to an outside service and returns the body of a successful response.
///
/// Errors omit the URL, because they are logged and it can hold an API key or a user's flight.
pub async fn fetch_response_body(request: RequestBuilder) -> anyhow::Result<Vec<u8>> {
    let mut response = request
        .send()
        .await
        .and_then(reqwest::Response::error_for_status)
        .map_err(reqwest::Error::without_url)?;
    let mut body = Vec::new();
    while let Some(chunk) = response
        .chunk()
        .await
        .map_err(reqwest::Error::without_url)?
    {
        body.extend_from_slice(&chunk);
        ensure!(
            body.len() <= MAX_RESPONSE_BYTES,
            "response exceeds {MAX_RESPONSE_BYTES} bytes"
        );
    }
    Ok(body)
}
