//! Conflict detection and set-based storage of a batch of writes.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, SubsecRound, Utc};
use sea_orm::{
    ActiveEnum, ActiveModelTrait, ActiveValue::Set, ColumnTrait, ConnectionTrait,
    DatabaseTransaction, DbBackend, DbErr, EntityTrait, FromQueryResult, IntoActiveModel,
    QueryFilter, Statement, TransactionTrait,
};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::{
    BLOB_OVERHEAD_BYTES, MAX_ACCOUNT_BYTES, MAX_BATCH_BLOBS, MAX_BATCH_BYTES, MAX_BLOB_BYTES,
    blob::{BlobBatchItem, BlobWrite, BlobWriteResult, BlobWriteStatus},
};
use crate::{
    accounts::lock_account,
    auth::Session,
    entities::sync_blob,
    error::{ApiError, ApiResult},
    events::{Audience, EventType, publish_event},
    state::AppState,
};

/// Only a write with the stored nonce can be a repeat, so only then is the ciphertext read.
const SELECT_STORED: &str = "
    SELECT stored.id, version, updated_at, deleted, sequence,
        octet_length(ciphertext) AS ciphertext_bytes,
        CASE WHEN stored.nonce = incoming.nonce THEN sha256(ciphertext) END AS ciphertext_hash
    FROM unnest($2::uuid[], $3::bytea[]) AS incoming (id, nonce)
    CROSS JOIN LATERAL (
        SELECT * FROM sync_blobs WHERE account_id = $1 AND id = incoming.id LIMIT 1
    ) AS stored";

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

#[derive(FromQueryResult)]
struct StoredBlob {
    id: Uuid,
    version: i32,
    updated_at: DateTime<Utc>,
    deleted: bool,
    sequence: i64,
    ciphertext_bytes: i32,
    ciphertext_hash: Option<Vec<u8>>,
}

enum Decision {
    Store,
    Repeat { sequence: i64 },
    Conflict,
}

/// Applies the writes in one transaction, and returns one result per write, in order.
pub async fn write_blobs(
    state: &AppState,
    session: &Session,
    items: Vec<BlobBatchItem>,
) -> ApiResult<Vec<BlobWriteResult>> {
    validate_batch(&items)?;
    let now = state.now();
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, session.account.id).await?;
    let stored_blobs = find_stored_blobs(&transaction, account.id, &items).await?;

    let mut results = Vec::with_capacity(items.len());
    let mut columns = BlobColumns::default();
    let (mut last_sequence, mut stored_bytes) = (account.last_sequence, account.stored_bytes);
    for BlobBatchItem { id, write } in items {
        let stored = stored_blobs.get(&id);
        let updated_at = write.updated_at.unwrap_or(now).trunc_subsecs(3);
        let (status, sequence) = match decide_write(&write, updated_at, stored) {
            Decision::Conflict => (BlobWriteStatus::Conflict, None),
            Decision::Repeat { sequence } => (BlobWriteStatus::Stored, Some(sequence)),
            Decision::Store => {
                last_sequence += 1;
                stored_bytes += write.ciphertext.len() as i64
                    + stored.map_or(BLOB_OVERHEAD_BYTES, |stored| {
                        -i64::from(stored.ciphertext_bytes)
                    });
                columns.push_row(id, write, updated_at, last_sequence);
                (BlobWriteStatus::Stored, Some(last_sequence))
            }
        };
        results.push(BlobWriteResult {
            id,
            status,
            sequence,
            blob: None,
        });
    }
    // A full account can still shrink.
    if stored_bytes > MAX_ACCOUNT_BYTES.max(account.stored_bytes) {
        return Err(ApiError::StorageFull {
            limit: MAX_ACCOUNT_BYTES,
            used: stored_bytes,
        });
    }
    attach_conflicting_blobs(&transaction, account.id, &stored_blobs, &mut results).await?;

    if last_sequence > account.last_sequence {
        let audience = Audience::OtherDevices {
            account_id: account.id,
            device_id: session.device.id,
        };
        columns.upsert_rows(&transaction, account.id, now).await?;
        let mut account = account.into_active_model();
        account.last_sequence = Set(last_sequence);
        account.stored_bytes = Set(stored_bytes);
        account.update(&transaction).await?;
        publish_event(&transaction, audience, EventType::Blobs).await?;
    }
    transaction.commit().await?;
    Ok(results)
}

