use axum::{Json, extract::State, http::StatusCode};
use base64::prelude::{BASE64_STANDARD, BASE64_URL_SAFE_NO_PAD, Engine};
use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, Condition, DbErr, EntityTrait,
    IntoActiveModel, QueryFilter, QuerySelect, TransactionTrait,
};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    CODE_LIFETIME, check_device_limit,
    completion::move_device_to_account,
    hash_code,
    messages::{
        LinkAnswer, LinkAnswerRequest, LinkCode, LinkKeyRequest, LinkPath, LinkRequest, LinkSession,
    },
    notify_participants, select_live_session,
};
use crate::{
    accounts::{Account, describe_account, lock_account},
    auth::{ProSession, Session},
    entities::{
        device,
        link_session::{self, Column, LinkState},
    },
    error::{ApiError, ApiResult},
    extract::{ApiPath, ValidJson},
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_link))
        .routes(routes!(get_link))
        .routes(routes!(answer_link))
        .routes(routes!(send_link_key))
        .routes(routes!(complete_link))
}

/// Creates a single-use code that is valid for 5 minutes.
///
/// Requires Pro. An account with 10 devices gets `quota_exceeded` with the reason `device_limit`.
#[utoipa::path(post, path = "/link", operation_id = "createLink", tag = "link", request_body = LinkRequest,
    responses((status = OK, description = "The code to show.", body = LinkCode)))]
async fn create_link(
    State(state): State<AppState>,
    ProSession(session): ProSession,
    ValidJson(request): ValidJson<LinkRequest>,
) -> ApiResult<Json<LinkCode>> {
    state
        .rate_limits
        .link_codes_per_account
        .check_key(&session.account.id)?;
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, session.account.id).await?;
    check_device_limit(&transaction, account.id).await?;

    let code = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    let link = link_session::ActiveModel {
        code_hash: Set(hash_code(&code)),
        account_id: Set(account.id),
        state: Set(LinkState::Waiting),
        creator_device_id: Set(session.device.id),
        ephemeral_public_key: Set(request.ephemeral_public_key),
        expires_at: Set(state.now() + CODE_LIFETIME),
        ..Default::default()
    };
    let expires_at = link.insert(&transaction).await?.expires_at;
    transaction.commit().await?;
    Ok(Json(LinkCode { code, expires_at }))
}

/// Answers a code from the new device, on any plan.
///
/// The first answer uses the code up. Repeating that same answer succeeds.
#[utoipa::path(post, path = "/link/{code}/answer", operation_id = "answerLink", tag = "link",
    params(LinkPath), request_body = LinkAnswerRequest,
    responses((status = NO_CONTENT, description = "The answer is stored.")))]
async fn answer_link(
    State(state): State<AppState>,
    session: Session,
    ApiPath(LinkPath { code }): ApiPath<LinkPath>,
    ValidJson(request): ValidJson<LinkAnswerRequest>,
) -> ApiResult<StatusCode> {
    let transaction = state.database.begin().await?;
    let link = select_live_session(&code, state.now())
        .lock_exclusive()
        .one(&transaction)
        .await?
        .ok_or(ApiError::LinkExpired)?;
    if link.creator_device_id == session.device.id {
        return Err(ApiError::InvalidRequest(
            "a device cannot answer its own code".into(),
        ));
    }
    if link.state != LinkState::Waiting {
        let is_repeat = link.answer_device_id == Some(session.device.id)
            && link.answer_ephemeral_public_key == Some(request.ephemeral_public_key)
            && link.answer_mac == Some(request.mac);
        return is_repeat
            .then_some(StatusCode::NO_CONTENT)
            .ok_or(ApiError::LinkExpired);
    }

    let mut link = link.into_active_model();
    link.state = Set(LinkState::Answered);
    link.answer_device_id = Set(Some(session.device.id));
    link.answer_ephemeral_public_key = Set(Some(request.ephemeral_public_key));
    link.answer_mac = Set(Some(request.mac));
    notify_participants(&transaction, &link.update(&transaction).await?).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns a link session to either of its two devices.
///
/// Once the key is sent, the session stays readable after the code expires.
#[utoipa::path(get, path = "/link/{code}", operation_id = "getLink", tag = "link", params(LinkPath),
    responses((status = OK, description = "The state of the exchange.", body = LinkSession)))]
