// Each test binary uses a different subset of this module.
#![allow(dead_code)]

use std::collections::BTreeMap;

use hushleaf_summarizer::{Language, MAX_INPUT_CHARACTERS};

/// Returns the seven entries of a model-written journal week. The second and the fifth are
/// transcripts without punctuation.
pub fn load_week(language: Language) -> Vec<String> {
    let week = match language {
        Language::English => include_str!("../journals/en.txt"),
        Language::French => include_str!("../journals/fr.txt"),
        Language::Spanish => include_str!("../journals/es.txt"),
        Language::Russian => include_str!("../journals/ru.txt"),
        Language::Ukrainian => include_str!("../journals/uk.txt"),
        Language::Thai => include_str!("../journals/th.txt"),
        Language::Chinese => include_str!("../journals/zh.txt"),
    };
    week.trim().split("\n\n").map(String::from).collect()
}

/// Repeats the week's entries up to exactly the input limit.
pub fn repeat_week(language: Language) -> Vec<String> {
    let mut remaining_count = MAX_INPUT_CHARACTERS;
    let entries = load_week(language).into_iter().cycle();
    entries
        .map_while(|entry| {
            let text: String = entry.chars().take(remaining_count).collect();
            remaining_count -= text.chars().count();
            (!text.is_empty()).then_some(text)
        })
        .collect()
}

/// Inputs at the size limit whose shape could make a naive algorithm quadratic.
pub fn generate_degenerate_inputs() -> BTreeMap<&'static str, Vec<String>> {
    let repeat = |unit: &str| vec![unit.chars().cycle().take(MAX_INPUT_CHARACTERS).collect()];
    let han_characters = ('一'..='龥').cycle().take(MAX_INPUT_CHARACTERS);
    BTreeMap::from([
        (
            "one-character texts",
            han_characters.clone().map(String::from).collect(),
        ),
        ("one-character lines", repeat("b\n")),
        ("one-letter sentences", repeat("B. ")),
        ("one-letter words", repeat("b ")),
        ("one Latin word", repeat("y")),
        ("one Cyrillic word", repeat("я")),
        ("one Thai run", repeat("วันนี้อากาศดี")),
        ("one Han run", vec![han_characters.collect()]),
        ("abbreviations", repeat("Dr. ")),
        ("Thai abbreviations", repeat("ก.")),
        ("unspaced sentences", repeat("好。")),
        ("periods and digits", repeat(". 1 ")),
        ("closing quotation marks", repeat("! »")),
        ("combining marks", repeat("\u{301}")),
        ("flags", repeat("🇺🇦")),
    ])
}
