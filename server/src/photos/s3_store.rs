use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use aws_sdk_s3::Client;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{BehaviorVersion, Credentials, Region};
use aws_sdk_s3::operation::get_object::GetObjectError;
use tokio::time::timeout;
use url::Url;
use uuid::Uuid;

use super::store::{PhotoStore, get_object_name};
use crate::config::Environment;

const DEFAULT_REGION: &str = "us-east-1";
const OPERATION_TIMEOUT: Duration = Duration::from_secs(10);

pub struct S3PhotoStore {
    client: Client,
    bucket: String,
}

impl S3PhotoStore {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(bucket) = environment.get("S3_BUCKET") else {
            return Ok(None);
        };
        let credentials = Credentials::new(
            environment.parse_required::<String>("AWS_ACCESS_KEY_ID")?,
            environment.parse_required::<String>("AWS_SECRET_ACCESS_KEY")?,
            None,
            None,
            "environment",
        );
        let region = environment.get("S3_REGION").unwrap_or(DEFAULT_REGION);
        let mut config = aws_sdk_s3::Config::builder()
            .behavior_version(BehaviorVersion::latest())
            .credentials_provider(credentials)
            .region(Region::new(region.to_owned()))
            .timeout_config(
                TimeoutConfig::builder()
                    .operation_timeout(OPERATION_TIMEOUT)
                    .build(),
            );
        // S3-compatible servers expect the bucket in the path, not in the host name.
        if let Some(endpoint) = environment.parse_optional::<Url>("S3_ENDPOINT_URL")? {
            config = config.endpoint_url(endpoint).force_path_style(true);
        }
        Ok(Some(Self {
            client: Client::from_conf(config.build()),
            bucket: bucket.to_owned(),
        }))
    }
}

#[async_trait]
impl PhotoStore for S3PhotoStore {
    async fn put_photo(&self, key: Uuid, jpeg: Vec<u8>) -> anyhow::Result<()> {
        let request = self
            .client
            .put_object()
            .bucket(&self.bucket)
            .key(get_object_name(key));
        request
            .content_type("image/jpeg")
            .body(jpeg.into())
            .send()
            .await?;
        Ok(())
    }

    async fn get_photo(&self, key: Uuid) -> anyhow::Result<Option<Vec<u8>>> {
        let request = self
            .client
            .get_object()
            .bucket(&self.bucket)
            .key(get_object_name(key));
        let object = match request.send().await {
            Err(error)
                if error
                    .as_service_error()
                    .is_some_and(GetObjectError::is_no_such_key) =>
            {
                return Ok(None);
            }
            result => result?,
        };
        // The client's operation timeout ends with the response headers.
        let body = timeout(OPERATION_TIMEOUT, object.body.collect())
            .await
            .context("reading the object's body timed out")??;
        Ok(Some(body.to_vec()))
    }

    async fn delete_photo(&self, key: Uuid) -> anyhow::Result<()> {
        let request = self
            .client
            .delete_object()
            .bucket(&self.bucket)
            .key(get_object_name(key));
        request.send().await?;
        Ok(())
    }
}
