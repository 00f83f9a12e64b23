//! Divides texts into batches that fit an engine's context.
//!
//! The engine's tokenizer is unknown, so costs are deliberately high estimates for each script.

use crate::language::Script;

/// Costs are in tenths of a token.
const COST_PER_TOKEN: usize = 10;
/// The quotation marks and comma around each element of the JSON array.
const TEXT_OVERHEAD_COST: usize = 2 * COST_PER_TOKEN;

fn estimate_character_cost(character: char) -> usize {
    match Script::of_character(character) {
        Some(Script::Latin) if character.is_ascii() => 4,
        Some(Script::Latin) => 10,
        Some(Script::Cyrillic) => 7,
        Some(Script::Thai) => 11,
        Some(Script::Han) => 16,
        None if character == ' ' => 2,
        None if character == '\n' => 2 * COST_PER_TOKEN,
        // These are sent as `\uXXXX`.
        None if character == '<' || character.is_control() => 6 * COST_PER_TOKEN,
        // A byte-level tokenizer needs at most one token for each byte.
        None => character.len_utf8() * COST_PER_TOKEN,
    }
}

fn estimate_cost(text: &str) -> usize {
    TEXT_OVERHEAD_COST + text.chars().map(estimate_character_cost).sum::<usize>()
}

pub fn estimate_tokens(texts: &[String]) -> usize {
    let cost: usize = texts.iter().map(|text| estimate_cost(text)).sum();
    cost.div_ceil(COST_PER_TOKEN)
}

/// Packs `texts`, in order and without dropping any character, into batches of `max_tokens`.
pub fn split_into_batches(texts: &[String], max_tokens: usize) -> Vec<Vec<String>> {
    let max_cost = max_tokens * COST_PER_TOKEN;
    let mut batches = Vec::new();
    let mut batch = Vec::new();
    let mut batch_cost = 0;
    for piece in texts.iter().flat_map(|text| split_text(text, max_cost)) {
        let cost = estimate_cost(piece);
        if batch_cost + cost > max_cost {
            batches.push(std::mem::take(&mut batch));
            batch_cost = 0;
        }
        batch.push(piece.to_owned());
        batch_cost += cost;
    }
    batches.push(batch);
    batches
}

fn split_text(mut text: &str, max_cost: usize) -> Vec<&str> {
    let mut pieces = Vec::new();
    while let Some(overflow_offset) = find_overflow(text, max_cost) {
        let (piece, rest) = text.split_at(find_cut_offset(&text[..overflow_offset]));
        pieces.push(piece);
        text = rest;
    }
    pieces.push(text);
    pieces
}

/// Returns the byte offset of the first character that takes `text` past `max_cost`.
fn find_overflow(text: &str, max_cost: usize) -> Option<usize> {
    let mut cost = TEXT_OVERHEAD_COST;
    text.char_indices().find_map(|(offset, character)| {
        cost += estimate_character_cost(character);
        (cost > max_cost).then_some(offset)
    })
}

/// Prefers the last sentence end in the second half of `text`, then the last space there.
fn find_cut_offset(text: &str) -> usize {
    let find_after = |separators: &[char]| {
        let (offset, separator) = text.rmatch_indices(separators).next()?;
        (offset > text.len() / 2).then_some(offset + separator.len())
    };
    find_after(&['\n', '.', '!', '?', '。', '！', '？'])
        .or_else(|| find_after(&[' ', '，']))
        .unwrap_or(text.len())
}
