mod support;

use std::time::Duration;

use hushleaf_speech::{DecodeError, decode_audio};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use support::audio::*;

/// Real speech at 16 kHz, from Debian's `pocketsphinx-testdata` package.
const SPEECH_PATH: &str = "/usr/share/pocketsphinx/test/data/goforward.raw";

/// The AAC encoder adds up to two frames of priming and padding.
const DURATION_TOLERANCE_SECONDS: f64 = 0.1;

async fn assert_duration(bytes: &[u8], expected_seconds: f64) {
    let seconds = decode_bytes(bytes).await.unwrap().duration().as_secs_f64();
    assert!(
        (seconds - expected_seconds).abs() < DURATION_TOLERANCE_SECONDS,
        "seconds={seconds} differs from expected_seconds={expected_seconds}"
    );
}

async fn assert_unreadable(bytes: &[u8]) {
    let result = decode_bytes(bytes).await;
    assert!(matches!(result, Err(DecodeError::Unreadable)), "{result:?}");
}

async fn assert_no_speech(samples: &[f32]) {
    let result = decode_samples(samples).await;
    assert!(matches!(result, Err(DecodeError::NoSpeech)), "{result:?}");
}

fn read_speech(peak_dbfs: f32) -> Vec<f32> {
    let bytes = std::fs::read(SPEECH_PATH).expect("pocketsphinx-testdata must be installed");
    let pairs = bytes.as_chunks().0.iter();
    let samples: Vec<f32> = pairs.map(|pair| i16::from_le_bytes(*pair).into()).collect();
    let peak = samples
        .iter()
        .map(|sample| sample.abs())
        .fold(0.0, f32::max);
    let gain = 10f32.powf(peak_dbfs / 20.0) / peak;
    samples.iter().map(|sample| sample * gain).collect()
}

fn generate_wav(seconds: f32) -> Vec<u8> {
    encode_wav(&generate_tone(seconds, 200.0, SAMPLE_RATE), SAMPLE_RATE, 1)
}

#[tokio::test]
async fn measures_adts() {
    assert_duration(ADTS_FIXTURE, 2.0).await;
}

#[tokio::test]
async fn measures_stereo_m4a() {
    assert_duration(M4A_FIXTURE, 2.0).await;
}

#[tokio::test]
async fn measures_caf() {
    assert_duration(CAF_FIXTURE, 2.0).await;
}

#[tokio::test]
async fn counts_frames_when_the_wav_header_overstates_the_duration() {
    let wav = generate_wav(10.0);
    assert_duration(&wav[..wav.len() * 3 / 10 + 1], 3.0).await;
}

#[tokio::test]
async fn keeps_the_complete_frames_of_adts_cut_inside_a_frame() {
    let bytes = [ADTS_FIXTURE, &ADTS_FIXTURE[..20]].concat();
    assert_duration(&bytes, 2.0).await;
}

#[tokio::test]
async fn continues_after_a_corrupt_adts_frame() {
    let mut bytes = ADTS_FIXTURE.to_vec();
    bytes[4000..4100].fill(0xFF);
    assert!(decode_bytes(&bytes).await.unwrap().duration() > Duration::from_millis(1500));
}

#[tokio::test]
async fn accepts_a_recording_of_exactly_the_maximum_duration() {
    let upload = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&upload, generate_wav(3.0)).unwrap();
    let audio = decode_audio(upload.path(), Duration::from_secs(3)).await;
    assert_eq!(audio.unwrap().duration(), Duration::from_secs(3));
}

#[tokio::test]
async fn stops_decoding_just_past_the_maximum_duration() {
    let upload = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&upload, ADTS_FIXTURE.repeat(100)).unwrap();
    let result = decode_audio(upload.path(), Duration::from_secs(5)).await;
    assert!(matches!(
        result,
        Err(DecodeError::TooLong { decoded_duration }) if decoded_duration.as_secs() == 5
    ));
}

#[tokio::test]
async fn creates_no_named_file() {
    let directory = tempfile::tempdir().unwrap();
    let path = directory.path().join("upload");
    std::fs::write(&path, ADTS_FIXTURE).unwrap();
    let _audio = decode_audio(&path, MAX_DURATION).await.unwrap();
    assert_eq!(std::fs::read_dir(&directory).unwrap().count(), 1);
}

#[tokio::test]
async fn reports_a_missing_file_as_an_io_error() {
    let directory = tempfile::tempdir().unwrap();
    let result = decode_audio(&directory.path().join("missing"), MAX_DURATION).await;
    assert!(matches!(result, Err(DecodeError::Io(_))));
}

