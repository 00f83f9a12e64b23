//! Detects languages from a fixed number of evenly spaced samples, so the cost of the detector
//! does not depend on the number or length of the texts.

use std::cmp::Reverse;
use std::sync::LazyLock;

use lingua::{LanguageDetector, LanguageDetectorBuilder};

use crate::language::{Language, Script};
use crate::lexicon::Lexicon;

const MAX_SAMPLE_COUNT: usize = 31;
const SAMPLE_CHARACTERS: usize = 160;
/// A Han character carries about as much text as this many letters.
const HAN_CHARACTER_WEIGHT: usize = 3;

const MIN_VERIFIABLE_WORD_COUNT: usize = 12;
const MIN_LATIN_STOP_WORD_SHARE: f64 = 0.3;
/// Russian and Ukrainian have no articles and often omit pronouns.
const MIN_CYRILLIC_STOP_WORD_SHARE: f64 = 0.1;

/// The crate's features limit lingua to the supported languages.
static DETECTOR: LazyLock<LanguageDetector> =
    LazyLock::new(|| LanguageDetectorBuilder::from_all_languages().build());

pub struct Detection {
    /// Every language found, most frequent first.
    pub languages: Vec<Language>,
    pub dominant_language: Option<Language>,
}

pub fn detect_languages(texts: &[String]) -> Detection {
    let samples = collect_samples(texts);
    let votes: Vec<(Option<Language>, &str)> = samples
        .iter()
        .map(|sample| (detect_language(sample), sample.as_str()))
        .collect();
    let find_samples = |language: Option<Language>| -> Vec<&str> {
        let matching_votes = votes.iter().filter(|(vote, _)| *vote == language);
        matching_votes.map(|(_, sample)| *sample).collect()
    };

    let mut languages = Language::ALL.to_vec();
    languages.retain(|language| !find_samples(Some(*language)).is_empty());
    languages.sort_by_key(|language| Reverse(find_samples(Some(*language)).len()));
    let dominant_language = languages.first().copied().filter(|language| {
        let samples = find_samples(Some(*language));
        samples.len() >= find_samples(None).len() && is_plausible(*language, &samples)
    });
    Detection {
        languages,
        dominant_language,
    }
}

fn detect_language(sample: &str) -> Option<Language> {
    let language = DETECTOR.detect_language_of(sample)?;
    Language::from_code(&language.iso_code_639_1().to_string())
}

/// The detector picks the nearest supported language, even for German or Japanese. Reporting that
/// would make a chat engine translate the journal.
fn is_plausible(language: Language, samples: &[&str]) -> bool {
    let text = samples.join(" ").to_lowercase();
    let min_stop_word_share = match language.script() {
        Script::Latin => MIN_LATIN_STOP_WORD_SHARE,
        Script::Cyrillic => MIN_CYRILLIC_STOP_WORD_SHARE,
        Script::Thai => return true,
        Script::Han => {
            let is_kana = |character: &char| matches!(character, '\u{3040}'..='\u{30FF}');
            return text.chars().filter(is_kana).count() * 10 < text.chars().count();
        }
    };
    let lexicon = Lexicon::new(&[language]);
    let words: Vec<&str> = text
        .split(|character: char| !character.is_alphabetic())
        .filter(|word| !word.is_empty())
        .collect();
    let stop_word_count = words
        .iter()
        .filter(|word| lexicon.is_stop_word(word))
        .count();
    words.len() < MIN_VERIFIABLE_WORD_COUNT
        || stop_word_count as f64 >= words.len() as f64 * min_stop_word_share
}

fn weigh_character(character: char) -> usize {
    match Script::of_character(character) {
        Some(Script::Han) => HAN_CHARACTER_WEIGHT,
        Some(_) => 1,
        None => usize::from(character.is_alphabetic()),
    }
}

/// Takes a sample at equal intervals of weight. A sample never spans two texts.
fn collect_samples(texts: &[String]) -> Vec<String> {
    let all_characters = texts.iter().flat_map(|text| text.chars());
    let total_weight: usize = all_characters.map(weigh_character).sum();
    let interval = total_weight.div_ceil(MAX_SAMPLE_COUNT);

    let mut samples = Vec::new();
    let mut weight = 0;
    for text in texts {
        let characters: Vec<char> = text.chars().collect();
        let sample_length = SAMPLE_CHARACTERS.min(characters.len());
        for (index, character) in characters.iter().enumerate() {
            weight += weigh_character(*character);
            if weight > samples.len() * interval + interval / 2 {
                let start = index
                    .saturating_sub(sample_length / 2)
                    .min(characters.len() - sample_length);
                samples.push(characters[start..start + sample_length].iter().collect());
            }
        }
    }
    samples
}
