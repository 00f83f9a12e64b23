use chrono::TimeDelta;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn lists_only_the_devices_of_the_account() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    app.advance_time(TimeDelta::hours(1));
    let other_phone = phone.link_new_phone().await;
    app.sign_in().await;

    let list = other_phone.get("/devices").await.expect_success();

    let expected = json!([
        {"id": phone.device_id, "name": "iPhone 17", "linkedAt": "2025-06-02T12:00:00Z", "isCurrent": false},
        {"id": other_phone.device_id, "name": "iPhone 17", "linkedAt": "2025-06-02T13:00:00Z", "isCurrent": true},
    ]);
    assert_eq!(list["devices"], expected);
}

#[tokio::test]
async fn a_removed_device_loses_access() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let removed_phone = phone.link_new_phone().await;

    phone.remove_device(&removed_phone).await.expect_success();

    removed_phone
        .get("/sync/blobs")
        .await
        .expect_error(401, "device_revoked");
    app.post("/auth/session", &removed_phone.credentials)
        .await
        .expect_error(401, "device_revoked");
    assert_eq!(phone.get_account().await["deviceCount"], 1);
}

#[tokio::test]
async fn repeating_a_removal_succeeds() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let removed_phone = phone.link_new_phone().await;

    phone.remove_device(&removed_phone).await.expect_success();
    phone.remove_device(&removed_phone).await.expect_success();
}

#[tokio::test]
async fn a_removed_device_is_not_wiped_when_the_account_is_deleted_later() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let removed_phone = phone.link_new_phone().await;
    phone.remove_device(&removed_phone).await.expect_success();

    phone.delete("/account").await.expect_success();

    removed_phone
        .get("/account")
        .await
        .expect_error(401, "device_revoked");
}

#[tokio::test]
async fn removing_the_last_device_erases_the_blobs() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    phone.write_blob(&create_blob()).await.expect_success();

    phone.remove_device(&phone).await.expect_success();

    assert_eq!(app.database.count_rows("sync_blobs").await, 0);
    phone
        .get("/account")
        .await
        .expect_error(401, "device_revoked");
}

#[tokio::test]
async fn cannot_remove_the_device_of_another_account() {
    let app = TestApp::start().await;
    let (phone, stranger) = (app.sign_in().await, app.sign_in().await);

    stranger
        .remove_device(&phone)
        .await
        .expect_error(404, "not_found");

    phone.get("/account").await.expect_success();
}
