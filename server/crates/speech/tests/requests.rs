//! What the engine receives.

mod support;

use std::future::pending;
use std::num::NonZeroUsize;
use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};

use axum::Json;
use hushleaf_speech::{DecodedAudio, EngineError, SpeechEngine, TranscribeError};
use serde_json::json;
use support::audio::*;
use support::mock_engine::{EngineRequest, MockEngine, start_server};
use tokio::sync::{Barrier, Notify};

const RESPONSE: &str = r#"{"text": "hello"}"#;

async fn capture_requests(audio: &DecodedAudio, language: Option<&str>) -> Vec<EngineRequest> {
    let mut mock = MockEngine::start(RESPONSE).await;
    mock.create_client()
        .transcribe(audio, language)
        .await
        .unwrap();
    mock.take_requests()
}

async fn capture_language(language: Option<&str>) -> Option<String> {
    let audio = decode_bytes(ADTS_FIXTURE).await.unwrap();
    capture_requests(&audio, language).await[0]
        .fields
        .remove("language")
}

/// Starts an engine that never answers its first request, and signals when that request arrives.
async fn start_stalling_engine() -> (SpeechEngine, Arc<Notify>) {
    let stalled = Arc::new(Notify::new());
    let state = (Arc::clone(&stalled), Arc::new(AtomicUsize::new(0)));
    let mut config = start_server(move |_| {
        let (stalled, request_count) = state.clone();
        async move {
            if request_count.fetch_add(1, Ordering::SeqCst) == 0 {
                stalled.notify_one();
                pending::<()>().await;
            }
            RESPONSE
        }
    })
    .await;
    config.max_concurrent_requests = NonZeroUsize::MIN;
    (SpeechEngine::new(config).unwrap(), stalled)
}

#[tokio::test]
async fn converts_48_khz_stereo_to_16_khz_mono() {
    let right_channel = generate_tone(3.0, 700.0, 48_000);
    let samples: Vec<f32> = right_channel
        .iter()
        .flat_map(|right| [0.0, *right])
        .collect();
    let audio = decode_bytes(&encode_wav(&samples, 48_000, 2))
        .await
        .unwrap();

    let request = &capture_requests(&audio, None).await[0];

    let spec = request.read_spec();
    assert_eq!((spec.sample_rate, spec.channels), (16_000, 1));
    assert_eq!(request.measure_seconds(), 3.0);
    assert_eq!(request.measure_frequency(), 700);
}

#[tokio::test]
async fn sends_the_model_format_and_api_key() {
    let mut mock = MockEngine::start(RESPONSE).await;
    mock.config.model = Some("large-v3".into());
    mock.config.api_key = Some("secret".into());
    let audio = decode_bytes(ADTS_FIXTURE).await.unwrap();

    mock.create_client().transcribe(&audio, None).await.unwrap();

    let request = &mock.take_requests()[0];
    assert_eq!(request.fields["model"], "large-v3");
    assert_eq!(request.fields["response_format"], "verbose_json");
    assert_eq!(request.headers["authorization"], "Bearer secret");
}

#[tokio::test]
async fn removes_the_region_from_the_language() {
    assert_eq!(capture_language(Some("zh-CN")).await.unwrap(), "zh");
}

#[tokio::test]
async fn omits_a_missing_or_unknown_language() {
    assert_eq!(capture_language(None).await, None);
    assert_eq!(capture_language(Some("not a language")).await, None);
}

#[tokio::test]
async fn asks_whisper_cpp_to_detect_the_language() {
    let mut mock = MockEngine::start(([("server", "whisper.cpp")], RESPONSE)).await;
    let engine = mock.create_client();
    let audio = decode_bytes(ADTS_FIXTURE).await.unwrap();

    for language in [None, Some("ru"), None] {
        engine.transcribe(&audio, language).await.unwrap();
    }

    let requests = mock.take_requests();
    let languages: Vec<_> = requests
        .iter()
        .map(|request| request.fields.get("language").map(String::as_str))
        .collect();
    assert_eq!(languages, [None, Some("auto"), Some("ru"), Some("auto")]);
}

