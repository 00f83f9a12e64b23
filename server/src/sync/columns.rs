//! Set-based storage of a batch of blobs.

use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveEnum, ColumnTrait, ConnectionTrait, DatabaseTransaction, DbBackend, DbErr, EntityTrait,
    QueryFilter, Statement,
};
use uuid::Uuid;

use super::blob::BlobWrite;
use crate::entities::sync_blob;

const INSERT_BLOBS: &str = "
    INSERT INTO sync_blobs
        (account_id, stored_at, id, record_type, ciphertext, nonce, version, updated_at, deleted, sequence)
    SELECT $1, $2, unnest($3::uuid[]), unnest($4::text[]), unnest($5::bytea[]), unnest($6::bytea[]),
        unnest($7::integer[]), unnest($8::timestamptz[]), unnest($9::boolean[]), unnest($10::bigint[])";

/// Rows as one array per column, so that a batch of any size is one prepared statement.
#[derive(Default)]
pub struct BlobColumns {
    ids: Vec<Uuid>,
    record_types: Vec<String>,
    ciphertexts: Vec<Vec<u8>>,
    nonces: Vec<Vec<u8>>,
    versions: Vec<i32>,
    update_times: Vec<DateTime<Utc>>,
    deleted_flags: Vec<bool>,
    sequences: Vec<i64>,
}

impl BlobColumns {
    pub fn push_row(
        &mut self,
        id: Uuid,
        write: BlobWrite,
        updated_at: DateTime<Utc>,
        sequence: i64,
    ) {
        self.ids.push(id);
        self.record_types.push(write.record_type.to_value());
        self.ciphertexts.push(write.ciphertext);
        self.nonces.push(write.nonce);
        self.versions.push(write.version);
        self.update_times.push(updated_at);
        self.deleted_flags.push(write.deleted);
        self.sequences.push(sequence);
    }

    /// Requires the account's lock, under which deleting and inserting is safe and is faster than
    /// `ON CONFLICT`.
    pub async fn store_rows(
        self,
        transaction: &DatabaseTransaction,
        account_id: Uuid,
        replaced_ids: Vec<Uuid>,
        stored_at: DateTime<Utc>,
    ) -> Result<(), DbErr> {
        if !replaced_ids.is_empty() {
            sync_blob::Entity::delete_many()
                .filter(sync_blob::Column::AccountId.eq(account_id))
                .filter(sync_blob::Column::Id.eq_any(replaced_ids))
                .exec(transaction)
                .await?;
        }
        let values = [
            account_id.into(),
            stored_at.into(),
            self.ids.into(),
            self.record_types.into(),
            self.ciphertexts.into(),
            self.nonces.into(),
            self.versions.into(),
            self.update_times.into(),
            self.deleted_flags.into(),
            self.sequences.into(),
        ];
        transaction
            .execute_raw(Statement::from_sql_and_values(
                DbBackend::Postgres,
                INSERT_BLOBS,
                values,
            ))
            .await?;
        Ok(())
    }
}
