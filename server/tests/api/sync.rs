use std::collections::HashSet;

use futures_util::future::join_all;
use hushleaf_server::plan::Plan;
use serde_json::{Value, json};

use crate::support::*;

/// `write` as the server returns it.
fn to_stored_blob(write: &Value, sequence: i64) -> Value {
    let mut blob = write.clone();
    blob.as_object_mut().unwrap().remove("baseSequence");
    blob["sequence"] = sequence.into();
    blob
}

/// Starts a Pro account that holds version 2 of one record at sequence 1.
pub async fn start_with_stored_blob() -> (TestApp, Phone, Value) {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let blob = edit_blob(&create_blob(), json!({"version": 2}));
    assert_eq!(
        phone.write_blob(&blob).await.expect_success(),
        json!({"sequence": 1})
    );
    (app, phone, blob)
}

#[tokio::test]
async fn a_linked_device_reads_what_another_wrote() {
    let (_app, phone, blob) = start_with_stored_blob().await;

    let blobs = phone.link_new_phone().await.read_all_blobs().await;

    assert_eq!(blobs, [to_stored_blob(&blob, 1)]);
}

#[tokio::test]
async fn accepts_a_write_with_only_the_required_fields() {
    let (_app, phone, blob) = start_with_stored_blob().await;
    let write = json!({"id": blob["id"], "recordType": "journal", "ciphertext": "AA==", "nonce": create_base64(24), "version": 3});

    phone.write_blob(&write).await.expect_success();

    let stored = &phone.read_all_blobs().await[0];
    assert_eq!(
        (&stored["updatedAt"], &stored["deleted"]),
        (&json!("2025-06-02T12:00:00Z"), &json!(false))
    );
}

#[tokio::test]
async fn a_cursor_returns_only_later_writes() {
    let (_app, phone, blob) = start_with_stored_blob().await;
    phone.write_blob(&create_blob()).await.expect_success();
    let page = phone.read_page(&Value::Null).await.expect_success();
    let edit = edit_blob(&blob, json!({"version": 3, "baseSequence": 1}));
    phone.write_blob(&edit).await.expect_success();

    let next_page = phone.read_page(&page).await.expect_success();

    assert_eq!(next_page["blobs"], json!([to_stored_blob(&edit, 3)]));
}

#[tokio::test]
async fn repeating_a_write_returns_its_first_sequence() {
    let (_app, phone, blob) = start_with_stored_blob().await;

    assert_eq!(
        phone.write_blob(&blob).await.expect_success(),
        json!({"sequence": 1})
    );
}

#[tokio::test]
async fn a_different_ciphertext_under_the_same_nonce_is_not_a_repeat() {
    let (_app, phone, blob) = start_with_stored_blob().await;

    let write = edit_blob(&blob, json!({"version": 2, "nonce": blob["nonce"]}));

    phone
        .write_blob(&write)
        .await
        .expect_error(409, "sync_conflict");
}

#[tokio::test]
async fn a_losing_write_gets_the_stored_blob() {
    let (_app, phone, blob) = start_with_stored_blob().await;

    for changes in [
        json!({"version": 9, "baseSequence": 0}),
        json!({"version": 9, "baseSequence": 2}),
        json!({"version": 1, "baseSequence": 1, "updatedAt": "2030-01-01T00:00:00Z"}),
        json!({"version": 2, "baseSequence": 1, "updatedAt": "2025-06-02T10:00:00.122Z"}),
        json!({"version": 2, "baseSequence": null}),
    ] {
        let error = phone
            .write_blob(&edit_blob(&blob, changes))
            .await
            .expect_error(409, "sync_conflict");
        assert_eq!(error["blob"], to_stored_blob(&blob, 1));
    }
}

#[tokio::test]
async fn a_winning_write_replaces_the_stored_blob() {
    let (_app, phone, blob) = start_with_stored_blob().await;

    for (sequence, changes) in [
        (2, json!({"version": 2, "baseSequence": 1})),
        (
            3,
            json!({"version": 2, "baseSequence": null, "updatedAt": "2025-06-02T10:00:00.124Z"}),
        ),
        (
            4,
            json!({"version": 3, "baseSequence": 3, "updatedAt": "2020-01-01T00:00:00Z"}),
        ),
    ] {
        let write = edit_blob(&blob, changes);
        phone.write_blob(&write).await.expect_success();
        assert_eq!(
            phone.read_all_blobs().await,
            [to_stored_blob(&write, sequence)]
        );
    }
}

