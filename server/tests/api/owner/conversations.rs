use chrono::SubsecRound;
use futures_util::future::join_all;
use serde_json::{Value, json};

use super::support::{parse_time, start_with_item};
use crate::helpers::{ApiClient, ApiResponse, TestServer, collect_field, generate_id};

struct Conversation {
    server: TestServer,
    owner: ApiClient,
    scan_id: String,
}

impl Conversation {
    async fn start() -> Self {
        let (server, owner, item_id) = start_with_item().await;
        let scan_id = server.insert_scan(&item_id).await;
        Self {
            server,
            owner,
            scan_id,
        }
    }

    fn get_path(&self, suffix: &str) -> String {
        format!("/scans/{}{suffix}", self.scan_id)
    }

    async fn get_scan(&self) -> Value {
        self.owner.get(&self.get_path("")).await.expect_status(200)
    }

    async fn append_finder_text(&self, text: &str) -> Value {
        self.server.append_finder_message(&self.scan_id, text).await
    }

    async fn send_message(&self, message: Value) -> ApiResponse {
        self.owner.post(&self.get_path("/messages"), message).await
    }

    async fn send_text(&self, text: &str) -> ApiResponse {
        self.send_message(json!({ "id": generate_id(), "text": text }))
            .await
    }

    async fn send_preset(&self, preset: &str) -> ApiResponse {
        self.send_message(json!({ "id": generate_id(), "preset": preset }))
            .await
    }

    async fn mark_read(&self, read_until: &Value) -> Value {
        self.owner
            .put(&self.get_path("/read"), json!({ "readUntil": read_until }))
            .await
            .expect_status(200)
    }

    async fn close(&self) -> Value {
        self.owner
            .post(&self.get_path("/close"), json!({}))
            .await
            .expect_status(200)
    }
}

#[tokio::test]
async fn messages_of_both_sides_are_listed_oldest_first() {
    let conversation = Conversation::start().await;
    let first = conversation.append_finder_text("Found it").await;
    let reply = conversation
        .send_preset("thank_you")
        .await
        .expect_status(201);

    let list = conversation
        .owner
        .get(&conversation.get_path("/messages"))
        .await
        .expect_status(200);

    assert_eq!(list["messages"], json!([first, reply]));
    assert_eq!(
        collect_field(&list["messages"], "sender"),
        json!(["finder", "owner"])
    );
}

#[tokio::test]
async fn scan_shows_the_first_and_the_latest_finder_message() {
    let conversation = Conversation::start().await;
    conversation.send_text("Hello?").await.expect_status(201);
    conversation.append_finder_text("Found it").await;
    let latest = conversation.append_finder_text("At belt 28").await;
    let reply = conversation.send_text("Thanks").await.expect_status(201);

    let scan = conversation.get_scan().await;

    let fields = json!([
        scan["message"],
        scan["latestMessage"],
        scan["lastMessageAt"]
    ]);
    assert_eq!(fields, json!(["Found it", latest, reply["at"]]));
}

#[tokio::test]
async fn only_finder_messages_count_as_unread() {
    let conversation = Conversation::start().await;
    conversation.append_finder_text("Found it").await;
    conversation.send_text("Thanks").await.expect_status(201);

    assert_eq!(conversation.get_scan().await["unreadCount"], 1);
}

#[tokio::test]
async fn message_after_the_read_time_stays_unread() {
    let conversation = Conversation::start().await;
    let seen = conversation.append_finder_text("Found it").await;
    conversation.append_finder_text("At belt 28").await;

    assert_eq!(conversation.mark_read(&seen["at"]).await["unreadCount"], 1);
}

#[tokio::test]
async fn read_time_in_milliseconds_covers_its_message() {
    let conversation = Conversation::start().await;
    let seen = conversation.append_finder_text("Found it").await;

    let scan = conversation
        .mark_read(&json!(parse_time(&seen["at"]).trunc_subsecs(3)))
        .await;

    assert_eq!(scan["unreadCount"], 0);
}

