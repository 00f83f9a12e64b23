//! Scores a sentence by the topics it mentions that the summary has not covered yet.

use std::collections::{BTreeSet, HashMap};

use super::sentences::Sentence;
use crate::language::Script;
use crate::lexicon::Lexicon;

/// Weight of a term that occurs once. Each further source that mentions it adds about 1.
const BASE_WEIGHT: f32 = 0.25;
const REPETITION_WEIGHT: f32 = 0.3;
const SALIENT_WEIGHT: f32 = 1.25;
/// A single Han character is usually a fragment of a word that the dictionary lacks.
const SINGLE_CHARACTER_FACTOR: f32 = 0.3;
const COVERED_TERM_FACTOR: f32 = 0.4;
const BACK_REFERENCE_FACTOR: f32 = 0.5;
/// Shorter sentences are scored as if they had this length, so that fragments gain nothing.
const MIN_SCORED_WORD_COUNT: usize = 10;
/// The share of terms in common above which two sentences say the same thing.
const MAX_TERM_OVERLAP: f32 = 0.6;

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

pub struct Scorer<'a> {
    sentences: &'a [Sentence<'a>],
    /// For each sentence, the indices of its distinct terms in `term_weights`.
    sentence_terms: Vec<BTreeSet<usize>>,
    sentence_factors: Vec<f32>,
    term_weights: Vec<f32>,
}

impl<'a> Scorer<'a> {
    pub fn new(sentences: &'a [Sentence<'a>], lexicon: &Lexicon) -> Self {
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
        let factors = sentences
            .iter()
            .map(|sentence| compute_factor(sentence, lexicon));
        Self {
            sentences,
            sentence_terms,
            sentence_factors: factors.collect(),
            term_weights,
        }
    }

    pub fn count_terms(&self, index: usize) -> usize {
        self.sentence_terms[index].len()
    }

    pub fn score_sentence(&self, index: usize) -> f32 {
        let terms = self.sentence_terms[index].iter();
        let weight: f32 = terms.map(|term_index| self.term_weights[*term_index]).sum();
        weight * self.sentence_factors[index]
    }

    /// Lowers the weight of a selected sentence's terms, which gives other topics their turn.
    pub fn mark_covered(&mut self, index: usize) {
        for term_index in &self.sentence_terms[index] {
            self.term_weights[*term_index] *= COVERED_TERM_FACTOR;
        }
    }

    pub fn is_repeat(&self, index: usize, selected_index: usize) -> bool {
        let terms = &self.sentence_terms[index];
        if terms.is_empty() {
            return self.sentences[index].words == self.sentences[selected_index].words;
        }
        let shared_count = terms
            .intersection(&self.sentence_terms[selected_index])
            .count();
        shared_count as f32 > terms.len() as f32 * MAX_TERM_OVERLAP
    }
}

/// Normalizes for length, and demotes a sentence that makes little sense on its own.
fn compute_factor(sentence: &Sentence, lexicon: &Lexicon) -> f32 {
    let length_factor = 1.0 / (sentence.words.len().max(MIN_SCORED_WORD_COUNT) as f32).sqrt();
    match sentence.words.first() {
        Some(word) if lexicon.is_back_reference(word) => length_factor * BACK_REFERENCE_FACTOR,
        _ => length_factor,
    }
}
