//! Uploaded audio on disk.
//!
//! An upload is deleted when its request ends. It is also locked while in use, and the system
//! releases that lock if the process dies, so cleanup can tell an orphan from another instance's
//! upload in progress.

use std::{io, path::Path};

use axum::extract::{Multipart, multipart::Field};
use hmac::Mac;
use tempfile::NamedTempFile;
use tokio::{
    fs,
    io::{AsyncWriteExt, BufWriter},
};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

const FILE_PREFIX: &str = "hushleaf-upload-";
const WRITE_BUFFER_BYTES: usize = 256 * 1024;
/// The length that RFC 5646 recommends supporting for a language tag.
const MAX_LANGUAGE_BYTES: usize = 35;

/// A file that only the server's user can read, deleted on drop.
pub type AudioFile = NamedTempFile;

pub struct Upload {
    pub audio_file: AudioFile,
    pub audio_digest: Vec<u8>,
    pub language: Option<String>,
}

pub async fn create_audio_directory(directory: &Path) -> io::Result<()> {
    fs::DirBuilder::new()
        .recursive(true)
        .mode(0o700)
        .create(directory)
        .await
}

/// Streams the `audio` part to a file. Unknown parts are skipped.
pub async fn receive_upload(
    state: &AppState,
    account_id: Uuid,
    mut multipart: Multipart,
) -> ApiResult<Upload> {
    let (mut audio, mut language) = (None, None);
    while let Some(mut field) = multipart.next_field().await? {
        match field.name() {
            Some("audio") if audio.is_some() => {
                return Err(ApiError::InvalidRequest(
                    "the part `audio` occurs twice".into(),
                ));
            }
            Some("audio") => match store_audio(state, account_id, &mut field).await {
                Err(error @ ApiError::ServiceUnavailable(_)) => {
                    // Reads the rest, so that the client gets this error rather than a reset.
                    while field.chunk().await?.is_some() {}
                    return Err(error);
                }
                stored => audio = Some(stored?),
            },
            Some("language") => language = Some(read_language(field).await?),
            _ => {}
        }
    }
    let (audio_file, audio_digest) =
        audio.ok_or_else(|| ApiError::InvalidRequest("the part `audio` is missing".into()))?;
    Ok(Upload {
        audio_file,
        audio_digest,
        language,
    })
}

async fn store_audio(
    state: &AppState,
    account_id: Uuid,
    field: &mut Field<'_>,
) -> ApiResult<(AudioFile, Vec<u8>)> {
    let convert_error = |error: io::Error| {
        ApiError::ServiceUnavailable(
            anyhow::Error::from(error).context("cannot write to AUDIO_DIRECTORY"),
        )
    };
    let (audio_file, file) = create_audio_file(&state.config.audio_directory)
        .await
        .map_err(convert_error)?;
    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, file);
    let mut digest = state.digest_key.start_digest("audio", account_id);
    while let Some(chunk) = field.chunk().await? {
        digest.update(&chunk);
        writer.write_all(&chunk).await.map_err(convert_error)?;
    }
    writer.flush().await.map_err(convert_error)?;
    Ok((audio_file, digest.finalize().into_bytes().to_vec()))
}

async fn create_audio_file(directory: &Path) -> io::Result<(AudioFile, fs::File)> {
    // The system may have removed an idle directory under /tmp.
    create_audio_directory(directory).await?;
    let audio_file = tempfile::Builder::new()
        .prefix(FILE_PREFIX)
        .tempfile_in(directory)?;
    audio_file.as_file().try_lock()?;
    let file = fs::File::from_std(audio_file.as_file().try_clone()?);
    Ok((audio_file, file))
}

async fn read_language(mut field: Field<'_>) -> ApiResult<String> {
    let mut bytes = Vec::new();
    while let Some(chunk) = field.chunk().await? {
        bytes.extend_from_slice(&chunk);
        if bytes.len() > MAX_LANGUAGE_BYTES {
            return Err(ApiError::InvalidRequest(format!(
                "language exceeds {MAX_LANGUAGE_BYTES} bytes"
            )));
        }
    }
    String::from_utf8(bytes).map_err(|_| ApiError::InvalidRequest("language is not UTF-8".into()))
}

/// Deletes the uploads that no running process holds, and returns their count.
pub async fn delete_orphaned_uploads(directory: &Path) -> io::Result<u64> {
    let mut deleted_count = 0;
    let mut entries = fs::read_dir(directory).await?;
    while let Some(entry) = entries.next_entry().await? {
        if !entry.file_name().to_string_lossy().starts_with(FILE_PREFIX) {
            continue;
        }
        match delete_if_unlocked(&entry.path()).await {
            Ok(is_deleted) => deleted_count += u64::from(is_deleted),
            // Its request ended after the directory was listed.
            Err(error) if error.kind() == io::ErrorKind::NotFound => {}
            Err(error) => {
                tracing::warn!(path = %entry.path().display(), "cannot delete an upload: {error}")
            }
        }
    }
    Ok(deleted_count)
}

async fn delete_if_unlocked(path: &Path) -> io::Result<bool> {
    let file = fs::File::open(path).await?.into_std().await;
    match file.try_lock() {
        Ok(()) => fs::remove_file(path).await.map(|()| true),
        Err(std::fs::TryLockError::WouldBlock) => Ok(false),
        Err(std::fs::TryLockError::Error(error)) => Err(error),
    }
}
