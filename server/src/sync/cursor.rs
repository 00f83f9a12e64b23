//! The opaque position of a device in its account's sequence of writes.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use uuid::Uuid;

pub struct Cursor {
    pub epoch: Uuid,
    pub sequence: i64,
}

impl Cursor {
    pub fn encode(&self) -> String {
        BASE64_URL_SAFE_NO_PAD.encode(
            [
                self.epoch.as_bytes().as_slice(),
                &self.sequence.to_be_bytes(),
            ]
            .concat(),
        )
    }

    pub fn decode(text: &str) -> Option<Self> {
        let bytes = BASE64_URL_SAFE_NO_PAD.decode(text).ok()?;
        let (epoch, sequence) = bytes.split_first_chunk()?;
        Some(Self {
            epoch: Uuid::from_bytes(*epoch),
            sequence: i64::from_be_bytes(sequence.try_into().ok()?),
        })
    }
}