#[tokio::test]
async fn rejects_an_empty_file() {
    assert_unreadable(&[]).await;
}

#[tokio::test]
async fn rejects_files_that_hold_only_a_header() {
    assert_unreadable(&generate_wav(0.0)).await;
    assert_unreadable(&ADTS_FIXTURE[..7]).await;
    assert_unreadable(&CAF_FIXTURE[..92]).await;
}

#[tokio::test]
async fn rejects_m4a_without_its_index() {
    assert_unreadable(&M4A_FIXTURE[..M4A_FIXTURE.len() / 2]).await;
}

#[tokio::test]
async fn rejects_text() {
    assert_unreadable("This is not audio.\n".repeat(500).as_bytes()).await;
}

#[tokio::test]
async fn rejects_random_bytes_after_an_adts_header() {
    let mut rng = StdRng::seed_from_u64(2);
    for _ in 0..20 {
        let mut bytes = vec![0; 200_000];
        rng.fill(bytes.as_mut_slice());
        bytes[..7].copy_from_slice(&ADTS_FIXTURE[..7]);
        assert_unreadable(&bytes).await;
    }
}

#[tokio::test]
async fn rejects_an_implausible_sample_rate() {
    assert_unreadable(&encode_wav(&[0.5; 100], 1, 1)).await;
}

#[tokio::test]
async fn rejects_a_caf_header_that_declares_huge_packets() {
    const FRAMES_PER_PACKET_OFFSET: usize = 40;
    let mut bytes = CAF_FIXTURE.to_vec();
    bytes[FRAMES_PER_PACKET_OFFSET..][..4].fill(0xFF);
    assert_unreadable(&bytes).await;
}

#[tokio::test]
async fn rejects_a_wav_header_that_overflows_the_demuxer() {
    const CHANNEL_COUNT_OFFSET: usize = 22;
    const PCM_FORMAT_TAG: [u8; 2] = [1, 0];
    let mut bytes = generate_wav(0.5);
    bytes[CHANNEL_COUNT_OFFSET - 2..][..2].copy_from_slice(&PCM_FORMAT_TAG);
    bytes[CHANNEL_COUNT_OFFSET..][..2].fill(0xFF);
    assert_unreadable(&bytes).await;
}

#[tokio::test]
async fn never_reports_a_corrupt_header_as_an_io_error() {
    let mut rng = StdRng::seed_from_u64(3);
    for fixture in [ADTS_FIXTURE, M4A_FIXTURE, CAF_FIXTURE, &generate_wav(0.5)] {
        for _ in 0..100 {
            let mut bytes = fixture.to_vec();
            // M4A keeps its index at the end of the file.
            bytes[rng.random_range(0..80)] = rng.random();
            bytes[fixture.len() - rng.random_range(1..900)] = rng.random();
            let result = decode_bytes(&bytes).await;
            assert!(!matches!(result, Err(DecodeError::Io(_))), "{result:?}");
        }
    }
}

#[tokio::test]
async fn finds_no_speech_in_digital_silence() {
    assert_no_speech(&generate_silence(5.0)).await;
}

#[tokio::test]
async fn finds_no_speech_in_steady_room_noise() {
    assert_no_speech(&generate_noise(5.0, -45.0)).await;
}

#[tokio::test]
async fn finds_no_speech_in_room_noise_after_a_muted_start() {
    assert_no_speech(&[generate_silence(1.0), generate_noise(4.0, -45.0)].concat()).await;
}

#[tokio::test]
async fn finds_no_speech_in_recorded_room_tone() {
    let samples_before_speech = &read_speech(-14.0)[..SAMPLE_RATE as usize * 2 / 5];
    assert_no_speech(&samples_before_speech.repeat(12)).await;
}

#[tokio::test]
async fn finds_no_speech_in_a_dc_offset() {
    assert_no_speech(&[0.2; 80_000]).await;
}

#[tokio::test]
async fn finds_no_speech_in_isolated_clicks() {
    let click = [generate_noise(0.03, -15.0), generate_noise(1.0, -65.0)].concat();
    assert_no_speech(&click.repeat(5)).await;
}

#[tokio::test]
async fn finds_very_quiet_speech() {
    decode_samples(&read_speech(-45.0)).await.unwrap();
}

#[tokio::test]
async fn finds_one_quiet_phrase_in_a_minute_of_room_noise() {
    let mut samples = generate_noise(60.0, -50.0);
    for (sample, speech) in samples[600_000..].iter_mut().zip(read_speech(-30.0)) {
        *sample += speech;
    }
    decode_samples(&samples).await.unwrap();
}
