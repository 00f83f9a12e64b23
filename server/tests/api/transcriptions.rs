use chrono::TimeDelta;
use futures_util::future::join_all;
use hushleaf_server::plan::Plan;
use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::json;
use tokio::io::{AsyncBufReadExt, BufReader};

use crate::support::*;

async fn send_form(phone: &Phone, form: Form) -> Reply {
    Reply::receive(
        phone
            .build_request(Method::POST, "/transcriptions")
            .multipart(form),
    )
    .await
}

fn create_audio_form() -> Form {
    Form::new().part("audio", Part::bytes(create_speech(1)))
}

#[tokio::test]
async fn returns_the_text_and_the_measured_duration() {
    let app = TestApp::start().await;

    let reply = app
        .sign_in()
        .await
        .transcribe_audio(create_speech(7))
        .await
        .expect_success();

    assert_eq!(
        reply,
        json!({"id": reply["id"], "text": ENGINE_TEXT, "language": "en", "durationSec": 7})
    );
}

#[tokio::test]
async fn charges_a_transcription_and_keeps_no_audio() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    phone
        .transcribe_audio(create_speech(7))
        .await
        .expect_success();

    let expected =
        json!({"date": "2025-06-02", "transcriptions": 1, "recordingSec": 7, "summaries": 0});
    assert_eq!(phone.get_usage().await, expected);
    assert_eq!(app.count_audio_files(), 0);
}

#[tokio::test]
async fn passes_the_language_hint_to_the_engine() {
    let app = TestApp::start().await;

    send_form(
        &app.sign_in().await,
        create_audio_form().text("language", "uk"),
    )
    .await
    .expect_success();

    assert!(
        app.engine
            .get_last_request()
            .contains("name=\"language\"\r\n\r\nuk\r\n")
    );
}

#[tokio::test]
async fn transcribes_exactly_three_of_twenty_simultaneous_uploads_on_free() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let phones = [phone.connect_to(&app.add_instance().await), phone];

    let uploads = (0..20).map(|index| phones[index % 2].transcribe_audio(create_speech(1)));
    let (accepted, refused): (Vec<_>, Vec<_>) = join_all(uploads)
        .await
        .into_iter()
        .partition(|reply| reply.status == 200);

    assert_eq!((accepted.len(), app.engine.count_requests()), (3, 3));
    for reply in refused {
        let error = reply.expect_error(402, "quota_exceeded");
        assert_eq!((&error["limit"], &error["used"]), (&json!(3), &json!(3)));
    }
    assert_eq!(app.count_audio_files(), 0);
}

#[tokio::test]
async fn neither_charges_nor_refuses_a_resend_of_the_last_allowed_recording() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let audio = create_speech(1);
    for audio in [create_speech(1), create_speech(1), audio.clone()] {
        phone.transcribe_audio(audio).await.expect_success();
    }

    let reply = phone.transcribe_audio(audio).await.expect_success();

    assert_eq!(reply["text"], ENGINE_TEXT);
    assert_eq!(phone.get_usage().await["transcriptions"], 3);
}

#[tokio::test]
async fn charges_simultaneous_resends_once() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let audio = create_speech(1);

    for reply in join_all((0..5).map(|_| phone.transcribe_audio(audio.clone()))).await {
        reply.expect_success();
    }

    assert_eq!(phone.get_usage().await["transcriptions"], 1);
}

#[tokio::test]
async fn charges_a_resend_after_24_hours() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let audio = create_speech(1);
    phone.transcribe_audio(audio.clone()).await.expect_success();

    app.advance_time(TimeDelta::hours(24));
    phone.transcribe_audio(audio).await.expect_success();

    let usage = phone.get_usage().await;
    assert_eq!(
        (&usage["date"], &usage["transcriptions"]),
        (&json!("2025-06-03"), &json!(1))
    );
}

#[tokio::test]
async fn accepts_a_long_resend_after_a_downgrade() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let audio = create_speech(130);
    phone.transcribe_audio(audio.clone()).await.expect_success();

    app.set_plan(&phone, Plan::Free).await;

    phone.transcribe_audio(audio).await.expect_success();
}

#[tokio::test]
async fn allows_five_seconds_over_the_plan_maximum() {
    let app = TestApp::start().await;

    let reply = app
        .sign_in()
        .await
        .transcribe_audio(create_speech(125))
        .await;

    assert_eq!(reply.expect_success()["durationSec"], 125);
}

#[tokio::test]
async fn refuses_an_overlong_recording() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    let error = phone
        .transcribe_audio(create_speech(126))
        .await
        .expect_error(402, "recording_too_long");

    assert_eq!(
        (&error["limit"], &error["used"]),
        (&json!(120), &json!(126))
    );
    app.assert_no_trace_of_upload(&phone).await;
}

#[tokio::test]
async fn refuses_silence_without_calling_the_engine() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    phone
        .transcribe_audio(create_silence(5))
        .await
        .expect_error(422, "no_speech");

    assert_eq!(app.engine.count_requests(), 0);
    app.assert_no_trace_of_upload(&phone).await;
}

#[tokio::test]
async fn refuses_empty_truncated_and_non_audio_files() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    for audio in [
        Vec::new(),
        create_speech(1)[..30].to_vec(),
        b"plain text ".repeat(1000),
        b"%PDF-1.7".to_vec(),
    ] {
        phone
            .transcribe_audio(audio)
            .await
            .expect_error(422, "audio_unreadable");
    }

    app.assert_no_trace_of_upload(&phone).await;
}

#[tokio::test]
async fn refuses_malformed_forms() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    for form in [
        Form::new().text("language", "en"),
        create_audio_form().part("audio", Part::bytes(b"second".to_vec())),
        create_audio_form().text("language", "x".repeat(36)),
    ] {
        send_form(&phone, form)
            .await
            .expect_error(422, "invalid_request");
    }
    phone
        .post("/transcriptions", &json!({}))
        .await
        .expect_error(422, "invalid_request");

    app.assert_no_trace_of_upload(&phone).await;
}

#[tokio::test]
async fn refuses_an_oversized_upload_before_receiving_it() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    let stream = start_partial_upload(&phone, 129 * 1024 * 1024).await;

    let status_line = wait_for(BufReader::new(stream).lines().next_line())
        .await
        .unwrap()
        .unwrap();
    assert!(status_line.starts_with("HTTP/1.1 413"), "{status_line}");
    app.assert_no_trace_of_upload(&phone).await;
}

#[tokio::test]
async fn says_when_no_engine_is_configured() {
    let app = TestApp::builder()
        .with_variable("SPEECH_ENGINE_URL", "")
        .start()
        .await;
    let phone = app.sign_in().await;

    let error = phone
        .transcribe_audio(create_speech(1))
        .await
        .expect_error(503, "engine_unavailable");

    assert_eq!(error["reason"], "not_configured");
    app.assert_no_trace_of_upload(&phone).await;
}

#[tokio::test]
async fn cleanup_deletes_only_orphaned_uploads() {
    let app = TestApp::start().await;
    let _upload_in_progress = start_partial_upload(&app.sign_in().await, 1_000_000).await;
    wait_until(async || app.count_audio_files() == 1).await;
    let orphan_path = app.audio_directory.path().join("hushleaf-upload-orphan");
    for path in [&orphan_path, &app.audio_directory.path().join("notes.txt")] {
        std::fs::write(path, "content").unwrap();
    }

    app.run_cleanup().await;

    assert!(!orphan_path.exists());
    assert_eq!(app.count_audio_files(), 2);
}
