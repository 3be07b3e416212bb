use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::text::deserialize_patch_text;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Claim {
    /// The day on which the item was due to arrive.
    pub arrival_date: NaiveDate,
    #[schema(required)]
    pub flight_id: Option<Uuid>,
    /// The airline's reference. Tracing systems differ, so it has no fixed format.
    #[schema(required)]
    pub file_reference: Option<String>,
    /// The day on which the owner told the airline.
    #[schema(required)]
    pub reported_on: Option<NaiveDate>,
    /// The day on which the item came back, which starts the complaint period.
    #[schema(required)]
    pub returned_on: Option<NaiveDate>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewClaim {
    pub arrival_date: NaiveDate,
    pub flight_id: Option<Uuid>,
}

/// Absent fields are unchanged. Null clears a nullable field.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClaimPatch {
    #[schema(nullable = false)]
    pub arrival_date: Option<NaiveDate>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<Uuid>)]
    pub flight_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_patch_text")]
    #[validate(length(max = 30))]
    #[schema(value_type = Option<String>, max_length = 30)]
    pub file_reference: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<NaiveDate>)]
    pub reported_on: Option<Option<NaiveDate>>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<NaiveDate>)]
    pub returned_on: Option<Option<NaiveDate>>,
}