fn validate_batch(items: &[BlobBatchItem]) -> ApiResult<()> {
    let check_limit = |name: &str, value: usize, limit: usize| {
        if value > limit {
            return Err(ApiError::PayloadTooLarge(format!(
                "{name}={value} exceeds the limit={limit}"
            )));
        }
        Ok(())
    };
    let sizes = items.iter().map(|item| item.write.ciphertext.len());
    check_limit("blobCount", items.len(), MAX_BATCH_BLOBS)?;
    check_limit(
        "blobBytes",
        sizes.clone().max().unwrap_or(0),
        MAX_BLOB_BYTES,
    )?;
    check_limit("batchBytes", sizes.sum(), MAX_BATCH_BYTES)?;

    let mut ids = HashSet::new();
    match items.iter().find(|item| !ids.insert(item.id)) {
        Some(item) => Err(ApiError::InvalidRequest(format!(
            "id={} occurs twice in blobs",
            item.id
        ))),
        None => Ok(()),
    }
}

/// A higher version wins, and a tie goes to the later `updatedAt`. A full tie is accepted only
/// from a device that has seen the stored blob.
fn decide_write(
    write: &BlobWrite,
    updated_at: DateTime<Utc>,
    stored: Option<&StoredBlob>,
) -> Decision {
    let Some(stored) = stored else {
        return match write.base_sequence {
            None | Some(0) => Decision::Store,
            Some(_) => Decision::Conflict,
        };
    };
    let is_repeat = (write.version, write.deleted) == (stored.version, stored.deleted)
        && stored
            .ciphertext_hash
            .as_ref()
            .is_some_and(|hash| hash[..] == Sha256::digest(&write.ciphertext)[..]);
    if is_repeat {
        return Decision::Repeat {
            sequence: stored.sequence,
        };
    }
    let ordering = (write.version, updated_at).cmp(&(stored.version, stored.updated_at));
    let is_accepted = match write.base_sequence {
        Some(base_sequence) => base_sequence == stored.sequence && ordering.is_ge(),
        None => ordering.is_gt(),
    };
    if is_accepted {
        Decision::Store
    } else {
        Decision::Conflict
    }
}

async fn find_stored_blobs(
    transaction: &DatabaseTransaction,
    account_id: Uuid,
    items: &[BlobBatchItem],
) -> Result<HashMap<Uuid, StoredBlob>, DbErr> {
    let (ids, nonces): (Vec<_>, Vec<_>) = items
        .iter()
        .map(|item| (item.id, item.write.nonce.clone()))
        .unzip();
    let values = [account_id.into(), ids.into(), nonces.into()];
    let statement = Statement::from_sql_and_values(DbBackend::Postgres, SELECT_STORED, values);
    let blobs = StoredBlob::find_by_statement(statement)
        .all(transaction)
        .await?;
    Ok(blobs.into_iter().map(|blob| (blob.id, blob)).collect())
}

/// Adds the stored blob to each conflict, up to the size limit of a reply.
async fn attach_conflicting_blobs(
    transaction: &DatabaseTransaction,
    account_id: Uuid,
    stored_blobs: &HashMap<Uuid, StoredBlob>,
    results: &mut [BlobWriteResult],
) -> Result<(), DbErr> {
    let mut results_by_id = HashMap::new();
    let mut reply_bytes = 0;
    for result in results
        .iter_mut()
        .filter(|result| result.sequence.is_none())
    {
        let Some(stored) = stored_blobs.get(&result.id) else {
            result.blob = Some(None);
            continue;
        };
        reply_bytes += stored.ciphertext_bytes as usize;
        if reply_bytes <= MAX_BATCH_BYTES {
            results_by_id.insert(result.id, result);
        }
    }
    if results_by_id.is_empty() {
        return Ok(());
    }
    let rows = sync_blob::Entity::find()
        .filter(sync_blob::Column::AccountId.eq(account_id))
        .filter(sync_blob::Column::Id.eq_any(results_by_id.keys().copied().collect::<Vec<_>>()))
        .all(transaction)
        .await?;
    for row in rows {
        if let Some(result) = results_by_id.get_mut(&row.id) {
            result.blob = Some(Some(row.into()));
        }
    }
    Ok(())
}

/// Rows as one array per column, so that a batch of any size is one prepared statement.
#[derive(Default)]
struct BlobColumns {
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
    fn push_row(&mut self, id: Uuid, write: BlobWrite, updated_at: DateTime<Utc>, sequence: i64) {
        self.ids.push(id);
        self.record_types.push(write.record_type.to_value());
        self.ciphertexts.push(write.ciphertext);
        self.nonces.push(write.nonce);
        self.versions.push(write.version);
        self.update_times.push(updated_at);
        self.deleted_flags.push(write.deleted);
        self.sequences.push(sequence);
    }

    async fn upsert_rows(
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
