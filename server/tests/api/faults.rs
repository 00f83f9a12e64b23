use std::{
    cell::{Cell, RefCell},
    time::Duration,
};

use chrono::{TimeDelta, Utc};
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::*;

/// Writes batches from four connections until `inject_fault` returns, and returns the ids of the
/// acknowledged blobs. The fault starts once some batches are acknowledged and others in flight.
async fn write_during_fault(phone: &Phone, inject_fault: impl Future<Output = ()>) -> Vec<Value> {
    let (acknowledged_ids, is_finished) = (RefCell::new(Vec::new()), Cell::new(false));
    let write_until_failure = async |_| {
        while !is_finished.get() {
            let blobs: Vec<_> = (0..10).map(|_| create_blob()).collect();
            let request = phone
                .build_request(Method::POST, "/sync/blobs")
                .json(&json!({"blobs": blobs}));
            let Ok(reply) = Reply::try_receive(request).await else {
                return;
            };
            if reply.status != 200 {
                reply.expect_error(503, "service_unavailable");
                return;
            }
            acknowledged_ids
                .borrow_mut()
                .extend(blobs.iter().map(|blob| blob["id"].clone()));
        }
    };
    tokio::join!(join_all((0..4).map(write_until_failure)), async {
        wait_until(async || acknowledged_ids.borrow().len() >= 200).await;
        inject_fault.await;
        is_finished.set(true);
    });
    acknowledged_ids.into_inner()
}

async fn assert_blobs_exist(phone: &Phone, ids: &[Value]) {
    let stored_ids: Vec<_> = phone
        .read_all_blobs()
        .await
        .iter()
        .map(|blob| blob["id"].clone())
        .collect();
    assert!(ids.iter().all(|id| stored_ids.contains(id)));
}

async fn start_app_on(cluster: &PostgresCluster) -> TestApp {
    TestApp::builder()
        .with_variable("DATABASE_URL", &cluster.url)
        .with_variable("DEFAULT_PLAN", "pro")
        .start()
        .await
}

async fn restart_cluster(cluster: &PostgresCluster, client: &Client) {
    cluster.start();
    wait_until(async || client.get("/health").await.status == 200).await;
}

#[tokio::test]
async fn killing_an_instance_loses_no_acknowledged_write() {
    let app = TestApp::start_pro().await;
    let mut server = app.spawn_binary().await;
    let phone = server.sign_in().await;

    let acknowledged_ids = write_during_fault(&phone, server.kill()).await;

    assert_blobs_exist(&phone.connect_to(&app), &acknowledged_ids).await;
}

#[tokio::test]
async fn a_database_crash_loses_no_acknowledged_write() {
    let cluster = PostgresCluster::create();
    let app = start_app_on(&cluster).await;
    let server = app.spawn_binary().await;
    let phone = server.sign_in().await;

    let acknowledged_ids = write_during_fault(&phone, async { assert!(cluster.crash()) }).await;
    restart_cluster(&cluster, &server).await;

    assert_blobs_exist(&phone, &acknowledged_ids).await;
}

#[tokio::test]
async fn events_resume_after_a_database_restart() {
    let cluster = PostgresCluster::create();
    let app = start_app_on(&cluster).await;
    let phone = app.sign_in().await;
    let other_phone = phone.link_new_phone().await;
    let mut socket = other_phone.subscribe_to_events().await;

    assert!(cluster.crash());
    restart_cluster(&cluster, &app).await;
    // Reconnection announces every type of change once, `blobs` first.
    socket.wait_for_event("blobs").await;
    phone.write_blob(&create_blob()).await.expect_success();

    socket.wait_for_event("blobs").await;
}

#[tokio::test]
async fn a_database_crash_during_transcription_charges_nothing() {
    let cluster = PostgresCluster::create();
    let app = start_app_on(&cluster).await;
    let phone = app.sign_in().await;
    app.engine.set_mode(EngineMode::Stall);

    let (reply, health) = tokio::join!(phone.transcribe_audio(create_speech(1)), async {
        app.engine.wait_for_requests(1).await;
        assert!(cluster.crash());
        app.engine.set_mode(EngineMode::Answer);
        app.get("/health").await
    });
    restart_cluster(&cluster, &app).await;

    reply.expect_error(503, "service_unavailable");
    health.expect_error(503, "service_unavailable");
    app.assert_no_trace_of_upload(&phone).await;
}

