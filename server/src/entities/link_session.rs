use sea_orm::entity::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum LinkState {
    Waiting,
    Answered,
    KeySent,
    Completed,
}

/// The messages relayed between the device that shows a link code and the one that scans it.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "link_sessions")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub code_hash: Vec<u8>,
    pub account_id: Uuid,
    pub state: LinkState,
    pub creator_device_id: Uuid,
    pub ephemeral_public_key: Vec<u8>,
    pub expires_at: DateTimeUtc,
    pub answer_device_id: Option<Uuid>,
    pub answer_ephemeral_public_key: Option<Vec<u8>>,
    pub answer_mac: Option<Vec<u8>>,
    pub encrypted_key: Option<Vec<u8>>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
