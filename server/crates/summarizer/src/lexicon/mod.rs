//! Word lists and stemming for the languages of one request.

mod chinese;
mod english;
mod french;
mod russian;
mod spanish;
mod thai;
mod ukrainian;

use std::collections::HashSet;

use rust_stemmers::{Algorithm, Stemmer};

use crate::language::{Language, Script};

/// Whitespace-separated lowercase words of one language.
struct WordLists {
    /// Words that name no topic in a journal, beyond those of the `stop-words` crate.
    fillers: &'static str,
    /// Conjunctions and hesitations that a spoken sentence can lose from its start.
    discourse_markers: &'static str,
    /// Words that usually start a new sentence in speech.
    sentence_openers: &'static str,
    /// Words that often start a clause, such as subject pronouns.
    clause_openers: &'static str,
    /// Words that cannot end a sentence.
    connectors: &'static str,
    /// First words that refer to the previous sentence, which a summary may omit.
    back_references: &'static str,
    /// Words that report a feeling, a decision or an outcome. Matched by stem.
    salient_words: &'static str,
}

fn get_word_lists(language: Language) -> &'static WordLists {
    match language {
        Language::English => &english::WORD_LISTS,
        Language::French => &french::WORD_LISTS,
        Language::Spanish => &spanish::WORD_LISTS,
        Language::Russian => &russian::WORD_LISTS,
        Language::Ukrainian => &ukrainian::WORD_LISTS,
        Language::Thai => &thai::WORD_LISTS,
        Language::Chinese => &chinese::WORD_LISTS,
    }
}

/// Every method takes a word in the form that [`normalize_word`] returns.
pub struct Lexicon {
    languages: Vec<Language>,
    stop_words: HashSet<&'static str>,
    discourse_markers: HashSet<&'static str>,
    sentence_openers: HashSet<&'static str>,
    clause_openers: HashSet<&'static str>,
    connectors: HashSet<&'static str>,
    back_references: HashSet<&'static str>,
    salient_stems: HashSet<String>,
}

impl Lexicon {
    /// Merges the lists of `languages`. The first language of each script supplies its stemmer.
    pub fn new(languages: &[Language]) -> Self {
        let merge_lists = |select_list: fn(&WordLists) -> &'static str| -> HashSet<_> {
            let lists = languages.iter().map(|language| get_word_lists(*language));
            lists
                .map(select_list)
                .flat_map(str::split_whitespace)
                .collect()
        };
        let mut stop_words = merge_lists(|lists| lists.fillers);
        for language in languages {
            stop_words.extend(stop_words::get(language.code()));
        }
        let salient_stems = merge_lists(|lists| lists.salient_words)
            .into_iter()
            .map(|word| stem_word(word, languages))
            .collect();
        Self {
            languages: languages.to_vec(),
            stop_words,
            discourse_markers: merge_lists(|lists| lists.discourse_markers),
            sentence_openers: merge_lists(|lists| lists.sentence_openers),
            clause_openers: merge_lists(|lists| lists.clause_openers),
            connectors: merge_lists(|lists| lists.connectors),
            back_references: merge_lists(|lists| lists.back_references),
            salient_stems,
        }
    }

    pub fn is_stop_word(&self, word: &str) -> bool {
        // The segmenter's dictionary joins Chinese function words into compounds such as 我的.
        let is_function_compound = || {
            Script::of_word(word) == Some(Script::Han)
                && word
                    .matches(|_| true)
                    .all(|part| self.stop_words.contains(part))
        };
        self.stop_words.contains(word) || is_function_compound()
    }

    /// Returns the stem that identifies the topic of `word`, or `None` if it names no topic.
    pub fn find_term(&self, word: &str) -> Option<String> {
        let content_word = french::strip_elision(word);
        let is_topical = content_word.contains(char::is_alphabetic)
            && !self.is_stop_word(word)
            && !self.is_stop_word(strip_clitic(content_word));
        is_topical.then(|| stem_word(content_word, &self.languages))
    }

    pub fn is_salient(&self, term: &str) -> bool {
        self.salient_stems.contains(term)
    }

    pub fn is_discourse_marker(&self, word: &str) -> bool {
        self.discourse_markers.contains(word)
    }

    pub fn is_sentence_opener(&self, word: &str) -> bool {
        self.sentence_openers.contains(word)
    }

    pub fn is_clause_opener(&self, word: &str) -> bool {
        self.clause_openers.contains(strip_clitic(word))
            || (self.languages.first() == Some(&Language::Spanish)
                && spanish::is_first_person_preterite(word))
    }

    pub fn is_connector(&self, word: &str) -> bool {
        self.connectors.contains(word)
    }

    pub fn is_back_reference(&self, word: &str) -> bool {
        self.back_references.contains(strip_clitic(word))
    }
}

/// Lowercases `word` and unifies spellings that keyboards and engines use interchangeably.
pub fn normalize_word(word: &str) -> String {
    word.to_lowercase()
        .replace(['’', 'ʼ'], "'")
        .replace('ё', "е")
}

/// Returns `she` for `she's`. In Ukrainian an apostrophe is part of the word.
fn strip_clitic(word: &str) -> &str {
    match word.split_once('\'') {
        Some((head, _)) if head.is_ascii() => head,
        _ => word,
    }
}

fn stem_word(word: &str, languages: &[Language]) -> String {
    let script = Script::of_word(word);
    let language = languages
        .iter()
        .find(|language| Some(language.script()) == script);
    let algorithm = match language {
        Some(Language::English) => Algorithm::English,
        Some(Language::French) => Algorithm::French,
        Some(Language::Spanish) => Algorithm::Spanish,
        Some(Language::Russian) => Algorithm::Russian,
        Some(Language::Ukrainian) => return ukrainian::strip_inflection(word).to_owned(),
        Some(Language::Thai | Language::Chinese) | None => return word.to_owned(),
    };
    Stemmer::create(algorithm).stem(word).into_owned()
}
