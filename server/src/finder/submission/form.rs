use std::convert::Infallible;
use std::ops::RangeInclusive;

use axum::Form;
use axum::extract::{FromRequest, Request};
use axum::http::StatusCode;
use serde::Deserialize;

use crate::localisation::get_variant_name;
use crate::messages::{MAX_MESSAGE_LENGTH, MessagePreset};
use crate::text::normalize_text;

pub const FINDER_PRESETS: [MessagePreset; 4] = [
    MessagePreset::AtBaggageOffice,
    MessagePreset::WithFinder,
    MessagePreset::AtHotelReception,
    MessagePreset::WithPolice,
];

/// Half of the Earth's circumference.
const MAX_ACCURACY_M: f64 = 20_037_508.0;

/// The form as posted. Every field is text, so that a refused form can be shown again.
#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct FormFields {
    pub message: String,
    pub preset: String,
    pub lat: String,
    pub lng: String,
    pub accuracy_m: String,
    /// How many messages the page showed. It tells a double submit from a repeated message.
    pub message_count: String,
}

pub struct Submission {
    pub text: Option<String>,
    pub preset: Option<MessagePreset>,
    pub position: Option<Position>,
    pub message_count: Option<u32>,
}

pub struct Position {
    pub latitude: f64,
    pub longitude: f64,
    pub accuracy_m: Option<f64>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum FormError {
    BodyTooLarge,
    MessageTooLong,
    InvalidMessage,
    InvalidPosition,
    ConversationFull,
    ConversationClosed,
}

impl FormError {
    pub fn get_status(self) -> StatusCode {
        match self {
            Self::BodyTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::ConversationClosed => StatusCode::CONFLICT,
            _ => StatusCode::UNPROCESSABLE_ENTITY,
        }
    }

    pub fn get_message_id(self) -> &'static str {
        match self {
            Self::BodyTooLarge | Self::MessageTooLong => "error-message-too-long",
            Self::InvalidMessage => "error-message-invalid",
            Self::InvalidPosition => "error-location-invalid",
            Self::ConversationFull => "error-conversation-full",
            Self::ConversationClosed => "error-conversation-closed",
        }
    }
}

/// An extractor that never rejects, because each route answers a bad form with a page of its own.
pub struct PostedForm {
    pub fields: FormFields,
    pub submission: Result<Submission, FormError>,
}

impl<S: Send + Sync> FromRequest<S> for PostedForm {
    type Rejection = Infallible;

    async fn from_request(request: Request, state: &S) -> Result<Self, Infallible> {
        let (mut fields, submission) = match Form::<FormFields>::from_request(request, state).await
        {
            Ok(Form(fields)) => {
                let submission = fields.parse_submission();
                (fields, submission)
            }
            Err(rejection) if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE => {
                (FormFields::default(), Err(FormError::BodyTooLarge))
            }
            Err(_) => (FormFields::default(), Err(FormError::InvalidMessage)),
        };
        // The position is in hidden fields, which the finder could not correct.
        if fields.parse_position().is_err() {
            (fields.lat, fields.lng, fields.accuracy_m) = Default::default();
        }
        Ok(Self { fields, submission })
    }
}

impl FormFields {
    fn parse_submission(&self) -> Result<Submission, FormError> {
        let text = normalize_text(&self.message);
        if text.chars().count() > MAX_MESSAGE_LENGTH {
            return Err(FormError::MessageTooLong);
        }
        let preset = FINDER_PRESETS
            .into_iter()
            .find(|preset| get_variant_name(preset) == self.preset);
        // PostgreSQL cannot store NUL in text.
        if text.contains('\0') || (preset.is_none() && !self.preset.is_empty()) {
            return Err(FormError::InvalidMessage);
        }
        Ok(Submission {
            text: Some(text).filter(|text| !text.is_empty()),
            preset,
            position: self.parse_position()?,
            message_count: self.message_count.parse().ok(),
        })
    }

    fn parse_position(&self) -> Result<Option<Position>, FormError> {
        let latitude = parse_number(&self.lat, -90.0..=90.0)?;
        let longitude = parse_number(&self.lng, -180.0..=180.0)?;
        let accuracy_m = parse_number(&self.accuracy_m, 0.0..=MAX_ACCURACY_M)?;
        match (latitude, longitude) {
            (Some(latitude), Some(longitude)) => Ok(Some(Position {
                latitude,
                longitude,
                accuracy_m,
            })),
            (None, None) => Ok(None),
            _ => Err(FormError::InvalidPosition),
        }
    }
}

fn parse_number(text: &str, range: RangeInclusive<f64>) -> Result<Option<f64>, FormError> {
    if text.is_empty() {
        return Ok(None);
    }
    let number = text
        .trim()
        .parse()
        .ok()
        .filter(|number| range.contains(number));
    number.map(Some).ok_or(FormError::InvalidPosition)
}
