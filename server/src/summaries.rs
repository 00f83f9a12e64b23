//! Summaries of decrypted journal text. The server keeps neither the sources nor the result.

use axum::{
    Json,
    extract::{DefaultBodyLimit, State},
};
use garde::Validate;
use hmac::Mac;
use hushleaf_summarizer::{self as summarizer, MAX_INPUT_CHARACTERS, SummaryError};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Session,
    entities::quota_reservation::Resource,
    error::{ApiError, ApiResult},
    extract::ValidJson,
    quota::{Charge, Reservation},
    state::AppState,
};

/// A character takes up to 12 bytes as a JSON escape, and each text adds its punctuation.
const MAX_BODY_BYTES: usize = MAX_INPUT_CHARACTERS * 16;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_summary))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum SummaryLevel {
    Daily,
    Weekly,
    Monthly,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct SummaryRequest {
    level: SummaryLevel,
    /// Oldest first, with at most 60,000 Unicode code points in total.
    #[schema(min_items = 1)]
    texts: Vec<String>,
    /// The language to write in. If it is omitted or unsupported, the dominant language of
    /// `texts` is used.
    language: Option<String>,
    /// A random id. Resending it with the same `texts` within 24 hours is neither charged nor
    /// refused.
    request_id: Option<Uuid>,
}

/// A request without an id matches no other.
fn compute_request_digest(state: &AppState, account_id: Uuid, request: &SummaryRequest) -> Vec<u8> {
    let mut digest = state.digest_key.start_digest("summary", account_id);
    digest.update(request.request_id.unwrap_or_else(Uuid::new_v4).as_bytes());
    for text in &request.texts {
        digest.update(text.as_bytes());
    }
    digest.finalize().into_bytes().to_vec()
}

#[derive(Serialize, ToSchema)]
struct Summary {
    body: String,
    /// Null when the sources are in none of the supported languages.
    #[schema(required)]
    language: Option<&'static str>,
}

/// Summarizes entries, or summaries of the level below.
///
/// Only a success uses quota.
#[utoipa::path(post, path = "/summaries", operation_id = "createSummary", tag = "summaries",
    request_body = SummaryRequest,
    responses((status = OK, description = "The summary.", body = Summary)))]
async fn create_summary(
    State(state): State<AppState>,
    Session { account, .. }: Session,
    ValidJson(request): ValidJson<SummaryRequest>,
) -> ApiResult<Json<Summary>> {
    state
        .rate_limits
        .engine_requests_per_account
        .check_key(&account.id)?;
    summarizer::validate_texts(&request.texts)?;
    let language = request
        .language
        .as_deref()
        .and_then(summarizer::Language::from_code);
    let level = match request.level {
        SummaryLevel::Daily => summarizer::Level::Daily,
        SummaryLevel::Weekly => summarizer::Level::Weekly,
        SummaryLevel::Monthly => summarizer::Level::Monthly,
    };

    let request_digest = compute_request_digest(&state, account.id, &request);
    let reservation =
        Reservation::acquire(&state, account.id, Resource::Summary, &request_digest).await?;
    let summary = reservation
        .hold_during(state.summarizer.summarize(level, request.texts, language))
        .await?;
    reservation.commit_charge(Charge::Summary).await?;
    Ok(Json(Summary {
        body: summary.body,
        language: summary.language.map(|language| language.code()),
    }))
}

impl From<SummaryError> for ApiError {
    fn from(error: SummaryError) -> Self {
        match error {
            SummaryError::EmptyInput => Self::InvalidRequest(error.to_string()),
            SummaryError::InputTooLong { .. } => Self::PayloadTooLarge(error.to_string()),
            SummaryError::Engine(_) => Self::EngineUnavailable(error.into()),
        }
    }
}
