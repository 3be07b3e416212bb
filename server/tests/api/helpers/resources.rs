//! Shortcuts that create an owner's data. Ids are strings, ready for paths and JSON.

use revoir_server::messages::{MessageDraft, MessageSender, append_message};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, ApiResponse, TestServer};

pub fn generate_id() -> String {
    Uuid::new_v4().to_string()
}

/// Returns the value of `field` in each element of the JSON array `list`.
pub fn collect_field(list: &Value, field: &str) -> Value {
    list.as_array()
        .unwrap()
        .iter()
        .map(|element| element[field].clone())
        .collect()
}

impl ApiClient {
    /// Creates a blue suitcase and returns its id.
    pub async fn create_item(&self) -> String {
        let id = generate_id();
        let item =
            json!({ "id": id, "name": "Blue suitcase", "type": "suitcase", "colour": "blue" });
        self.post("/items", item).await.expect_status(201);
        id
    }

    pub async fn list_items(&self) -> Value {
        self.get("/items").await.expect_status(200)["items"].take()
    }

    pub async fn link_tag(&self, item_id: &str, tag_code: &str) -> ApiResponse {
        self.put(
            &format!("/items/{item_id}/tag"),
            json!({ "tagCode": tag_code }),
        )
        .await
    }
}

impl TestServer {
    /// Inserts a scan without a request to the finder page, and returns its id.
    pub async fn insert_scan(&self, item_id: &str) -> String {
        sqlx::query_scalar(
            "INSERT INTO scans (id, token_secret, browser_id, tag_code, item_id, owner_id)
             SELECT gen_random_uuid(), gen_random_uuid(), gen_random_uuid(), 'AAA-TEST', id, owner_id
             FROM items WHERE id = $1::uuid RETURNING id::text",
        )
        .bind(item_id)
        .fetch_one(&self.pool)
        .await
        .unwrap()
    }

    /// Returns the message as the API represents it.
    pub async fn append_finder_message(&self, scan_id: &str, text: &str) -> Value {
        let draft = MessageDraft {
            id: Uuid::new_v4(),
            scan_id: scan_id.parse().unwrap(),
            sender: MessageSender::Finder,
            text: Some(text.to_owned()),
            preset: None,
        };
        let mut transaction = self.pool.begin().await.unwrap();
        let appended = append_message(&mut transaction, &draft).await.unwrap();
        transaction.commit().await.unwrap();
        json!(appended.message)
    }

    /// Runs a statement whose only parameter, `$1`, is the UUID `id`.
    pub async fn execute_with_id(&self, statement: &'static str, id: impl ToString) {
        let id: Uuid = id.to_string().parse().unwrap();
        sqlx::query(statement)
            .bind(id)
            .execute(&self.pool)
            .await
            .unwrap();
    }
}
