//! Request rate limits. They are kept in memory, so each instance applies them separately.

use std::{hash::Hash, net::IpAddr, num::NonZeroU32};

use governor::{DefaultKeyedRateLimiter, Quota, clock::Clock};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

pub struct RateLimits {
    pub account_creations_per_address: RateLimit<IpAddr>,
    pub sign_ins_per_address: RateLimit<IpAddr>,
    pub stats_reports_per_address: RateLimit<IpAddr>,
    pub requests_per_device: RateLimit<Uuid>,
    pub engine_requests_per_account: RateLimit<Uuid>,
    pub link_codes_per_account: RateLimit<Uuid>,
    pub email_codes_per_recipient: RateLimit<String>,
}

impl RateLimits {
    /// Builds the production limits, each multiplied by `factor`.
    pub fn scaled_by(factor: NonZeroU32) -> Self {
        let scale =
            |count| NonZeroU32::new(count).map_or(factor, |count| count.saturating_mul(factor));
        Self {
            account_creations_per_address: RateLimit::new(Quota::per_hour(scale(20))),
            sign_ins_per_address: RateLimit::new(Quota::per_minute(scale(60))),
            stats_reports_per_address: RateLimit::new(Quota::per_hour(scale(60))),
            requests_per_device: RateLimit::new(Quota::per_minute(scale(1200))),
            engine_requests_per_account: RateLimit::new(Quota::per_minute(scale(30))),
            link_codes_per_account: RateLimit::new(Quota::per_hour(scale(60))),
            email_codes_per_recipient: RateLimit::new(Quota::per_hour(scale(10))),
        }
    }

    pub fn remove_idle_keys(&self) {
        self.account_creations_per_address.remove_idle_keys();
        self.sign_ins_per_address.remove_idle_keys();
        self.stats_reports_per_address.remove_idle_keys();
        self.requests_per_device.remove_idle_keys();
        self.engine_requests_per_account.remove_idle_keys();
        self.link_codes_per_account.remove_idle_keys();
        self.email_codes_per_recipient.remove_idle_keys();
    }
}

impl Default for RateLimits {
    fn default() -> Self {
        Self::scaled_by(NonZeroU32::MIN)
    }
}

pub struct RateLimit<Key: Clone + Eq + Hash>(DefaultKeyedRateLimiter<Key>);

impl<Key: Clone + Eq + Hash> RateLimit<Key> {
    pub fn new(quota: Quota) -> Self {
        Self(DefaultKeyedRateLimiter::keyed(quota))
    }

    /// Counts one request against `key`.
    pub fn check_key(&self, key: &Key) -> ApiResult<()> {
        self.0
            .check_key(key)
            .map_err(|not_until| ApiError::RateLimited {
                retry_delay: not_until.wait_time_from(self.0.clock().now()),
            })
    }

    fn remove_idle_keys(&self) {
        self.0.retain_recent();
        self.0.shrink_to_fit();
    }
}
