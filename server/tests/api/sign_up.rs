use serde_json::json;

use crate::helpers::{PASSWORD, TestServer};

#[tokio::test]
async fn new_account_shares_no_contact() {
    let server = TestServer::start().await;

    let owner = server.sign_up().await;

    let user = owner.get("/account").await.expect_status(200);
    assert_eq!(user["sharePhone"], false);
    assert_eq!(user["shareEmail"], false);
    assert_eq!(user["email"], json!(null));
}

#[tokio::test]
async fn email_differing_in_case_and_spaces_is_the_same_account() {
    let server = TestServer::start().await;
    server.client.sign_up_as("ana@example.com").await;

    let request = json!({ "email": " Ana@Example.com ", "password": PASSWORD });
    let response = server.client.post("/auth/sign-up", request).await;

    response.assert_error(409, "account_exists");
}
