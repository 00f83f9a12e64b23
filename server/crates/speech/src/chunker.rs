//! Splits a stream of samples at pauses and keeps the chunks that contain speech.

use std::ops::Range;

use crate::ENGINE_SAMPLE_RATE;

const WINDOWS_PER_SECOND: usize = 50;
const WINDOW_SAMPLES: usize = ENGINE_SAMPLE_RATE as usize / WINDOWS_PER_SECOND;

/// Whisper processes 30 s at a time, and the size limits of every known engine are higher.
pub const MAX_CHUNK_SECONDS: usize = 30;
/// Where a full chunk may be cut. The upper bound keeps the final chunk at least 2 s long.
const CUT_WINDOWS: Range<usize> = 18 * WINDOWS_PER_SECOND..28 * WINDOWS_PER_SECOND;
/// 300 ms: longer than the closure of a stop consonant, so a cut does not fall inside a word.
const PAUSE_WINDOWS: usize = 15;

/// 100 ms: shorter than a stressed vowel, longer than a click.
const MIN_SPEECH_WINDOWS: usize = 5;
/// Below this level the input was muted, which says nothing about the noise floor.
const MUTED_LEVEL_DBFS: f32 = -90.0;
const SPEECH_MARGIN_DB: f32 = 8.0;
const MIN_SPEECH_THRESHOLD_DBFS: f32 = -62.0;
const MAX_SPEECH_THRESHOLD_DBFS: f32 = -40.0;

#[derive(Default)]
pub struct Chunker {
    partial_window: Vec<f32>,
    /// Signal power of each window of the chunk in progress.
    window_powers: Vec<f32>,
    chunk_start: usize,
    speech_chunks: Vec<Range<usize>>,
}

impl Chunker {
    pub fn push_samples(&mut self, samples: &[f32]) {
        self.partial_window.extend_from_slice(samples);
        let (windows, _) = self.partial_window.as_chunks::<WINDOW_SAMPLES>();
        self.window_powers.extend(windows.iter().map(measure_power));
        self.partial_window.drain(..windows.len() * WINDOW_SAMPLES);

        while self.window_powers.len() > MAX_CHUNK_SECONDS * WINDOWS_PER_SECOND {
            let window_count = find_pause(&self.window_powers);
            self.close_chunk(window_count, window_count * WINDOW_SAMPLES);
        }
    }

    /// Returns the sample ranges of the chunks that contain speech.
    pub fn finish(mut self) -> Vec<Range<usize>> {
        let window_count = self.window_powers.len();
        let sample_count = window_count * WINDOW_SAMPLES + self.partial_window.len();
        self.close_chunk(window_count, sample_count);
        self.speech_chunks
    }

    fn close_chunk(&mut self, window_count: usize, sample_count: usize) {
        let chunk_end = self.chunk_start + sample_count;
        if contains_speech(&self.window_powers[..window_count]) {
            self.speech_chunks.push(self.chunk_start..chunk_end);
        }
        self.window_powers.drain(..window_count);
        self.chunk_start = chunk_end;
    }
}

/// Returns the variance of `window`, so that a DC offset does not count as sound.
fn measure_power(window: &[f32; WINDOW_SAMPLES]) -> f32 {
    let mean = window.iter().sum::<f32>() / WINDOW_SAMPLES as f32;
    let squared_deviations = window.iter().map(|sample| (sample - mean).powi(2));
    squared_deviations.sum::<f32>() / WINDOW_SAMPLES as f32
}

/// Returns the window index at the middle of the quietest span within `CUT_WINDOWS`.
fn find_pause(window_powers: &[f32]) -> usize {
    let pause_offset = window_powers[CUT_WINDOWS]
        .windows(PAUSE_WINDOWS)
        .map(|span| span.iter().sum::<f32>())
        .enumerate()
        // Of equally quiet spans, the last gives the fewest chunks.
        .rev()
        .min_by(|(_, left), (_, right)| left.total_cmp(right))
        .map_or(0, |(offset, _)| offset);
    CUT_WINDOWS.start + pause_offset + PAUSE_WINDOWS / 2
}

/// Speech is a sustained level above the noise floor. The threshold follows the floor, so quiet
/// speech passes while steady room noise of the same level does not.
fn contains_speech(window_powers: &[f32]) -> bool {
    let levels_dbfs: Vec<f32> = window_powers
        .iter()
        .map(|power| 10.0 * power.log10())
        .collect();
    let mut unmuted_levels = levels_dbfs.clone();
    unmuted_levels.retain(|level| *level > MUTED_LEVEL_DBFS);
    unmuted_levels.sort_by(f32::total_cmp);
    let Some(noise_floor_dbfs) = unmuted_levels.get(unmuted_levels.len() / 10) else {
        return false;
    };
    let threshold_dbfs = (noise_floor_dbfs + SPEECH_MARGIN_DB)
        .clamp(MIN_SPEECH_THRESHOLD_DBFS, MAX_SPEECH_THRESHOLD_DBFS);
    levels_dbfs
        .windows(MIN_SPEECH_WINDOWS)
        .any(|span| span.iter().all(|level| *level > threshold_dbfs))
}
