//! Session tokens: JWTs that name a device. The device's row gives the account.

use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

#[derive(Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub device_id: Uuid,
    #[serde(rename = "gen")]
    pub token_generation: i32,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenSigner {
    pub fn new(secret: &[u8]) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // `authenticate_token` compares the expiry with the injected clock.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn sign_claims(&self, claims: &Claims) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            claims,
            &self.encoding_key,
        )?)
    }

    /// Returns the claims of a correctly signed token, expired or not.
    pub fn verify_signature(&self, token: &str) -> Option<Claims> {
        let data = jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?;
        Some(data.claims)
    }
}
