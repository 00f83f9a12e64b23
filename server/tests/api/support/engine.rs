use std::sync::{Arc, Mutex};

use axum::{
    Json, Router,
    body::Bytes,
    extract::{DefaultBodyLimit, State},
    http::StatusCode,
    routing::post,
};
use serde_json::{Value, json};
use tokio::{net::TcpListener, sync::watch};

use super::wait_until;

pub const ENGINE_TEXT: &str = "The quokka marker spoke at noon.";

#[derive(Clone, Copy, PartialEq)]
pub enum EngineMode {
    Answer,
    Fail,
    /// Holds each request until the mode changes.
    Stall,
}

/// A speech and chat engine that answers `ENGINE_TEXT`.
pub struct MockEngine {
    pub url: String,
    mode: watch::Sender<EngineMode>,
    request_bodies: Mutex<Vec<Bytes>>,
}

impl MockEngine {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let engine = Arc::new(Self {
            url: format!("http://{}/v1", listener.local_addr().unwrap()),
            mode: watch::Sender::new(EngineMode::Answer),
            request_bodies: Mutex::default(),
        });
        let router = Router::new()
            .route("/v1/audio/transcriptions", post(answer_request))
            .route("/v1/chat/completions", post(answer_request))
            .layer(DefaultBodyLimit::disable())
            .with_state(engine.clone());
        tokio::spawn(axum::serve(listener, router).into_future());
        engine
    }

    pub fn set_mode(&self, mode: EngineMode) {
        self.mode.send_replace(mode);
    }

    pub fn count_requests(&self) -> usize {
        self.request_bodies.lock().unwrap().len()
    }

    pub fn get_last_request(&self) -> String {
        String::from_utf8_lossy(self.request_bodies.lock().unwrap().last().unwrap()).into()
    }

    pub async fn wait_for_requests(&self, request_count: usize) {
        wait_until(async || self.count_requests() >= request_count).await;
    }
}

/// One reply has the fields of both protocols.
async fn answer_request(
    State(engine): State<Arc<MockEngine>>,
    body: Bytes,
) -> (StatusCode, Json<Value>) {
    let mut mode_receiver = engine.mode.subscribe();
    engine.request_bodies.lock().unwrap().push(body);
    let mode = *mode_receiver
        .wait_for(|&mode| mode != EngineMode::Stall)
        .await
        .unwrap();
    if mode == EngineMode::Fail {
        // Real engines quote their input in errors.
        return (
            StatusCode::INTERNAL_SERVER_ERROR,
            Json(json!({"error": ENGINE_TEXT})),
        );
    }
    let reply = json!({
        "text": ENGINE_TEXT,
        "language": "english",
        "choices": [{"message": {"content": ENGINE_TEXT}, "finish_reason": "stop"}],
    });
    (StatusCode::OK, Json(reply))
}
