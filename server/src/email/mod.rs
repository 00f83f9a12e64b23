//! Security notices by email. The address is optional and never signs anyone in.

mod mailer;
mod messages;
mod routes;

use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveValue::Set, ColumnTrait, ConnectionTrait, DatabaseConnection, DbErr, EntityTrait,
    QueryFilter,
};
use uuid::Uuid;

pub use mailer::Mailer;
pub(crate) use messages::Notice;
pub(crate) use routes::build_routes;

use crate::{entities::account_email, language::Language};

pub(crate) struct Recipient {
    address: String,
    language: Language,
}

/// Returns the account's confirmed address, if it has one.
pub(crate) async fn find_recipient(
    database: &impl ConnectionTrait,
    account_id: Uuid,
) -> Result<Option<Recipient>, DbErr> {
    let row = account_email::Entity::find_by_id(account_id)
        .one(database)
        .await?;
    Ok(row.and_then(|row| {
        Some(Recipient {
            address: row.address?,
            language: row.language,
        })
    }))
}

pub(crate) async fn delete_unconfirmed_addresses(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> Result<u64, DbErr> {
    let result = account_email::Entity::update_many()
        .set(account_email::ActiveModel {
            pending_address: Set(None),
            ..Default::default()
        })
        .filter(account_email::Column::PendingAddress.is_not_null())
        .filter(account_email::Column::CodeExpiresAt.lte(now))
        .exec(database)
        .await?;
    Ok(result.rows_affected)
}
