use sea_orm::entity::prelude::*;

use crate::plan::Plan;

/// Locking this row serializes every change to the account, its quota and its blobs.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "accounts")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// The id of the device that created the account.
    pub auth_subject: String,
    pub plan: Plan,
    /// The highest plan that the account may select without a purchase.
    pub entitled_plan: Plan,
    pub time_zone: String,
    /// The last stored quota day; `quota::day` derives the current one from it.
    pub quota_date: Date,
    pub quota_resets_at: DateTimeUtc,
    /// Part of every sync cursor; replacing it invalidates them all.
    pub sync_epoch: Uuid,
    pub last_sequence: i64,
    pub stored_bytes: i64,
    pub created_at: DateTimeUtc,
    pub deleted: bool,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
