use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::*;

/// Starts an account with two phones, of which the first wrote and read back a tombstone.
async fn start_with_tombstone() -> (TestApp, Phone, Phone) {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let other_phone = phone.link_new_phone().await;
    phone
        .write_blob(&edit_blob(&create_blob(), json!({"deleted": true})))
        .await
        .expect_success();
    phone.read_all_blobs().await;
    (app, phone, other_phone)
}

async fn count_tombstones_after(app: &TestApp, delay: TimeDelta) -> i64 {
    app.advance_time(delay);
    app.run_cleanup().await;
    app.database.count_rows("sync_blobs WHERE deleted").await
}

#[tokio::test]
async fn purges_a_received_tombstone_after_30_days() {
    let (app, _, other_phone) = start_with_tombstone().await;
    other_phone.read_all_blobs().await;

    assert_eq!(count_tombstones_after(&app, TimeDelta::days(29)).await, 1);
    assert_eq!(count_tombstones_after(&app, TimeDelta::days(1)).await, 0);
    assert_eq!(
        app.database
            .count_rows("accounts WHERE stored_bytes <> 0")
            .await,
        0
    );
}

#[tokio::test]
async fn an_absent_device_receives_a_tombstone_after_31_days() {
    let (app, _, absent_phone) = start_with_tombstone().await;

    count_tombstones_after(&app, TimeDelta::days(31)).await;

    let blobs = app
        .sign_in_with(absent_phone.credentials)
        .await
        .read_all_blobs()
        .await;
    assert_eq!(blobs[0]["deleted"], true);
}

#[tokio::test]
async fn a_page_whose_cursor_was_never_presented_does_not_count_as_received() {
    let (app, _, other_phone) = start_with_tombstone().await;

    other_phone.read_page(&Value::Null).await.expect_success();

    assert_eq!(count_tombstones_after(&app, TimeDelta::days(31)).await, 1);
}

#[tokio::test]
async fn a_removed_device_does_not_delay_the_purge() {
    let (app, phone, other_phone) = start_with_tombstone().await;

    phone.remove_device(&other_phone).await.expect_success();

    assert_eq!(count_tombstones_after(&app, TimeDelta::days(30)).await, 0);
}

#[tokio::test]
async fn never_purges_a_live_record() {
    let (app, phone, other_phone) = start_with_tombstone().await;
    phone.write_blob(&create_blob()).await.expect_success();
    phone.read_all_blobs().await;
    other_phone.read_all_blobs().await;

    count_tombstones_after(&app, TimeDelta::days(400)).await;

    assert_eq!(app.database.count_rows("sync_blobs").await, 1);
}
