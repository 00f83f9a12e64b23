use chrono::TimeDelta;
use hushleaf_server::plan::Plan;
use serde_json::json;

use crate::support::*;

const TEXT: &str = "I walked to the river this morning.";

async fn sign_in_at(app: &TestApp, time: &str, time_zone: &str) -> Phone {
    app.set_time(time);
    let mut credentials = create_credentials();
    credentials["timeZone"] = time_zone.into();
    app.sign_in_with(credentials).await
}

async fn change_time_zone(phone: &Phone, time_zone: &str) {
    let account = phone
        .put("/account/time-zone", &json!({"timeZone": time_zone}))
        .await
        .expect_success();
    assert_eq!(account["timeZone"], time_zone);
}

async fn assert_quota_day(phone: &Phone, date: &str, resets_at: &str) {
    let account = phone.get_account().await;
    assert_eq!(
        (&account["usage"]["date"], &account["resetsAt"]),
        (&json!(date), &json!(resets_at))
    );
}

#[tokio::test]
async fn counts_0730_in_shanghai_on_the_local_date() {
    let app = TestApp::start().await;
    let phone = sign_in_at(&app, "2025-11-20T07:30:00+08:00", "Asia/Shanghai").await;

    phone
        .transcribe_audio(create_speech(1))
        .await
        .expect_success();

    assert_quota_day(&phone, "2025-11-20", "2025-11-20T16:00:00Z").await;
    assert_eq!(phone.get_usage().await["transcriptions"], 1);
}

#[tokio::test]
async fn resets_exactly_at_local_midnight() {
    let app = TestApp::start().await;
    let phone = sign_in_at(&app, "2025-11-20T07:30:00+08:00", "Asia/Shanghai").await;
    phone.summarize_text(TEXT).await.expect_success();

    app.set_time("2025-11-20T23:59:59.999+08:00");
    phone
        .summarize_text(TEXT)
        .await
        .expect_error(402, "quota_exceeded");
    app.set_time("2025-11-21T00:00:00+08:00");
    phone.summarize_text(TEXT).await.expect_success();
}

#[tokio::test]
async fn the_day_lasts_25_hours_when_daylight_saving_ends() {
    let app = TestApp::start().await;
    let phone = sign_in_at(&app, "2025-10-25T12:00:00+02:00", "Europe/Paris").await;

    app.set_time("2025-10-26T00:00:00+02:00");

    assert_quota_day(&phone, "2025-10-26", "2025-10-26T23:00:00Z").await;
}

#[tokio::test]
async fn the_day_lasts_23_hours_when_daylight_saving_starts() {
    let app = TestApp::start().await;
    let phone = sign_in_at(&app, "2025-03-29T12:00:00+01:00", "Europe/Paris").await;

    app.set_time("2025-03-30T00:00:00+01:00");

    assert_quota_day(&phone, "2025-03-30", "2025-03-30T22:00:00Z").await;
}

#[tokio::test]
async fn resets_at_0100_where_daylight_saving_skips_midnight() {
    let app = TestApp::start().await;

    let phone = sign_in_at(&app, "2025-09-06T12:00:00-04:00", "America/Santiago").await;

    assert_quota_day(&phone, "2025-09-06", "2025-09-07T04:00:00Z").await;
}

#[tokio::test]
async fn moving_to_a_zone_that_is_already_on_the_next_date_grants_no_reset() {
    let app = TestApp::start().await;
    let phone = sign_in_at(&app, "2025-06-02T10:00:00-07:00", "America/Los_Angeles").await;
    phone.summarize_text(TEXT).await.expect_success();

    change_time_zone(&phone, "Pacific/Auckland").await;

    phone
        .summarize_text(TEXT)
        .await
        .expect_error(402, "quota_exceeded");
    assert_quota_day(&phone, "2025-06-02", "2025-06-03T07:00:00Z").await;
}

#[tokio::test]
async fn follows_the_new_zone_from_the_next_day() {
    let app = TestApp::start().await;
    let phone = sign_in_at(&app, "2025-06-02T12:00:00+02:00", "Europe/Paris").await;

    change_time_zone(&phone, "America/New_York").await;
    app.set_time("2025-06-03T00:00:00+02:00");

    assert_quota_day(&phone, "2025-06-03", "2025-06-04T04:00:00Z").await;
}

#[tokio::test]
async fn chasing_midnight_across_zones_grants_one_reset_in_22_hours() {
    let app = TestApp::start().await;
    let phone = sign_in_at(&app, "2025-06-02T10:30:00Z", "Etc/GMT-13").await;
    let mut summary_count = 0;

    // Each hour the account moves to the zone whose midnight is next.
    for offset in -13..=8 {
        change_time_zone(&phone, &format!("Etc/GMT{offset:+}")).await;
        summary_count += u32::from(phone.summarize_text(TEXT).await.status == 200);
        app.advance_time(TimeDelta::hours(1));
    }

    assert_eq!(summary_count, 2);
}

#[tokio::test]
async fn an_upgrade_raises_the_limit_and_keeps_the_usage() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    phone.summarize_text(TEXT).await.expect_success();

    app.set_plan(&phone, Plan::Comfort).await;

    for _ in 0..4 {
        phone.summarize_text(TEXT).await.expect_success();
    }
    let error = phone
        .summarize_text(TEXT)
        .await
        .expect_error(402, "quota_exceeded");
    assert_eq!((&error["limit"], &error["used"]), (&json!(5), &json!(5)));
}

#[tokio::test]
async fn pro_transcriptions_are_unlimited() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;

    for _ in 0..21 {
        phone
            .transcribe_audio(create_speech(1))
            .await
            .expect_success();
    }

    assert_eq!(phone.get_usage().await["transcriptions"], 21);
}

#[tokio::test]
async fn cleanup_keeps_current_usage_and_deletes_old_records() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    phone
        .transcribe_audio(create_speech(1))
        .await
        .expect_success();
    app.advance_time(TimeDelta::days(8));
    phone
        .transcribe_audio(create_speech(1))
        .await
        .expect_success();

    app.run_cleanup().await;

    assert_eq!(phone.get_usage().await["transcriptions"], 1);
    for table in ["daily_usage", "charge_receipts"] {
        assert_eq!(app.database.count_rows(table).await, 1, "table={table}");
    }
}
