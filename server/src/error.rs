//! The one error type of the API, and its mapping to a status, a code and a body.

use std::time::Duration;

use axum::{
    Json,
    http::{StatusCode, header::RETRY_AFTER},
    response::{IntoResponse, Response},
};
use sea_orm::DbErr;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{database::is_transient_error, sync::Blob};

const OUTAGE_RETRY_DELAY: Duration = Duration::from_secs(5);

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("the credentials are missing, invalid or expired")]
    Unauthorized,
    #[error("the device was removed from its account")]
    DeviceRevoked,
    #[error("used={used} has reached the daily limit={limit}")]
    QuotaExceeded { limit: i64, used: i64 },
    #[error("deviceCount={used} has reached the limit={limit}")]
    DeviceLimitReached { limit: i64, used: i64 },
    #[error("durationSec={used} exceeds maxRecordingSec={limit}")]
    RecordingTooLong { limit: i64, used: i64 },
    #[error("the operation requires plan=pro")]
    PlanRequired,
    #[error("the resource does not exist")]
    NotFound,
    #[error("the resource does not support this method")]
    MethodNotAllowed,
    #[error("the write conflicts with the stored blob")]
    SyncConflict(Option<Box<Blob>>),
    #[error("the cursor was not issued to this device; read again from the start")]
    CursorInvalid,
    #[error("no store is attached to this server")]
    PurchaseUnavailable,
    /// Makes the app erase its data, so only authentication may return it.
    #[error("the account was deleted")]
    AccountGone,
    #[error("the link code is unknown, expired or already used")]
    LinkExpired,
    #[error("{0}")]
    PayloadTooLarge(String),
    #[error("storedBytes={used} would exceed the limit={limit}")]
    StorageFull { limit: i64, used: i64 },
    #[error("{0}")]
    InvalidRequest(String),
    #[error("the confirmation code is incorrect")]
    CodeIncorrect,
    #[error("no confirmation code is valid; request a new one")]
    CodeExpired,
    #[error("audio is not decodable as ADTS AAC, M4A, WAV or CAF")]
    AudioUnreadable,
    #[error("audio contains no speech")]
    NoSpeech,
    #[error("too many requests; retry after the Retry-After delay")]
    RateLimited { retry_delay: Duration },
    #[error("SPEECH_ENGINE_URL is not configured")]
    EngineNotConfigured,
    #[error("the engine request failed")]
    EngineUnavailable(#[source] anyhow::Error),
    #[error("SMTP_URL is not configured")]
    MailNotConfigured,
    #[error("the mail server did not accept the message")]
    MailFailed(#[source] anyhow::Error),
    #[error("the server is temporarily unable to handle the request")]
    ServiceUnavailable(#[source] anyhow::Error),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    Unauthorized,
    DeviceRevoked,
    QuotaExceeded,
    RecordingTooLong,
    PlanRequired,
    NotFound,
    MethodNotAllowed,
    SyncConflict,
    CursorInvalid,
    PurchaseUnavailable,
    AccountGone,
    LinkExpired,
    PayloadTooLarge,
    InvalidRequest,
    AudioUnreadable,
    NoSpeech,
    RateLimited,
    EngineUnavailable,
    ServiceUnavailable,
    InternalError,
}

/// Distinguishes causes that share a code.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorReason {
    NotConfigured,
    DeviceLimit,
    StorageFull,
    CodeIncorrect,
    CodeExpired,
    MailFailed,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// For developers; the app shows its own text for each code.
    message: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    reason: Option<ErrorReason>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    limit: Option<i64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    used: Option<i64>,
    /// With `sync_conflict`: the stored blob, or null when the server has none.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<Blob>)]
    blob: Option<Option<Box<Blob>>>,
}

impl ApiError {
    #[rustfmt::skip]
    pub fn classify(&self) -> (StatusCode, ErrorCode, Option<ErrorReason>) {
        use {ErrorCode as Code, ErrorReason as Reason, StatusCode as Status};
        match self {
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized, None),
            Self::DeviceRevoked => (Status::UNAUTHORIZED, Code::DeviceRevoked, None),
            Self::QuotaExceeded { .. } => (Status::PAYMENT_REQUIRED, Code::QuotaExceeded, None),
            Self::DeviceLimitReached { .. } => (Status::PAYMENT_REQUIRED, Code::QuotaExceeded, Some(Reason::DeviceLimit)),
            Self::RecordingTooLong { .. } => (Status::PAYMENT_REQUIRED, Code::RecordingTooLong, None),
            Self::PlanRequired => (Status::FORBIDDEN, Code::PlanRequired, None),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound, None),
            Self::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, Code::MethodNotAllowed, None),
            Self::SyncConflict(_) => (Status::CONFLICT, Code::SyncConflict, None),
            Self::CursorInvalid => (Status::CONFLICT, Code::CursorInvalid, None),
            Self::PurchaseUnavailable => (Status::CONFLICT, Code::PurchaseUnavailable, None),
            Self::AccountGone => (Status::GONE, Code::AccountGone, None),
            Self::LinkExpired => (Status::GONE, Code::LinkExpired, None),
            Self::PayloadTooLarge(_) => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge, None),
            Self::StorageFull { .. } => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge, Some(Reason::StorageFull)),
            Self::InvalidRequest(_) => (Status::UNPROCESSABLE_ENTITY, Code::InvalidRequest, None),
            Self::CodeIncorrect => (Status::UNPROCESSABLE_ENTITY, Code::InvalidRequest, Some(Reason::CodeIncorrect)),
            Self::CodeExpired => (Status::UNPROCESSABLE_ENTITY, Code::InvalidRequest, Some(Reason::CodeExpired)),
            Self::AudioUnreadable => (Status::UNPROCESSABLE_ENTITY, Code::AudioUnreadable, None),
            Self::NoSpeech => (Status::UNPROCESSABLE_ENTITY, Code::NoSpeech, None),
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited, None),
            Self::EngineNotConfigured => (Status::SERVICE_UNAVAILABLE, Code::EngineUnavailable, Some(Reason::NotConfigured)),
            Self::EngineUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::EngineUnavailable, None),
            Self::MailNotConfigured => (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable, Some(Reason::NotConfigured)),
            Self::MailFailed(_) => (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable, Some(Reason::MailFailed)),
            Self::ServiceUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable, None),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::InternalError, None),
        }
    }

    /// Logs server-side causes only: the message of a client error can quote the request.
    fn log_cause(&self) {
        match self {
            Self::Internal(cause) => tracing::error!("{cause:#}"),
            Self::EngineUnavailable(cause)
            | Self::MailFailed(cause)
            | Self::ServiceUnavailable(cause) => {
                tracing::warn!("{self}: {cause:#}");
            }
            _ => {}
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        self.log_cause();
        let (status, code, reason) = self.classify();
        let retry_delay = match self {
            Self::RateLimited { retry_delay } => Some(retry_delay),
            _ if status == StatusCode::SERVICE_UNAVAILABLE => Some(OUTAGE_RETRY_DELAY),
            _ => None,
        };
        let (limit, used) = match self {
            Self::QuotaExceeded { limit, used }
            | Self::DeviceLimitReached { limit, used }
            | Self::RecordingTooLong { limit, used }
            | Self::StorageFull { limit, used } => (Some(limit), Some(used)),
            _ => (None, None),
        };
        let message = self.to_string();
        let blob = match self {
            Self::SyncConflict(blob) => Some(blob),
            _ => None,
        };
        let headers =
            retry_delay.map(|delay| [(RETRY_AFTER, delay.as_secs_f64().ceil().to_string())]);
        let body = ErrorBody {
            code,
            message,
            reason,
            limit,
            used,
            blob,
        };
        (status, headers, Json(body)).into_response()
    }
}

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        if is_transient_error(&error) {
            Self::ServiceUnavailable(error.into())
        } else {
            Self::Internal(error.into())
        }
    }
}
