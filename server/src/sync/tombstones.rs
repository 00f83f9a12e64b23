//! Expiry of the blobs that record deletions.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, Condition, DatabaseConnection, DbBackend,
    DbErr, EntityTrait, FromQueryResult, IntoActiveModel, QueryFilter, QuerySelect, Statement,
    TransactionTrait,
};
use uuid::Uuid;

use super::BLOB_OVERHEAD_BYTES;
use crate::{accounts::try_lock_account, entities::sync_blob};

const TOMBSTONE_RETENTION: TimeDelta = TimeDelta::days(30);

/// A device has received a tombstone once it presents a cursor at or past it.
const DELETE_RECEIVED_TOMBSTONES: &str = "
    WITH purged AS (
        DELETE FROM sync_blobs
        WHERE account_id = $1 AND deleted AND stored_at <= $2 AND sequence <= (
            SELECT min(presented_sequence) FROM devices WHERE account_id = $1 AND NOT revoked)
        RETURNING octet_length(ciphertext) AS ciphertext_bytes)
    SELECT count(*) AS blob_count, coalesce(sum(ciphertext_bytes), 0) AS ciphertext_bytes FROM purged";

#[derive(Default, FromQueryResult)]
struct Purged {
    blob_count: i64,
    ciphertext_bytes: i64,
}

/// Deletes the tombstones that are 30 days old and that every linked device has received.
pub async fn delete_expired_tombstones(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> Result<u64, DbErr> {
    let cutoff = now - TOMBSTONE_RETENTION;
    let account_ids: Vec<Uuid> = sync_blob::Entity::find()
        .select_only()
        .column(sync_blob::Column::AccountId)
        .distinct()
        // A bare column rather than a bound `true`, so that the partial index applies.
        .filter(Condition::all().add(sync_blob::Column::Deleted.into_expr()))
        .filter(sync_blob::Column::StoredAt.lte(cutoff))
        .into_tuple()
        .all(database)
        .await?;

    let mut deleted_count = 0;
    for account_id in account_ids {
        deleted_count += delete_account_tombstones(database, account_id, cutoff).await?;
    }
    Ok(deleted_count)
}

async fn delete_account_tombstones(
    database: &DatabaseConnection,
    account_id: Uuid,
    cutoff: DateTime<Utc>,
) -> Result<u64, DbErr> {
    let transaction = database.begin().await?;
    let Some(account) = try_lock_account(&transaction, account_id).await? else {
        return Ok(0);
    };
    let values = [account_id.into(), cutoff.into()];
    let statement =
        Statement::from_sql_and_values(DbBackend::Postgres, DELETE_RECEIVED_TOMBSTONES, values);
    let purged = Purged::find_by_statement(statement)
        .one(&transaction)
        .await?
        .unwrap_or_default();

    let stored_bytes =
        account.stored_bytes - purged.ciphertext_bytes - purged.blob_count * BLOB_OVERHEAD_BYTES;
    let mut account = account.into_active_model();
    account.stored_bytes = Set(stored_bytes);
    account.update(&transaction).await?;
    transaction.commit().await?;
    Ok(purged.blob_count.unsigned_abs())
}
