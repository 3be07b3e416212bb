use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::claims::Claim;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "item_type", rename_all = "snake_case")]
pub enum ItemType {
    Suitcase,
    Bag,
    Bike,
    Scooter,
    Backpack,
    Camera,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "item_colour", rename_all = "snake_case")]
pub enum ItemColour {
    Black,
    Grey,
    White,
    Beige,
    Brown,
    Red,
    Orange,
    Yellow,
    Green,
    Blue,
    Purple,
    Pink,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "item_status", rename_all = "snake_case")]
pub enum ItemStatus {
    Normal,
    Lost,
    Found,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Item {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub name: String,
    #[serde(rename = "type")]
    pub item_type: ItemType,
    #[schema(required)]
    pub colour: Option<ItemColour>,
    #[schema(required)]
    pub photo_id: Option<Uuid>,
    /// An absolute path on this server. Fetching it requires the bearer token.
    #[schema(required)]
    pub photo_url: Option<String>,
    #[schema(required)]
    pub receipt_number: Option<String>,
    #[schema(required)]
    pub brand: Option<String>,
    #[schema(required)]
    pub contents: Option<String>,
    #[schema(required)]
    pub id_tag_code: Option<String>,
    pub status: ItemStatus,
    #[schema(required)]
    pub lost_note: Option<String>,
    #[schema(required)]
    pub last_known_location: Option<String>,
    /// When the latest loss began. It stays set after the item is found.
    #[schema(required)]
    pub lost_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub last_scan_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub claim: Option<Claim>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}
