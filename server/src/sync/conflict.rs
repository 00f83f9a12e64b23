//! Comparison of incoming writes with the stored blobs.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sea_orm::{
    ColumnTrait, DatabaseTransaction, DbBackend, DbErr, EntityTrait, FromQueryResult, QueryFilter,
    Statement,
};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::{
    MAX_BATCH_BYTES,
    blob::{BlobBatchItem, BlobWrite, BlobWriteResult},
};
use crate::entities::sync_blob;

/// Only a write with the stored nonce can be a repeat, so only then is the ciphertext read.
const SELECT_STORED: &str = "
    SELECT stored.id, version, updated_at, deleted, sequence,
        octet_length(ciphertext) AS ciphertext_bytes,
        CASE WHEN stored.nonce = incoming.nonce THEN sha256(ciphertext) END AS ciphertext_hash
    FROM unnest($2::uuid[], $3::bytea[]) AS incoming (id, nonce)
    CROSS JOIN LATERAL (
        SELECT * FROM sync_blobs WHERE account_id = $1 AND id = incoming.id LIMIT 1
    ) AS stored";

#[derive(FromQueryResult)]
pub struct StoredBlob {
    id: Uuid,
    version: i32,
    updated_at: DateTime<Utc>,
    deleted: bool,
    sequence: i64,
    pub ciphertext_bytes: i32,
    ciphertext_hash: Option<Vec<u8>>,
}

pub enum Decision {
    Store,
    Repeat { sequence: i64 },
    Conflict,
}

/// A higher version wins, and a tie goes to the later `updatedAt`. A full tie is accepted only
/// from a device that has seen the stored blob.
pub fn decide_write(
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

pub async fn find_stored_blobs(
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
pub async fn attach_conflicting_blobs(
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
