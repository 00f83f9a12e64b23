//! HTTP client for one endpoint of a self-hosted, OpenAI-compatible engine.
//!
//! Requests and responses hold journal content, so no error of this crate includes a body, a
//! URL or a message written by the engine.

use std::time::Duration;

use reqwest::header::{AUTHORIZATION, HeaderMap, HeaderValue};
use reqwest::{Client, RequestBuilder, Url, redirect};
use serde::de::DeserializeOwned;
use serde_json::Value;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_RESPONSE_BYTES: usize = 2 * 1024 * 1024;

#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("engine url must be an absolute http or https URL")]
    InvalidUrl,
    #[error("engine api_key is not a valid HTTP header value")]
    InvalidApiKey,
    #[error("context_tokens={context_tokens} is below the minimum of {minimum}")]
    ContextTooSmall {
        context_tokens: usize,
        minimum: usize,
    },
    #[error("failed to build the HTTP client: {0}")]
    Client(#[source] reqwest::Error),
}

#[derive(Debug, thiserror::Error)]
pub enum EngineError {
    #[error("engine did not respond before the timeout")]
    Timeout,
    #[error("engine connection failed: {0}")]
    Connection(#[source] reqwest::Error),
    #[error("engine responded with status={0}")]
    Status(u16),
    #[error("engine responded with a success status and an error body")]
    ErrorBody,
    #[error("engine response exceeds max_bytes={MAX_RESPONSE_BYTES}")]
    ResponseTooLarge,
    #[error("engine response does not match the protocol")]
    InvalidResponse,
    #[error("engine stopped before completing its output")]
    IncompleteOutput,
    #[error("engine output is empty")]
    EmptyOutput,
    #[error("engine output is not shorter than its input")]
    OutputTooLong,
}

impl From<reqwest::Error> for EngineError {
    fn from(error: reqwest::Error) -> Self {
        if error.is_timeout() {
            Self::Timeout
        } else {
            Self::Connection(error.without_url())
        }
    }
}

pub struct EngineResponse<T> {
    pub headers: HeaderMap,
    pub body: T,
}

#[derive(Clone)]
pub struct EngineClient {
    http_client: Client,
    endpoint_url: Url,
}

impl EngineClient {
    /// Creates a client for `{base_url}/{endpoint_path}`.
    pub fn new(
        base_url: &str,
        endpoint_path: &str,
        api_key: Option<&str>,
    ) -> Result<Self, ConfigError> {
        let mut endpoint_url = Url::parse(base_url)
            .ok()
            .filter(|url| matches!(url.scheme(), "http" | "https"))
            .ok_or(ConfigError::InvalidUrl)?;
        let base_path = endpoint_url.path().trim_end_matches('/');
        endpoint_url.set_path(&format!("{base_path}/{endpoint_path}"));

        let mut headers = HeaderMap::new();
        if let Some(api_key) = api_key {
            let mut value = HeaderValue::from_str(&format!("Bearer {api_key}"))
                .map_err(|_| ConfigError::InvalidApiKey)?;
            value.set_sensitive(true);
            headers.insert(AUTHORIZATION, value);
        }

        let http_client = Client::builder()
            .default_headers(headers)
            .connect_timeout(CONNECT_TIMEOUT)
            // Journal content goes to the configured address only.
            .redirect(redirect::Policy::none())
            .no_proxy()
            // Engines close idle connections within seconds, which races with their reuse.
            .pool_max_idle_per_host(0)
            .build()
            .map_err(ConfigError::Client)?;
        Ok(Self {
            http_client,
            endpoint_url,
        })
    }

    /// Posts the body that `set_body` attaches and parses the JSON response.
    pub async fn post_request<T: DeserializeOwned>(
        &self,
        timeout: Duration,
        set_body: impl FnOnce(RequestBuilder) -> RequestBuilder,
    ) -> Result<EngineResponse<T>, EngineError> {
        let request = self.http_client.post(self.endpoint_url.clone());
        let mut response = set_body(request.timeout(timeout)).send().await?;
        if !response.status().is_success() {
            return Err(EngineError::Status(response.status().as_u16()));
        }

        let mut bytes = Vec::new();
        while let Some(chunk) = response.chunk().await? {
            if bytes.len() + chunk.len() > MAX_RESPONSE_BYTES {
                return Err(EngineError::ResponseTooLarge);
            }
            bytes.extend_from_slice(&chunk);
        }
        Ok(EngineResponse {
            headers: response.headers().clone(),
            body: parse_body(&bytes)?,
        })
    }
}

/// Discards serde's errors, because they quote the value that failed to parse.
fn parse_body<T: DeserializeOwned>(bytes: &[u8]) -> Result<T, EngineError> {
    let body: Value = serde_json::from_slice(bytes).map_err(|_| EngineError::InvalidResponse)?;
    // whisper.cpp before 1.8.4 reports failures with status 200.
    if !body["error"].is_null() {
        return Err(EngineError::ErrorBody);
    }
    serde_json::from_value(body).map_err(|_| EngineError::InvalidResponse)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn appends_the_endpoint_path_after_a_trailing_slash() {
        let client = EngineClient::new("http://127.0.0.1/v1/", "chat/completions", None).unwrap();
        assert_eq!(client.endpoint_url.path(), "/v1/chat/completions");
    }

    #[test]
    fn rejects_a_url_without_an_http_scheme() {
        let result = EngineClient::new("localhost:8080/v1", "chat/completions", None);
        assert!(matches!(result, Err(ConfigError::InvalidUrl)));
    }

    #[test]
    fn rejects_an_api_key_with_a_line_break() {
        let result = EngineClient::new("http://127.0.0.1/v1", "chat/completions", Some("a\nb"));
        assert!(matches!(result, Err(ConfigError::InvalidApiKey)));
    }
}