async fn get_link(
    State(state): State<AppState>,
    session: Session,
    ApiPath(LinkPath { code }): ApiPath<LinkPath>,
) -> ApiResult<Json<LinkSession>> {
    let is_participant = Condition::any()
        .add(Column::CreatorDeviceId.eq(session.device.id))
        .add(Column::AnswerDeviceId.eq(session.device.id));
    let link = select_live_session(&code, state.now())
        .filter(is_participant)
        .one(&state.database)
        .await?
        .ok_or(ApiError::LinkExpired)?;
    Ok(Json(LinkSession {
        state: link.state,
        expires_at: link.expires_at,
        answer: describe_answer(&state, &link).await?,
        encrypted_key: link.encrypted_key.map(|key| BASE64_STANDARD.encode(key)),
    }))
}

async fn describe_answer(
    state: &AppState,
    link: &link_session::Model,
) -> Result<Option<LinkAnswer>, DbErr> {
    let (Some(device_id), Some(ephemeral_public_key), Some(mac)) = (
        link.answer_device_id,
        &link.answer_ephemeral_public_key,
        &link.answer_mac,
    ) else {
        return Ok(None);
    };
    let device = device::Entity::find_by_id(device_id)
        .one(&state.database)
        .await?;
    Ok(device.map(|device| LinkAnswer {
        ephemeral_public_key: BASE64_STANDARD.encode(ephemeral_public_key),
        device_public_key: BASE64_STANDARD.encode(device.public_key),
        device_name: device.name,
        mac: BASE64_STANDARD.encode(mac),
    }))
}

/// Sends the encrypted master key from the device that created the code.
///
/// Repeating the call succeeds and keeps the first key.
#[utoipa::path(put, path = "/link/{code}/key", operation_id = "sendLinkKey", tag = "link",
    params(LinkPath), request_body = LinkKeyRequest,
    responses((status = NO_CONTENT, description = "The key is stored.")))]
async fn send_link_key(
    State(state): State<AppState>,
    session: Session,
    ApiPath(LinkPath { code }): ApiPath<LinkPath>,
    ValidJson(request): ValidJson<LinkKeyRequest>,
) -> ApiResult<StatusCode> {
    let transaction = state.database.begin().await?;
    let link = select_live_session(&code, state.now())
        .filter(Column::CreatorDeviceId.eq(session.device.id))
        .lock_exclusive()
        .one(&transaction)
        .await?
        .ok_or(ApiError::LinkExpired)?;
    match link.state {
        LinkState::Waiting => {
            return Err(ApiError::InvalidRequest(
                "key requires state=answered".into(),
            ));
        }
        LinkState::KeySent | LinkState::Completed => return Ok(StatusCode::NO_CONTENT),
        LinkState::Answered => check_device_limit(&transaction, link.account_id).await?,
    }

    let mut link = link.into_active_model();
    link.state = Set(LinkState::KeySent);
    link.encrypted_key = Set(Some(request.encrypted_key));
    notify_participants(&transaction, &link.update(&transaction).await?).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Moves the answering device to the account; its token stays valid.
///
/// The first call may come up to 7 days after the code expires, and a repeat at any time. The
/// device's former account is erased if no device remains in it.
#[utoipa::path(post, path = "/link/{code}/complete", operation_id = "completeLink", tag = "link", params(LinkPath),
    responses((status = OK, description = "The account that the device joined.", body = Account)))]
async fn complete_link(
    State(state): State<AppState>,
    session: Session,
    ApiPath(LinkPath { code }): ApiPath<LinkPath>,
) -> ApiResult<Json<Account>> {
    let account = move_device_to_account(&state, &session.device, &code).await?;
    describe_account(&state, account).await
}
