//! The period over which a daily quota is counted.

use chrono::{DateTime, Days, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::Tz;

use crate::entities::account;

/// The shortest day that daylight saving produces in any zone.
const MIN_DAY_LENGTH: TimeDelta = TimeDelta::hours(22);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct QuotaDay {
    pub date: NaiveDate,
    pub resets_at: DateTime<Utc>,
}

impl QuotaDay {
    /// The local calendar day that contains `now`.
    pub fn containing(now: DateTime<Utc>, time_zone: Tz) -> Self {
        Self::on_date(now.with_timezone(&time_zone).date_naive(), time_zone)
    }

    /// The account's quota day at `now`.
    ///
    /// This is the local calendar day, except just after a change of zone: the stored day runs
    /// until its reset time, and the next one has a later date and a full length. So no series of
    /// zone changes brings a reset forward or repeats a date.
    pub fn of_account(account: &account::Model, now: DateTime<Utc>) -> Self {
        let stored = Self {
            date: account.quota_date,
            resets_at: account.quota_resets_at,
        };
        if now < stored.resets_at {
            return stored;
        }
        let time_zone = account.time_zone.parse().unwrap_or(Tz::UTC);
        let mut day = Self::containing(now, time_zone);
        while day.date <= stored.date || day.resets_at < stored.resets_at + MIN_DAY_LENGTH {
            day = Self::on_date(day.date + Days::new(1), time_zone);
        }
        day
    }

    fn on_date(date: NaiveDate, time_zone: Tz) -> Self {
        // Where daylight saving skips midnight, the next day starts at its first existing time.
        let mut local_time = (date + Days::new(1)).and_time(NaiveTime::MIN);
        loop {
            if let Some(resets_at) = local_time.and_local_timezone(time_zone).earliest() {
                return Self {
                    date,
                    resets_at: resets_at.to_utc(),
                };
            }
            local_time += TimeDelta::minutes(15);
        }
    }
}
