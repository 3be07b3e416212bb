use serde_json::json;

use crate::helpers::photos::upload_photo;
use crate::helpers::{ApiClient, ApiResponse, generate_id};

pub const OWNER_EMAIL: &str = "ana@example.com";
pub const TAG_CODE: &str = "AAA-7K2Q";

/// An account with a push token, and one item that has the tag [`TAG_CODE`].
pub struct Owner {
    pub client: ApiClient,
    pub item_id: String,
}

impl Owner {
    pub const PUSH_TOKEN: &str = "device-push-token";

    pub async fn sign_up(client: &ApiClient) -> Self {
        let client = client.sign_up_as(OWNER_EMAIL).await;
        let registration = json!({ "pushToken": Self::PUSH_TOKEN, "platform": "ios" });
        client
            .put("/account/push-token", registration)
            .await
            .expect_status(204);
        let item_id = client.create_item().await;
        client.link_tag(&item_id, TAG_CODE).await.expect_status(200);
        Self { client, item_id }
    }

    /// Returns a client with this owner's session for the server of `client`.
    pub fn connect_to(&self, client: &ApiClient) -> ApiClient {
        ApiClient {
            token: self.client.token.clone(),
            ..client.clone()
        }
    }

    pub async fn request_password_reset(&self) {
        self.client
            .post("/auth/password-reset", json!({ "email": OWNER_EMAIL }))
            .await
            .expect_status(204);
    }

    pub async fn upload_photo(&self, file: Vec<u8>) -> ApiResponse {
        upload_photo(&self.client, &self.item_id, &generate_id(), file).await
    }
}
