use icu_segmenter::SentenceSegmenter;

use super::run_on::split_run_on;
use super::words::split_words;
use crate::language::Script;
use crate::lexicon::Lexicon;

const MAX_PUNCTUATED_WORD_COUNT: usize = 45;
const MAX_UNPUNCTUATED_WORD_COUNT: usize = 20;

/// Abbreviations that precede a name, where Unicode's rules see the end of a sentence.
const ABBREVIATIONS: [&str; 17] = [
    "dr", "dra", "m", "mlle", "mme", "mr", "mrs", "ms", "prof", "sr", "sra", "st", "vs", "вул",
    "г", "м", "ул",
];

pub struct Sentence<'a> {
    pub source_index: usize,
    pub text: &'a str,
    /// Normalized words.
    pub words: Vec<String>,
    /// A piece of a run-on may hold several spoken sentences.
    pub is_run_on_piece: bool,
}

/// Splits `texts` into sentences, in order. No sentence spans a line break.
pub fn split_texts<'a>(texts: &'a [String], lexicon: &Lexicon) -> Vec<Sentence<'a>> {
    let mut sentences = Vec::new();
    for (source_index, source) in texts.iter().enumerate() {
        for text in source.lines().flat_map(split_at_punctuation) {
            let words = split_words(text);
            let max_word_count = if has_terminator(text) {
                MAX_PUNCTUATED_WORD_COUNT
            } else {
                MAX_UNPUNCTUATED_WORD_COUNT
            };
            let is_run_on_piece = words.len() > max_word_count;
            let pieces = if is_run_on_piece {
                split_run_on(text, &words, lexicon)
            } else {
                vec![(text, words.as_slice())]
            };
            sentences.extend(pieces.into_iter().map(|(text, words)| Sentence {
                source_index,
                text,
                words: words.iter().map(|word| word.normalized.clone()).collect(),
                is_run_on_piece,
            }));
        }
    }
    sentences
}

/// Whether `text` ends with terminal punctuation, possibly inside quotation marks or brackets.
pub fn has_terminator(text: &str) -> bool {
    text.trim_end_matches(|character: char| {
        character.is_whitespace() || "\"'”’»)）」』".contains(character)
    })
    .ends_with(['.', '!', '?', '…', '。', '！', '？'])
}

fn split_at_punctuation(line: &str) -> Vec<&str> {
    let mut sentences = Vec::new();
    let mut start = 0;
    for end in SentenceSegmenter::new(Default::default()).segment_str(line) {
        // French puts a space before a closing quotation mark.
        let is_false_boundary =
            ends_with_abbreviation(&line[start..end]) || line[end..].starts_with('»');
        if end == line.len() || !is_false_boundary {
            sentences.push(line[start..end].trim());
            start = end;
        }
    }
    sentences.retain(|sentence| !sentence.is_empty());
    sentences
}

fn ends_with_abbreviation(text: &str) -> bool {
    let Some(text) = text.trim_end().strip_suffix('.') else {
        return false;
    };
    let last_word = text.rsplit([' ', '.', '(']).next().unwrap_or(text);
    // Thai uses the period for abbreviations only.
    let is_thai = last_word.ends_with(|last| Script::of_character(last) == Some(Script::Thai));
    is_thai || ABBREVIATIONS.contains(&last_word.to_lowercase().as_str())
}
