//! Accounts: creation, locking, plan and time-zone changes, and erasure.

mod routes;

use anyhow::anyhow;
use chrono::{DateTime, NaiveDate};
use chrono_tz::Tz;
use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, DatabaseConnection, DatabaseTransaction,
    DbErr, EntityTrait, IntoActiveModel, QueryFilter, QuerySelect, TransactionTrait,
    sea_query::LockType,
};
use uuid::Uuid;

pub(crate) use routes::{Account, build_routes, describe_account};

use crate::{
    devices::build_erased_device,
    email::{Mailer, Notice, find_recipient},
    entities::{
        account, account_email, charge_receipt, daily_usage, device, link_session,
        quota_reservation, sync_blob,
    },
    error::{ApiError, ApiResult},
    events::{Audience, EventType, publish_event},
    plan::Plan,
    quota::QuotaDay,
    state::AppState,
};

/// Locks the account's row until the transaction ends. Returns `None` for a deleted account.
pub(crate) async fn try_lock_account(
    transaction: &DatabaseTransaction,
    account_id: Uuid,
) -> Result<Option<account::Model>, DbErr> {
    let account = account::Entity::find_by_id(account_id)
        .lock(LockType::NoKeyUpdate)
        .one(transaction)
        .await?;
    Ok(account.filter(|account| !account.deleted))
}

/// Locks the account of an authenticated request.
///
/// If the account was deleted since authentication, the error is retryable rather than
/// `account_gone`: the device may have just been linked to another account, and must not be wiped.
pub(crate) async fn lock_account(
    transaction: &DatabaseTransaction,
    account_id: Uuid,
) -> ApiResult<account::Model> {
    try_lock_account(transaction, account_id)
        .await?
        .ok_or_else(|| {
            ApiError::ServiceUnavailable(anyhow!(
                "account_id={account_id} was deleted during the request"
            ))
        })
}

pub(crate) async fn create_account(
    state: &AppState,
    transaction: &DatabaseTransaction,
    device_id: Uuid,
    time_zone: Tz,
) -> Result<account::Model, DbErr> {
    let now = state.now();
    let quota_day = QuotaDay::containing(now, time_zone);
    let account = account::Model {
        id: Uuid::new_v4(),
        auth_subject: device_id.to_string(),
        plan: state.config.default_plan,
        entitled_plan: state.config.default_plan,
        time_zone: time_zone.name().into(),
        quota_date: quota_day.date,
        quota_resets_at: quota_day.resets_at,
        sync_epoch: Uuid::new_v4(),
        last_sequence: 0,
        stored_bytes: 0,
        created_at: now,
        deleted: false,
    };
    account.into_active_model().insert(transaction).await
}

/// The quota day in progress keeps its reset time; the new zone applies from the next one.
pub(crate) async fn change_time_zone(
    state: &AppState,
    account_id: Uuid,
    time_zone: Tz,
) -> ApiResult<account::Model> {
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, account_id).await?;
    let quota_day = QuotaDay::of_account(&account, state.now());
    let mut account = account.into_active_model();
    account.time_zone = Set(time_zone.name().into());
    account.quota_date = Set(quota_day.date);
    account.quota_resets_at = Set(quota_day.resets_at);
    let account = account.update(&transaction).await?;
    transaction.commit().await?;
    Ok(account)
}

/// Stores the plan and entitlement of a locked account and notifies its devices.
pub(crate) async fn store_plan(
    transaction: &DatabaseTransaction,
    account: account::Model,
    plan: Plan,
    entitled_plan: Plan,
) -> Result<account::Model, DbErr> {
    publish_event(transaction, Audience::Account(account.id), EventType::Plan).await?;
    let mut account = account.into_active_model();
    account.plan = Set(plan);
    account.entitled_plan = Set(entitled_plan);
    account.update(transaction).await
}

/// Sets both the plan and the entitlement, on an operator's authority.
pub async fn grant_plan(
    database: &DatabaseConnection,
    account_id: Uuid,
    plan: Plan,
) -> ApiResult<()> {
    let transaction = database.begin().await?;
    let account = try_lock_account(&transaction, account_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    store_plan(&transaction, account, plan, plan).await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_account(
    database: &DatabaseConnection,
    mailer: &Mailer,
    account_id: Uuid,
) -> ApiResult<()> {
    let transaction = database.begin().await?;
    try_lock_account(&transaction, account_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let recipient = find_recipient(&transaction, account_id).await?;
    erase_account(&transaction, account_id).await?;
    transaction.commit().await?;
    mailer.send_notice(recipient, Notice::AccountDeleted);
    Ok(())
}

/// Erases everything about a locked account except the ids needed to answer `account_gone`.
pub(crate) async fn erase_account(
    transaction: &DatabaseTransaction,
    account_id: Uuid,
) -> Result<(), DbErr> {
    delete_account_rows::<sync_blob::Entity>(transaction, sync_blob::Column::AccountId, account_id)
        .await?;
    delete_account_rows::<link_session::Entity>(
        transaction,
        link_session::Column::AccountId,
        account_id,
    )
    .await?;
    delete_account_rows::<daily_usage::Entity>(
        transaction,
        daily_usage::Column::AccountId,
        account_id,
    )
    .await?;
    delete_account_rows::<quota_reservation::Entity>(
        transaction,
        quota_reservation::Column::AccountId,
        account_id,
    )
    .await?;
    delete_account_rows::<charge_receipt::Entity>(
        transaction,
        charge_receipt::Column::AccountId,
        account_id,
    )
    .await?;
    account_email::Entity::delete_by_id(account_id)
        .exec(transaction)
        .await?;

    let devices = device::Entity::update_many()
        .set(build_erased_device())
        .filter(device::Column::AccountId.eq(account_id))
        .exec_with_returning(transaction)
        .await?;
    link_session::Entity::delete_many()
        .filter(link_session::Column::AnswerDeviceId.is_in(devices.iter().map(|device| device.id)))
        .exec(transaction)
        .await?;

    let erased_account = account::Model {
        id: account_id,
        auth_subject: String::new(),
        plan: Plan::Free,
        entitled_plan: Plan::Free,
        time_zone: Tz::UTC.name().into(),
        quota_date: NaiveDate::default(),
        quota_resets_at: DateTime::UNIX_EPOCH,
        sync_epoch: Uuid::nil(),
        last_sequence: 0,
        stored_bytes: 0,
        created_at: DateTime::UNIX_EPOCH,
        deleted: true,
    };
    erased_account
        .into_active_model()
        .reset_all()
        .update(transaction)
        .await?;
    tracing::info!(%account_id, "erasing account");
    publish_event(
        transaction,
        Audience::Account(account_id),
        EventType::Devices,
    )
    .await
}

async fn delete_account_rows<E: EntityTrait>(
    transaction: &DatabaseTransaction,
    account_column: E::Column,
    account_id: Uuid,
) -> Result<(), DbErr> {
    E::delete_many()
        .filter(account_column.eq(account_id))
        .exec(transaction)
        .await?;
    Ok(())
}
