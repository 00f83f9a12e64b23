//! Splits text without sentence punctuation, such as a raw transcript or any Thai text.
//!
//! Dynamic programming finds the cheapest split, where a piece costs more the further it is from
//! a typical sentence length, and a boundary costs less the more it resembles a sentence start.

use super::words::Word;
use crate::language::Script;
use crate::lexicon::Lexicon;

const MIN_WORD_COUNT: usize = 4;
const TYPICAL_WORD_COUNT: f32 = 14.0;
const MAX_WORD_COUNT: usize = 40;
/// The deviation from the typical length that costs 1.
const WORD_COUNT_TOLERANCE: f32 = 8.0;

const TERMINATOR_COST: f32 = -4.0;
const PAUSE_COST: f32 = -0.5;
const SENTENCE_OPENER_COST: f32 = -1.0;
const CLAUSE_OPENER_COST: f32 = 0.0;
const UNMARKED_COST: f32 = 5.0;
const CONNECTOR_COST: f32 = 10.0;

/// Returns the text and the words of each piece. Needs at least `MIN_WORD_COUNT` words.
pub fn split_run_on<'text, 'words>(
    text: &'text str,
    words: &'words [Word],
    lexicon: &Lexicon,
) -> Vec<(&'text str, &'words [Word])> {
    // For each prefix of `words`: the cost of its best split, and where its last piece starts.
    let mut best_splits = vec![(f32::INFINITY, 0); words.len() + 1];
    best_splits[0].0 = 0.0;
    for end in MIN_WORD_COUNT..=words.len() {
        let boundary_cost = match words.get(end) {
            Some(next) => score_boundary(text, &words[end - 1], next, lexicon),
            None => 0.0,
        };
        for start in end.saturating_sub(MAX_WORD_COUNT)..=end - MIN_WORD_COUNT {
            let deviation = ((end - start) as f32 - TYPICAL_WORD_COUNT) / WORD_COUNT_TOLERANCE;
            let cost = best_splits[start].0 + deviation.powi(2) + boundary_cost;
            if cost < best_splits[end].0 {
                best_splits[end] = (cost, start);
            }
        }
    }

    let mut pieces = Vec::new();
    let (mut end, mut end_offset) = (words.len(), text.len());
    while end > 0 {
        let start = best_splits[end].1;
        let start_offset = match start {
            0 => 0,
            _ => find_cut_offset(text, &words[start - 1], &words[start]),
        };
        pieces.push((text[start_offset..end_offset].trim(), &words[start..end]));
        (end, end_offset) = (start, start_offset);
    }
    pieces.reverse();
    pieces
}

/// Cuts at the last space between the words, so that an opening quotation mark stays with `next`.
fn find_cut_offset(text: &str, previous: &Word, next: &Word) -> usize {
    let gap = &text[previous.range.end..next.range.start];
    previous.range.end + gap.rfind(char::is_whitespace).unwrap_or(gap.len())
}

fn score_boundary(text: &str, previous: &Word, next: &Word, lexicon: &Lexicon) -> f32 {
    let gap = &text[previous.range.end..next.range.start];
    if gap.contains(". ") && !is_unspaced(previous) {
        return TERMINATOR_COST;
    }
    // In Thai and Chinese, a space is itself a pause.
    let is_pause = gap.contains([',', ';', '，', '；'])
        || (gap.contains(' ') && is_unspaced(previous) && is_unspaced(next));
    let opener_cost = if lexicon.is_sentence_opener(&next.normalized) {
        SENTENCE_OPENER_COST
    } else if lexicon.is_clause_opener(&next.normalized) {
        CLAUSE_OPENER_COST
    } else {
        UNMARKED_COST
    };
    if is_pause {
        PAUSE_COST + opener_cost.min(1.0)
    } else if gap == "-" || lexicon.is_connector(&previous.normalized) {
        CONNECTOR_COST
    } else if is_unspaced(previous) {
        opener_cost + UNMARKED_COST / 2.0
    } else {
        opener_cost
    }
}

fn is_unspaced(word: &Word) -> bool {
    Script::of_word(&word.normalized).is_some_and(|script| !script.has_word_spaces())
}
