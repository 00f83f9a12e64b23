//! Settings, read from environment variables. docs/self-hosting.md describes each one.

use std::{fmt::Display, net::SocketAddr, num::NonZeroU32, path::PathBuf, str::FromStr};

use anyhow::{Context, anyhow, ensure};
use hushleaf_speech::SpeechEngineConfig;
use hushleaf_summarizer::ChatConfig;
use lettre::message::Mailbox;

use crate::plan::Plan;

const MIN_JWT_SECRET_BYTES: usize = 32;
const DEFAULT_POOL_SIZE: u32 = 10;

pub struct Config {
    pub database: DatabaseConfig,
    pub jwt_secret: String,
    pub bind_address: SocketAddr,
    pub trusted_proxy_count: usize,
    pub audio_directory: PathBuf,
    pub default_plan: Plan,
    pub speech_engine: Option<SpeechEngineConfig>,
    pub summary_engine: Option<ChatConfig>,
    pub mail: Option<MailConfig>,
}

pub struct DatabaseConfig {
    pub url: String,
    pub pool_size: u32,
}

pub struct MailConfig {
    pub smtp_url: String,
    pub sender: Mailbox,
}

/// A set of variables, in which an empty value counts as unset.
pub struct Environment(std::collections::HashMap<String, String>);

impl Environment {
    pub fn new(variables: impl IntoIterator<Item = (String, String)>) -> Self {
        Self(
            variables
                .into_iter()
                .filter(|(_, value)| !value.is_empty())
                .collect(),
        )
    }

    pub fn from_process() -> Self {
        Self::new(std::env::vars_os().map(|(name, value)| {
            (
                name.to_string_lossy().into_owned(),
                value.to_string_lossy().into_owned(),
            )
        }))
    }

    pub fn with_default(mut self, name: &str, value: &str) -> Self {
        self.0.entry(name.into()).or_insert_with(|| value.into());
        self
    }

    /// Errors name the variable but not its value, which may be a secret.
    pub fn read_optional<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        let value = self.0.get(name).map(|value| value.parse()).transpose();
        value.map_err(|error| anyhow!("{name} is invalid: {error}"))
    }

    fn read_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.read_optional(name)?
            .with_context(|| format!("{name} is required"))
    }
}

impl Config {
    pub fn read(environment: &Environment) -> anyhow::Result<Self> {
        let jwt_secret: String = environment.read_required("JWT_SECRET")?;
        ensure!(
            jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET has {} bytes; at least {MIN_JWT_SECRET_BYTES} are required",
            jwt_secret.len()
        );
        Ok(Self {
            database: DatabaseConfig::read(environment)?,
            jwt_secret,
            bind_address: environment
                .read_optional("BIND_ADDRESS")?
                .unwrap_or(SocketAddr::from(([127, 0, 0, 1], 3000))),
            trusted_proxy_count: environment
                .read_optional("TRUSTED_PROXY_COUNT")?
                .unwrap_or(0),
            audio_directory: environment
                .read_optional("AUDIO_DIRECTORY")?
                .unwrap_or_else(|| std::env::temp_dir().join("hushleaf-audio")),
            default_plan: environment
                .read_optional("DEFAULT_PLAN")?
                .unwrap_or(Plan::Free),
            speech_engine: read_speech_engine(environment)?,
            summary_engine: read_summary_engine(environment)?,
            mail: MailConfig::read(environment)?,
        })
    }
}

fn read_speech_engine(environment: &Environment) -> anyhow::Result<Option<SpeechEngineConfig>> {
    let Some(url) = environment.read_optional::<String>("SPEECH_ENGINE_URL")? else {
        return Ok(None);
    };
    let mut config = SpeechEngineConfig::new(url);
    config.model = environment.read_optional("SPEECH_ENGINE_MODEL")?;
    config.api_key = environment.read_optional("SPEECH_ENGINE_API_KEY")?;
    if let Some(concurrency) = environment.read_optional("SPEECH_ENGINE_CONCURRENCY")? {
        config.max_concurrent_requests = concurrency;
    }
    Ok(Some(config))
}

fn read_summary_engine(environment: &Environment) -> anyhow::Result<Option<ChatConfig>> {
    let Some(url) = environment.read_optional::<String>("SUMMARY_ENGINE_URL")? else {
        return Ok(None);
    };
    let mut config = ChatConfig::new(url);
    config.model = environment.read_optional("SUMMARY_ENGINE_MODEL")?;
    config.api_key = environment.read_optional("SUMMARY_ENGINE_API_KEY")?;
    if let Some(context_tokens) = environment.read_optional("SUMMARY_ENGINE_CONTEXT_TOKENS")? {
        config.context_tokens = context_tokens;
    }
    Ok(Some(config))
}

impl DatabaseConfig {
    pub fn read(environment: &Environment) -> anyhow::Result<Self> {
        Ok(Self {
            url: environment.read_required("DATABASE_URL")?,
            pool_size: environment
                .read_optional("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_POOL_SIZE, NonZeroU32::get),
        })
    }
}

impl MailConfig {
    pub fn read(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(smtp_url) = environment.read_optional("SMTP_URL")? else {
            return Ok(None);
        };
        Ok(Some(Self {
            smtp_url,
            sender: environment.read_required("MAIL_FROM")?,
        }))
    }
}
