use super::sentences::{Sentence, has_terminator};
use super::words::truncate_at_word;
use crate::language::Script;

const MAX_SENTENCE_BYTES: usize = 900;
const MIN_PARAGRAPH_SENTENCES: usize = 3;
const MAX_PARAGRAPH_SENTENCES: usize = 5;

/// Joins `sentences` into short paragraphs, which end between sources where possible.
pub fn format_paragraphs(sentences: &[&Sentence]) -> String {
    let mut body = String::new();
    let mut paragraph_length = 0;
    for (index, sentence) in sentences.iter().enumerate() {
        let starts_source = index > 0 && sentences[index - 1].source_index != sentence.source_index;
        let is_full = paragraph_length >= MAX_PARAGRAPH_SENTENCES
            || (starts_source && paragraph_length >= MIN_PARAGRAPH_SENTENCES);
        if is_full && index + 1 < sentences.len() {
            body.push_str("\n\n");
            paragraph_length = 0;
        } else if index > 0 && !body.ends_with(['。', '！', '？']) {
            body.push(' ');
        }
        body.push_str(&format_sentence(sentence.text));
        paragraph_length += 1;
    }
    body
}

/// Gives a list item or a piece of a transcript the capital and terminator of a sentence.
fn format_sentence(text: &str) -> String {
    let text = ["- ", "* ", "• "]
        .iter()
        .find_map(|bullet| text.strip_prefix(bullet))
        .unwrap_or(text);
    if text.len() > MAX_SENTENCE_BYTES {
        return capitalize_text(truncate_at_word(text, MAX_SENTENCE_BYTES).trim_end()) + "…";
    }
    if has_terminator(text) || !text.contains(char::is_alphanumeric) {
        return capitalize_text(text);
    }
    let text = text.trim_end_matches([',', ';', ':', '，', '；', '：', '、', ' ']);
    let contains_script = |script| {
        text.chars()
            .any(|c| Script::of_character(c) == Some(script))
    };
    let terminator = if contains_script(Script::Thai) {
        ""
    } else if contains_script(Script::Han) {
        "。"
    } else {
        "."
    };
    capitalize_text(text) + terminator
}

/// Leaves a first word that has capitals of its own, such as `iPhone`, unchanged.
fn capitalize_text(text: &str) -> String {
    let first_word = text.split(' ').next().unwrap_or(text);
    let mut characters = text.chars();
    match characters.next() {
        Some(first) if !first_word.contains(char::is_uppercase) => {
            first.to_uppercase().chain(characters).collect()
        }
        _ => text.to_owned(),
    }
}
