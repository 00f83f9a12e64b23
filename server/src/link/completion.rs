//! The last step of linking, which moves the new device to the account.

use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, DatabaseTransaction, DbErr, IntoActiveModel,
    QueryFilter, QuerySelect, TransactionTrait,
};
use uuid::Uuid;

use super::{check_device_limit, notify_participants, select_live_session};
use crate::{
    accounts::try_lock_account,
    devices::{select_active_devices, update_former_account},
    email::{Notice, find_recipient},
    entities::{
        account, device,
        link_session::{Column, LinkState},
    },
    error::{ApiError, ApiResult},
    events::{Audience, EventType, publish_event},
    state::AppState,
};

/// Returns the account that `device` belongs to afterwards.
pub async fn move_device_to_account(
    state: &AppState,
    device: &device::Model,
    code: &str,
) -> ApiResult<account::Model> {
    let select_link =
        select_live_session(code, state.now()).filter(Column::AnswerDeviceId.eq(device.id));
    let transaction = state.database.begin().await?;
    // Accounts are locked before link sessions everywhere, so the session is read twice.
    let link = select_link
        .clone()
        .one(&transaction)
        .await?
        .ok_or(ApiError::LinkExpired)?;
    let account = lock_accounts(&transaction, link.account_id, device.account_id)
        .await?
        .ok_or(ApiError::LinkExpired)?;
    let link = select_link
        .lock_exclusive()
        .one(&transaction)
        .await?
        .ok_or(ApiError::LinkExpired)?;
    match link.state {
        LinkState::Completed => return Ok(account),
        LinkState::KeySent => {}
        LinkState::Waiting | LinkState::Answered => {
            return Err(ApiError::InvalidRequest(
                "complete requires state=key_sent".into(),
            ));
        }
    }

    let mut notices = Vec::new();
    if device.account_id != account.id {
        check_device_limit(&transaction, account.id).await?;
        let device = select_active_devices(device.account_id)
            .filter(device::Column::Id.eq(device.id))
            .one(&transaction)
            .await?
            .ok_or(ApiError::LinkExpired)?;
        let mut moved_device = device.clone().into_active_model();
        moved_device.account_id = Set(account.id);
        moved_device.linked_at = Set(state.now());
        moved_device.issued_sequence = Set(0);
        moved_device.presented_sequence = Set(0);
        moved_device.update(&transaction).await?;

        let recipient = find_recipient(&transaction, account.id).await?;
        notices.push((
            recipient,
            Notice::DeviceLinked {
                device_name: device.name.clone(),
            },
        ));
        notices.push(update_former_account(&transaction, device).await?);
        publish_event(
            &transaction,
            Audience::Account(account.id),
            EventType::Devices,
        )
        .await?;
    }

    let mut link = link.into_active_model();
    link.state = Set(LinkState::Completed);
    link.encrypted_key = Set(None);
    notify_participants(&transaction, &link.update(&transaction).await?).await?;
    transaction.commit().await?;
    for (recipient, notice) in notices {
        state.mailer.send_notice(recipient, notice);
    }
    Ok(account)
}

/// Locks both accounts in id order, which prevents deadlock, and returns the target.
async fn lock_accounts(
    transaction: &DatabaseTransaction,
    target_id: Uuid,
    former_id: Uuid,
) -> Result<Option<account::Model>, DbErr> {
    let first = try_lock_account(transaction, target_id.min(former_id)).await?;
    let second = try_lock_account(transaction, target_id.max(former_id)).await?;
    Ok(if target_id < former_id { first } else { second })
}
