//! Daily quotas: the account's local day, its usage, and reservations for work in progress.

mod day;
mod reservation;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use sea_orm::{ColumnTrait, ConnectionTrait, DatabaseConnection, DbErr, EntityTrait, QueryFilter};
use uuid::Uuid;

pub use day::QuotaDay;
pub(crate) use reservation::{Charge, Reservation, has_receipt};

use crate::entities::{charge_receipt, daily_usage, quota_reservation};

/// Only the current day's usage is read; the margin covers every time zone.
const USAGE_RETENTION: TimeDelta = TimeDelta::days(7);

pub(crate) async fn get_usage(
    database: &impl ConnectionTrait,
    account_id: Uuid,
    date: NaiveDate,
) -> Result<daily_usage::Model, DbErr> {
    let usage = daily_usage::Entity::find_by_id((account_id, date))
        .one(database)
        .await?;
    Ok(usage.unwrap_or(daily_usage::Model {
        account_id,
        date,
        transcriptions: 0,
        recording_sec: 0,
        summaries: 0,
    }))
}

pub(crate) async fn delete_expired_records(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> Result<u64, DbErr> {
    let reservations = quota_reservation::Entity::delete_many()
        .filter(quota_reservation::Column::ExpiresAt.lte(now))
        .exec(database)
        .await?;
    let receipts = charge_receipt::Entity::delete_many()
        .filter(charge_receipt::Column::ExpiresAt.lte(now))
        .exec(database)
        .await?;
    let usage = daily_usage::Entity::delete_many()
        .filter(daily_usage::Column::Date.lt((now - USAGE_RETENTION).date_naive()))
        .exec(database)
        .await?;
    Ok(reservations.rows_affected + receipts.rows_affected + usage.rows_affected)
}
