//! Atomic quota reservation.
//!
//! A request reserves one unit, does its work, and only then is charged. The reservation is a
//! lease that the request keeps renewing, so it lapses soon after its server dies.

use std::{convert::Infallible, time::Duration};

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, ConnectionTrait, DbErr, EntityTrait,
    IntoActiveModel, PaginatorTrait, QueryFilter, TransactionTrait,
};
use tokio::{
    runtime::Handle,
    time::{Instant, sleep},
};
use uuid::Uuid;

use super::{QuotaDay, get_usage};
use crate::{
    accounts::lock_account,
    database::upsert_model,
    entities::{
        charge_receipt,
        quota_reservation::{self, Resource},
    },
    error::{ApiError, ApiResult},
    state::AppState,
};

const LEASE_DURATION: TimeDelta = TimeDelta::seconds(20);
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(5);
/// Longer than a lease, so that a request outlasts the reservations of a dead server.
const CONTENTION_TIMEOUT: Duration = Duration::from_secs(25);
const CONTENTION_POLL_INTERVAL: Duration = Duration::from_millis(250);
const RECEIPT_LIFETIME: TimeDelta = TimeDelta::hours(24);

pub enum Charge {
    Transcription { recording_sec: i32 },
    Summary,
}

/// Dropping a reservation releases it without a charge.
pub struct Reservation {
    state: AppState,
    row: quota_reservation::Model,
    request_digest: Vec<u8>,
    runtime: Handle,
}

/// Whether the account was charged for this request in the last 24 hours.
pub async fn has_receipt(
    database: &impl ConnectionTrait,
    account_id: Uuid,
    request_digest: &[u8],
    now: DateTime<Utc>,
) -> Result<bool, DbErr> {
    let receipt = charge_receipt::Entity::find_by_id((account_id, request_digest.to_vec()))
        .one(database)
        .await?;
    Ok(receipt.is_some_and(|receipt| now < receipt.expires_at))
}

impl Reservation {
    /// Reserves one unit of `resource`. A request that has a receipt is admitted even over the
    /// limit.
    ///
    /// While the remaining quota is held by requests that may yet fail, this waits for their
    /// outcome: after `quota_exceeded` the app does not try again until the next day.
    pub async fn acquire(
        state: &AppState,
        account_id: Uuid,
        resource: Resource,
        request_digest: &[u8],
    ) -> ApiResult<Self> {
        let deadline = Instant::now() + CONTENTION_TIMEOUT;
        loop {
            if let Some(reservation) =
                Self::try_acquire(state, account_id, resource, request_digest).await?
            {
                return Ok(reservation);
            }
            if Instant::now() >= deadline {
                return Err(ApiError::RateLimited {
                    retry_delay: CONTENTION_TIMEOUT,
                });
            }
            sleep(CONTENTION_POLL_INTERVAL).await;
        }
    }

    async fn try_acquire(
        state: &AppState,
        account_id: Uuid,
        resource: Resource,
        request_digest: &[u8],
    ) -> ApiResult<Option<Self>> {
        let transaction = state.database.begin().await?;
        let account = lock_account(&transaction, account_id).await?;
        let now = state.now();
        let date = QuotaDay::of_account(&account, now).date;
        let usage = get_usage(&transaction, account_id, date).await?;
        let limits = account.plan.limits();
        let (limit, used) = match resource {
            Resource::Transcription => (limits.transcriptions_per_day, usage.transcriptions),
            Resource::Summary => (Some(limits.summaries_per_day), usage.summaries),
        };
        let is_resend = has_receipt(&transaction, account_id, request_digest, now).await?;

        if let Some(limit) = limit
            && !is_resend
        {
            if used >= limit {
                return Err(ApiError::QuotaExceeded {
                    limit: limit.into(),
                    used: used.into(),
                });
            }
            let reserved_count = quota_reservation::Entity::find()
                .filter(quota_reservation::Column::AccountId.eq(account_id))
                .filter(quota_reservation::Column::Date.eq(date))
                .filter(quota_reservation::Column::Resource.eq(resource))
                .filter(quota_reservation::Column::ExpiresAt.gt(now))
                .count(&transaction)
                .await?;
            if reserved_count >= limit.abs_diff(used).into() {
                return Ok(None);
            }
        }

        let row = quota_reservation::Model {
            account_id,
            id: Uuid::new_v4(),
            date,
            resource,
            expires_at: now + LEASE_DURATION,
        };
        let row = row.into_active_model().insert(&transaction).await?;
        transaction.commit().await?;
        Ok(Some(Self {
            state: state.clone(),
            row,
            request_digest: request_digest.to_vec(),
            runtime: Handle::current(),
        }))
    }

    /// Runs `work` while renewing the lease.
    pub async fn hold_during<T>(&self, work: impl Future<Output = T>) -> T {
        tokio::select! {
            output = work => output,
            never = self.renew_lease_forever() => match never {},
        }
    }

    async fn renew_lease_forever(&self) -> Infallible {
        loop {
            sleep(LEASE_RENEWAL_INTERVAL).await;
            let mut row = self.row.clone().into_active_model();
            row.expires_at = Set(self.state.now() + LEASE_DURATION);
            if let Err(error) = row.update(&self.state.database).await {
                tracing::warn!(reservation_id = %self.row.id, "lease renewal failed: {error}");
            }
        }
    }

    /// Converts the reservation into usage on the day on which it was made. A resend is free.
    pub async fn commit_charge(self, charge: Charge) -> ApiResult<()> {
        let quota_reservation::Model {
            account_id,
            id,
            date,
            ..
        } = self.row;
        let now = self.state.now();
        let transaction = self.state.database.begin().await?;
        lock_account(&transaction, account_id).await?;
        quota_reservation::Entity::delete_by_id((account_id, id))
            .exec(&transaction)
            .await?;

        if !has_receipt(&transaction, account_id, &self.request_digest, now).await? {
            let mut usage = get_usage(&transaction, account_id, date).await?;
            match charge {
                Charge::Summary => usage.summaries += 1,
                Charge::Transcription { recording_sec } => {
                    usage.transcriptions += 1;
                    usage.recording_sec += recording_sec;
                }
            }
            let receipt = charge_receipt::Model {
                account_id,
                request_digest: self.request_digest.clone(),
                expires_at: now + RECEIPT_LIFETIME,
            };
            upsert_model(&transaction, usage.into_active_model()).await?;
            upsert_model(&transaction, receipt.into_active_model()).await?;
        }
        Ok(transaction.commit().await?)
    }
}

impl Drop for Reservation {
    /// Also runs when a client disconnects. After a charge the row is already gone.
    fn drop(&mut self) {
        let (database, key) = (
            self.state.database.clone(),
            (self.row.account_id, self.row.id),
        );
        let release = async move {
            if let Err(error) = quota_reservation::Entity::delete_by_id(key)
                .exec(&database)
                .await
            {
                tracing::warn!(reservation_id = %key.1, "release failed; the lease will lapse: {error}");
            }
        };
        self.state.tasks.spawn_on(release, &self.runtime);
    }
}
