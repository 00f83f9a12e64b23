use anyhow::anyhow;
use axum::{Json, extract::State, http::StatusCode};
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use chrono_tz::Tz;
use garde::Validate;
use sea_orm::{
    ActiveModelTrait,
    ActiveValue::{Set, Unchanged},
    IntoActiveModel, SqlErr, TransactionTrait,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{Session, session::find_session, token::Claims};
use crate::{
    accounts, base64_bytes,
    entities::device,
    error::{ApiError, ApiResult},
    events::{Audience, EventType, publish_event},
    extract::{ClientAddress, ValidJson},
    state::AppState,
};

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(30);

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_session, delete_session))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct SessionRequest {
    device_id: Uuid,
    /// 32 random bytes.
    #[serde(with = "base64_bytes")]
    #[schema(value_type = String, format = Byte, min_length = 44, max_length = 44)]
    #[garde(length(equal = 32))]
    device_secret: Vec<u8>,
    #[schema(min_length = 1, max_length = 100)]
    #[garde(length(chars, min = 1, max = 100), custom(reject_control_characters))]
    device_name: String,
    /// The device's X25519 public key.
    #[serde(with = "base64_bytes")]
    #[schema(value_type = String, format = Byte, min_length = 44, max_length = 44)]
    #[garde(length(equal = 32))]
    public_key: Vec<u8>,
    /// An IANA name. One that the server does not know never blocks sign-in: the account keeps
    /// its zone, and a new account gets UTC.
    #[schema(example = "Europe/Paris")]
    time_zone: String,
}

fn reject_control_characters(text: &str, _context: &()) -> garde::Result {
    if text.contains(char::is_control) {
        return Err(garde::Error::new("contains a control character"));
    }
    Ok(())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SessionToken {
    token: String,
    account_id: Uuid,
    expires_at: DateTime<Utc>,
}

/// Signs a device in.
///
/// An unknown device gets a new account; a known device must present its secret.
#[utoipa::path(post, path = "/auth/session", operation_id = "createSession", tag = "auth", security(()),
    request_body = SessionRequest,
    responses((status = OK, description = "A token that is valid for 30 days.", body = SessionToken)))]
async fn create_session(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    ValidJson(request): ValidJson<SessionRequest>,
) -> ApiResult<Json<SessionToken>> {
    state.rate_limits.sign_ins_per_address.check_key(&address)?;
    let device = match find_session(&state, request.device_id).await? {
        Some(session) => verify_device(&state, session, &request).await?,
        None => {
            state
                .rate_limits
                .account_creations_per_address
                .check_key(&address)?;
            register_device(&state, &request).await?
        }
    };

    let claims = Claims {
        device_id: device.id,
        token_generation: device.token_generation,
        expires_at: state.now().trunc_subsecs(0) + TOKEN_LIFETIME,
    };
    Ok(Json(SessionToken {
        token: state.token_signer.sign_claims(&claims)?,
        account_id: device.account_id,
        expires_at: claims.expires_at,
    }))
}

async fn verify_device(
    state: &AppState,
    session: Session,
    request: &SessionRequest,
) -> ApiResult<device::Model> {
    let (secret, hash) = (
        request.device_secret.clone(),
        session.device.secret_hash.clone(),
    );
    if !state.secret_hasher.verify_secret(secret, hash).await? {
        return Err(ApiError::Unauthorized);
    }
    if request.time_zone != session.account.time_zone
        && let Ok(time_zone) = request.time_zone.parse()
    {
        accounts::change_time_zone(state, session.account.id, time_zone).await?;
    }
    Ok(session.device)
}

async fn register_device(state: &AppState, request: &SessionRequest) -> ApiResult<device::Model> {
    let secret_hash = state
        .secret_hasher
        .hash_secret(request.device_secret.clone())
        .await?;
    let time_zone = request.time_zone.parse().unwrap_or(Tz::UTC);

    let transaction = state.database.begin().await?;
    let account =
        accounts::create_account(state, &transaction, request.device_id, time_zone).await?;
    let device = device::Model {
        id: request.device_id,
        account_id: account.id,
        secret_hash,
        name: request.device_name.clone(),
        public_key: request.public_key.clone(),
        token_generation: 0,
        issued_sequence: 0,
        presented_sequence: 0,
        linked_at: state.now(),
        revoked: false,
    };
    match device.into_active_model().insert(&transaction).await {
        // A concurrent request registered the same device first.
        Err(error) if matches!(error.sql_err(), Some(SqlErr::UniqueConstraintViolation(_))) => {
            transaction.rollback().await?;
            let session = find_session(state, request.device_id)
                .await?
                .ok_or_else(|| {
                    anyhow!(
                        "device_id={} is missing after a conflict",
                        request.device_id
                    )
                })?;
            verify_device(state, session, request).await
        }
        inserted => {
            let device = inserted?;
            transaction.commit().await?;
            tracing::info!(account_id = %account.id, "account created");
            Ok(device)
        }
    }
}

/// Ends every token of the calling device.
#[utoipa::path(delete, path = "/auth/session", operation_id = "deleteSession", tag = "auth",
    responses((status = NO_CONTENT, description = "The device is signed out.")))]
async fn delete_session(
    State(state): State<AppState>,
    Session { device, .. }: Session,
) -> ApiResult<StatusCode> {
    let signed_out_device = device::ActiveModel {
        id: Unchanged(device.id),
        token_generation: Set(device.token_generation.wrapping_add(1)),
        ..Default::default()
    };
    let transaction = state.database.begin().await?;
    signed_out_device.update(&transaction).await?;
    // Makes the device's open WebSockets authenticate again, which closes them.
    publish_event(
        &transaction,
        Audience::Device(device.id),
        EventType::Devices,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
