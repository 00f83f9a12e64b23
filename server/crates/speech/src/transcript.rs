//! Cleans the engine's response for each chunk and merges the results.

use std::collections::BTreeMap;

use serde::Deserialize;

use crate::language::normalize_language;

// Whisper's own thresholds for treating a segment as silence.
const NO_SPEECH_PROBABILITY_THRESHOLD: f64 = 0.6;
const LOG_PROBABILITY_THRESHOLD: f64 = -1.0;

#[derive(Debug, PartialEq)]
pub struct Transcript {
    pub text: String,
    /// ISO 639-1 code, if the engine or the caller named a language.
    pub language: Option<String>,
}

/// The `verbose_json` response format.
#[derive(Deserialize)]
pub struct TranscriptionBody {
    text: String,
    language: Option<String>,
    segments: Option<Vec<Segment>>,
}

#[derive(Deserialize)]
struct Segment {
    text: String,
    no_speech_prob: Option<f64>,
    avg_logprob: Option<f64>,
}

impl Segment {
    fn is_speech(&self) -> bool {
        let is_hallucination = self
            .no_speech_prob
            .is_some_and(|value| value > NO_SPEECH_PROBABILITY_THRESHOLD)
            && self
                .avg_logprob
                .is_some_and(|value| value < LOG_PROBABILITY_THRESHOLD);
        !is_hallucination && !is_annotation(&self.text)
    }
}

/// Whisper describes other sounds in square brackets, such as `[BLANK_AUDIO]`.
fn is_annotation(text: &str) -> bool {
    text.trim()
        .strip_prefix('[')
        .and_then(|text| text.strip_suffix(']'))
        .is_some_and(|label| !label.contains(']'))
}

impl TranscriptionBody {
    pub fn into_transcript(self, is_whisper_cpp: bool) -> Transcript {
        let segments = self.segments.unwrap_or_default();
        let speech_texts: Vec<&str> = segments
            .iter()
            .filter(|segment| segment.is_speech())
            .map(|segment| segment.text.as_str())
            .collect();
        let text = if is_whisper_cpp && !segments.is_empty() {
            // whisper.cpp wraps segments inside words, and its `text` has a line break at each
            // wrap. The segments carry their own spacing.
            speech_texts.concat()
        } else if speech_texts.len() < segments.len() {
            join_texts(speech_texts)
        } else {
            self.text
        };
        let language = self.language.as_deref().and_then(normalize_language);
        Transcript {
            text: join_texts(text.lines()),
            language: language.map(String::from),
        }
    }
}

/// Joins `transcripts` in order. The language is the one with the most text.
pub fn merge_transcripts(transcripts: &[Transcript]) -> Transcript {
    let mut character_counts = BTreeMap::new();
    for transcript in transcripts {
        if let Some(language) = &transcript.language {
            *character_counts.entry(language).or_insert(0) += transcript.text.chars().count();
        }
    }
    let dominant_language = character_counts.into_iter().max_by_key(|(_, count)| *count);
    Transcript {
        text: join_texts(transcripts.iter().map(|part| part.text.as_str())),
        language: dominant_language.map(|(language, _)| language.clone()),
    }
}

fn join_texts<'a>(texts: impl IntoIterator<Item = &'a str>) -> String {
    let mut joined = String::new();
    for text in texts.into_iter().map(str::trim) {
        let is_spaced = !joined.ends_with(is_unspaced) && !text.starts_with(is_unspaced);
        if is_spaced && !joined.is_empty() && !text.is_empty() {
            joined.push(' ');
        }
        joined.push_str(text);
    }
    joined
}

/// Han, kana and their punctuation. Thai is excluded because it marks a pause with a space.
fn is_unspaced(character: char) -> bool {
    matches!(
        character,
        '\u{3000}'..='\u{30FF}'
            | '\u{3400}'..='\u{9FFF}'
            | '\u{FF00}'..='\u{FFEF}'
            | '\u{20000}'..='\u{3FFFF}'
    )
}
