//! Device linking. The server relays public keys and one ciphertext; docs/security.md has the
//! exchange. An unknown code, an expired code and another device's code all get `link_expired`.

mod completion;
mod messages;
mod routes;

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, DatabaseConnection, DatabaseTransaction, DbErr,
    EntityTrait, PaginatorTrait, QueryFilter, Select,
};
use sha2::{Digest, Sha256};
use uuid::Uuid;

pub use routes::build_routes;

use crate::{
    devices::select_active_devices,
    entities::{
        device,
        link_session::{self, Column, LinkState},
    },
    error::{ApiError, ApiResult},
    events::{Audience, EventType, publish_event},
};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(5);
/// How long after the code expires a device that was sent the key may still finish linking.
const COMPLETION_PERIOD: TimeDelta = TimeDelta::days(7);
const MAX_DEVICES_PER_ACCOUNT: u64 = 10;

fn hash_code(code: &str) -> Vec<u8> {
    Sha256::digest(code).to_vec()
}

/// A completed session lasts as long as its new device stays linked, so that `complete` can be
/// repeated at any time.
fn build_live_condition(now: DateTime<Utc>) -> Condition {
    Condition::any()
        .add(Column::ExpiresAt.gt(now))
        .add(Column::State.eq(LinkState::Completed))
        .add(
            Condition::all()
                .add(Column::State.eq(LinkState::KeySent))
                .add(Column::ExpiresAt.gt(now - COMPLETION_PERIOD)),
        )
}

fn select_live_session(code: &str, now: DateTime<Utc>) -> Select<link_session::Entity> {
    link_session::Entity::find_by_id(hash_code(code)).filter(build_live_condition(now))
}

async fn check_device_limit(database: &impl ConnectionTrait, account_id: Uuid) -> ApiResult<()> {
    let device_count = select_active_devices(account_id).count(database).await?;
    if device_count >= MAX_DEVICES_PER_ACCOUNT {
        return Err(ApiError::DeviceLimitReached {
            limit: MAX_DEVICES_PER_ACCOUNT as i64,
            used: device_count as i64,
        });
    }
    Ok(())
}

async fn notify_participants(
    transaction: &DatabaseTransaction,
    link: &link_session::Model,
) -> Result<(), DbErr> {
    for device_id in [Some(link.creator_device_id), link.answer_device_id]
        .into_iter()
        .flatten()
    {
        publish_event(transaction, Audience::Device(device_id), EventType::Link).await?;
    }
    Ok(())
}

/// Deletes the sessions through which `device` could rejoin, or admit another device to, the
/// account that it is leaving.
pub async fn delete_device_sessions(
    transaction: &DatabaseTransaction,
    device: &device::Model,
) -> Result<(), DbErr> {
    let is_open_invitation = Condition::all()
        .add(Column::CreatorDeviceId.eq(device.id))
        .add(Column::State.ne(LinkState::Completed));
    link_session::Entity::delete_many()
        .filter(Column::AccountId.eq(device.account_id))
        .filter(
            Condition::any()
                .add(is_open_invitation)
                .add(Column::AnswerDeviceId.eq(device.id)),
        )
        .exec(transaction)
        .await?;
    Ok(())
}

pub async fn delete_expired_sessions(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> Result<u64, DbErr> {
    let result = link_session::Entity::delete_many()
        .filter(build_live_condition(now).not())
        .exec(database)
        .await?;
    Ok(result.rows_affected)
}