#[tokio::test]
async fn replayed_older_read_time_marks_nothing_unread() {
    let conversation = Conversation::start().await;
    let first = conversation.append_finder_text("Found it").await;
    let second = conversation.append_finder_text("At belt 28").await;
    conversation.mark_read(&second["at"]).await;

    assert_eq!(conversation.mark_read(&first["at"]).await["unreadCount"], 0);
}

#[tokio::test]
async fn replayed_message_returns_the_stored_one_even_after_closing() {
    let conversation = Conversation::start().await;
    let message = json!({ "id": generate_id(), "text": "Thanks" });
    let expected = conversation
        .send_message(message.clone())
        .await
        .expect_status(201);
    conversation.close().await;

    assert_eq!(
        conversation.send_message(message).await.expect_status(200),
        expected
    );
}

#[tokio::test]
async fn text_must_have_1_to_500_characters() {
    let conversation = Conversation::start().await;

    conversation
        .send_text(&"é".repeat(500))
        .await
        .expect_status(201);
    conversation
        .send_text(&"é".repeat(501))
        .await
        .assert_invalid_field("text");
    conversation
        .send_text(" \n")
        .await
        .assert_invalid_field("text");
}

#[tokio::test]
async fn owner_cannot_send_a_finder_preset() {
    let conversation = Conversation::start().await;

    conversation
        .send_preset("with_police")
        .await
        .assert_invalid_field("preset");
}

#[tokio::test]
async fn call_me_is_refused_while_the_phone_is_not_shared() {
    let conversation = Conversation::start().await;
    conversation
        .owner
        .patch("/account", json!({ "phone": "+33639981234" }))
        .await
        .expect_status(200);

    conversation
        .send_preset("call_me")
        .await
        .assert_invalid_field("preset");

    assert_eq!(conversation.get_scan().await["lastMessageAt"], json!(null));
}

#[tokio::test]
async fn call_me_is_accepted_while_the_phone_is_shared() {
    let conversation = Conversation::start().await;
    let contact = json!({ "phone": "+33639981234", "sharePhone": true });
    conversation
        .owner
        .patch("/account", contact)
        .await
        .expect_status(200);

    conversation.send_preset("call_me").await.expect_status(201);
}

#[tokio::test]
async fn closing_is_safe_to_replay() {
    let conversation = Conversation::start().await;

    for _ in 0..2 {
        assert_eq!(conversation.close().await["isClosed"], true);
    }
}

#[tokio::test]
async fn closed_conversation_refuses_messages() {
    let conversation = Conversation::start().await;
    conversation.close().await;

    conversation
        .send_text("Thanks")
        .await
        .assert_error(409, "conversation_closed");
}

#[tokio::test]
async fn conversation_closes_30_days_after_its_last_message() {
    let conversation = Conversation::start().await;
    let server = &conversation.server;

    server
        .execute_sql("UPDATE scans SET last_message_at = now() - interval '29 days 23 hours'")
        .await;
    assert_eq!(conversation.get_scan().await["isClosed"], false);

    server
        .execute_sql("UPDATE scans SET last_message_at = now() - interval '30 days 1 hour'")
        .await;
    conversation
        .send_text("Thanks")
        .await
        .assert_error(409, "conversation_closed");
}

#[tokio::test]
async fn old_scan_without_messages_stays_open() {
    let conversation = Conversation::start().await;

    conversation
        .server
        .execute_sql("UPDATE scans SET scanned_at = now() - interval '1 year'")
        .await;

    conversation
        .send_text("Do you still have it?")
        .await
        .expect_status(201);
}

#[tokio::test]
async fn concurrent_messages_stop_at_100() {
    let conversation = Conversation::start().await;
    let statement = "INSERT INTO messages (id, scan_id, sender, text)
                     SELECT gen_random_uuid(), $1, 'finder', 'Hello' FROM generate_series(1, 99)";
    conversation
        .server
        .execute_with_id(statement, &conversation.scan_id)
        .await;

    let mut responses = join_all((0..4).map(|_| conversation.send_text("Thanks"))).await;

    responses.sort_by_key(|response| response.status);
    assert_eq!(responses[0].status, 201);
    for response in &responses[1..] {
        response.assert_error(422, "message_limit_reached");
    }
}
