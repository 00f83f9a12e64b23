//! The opaque position of a device in its account's sequence of writes.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter,
    sea_query::{Expr, Func},
};
use uuid::Uuid;

use crate::{
    entities::{account, device},
    error::{ApiError, ApiResult},
};

struct Cursor {
    epoch: Uuid,
    sequence: i64,
}

impl Cursor {
    fn encode(&self) -> String {
        BASE64_URL_SAFE_NO_PAD.encode(
            [
                self.epoch.as_bytes().as_slice(),
                &self.sequence.to_be_bytes(),
            ]
            .concat(),
        )
    }

    fn decode(text: &str) -> Option<Self> {
        let bytes = BASE64_URL_SAFE_NO_PAD.decode(text).ok()?;
        let (epoch, sequence) = bytes.split_first_chunk()?;
        Some(Self {
            epoch: Uuid::from_bytes(*epoch),
            sequence: i64::from_be_bytes(sequence.try_into().ok()?),
        })
    }
}

/// Returns the sequence of `since`. A cursor beyond the last one issued to the device means that
/// the database was restored from a backup and has lost writes.
pub fn validate_cursor(
    account: &account::Model,
    device: &device::Model,
    since: &str,
) -> ApiResult<i64> {
    Cursor::decode(since)
        .filter(|cursor| cursor.epoch == account.sync_epoch)
        .map(|cursor| cursor.sequence)
        .filter(|sequence| (0..=device.issued_sequence).contains(sequence))
        .ok_or(ApiError::CursorInvalid)
}

/// Records both sequences on the device, and returns the cursor for `issued_sequence`.
pub async fn issue_cursor(
    database: &impl ConnectionTrait,
    account: &account::Model,
    device: &device::Model,
    presented_sequence: i64,
    issued_sequence: i64,
) -> Result<String, DbErr> {
    if presented_sequence != device.presented_sequence || issued_sequence > device.issued_sequence {
        let highest_issued = Func::greatest([
            Expr::col(device::Column::IssuedSequence),
            issued_sequence.into(),
        ]);
        device::Entity::update_many()
            .col_expr(device::Column::PresentedSequence, presented_sequence.into())
            .col_expr(device::Column::IssuedSequence, highest_issued.into())
            .filter(device::Column::Id.eq(device.id))
            .filter(device::Column::AccountId.eq(account.id))
            .exec(database)
            .await?;
    }
    Ok(Cursor {
        epoch: account.sync_epoch,
        sequence: issued_sequence,
    }
    .encode())
}
