//! What a finder may see of an item.

use sqlx::PgPool;

use crate::items::{ItemColour, ItemType};
use crate::localisation::{Locale, get_variant_name};
use crate::tags::TagCode;

#[derive(Clone)]
pub struct PublicItem {
    pub item_type: ItemType,
    pub colour: Option<ItemColour>,
    pub is_lost: bool,
    pub phone: Option<String>,
    pub email: Option<String>,
}

impl PublicItem {
    pub fn remove_contacts(self) -> Self {
        Self {
            phone: None,
            email: None,
            ..self
        }
    }

    /// The colour and type, such as "Blue suitcase".
    pub fn format_title(&self, locale: Locale) -> String {
        let message_id = if self.colour.is_some() {
            "item-with-colour"
        } else {
            "item-without-colour"
        };
        let (item_type, colour) = (get_variant_name(&self.item_type), self.get_colour_name());
        locale.format_text(message_id, &[("type", &item_type), ("colour", &colour)])
    }

    pub fn get_colour_name(&self) -> String {
        self.colour
            .as_ref()
            .map(get_variant_name)
            .unwrap_or_default()
    }

    pub fn get_illustration(&self) -> &'static str {
        match self.item_type {
            ItemType::Suitcase => include_str!("../../templates/illustrations/suitcase.svg"),
            ItemType::Bag => include_str!("../../templates/illustrations/bag.svg"),
            ItemType::Bike => include_str!("../../templates/illustrations/bike.svg"),
            ItemType::Scooter => include_str!("../../templates/illustrations/scooter.svg"),
            ItemType::Backpack => include_str!("../../templates/illustrations/backpack.svg"),
            ItemType::Camera => include_str!("../../templates/illustrations/camera.svg"),
            ItemType::Other => include_str!("../../templates/illustrations/other.svg"),
        }
    }

    /// Percent-encodes the local part, in which `?` or `&` would otherwise add mail headers.
    pub fn get_email_url(&self) -> Option<String> {
        let (local_part, domain) = self.email.as_ref()?.rsplit_once('@')?;
        let local_part: String =
            url::form_urlencoded::byte_serialize(local_part.as_bytes()).collect();
        Some(format!("mailto:{local_part}@{domain}"))
    }
}

/// Reads the tag's item for a request that records no scan, and so gets no contacts.
pub async fn find_item_without_contacts(
    pool: &PgPool,
    code: &TagCode,
) -> sqlx::Result<Option<PublicItem>> {
    sqlx::query_as!(
        PublicItem,
        r#"SELECT item_type AS "item_type!: _", colour AS "colour: _", is_lost AS "is_lost!",
                  NULL AS phone, NULL AS email
           FROM tags JOIN public_items ON id = item_id WHERE code = $1"#,
        code.as_str(),
    )
    .fetch_optional(pool)
    .await
}
