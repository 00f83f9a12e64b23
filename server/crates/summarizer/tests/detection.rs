mod support;

use hushleaf_summarizer::{Language, Level, Summarizer};
use support::load_week;

async fn detect_language(texts: &[impl ToString]) -> Option<Language> {
    let texts = texts.iter().map(ToString::to_string).collect();
    let summary = Summarizer::extractive()
        .summarize(Level::Daily, texts, None)
        .await;
    summary.unwrap().language
}

#[tokio::test]
async fn detects_the_language_of_every_entry() {
    for language in Language::ALL {
        for entry in load_week(language) {
            assert_eq!(detect_language(&[&entry]).await, Some(language), "{entry}");
        }
    }
}

#[tokio::test]
async fn prefers_the_language_with_the_most_text_over_the_one_with_the_most_entries() {
    for language in Language::ALL {
        let mut texts = vec!["Went to the gym.".to_owned(); 10];
        texts.extend(load_week(language));
        assert_eq!(detect_language(&texts).await, Some(language));
    }
}

#[tokio::test]
async fn reports_no_language_for_an_unsupported_one() {
    let texts = [
        "Heute bin ich früh aufgestanden und mit dem Fahrrad zur Arbeit gefahren, obwohl es regnete.",
        "Oggi mi sono svegliata presto e sono andata al lavoro in bicicletta, anche se pioveva.",
        "今日は朝早く起きて、自転車で会社に行きました。",
        "오늘은 일찍 일어나서 자전거를 타고 출근했다.",
        "12345",
    ];
    for text in texts {
        assert_eq!(detect_language(&[text]).await, None, "{text}");
    }
}

#[tokio::test]
async fn prefers_the_requested_language() {
    let texts = load_week(Language::English);
    let summary = Summarizer::extractive()
        .summarize(Level::Daily, texts, Some(Language::Thai))
        .await;
    assert_eq!(summary.unwrap().language, Some(Language::Thai));
}

#[test]
fn parses_a_language_tag_with_a_region() {
    assert_eq!(Language::from_code("ZH-Hans-CN"), Some(Language::Chinese));
}
