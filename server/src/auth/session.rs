//! The extractors that authenticate a request.

use axum::{extract::FromRequestParts, http::request::Parts};
use axum_extra::{
    TypedHeader,
    headers::{Authorization, authorization::Bearer},
};
use sea_orm::EntityTrait;
use uuid::Uuid;

use crate::{
    entities::{account, device},
    error::{ApiError, ApiResult},
    state::AppState,
};

/// An active device and its active account, as they were when the request arrived.
pub struct Session {
    pub device: device::Model,
    pub account: account::Model,
}

/// A session whose plan includes sync.
pub struct ProSession(pub Session);

/// Returns `None` for an unknown device, and an error for a revoked device or a deleted account.
pub async fn find_session(state: &AppState, device_id: Uuid) -> ApiResult<Option<Session>> {
    // One statement, so that a device which is moving to another account is never paired with
    // the deleted account that it left.
    let rows = device::Entity::find_by_id(device_id)
        .find_also_related(account::Entity)
        .one(&state.database)
        .await?;
    let Some((device, Some(account))) = rows else {
        return Ok(None);
    };
    // Revocation comes first: a removed device keeps its data even if the account is deleted later.
    if device.revoked {
        return Err(ApiError::DeviceRevoked);
    }
    if account.deleted {
        return Err(ApiError::AccountGone);
    }
    Ok(Some(Session { device, account }))
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<Session> {
    let claims = state
        .token_signer
        .verify_signature(token)
        .ok_or(ApiError::Unauthorized)?;
    state
        .rate_limits
        .requests_per_device
        .check_key(&claims.device_id)?;
    find_session(state, claims.device_id)
        .await?
        .filter(|session| session.device.token_generation == claims.token_generation)
        .filter(|_| state.now() < claims.expires_at)
        .ok_or(ApiError::Unauthorized)
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let TypedHeader(bearer) =
            TypedHeader::<Authorization<Bearer>>::from_request_parts(parts, state)
                .await
                .map_err(|_| ApiError::Unauthorized)?;
        authenticate_token(state, bearer.token()).await
    }
}

impl FromRequestParts<AppState> for ProSession {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = Session::from_request_parts(parts, state).await?;
        if !session.account.plan.limits().sync {
            return Err(ApiError::PlanRequired);
        }
        Ok(Self(session))
    }
}
