//! The operator's release of a tag that the wrong account claimed.

use anyhow::Context;
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::TagCode;
use crate::live::{Collection, publish_change};

/// Removes the claim on `tag_code` and returns its previous owner. The item and its scans stay.
pub async fn release_tag(
    connection: &mut PgConnection,
    tag_code: &TagCode,
) -> anyhow::Result<Uuid> {
    let mut transaction = connection.begin().await?;
    let owner_id = sqlx::query_scalar!(
        "DELETE FROM tags USING items WHERE code = $1 AND items.id = item_id RETURNING owner_id",
        tag_code.as_str(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .with_context(|| format!("no account has claimed {}", tag_code.as_str()))?;
    publish_change(&mut *transaction, owner_id, Collection::Items).await?;
    transaction.commit().await?;
    Ok(owner_id)
}
