//! Speech to text. The server keeps neither the audio nor the text.

mod upload;

use std::time::Duration;

use axum::{
    Json,
    extract::{DefaultBodyLimit, Multipart, State},
};
use axum_extra::{TypedHeader, extract::WithRejection, headers::ContentLength};
use hushleaf_speech::{DecodeError, DecodedAudio, SpeechEngine, TranscribeError, decode_audio};
use serde::Serialize;
use tower_http::timeout::RequestBodyDeadlineLayer;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use upload::{AudioFile, Upload, receive_upload};
pub use upload::{create_audio_directory, delete_orphaned_uploads};

use crate::{
    auth::Session,
    entities::quota_reservation::Resource,
    error::{ApiError, ApiResult},
    plan::Plan,
    quota::{Charge, Reservation, has_receipt},
    state::AppState,
};

/// Holds 30 minutes of 16 kHz WAV twice over.
const MAX_UPLOAD_BYTES: usize = 128 * 1024 * 1024;
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(30 * 60);
/// A recorder stops slightly after the maximum, and encoders add padding.
const DURATION_TOLERANCE: Duration = Duration::from_secs(5);

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_transcription))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BYTES))
        .layer(RequestBodyDeadlineLayer::new(UPLOAD_TIMEOUT))
}

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the multipart body, which is read as a stream"
)]
struct TranscriptionForm {
    /// ADTS AAC, M4A, WAV or CAF, at most 128 MiB.
    #[schema(value_type = String, format = Binary, content_media_type = "application/octet-stream")]
    audio: Vec<u8>,
    /// The spoken language, such as `uk`. Omit it for automatic detection.
    #[schema(nullable = false, max_length = 35)]
    language: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Transcription {
    /// Identifies this result; nothing is stored under it.
    id: Uuid,
    text: String,
    #[schema(required)]
    language: Option<String>,
    /// Measured from the decoded audio.
    duration_sec: i32,
}

/// Transcribes a recording.
///
/// Only a success uses quota. Resending the same bytes within 24 hours is neither charged nor
/// refused. The refusals are `quota_exceeded`, `recording_too_long`, `audio_unreadable`,
/// `no_speech`, `payload_too_large` and `engine_unavailable`.
#[utoipa::path(post, path = "/transcriptions", operation_id = "createTranscription", tag = "transcriptions",
    request_body(content = TranscriptionForm, content_type = "multipart/form-data"),
    responses((status = OK, description = "The recognized text.", body = Transcription)))]
async fn create_transcription(
    State(state): State<AppState>,
    Session { account, .. }: Session,
    WithRejection(content_length, _): WithRejection<Option<TypedHeader<ContentLength>>, ApiError>,
    WithRejection(multipart, _): WithRejection<Multipart, ApiError>,
) -> ApiResult<Json<Transcription>> {
    state
        .rate_limits
        .engine_requests_per_account
        .check_key(&account.id)?;
    if let Some(TypedHeader(ContentLength(length))) = content_length
        && length > MAX_UPLOAD_BYTES as u64
    {
        return Err(ApiError::PayloadTooLarge(format!(
            "Content-Length={length} exceeds the limit={MAX_UPLOAD_BYTES}"
        )));
    }
    // Later refusals wait for the whole body, because a client that is still sending may see an
    // early reply as a network failure.
    let Upload {
        audio_file,
        audio_digest,
        language,
    } = receive_upload(&state, account.id, multipart).await?;
    let engine = state
        .speech_engine
        .as_ref()
        .ok_or(ApiError::EngineNotConfigured)?;

    // Audio that was accepted before a downgrade is still accepted when it is resent.
    let is_resend = has_receipt(&state.database, account.id, &audio_digest, state.now()).await?;
    let plan = if is_resend { Plan::Pro } else { account.plan };

    let reservation =
        Reservation::acquire(&state, account.id, Resource::Transcription, &audio_digest).await?;
    let work = async {
        let audio = decode_upload(&state, audio_file, plan).await?;
        transcribe_audio(engine, audio, language.as_deref()).await
    };
    let transcription = reservation.hold_during(work).await?;
    let recording_sec = transcription.duration_sec;
    reservation
        .commit_charge(Charge::Transcription { recording_sec })
        .await?;
    Ok(Json(transcription))
}

/// Consumes `audio_file`, which deletes it.
async fn decode_upload(
    state: &AppState,
    audio_file: AudioFile,
    plan: Plan,
) -> ApiResult<DecodedAudio> {
    let max_recording_sec = plan.limits().max_recording_sec;
    let max_duration = Duration::from_secs(max_recording_sec.into()) + DURATION_TOLERANCE;
    let _permit = state
        .decoder_permits
        .acquire()
        .await
        .map_err(anyhow::Error::from)?;
    decode_audio(audio_file.path(), max_duration)
        .await
        .map_err(|error| match error {
            DecodeError::Unreadable => ApiError::AudioUnreadable,
            DecodeError::NoSpeech => ApiError::NoSpeech,
            DecodeError::TooLong { decoded_duration } => ApiError::RecordingTooLong {
                limit: max_recording_sec.into(),
                used: decoded_duration.as_secs_f64().ceil() as i64,
            },
            DecodeError::Io(_) => ApiError::ServiceUnavailable(error.into()),
        })
}

async fn transcribe_audio(
    engine: &SpeechEngine,
    audio: DecodedAudio,
    language: Option<&str>,
) -> ApiResult<Transcription> {
    let transcript = engine
        .transcribe(&audio, language)
        .await
        .map_err(|error| match error {
            TranscribeError::NoSpeech => ApiError::NoSpeech,
            TranscribeError::Engine(_) => ApiError::EngineUnavailable(error.into()),
            TranscribeError::Io(_) => ApiError::ServiceUnavailable(error.into()),
        })?;
    Ok(Transcription {
        id: Uuid::new_v4(),
        text: transcript.text,
        language: transcript.language,
        duration_sec: audio.duration().as_secs_f64().round().max(1.0) as i32,
    })
}
