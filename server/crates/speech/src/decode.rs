use std::io::{self, BufWriter, Write};
use std::path::Path;
use std::sync::Arc;
use std::time::Duration;

use tokio_util::sync::CancellationToken;

use crate::DecodedAudio;
use crate::chunker::Chunker;
use crate::reader::MonoReader;
use crate::resampler::StreamResampler;

const WRITE_BUFFER_BYTES: usize = 256 * 1024;

#[derive(Debug, thiserror::Error)]
pub enum DecodeError {
    #[error("file is not readable ADTS, M4A, WAV or CAF audio")]
    Unreadable,
    #[error("recording contains no speech")]
    NoSpeech,
    /// Decoding stops at the first packet past the maximum, so the recording may be longer.
    #[error("decoded_duration={decoded_duration:?} exceeds max_duration")]
    TooLong { decoded_duration: Duration },
    #[error("audio file I/O failed: {0}")]
    Io(#[from] io::Error),
}

/// Decodes the recording at `path` to 16 kHz mono and finds its chunks of speech.
///
/// The samples go to an unnamed file in the directory of `path` (32 kB per second), so memory
/// use does not depend on the duration. The caller may delete `path` once this returns.
pub async fn decode_audio(
    path: &Path,
    max_duration: Duration,
) -> Result<DecodedAudio, DecodeError> {
    let path = std::path::absolute(path)?;
    let cancellation = CancellationToken::new();
    let _cancel_on_drop = cancellation.clone().drop_guard();
    let task = tokio::task::spawn_blocking(move || decode_file(&path, max_duration, &cancellation));
    match task.await {
        Ok(result) => result,
        // A malformed file can fail an assertion inside a demuxer or decoder.
        Err(error) if error.is_panic() => Err(DecodeError::Unreadable),
        Err(error) => Err(DecodeError::Io(error.into())),
    }
}

fn decode_file(
    path: &Path,
    max_duration: Duration,
    cancellation: &CancellationToken,
) -> Result<DecodedAudio, DecodeError> {
    let mut reader = MonoReader::open(path)?;
    let mut resampler = StreamResampler::new(reader.sample_rate())?;
    let mut chunker = Chunker::default();
    let sample_file = tempfile::tempfile_in(path.parent().unwrap_or(path))?;
    let mut sample_writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, sample_file);
    let mut store_samples = |samples: Vec<f32>| {
        chunker.push_samples(&samples);
        sample_writer.write_all(quantize_samples(&samples).as_flattened())
    };

    let mut frame_count = 0;
    let mut duration = Duration::ZERO;
    while let Some(samples) = reader.read_packet()? {
        if cancellation.is_cancelled() {
            return Err(DecodeError::Io(io::ErrorKind::Interrupted.into()));
        }
        frame_count += samples.len() as u64;
        duration = Duration::from_secs(frame_count) / reader.sample_rate();
        if duration > max_duration {
            return Err(DecodeError::TooLong {
                decoded_duration: duration,
            });
        }
        store_samples(resampler.push_samples(&samples)?)?;
    }
    store_samples(resampler.finish()?)?;

    let speech_chunks = chunker.finish();
    if speech_chunks.is_empty() {
        return Err(DecodeError::NoSpeech);
    }
    Ok(DecodedAudio {
        sample_file: Arc::new(sample_writer.into_inner().map_err(io::Error::from)?),
        speech_chunks,
        duration,
    })
}

/// Converts to little-endian 16-bit samples. The cast saturates, which clips overshoot.
fn quantize_samples(samples: &[f32]) -> Vec<[u8; 2]> {
    samples
        .iter()
        .map(|sample| ((sample * 32_768.0) as i16).to_le_bytes())
        .collect()
}
