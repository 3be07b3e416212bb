use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::{Validate, ValidationError};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FlightStatus {
    Scheduled,
    Boarding,
    Departed,
    Landed,
    Cancelled,
    Diverted,
    Unknown,
}

// `flights.leg` stores this type as JSON, so a renamed or new required field needs a migration.
/// One take-off and landing.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FlightLeg {
    pub status: FlightStatus,
    #[validate(custom(function = validate_airport_code))]
    #[schema(pattern = "^[A-Z]{3}$")]
    pub dep_iata: String,
    #[validate(custom(function = validate_airport_code))]
    #[schema(pattern = "^[A-Z]{3}$")]
    pub arr_iata: String,
    #[validate(length(max = 60), non_control_character)]
    #[schema(required, max_length = 60)]
    pub dep_city: Option<String>,
    #[validate(length(max = 60), non_control_character)]
    #[schema(required, max_length = 60)]
    pub arr_city: Option<String>,
    #[schema(value_type = String, example = "Europe/Paris")]
    pub dep_time_zone: Tz,
    #[schema(value_type = String, example = "Europe/Berlin")]
    pub arr_time_zone: Tz,
    pub dep_scheduled: DateTime<Utc>,
    #[schema(required)]
    pub dep_estimated: Option<DateTime<Utc>>,
    pub arr_scheduled: DateTime<Utc>,
    #[schema(required)]
    pub arr_estimated: Option<DateTime<Utc>>,
    #[validate(length(max = 20), non_control_character)]
    #[schema(required, max_length = 20)]
    pub dep_gate: Option<String>,
    #[validate(length(max = 20), non_control_character)]
    #[schema(required, max_length = 20)]
    pub dep_terminal: Option<String>,
}

impl FlightLeg {
    pub fn is_chronological(&self) -> bool {
        self.dep_scheduled < self.arr_scheduled
    }
}

fn validate_airport_code(code: &str) -> Result<(), ValidationError> {
    let is_valid = code.len() == 3 && code.bytes().all(|byte| byte.is_ascii_uppercase());
    is_valid
        .then_some(())
        .ok_or(ValidationError::new("expected 3 upper-case letters"))
}
