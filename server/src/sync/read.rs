//! Paged reading of blobs in sequence order.

use sea_orm::{
    ColumnTrait, DatabaseConnection, DbBackend, DbErr, EntityTrait, PaginatorTrait, QueryFilter,
    QuerySelect, Statement,
    sea_query::{Expr, Func},
};
use uuid::Uuid;

use super::{MAX_BATCH_BLOBS, MAX_BATCH_BYTES, blob::BlobPage, cursor::Cursor};
use crate::{
    auth::Session,
    entities::{device, sync_blob},
    error::{ApiError, ApiResult},
};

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
    session: &Session,
    since: Option<&str>,
) -> ApiResult<BlobPage> {
    let account = &session.account;
    let presented_sequence = since.map_or(Ok(0), |since| validate_cursor(session, since))?;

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
            count_blobs_after(database, account.id, row.sequence).await?,
        ),
        Some(row) => (row.sequence, 0),
        None => (presented_sequence, 0),
    };
    record_cursors(
        database,
        &session.device,
        presented_sequence,
        issued_sequence,
    )
    .await?;

    Ok(BlobPage {
        blobs: rows.into_iter().map(Into::into).collect(),
        cursor: Cursor {
            epoch: account.sync_epoch,
            sequence: issued_sequence,
        }
        .encode(),
        has_more: remaining_count > 0,
        remaining_count,
    })
}

pub async fn count_blobs_after(
    database: &DatabaseConnection,
    account_id: Uuid,
    sequence: i64,
) -> Result<u64, DbErr> {
    sync_blob::Entity::find()
        .select_only()
        .column(sync_blob::Column::Sequence)
        .filter(sync_blob::Column::AccountId.eq(account_id))
        .filter(sync_blob::Column::Sequence.gt(sequence))
        .count(database)
        .await
}

/// A cursor beyond the last one issued to the device means that the database was restored from
/// a backup and has lost writes.
fn validate_cursor(Session { device, account }: &Session, since: &str) -> ApiResult<i64> {
    Cursor::decode(since)
        .filter(|cursor| cursor.epoch == account.sync_epoch)
        .map(|cursor| cursor.sequence)
        .filter(|sequence| (0..=device.issued_sequence).contains(sequence))
        .ok_or(ApiError::CursorInvalid)
}

async fn record_cursors(
    database: &DatabaseConnection,
    device: &device::Model,
    presented_sequence: i64,
    issued_sequence: i64,
) -> Result<(), DbErr> {
    if presented_sequence == device.presented_sequence && issued_sequence <= device.issued_sequence
    {
        return Ok(());
    }
    let highest_issued = Func::greatest([
        Expr::col(device::Column::IssuedSequence),
        issued_sequence.into(),
    ]);
    device::Entity::update_many()
        .col_expr(device::Column::PresentedSequence, presented_sequence.into())
        .col_expr(device::Column::IssuedSequence, highest_issued.into())
        .filter(device::Column::Id.eq(device.id))
        .filter(device::Column::AccountId.eq(device.account_id))
        .exec(database)
        .await?;
    Ok(())
}
