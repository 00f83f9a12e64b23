use std::fs::File;
use std::io::{self, Cursor};
use std::ops::Range;
use std::os::unix::fs::FileExt;
use std::sync::Arc;
use std::time::Duration;

use hound::{SampleFormat, WavSpec, WavWriter};

use crate::ENGINE_SAMPLE_RATE;

const BYTES_PER_SAMPLE: usize = size_of::<i16>();

/// A decoded recording with at least one chunk of speech.
#[derive(Debug)]
pub struct DecodedAudio {
    /// Little-endian 16-bit samples. The file has no name, so it cannot outlive the process.
    pub(crate) sample_file: Arc<File>,
    /// Sample ranges of the chunks that contain speech, in order.
    pub(crate) speech_chunks: Vec<Range<usize>>,
    pub(crate) duration: Duration,
}

impl DecodedAudio {
    /// The duration of the frames that were decoded, whatever the file's header states.
    pub fn duration(&self) -> Duration {
        self.duration
    }

    pub(crate) async fn encode_chunk(&self, chunk_index: usize) -> io::Result<Vec<u8>> {
        let sample_file = Arc::clone(&self.sample_file);
        let sample_range = self.speech_chunks[chunk_index].clone();
        tokio::task::spawn_blocking(move || {
            let mut bytes = vec![0; sample_range.len() * BYTES_PER_SAMPLE];
            sample_file
                .read_exact_at(&mut bytes, (sample_range.start * BYTES_PER_SAMPLE) as u64)?;
            encode_wav(&bytes).map_err(io::Error::other)
        })
        .await?
    }
}

fn encode_wav(sample_bytes: &[u8]) -> hound::Result<Vec<u8>> {
    let spec = WavSpec {
        channels: 1,
        sample_rate: ENGINE_SAMPLE_RATE,
        bits_per_sample: 16,
        sample_format: SampleFormat::Int,
    };
    let (samples, _) = sample_bytes.as_chunks::<BYTES_PER_SAMPLE>();
    let mut wav = Cursor::new(Vec::new());
    let mut wav_writer = WavWriter::new(&mut wav, spec)?;
    let mut sample_writer = wav_writer.get_i16_writer(samples.len() as u32);
    for sample in samples {
        sample_writer.write_sample(i16::from_le_bytes(*sample));
    }
    sample_writer.flush()?;
    wav_writer.finalize()?;
    Ok(wav.into_inner())
}
