use std::f32::consts::TAU;
use std::io::Cursor;
use std::time::Duration;

use hound::{SampleFormat, WavSpec, WavWriter};
use hushleaf_speech::{DecodeError, DecodedAudio, decode_audio};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

pub const SAMPLE_RATE: u32 = 16_000;
pub const MAX_DURATION: Duration = Duration::from_secs(1805);

pub const ADTS_FIXTURE: &[u8] = include_bytes!("../fixtures/tone.aac");
pub const M4A_FIXTURE: &[u8] = include_bytes!("../fixtures/tone.m4a");
pub const CAF_FIXTURE: &[u8] = include_bytes!("../fixtures/tone.caf");

pub fn generate_tone(seconds: f32, frequency: f32, sample_rate: u32) -> Vec<f32> {
    (0..(seconds * sample_rate as f32) as u32)
        .map(|index| (index % sample_rate) as f32 / sample_rate as f32)
        .map(|time| 0.25 * (TAU * frequency * time).sin())
        .collect()
}

pub fn generate_silence(seconds: f32) -> Vec<f32> {
    vec![0.0; (seconds * SAMPLE_RATE as f32) as usize]
}

/// Uniform white noise with an RMS level of `level_dbfs`.
pub fn generate_noise(seconds: f32, level_dbfs: f32) -> Vec<f32> {
    let amplitude = 3f32.sqrt() * 10f32.powf(level_dbfs / 20.0);
    let mut rng = StdRng::seed_from_u64(1);
    let mut samples = generate_silence(seconds);
    samples.fill_with(|| rng.random_range(-amplitude..amplitude));
    samples
}

/// A 24 s tone for each of `frequencies`, separated by 1 s pauses. Each becomes one chunk.
pub fn generate_utterances(frequencies: &[f32]) -> Vec<f32> {
    let tones = frequencies
        .iter()
        .map(|frequency| generate_tone(24.0, *frequency, SAMPLE_RATE));
    tones.collect::<Vec<_>>().join(&generate_silence(1.0)[..])
}

pub fn encode_wav(interleaved_samples: &[f32], sample_rate: u32, channels: u16) -> Vec<u8> {
    let spec = WavSpec {
        channels,
        sample_rate,
        bits_per_sample: 32,
        sample_format: SampleFormat::Float,
    };
    let mut wav = Cursor::new(Vec::new());
    let mut writer = WavWriter::new(&mut wav, spec).unwrap();
    for sample in interleaved_samples {
        writer.write_sample(*sample).unwrap();
    }
    writer.finalize().unwrap();
    wav.into_inner()
}

pub async fn decode_bytes(bytes: &[u8]) -> Result<DecodedAudio, DecodeError> {
    let upload = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&upload, bytes).unwrap();
    decode_audio(upload.path(), MAX_DURATION).await
}

pub async fn decode_samples(samples: &[f32]) -> Result<DecodedAudio, DecodeError> {
    decode_bytes(&encode_wav(samples, SAMPLE_RATE, 1)).await
}
