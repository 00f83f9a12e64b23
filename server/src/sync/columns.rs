//! Set-based storage of a batch of blobs.

use chrono::{DateTime, Utc};
use sea_orm::{ActiveEnum, ConnectionTrait, DatabaseTransaction, DbBackend, DbErr, Statement};
use uuid::Uuid;

use super::blob::BlobWrite;

const UPSERT_BLOBS: &str = "
    INSERT INTO sync_blobs
        (account_id, stored_at, id, record_type, ciphertext, nonce, version, updated_at, deleted, sequence)
    SELECT $1, $2, * FROM unnest(
        $3::uuid[], $4::text[], $5::bytea[], $6::bytea[],
        $7::integer[], $8::timestamptz[], $9::boolean[], $10::bigint[])
    ON CONFLICT (account_id, id) DO UPDATE SET
        stored_at = excluded.stored_at, record_type = excluded.record_type,
        ciphertext = excluded.ciphertext, nonce = excluded.nonce, version = excluded.version,
        updated_at = excluded.updated_at, deleted = excluded.deleted, sequence = excluded.sequence";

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

    pub async fn upsert_rows(
        self,
        transaction: &DatabaseTransaction,
        account_id: Uuid,
        stored_at: DateTime<Utc>,
    ) -> Result<(), DbErr> {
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
                UPSERT_BLOBS,
                values,
            ))
            .await?;
        Ok(())
    }
}
