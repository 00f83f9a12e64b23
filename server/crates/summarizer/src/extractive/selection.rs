//! Selects the best sentence of each section of the period, then the best of the remainder.
//! At each step, a sentence with a recurring theme that is still missing takes precedence.

use std::collections::HashSet;

use super::scoring::Scorer;
use super::sentences::Sentence;
use crate::Level;
use crate::lexicon::Lexicon;

/// Sentences with fewer terms ("Quiet day.") are used only for a source that has no others.
const MIN_TERM_COUNT: usize = 2;
const MIN_SENTENCE_COUNT: usize = 2;
const SELECTED_SHARE: f32 = 0.35;
/// Applied to a sentence's score once for each sentence already selected from its section.
const COVERED_SECTION_FACTOR: f32 = 0.7;
/// The share of word pairs in common from which two sentences say the same thing.
const REPEAT_SHARE: f32 = 0.7;
const PARTIAL_REPEAT_FACTOR: f32 = 0.3;
const PHRASE_WORD_COUNT: usize = 3;

struct Limits {
    sentence_count: usize,
    section_count: usize,
}

fn get_limits(level: Level) -> Limits {
    let (sentence_count, section_count) = match level {
        Level::Daily => (5, 4),
        Level::Weekly => (10, 7),
        Level::Monthly => (14, 10),
    };
    Limits {
        sentence_count,
        section_count,
    }
}

struct Candidate {
    sentence_index: usize,
    section_index: usize,
    /// Whether it may contain a spoken sentence that is already selected.
    is_partial_repeat: bool,
}

/// Returns at least one of `sentences`, in their original order.
pub fn select_sentences<'a>(
    level: Level,
    sentences: &'a [Sentence<'a>],
    lexicon: &Lexicon,
) -> Vec<&'a Sentence<'a>> {
    let mut scorer = Scorer::new(sentences, lexicon);
    let sources = group_by_source(sentences, &scorer);
    let limits = get_limits(level);
    // Sources that are already summaries are short, so their number also sets the length.
    let target_count = ((sentences.len() as f32 * SELECTED_SHARE).round() as usize)
        .max(sources.len() * 4 / 3)
        .clamp(MIN_SENTENCE_COUNT, limits.sentence_count);
    let section_count = sources
        .len()
        .max(target_count.div_ceil(2))
        .min(limits.section_count);
    let mut candidates = assign_sections(&sources, section_count);

    let mut selected_indices = Vec::new();
    let mut selected_counts = vec![0; section_count];
    while selected_indices.len() < target_count {
        // An uncovered section ranks first, then a missing theme, then the score.
        let ranks = candidates.iter().map(|candidate| {
            let selected_count = selected_counts[candidate.section_index];
            let mut score = scorer.score_sentence(candidate.sentence_index)
                * COVERED_SECTION_FACTOR.powi(selected_count);
            if candidate.is_partial_repeat {
                score *= PARTIAL_REPEAT_FACTOR;
            }
            let has_theme = scorer.has_uncovered_theme(candidate.sentence_index);
            ((selected_count == 0, has_theme), score, candidate)
        });
        let best =
            ranks.max_by(|left, right| left.0.cmp(&right.0).then(left.1.total_cmp(&right.1)));
        let Some((_, _, best)) = best else { break };

        let best_index = best.sentence_index;
        selected_indices.push(best_index);
        selected_counts[best.section_index] += 1;
        scorer.mark_covered(best_index);
        remove_repeats(&mut candidates, sentences, &sentences[best_index]);
        mark_partial_repeats(&mut candidates, sentences, &sentences[best_index]);
    }
    selected_indices.sort_unstable();
    selected_indices
        .into_iter()
        .map(|index| &sentences[index])
        .collect()
}

/// Removes `selected` and the candidates that mostly contain it or are mostly contained in it.
fn remove_repeats(candidates: &mut Vec<Candidate>, sentences: &[Sentence], selected: &Sentence) {
    let selected_pairs: HashSet<&[String]> = selected.words.windows(2).collect();
    candidates.retain(|candidate| {
        let words = &sentences[candidate.sentence_index].words;
        let pair_count = words.windows(2).len().min(selected_pairs.len());
        if pair_count < 2 {
            return *words != selected.words;
        }
        let shared_pairs = words
            .windows(2)
            .filter(|pair| selected_pairs.contains(pair));
        (shared_pairs.count() as f32) < pair_count as f32 * REPEAT_SHARE
    });
}

/// Two pieces of run-ons that share a phrase may share a whole spoken sentence.
fn mark_partial_repeats(candidates: &mut [Candidate], sentences: &[Sentence], selected: &Sentence) {
    if !selected.is_run_on_piece {
        return;
    }
    let phrases: HashSet<&[String]> = selected.words.windows(PHRASE_WORD_COUNT).collect();
    for candidate in candidates {
        let sentence = &sentences[candidate.sentence_index];
        candidate.is_partial_repeat |= sentence.is_run_on_piece
            && sentence
                .words
                .windows(PHRASE_WORD_COUNT)
                .any(|phrase| phrases.contains(phrase));
    }
}

/// Returns the indices of the eligible sentences of each source that has any.
fn group_by_source(sentences: &[Sentence], scorer: &Scorer) -> Vec<Vec<usize>> {
    let indices: Vec<usize> = (0..sentences.len()).collect();
    filter_by_term_count(&indices, 1, scorer)
        .chunk_by(|left, right| sentences[*left].source_index == sentences[*right].source_index)
        .map(|source| filter_by_term_count(source, MIN_TERM_COUNT, scorer))
        .collect()
}

/// Keeps the sentences with at least `min_count` terms, or all of them if none has that many.
fn filter_by_term_count(indices: &[usize], min_count: usize, scorer: &Scorer) -> Vec<usize> {
    let mut filtered = indices.to_vec();
    filtered.retain(|index| scorer.count_terms(*index) >= min_count);
    if filtered.is_empty() {
        indices.to_vec()
    } else {
        filtered
    }
}

/// Divides the period into at most `section_count` consecutive sections.
///
/// Sections follow sources, not text length, so a long first entry cannot crowd out short later
/// ones. The last source never shares a section, so the end of the period is always present.
fn assign_sections(sources: &[Vec<usize>], section_count: usize) -> Vec<Candidate> {
    let sections_per_source = section_count / sources.len().max(1);
    let mut candidates = Vec::new();
    for (source_index, source) in sources.iter().enumerate() {
        for (position, sentence_index) in source.iter().enumerate() {
            let section_index = if sections_per_source > 0 {
                source_index * sections_per_source + position * sections_per_source / source.len()
            } else {
                source_index * (section_count - 1) / (sources.len() - 1)
            };
            candidates.push(Candidate {
                sentence_index: *sentence_index,
                section_index,
                is_partial_repeat: false,
            });
        }
    }
    candidates
}
