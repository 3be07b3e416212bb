use serde::de::Error;
use serde::{Deserialize, Deserializer};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{ItemColour, ItemType, ReceiptNumber};
use crate::text::{deserialize_optional_text, deserialize_patch_text, deserialize_text};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewItem {
    pub id: Uuid,
    #[serde(deserialize_with = "deserialize_text")]
    #[validate(length(min = 1, max = 60))]
    #[schema(min_length = 1, max_length = 60)]
    pub name: String,
    #[serde(rename = "type")]
    pub item_type: ItemType,
    pub colour: Option<ItemColour>,
    /// 4 to 20 letters or digits. Spaces and dashes are removed.
    #[serde(default, deserialize_with = "deserialize_receipt_number")]
    #[schema(value_type = Option<String>)]
    pub receipt_number: Option<ReceiptNumber>,
}

/// Absent fields are unchanged. Null or blank text clears a nullable field.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ItemPatch {
    #[serde(default, deserialize_with = "deserialize_patch_name")]
    #[validate(length(min = 1, max = 60))]
    #[schema(nullable = false, min_length = 1, max_length = 60)]
    pub name: Option<String>,
    #[serde(rename = "type")]
    #[schema(nullable = false)]
    pub item_type: Option<ItemType>,
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<ItemColour>)]
    pub colour: Option<Option<ItemColour>>,
    #[serde(default, deserialize_with = "deserialize_patch_receipt_number")]
    #[schema(value_type = Option<String>)]
    pub receipt_number: Option<Option<ReceiptNumber>>,
    #[serde(default, deserialize_with = "deserialize_patch_text")]
    #[validate(length(max = 60))]
    #[schema(value_type = Option<String>, max_length = 60)]
    pub brand: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_patch_text")]
    #[validate(length(max = 500))]
    #[schema(value_type = Option<String>, max_length = 500)]
    pub contents: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_patch_text")]
    #[validate(length(max = 300))]
    #[schema(value_type = Option<String>, max_length = 300)]
    pub lost_note: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_patch_text")]
    #[validate(length(max = 120))]
    #[schema(value_type = Option<String>, max_length = 120)]
    pub last_known_location: Option<Option<String>>,
}

fn deserialize_patch_name<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    deserialize_text(deserializer).map(Some)
}

fn deserialize_receipt_number<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<ReceiptNumber>, D::Error> {
    let text = deserialize_optional_text(deserializer)?;
    text.map(|text| text.parse())
        .transpose()
        .map_err(D::Error::custom)
}

fn deserialize_patch_receipt_number<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<ReceiptNumber>>, D::Error> {
    deserialize_receipt_number(deserializer).map(Some)
}
