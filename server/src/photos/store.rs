use async_trait::async_trait;
use uuid::Uuid;

/// Private storage for JPEG files.
#[async_trait]
pub trait PhotoStore: Send + Sync {
    async fn put_photo(&self, key: Uuid, jpeg: Vec<u8>) -> anyhow::Result<()>;

    async fn get_photo(&self, key: Uuid) -> anyhow::Result<Option<Vec<u8>>>;

    /// Succeeds when no photo has `key`.
    async fn delete_photo(&self, key: Uuid) -> anyhow::Result<()>;
}

/// The prefix is the version of the storage format. Both stores use the same names, so photos
/// move between them by copying.
pub(super) fn get_object_name(key: Uuid) -> String {
    format!("v1-{key}.jpg")
}
