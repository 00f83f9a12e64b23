use serde_json::{Value, json};

use crate::{support::*, sync::start_with_stored_blob};

async fn write_blob_after(phone: &Phone, page: &Value) -> Reply {
    phone
        .post(
            "/sync/blobs",
            &json!({"blobs": [create_blob()], "since": page["cursor"]}),
        )
        .await
}

#[tokio::test]
async fn refuses_a_malformed_or_foreign_cursor() {
    let (app, phone, _) = start_with_stored_blob().await;
    let foreign_page = app
        .sign_in()
        .await
        .read_page(&Value::Null)
        .await
        .expect_success();

    for page in [
        foreign_page,
        json!({"cursor": "2025-06-02"}),
        json!({"cursor": ""}),
    ] {
        phone
            .read_page(&page)
            .await
            .expect_error(409, "cursor_invalid");
    }
}

#[tokio::test]
async fn detects_a_restored_database_even_after_new_writes() {
    let (app, phone, _) = start_with_stored_blob().await;
    let other_phone = phone.link_new_phone().await;
    app.database.execute_sql("CREATE SCHEMA backup; CREATE TABLE backup.accounts AS TABLE accounts; CREATE TABLE backup.devices AS TABLE devices; CREATE TABLE backup.sync_blobs AS TABLE sync_blobs").await;
    phone.write_blob(&create_blob()).await.expect_success();
    let page = phone.read_page(&Value::Null).await.expect_success();

    app.database.execute_sql("TRUNCATE accounts CASCADE; INSERT INTO accounts TABLE backup.accounts; INSERT INTO devices TABLE backup.devices; INSERT INTO sync_blobs TABLE backup.sync_blobs").await;
    other_phone
        .write_batch(&[create_blob(), create_blob()])
        .await
        .expect_success();

    phone
        .read_page(&page)
        .await
        .expect_error(409, "cursor_invalid");
}

#[tokio::test]
async fn deleting_the_copy_invalidates_cursors() {
    let (_app, phone, _) = start_with_stored_blob().await;
    let page = phone.read_page(&Value::Null).await.expect_success();

    phone.delete("/sync/blobs").await.expect_success();

    phone
        .read_page(&page)
        .await
        .expect_error(409, "cursor_invalid");
    assert!(phone.read_all_blobs().await.is_empty());
}

#[tokio::test]
async fn an_up_to_date_writer_gets_a_cursor_past_its_own_batch() {
    let (_app, phone, _) = start_with_stored_blob().await;
    let page = phone.read_page(&Value::Null).await.expect_success();

    let result = write_blob_after(&phone, &page).await.expect_success();

    assert_eq!(
        phone.read_page(&result).await.expect_success()["blobs"],
        json!([])
    );
}

#[tokio::test]
async fn a_writer_with_unread_blobs_gets_no_cursor() {
    let (_app, phone, _) = start_with_stored_blob().await;
    let page = phone.read_page(&Value::Null).await.expect_success();
    phone
        .link_new_phone()
        .await
        .write_blob(&create_blob())
        .await
        .expect_success();

    let result = write_blob_after(&phone, &page).await.expect_success();

    assert_eq!(result["results"][0]["status"], "stored");
    assert_eq!(result.get("cursor"), None);
}

#[tokio::test]
async fn a_batch_with_an_invalid_cursor_writes_nothing() {
    let (_app, phone, _) = start_with_stored_blob().await;
    let page = phone.read_page(&Value::Null).await.expect_success();
    phone.delete("/sync/blobs").await.expect_success();

    write_blob_after(&phone, &page)
        .await
        .expect_error(409, "cursor_invalid");

    assert!(phone.read_all_blobs().await.is_empty());
}
