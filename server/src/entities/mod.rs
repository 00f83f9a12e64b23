//! SeaORM entities, one per table.

pub mod account;
pub mod account_email;
pub mod charge_receipt;
pub mod daily_usage;
pub mod device;
pub mod install_stats;
pub mod link_session;
pub mod quota_reservation;
pub mod sync_blob;
