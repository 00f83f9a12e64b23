use std::ops::Range;

use icu_segmenter::{WordSegmenter, WordSegmenterBorrowed};

use crate::lexicon::normalize_word;

/// The segmenter is quadratic in the length of a Thai or Chinese run, so it gets short blocks.
const BLOCK_BYTES: usize = 512;

pub struct Word {
    /// Byte range in the text that was split.
    pub range: Range<usize>,
    pub normalized: String,
}

fn create_segmenter() -> WordSegmenterBorrowed<'static> {
    WordSegmenter::new_dictionary(Default::default())
}

/// Returns the word boundaries within the first `max_bytes` of `text`, starting with 0.
fn find_boundaries(text: &str, max_bytes: usize) -> Vec<usize> {
    let block = &text[..text.floor_char_boundary(max_bytes)];
    let mut boundaries: Vec<usize> = create_segmenter().segment_str(block).collect();
    // The end of a partial block may be inside a word. It stays only if that word fills the block.
    if block.len() < text.len() && boundaries.len() > 2 {
        boundaries.pop();
    }
    boundaries
}

/// Returns the longest prefix of `text` that has at most `max_bytes` and ends between words.
pub fn truncate_at_word(text: &str, max_bytes: usize) -> &str {
    &text[..find_boundaries(text, max_bytes).pop().unwrap_or(0)]
}

pub fn split_words(text: &str) -> Vec<Word> {
    let mut words = Vec::new();
    let mut offset = 0;
    while offset < text.len() {
        let block_start = offset;
        for boundary in find_boundaries(&text[block_start..], BLOCK_BYTES) {
            let range = offset..block_start + boundary;
            offset = range.end;
            let segment = &text[range.clone()];
            if segment.contains(char::is_alphanumeric) {
                let normalized = normalize_word(segment);
                words.push(Word { range, normalized });
            }
        }
    }
    words
}
