//! Paged reading of blobs in sequence order.

use sea_orm::{
    ColumnTrait, DatabaseConnection, DbBackend, EntityTrait, PaginatorTrait, QueryFilter,
    QuerySelect, Select, Statement,
};
use uuid::Uuid;

use super::{
    MAX_BATCH_BLOBS, MAX_BATCH_BYTES,
    blob::BlobPage,
    cursor::{issue_cursor, validate_cursor},
};
use crate::{auth::Session, entities::sync_blob, error::ApiResult};

/// The running total reads only the length of each ciphertext, not its content.
const SELECT_PAGE: &str = "
    SELECT * FROM (
        SELECT *, sum(octet_length(ciphertext)) OVER (ORDER BY sequence) AS total_bytes
        FROM (
            SELECT * FROM sync_blobs
            WHERE account_id = $1 AND sequence > $2
            ORDER BY sequence
            LIMIT $3
        ) AS candidates
    ) AS measured
    WHERE total_bytes <= $4
    ORDER BY sequence";

pub async fn read_page(
    database: &DatabaseConnection,
    Session { device, account }: &Session,
    since: Option<&str>,
) -> ApiResult<BlobPage> {
    let presented_sequence =
        since.map_or(Ok(0), |since| validate_cursor(account, device, since))?;

    let values = [
        account.id.into(),
        presented_sequence.into(),
        (MAX_BATCH_BLOBS as i64).into(),
        (MAX_BATCH_BYTES as i64).into(),
    ];
    let rows = sync_blob::Entity::find()
        .from_raw_sql(Statement::from_sql_and_values(
            DbBackend::Postgres,
            SELECT_PAGE,
            values,
        ))
        .all(database)
        .await?;
    let (issued_sequence, remaining_count) = match rows.last() {
        Some(row) if row.sequence < account.last_sequence => (
            row.sequence,
            select_sequences_after(account.id, row.sequence)
                .count(database)
                .await?,
        ),
        Some(row) => (row.sequence, 0),
        None => (presented_sequence, 0),
    };

    Ok(BlobPage {
        blobs: rows.into_iter().map(Into::into).collect(),
        cursor: issue_cursor(
            database,
            account,
            device,
            presented_sequence,
            issued_sequence,
        )
        .await?,
        has_more: remaining_count > 0,
        remaining_count,
    })
}

pub fn select_sequences_after(account_id: Uuid, sequence: i64) -> Select<sync_blob::Entity> {
    sync_blob::Entity::find()
        .select_only()
        .column(sync_blob::Column::Sequence)
        .filter(sync_blob::Column::AccountId.eq(account_id))
        .filter(sync_blob::Column::Sequence.gt(sequence))
}
