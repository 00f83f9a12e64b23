//! Selects the best sentence of each section of the period, then the best of the remainder.

use std::collections::HashSet;

use super::scoring::Scorer;
use super::sentences::Sentence;
use crate::Level;
use crate::lexicon::Lexicon;

/// Sentences with fewer terms ("Anyway.") are used only for a source that has no others.
const MIN_TERM_COUNT: usize = 2;
const MIN_SENTENCE_COUNT: usize = 2;
const SELECTED_SHARE: f32 = 0.35;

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
    let target_count = ((sentences.len() as f32 * SELECTED_SHARE).ceil() as usize)
        .max(sources.len().max(MIN_SENTENCE_COUNT))
        .min(limits.sentence_count);
    let mut candidates = assign_sections(&sources, limits.section_count.min(target_count));

    let mut selected_indices = Vec::new();
    let mut covered_sections = HashSet::new();
    while selected_indices.len() < target_count {
        let ranks = candidates.iter().map(|candidate| {
            let is_uncovered = !covered_sections.contains(&candidate.section_index);
            (
                is_uncovered,
                scorer.score_sentence(candidate.sentence_index),
                candidate,
            )
        });
        let best =
            ranks.max_by(|left, right| left.0.cmp(&right.0).then(left.1.total_cmp(&right.1)));
        let Some((_, _, best)) = best else { break };

        let best_index = best.sentence_index;
        selected_indices.push(best_index);
        covered_sections.insert(best.section_index);
        scorer.mark_covered(best_index);
        candidates.retain(|candidate| !scorer.is_repeat(candidate.sentence_index, best_index));
    }
    selected_indices.sort_unstable();
    selected_indices
        .into_iter()
        .map(|index| &sentences[index])
        .collect()
}

/// Returns the indices of the eligible sentences of each source.
fn group_by_source(sentences: &[Sentence], scorer: &Scorer) -> Vec<Vec<usize>> {
    let indices: Vec<usize> = (0..sentences.len()).collect();
    indices
        .chunk_by(|left, right| sentences[*left].source_index == sentences[*right].source_index)
        .map(|source| {
            let mut eligible = source.to_vec();
            eligible.retain(|index| scorer.count_terms(*index) >= MIN_TERM_COUNT);
            if eligible.is_empty() {
                source.to_vec()
            } else {
                eligible
            }
        })
        .collect()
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
            });
        }
    }
    candidates
}
