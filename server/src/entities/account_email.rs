use sea_orm::entity::prelude::*;

use crate::language::Language;

/// The address for security notices, and the state of its confirmation.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "account_emails")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub account_id: Uuid,
    pub address: Option<String>,
    pub language: Language,
    pub pending_address: Option<String>,
    pub code_digest: Vec<u8>,
    pub code_expires_at: DateTimeUtc,
    /// Incorrect codes entered for `pending_address`.
    pub attempt_count: i32,
    pub send_window_ends_at: DateTimeUtc,
    /// Codes sent in the window that ends at `send_window_ends_at`.
    pub send_count: i32,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
