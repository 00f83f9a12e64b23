//! Periodic cleanup. Every step is idempotent, so any number of instances may run it at once.

use std::fmt::Display;

use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::{email, link, quota, state::AppState, stats, sync, transcriptions};

/// Second, minute, hour, day, month, weekday.
const HOURLY: &str = "0 0 * * * *";

pub(crate) async fn start_scheduler(state: AppState) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    let cleanup = Job::new_async(HOURLY, move |_, _| {
        let state = state.clone();
        Box::pin(async move { run_cleanup(&state).await })
    })?;
    scheduler.add(cleanup).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Removes whatever has expired at the current time. A failed step does not stop the others.
pub async fn run_cleanup(state: &AppState) {
    let (database, now) = (&state.database, state.now());
    log_outcome(
        "uploads",
        transcriptions::delete_orphaned_uploads(&state.config.audio_directory).await,
    );
    log_outcome(
        "quota records",
        quota::delete_expired_records(database, now).await,
    );
    log_outcome(
        "link sessions",
        link::delete_expired_sessions(database, now).await,
    );
    log_outcome(
        "tombstones",
        sync::delete_expired_tombstones(database, now).await,
    );
    log_outcome(
        "unconfirmed addresses",
        email::delete_unconfirmed_addresses(database, now).await,
    );
    log_outcome(
        "install stats",
        stats::delete_stale_stats(database, now).await,
    );
    state.rate_limits.remove_idle_keys();
}

fn log_outcome(step: &str, outcome: Result<u64, impl Display>) {
    match outcome {
        Ok(0) => {}
        Ok(removed_count) => tracing::info!(step, removed_count, "cleanup"),
        Err(error) => tracing::warn!(step, "cleanup failed: {error}"),
    }
}
