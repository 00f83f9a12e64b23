//! Summarizes with an engine's `/chat/completions` endpoint.

mod batching;
mod prompt;

use std::time::Duration;

use futures_util::{StreamExt, TryStreamExt, stream};
use hushleaf_engine_client::{ConfigError, EngineClient, EngineError};
use serde::Deserialize;
use serde_json::json;

use crate::{Language, Level, MAX_SUMMARY_DURATION};
use batching::{estimate_tokens, split_into_batches};
use prompt::{MAX_INSTRUCTION_TOKENS, Stage, build_instructions, encode_texts};

/// Ollama's usual context size. It truncates longer input without an error.
const DEFAULT_CONTEXT_TOKENS: usize = 4096;
const MIN_CONTEXT_TOKENS: usize = 2048;
const MAX_OUTPUT_TOKENS: usize = 4096;
const MAX_CONCURRENT_REQUESTS: usize = 4;
const TEMPERATURE: f64 = 0.3;

const BASE_TIMEOUT: Duration = Duration::from_mins(2);
const TIMEOUT_PER_INPUT_TOKEN: Duration = Duration::from_millis(40);

#[derive(Clone)]
pub struct ChatConfig {
    /// Base URL, ending in `/v1`.
    pub url: String,
    pub model: Option<String>,
    pub api_key: Option<String>,
    /// The engine's context size for one request, input and output together.
    pub context_tokens: usize,
}

impl ChatConfig {
    pub fn new(url: impl Into<String>) -> Self {
        Self {
            url: url.into(),
            model: None,
            api_key: None,
            context_tokens: DEFAULT_CONTEXT_TOKENS,
        }
    }
}

#[derive(Deserialize)]
struct Completion {
    choices: Vec<Choice>,
}

#[derive(Deserialize)]
struct Choice {
    message: Message,
    finish_reason: Option<String>,
}

#[derive(Deserialize)]
struct Message {
    content: Option<String>,
}

#[derive(Clone)]
pub struct ChatEngine {
    client: EngineClient,
    model: Option<String>,
    max_input_tokens: usize,
    max_output_tokens: usize,
}

impl ChatEngine {
    pub fn new(config: ChatConfig) -> Result<Self, ConfigError> {
        let context_tokens = config.context_tokens;
        if context_tokens < MIN_CONTEXT_TOKENS {
            return Err(ConfigError::ContextTooSmall {
                context_tokens,
                minimum: MIN_CONTEXT_TOKENS,
            });
        }
        let max_output_tokens = (context_tokens / 4).min(MAX_OUTPUT_TOKENS);
        Ok(Self {
            client: EngineClient::new(&config.url, "chat/completions", config.api_key.as_deref())?,
            model: config.model,
            max_input_tokens: context_tokens - max_output_tokens - MAX_INSTRUCTION_TOKENS,
            max_output_tokens,
        })
    }

    pub async fn summarize(
        &self,
        level: Level,
        texts: Vec<String>,
        language: Option<Language>,
    ) -> Result<String, EngineError> {
        let input_timeout = TIMEOUT_PER_INPUT_TOKEN * estimate_tokens(&texts) as u32;
        let timeout = (BASE_TIMEOUT + input_timeout).min(MAX_SUMMARY_DURATION);
        tokio::time::timeout(timeout, self.reduce_texts(level, texts, language))
            .await
            .map_err(|_| EngineError::Timeout)?
    }

    /// Replaces `texts` with summaries of their batches until one request can hold them all.
    async fn reduce_texts(
        &self,
        level: Level,
        mut texts: Vec<String>,
        language: Option<Language>,
    ) -> Result<String, EngineError> {
        let instructions = build_instructions(Stage::Partial, level, language);
        while estimate_tokens(&texts) > self.max_input_tokens {
            let batches = split_into_batches(&texts, self.max_input_tokens);
            let partial_summaries: Vec<String> = stream::iter(batches)
                .map(|batch| self.request_completion(&instructions, batch))
                .buffered(MAX_CONCURRENT_REQUESTS)
                .try_collect()
                .await?;
            // Requiring each round to shrink the input by a quarter bounds the number of rounds.
            if estimate_tokens(&partial_summaries) * 4 > estimate_tokens(&texts) * 3 {
                return Err(EngineError::OutputTooLong);
            }
            texts = partial_summaries;
        }
        let instructions = build_instructions(Stage::Final, level, language);
        self.request_completion(&instructions, texts).await
    }

    async fn request_completion(
        &self,
        instructions: &str,
        texts: Vec<String>,
    ) -> Result<String, EngineError> {
        let mut body = json!({
            "messages": [
                { "role": "system", "content": instructions },
                { "role": "user", "content": encode_texts(texts) },
            ],
            "max_tokens": self.max_output_tokens,
            "temperature": TEMPERATURE,
            "stream": false,
        });
        if let Some(model) = &self.model {
            body["model"] = json!(model);
        }
        let response = self
            .client
            .post_request::<Completion>(MAX_SUMMARY_DURATION, |request| request.json(&body))
            .await?;

        let choice = response.body.choices.into_iter().next();
        let choice = choice.ok_or(EngineError::InvalidResponse)?;
        if matches!(
            choice.finish_reason.as_deref(),
            Some("length" | "content_filter" | "abort")
        ) {
            return Err(EngineError::IncompleteOutput);
        }
        let content = strip_reasoning(&choice.message.content.unwrap_or_default());
        if content.is_empty() {
            return Err(EngineError::EmptyOutput);
        }
        Ok(content)
    }
}

/// Removes `<think>` blocks, including one that is unclosed or that the chat template opened.
fn strip_reasoning(content: &str) -> String {
    let mut answer = String::new();
    for part in content.split_inclusive("</think>") {
        match part.split_once("<think>") {
            Some((before, _)) => answer.push_str(before),
            None if part.ends_with("</think>") => {}
            None => answer.push_str(part),
        }
    }
    answer.trim().to_owned()
}
