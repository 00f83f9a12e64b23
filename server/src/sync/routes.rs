use anyhow::Context;
use axum::{
    Json,
    extract::{DefaultBodyLimit, State},
    http::StatusCode,
};
use garde::Validate;
use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, EntityTrait, IntoActiveModel, PaginatorTrait,
    QueryFilter, TransactionTrait,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    MAX_BATCH_BYTES,
    blob::{BlobBatchItem, BlobBatchResult, BlobPage, BlobWrite},
    read::{read_page, select_sequences_after},
    write::write_blobs,
};
use crate::{
    accounts::lock_account,
    auth::{ProSession, Session},
    entities::sync_blob,
    error::{ApiError, ApiResult},
    events::{Audience, EventType, publish_event},
    extract::{ApiPath, ApiQuery, ValidJson},
    state::AppState,
};

/// A full batch in base64, with room for its other fields.
const MAX_BODY_BYTES: usize = MAX_BATCH_BYTES * 3 / 2;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_blobs, write_blob_batch, delete_blobs))
        .routes(routes!(write_blob))
        .routes(routes!(get_sync_status))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PageQuery {
    /// The `cursor` of the previous page. Omit it to read from the start.
    since: Option<String>,
}

/// Returns the next blobs in the order of their writing, at most 500 and 4 MiB.
///
/// Requires Pro. After `cursor_invalid`, read from the start and upload what the server lacks.
#[utoipa::path(get, path = "/sync/blobs", operation_id = "listBlobs", tag = "sync", params(PageQuery),
    responses((status = OK, description = "One page of blobs.", body = BlobPage)))]
async fn list_blobs(
    State(state): State<AppState>,
    ProSession(session): ProSession,
    ApiQuery(query): ApiQuery<PageQuery>,
) -> ApiResult<Json<BlobPage>> {
    Ok(Json(
        read_page(&state.database, &session, query.since.as_deref()).await?,
    ))
}

#[derive(Serialize, ToSchema)]
struct BlobSequence {
    sequence: i64,
}

/// Writes one blob.
///
/// Requires Pro. A stale `baseSequence`, a lower version, or an equal version with an earlier
/// `updatedAt` gets `sync_conflict` with the stored blob. Repeating a write succeeds.
#[utoipa::path(put, path = "/sync/blobs/{id}", operation_id = "writeBlob", tag = "sync",
    params(("id" = Uuid, Path, description = "The record id.")),
    request_body = BlobWrite,
    responses((status = OK, description = "The blob is stored.", body = BlobSequence)))]
async fn write_blob(
    State(state): State<AppState>,
    ProSession(session): ProSession,
    ApiPath(id): ApiPath<Uuid>,
    ValidJson(write): ValidJson<BlobWrite>,
) -> ApiResult<Json<BlobSequence>> {
    let mut batch = write_blobs(&state, &session, vec![BlobBatchItem { id, write }], None).await?;
    let result = batch
        .results
        .pop()
        .context("write_blobs returned no result")?;
    match result.sequence {
        Some(sequence) => Ok(Json(BlobSequence { sequence })),
        None => Err(ApiError::SyncConflict(result.blob.flatten().map(Box::new))),
    }
}

#[derive(Deserialize, ToSchema, Validate)]
struct BlobBatch {
    /// At most 500 blobs with distinct ids, and 4 MiB of ciphertext.
    #[schema(max_items = 500)]
    #[garde(dive)]
    blobs: Vec<BlobBatchItem>,
    /// The device's cursor. If it is invalid, the answer is `cursor_invalid` and nothing is written.
    #[garde(skip)]
    since: Option<String>,
}

/// Writes a batch of blobs, each under the rules of a single write.
#[utoipa::path(post, path = "/sync/blobs", operation_id = "writeBlobBatch", tag = "sync",
    request_body = BlobBatch,
    responses((status = OK, description = "One result per blob.", body = BlobBatchResult)))]
async fn write_blob_batch(
    State(state): State<AppState>,
    ProSession(session): ProSession,
    ValidJson(batch): ValidJson<BlobBatch>,
) -> ApiResult<Json<BlobBatchResult>> {
    Ok(Json(
        write_blobs(&state, &session, batch.blobs, batch.since.as_deref()).await?,
    ))
}

/// Deletes the server's copy and invalidates every cursor, on any plan.
#[utoipa::path(delete, path = "/sync/blobs", operation_id = "deleteBlobs", tag = "sync",
    responses((status = NO_CONTENT, description = "The server holds no blobs of the account.")))]
async fn delete_blobs(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, session.account.id).await?;
    sync_blob::Entity::delete_many()
        .filter(sync_blob::Column::AccountId.eq(account.id))
        .exec(&transaction)
        .await?;
    let audience = Audience::OtherDevices {
        account_id: account.id,
        device_id: session.device.id,
    };
    publish_event(&transaction, audience, EventType::Blobs).await?;

    // `last_sequence` continues, so that no earlier `baseSequence` can match a later blob.
    let mut account = account.into_active_model();
    account.sync_epoch = Set(Uuid::new_v4());
    account.stored_bytes = Set(0);
    account.update(&transaction).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncStatus {
    /// Includes tombstones.
    blob_count: u64,
}

/// Tells whether the server holds a copy, on any plan.
#[utoipa::path(get, path = "/sync/status", operation_id = "getSyncStatus", tag = "sync",
    responses((status = OK, description = "The size of the server's copy.", body = SyncStatus)))]
async fn get_sync_status(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<SyncStatus>> {
    let blob_count = select_sequences_after(session.account.id, 0)
        .count(&state.database)
        .await?;
    Ok(Json(SyncStatus { blob_count }))
}
