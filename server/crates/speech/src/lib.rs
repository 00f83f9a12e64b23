//! Turns an uploaded recording into text, in two steps.
//!
//! [`decode_audio`] validates the file, measures it and splits it at pauses without contacting
//! an engine, so the caller can apply quotas first. [`SpeechEngine::transcribe`] then sends the
//! chunks that contain speech. Dropping either future stops its work and leaves no file.

mod audio;
mod chunker;
mod decode;
mod engine;
mod language;
mod reader;
mod resampler;
mod transcript;

pub use audio::DecodedAudio;
pub use decode::{DecodeError, decode_audio};
pub use engine::{SpeechEngine, SpeechEngineConfig, TranscribeError, transcription_timeout};
pub use hushleaf_engine_client::{ConfigError, EngineError};
pub use transcript::Transcript;

/// Sample rate, in Hz, of the mono audio that engines receive.
const ENGINE_SAMPLE_RATE: u32 = 16_000;
