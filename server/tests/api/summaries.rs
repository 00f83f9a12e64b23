use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

const TEXT: &str = "Сьогодні я довго гуляла біля річки й думала про нову роботу.";

#[tokio::test]
async fn summarizes_in_the_language_of_the_sources_without_an_engine() {
    let app = TestApp::start().await;

    let summary = app
        .sign_in()
        .await
        .summarize_text(TEXT)
        .await
        .expect_success();

    assert_eq!(summary, json!({"body": TEXT, "language": "uk"}));
    assert_eq!(app.engine.count_requests(), 0);
}

#[tokio::test]
async fn uses_the_chat_engine_when_one_is_configured() {
    let app = TestApp::builder()
        .with_chat_engine()
        .with_variable("SUMMARY_ENGINE_MODEL", "local-model")
        .start()
        .await;
    let request = json!({"level": "weekly", "texts": [TEXT], "language": "en"});

    let summary = app
        .sign_in()
        .await
        .post("/summaries", &request)
        .await
        .expect_success();

    assert_eq!(summary, json!({"body": ENGINE_TEXT, "language": "en"}));
    let engine_request = app.engine.get_last_request();
    assert!(engine_request.contains(TEXT) && engine_request.contains("local-model"));
}

#[tokio::test]
async fn writes_one_of_five_simultaneous_summaries_on_free() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    let replies = join_all((0..5).map(|_| phone.summarize_text(TEXT))).await;

    let mut statuses: Vec<_> = replies.iter().map(|reply| reply.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 402, 402, 402, 402]);
    assert_eq!(phone.get_usage().await["summaries"], 1);
}

#[tokio::test]
async fn an_engine_failure_uses_no_quota() {
    let app = TestApp::builder().with_chat_engine().start().await;
    let phone = app.sign_in().await;

    app.engine.set_mode(EngineMode::Fail);
    phone
        .summarize_text(TEXT)
        .await
        .expect_error(503, "engine_unavailable");
    app.engine.set_mode(EngineMode::Answer);

    phone.summarize_text(TEXT).await.expect_success();
}

fn build_request(request_id: Uuid, text: &str) -> Value {
    json!({"level": "daily", "texts": [text], "requestId": request_id})
}

#[tokio::test]
async fn a_resent_request_is_neither_charged_nor_refused() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let request = build_request(Uuid::new_v4(), TEXT);
    phone.post("/summaries", &request).await.expect_success();

    phone.post("/summaries", &request).await.expect_success();

    assert_eq!(phone.get_usage().await["summaries"], 1);
}

#[tokio::test]
async fn a_request_id_does_not_pay_for_other_texts() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let request_id = Uuid::new_v4();
    let request = build_request(request_id, TEXT);
    phone.post("/summaries", &request).await.expect_success();

    let reply = phone
        .post("/summaries", &build_request(request_id, "Another day."))
        .await;

    reply.expect_error(402, "quota_exceeded");
}

#[tokio::test]
async fn refuses_empty_input_without_using_quota() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    for texts in [json!([]), json!([" ", "\n"])] {
        let reply = phone
            .post("/summaries", &json!({"level": "daily", "texts": texts}))
            .await;
        reply.expect_error(422, "invalid_request");
    }

    assert_eq!(phone.get_usage().await["summaries"], 0);
}

#[tokio::test]
async fn limits_input_to_60000_code_points() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let text_at_limit = "今天很好𠮷。".repeat(10_000);

    phone
        .summarize_text(&format!("{text_at_limit}a"))
        .await
        .expect_error(413, "payload_too_large");
    phone.summarize_text(&text_at_limit).await.expect_success();
}
