use serde_json::{Value, json};

use crate::support::*;

const MAX_BLOB_BYTES: usize = 256 * 1024;

fn create_blobs(blob_count: usize, ciphertext_bytes: usize) -> Vec<Value> {
    let changes = json!({"ciphertext": create_base64(ciphertext_bytes)});
    (0..blob_count)
        .map(|_| edit_blob(&create_blob(), changes.clone()))
        .collect()
}

/// Returns the blob count, `hasMore` and `remainingCount` of the first two pages.
async fn describe_two_pages(phone: &Phone) -> Value {
    let first_page = phone.read_page(&Value::Null).await.expect_success();
    let second_page = phone.read_page(&first_page).await.expect_success();
    json!([first_page, second_page].map(|page| json!([
        page["blobs"].as_array().unwrap().len(),
        page["hasMore"],
        page["remainingCount"]
    ])))
}

#[tokio::test]
async fn a_page_holds_500_blobs() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;

    for blob_count in [500, 20] {
        phone
            .write_batch(&create_blobs(blob_count, 16))
            .await
            .expect_success();
    }

    assert_eq!(
        describe_two_pages(&phone).await,
        json!([[500, true, 20], [20, false, 0]])
    );
}

#[tokio::test]
async fn a_page_holds_4_mib() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;

    for blob_count in [16, 2] {
        phone
            .write_batch(&create_blobs(blob_count, MAX_BLOB_BYTES))
            .await
            .expect_success();
    }

    assert_eq!(
        describe_two_pages(&phone).await,
        json!([[16, true, 2], [2, false, 0]])
    );
}

#[tokio::test]
async fn refuses_an_oversized_blob_or_batch() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;

    for (blob_count, ciphertext_bytes) in [(1, MAX_BLOB_BYTES + 1), (501, 16), (17, MAX_BLOB_BYTES)]
    {
        let reply = phone
            .write_batch(&create_blobs(blob_count, ciphertext_bytes))
            .await;
        reply.expect_error(413, "payload_too_large");
    }

    assert_eq!(app.database.count_rows("sync_blobs").await, 0);
}

#[tokio::test]
async fn refuses_a_whole_batch_that_has_an_invalid_blob() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let valid_blob = create_blob();

    for changes in [
        json!({"id": valid_blob["id"]}),
        json!({"recordType": "audio"}),
        json!({"ciphertext": ""}),
        json!({"nonce": create_base64(12)}),
        json!({"version": -1}),
        json!({"baseSequence": -1}),
        json!({"updatedAt": "9999-12-31T23:59:59-12:00"}),
    ] {
        let reply = phone
            .write_batch(&[valid_blob.clone(), edit_blob(&create_blob(), changes)])
            .await;
        reply.expect_error(422, "invalid_request");
    }

    assert_eq!(app.database.count_rows("sync_blobs").await, 0);
}

#[tokio::test]
async fn omits_conflicting_blobs_past_4_mib_of_reply() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let blobs = create_blobs(17, MAX_BLOB_BYTES);
    for batch in blobs.chunks(16) {
        phone.write_batch(batch).await.expect_success();
    }
    let stale_writes: Vec<_> = blobs
        .iter()
        .map(|blob| edit_blob(blob, json!({})))
        .collect();

    let results = phone.write_batch(&stale_writes).await.expect_success()["results"].take();

    assert_eq!(results[15]["blob"]["id"], blobs[15]["id"]);
    assert_eq!(
        results[16],
        json!({"id": blobs[16]["id"], "status": "conflict"})
    );
}

#[tokio::test]
async fn a_full_account_accepts_new_blobs_only_after_a_deletion() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let large_blob = create_blobs(1, 10_000).remove(0);
    phone.write_blob(&large_blob).await.expect_success();
    app.database
        .execute_sql("UPDATE accounts SET stored_bytes = 1 << 30")
        .await;

    let error = phone
        .write_blob(&create_blob())
        .await
        .expect_error(413, "payload_too_large");
    assert_eq!(error["reason"], "storage_full");

    let tombstone = edit_blob(
        &large_blob,
        json!({"version": 2, "baseSequence": 1, "deleted": true}),
    );
    phone.write_blob(&tombstone).await.expect_success();
    phone.write_blob(&create_blob()).await.expect_success();
}
