use sea_orm::entity::prelude::*;

/// A revoked device keeps its row, without credentials, so that it can be told of the revocation.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "devices")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub account_id: Uuid,
    pub secret_hash: String,
    pub name: String,
    pub public_key: Vec<u8>,
    /// Only tokens that carry this value are valid. Signing out increments it.
    pub token_generation: i32,
    /// The highest sync cursor issued to this device.
    pub issued_sequence: i64,
    /// The last sync cursor that this device presented.
    pub presented_sequence: i64,
    pub linked_at: DateTimeUtc,
    pub revoked: bool,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::account::Entity",
        from = "Column::AccountId",
        to = "super::account::Column::Id"
    )]
    Account,
}

impl Related<super::account::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Account.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
