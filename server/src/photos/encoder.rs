//! Turns an upload into the JPEG that is stored. Re-encoding drops EXIF, and with it the position
//! where the photo was taken.

use std::io::Cursor;
use std::sync::Arc;

use axum::body::Bytes;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageReader, Limits, Rgb, RgbImage};
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_MEGAPIXELS: u64 = 50;
/// Bounds compressed metadata, such as a PNG's colour profile. It does not cover the pixels.
const MAX_DECODER_BUFFER_BYTES: u64 = 32_000_000;
const MAX_STORED_SIDE_PIXELS: u32 = 2048;
const JPEG_QUALITY: u8 = 85;
/// A decoded image at the pixel limit takes 150 to 400 MB.
const MAX_CONCURRENT_ENCODINGS: usize = 2;

pub struct PhotoEncoder {
    permits: Arc<Semaphore>,
}

impl Default for PhotoEncoder {
    fn default() -> Self {
        Self {
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_ENCODINGS)),
        }
    }
}

impl PhotoEncoder {
    pub async fn encode_photo(&self, upload: Bytes) -> ApiResult<Vec<u8>> {
        let permit = self
            .permits
            .clone()
            .acquire_owned()
            .await
            .map_err(anyhow::Error::from)?;
        // The task owns the permit because it keeps running when the request is cancelled.
        let task = spawn_blocking(move || {
            let _permit = permit;
            encode_jpeg(decode_image(&upload)?)
        });
        task.await.map_err(anyhow::Error::from)?
    }
}

/// Returns the image upright and no larger than it is stored.
fn decode_image(upload: &[u8]) -> ApiResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_DECODER_BUFFER_BYTES);
    let mut reader = ImageReader::new(Cursor::new(upload))
        .with_guessed_format()
        .map_err(anyhow::Error::from)?;
    reader.limits(limits);
    let mut decoder = reader.into_decoder().map_err(convert_decoding_error)?;

    // The header is checked first: a file of a few kilobytes can declare gigabytes of pixels.
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_MEGAPIXELS * 1_000_000 {
        return Err(create_size_error());
    }

    let orientation = decoder.orientation().map_err(convert_decoding_error)?;
    let mut image = DynamicImage::from_decoder(decoder).map_err(convert_decoding_error)?;
    if width.max(height) > MAX_STORED_SIDE_PIXELS {
        image = image.thumbnail(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS);
    }
    image.apply_orientation(orientation);
    Ok(image)
}

fn encode_jpeg(image: DynamicImage) -> ApiResult<Vec<u8>> {
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY)
        .encode_image(&remove_transparency(image))
        .map_err(anyhow::Error::from)?;
    Ok(jpeg)
}

/// Blends onto white, since discarding the alpha channel would expose the hidden pixels.
fn remove_transparency(image: DynamicImage) -> RgbImage {
    if !image.has_alpha() {
        return image.into_rgb8();
    }
    let image = image.into_rgba8();
    RgbImage::from_fn(image.width(), image.height(), |x, y| {
        let [red, green, blue, alpha] = image.get_pixel(x, y).0.map(u16::from);
        Rgb([red, green, blue].map(|channel| (channel * alpha / 255 + 255 - alpha) as u8))
    })
}

fn convert_decoding_error(error: ImageError) -> ApiError {
    match error {
        ImageError::Limits(_) => create_size_error(),
        _ => ApiError::new(
            ErrorCode::InvalidImage,
            "file must be a JPEG, PNG or WebP image",
        ),
    }
}

fn create_size_error() -> ApiError {
    ApiError::new(
        ErrorCode::ImageTooLarge,
        format!("file exceeds the limit of {MAX_MEGAPIXELS} megapixels"),
    )
}
