use axum::{Json, extract::State, http::StatusCode};
use chrono::TimeDelta;
use garde::Validate;
use hmac::Mac;
use sea_orm::{
    ActiveValue::Set, ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter, TransactionTrait,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{Notice, Recipient};
use crate::{
    accounts::lock_account,
    auth::Session,
    database::upsert_model,
    digest::KeyedDigest,
    entities::account_email,
    error::{ApiError, ApiResult},
    extract::ValidJson,
    language::Language,
    state::AppState,
};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;
const SEND_WINDOW: TimeDelta = TimeDelta::hours(1);
const MAX_CODES_PER_WINDOW: i32 = 5;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_email, request_email_code, delete_email))
        .routes(routes!(confirm_email))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EmailSettings {
    /// False when the server cannot send mail.
    is_available: bool,
    /// The confirmed address.
    #[schema(required)]
    address: Option<String>,
    /// An address whose code is still valid.
    #[schema(required)]
    pending_address: Option<String>,
}

fn describe_settings(state: &AppState, row: Option<account_email::Model>) -> Json<EmailSettings> {
    let (address, pending_address) = row.map_or((None, None), |row| {
        let has_valid_code = has_valid_code(state, &row);
        (row.address, row.pending_address.filter(|_| has_valid_code))
    });
    Json(EmailSettings {
        is_available: state.mailer.is_configured(),
        address,
        pending_address,
    })
}

fn has_valid_code(state: &AppState, row: &account_email::Model) -> bool {
    row.pending_address.is_some()
        && state.now() < row.code_expires_at
        && row.attempt_count < MAX_ATTEMPTS_PER_CODE
}

fn digest_code(state: &AppState, account_id: Uuid, code: &str) -> KeyedDigest {
    state
        .digest_key
        .start_digest("email code", account_id)
        .chain_update(code)
}

/// Returns the address that receives security notices.
#[utoipa::path(get, path = "/account/email", operation_id = "getEmail", tag = "email",
    responses((status = OK, description = "The email settings.", body = EmailSettings)))]
async fn get_email(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<EmailSettings>> {
    let row = account_email::Entity::find_by_id(session.account.id)
        .one(&state.database)
        .await?;
    Ok(describe_settings(&state, row))
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
struct EmailRequest {
    #[schema(value_type = String, format = Email)]
    address: lettre::Address,
    /// The language of the code and of later notices.
    language: Language,
}

/// Sends a six-digit code to an address.
///
/// A confirmed address stays in use until the new one is confirmed. An account may request 5 codes
/// an hour. If the code cannot be sent, the answer is 503 with the reason `mail_failed`.
#[utoipa::path(put, path = "/account/email", operation_id = "requestEmailCode", tag = "email",
    request_body = EmailRequest,
    responses((status = OK, description = "The code is sent.", body = EmailSettings)))]
async fn request_email_code(
    State(state): State<AppState>,
    session: Session,
    ValidJson(request): ValidJson<EmailRequest>,
) -> ApiResult<Json<EmailSettings>> {
    if !state.mailer.is_configured() {
        return Err(ApiError::MailNotConfigured);
    }
    let recipient = Recipient {
        address: request.address.to_string(),
        language: request.language,
    };
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let row = store_pending_address(&state, session.account.id, &recipient, &code).await?;

    if let Err(error) = state
        .mailer
        .send_message(&recipient, &Notice::ConfirmationCode { code })
        .await
    {
        account_email::Entity::update_many()
            .set(account_email::ActiveModel {
                pending_address: Set(None),
                ..Default::default()
            })
            .filter(account_email::Column::AccountId.eq(row.account_id))
            .filter(account_email::Column::CodeDigest.eq(row.code_digest))
            .exec(&state.database)
            .await?;
        return Err(ApiError::MailFailed(error));
    }
    Ok(describe_settings(&state, Some(row)))
}

async fn store_pending_address(
    state: &AppState,
    account_id: Uuid,
    recipient: &Recipient,
    code: &str,
) -> ApiResult<account_email::Model> {
    let now = state.now();
    let transaction = state.database.begin().await?;
    lock_account(&transaction, account_id).await?;
    let previous = account_email::Entity::find_by_id(account_id)
        .one(&transaction)
        .await?;
    let (send_window_ends_at, send_count) = match &previous {
        Some(row) if now < row.send_window_ends_at => (row.send_window_ends_at, row.send_count),
        _ => (now + SEND_WINDOW, 0),
    };
    if send_count >= MAX_CODES_PER_WINDOW {
        return Err(ApiError::RateLimited {
            retry_delay: (send_window_ends_at - now).to_std().unwrap_or_default(),
        });
    }
    state
        .rate_limits
        .email_codes_per_recipient
        .check_key(&recipient.address.to_lowercase())?;

    let row = account_email::Model {
        account_id,
        address: previous.and_then(|row| row.address),
        language: recipient.language,
        pending_address: Some(recipient.address.clone()),
        code_digest: digest_code(state, account_id, code)
            .finalize()
            .into_bytes()
            .to_vec(),
        code_expires_at: now + CODE_LIFETIME,
        attempt_count: 0,
        send_window_ends_at,
        send_count: send_count + 1,
    };
    upsert_model(&transaction, row.clone().into_active_model()).await?;
    transaction.commit().await?;
    Ok(row)
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
struct EmailConfirmation {
    #[schema(example = "042917")]
    code: String,
}

/// Confirms the pending address.
///
/// A refusal is `invalid_request` with the reason `code_incorrect`, or `code_expired` after 15
/// minutes or 5 incorrect codes.
#[utoipa::path(post, path = "/account/email/confirm", operation_id = "confirmEmail", tag = "email",
    request_body = EmailConfirmation,
    responses((status = OK, description = "The address is confirmed.", body = EmailSettings)))]
async fn confirm_email(
    State(state): State<AppState>,
    session: Session,
    ValidJson(request): ValidJson<EmailConfirmation>,
) -> ApiResult<Json<EmailSettings>> {
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, session.account.id).await?;
    let mut row = account_email::Entity::find_by_id(account.id)
        .one(&transaction)
        .await?
        .filter(|row| has_valid_code(&state, row))
        .ok_or(ApiError::CodeExpired)?;

    let is_correct = digest_code(&state, account.id, request.code.trim())
        .verify_slice(&row.code_digest)
        .is_ok();
    if is_correct {
        row.address = row.pending_address.take();
    } else {
        row.attempt_count += 1;
    }
    upsert_model(&transaction, row.clone().into_active_model()).await?;
    transaction.commit().await?;
    is_correct
        .then(|| describe_settings(&state, Some(row)))
        .ok_or(ApiError::CodeIncorrect)
}

/// Erases the confirmed and the pending address.
#[utoipa::path(delete, path = "/account/email", operation_id = "deleteEmail", tag = "email",
    responses((status = NO_CONTENT, description = "No address is stored.")))]
async fn delete_email(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, session.account.id).await?;
    // The row stays, so that erasing an address does not reset the limit on codes.
    account_email::Entity::update_many()
        .set(account_email::ActiveModel {
            address: Set(None),
            pending_address: Set(None),
            ..Default::default()
        })
        .filter(account_email::Column::AccountId.eq(account.id))
        .exec(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
