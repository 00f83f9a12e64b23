//! Blobs as they appear in requests and replies.

use chrono::{DateTime, Datelike, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    base64_bytes,
    entities::sync_blob::{self, RecordType},
};

/// An encrypted record as the server stores it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Blob {
    id: Uuid,
    record_type: RecordType,
    #[serde(with = "base64_bytes")]
    #[schema(value_type = String, format = Byte)]
    ciphertext: Vec<u8>,
    #[serde(with = "base64_bytes")]
    #[schema(value_type = String, format = Byte)]
    nonce: Vec<u8>,
    version: i32,
    updated_at: DateTime<Utc>,
    deleted: bool,
    sequence: i64,
}

impl From<sync_blob::Model> for Blob {
    fn from(row: sync_blob::Model) -> Self {
        Self {
            id: row.id,
            record_type: row.record_type,
            ciphertext: row.ciphertext,
            nonce: row.nonce,
            version: row.version,
            updated_at: row.updated_at,
            deleted: row.deleted,
            sequence: row.sequence,
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct BlobWrite {
    pub record_type: RecordType,
    /// At most 256 KiB.
    #[serde(with = "base64_bytes")]
    #[schema(value_type = String, format = Byte, min_length = 4)]
    #[garde(length(min = 1))]
    pub ciphertext: Vec<u8>,
    /// 24 bytes.
    #[serde(with = "base64_bytes")]
    #[schema(value_type = String, format = Byte, min_length = 32, max_length = 32)]
    #[garde(length(equal = 24))]
    pub nonce: Vec<u8>,
    #[schema(minimum = 0)]
    #[garde(range(min = 0))]
    pub version: i32,
    /// Kept to the millisecond. The default is the server's time.
    #[garde(inner(custom(check_year)))]
    pub updated_at: Option<DateTime<Utc>>,
    #[serde(default)]
    pub deleted: bool,
    /// The sequence of the blob that this write replaces, or 0 for a new record.
    #[schema(minimum = 0)]
    #[garde(range(min = 0))]
    pub base_sequence: Option<i64>,
}

/// Times outside these years have no RFC 3339 form in which to return them.
fn check_year(time: &DateTime<Utc>, _context: &()) -> garde::Result {
    match time.year() {
        1..=9999 => Ok(()),
        year => Err(garde::Error::new(format!(
            "year={year} is outside 1 to 9999"
        ))),
    }
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct BlobBatchItem {
    #[garde(skip)]
    pub id: Uuid,
    #[serde(flatten)]
    #[garde(dive)]
    pub write: BlobWrite,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BlobWriteStatus {
    Stored,
    Conflict,
}

#[derive(Serialize, ToSchema)]
pub struct BlobWriteResult {
    pub id: Uuid,
    pub status: BlobWriteStatus,
    /// Present when the blob is stored.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub sequence: Option<i64>,
    /// On a conflict: the stored blob, or null when the server has none. It is absent once the
    /// reply holds 4 MiB of ciphertext; pull, or send the write again, to get it.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<Blob>)]
    pub blob: Option<Option<Blob>>,
}

#[derive(Serialize, ToSchema)]
pub struct BlobBatchResult {
    /// In the order of the request.
    pub results: Vec<BlobWriteResult>,
    /// A cursor past this batch. It is present if the request's `since` left no blob unread.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlobPage {
    pub blobs: Vec<Blob>,
    /// The `since` of the next request.
    pub cursor: String,
    pub has_more: bool,
    /// The number of blobs after this page.
    pub remaining_count: u64,
}
