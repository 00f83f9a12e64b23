//! Keyed digests, for values that the server must recognize but must not be able to recover from
//! the database alone.

use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use uuid::Uuid;

pub type KeyedDigest = Hmac<Sha256>;

pub struct DigestKey(KeyedDigest);

impl DigestKey {
    pub fn new(secret: &[u8]) -> anyhow::Result<Self> {
        Ok(Self(KeyedDigest::new_from_slice(secret)?))
    }

    /// Starts a digest that is unrelated to those of other purposes and accounts. The NUL byte
    /// cannot occur in a JWT's signing input, so no digest is a valid token signature.
    pub fn start_digest(&self, purpose: &str, account_id: Uuid) -> KeyedDigest {
        self.0
            .clone()
            .chain_update(purpose)
            .chain_update([0])
            .chain_update(account_id)
    }
}