#[tokio::test]
async fn the_reservations_of_a_killed_instance_lapse() {
    let app = TestApp::start().await;
    let mut server = app.spawn_binary().await;
    let phone = server.sign_in().await;
    app.engine.set_mode(EngineMode::Stall);
    for _ in 0..3 {
        tokio::spawn(phone.build_upload(create_speech(1)).send());
    }
    app.engine.wait_for_requests(3).await;

    server.kill().await;
    app.engine.set_mode(EngineMode::Answer);
    app.set_time(&(Utc::now() + TimeDelta::seconds(21)).to_rfc3339());

    let phone = phone.connect_to(&app);
    app.assert_no_trace_of_upload(&phone).await;
    for _ in 0..3 {
        phone
            .transcribe_audio(create_speech(1))
            .await
            .expect_success();
    }
}

#[tokio::test]
async fn start_up_deletes_the_upload_that_a_kill_left() {
    let app = TestApp::start().await;
    let mut server = app.spawn_binary().await;
    let _upload = start_partial_upload(&server.sign_in().await, 1_000_000).await;
    wait_until(async || app.count_audio_files() == 1).await;
    server.kill().await;
    assert_eq!(app.count_audio_files(), 1);

    app.spawn_binary().await;

    assert_eq!(app.count_audio_files(), 0);
}

#[tokio::test]
async fn a_connection_dropped_mid_upload_leaves_nothing() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let upload = start_partial_upload(&phone, 1_000_000).await;
    wait_until(async || app.count_audio_files() == 1).await;

    drop(upload);

    wait_until(async || app.count_audio_files() == 0).await;
    app.assert_no_trace_of_upload(&phone).await;
}

#[tokio::test]
async fn abandoned_writes_leave_no_transaction_open() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;

    // The range of timeouts cuts requests off at different statements.
    for timeout_us in (0..20_000).step_by(200) {
        let request = phone
            .build_request(Method::POST, "/sync/blobs")
            .json(&json!({"blobs": [create_blob()]}));
        let _ = request
            .timeout(Duration::from_micros(timeout_us))
            .send()
            .await;
    }

    let open_transactions =
        "pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'";
    wait_until(async || app.database.count_rows(open_transactions).await == 0).await;
    phone.write_blob(&create_blob()).await.expect_success();
}

#[tokio::test]
async fn abandoning_a_stalled_engine_releases_the_quota() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    app.engine.set_mode(EngineMode::Stall);
    let upload = tokio::spawn(phone.build_upload(create_speech(1)).send());
    app.engine.wait_for_requests(1).await;
    assert_eq!(app.database.count_rows("quota_reservations").await, 1);

    upload.abort();

    wait_until(async || app.database.count_rows("quota_reservations").await == 0).await;
    app.assert_no_trace_of_upload(&phone).await;
}

#[tokio::test]
async fn a_slow_request_renews_its_reservation() {
    let app = TestApp::start().await;
    app.engine.set_mode(EngineMode::Stall);
    tokio::spawn(app.sign_in().await.build_upload(create_speech(1)).send());
    app.engine.wait_for_requests(1).await;

    app.set_time("2025-06-02T12:01:00Z");

    let renewed_reservations = "quota_reservations WHERE expires_at > '2025-06-02T12:01:00Z'";
    wait_until(async || app.database.count_rows(renewed_reservations).await == 1).await;
}

#[tokio::test]
async fn engine_failures_never_exhaust_the_quota() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    app.engine.set_mode(EngineMode::Fail);

    for reply in join_all((0..5).map(|_| phone.transcribe_audio(create_speech(1)))).await {
        reply.expect_error(503, "engine_unavailable");
    }

    app.assert_no_trace_of_upload(&phone).await;
}

#[tokio::test]
async fn a_full_audio_directory_is_a_retryable_error() {
    let app = TestApp::start().await;
    // Writes past 128 KiB fail, as they do on a full disk.
    let server = app.spawn_binary_after("trap '' XFSZ; ulimit -f 256").await;
    let phone = server.sign_in().await;

    phone
        .transcribe_audio(create_speech(100))
        .await
        .expect_error(503, "service_unavailable");

    app.assert_no_trace_of_upload(&phone).await;
    phone
        .transcribe_audio(create_speech(1))
        .await
        .expect_success();
}

#[tokio::test]
async fn sigterm_closes_sockets_and_finishes_requests_in_progress() {
    let app = TestApp::start().await;
    let mut server = app.spawn_binary().await;
    let phone = server.sign_in().await;
    let mut socket = phone.subscribe_to_events().await;
    app.engine.set_mode(EngineMode::Stall);

    let (reply, ()) = tokio::join!(phone.transcribe_audio(create_speech(1)), async {
        app.engine.wait_for_requests(1).await;
        server.send_sigterm().await;
        assert_eq!(socket.wait_for_close().await.0, 1012);
        app.engine.set_mode(EngineMode::Answer);
    });

    assert_eq!(reply.expect_success()["text"], ENGINE_TEXT);
    assert!(server.wait_for_exit().await.success());
}
