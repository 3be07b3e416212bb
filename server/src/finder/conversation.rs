//! A scan as its finder sees it.

use sqlx::PgPool;
use uuid::Uuid;

use super::item::PublicItem;
use super::scan_token::ScanToken;
use super::visitor::Browser;
use crate::items::{ItemColour, ItemType};
use crate::messages::{Message, list_messages};

pub struct Conversation {
    pub token: ScanToken,
    pub owner_id: Uuid,
    pub item: PublicItem,
    pub has_location: bool,
    pub is_closed: bool,
    pub messages: Vec<Message>,
}

/// Returns `None` for a deleted scan or a wrong secret. The token shows the owner's contacts only
/// while the conversation is open and the scanned tag is still on the item.
pub async fn find_conversation(
    pool: &PgPool,
    token: ScanToken,
) -> sqlx::Result<Option<Conversation>> {
    let row = sqlx::query!(
        r#"SELECT scans.owner_id, is_closed AS "is_closed!", last_message_at, located_at,
                  item_type AS "item_type!: ItemType", colour AS "colour: ItemColour",
                  is_lost AS "is_lost!",
                  CASE WHEN code IS NOT NULL AND NOT is_closed THEN phone END AS phone,
                  CASE WHEN code IS NOT NULL AND NOT is_closed THEN email END AS email
           FROM scans
           CROSS JOIN is_conversation_closed(closed_at, last_message_at) AS is_closed
           JOIN public_items ON public_items.id = scans.item_id
           LEFT JOIN tags ON code = tag_code AND tags.item_id = scans.item_id
           WHERE scans.id = $1 AND token_secret = $2"#,
        token.scan_id,
        token.secret,
    )
    .fetch_optional(pool)
    .await?;
    let Some(row) = row else { return Ok(None) };
    Ok(Some(Conversation {
        token,
        owner_id: row.owner_id,
        item: PublicItem {
            item_type: row.item_type,
            colour: row.colour,
            is_lost: row.is_lost,
            phone: row.phone,
            email: row.email,
        },
        has_location: row.located_at.is_some(),
        is_closed: row.is_closed,
        messages: match row.last_message_at {
            Some(_) => list_messages(pool, token.scan_id).await?,
            None => Vec::new(),
        },
    }))
}

/// Returns the latest scan before `scan_id`, by the same browser and of the same item, that has a
/// message or a location. Only that browser gets it, not whoever was given the link to `scan_id`.
pub async fn find_earlier_conversation(
    pool: &PgPool,
    browser: Browser,
    scan_id: Uuid,
) -> sqlx::Result<Option<ScanToken>> {
    if browser.is_new {
        return Ok(None);
    }
    sqlx::query_as!(
        ScanToken,
        "SELECT earlier.id AS scan_id, earlier.token_secret AS secret
         FROM scans AS current
         JOIN scans AS earlier USING (browser_id, item_id)
         WHERE current.id = $1 AND browser_id = $2 AND earlier.scanned_at < current.scanned_at
           AND (earlier.last_message_at IS NOT NULL OR earlier.located_at IS NOT NULL)
         ORDER BY earlier.scanned_at DESC LIMIT 1",
        scan_id,
        browser.id,
    )
    .fetch_optional(pool)
    .await
}
