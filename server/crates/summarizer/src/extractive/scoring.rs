//! Scores a sentence by the topics it mentions that the summary has not covered yet.

use std::cmp::Reverse;
use std::collections::{BTreeSet, HashMap};

use super::sentences::Sentence;
use crate::language::Script;
use crate::lexicon::Lexicon;

const THEME_COUNT: usize = 3;
/// Weight of a term that occurs once. Each doubling of the sources that mention it adds 1.
const BASE_WEIGHT: f32 = 0.2;
const REPETITION_WEIGHT: f32 = 0.3;
const SALIENT_WEIGHT: f32 = 1.25;
/// A single Han character is usually a fragment of a word that the dictionary lacks.
const SINGLE_CHARACTER_FACTOR: f32 = 0.3;
const COVERED_TERM_FACTOR: f32 = 0.4;
const BACK_REFERENCE_FACTOR: f32 = 0.5;
/// Writers tend to open an entry with what is on their mind.
const FIRST_SENTENCE_FACTOR: f32 = 1.5;
/// Shorter sentences are scored as if they had this length, so that fragments gain nothing.
const MIN_SCORED_WORD_COUNT: usize = 10;

#[derive(Default)]
struct TermCounts {
    sentence_count: usize,
    source_count: usize,
    last_source_index: Option<usize>,
}

impl TermCounts {
    fn compute_weight(&self, term: &str, lexicon: &Lexicon) -> f32 {
        let recurrence = (self.source_count as f32).log2();
        let repetition = REPETITION_WEIGHT * (self.sentence_count as f32).log2();
        let weight = BASE_WEIGHT + recurrence + repetition;
        if lexicon.is_salient(term) {
            weight + SALIENT_WEIGHT
        } else if term.chars().count() == 1 && Script::of_word(term) == Some(Script::Han) {
            weight * SINGLE_CHARACTER_FACTOR
        } else {
            weight
        }
    }
}

pub struct Scorer {
    /// For each sentence, the indices of its distinct terms in `term_weights`.
    sentence_terms: Vec<BTreeSet<usize>>,
    sentence_factors: Vec<f32>,
    term_weights: Vec<f32>,
    /// The terms that recur in the most sources and that no selected sentence mentions.
    uncovered_themes: Vec<usize>,
}

impl Scorer {
    pub fn new(sentences: &[Sentence], lexicon: &Lexicon) -> Self {
        let mut term_indices: HashMap<String, usize> = HashMap::new();
        let mut sentence_terms = Vec::new();
        for sentence in sentences {
            let terms = sentence
                .words
                .iter()
                .filter_map(|word| lexicon.find_term(word));
            let indices = terms.map(|term| {
                let next_index = term_indices.len();
                *term_indices.entry(term).or_insert(next_index)
            });
            sentence_terms.push(indices.collect::<BTreeSet<_>>());
        }

        let mut term_counts = Vec::new();
        term_counts.resize_with(term_indices.len(), TermCounts::default);
        for (sentence, terms) in sentences.iter().zip(&sentence_terms) {
            for term_index in terms {
                let counts = &mut term_counts[*term_index];
                counts.sentence_count += 1;
                if counts.last_source_index != Some(sentence.source_index) {
                    counts.last_source_index = Some(sentence.source_index);
                    counts.source_count += 1;
                }
            }
        }

        let mut term_weights = vec![0.0; term_counts.len()];
        for (term, term_index) in term_indices {
            term_weights[term_index] = term_counts[term_index].compute_weight(&term, lexicon);
        }
        let factors = (0..sentences.len()).map(|index| compute_factor(sentences, index, lexicon));
        Self {
            sentence_terms,
            sentence_factors: factors.collect(),
            term_weights,
            uncovered_themes: find_themes(&term_counts),
        }
    }

    pub fn count_terms(&self, index: usize) -> usize {
        self.sentence_terms[index].len()
    }

    pub fn has_uncovered_theme(&self, index: usize) -> bool {
        let terms = &self.sentence_terms[index];
        self.uncovered_themes
            .iter()
            .any(|theme| terms.contains(theme))
    }

    pub fn score_sentence(&self, index: usize) -> f32 {
        let terms = self.sentence_terms[index].iter();
        let weight: f32 = terms.map(|term_index| self.term_weights[*term_index]).sum();
        weight * self.sentence_factors[index]
    }

    /// Lowers the weight of a selected sentence's terms, which gives other topics their turn.
    pub fn mark_covered(&mut self, index: usize) {
        let terms = &self.sentence_terms[index];
        self.uncovered_themes.retain(|theme| !terms.contains(theme));
        for term_index in terms {
            self.term_weights[*term_index] *= COVERED_TERM_FACTOR;
        }
    }
}

fn find_themes(term_counts: &[TermCounts]) -> Vec<usize> {
    let mut themes: Vec<usize> = (0..term_counts.len())
        .filter(|index| term_counts[*index].source_count > 1)
        .collect();
    themes.sort_by_key(|index| {
        let counts = &term_counts[*index];
        Reverse((counts.source_count, counts.sentence_count))
    });
    themes.truncate(THEME_COUNT);
    themes
}

/// Normalizes for length, and adjusts for how well the sentence stands on its own.
fn compute_factor(sentences: &[Sentence], index: usize, lexicon: &Lexicon) -> f32 {
    let sentence = &sentences[index];
    let length_factor = 1.0 / (sentence.words.len().max(MIN_SCORED_WORD_COUNT) as f32).sqrt();
    if index == 0 || sentences[index - 1].source_index != sentence.source_index {
        length_factor * FIRST_SENTENCE_FACTOR
    } else if sentence
        .words
        .first()
        .is_some_and(|word| lexicon.is_back_reference(word))
    {
        length_factor * BACK_REFERENCE_FACTOR
    } else {
        length_factor
    }
}