#[tokio::test]
async fn cuts_long_audio_inside_its_pauses() {
    let audio = decode_samples(&generate_utterances(&[100.0; 3]))
        .await
        .unwrap();

    let mut chunk_seconds: Vec<f64> = capture_requests(&audio, None)
        .await
        .iter()
        .map(EngineRequest::measure_seconds)
        .collect();

    chunk_seconds.sort_by(f64::total_cmp);
    assert_eq!(chunk_seconds.len(), 3);
    assert!(
        chunk_seconds[0] > 24.0 && chunk_seconds[2] <= 25.0,
        "{chunk_seconds:?}"
    );
}

#[tokio::test]
async fn sends_all_of_a_recording_without_pauses_in_chunks_of_at_most_30_seconds() {
    let samples = generate_noise(100.5, -20.0);
    let requests = capture_requests(&decode_samples(&samples).await.unwrap(), None).await;

    let sample_counts = requests.iter().map(|request| request.read_samples().len());
    assert_eq!(sample_counts.sum::<usize>(), samples.len());
    assert!(
        requests
            .iter()
            .all(|request| request.measure_seconds() <= 30.0)
    );
}

#[tokio::test]
async fn skips_silent_chunks() {
    let tone = generate_tone(2.0, 200.0, SAMPLE_RATE);
    let samples = [tone.clone(), generate_silence(120.0), tone].concat();
    let audio = decode_samples(&samples).await.unwrap();
    assert_eq!(capture_requests(&audio, None).await.len(), 2);
}

#[tokio::test]
async fn joins_chunks_in_order_when_the_first_finishes_last() {
    let last_chunk_arrived = Arc::new(Notify::new());
    let config = start_server(move |request| {
        let last_chunk_arrived = Arc::clone(&last_chunk_arrived);
        async move {
            let frequency = request.measure_frequency();
            match frequency {
                100 => last_chunk_arrived.notified().await,
                500 => last_chunk_arrived.notify_one(),
                _ => {}
            }
            Json(json!({ "text": frequency.to_string() }))
        }
    })
    .await;
    let samples = generate_utterances(&[100.0, 200.0, 300.0, 400.0, 500.0]);
    let audio = decode_samples(&samples).await.unwrap();

    let transcript = SpeechEngine::new(config)
        .unwrap()
        .transcribe(&audio, None)
        .await;

    assert_eq!(transcript.unwrap().text, "100 200 300 400 500");
}

#[tokio::test]
async fn shares_four_concurrent_requests_between_recordings() {
    let peak_count = Arc::new(AtomicUsize::new(0));
    let state = Arc::new((
        Barrier::new(4),
        AtomicUsize::new(0),
        Arc::clone(&peak_count),
    ));
    let config = start_server(move |_| {
        let state = Arc::clone(&state);
        async move {
            let (barrier, active_count, peak_count) = &*state;
            peak_count.fetch_max(
                active_count.fetch_add(1, Ordering::SeqCst) + 1,
                Ordering::SeqCst,
            );
            barrier.wait().await;
            active_count.fetch_sub(1, Ordering::SeqCst);
            RESPONSE
        }
    })
    .await;
    let engine = SpeechEngine::new(config).unwrap();
    let audio = decode_samples(&generate_utterances(&[100.0; 4]))
        .await
        .unwrap();

    tokio::try_join!(
        engine.transcribe(&audio, None),
        engine.transcribe(&audio, None)
    )
    .unwrap();

    assert_eq!(peak_count.load(Ordering::SeqCst), 4);
}

#[tokio::test]
async fn releases_its_request_permit_when_cancelled() {
    let (engine, stalled) = start_stalling_engine().await;
    let audio = decode_bytes(ADTS_FIXTURE).await.unwrap();

    tokio::select! {
        result = engine.transcribe(&audio, None) => panic!("stalled request ended: {result:?}"),
        () = stalled.notified() => {}
    }

    assert_eq!(engine.transcribe(&audio, None).await.unwrap().text, "hello");
}

#[tokio::test]
async fn times_out_when_the_engine_stalls() {
    let (engine, stalled) = start_stalling_engine().await;
    let audio = decode_bytes(ADTS_FIXTURE).await.unwrap();

    let (result, ()) = tokio::join!(engine.transcribe(&audio, None), async {
        stalled.notified().await;
        tokio::time::pause();
    });

    assert!(matches!(
        result,
        Err(TranscribeError::Engine(EngineError::Timeout))
    ));
}
