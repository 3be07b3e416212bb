use std::io::ErrorKind;
use std::path::{self, PathBuf};

use async_trait::async_trait;
use tokio::fs;
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use super::store::{PhotoStore, get_object_name};
use crate::config::Environment;

const DEFAULT_DIRECTORY: &str = "photos";

pub struct DirectoryPhotoStore {
    directory: PathBuf,
}

impl DirectoryPhotoStore {
    pub fn new(directory: PathBuf) -> Self {
        Self { directory }
    }

    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let directory = path::absolute(
            environment
                .get("PHOTO_DIRECTORY")
                .unwrap_or(DEFAULT_DIRECTORY),
        )?;
        tracing::info!(
            "storing photos in {} (PHOTO_DIRECTORY)",
            directory.display()
        );
        Ok(Self::new(directory))
    }

    fn get_path(&self, key: Uuid) -> PathBuf {
        self.directory.join(get_object_name(key))
    }
}

#[async_trait]
impl PhotoStore for DirectoryPhotoStore {
    async fn put_photo(&self, key: Uuid, jpeg: Vec<u8>) -> anyhow::Result<()> {
        fs::create_dir_all(&self.directory).await?;
        let mut file = fs::File::create(self.get_path(key)).await?;
        file.write_all(&jpeg).await?;
        file.flush().await?;
        // The app discards its copy once the upload is acknowledged.
        Ok(file.sync_all().await?)
    }

    async fn get_photo(&self, key: Uuid) -> anyhow::Result<Option<Vec<u8>>> {
        match fs::read(self.get_path(key)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
            result => Ok(Some(result?)),
        }
    }

    async fn delete_photo(&self, key: Uuid) -> anyhow::Result<()> {
        match fs::remove_file(self.get_path(key)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
            result => Ok(result?),
        }
    }
}
