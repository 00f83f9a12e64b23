use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn describes_a_new_account_with_the_limits_of_every_plan() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    let expected = json!({
        "id": phone.account_id,
        "plan": "free",
        "entitledPlan": "free",
        "timeZone": "UTC",
        "limits": {
            "free": {
                "transcriptionsPerDay": 3, "maxRecordingSec": 120, "summariesPerDay": 1,
                "journalCount": 1, "sync": false, "pdfExport": false,
            },
            "comfort": {
                "transcriptionsPerDay": 20, "maxRecordingSec": 600, "summariesPerDay": 5,
                "journalCount": 3, "sync": false, "pdfExport": false,
            },
            "pro": {
                "transcriptionsPerDay": null, "maxRecordingSec": 1800, "summariesPerDay": 20,
                "journalCount": null, "sync": true, "pdfExport": true,
            },
        },
        "usage": {"date": "2025-06-02", "transcriptions": 0, "recordingSec": 0, "summaries": 0},
        "resetsAt": "2025-06-03T00:00:00Z",
        "deviceCount": 1,
    });
    assert_eq!(phone.get_account().await, expected);
}

#[tokio::test]
async fn refuses_an_unknown_time_zone() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    let reply = phone
        .put("/account/time-zone", &json!({"timeZone": "Mars/Olympus"}))
        .await;

    reply.expect_error(422, "invalid_request");
}

#[tokio::test]
async fn tells_every_device_of_a_deleted_account_that_it_is_gone() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let other_phone = phone.link_new_phone().await;

    phone.delete("/account").await.expect_success();

    for phone in [phone, other_phone] {
        phone
            .get("/account")
            .await
            .expect_error(410, "account_gone");
        app.post("/auth/session", &phone.credentials)
            .await
            .expect_error(410, "account_gone");
    }
}

#[tokio::test]
async fn deletion_erases_everything_but_ids() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    phone
        .put("/account/time-zone", &json!({"timeZone": "Asia/Bangkok"}))
        .await
        .expect_success();
    phone.write_blob(&create_blob()).await.expect_success();
    phone
        .transcribe_audio(create_speech(1))
        .await
        .expect_success();
    phone.create_link().await;

    phone.delete("/account").await.expect_success();

    let dump = app.database.dump_rows().await;
    let rows: Vec<_> = dump
        .lines()
        .filter(|row| !row.starts_with("seaql_migrations"))
        .collect();
    assert_eq!(rows.len(), 2, "expected one account and one device: {dump}");
    for erased_text in ["iPhone", "argon2", "Bangkok", "2025"] {
        assert!(rows.iter().all(|row| !row.contains(erased_text)), "{dump}");
    }
    assert_eq!(
        app.database
            .count_rows("devices WHERE public_key = ''")
            .await,
        1
    );
}

#[tokio::test]
async fn deletion_leaves_other_accounts_intact() {
    let app = TestApp::start_pro().await;
    let (phone, stranger) = (app.sign_in().await, app.sign_in().await);
    stranger.write_blob(&create_blob()).await.expect_success();

    phone.delete("/account").await.expect_success();

    assert_eq!(stranger.read_all_blobs().await.len(), 1);
    app.post("/auth/session", &stranger.credentials)
        .await
        .expect_success();
}
