use std::io;
use std::num::NonZeroUsize;
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};
use std::time::Duration;

use futures_util::{StreamExt, TryStreamExt, stream};
use hushleaf_engine_client::{ConfigError, EngineClient, EngineError, EngineResponse};
use reqwest::header::SERVER;
use reqwest::multipart::{Form, Part};
use tokio::sync::Semaphore;

use crate::DecodedAudio;
use crate::chunker::MAX_CHUNK_SECONDS;
use crate::language::normalize_language;
use crate::transcript::{Transcript, TranscriptionBody, merge_transcripts};

const DEFAULT_MAX_CONCURRENT_REQUESTS: NonZeroUsize = NonZeroUsize::new(4).unwrap();
const BASE_TIMEOUT: Duration = Duration::from_secs(60);

/// The longest that [`SpeechEngine::transcribe`] takes for audio of `duration`.
pub fn transcription_timeout(duration: Duration) -> Duration {
    BASE_TIMEOUT + 2 * duration
}

#[derive(Clone)]
pub struct SpeechEngineConfig {
    /// Base URL, ending in `/v1`.
    pub url: String,
    pub model: Option<String>,
    pub api_key: Option<String>,
    /// Shared by all recordings that one [`SpeechEngine`] and its clones transcribe.
    pub max_concurrent_requests: NonZeroUsize,
}

impl SpeechEngineConfig {
    pub fn new(url: impl Into<String>) -> Self {
        Self {
            url: url.into(),
            model: None,
            api_key: None,
            max_concurrent_requests: DEFAULT_MAX_CONCURRENT_REQUESTS,
        }
    }
}

#[derive(Debug, thiserror::Error)]
pub enum TranscribeError {
    #[error("engine recognized no words")]
    NoSpeech,
    #[error(transparent)]
    Engine(#[from] EngineError),
    #[error("failed to read decoded samples: {0}")]
    Io(#[from] io::Error),
}

/// Client for an engine's `/audio/transcriptions` endpoint.
#[derive(Clone)]
pub struct SpeechEngine {
    client: EngineClient,
    model: Option<String>,
    max_concurrent_requests: usize,
    request_permits: Arc<Semaphore>,
    /// Whether the latest response came from whisper.cpp.
    is_whisper_cpp: Arc<AtomicBool>,
}

impl SpeechEngine {
    pub fn new(config: SpeechEngineConfig) -> Result<Self, ConfigError> {
        let api_key = config.api_key.as_deref();
        let max_concurrent_requests = config.max_concurrent_requests.get();
        Ok(Self {
            client: EngineClient::new(&config.url, "audio/transcriptions", api_key)?,
            model: config.model,
            max_concurrent_requests,
            request_permits: Arc::new(Semaphore::new(max_concurrent_requests)),
            is_whisper_cpp: Arc::default(),
        })
    }

    /// Transcribes every chunk of `audio`, or fails as a whole. Without a recognized `language`
    /// tag, the engine detects the language.
    pub async fn transcribe(
        &self,
        audio: &DecodedAudio,
        language: Option<&str>,
    ) -> Result<Transcript, TranscribeError> {
        let language = language.and_then(normalize_language);
        // Queuing only a few chunks at a time lets a short recording overtake a long one.
        let requests = stream::iter(0..audio.speech_chunks.len())
            .map(|chunk_index| async move {
                let transcript = self.transcribe_chunk(audio, chunk_index, language).await?;
                Ok::<_, TranscribeError>((chunk_index, transcript))
            })
            .buffer_unordered(self.max_concurrent_requests)
            .try_collect::<Vec<_>>();
        let mut results = tokio::time::timeout(transcription_timeout(audio.duration()), requests)
            .await
            .map_err(|_| EngineError::Timeout)??;
        results.sort_by_key(|(chunk_index, _)| *chunk_index);

        let (_, transcripts): (Vec<_>, Vec<_>) = results.into_iter().unzip();
        let Transcript {
            text,
            language: reported_language,
        } = merge_transcripts(&transcripts);
        if !text.contains(char::is_alphanumeric) {
            return Err(TranscribeError::NoSpeech);
        }
        Ok(Transcript {
            text,
            language: reported_language.or(language.map(String::from)),
        })
    }

    async fn transcribe_chunk(
        &self,
        audio: &DecodedAudio,
        chunk_index: usize,
        language: Option<&'static str>,
    ) -> Result<Transcript, TranscribeError> {
        let _permit = self
            .request_permits
            .acquire()
            .await
            .map_err(io::Error::other)?;

        // Without `language`, whisper.cpp assumes English or, before 1.8.5, the language of the
        // previous request. It needs `auto`, which other engines reject, so the request that
        // first identifies whisper.cpp is repeated.
        let auto_language = self
            .is_whisper_cpp
            .load(Ordering::Relaxed)
            .then_some("auto");
        let language = language.or(auto_language);
        let mut response = self.post_chunk(audio, chunk_index, language).await?;
        let server_header = response.headers.get(SERVER);
        let is_whisper_cpp = server_header.is_some_and(|server| server == "whisper.cpp");
        self.is_whisper_cpp.store(is_whisper_cpp, Ordering::Relaxed);
        if is_whisper_cpp && language.is_none() {
            response = self.post_chunk(audio, chunk_index, Some("auto")).await?;
        }
        Ok(response.body.into_transcript(is_whisper_cpp))
    }

    async fn post_chunk(
        &self,
        audio: &DecodedAudio,
        chunk_index: usize,
        language: Option<&'static str>,
    ) -> Result<EngineResponse<TranscriptionBody>, TranscribeError> {
        let file = Part::bytes(audio.encode_chunk(chunk_index).await?)
            .file_name("audio.wav")
            .mime_str("audio/wav")
            .map_err(io::Error::other)?;
        let mut form = Form::new().text("response_format", "verbose_json");
        if let Some(model) = &self.model {
            form = form.text("model", model.clone());
        }
        if let Some(language) = language {
            form = form.text("language", language);
        }

        // An engine that serves one request at a time answers this one after all others in flight.
        let queued_seconds = MAX_CHUNK_SECONDS * self.max_concurrent_requests;
        let timeout = transcription_timeout(Duration::from_secs(queued_seconds as u64));
        let response = self
            .client
            .post_request(timeout, |request| {
                request.multipart(form.part("file", file))
            })
            .await;
        if matches!(response, Err(EngineError::Status(400 | 422))) {
            // The engine may have been replaced by one that rejects `auto`.
            self.is_whisper_cpp.store(false, Ordering::Relaxed);
        }
        Ok(response?)
    }
}
