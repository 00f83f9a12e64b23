//! How the engine's responses become a transcript or an error.

mod support;

use axum::Json;
use axum::http::StatusCode;
use axum::response::IntoResponse;
use hushleaf_speech::{EngineError, SpeechEngine, TranscribeError, Transcript};
use serde_json::{Value, json};
use support::audio::*;
use support::mock_engine::{MockEngine, start_server};

const MARKER: &str = "private-marker";

async fn transcribe_with(
    response: impl IntoResponse + Clone + Send + Sync + 'static,
) -> Result<Transcript, TranscribeError> {
    let mock = MockEngine::start(response).await;
    let audio = decode_bytes(ADTS_FIXTURE).await.unwrap();
    mock.create_client().transcribe(&audio, None).await
}

/// Transcribes two chunks, which the engine answers with `bodies` in order.
async fn transcribe_two_chunks(bodies: [Value; 2]) -> Result<Transcript, TranscribeError> {
    let config = start_server(move |request| {
        let chunk_index = usize::from(request.measure_frequency() > 100);
        std::future::ready(Json(bodies[chunk_index].clone()))
    })
    .await;
    let audio = decode_samples(&generate_utterances(&[100.0, 200.0]))
        .await
        .unwrap();
    SpeechEngine::new(config)
        .unwrap()
        .transcribe(&audio, None)
        .await
}

async fn expect_engine_error(
    response: impl IntoResponse + Clone + Send + Sync + 'static,
) -> EngineError {
    let error = transcribe_with(response).await.unwrap_err();
    assert!(!format!("{error} {error:?}").contains(MARKER));
    match error {
        TranscribeError::Engine(error) => error,
        other => panic!("expected an engine error, got {other:?}"),
    }
}

#[tokio::test]
async fn normalizes_the_reported_language() {
    let cases = [
        ("english", Some("en")),
        ("Russian", Some("ru")),
        ("ukrainian", Some("uk")),
        ("thai", Some("th")),
        ("chinese", Some("zh")),
        ("french", Some("fr")),
        ("spanish", Some("es")),
        ("greek", Some("el")),
        ("de", Some("de")),
        ("en-US", Some("en")),
        ("unknown", None),
    ];
    for (language, expected_code) in cases {
        let transcript = transcribe_with(Json(json!({ "text": "a", "language": language }))).await;
        assert_eq!(transcript.unwrap().language.as_deref(), expected_code);
    }
}

#[tokio::test]
async fn returns_the_requested_language_when_the_engine_reports_none() {
    let mock = MockEngine::start(r#"{"text": "bonjour", "language": null}"#).await;
    let audio = decode_bytes(ADTS_FIXTURE).await.unwrap();
    let transcript = mock.create_client().transcribe(&audio, Some("fr")).await;
    assert_eq!(transcript.unwrap().language.unwrap(), "fr");
}

#[tokio::test]
async fn reports_the_language_with_the_most_text() {
    let transcript = transcribe_two_chunks([
        json!({ "text": "Okay.", "language": "en" }),
        json!({ "text": "Сегодня был долгий день.", "language": "ru" }),
    ]);
    assert_eq!(transcript.await.unwrap().language.unwrap(), "ru");
}

#[tokio::test]
async fn joins_chinese_chunks_without_a_space() {
    let bodies = [
        json!({ "text": "今天很好，" }),
        json!({ "text": " 我很开心" }),
    ];
    assert_eq!(
        transcribe_two_chunks(bodies).await.unwrap().text,
        "今天很好，我很开心"
    );
}

#[tokio::test]
async fn rejoins_a_word_that_whisper_cpp_wrapped_across_segments() {
    let body = json!({
        "text": " Сегодня про\nгулка\n была долгой.\n",
        "segments": [{ "text": " Сегодня про" }, { "text": "гулка" }, { "text": " была долгой." }],
    });
    let transcript = transcribe_with(([("server", "whisper.cpp")], Json(body))).await;
    assert_eq!(transcript.unwrap().text, "Сегодня прогулка была долгой.");
}

#[tokio::test]
async fn drops_a_segment_only_when_both_scores_indicate_silence() {
    let body = json!({
        "text": "one two three four Thanks for watching!",
        "segments": [
            { "text": "one", "no_speech_prob": 0.9, "avg_logprob": -0.2 },
            { "text": "two", "no_speech_prob": 0.1, "avg_logprob": -1.5 },
            { "text": "three", "no_speech_prob": null, "avg_logprob": -1.5 },
            { "text": "four", "no_speech_prob": 0.9, "avg_logprob": null },
            { "text": "Thanks for watching!", "no_speech_prob": 0.9, "avg_logprob": -1.5 },
        ],
    });
    assert_eq!(
        transcribe_with(Json(body)).await.unwrap().text,
        "one two three four"
    );
}

#[tokio::test]
async fn reports_no_speech_for_a_sound_annotation() {
    let body = json!({ "text": " [BLANK_AUDIO]", "segments": [{ "text": " [BLANK_AUDIO]" }] });
    assert!(matches!(
        transcribe_with(Json(body)).await,
        Err(TranscribeError::NoSpeech)
    ));
}

#[tokio::test]
async fn reports_no_speech_for_empty_text() {
    let result = transcribe_with(r#"{"text": " ", "segments": null}"#).await;
    assert!(matches!(result, Err(TranscribeError::NoSpeech)));
}

#[tokio::test]
async fn fails_as_a_whole_when_one_chunk_fails() {
    let result = transcribe_two_chunks([json!({ "text": "a" }), json!({ "error": "b" })]).await;
    assert!(matches!(result, Err(TranscribeError::Engine(_))));
}

#[tokio::test]
async fn fails_on_an_error_body_with_status_200() {
    let error = expect_engine_error(Json(json!({ "error": MARKER }))).await;
    assert!(matches!(error, EngineError::ErrorBody));
}

#[tokio::test]
async fn fails_on_an_error_status() {
    let error = expect_engine_error((StatusCode::INTERNAL_SERVER_ERROR, MARKER)).await;
    assert!(matches!(error, EngineError::Status(500)));
}

#[tokio::test]
async fn fails_on_a_body_of_the_wrong_shape() {
    let error = expect_engine_error(Json(json!({ "text": "a", "segments": MARKER }))).await;
    assert!(matches!(error, EngineError::InvalidResponse));
}

#[tokio::test]
async fn fails_on_an_oversized_body() {
    let error = expect_engine_error(Json(json!({ "text": MARKER.repeat(200_000) }))).await;
    assert!(matches!(error, EngineError::ResponseTooLarge));
}

#[tokio::test]
async fn does_not_follow_a_redirect() {
    let response = (StatusCode::TEMPORARY_REDIRECT, [("location", "/other")]);
    assert!(matches!(
        expect_engine_error(response).await,
        EngineError::Status(307)
    ));
}
