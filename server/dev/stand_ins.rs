use std::sync::atomic::{AtomicI32, Ordering};

use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use hushleaf_server::{billing::PurchaseVerifier, clock::Clock, error::ApiResult, plan::Plan};
use uuid::Uuid;

/// Approves every purchase.
pub struct ApprovingVerifier;

#[async_trait]
impl PurchaseVerifier for ApprovingVerifier {
    async fn verify_purchase(&self, _account_id: Uuid, _plan: Plan) -> ApiResult<()> {
        Ok(())
    }
}

/// The system time plus an adjustable offset.
#[derive(Default)]
pub struct OffsetClock {
    offset_sec: AtomicI32,
}

impl OffsetClock {
    pub fn set_offset(&self, offset_sec: i32) {
        self.offset_sec.store(offset_sec, Ordering::SeqCst);
    }
}

impl Clock for OffsetClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now() + TimeDelta::seconds(self.offset_sec.load(Ordering::SeqCst).into())
    }
}
