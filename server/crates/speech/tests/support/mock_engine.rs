use std::collections::HashMap;
use std::io::Cursor;

use axum::Router;
use axum::extract::{DefaultBodyLimit, Multipart};
use axum::http::HeaderMap;
use axum::response::IntoResponse;
use axum::routing::post;
use hound::{WavReader, WavSpec};
use hushleaf_speech::{SpeechEngine, SpeechEngineConfig};
use tokio::net::TcpListener;
use tokio::sync::mpsc::{UnboundedReceiver, unbounded_channel};

#[derive(Clone)]
pub struct EngineRequest {
    pub headers: HeaderMap,
    pub fields: HashMap<String, String>,
    pub wav: Vec<u8>,
}

impl EngineRequest {
    fn open_wav(&self) -> WavReader<Cursor<&[u8]>> {
        WavReader::new(Cursor::new(self.wav.as_slice())).unwrap()
    }

    pub fn read_spec(&self) -> WavSpec {
        self.open_wav().spec()
    }

    pub fn read_samples(&self) -> Vec<i16> {
        self.open_wav().into_samples().map(Result::unwrap).collect()
    }

    pub fn measure_seconds(&self) -> f64 {
        f64::from(self.open_wav().duration()) / f64::from(self.read_spec().sample_rate)
    }

    /// The frequency of a pure tone, to the nearest 100 Hz, from its zero crossings.
    pub fn measure_frequency(&self) -> u32 {
        let samples = self.read_samples();
        let cycles = samples
            .windows(2)
            .filter(|pair| pair[0] < 0 && pair[1] >= 0);
        (cycles.count() as f64 / self.measure_seconds() / 100.0).round() as u32 * 100
    }
}

async fn parse_request(headers: HeaderMap, mut multipart: Multipart) -> EngineRequest {
    let mut fields = HashMap::new();
    let mut wav = Vec::new();
    while let Some(field) = multipart.next_field().await.unwrap() {
        let name = field.name().unwrap().to_owned();
        if name == "file" {
            wav = field.bytes().await.unwrap().into();
        } else {
            fields.insert(name, field.text().await.unwrap());
        }
    }
    EngineRequest {
        headers,
        fields,
        wav,
    }
}

/// Serves the transcription protocol on a loopback port and returns a config that points at it.
pub async fn start_server<Handler, Reply>(handler: Handler) -> SpeechEngineConfig
where
    Handler: Fn(EngineRequest) -> Reply + Clone + Send + Sync + 'static,
    Reply: Future<Output: IntoResponse> + Send,
{
    let route = post(move |headers, multipart| async move {
        let request = parse_request(headers, multipart).await;
        handler(request).await.into_response()
    });
    let router = Router::new()
        .route("/v1/audio/transcriptions", route)
        .layer(DefaultBodyLimit::disable());
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    tokio::spawn(axum::serve(listener, router).into_future());
    SpeechEngineConfig::new(format!("http://{address}/v1"))
}

/// An engine that answers every request with the same response and records the requests.
pub struct MockEngine {
    pub config: SpeechEngineConfig,
    requests: UnboundedReceiver<EngineRequest>,
}

impl MockEngine {
    pub async fn start(response: impl IntoResponse + Clone + Send + Sync + 'static) -> Self {
        let (sender, requests) = unbounded_channel();
        let config = start_server(move |request| {
            sender.send(request).unwrap();
            std::future::ready(response.clone())
        })
        .await;
        Self { config, requests }
    }

    pub fn create_client(&self) -> SpeechEngine {
        SpeechEngine::new(self.config.clone()).unwrap()
    }

    pub fn take_requests(&mut self) -> Vec<EngineRequest> {
        std::iter::from_fn(|| self.requests.try_recv().ok()).collect()
    }
}
