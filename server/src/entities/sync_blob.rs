use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Deserialize, Serialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum RecordType {
    Journal,
    Entry,
    Summary,
}

/// The latest version of one encrypted record.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "sync_blobs")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub account_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub record_type: RecordType,
    pub ciphertext: Vec<u8>,
    pub nonce: Vec<u8>,
    pub version: i32,
    /// The writing device's time, which breaks version ties.
    pub updated_at: DateTimeUtc,
    pub deleted: bool,
    pub sequence: i64,
    /// The server's time, from which a tombstone's retention is counted.
    pub stored_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
