//! Summarizes journal text with the built-in extractive summarizer or a chat-completions engine.
//! Neither stores or logs text, and no error includes any.

mod chat;
mod detection;
mod extractive;
mod language;
mod lexicon;

use std::time::Duration;

pub use chat::ChatConfig;
pub use hushleaf_engine_client::{ConfigError, EngineError};
pub use language::Language;

use chat::ChatEngine;
use detection::detect_languages;

/// Limit on the Unicode code points of all texts together.
pub const MAX_INPUT_CHARACTERS: usize = 60_000;
/// The longest that [`Summarizer::summarize`] waits for an engine.
pub const MAX_SUMMARY_DURATION: Duration = Duration::from_mins(15);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Level {
    Daily,
    Weekly,
    Monthly,
}

#[derive(Debug, PartialEq)]
pub struct Summary {
    /// Plain text, with a blank line between paragraphs.
    pub body: String,
    /// `None` if the texts are not recognizably in a supported language.
    pub language: Option<Language>,
}

#[derive(Debug, thiserror::Error)]
pub enum SummaryError {
    #[error("texts contain only whitespace")]
    EmptyInput,
    #[error("character_count={character_count} exceeds max_characters={MAX_INPUT_CHARACTERS}")]
    InputTooLong { character_count: usize },
    #[error(transparent)]
    Engine(#[from] EngineError),
}

/// Applies the input checks of [`Summarizer::summarize`], so that a caller can run them first.
pub fn validate_texts(texts: &[String]) -> Result<(), SummaryError> {
    let character_count = texts.iter().map(|text| text.chars().count()).sum();
    if character_count > MAX_INPUT_CHARACTERS {
        return Err(SummaryError::InputTooLong { character_count });
    }
    if texts.iter().all(|text| text.trim().is_empty()) {
        return Err(SummaryError::EmptyInput);
    }
    Ok(())
}

#[derive(Clone)]
pub struct Summarizer {
    chat_engine: Option<ChatEngine>,
}

impl Summarizer {
    pub fn extractive() -> Self {
        Self { chat_engine: None }
    }

    pub fn chat(config: ChatConfig) -> Result<Self, ConfigError> {
        Ok(Self {
            chat_engine: Some(ChatEngine::new(config)?),
        })
    }

    /// Summarizes `texts`, which are entries or lower-level summaries in chronological order.
    /// Without `language`, the dominant language of `texts` is used.
    pub async fn summarize(
        &self,
        level: Level,
        mut texts: Vec<String>,
        language: Option<Language>,
    ) -> Result<Summary, SummaryError> {
        validate_texts(&texts)?;
        texts.retain(|text| !text.trim().is_empty());
        let (detection, texts) = run_blocking(move || (detect_languages(&texts), texts)).await;
        let language = language.or(detection.dominant_language);
        let body = match &self.chat_engine {
            Some(engine) => engine.summarize(level, texts, language).await?,
            None => {
                run_blocking(move || extractive::summarize(level, &texts, &detection.languages))
                    .await
            }
        };
        Ok(Summary { body, language })
    }
}

/// Runs CPU-bound `work` off the async runtime. A panic propagates as if it had run inline.
async fn run_blocking<T: Send + 'static>(work: impl FnOnce() -> T + Send + 'static) -> T {
    tokio::task::spawn_blocking(work)
        .await
        .unwrap_or_else(|error| std::panic::resume_unwind(error.into_panic()))
}