#[tokio::test]
async fn a_base_sequence_for_a_missing_record_conflicts_with_a_null_blob() {
    let (_app, phone, _) = start_with_stored_blob().await;

    let reply = phone
        .write_blob(&edit_blob(&create_blob(), json!({"baseSequence": 1})))
        .await;

    assert_eq!(
        reply.expect_error(409, "sync_conflict").get("blob"),
        Some(&Value::Null)
    );
}

#[tokio::test]
async fn a_batch_has_one_result_per_blob_in_order() {
    let (_app, phone, blob) = start_with_stored_blob().await;
    let (new_blob, missing_blob) = (
        create_blob(),
        edit_blob(&create_blob(), json!({"baseSequence": 7})),
    );

    let reply = phone
        .write_batch(&[
            edit_blob(&blob, json!({})),
            new_blob.clone(),
            missing_blob.clone(),
        ])
        .await;

    let expected = json!([
        {"id": blob["id"], "status": "conflict", "blob": to_stored_blob(&blob, 1)},
        {"id": new_blob["id"], "status": "stored", "sequence": 2},
        {"id": missing_blob["id"], "status": "conflict", "blob": null},
    ]);
    assert_eq!(reply.expect_success()["results"], expected);
}

#[tokio::test]
async fn one_of_several_simultaneous_edits_wins() {
    let (_app, phone, blob) = start_with_stored_blob().await;
    let edits: Vec<_> = (3..9)
        .map(|version| edit_blob(&blob, json!({"version": version, "baseSequence": 1})))
        .collect();

    let replies = join_all(edits.iter().map(|edit| phone.write_blob(edit))).await;

    assert_eq!(
        replies.iter().filter(|reply| reply.status == 200).count(),
        1
    );
}

#[tokio::test]
async fn a_reader_misses_nothing_while_two_instances_write() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let writers = [
        phone.connect_to(&app.add_instance().await),
        phone.link_new_phone().await,
    ];
    let blobs: Vec<_> = (0..100).map(|_| create_blob()).collect();
    let writes = blobs
        .iter()
        .enumerate()
        .map(|(index, blob)| writers[index % 2].write_blob(blob));

    let read_ids = async {
        let (mut ids, mut page) = (HashSet::new(), Value::Null);
        while page["blobs"]
            .as_array()
            .and_then(|blobs| blobs.last())
            .is_none_or(|blob| blob["sequence"] != 100)
        {
            page = phone.read_page(&page).await.expect_success();
            ids.extend(
                page["blobs"]
                    .as_array()
                    .unwrap()
                    .iter()
                    .map(|blob| blob["id"].clone()),
            );
        }
        ids
    };
    let (_, ids) = tokio::join!(join_all(writes), wait_for(read_ids));

    assert_eq!(ids, blobs.iter().map(|blob| blob["id"].clone()).collect());
}

#[tokio::test]
async fn accounts_do_not_share_blobs_even_under_one_id() {
    let (app, phone, blob) = start_with_stored_blob().await;
    let stranger = app.sign_in().await;
    assert!(stranger.read_all_blobs().await.is_empty());

    stranger
        .write_blob(&edit_blob(&blob, json!({"version": 9})))
        .await
        .expect_success();
    stranger.delete("/sync/blobs").await.expect_success();

    assert_eq!(phone.read_all_blobs().await, [to_stored_blob(&blob, 1)]);
}

#[tokio::test]
async fn reading_and_writing_require_pro() {
    let (app, phone, _) = start_with_stored_blob().await;

    app.set_plan(&phone, Plan::Comfort).await;

    phone
        .read_page(&Value::Null)
        .await
        .expect_error(403, "plan_required");
    phone
        .write_blob(&create_blob())
        .await
        .expect_error(403, "plan_required");
    phone
        .write_batch(&[create_blob()])
        .await
        .expect_error(403, "plan_required");
}

#[tokio::test]
async fn any_plan_can_count_and_delete_its_copy() {
    let (app, phone, _) = start_with_stored_blob().await;

    app.set_plan(&phone, Plan::Free).await;

    assert_eq!(
        phone.get("/sync/status").await.expect_success(),
        json!({"blobCount": 1})
    );
    phone.delete("/sync/blobs").await.expect_success();
    assert_eq!(
        phone.get("/sync/status").await.expect_success(),
        json!({"blobCount": 0})
    );
}
