use serde_json::json;

use super::{age_scans, start_with_tagged_item};
use crate::helpers::OWNER_PHONE;

#[tokio::test]
async fn conversation_page_shows_the_reply_and_records_no_scan() {
    let (server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    item.reply_to_latest_scan(json!({ "text": "Ten minutes" }))
        .await;

    server
        .create_finder()
        .get_page(&path)
        .await
        .assert_contains("Ten minutes");

    assert_eq!(item.list_scans().await.len(), 1);
}

#[tokio::test]
async fn reloaded_tag_page_shows_the_conversation() {
    let (_server, item, finder) = start_with_tagged_item().await;
    finder.scan_tag(&item.code).await;
    item.reply_to_latest_scan(json!({ "text": "Ten minutes" }))
        .await;

    finder
        .get_page(&item.tag_path)
        .await
        .assert_contains("Ten minutes");
}

#[tokio::test]
async fn markup_from_either_side_stays_text() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    finder
        .send_message(&path, "<script>alert(1)</script>")
        .await;
    item.reply_to_latest_scan(json!({ "text": "<script>alert(2)</script>" }))
        .await;

    let page = finder.get_page(&path).await;

    page.assert_contains("&#60;script&#62;alert(1)");
    page.assert_contains("&#60;script&#62;alert(2)");
}

#[tokio::test]
async fn finder_at_the_same_address_never_gets_the_conversation_of_another() {
    let (server, item, _) = start_with_tagged_item().await;
    let [first, second] = [(); 2].map(|()| {
        server
            .create_finder()
            .with_header("x-forwarded-for", "198.51.100.7")
    });
    let first_path = first.scan_tag(&item.code).await;
    first.send_message(&first_path, "Room 412").await;

    let second_path = second.scan_tag(&item.code).await;

    for page in [
        second.get_page(&item.tag_path).await,
        second.get_page(&second_path).await,
    ] {
        page.assert_omits("Room 412");
        page.assert_omits(&first_path);
    }
}

#[tokio::test]
async fn token_with_a_wrong_secret_is_not_found() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    let forged_path = format!("{}AAAAAAAA", &path[..path.len() - 8]);

    finder.get_page(&forged_path).await.expect_status(404);
    finder
        .get_page(&format!("{forged_path}/events"))
        .await
        .expect_status(404);
    finder
        .post_form(&forged_path, &[("message", "Hello")])
        .await
        .expect_status(404);
}

#[tokio::test]
async fn tag_page_links_to_the_earlier_conversation_of_the_browser() {
    let (server, item, finder) = start_with_tagged_item().await;
    let earlier_path = finder.scan_tag(&item.code).await;
    finder.send_message(&earlier_path, "Belt 28").await;
    age_scans(&server, 3600).await;

    finder
        .get_page(&item.tag_path)
        .await
        .assert_contains(&format!("href=\"{earlier_path}\""));
}

#[tokio::test]
async fn forwarded_link_does_not_reveal_the_earlier_conversation() {
    let (server, item, finder) = start_with_tagged_item().await;
    let earlier_path = finder.scan_tag(&item.code).await;
    finder.send_message(&earlier_path, "Belt 28").await;
    age_scans(&server, 3600).await;
    let later_path = finder.scan_tag(&item.code).await;
    let recipient = server.create_finder();
    recipient.scan_tag(&item.code).await;

    recipient
        .get_page(&later_path)
        .await
        .assert_omits(&earlier_path);
}

#[tokio::test]
async fn finder_can_write_long_after_the_scan() {
    let (server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    age_scans(&server, 60 * 24 * 3600).await;

    finder
        .post_form(&path, &[("message", "Found in the attic")])
        .await
        .expect_status(303);
}

#[tokio::test]
async fn closed_conversation_has_no_form_and_no_contacts() {
    let (_server, item, finder) = start_with_tagged_item().await;
    item.share_contacts().await;
    let path = finder.scan_tag(&item.code).await;
    finder.get_page(&path).await.assert_contains(OWNER_PHONE);

    item.close_latest_scan().await;

    let page = finder.get_page(&path).await;
    page.assert_contains("role=\"status\">This conversation is closed");
    page.assert_omits("<form");
    page.assert_omits(OWNER_PHONE);
}

#[tokio::test]
async fn closed_conversation_refuses_a_message_and_shows_it_again() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    item.close_latest_scan().await;

    let page = finder.post_form(&path, &[("message", "Belt 28")]).await;

    page.expect_status(409)
        .assert_contains("Belt 28</textarea>");
}

#[tokio::test]
async fn closed_conversation_refuses_a_position() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;
    item.close_latest_scan().await;

    finder
        .post_form(&path, &[("lat", "1"), ("lng", "2")])
        .await
        .expect_status(409);

    assert!(item.list_scans().await[0]["lat"].is_null());
}

#[tokio::test]
async fn link_shows_no_contacts_once_the_tag_is_unlinked() {
    let (_server, item, finder) = start_with_tagged_item().await;
    item.share_contacts().await;
    let path = finder.scan_tag(&item.code).await;

    item.owner
        .delete(&format!("/items/{}/tag", item.id))
        .await
        .expect_status(200);

    finder
        .get_page(&path)
        .await
        .expect_status(200)
        .assert_omits(OWNER_PHONE);
}

#[tokio::test]
async fn link_is_not_found_once_the_item_is_deleted() {
    let (_server, item, finder) = start_with_tagged_item().await;
    let path = finder.scan_tag(&item.code).await;

    item.owner
        .delete(&format!("/items/{}", item.id))
        .await
        .expect_status(204);

    finder
        .get_page(&path)
        .await
        .expect_status(404)
        .assert_contains("This link does not work");
}
