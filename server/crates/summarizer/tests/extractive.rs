mod support;

use hushleaf_summarizer::{Language, Level, MAX_INPUT_CHARACTERS, Summarizer, SummaryError};
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use support::load_week;

/// Lowercase text that identifies a part of a journal week.
struct Markers {
    /// A theme that recurs across the week.
    theme: &'static str,
    /// A sentence that two entries contain.
    repeated_sentence: &'static str,
    /// Words that occur only in the last entry.
    last_entry: &'static [&'static str],
}

fn get_markers(language: Language) -> Markers {
    let (theme, repeated_sentence, last_entry): (_, _, &[_]) = match language {
        Language::English => ("launch", "i need to sleep more", &["leeds", "cried"]),
        Language::French => ("déménagement", "je dors mal", &["nantes", "figuier"]),
        Language::Spanish => ("examen", "necesito dormir más", &["granada", "rosquillas"]),
        Language::Russian => ("ремонт", "надо больше спать", &["кардиолог"]),
        Language::Ukrainian => ("співбесід", "треба більше спати", &["львів"]),
        Language::Thai => ("กาแฟ", "ฉันต้องนอนให้มากกว่านี้", &["เชียงใหม่"]),
        Language::Chinese => ("马拉松", "我需要多睡觉", &["成都"]),
    };
    Markers {
        theme,
        repeated_sentence,
        last_entry,
    }
}

async fn summarize(level: Level, texts: &[impl ToString]) -> String {
    let texts = texts.iter().map(ToString::to_string).collect();
    let summary = Summarizer::extractive().summarize(level, texts, None).await;
    summary.unwrap().body
}

fn remove_punctuation(text: &str) -> String {
    let is_punctuation = |character| ".,:!?¿«»，。！？".contains(character);
    text.to_lowercase().replace(is_punctuation, "")
}

/// Summarizes each week from its entries, from transcripts of them, and from daily summaries.
async fn summarize_weeks() -> Vec<(Markers, String)> {
    let mut summaries = Vec::new();
    for language in Language::ALL {
        let entries = load_week(language);
        let transcripts = entries
            .iter()
            .map(|entry| remove_punctuation(entry))
            .collect();
        let mut daily_summaries = Vec::new();
        for entry in &entries {
            daily_summaries.push(summarize(Level::Daily, &[entry]).await);
        }
        for texts in [entries, transcripts, daily_summaries] {
            let body = summarize(Level::Weekly, &texts).await;
            summaries.push((get_markers(language), body.to_lowercase()));
        }
    }
    summaries
}

#[tokio::test]
async fn mentions_the_recurring_theme() {
    for (markers, body) in summarize_weeks().await {
        assert!(body.contains(markers.theme), "{body}");
    }
}

#[tokio::test]
async fn includes_a_repeated_sentence_at_most_once() {
    for (markers, body) in summarize_weeks().await {
        assert!(
            body.matches(markers.repeated_sentence).count() <= 1,
            "{body}"
        );
    }
}

#[tokio::test]
async fn covers_the_end_of_the_week() {
    for (markers, body) in summarize_weeks().await {
        assert!(
            markers.last_entry.iter().any(|word| body.contains(word)),
            "{body}"
        );
    }
}

#[tokio::test]
async fn covers_one_short_last_entry_after_many_long_ones() {
    for language in Language::ALL {
        let week = load_week(language);
        let mut texts = vec![week[..6].join(" "); 20];
        texts.push(week[6].clone());
        let body = summarize(Level::Weekly, &texts).await.to_lowercase();
        assert!(
            get_markers(language)
                .last_entry
                .iter()
                .any(|word| body.contains(word)),
            "{body}"
        );
    }
}

#[tokio::test]
async fn condenses_a_week_to_less_than_half() {
    for language in Language::ALL {
        let week = load_week(language);
        let body = summarize(Level::Weekly, &week).await;
        assert!(body.len() * 2 < week.concat().len(), "{body}");
    }
}

#[tokio::test]
async fn quotes_sentences_in_their_original_order() {
    let week = load_week(Language::Russian);
    let source = week.join(" ").to_lowercase();
    let body = summarize(Level::Weekly, &week).await.to_lowercase();
    let offsets: Vec<usize> = body
        .split_terminator('.')
        .map(|sentence| source.find(sentence.trim()).expect(sentence))
        .collect();
    assert!(offsets.len() > 5 && offsets.is_sorted(), "{body}");
}

#[tokio::test]
async fn writes_more_for_a_longer_period() {
    let week = load_week(Language::English);
    let daily = summarize(Level::Daily, &week).await;
    let weekly = summarize(Level::Weekly, &week).await;
    let monthly = summarize(Level::Monthly, &week).await;
    assert!(daily.len() < weekly.len() && weekly.len() < monthly.len());
}

