use serde_json::json;

use crate::support::*;

const SOURCE_TEXT: &str = "The wombat marker stayed home all day.";

#[tokio::test]
async fn neither_the_database_nor_the_logs_hold_text_or_secrets() {
    let app = TestApp::builder()
        .with_chat_engine()
        .with_variable("DEFAULT_PLAN", "pro")
        .with_variable("LOG_LEVEL", "trace")
        .start()
        .await;
    let server = app.spawn_binary().await;
    let (phone, new_phone) = (server.sign_in().await, server.sign_in().await);
    let _socket = phone.subscribe_to_events().await;
    let link_path = phone.invite_phone(&new_phone).await;

    for (mode, expected_status) in [(EngineMode::Answer, 200), (EngineMode::Fail, 503)] {
        app.engine.set_mode(mode);
        assert_eq!(
            phone.transcribe_audio(create_speech(1)).await.status,
            expected_status
        );
        assert_eq!(
            phone.summarize_text(SOURCE_TEXT).await.status,
            expected_status
        );
    }
    phone
        .transcribe_audio(SOURCE_TEXT.into())
        .await
        .expect_error(422, "audio_unreadable");
    phone
        .post("/summaries", &json!({"texts": SOURCE_TEXT}))
        .await
        .expect_error(422, "invalid_request");
    phone
        .get(&format!("{link_path}/unknown"))
        .await
        .expect_error(404, "not_found");

    let (dump, logs) = (app.database.dump_rows().await, server.read_logs());
    assert!(dump.contains(&phone.device_id) && logs.contains("/link/{code}/answer"));
    for secret in [
        "marker",
        "RIFF",
        phone.token.as_ref().unwrap(),
        phone.credentials["deviceSecret"].as_str().unwrap(),
        link_path.trim_start_matches("/link/"),
    ] {
        assert!(!dump.contains(secret), "the database holds {secret}");
        assert!(!logs.contains(secret), "the logs hold {secret}");
    }
}

#[tokio::test]
async fn an_upload_is_readable_only_by_the_servers_user() {
    use std::os::unix::fs::PermissionsExt;
    let app = TestApp::start().await;

    let _upload = start_partial_upload(&app.sign_in().await, 1_000_000).await;
    wait_until(async || app.count_audio_files() == 1).await;

    let file = app
        .audio_directory
        .path()
        .read_dir()
        .unwrap()
        .next()
        .unwrap()
        .unwrap();
    assert_eq!(file.metadata().unwrap().permissions().mode() & 0o777, 0o600);
}
