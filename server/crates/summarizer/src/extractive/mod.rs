//! The built-in summarizer. It quotes sentences of the sources in their original order.

mod layout;
mod run_on;
mod scoring;
mod selection;
mod sentences;
mod words;

use crate::lexicon::Lexicon;
use crate::{Language, Level};

pub fn summarize(level: Level, texts: &[String], languages: &[Language]) -> String {
    let lexicon = Lexicon::new(languages);
    let sentences = sentences::split_texts(texts, &lexicon);
    let selected_sentences = selection::select_sentences(level, &sentences, &lexicon);
    layout::format_paragraphs(&selected_sentences)
}
