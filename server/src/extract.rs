//! Request extractors that reject with an `ApiError`.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::{
    Json,
    extract::{
        ConnectInfo, FromRequest, FromRequestParts, Path, Query, Request,
        multipart::{MultipartError, MultipartRejection},
        rejection::{JsonRejection, PathRejection, QueryRejection},
        ws::rejection::WebSocketUpgradeRejection,
    },
    http::{HeaderMap, StatusCode, request::Parts},
};
use axum_extra::typed_header::TypedHeaderRejection;
use garde::Validate;
use serde::de::DeserializeOwned;

use crate::{error::ApiError, state::AppState};

/// A JSON body that has passed its `garde` rules.
pub struct ValidJson<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate<Context = ()>> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        let Json(body) = Json::<T>::from_request(request, state).await?;
        body.validate()
            .map_err(|report| ApiError::InvalidRequest(report.to_string().trim_end().into()))?;
        Ok(Self(body))
    }
}

#[derive(FromRequestParts)]
#[from_request(via(Path), rejection(ApiError))]
pub struct ApiPath<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(Query), rejection(ApiError))]
pub struct ApiQuery<T>(pub T);

macro_rules! convert_rejections {
    ($($rejection:ty),+) => {$(
        impl From<$rejection> for ApiError {
            fn from(rejection: $rejection) -> Self {
                if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
                    Self::PayloadTooLarge("the request body exceeds this route's size limit".into())
                } else {
                    Self::InvalidRequest(rejection.body_text())
                }
            }
        }
    )+};
}

convert_rejections!(
    JsonRejection,
    MultipartError,
    MultipartRejection,
    PathRejection,
    QueryRejection,
    WebSocketUpgradeRejection
);

impl From<TypedHeaderRejection> for ApiError {
    fn from(rejection: TypedHeaderRejection) -> Self {
        Self::InvalidRequest(rejection.to_string())
    }
}

/// The rate-limit key of the caller's address: an IPv4 address or an IPv6 /64 prefix.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(anyhow::Error::from)?;
        let address = find_forwarded_address(&parts.headers, state.config.trusted_proxy_count)
            .unwrap_or(peer.ip());
        Ok(Self(match address.to_canonical() {
            IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
            address => address,
        }))
    }
}

/// Each proxy appends its peer to `X-Forwarded-For`; anything further left is client input.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let address = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|header| header.as_bytes().split(|&byte| byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    str::from_utf8(address).ok()?.trim().parse().ok()
}
