mod email;
mod gorush;
mod jobs;
mod push;

use crate::helpers::TestServer;

async fn set_alert_email(server: &TestServer, address: &str) {
    sqlx::query("UPDATE users SET alert_email = $1")
        .bind(address)
        .execute(&server.pool)
        .await
        .unwrap();
}
