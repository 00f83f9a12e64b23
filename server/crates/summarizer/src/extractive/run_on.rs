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

const MAX_MARKER_COUNT: usize = MIN_WORD_COUNT - 1;

// Boundary costs, from the strongest evidence of a sentence start to the strongest against one.
const PERIOD_COST: f32 = -4.0;
const PHRASE_SPACE_COST: f32 = -2.0;
const SENTENCE_OPENER_COST: f32 = -1.0;
const CLAUSE_OPENER_COST: f32 = 0.0;
const WEAK_EVIDENCE_COST: f32 = 2.5;
const NO_EVIDENCE_COST: f32 = 6.0;
const CONNECTOR_COST: f32 = 10.0;
/// Added to the cost of an opener that follows a comma.
const COMMA_BONUS: f32 = -2.0;

/// Returns the text of each piece, without leading discourse markers, and all of its words.
/// `words` must number at least `MIN_WORD_COUNT`.
pub fn split_run_on<'text, 'words>(
    text: &'text str,
    words: &'words [Word],
    lexicon: &Lexicon,
) -> Vec<(&'text str, &'words [Word])> {
    // For each prefix of `words`: the cost of its best split, and where its last piece starts.
    let mut best_splits = vec![(f32::INFINITY, 0); words.len() + 1];
    best_splits[0].0 = 0.0;
    for end in MIN_WORD_COUNT..=words.len() {
        let boundary_cost = if end < words.len() {
            score_boundary(text, &words[end - 1], &words[end..], lexicon)
        } else {
            0.0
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
        let start_offset = find_cut_offset(text, words, start);
        let text_start = start + count_markers(&words[start..end], lexicon);
        let piece = &text[find_cut_offset(text, words, text_start)..end_offset];
        pieces.push((piece.trim(), &words[start..end]));
        (end, end_offset) = (start, start_offset);
    }
    pieces.reverse();
    pieces
}

/// Cuts at the last space before `words[index]`, so that it keeps an opening quotation mark.
fn find_cut_offset(text: &str, words: &[Word], index: usize) -> usize {
    if index == 0 {
        return 0;
    }
    let gap_start = words[index - 1].range.end;
    let gap = &text[gap_start..words[index].range.start];
    gap_start + gap.rfind(char::is_whitespace).unwrap_or(gap.len())
}

fn count_markers(words: &[Word], lexicon: &Lexicon) -> usize {
    let is_marker = |word: &&Word| lexicon.is_discourse_marker(&word.normalized);
    words
        .iter()
        .take(MAX_MARKER_COUNT)
        .take_while(is_marker)
        .count()
}

fn score_boundary(text: &str, previous: &Word, following: &[Word], lexicon: &Lexicon) -> f32 {
    let next = &following[0];
    let gap = &text[previous.range.end..next.range.start];
    let is_phrase_space = gap == " " && is_unspaced(previous) && is_unspaced(next);
    let opener_cost = score_opener(following, lexicon);
    if gap.contains(". ") && !is_unspaced(previous) {
        // Unicode's rules see no sentence boundary before a lowercase letter.
        PERIOD_COST
    } else if is_phrase_space && !lexicon.is_back_reference(&next.normalized) {
        PHRASE_SPACE_COST
    } else if is_phrase_space || gap.contains([',', ';', '，', '；']) {
        opener_cost.min(WEAK_EVIDENCE_COST) + COMMA_BONUS
    } else if gap == "-" || lexicon.is_connector(&previous.normalized) {
        CONNECTOR_COST
    } else {
        opener_cost
    }
}

/// Looks past discourse markers: "and I left" starts a sentence, "and left" rarely does.
fn score_opener(words: &[Word], lexicon: &Lexicon) -> f32 {
    let marker_count = count_markers(words, lexicon);
    let mut leading_words = words.iter().take(marker_count + 1);
    let first_unmarked = words.get(marker_count);
    if leading_words.any(|word| lexicon.is_sentence_opener(&word.normalized)) {
        SENTENCE_OPENER_COST
    } else if first_unmarked.is_some_and(|word| lexicon.is_clause_opener(&word.normalized)) {
        CLAUSE_OPENER_COST
    } else if marker_count > 0 {
        WEAK_EVIDENCE_COST
    } else {
        NO_EVIDENCE_COST
    }
}

fn is_unspaced(word: &Word) -> bool {
    Script::of_word(&word.normalized).is_some_and(|script| !script.has_word_spaces())
}
