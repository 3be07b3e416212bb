use revoir_server::tags::TagCode;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, TestServer};

pub const OWNER_PHONE: &str = "+33639981234";
pub const OWNER_EMAIL: &str = "contact@example.org";

/// A blue suitcase named "Weekend case". Its owner has contacts and shares none of them.
pub struct TaggedItem {
    pub owner: ApiClient,
    pub id: Uuid,
    pub code: String,
    /// The path of the URL on the tag.
    pub tag_path: String,
}

impl TaggedItem {
    pub async fn create(server: &TestServer) -> Self {
        let owner = server.sign_up().await;
        let (id, code) = (Uuid::new_v4(), TagCode::generate_random().to_string());
        let new_item =
            json!({ "id": id, "name": "Weekend case", "type": "suitcase", "colour": "blue" });
        owner.post("/items", new_item).await.expect_status(201);
        owner
            .put(&format!("/items/{id}/tag"), json!({ "tagCode": code }))
            .await
            .expect_status(200);
        let item = Self {
            owner,
            id,
            tag_path: format!("/t/{code}"),
            code,
        };
        item.update_account(json!({ "phone": OWNER_PHONE, "email": OWNER_EMAIL }))
            .await;
        item
    }

    pub async fn update_account(&self, patch: Value) {
        self.owner.patch("/account", patch).await.expect_status(200);
    }

    pub async fn update_item(&self, patch: Value) {
        self.owner
            .patch(&format!("/items/{}", self.id), patch)
            .await
            .expect_status(200);
    }

    pub async fn share_contacts(&self) {
        self.update_account(json!({ "sharePhone": true, "shareEmail": true }))
            .await;
    }

    pub async fn report_lost(&self) {
        let path = format!("/items/{}/status", self.id);
        self.owner
            .put(&path, json!({ "status": "lost" }))
            .await
            .expect_status(200);
    }

    pub async fn register_push_token(&self, token: &str, platform: &str) {
        let registration = json!({ "pushToken": token, "platform": platform });
        self.owner
            .put("/account/push-token", registration)
            .await
            .expect_status(204);
    }

    /// Newest first.
    pub async fn list_scans(&self) -> Vec<Value> {
        let page = self.owner.get("/scans?limit=500").await.expect_status(200);
        page["scans"].as_array().unwrap().clone()
    }

    /// Oldest first.
    pub async fn list_latest_scan_messages(&self) -> Vec<Value> {
        let path = self.get_latest_scan_path("messages").await;
        self.owner.get(&path).await.expect_status(200)["messages"]
            .as_array()
            .unwrap()
            .clone()
    }

    /// `content` has `text`, `preset` or both.
    pub async fn reply_to_latest_scan(&self, mut content: Value) {
        content["id"] = json!(Uuid::new_v4());
        self.owner
            .post(&self.get_latest_scan_path("messages").await, content)
            .await
            .expect_status(201);
    }

    pub async fn close_latest_scan(&self) {
        self.owner
            .post(&self.get_latest_scan_path("close").await, json!({}))
            .await
            .expect_status(200);
    }

    async fn get_latest_scan_path(&self, subresource: &str) -> String {
        format!(
            "/scans/{}/{subresource}",
            self.list_scans().await[0]["id"].as_str().unwrap()
        )
    }
}
