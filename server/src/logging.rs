//! Log output. Events name ids, counts and route templates, never text, audio, tokens or codes.

use std::io::IsTerminal;

use tracing::level_filters::LevelFilter;
use tracing_subscriber::{filter::Targets, prelude::*};

use crate::config::Environment;

/// Writes logs to standard error. `LOG_LEVEL` applies to Hushleaf's crates only, because libraries
/// log payloads at their verbose levels.
pub fn init_logging(environment: &Environment) -> anyhow::Result<()> {
    let level = environment
        .read_optional("LOG_LEVEL")?
        .unwrap_or(LevelFilter::INFO);
    let filter = Targets::new()
        .with_default(LevelFilter::ERROR)
        .with_target("symphonia", LevelFilter::OFF)
        .with_target("hushleaf", level);
    let output = tracing_subscriber::fmt::layer()
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .with_target(false);
    Ok(tracing_subscriber::registry()
        .with(output)
        .with(filter)
        .try_init()?)
}
