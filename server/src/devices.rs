//! The devices of an account.

use axum::{Json, extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveModelTrait,
    ActiveValue::{Set, Unchanged},
    ColumnTrait, DatabaseTransaction, DbErr, EntityTrait, PaginatorTrait, QueryFilter, QueryOrder,
    Select, TransactionTrait,
};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    accounts::{erase_account, lock_account},
    auth::Session,
    email::{Notice, Recipient, find_recipient},
    entities::device,
    error::{ApiError, ApiResult},
    events::{Audience, EventType, publish_event},
    extract::ApiPath,
    link::delete_device_sessions,
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_devices))
        .routes(routes!(remove_device))
}

pub fn select_active_devices(account_id: Uuid) -> Select<device::Entity> {
    device::Entity::find()
        .filter(device::Column::AccountId.eq(account_id))
        .filter(device::Column::Revoked.eq(false))
}

/// The column values that erase a device's name, key, credential and history.
pub fn build_erased_device() -> device::ActiveModel {
    device::ActiveModel {
        secret_hash: Set(String::new()),
        name: Set(String::new()),
        public_key: Set(Vec::new()),
        issued_sequence: Set(0),
        presented_sequence: Set(0),
        linked_at: Set(DateTime::UNIX_EPOCH),
        ..Default::default()
    }
}

/// Updates the locked account that `device` has just left. An account without devices can never
/// be reached or decrypted again, so it is erased. Returns the notice to send after the commit.
pub async fn update_former_account(
    transaction: &DatabaseTransaction,
    device: device::Model,
) -> Result<(Option<Recipient>, Notice), DbErr> {
    let account_id = device.account_id;
    let recipient = find_recipient(transaction, account_id).await?;
    delete_device_sessions(transaction, &device).await?;
    if select_active_devices(account_id).count(transaction).await? == 0 {
        erase_account(transaction, account_id).await?;
        return Ok((recipient, Notice::AccountDeleted));
    }
    publish_event(
        transaction,
        Audience::Account(account_id),
        EventType::Devices,
    )
    .await?;
    Ok((
        recipient,
        Notice::DeviceRemoved {
            device_name: device.name,
        },
    ))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Device {
    id: Uuid,
    name: String,
    linked_at: DateTime<Utc>,
    is_current: bool,
}

#[derive(Serialize, ToSchema)]
struct DeviceList {
    devices: Vec<Device>,
}

/// Lists the account's devices, oldest first.
#[utoipa::path(get, path = "/devices", operation_id = "listDevices", tag = "devices",
    responses((status = OK, description = "The linked devices.", body = DeviceList)))]
async fn list_devices(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<DeviceList>> {
    let devices = select_active_devices(session.account.id)
        .order_by_asc(device::Column::LinkedAt)
        .order_by_asc(device::Column::Id)
        .all(&state.database)
        .await?
        .into_iter()
        .map(|device| Device {
            id: device.id,
            name: device.name,
            linked_at: device.linked_at,
            is_current: device.id == session.device.id,
        })
        .collect();
    Ok(Json(DeviceList { devices }))
}

/// Revokes a device, which may be the caller.
///
/// Revoking the last device erases the account. Repeating a removal succeeds.
#[utoipa::path(delete, path = "/devices/{id}", operation_id = "removeDevice", tag = "devices",
    params(("id" = Uuid, Path, description = "The device id.")),
    responses((status = NO_CONTENT, description = "The device is revoked.")))]
async fn remove_device(
    State(state): State<AppState>,
    session: Session,
    ApiPath(device_id): ApiPath<Uuid>,
) -> ApiResult<StatusCode> {
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, session.account.id).await?;
    let device = device::Entity::find_by_id(device_id)
        .filter(device::Column::AccountId.eq(account.id))
        .one(&transaction)
        .await?
        .ok_or(ApiError::NotFound)?;
    if device.revoked {
        return Ok(StatusCode::NO_CONTENT);
    }

    let revoked_device = device::ActiveModel {
        id: Unchanged(device.id),
        revoked: Set(true),
        ..build_erased_device()
    };
    revoked_device.update(&transaction).await?;
    let (recipient, notice) = update_former_account(&transaction, device).await?;
    transaction.commit().await?;
    state.mailer.send_notice(recipient, notice);
    Ok(StatusCode::NO_CONTENT)
}
