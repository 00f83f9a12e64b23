use chrono::TimeDelta;
use futures_util::future::join_all;
use hushleaf_server::plan::Plan;
use serde_json::json;

use crate::support::*;

/// Starts an old phone on Pro and a new phone on Free.
async fn start_with_two_phones() -> (TestApp, Phone, Phone) {
    let app = TestApp::start().await;
    let (old_phone, new_phone) = (app.sign_in().await, app.sign_in().await);
    app.set_plan(&old_phone, Plan::Pro).await;
    (app, old_phone, new_phone)
}

#[tokio::test]
async fn relays_the_answer_and_the_key() {
    let (_app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.create_link().await;
    let (answer, key) = (
        create_link_answer(),
        json!({"encryptedKey": create_base64(72)}),
    );
    let mut expected = json!({"state": "waiting", "expiresAt": "2025-06-02T12:05:00Z", "answer": null, "encryptedKey": null});
    assert_eq!(old_phone.get(&path).await.expect_success(), expected);

    new_phone
        .post(&format!("{path}/answer"), &answer)
        .await
        .expect_success();
    expected["state"] = "answered".into();
    expected["answer"] = json!({
        "ephemeralPublicKey": answer["ephemeralPublicKey"],
        "devicePublicKey": new_phone.credentials["publicKey"],
        "deviceName": "iPhone 17",
        "mac": answer["mac"],
    });
    assert_eq!(old_phone.get(&path).await.expect_success(), expected);

    old_phone
        .put(&format!("{path}/key"), &key)
        .await
        .expect_success();
    expected["state"] = "key_sent".into();
    expected["encryptedKey"] = key["encryptedKey"].clone();
    assert_eq!(new_phone.get(&path).await.expect_success(), expected);
}

#[tokio::test]
async fn completion_moves_the_device_and_deletes_its_empty_account() {
    let (app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.invite_phone(&new_phone).await;

    let account = new_phone.complete_link(&path).await.expect_success();

    assert_eq!(
        (&account["id"], &account["deviceCount"]),
        (&json!(old_phone.account_id), &json!(2))
    );
    assert_eq!(new_phone.get_account().await, account);
    assert_eq!(
        app.database.count_rows("accounts WHERE NOT deleted").await,
        1
    );
}

#[tokio::test]
async fn completion_erases_the_encrypted_key() {
    let (_app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.invite_phone(&new_phone).await;

    new_phone.complete_link(&path).await.expect_success();

    let link = old_phone.get(&path).await.expect_success();
    assert_eq!(
        (&link["state"], &link["encryptedKey"]),
        (&json!("completed"), &json!(null))
    );
}

#[tokio::test]
async fn completion_keeps_a_former_account_that_has_another_device() {
    let (app, old_phone, new_phone) = start_with_two_phones().await;
    app.set_plan(&new_phone, Plan::Pro).await;
    let remaining_phone = new_phone.link_new_phone().await;
    remaining_phone
        .write_blob(&create_blob())
        .await
        .expect_success();

    new_phone
        .complete_link(&old_phone.invite_phone(&new_phone).await)
        .await
        .expect_success();

    assert_eq!(remaining_phone.read_all_blobs().await.len(), 1);
    assert!(new_phone.read_all_blobs().await.is_empty());
}

#[tokio::test]
async fn creating_a_code_requires_pro() {
    let (_app, _, free_phone) = start_with_two_phones().await;

    free_phone
        .request_link_code()
        .await
        .expect_error(403, "plan_required");
}

#[tokio::test]
async fn a_code_expires_after_five_minutes() {
    let (app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.create_link().await;

    app.advance_time(TimeDelta::minutes(5));

    new_phone
        .answer_link(&path)
        .await
        .expect_error(410, "link_expired");
    old_phone.get(&path).await.expect_error(410, "link_expired");
}

#[tokio::test]
async fn a_code_works_once_when_devices_answer_together() {
    let (app, old_phone, _) = start_with_two_phones().await;
    let second_instance = app.add_instance().await;
    let phones =
        join_all([&*app, &second_instance, &*app, &second_instance].map(Client::sign_in)).await;
    let path = old_phone.create_link().await;

    let replies = join_all(phones.iter().map(|phone| phone.answer_link(&path))).await;

    let mut statuses: Vec<_> = replies.iter().map(|reply| reply.status).collect();
    statuses.sort();
    assert_eq!(statuses, [204, 410, 410, 410]);
}

#[tokio::test]
async fn an_answer_can_be_repeated_but_not_changed() {
    let (_app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.create_link().await;
    let answer = create_link_answer();

    for _ in 0..2 {
        new_phone
            .post(&format!("{path}/answer"), &answer)
            .await
            .expect_success();
    }

    new_phone
        .answer_link(&path)
        .await
        .expect_error(410, "link_expired");
}

#[tokio::test]
async fn a_repeated_key_does_not_replace_the_first() {
    let (_app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.invite_phone(&new_phone).await;
    let link = new_phone.get(&path).await.expect_success();

    old_phone.send_link_key(&path).await.expect_success();

    assert_eq!(new_phone.get(&path).await.expect_success(), link);
}

#[tokio::test]
async fn only_the_two_devices_can_use_a_session() {
    let (app, old_phone, new_phone) = start_with_two_phones().await;
    let outsiders = [app.sign_in().await, old_phone.link_new_phone().await];
    let path = old_phone.invite_phone(&new_phone).await;

    for outsider in outsiders {
        outsider.get(&path).await.expect_error(410, "link_expired");
        outsider
            .send_link_key(&path)
            .await
            .expect_error(410, "link_expired");
        outsider
            .complete_link(&path)
            .await
            .expect_error(410, "link_expired");
    }
}

#[tokio::test]
async fn a_device_cannot_join_without_the_old_devices_key() {
    let (_app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.create_link().await;
    new_phone.answer_link(&path).await.expect_success();

    new_phone
        .send_link_key(&path)
        .await
        .expect_error(410, "link_expired");
    new_phone
        .complete_link(&path)
        .await
        .expect_error(422, "invalid_request");

    assert_eq!(old_phone.get_account().await["deviceCount"], 1);
}

#[tokio::test]
async fn a_device_that_was_sent_the_key_can_finish_after_the_code_expires() {
    let (app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.invite_phone(&new_phone).await;

    app.advance_time(TimeDelta::days(6));
    app.run_cleanup().await;

    assert!(new_phone.get(&path).await.expect_success()["encryptedKey"].is_string());
    new_phone.complete_link(&path).await.expect_success();
}

#[tokio::test]
async fn completion_can_be_repeated_weeks_later() {
    let (app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.invite_phone(&new_phone).await;
    new_phone.complete_link(&path).await.expect_success();

    app.advance_time(TimeDelta::days(21));
    app.run_cleanup().await;

    assert_eq!(
        new_phone.complete_link(&path).await.expect_success()["id"],
        old_phone.account_id
    );
}

#[tokio::test]
async fn no_request_sees_account_gone_while_its_device_moves() {
    let (_app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.invite_phone(&new_phone).await;
    let time_zone = json!({"timeZone": "Europe/Kyiv"});

    let (completions, other_replies) = tokio::join!(
        join_all((0..3).map(|_| new_phone.complete_link(&path))),
        join_all((0..30).map(|_| new_phone.put("/account/time-zone", &time_zone))),
    );

    assert!(
        completions.iter().all(|reply| reply.status == 200),
        "{completions:?}"
    );
    assert!(
        other_replies
            .iter()
            .all(|reply| matches!(reply.status, 200 | 503)),
        "{other_replies:?}"
    );
}

#[tokio::test]
async fn deleting_the_inviting_account_does_not_wipe_the_new_device() {
    let (_app, old_phone, new_phone) = start_with_two_phones().await;
    let path = old_phone.invite_phone(&new_phone).await;

    old_phone.delete("/account").await.expect_success();

    new_phone
        .complete_link(&path)
        .await
        .expect_error(410, "link_expired");
    assert_eq!(new_phone.get_account().await["id"], new_phone.account_id);
}

#[tokio::test]
async fn removing_a_device_cancels_its_invitations() {
    let (_app, owner, new_phone) = start_with_two_phones().await;
    let inviting_phone = owner.link_new_phone().await;
    let path = inviting_phone.invite_phone(&new_phone).await;

    owner.remove_device(&inviting_phone).await.expect_success();

    new_phone
        .complete_link(&path)
        .await
        .expect_error(410, "link_expired");
}

#[tokio::test]
async fn an_account_holds_at_most_ten_devices() {
    let (_app, old_phone, late_phone) = start_with_two_phones().await;
    let path = old_phone.invite_phone(&late_phone).await;
    for _ in 0..9 {
        old_phone.link_new_phone().await;
    }

    for reply in [
        late_phone.complete_link(&path).await,
        old_phone.request_link_code().await,
    ] {
        assert_eq!(
            reply.expect_error(402, "quota_exceeded")["reason"],
            "device_limit"
        );
    }
}

#[tokio::test]
async fn cleanup_deletes_abandoned_sessions() {
    let (app, old_phone, new_phone) = start_with_two_phones().await;
    old_phone.create_link().await;
    old_phone.invite_phone(&new_phone).await;

    for (delay, expected_count) in [(TimeDelta::minutes(5), 1), (TimeDelta::days(7), 0)] {
        app.advance_time(delay);
        app.run_cleanup().await;
        assert_eq!(
            app.database.count_rows("link_sessions").await,
            expected_count
        );
    }
}
