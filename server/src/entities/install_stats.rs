use sea_orm::entity::prelude::*;

/// The latest counts of one installation. It has a date rather than a time, so that a row cannot
/// be correlated with the requests of an account.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "install_stats")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub install_id: Uuid,
    pub journal_count: i32,
    pub entry_count: i32,
    pub summary_count: i32,
    pub reported_on: Date,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
