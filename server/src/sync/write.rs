//! The transaction that applies a batch of writes.

use std::collections::HashSet;

use chrono::SubsecRound;
use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, DatabaseTransaction, IntoActiveModel, TransactionTrait,
};

use super::{
    BLOB_OVERHEAD_BYTES, MAX_ACCOUNT_BYTES, MAX_BATCH_BLOBS, MAX_BATCH_BYTES, MAX_BLOB_BYTES,
    blob::{BlobBatchItem, BlobBatchResult, BlobWriteResult, BlobWriteStatus},
    columns::BlobColumns,
    conflict::{Decision, attach_conflicting_blobs, decide_write, find_stored_blobs},
    cursor::{issue_cursor, validate_cursor},
    read::select_sequences_after,
};
use crate::{
    accounts::lock_account,
    auth::Session,
    entities::{account, device},
    error::{ApiError, ApiResult},
    events::{Audience, EventType, publish_event},
    state::AppState,
};

/// Applies the writes in one transaction, and returns one result per write, in order.
pub async fn write_blobs(
    state: &AppState,
    session: &Session,
    items: Vec<BlobBatchItem>,
    since: Option<&str>,
) -> ApiResult<BlobBatchResult> {
    validate_batch(&items)?;
    let now = state.now();
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, session.account.id).await?;
    let up_to_date_sequence = check_cursor(&transaction, &account, &session.device, since).await?;
    let stored_blobs = find_stored_blobs(&transaction, account.id, &items).await?;

    let mut results = Vec::with_capacity(items.len());
    let (mut columns, mut replaced_ids) = (BlobColumns::default(), Vec::new());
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
                replaced_ids.extend(stored.map(|_| id));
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
    let cursor = match up_to_date_sequence {
        Some(presented_sequence) => Some(
            issue_cursor(
                &transaction,
                &account,
                &session.device,
                presented_sequence,
                last_sequence,
            )
            .await?,
        ),
        None => None,
    };

    if last_sequence > account.last_sequence {
        let audience = Audience::OtherDevices {
            account_id: account.id,
            device_id: session.device.id,
        };
        columns
            .store_rows(&transaction, account.id, replaced_ids, now)
            .await?;
        let mut account = account.into_active_model();
        account.last_sequence = Set(last_sequence);
        account.stored_bytes = Set(stored_bytes);
        account.update(&transaction).await?;
        publish_event(&transaction, audience, EventType::Blobs).await?;
    }
    transaction.commit().await?;
    Ok(BlobBatchResult { results, cursor })
}

/// Validates `since`, and returns its sequence if the device has read every stored blob. Such a
/// device can skip past its own writes instead of downloading them.
async fn check_cursor(
    transaction: &DatabaseTransaction,
    account: &account::Model,
    device: &device::Model,
    since: Option<&str>,
) -> ApiResult<Option<i64>> {
    let Some(since) = since else {
        return Ok(None);
    };
    let sequence = validate_cursor(account, device, since)?;
    let unread_sequence: Option<i64> = select_sequences_after(account.id, sequence)
        .into_tuple()
        .one(transaction)
        .await?;
    Ok(unread_sequence.is_none().then_some(sequence))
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
