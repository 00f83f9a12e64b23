//! What every handler and job shares.

use std::{num::NonZeroUsize, ops::Deref, sync::Arc, thread::available_parallelism};

use anyhow::Context;
use chrono::{DateTime, SubsecRound, Utc};
use hushleaf_speech::SpeechEngine;
use hushleaf_summarizer::Summarizer;
use sea_orm::DatabaseConnection;
use tokio::sync::Semaphore;
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{
    auth::{SecretHasher, TokenSigner},
    billing::{NoStore, PurchaseVerifier},
    clock::{Clock, SystemClock},
    config::Config,
    database::{connect_database, run_migrations},
    digest::DigestKey,
    email::Mailer,
    events::EventHub,
    rate_limit::RateLimits,
    transcriptions::create_audio_directory,
};

/// The parts that an entry point may replace. The default is what production uses.
pub struct Dependencies {
    pub clock: Arc<dyn Clock>,
    pub purchase_verifier: Box<dyn PurchaseVerifier>,
    pub rate_limits: RateLimits,
}

impl Default for Dependencies {
    fn default() -> Self {
        Self {
            clock: Arc::new(SystemClock),
            purchase_verifier: Box::new(NoStore),
            rate_limits: RateLimits::default(),
        }
    }
}

#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Config,
    pub database: DatabaseConnection,
    pub mailer: Mailer,
    /// Cancelled to start a graceful shutdown.
    pub shutdown: CancellationToken,
    /// Work that outlives its request and that a shutdown waits for.
    pub(crate) tasks: TaskTracker,
    pub(crate) purchase_verifier: Box<dyn PurchaseVerifier>,
    pub(crate) rate_limits: RateLimits,
    pub(crate) token_signer: TokenSigner,
    pub(crate) secret_hasher: SecretHasher,
    pub(crate) digest_key: DigestKey,
    pub(crate) event_hub: EventHub,
    pub(crate) speech_engine: Option<SpeechEngine>,
    /// One per core, because decoding a recording occupies a thread.
    pub(crate) decoder_permits: Semaphore,
    pub(crate) summarizer: Summarizer,
    clock: Arc<dyn Clock>,
}

impl AppState {
    /// Checks the settings, connects to the database and applies pending migrations.
    pub async fn connect(config: Config, dependencies: Dependencies) -> anyhow::Result<Self> {
        let tasks = TaskTracker::new();
        let mailer = Mailer::new(config.mail.as_ref(), tasks.clone())?;
        let speech_engine = config
            .speech_engine
            .clone()
            .map(SpeechEngine::new)
            .transpose()
            .context("the SPEECH_ENGINE settings are invalid")?;
        if speech_engine.is_none() {
            tracing::warn!("SPEECH_ENGINE_URL is not set, so transcription is unavailable");
        }
        let summarizer = match config.summary_engine.clone() {
            Some(chat_config) => {
                Summarizer::chat(chat_config).context("the SUMMARY_ENGINE settings are invalid")?
            }
            None => Summarizer::extractive(),
        };
        create_audio_directory(&config.audio_directory)
            .await
            .context("cannot create AUDIO_DIRECTORY")?;
        let core_count = available_parallelism().map_or(1, NonZeroUsize::get);

        let database = connect_database(&config.database).await?;
        run_migrations(&database)
            .await
            .context("migration failed")?;

        Ok(Self(Arc::new(Services {
            database,
            mailer,
            shutdown: CancellationToken::new(),
            tasks,
            purchase_verifier: dependencies.purchase_verifier,
            rate_limits: dependencies.rate_limits,
            token_signer: TokenSigner::new(config.jwt_secret.as_bytes())?,
            secret_hasher: SecretHasher::new(core_count),
            digest_key: DigestKey::new(config.jwt_secret.as_bytes())?,
            event_hub: EventHub::default(),
            speech_engine,
            decoder_permits: Semaphore::new(core_count),
            summarizer,
            clock: dependencies.clock,
            config,
        })))
    }

    /// The current time in whole milliseconds, which PostgreSQL and JavaScript both preserve.
    pub fn now(&self) -> DateTime<Utc> {
        self.clock.now().trunc_subsecs(3)
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}
