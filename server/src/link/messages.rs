//! The requests and replies of the link routes.

use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{base64_bytes, entities::link_session::LinkState};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct LinkPath {
    /// The code from `createLink`.
    pub code: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct LinkRequest {
    #[serde(with = "base64_bytes")]
    #[schema(value_type = String, format = Byte, min_length = 44, max_length = 44)]
    #[garde(length(equal = 32))]
    pub ephemeral_public_key: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkCode {
    /// 32 random bytes in base64url.
    pub code: String,
    pub expires_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct LinkAnswerRequest {
    #[serde(with = "base64_bytes")]
    #[schema(value_type = String, format = Byte, min_length = 44, max_length = 44)]
    #[garde(length(equal = 32))]
    pub ephemeral_public_key: Vec<u8>,
    /// HMAC-SHA-256 under the secret in the QR code.
    #[serde(with = "base64_bytes")]
    #[schema(value_type = String, format = Byte, min_length = 44, max_length = 44)]
    #[garde(length(equal = 32))]
    pub mac: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkAnswer {
    #[schema(format = Byte)]
    pub ephemeral_public_key: String,
    #[schema(format = Byte)]
    pub device_public_key: String,
    pub device_name: String,
    #[schema(format = Byte)]
    pub mac: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkSession {
    pub state: LinkState,
    pub expires_at: DateTime<Utc>,
    #[schema(required)]
    pub answer: Option<LinkAnswer>,
    /// Present in the state `key_sent` only.
    #[schema(required, format = Byte)]
    pub encrypted_key: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct LinkKeyRequest {
    /// The master key, encrypted to the new device. At most 1 KiB.
    #[serde(with = "base64_bytes")]
    #[schema(value_type = String, format = Byte, min_length = 4, max_length = 1368)]
    #[garde(length(min = 1, max = 1024))]
    pub encrypted_key: Vec<u8>,
}
