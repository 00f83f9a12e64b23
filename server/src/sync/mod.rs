//! Storage of encrypted records.
//!
//! Each write takes the account's next sequence number under the account's row lock, so sequence
//! order is commit order and a reader that follows sequences misses nothing.

mod blob;
mod columns;
mod conflict;
mod cursor;
mod read;
mod routes;
mod tombstones;
mod write;

pub use blob::Blob;
pub use routes::build_routes;
pub use tombstones::delete_expired_tombstones;

const MAX_BLOB_BYTES: usize = 256 * 1024;
/// The limits of a batch or page. Bytes are those of the decoded ciphertext.
const MAX_BATCH_BLOBS: usize = 500;
const MAX_BATCH_BYTES: usize = 4 * 1024 * 1024;
const MAX_ACCOUNT_BYTES: i64 = 1024 * 1024 * 1024;
/// Counted per blob besides its ciphertext, so that tiny blobs cannot evade the account limit.
const BLOB_OVERHEAD_BYTES: i64 = 256;