#[tokio::test]
async fn builds_a_month_from_every_weekly_summary() {
    let weekly_summaries = [
        "I started the pottery class. My first bowl collapsed.\n\nPottery calms me down.",
        "The pottery teacher praised my glaze. Anna moved to Lisbon.",
        "I missed pottery because of the flu. The flu lasted five days.",
        "I sold two mugs at the harvest fair.",
    ];
    let body = summarize(Level::Monthly, &weekly_summaries).await;
    for expected in ["pottery class", "glaze", "flu", "harvest fair"] {
        assert!(body.contains(expected), "{body}");
    }
}

#[tokio::test]
async fn divides_a_long_summary_into_paragraphs() {
    let body = summarize(Level::Weekly, &load_week(Language::English)).await;
    assert!((2..=4).contains(&body.split("\n\n").count()), "{body}");
}

#[tokio::test]
async fn returns_a_single_short_entry_unchanged() {
    for text in [
        "I am tired.",
        "今天很好。",
        "วันนี้อากาศดี",
        "Устала.",
        "👩‍👩‍👧",
        "<b>&</b>.",
    ] {
        assert_eq!(summarize(Level::Daily, &[text]).await, text);
    }
}

#[tokio::test]
async fn collapses_identical_entries() {
    let body = summarize(Level::Weekly, &["I walked the dog.", "i walked the dog"]).await;
    assert_eq!(body, "I walked the dog.");
}

#[tokio::test]
async fn keeps_an_outcome_that_shares_its_topic_with_an_earlier_entry() {
    let texts = ["I applied for the job at Acme.", "I got the job at Acme!"];
    assert_eq!(summarize(Level::Weekly, &texts).await, texts.join(" "));
}

#[tokio::test]
async fn splits_a_transcript_into_sentences() {
    let transcript = "um so today the landlord finally repaired the broken heating in the bedroom \
                      and then we celebrated the repaired heating with a long lunch outside";
    assert_eq!(
        summarize(Level::Daily, &[transcript]).await,
        "Today the landlord finally repaired the broken heating in the bedroom. \
         Then we celebrated the repaired heating with a long lunch outside."
    );
}

#[tokio::test]
async fn keeps_an_abbreviation_with_its_sentence() {
    let text = "I met Dr. Alvarez and Mrs. Okafor at St. Mary's clinic.";
    assert_eq!(summarize(Level::Daily, &[text]).await, text);
}

#[tokio::test]
async fn bounds_the_summary_of_degenerate_input() {
    for texts in support::generate_degenerate_inputs().into_values() {
        let body = summarize(Level::Monthly, &texts).await;
        assert!((1..3000).contains(&body.chars().count()), "{body}");
    }
}

#[tokio::test]
async fn summarizes_any_mixture_of_scripts_and_punctuation() {
    const FRAGMENTS: &str = "um |and |i |walk |Dr. |l'|ну |м'яч |İß|嗯|今天|好。|วันนี้|ก.|เอ่อ |\
                             . |, |« | »|- |'|\u{301}|\u{0}|\u{A0}|\r\n|👩‍👧|7";
    let fragments: Vec<&str> = FRAGMENTS.split('|').collect();
    let mut rng = StdRng::seed_from_u64(1);
    for _ in 0..50 {
        let alphabet: Vec<&str> = fragments.sample(&mut rng, 6).copied().collect();
        let mut texts = vec![String::new(); rng.random_range(1..12)];
        for text in &mut texts {
            text.extend(
                (0..rng.random_range(5..80)).filter_map(|_| alphabet.choose(&mut rng).copied()),
            );
        }
        assert!(
            !summarize(Level::Weekly, &texts).await.trim().is_empty(),
            "{texts:?}"
        );
    }
}

#[tokio::test]
async fn rejects_texts_that_hold_only_whitespace() {
    for texts in [vec![], vec![" \n".to_owned(), String::new()]] {
        let result = Summarizer::extractive()
            .summarize(Level::Daily, texts, None)
            .await;
        assert!(matches!(result, Err(SummaryError::EmptyInput)));
    }
}

#[tokio::test]
async fn rejects_one_code_point_over_the_limit() {
    let texts = vec!["я".repeat(MAX_INPUT_CHARACTERS), "я".to_owned()];
    let result = Summarizer::extractive()
        .summarize(Level::Daily, texts, None)
        .await;
    assert!(matches!(
        result,
        Err(SummaryError::InputTooLong {
            character_count: 60_001
        })
    ));
}
