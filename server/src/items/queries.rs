use sqlx::{PgConnection, PgExecutor, PgTransaction};
use uuid::Uuid;

use super::{Item, ItemColour, ItemStatus, ItemType};
use crate::claims::Claim;
use crate::error::{ApiError, ApiResult};
use crate::live::{Collection, publish_change};
use crate::photos::get_photo_url;

/// Returns the owner's items, oldest first.
pub async fn list_items(executor: impl PgExecutor<'_>, owner_id: Uuid) -> sqlx::Result<Vec<Item>> {
    select_items(executor, owner_id, None).await
}

pub async fn load_item(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    item_id: Uuid,
) -> ApiResult<Item> {
    let mut items = select_items(executor, owner_id, Some(item_id)).await?;
    items.pop().ok_or_else(|| ApiError::not_found("item"))
}

/// Checks that the item is the owner's, and blocks other writers until the transaction ends.
pub async fn lock_item(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    item_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM items WHERE id = $1 AND owner_id = $2 FOR NO KEY UPDATE",
        item_id,
        owner_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("item"))?;
    Ok(())
}

/// Sets `updatedAt`, publishes the change, commits, and returns the item as it was committed.
pub async fn commit_item_change(
    mut transaction: PgTransaction<'_>,
    owner_id: Uuid,
    item_id: Uuid,
) -> ApiResult<Item> {
    sqlx::query!(
        "UPDATE items SET updated_at = now() WHERE id = $1 AND owner_id = $2",
        item_id,
        owner_id
    )
    .execute(&mut *transaction)
    .await?;
    let item = load_item(&mut *transaction, owner_id, item_id).await?;
    publish_change(&mut *transaction, owner_id, Collection::Items).await?;
    transaction.commit().await?;
    Ok(item)
}

async fn select_items(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    item_id: Option<Uuid>,
) -> sqlx::Result<Vec<Item>> {
    sqlx::query!(
        r#"SELECT items.id, name, item_type AS "item_type: ItemType", colour AS "colour: ItemColour",
                  photo_id, receipt_number, brand, contents, status AS "status: ItemStatus",
                  lost_note, last_known_location, lost_at, last_scan_at, items.created_at,
                  updated_at, tags.code AS "tag_code?", arrival_date AS "arrival_date?", flight_id,
                  file_reference, reported_on, returned_on, claims.created_at AS "claim_created_at?"
           FROM items
           LEFT JOIN tags ON tags.item_id = items.id
           LEFT JOIN claims ON claims.item_id = items.id
           WHERE owner_id = $1 AND ($2::uuid IS NULL OR items.id = $2)
           ORDER BY items.created_at, items.id"#,
        owner_id,
        item_id,
    )
    .map(|row| Item {
        id: row.id,
        owner_id,
        name: row.name,
        item_type: row.item_type,
        colour: row.colour,
        photo_id: row.photo_id,
        photo_url: row.photo_id.map(|photo_id| get_photo_url(row.id, photo_id)),
        receipt_number: row.receipt_number,
        brand: row.brand,
        contents: row.contents,
        id_tag_code: row.tag_code,
        status: row.status,
        lost_note: row.lost_note,
        last_known_location: row.last_known_location,
        lost_at: row.lost_at,
        last_scan_at: row.last_scan_at,
        claim: row.arrival_date.zip(row.claim_created_at).map(|(arrival_date, created_at)| Claim {
            arrival_date,
            flight_id: row.flight_id,
            file_reference: row.file_reference,
            reported_on: row.reported_on,
            returned_on: row.returned_on,
            created_at,
        }),
        created_at: row.created_at,
        updated_at: row.updated_at,
    })
    .fetch_all(executor)
    .await
}
