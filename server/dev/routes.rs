//! Control routes for the preview and the test suites. They take no token.

use std::sync::Arc;

use axum::{
    Extension, Json, Router,
    extract::State,
    http::StatusCode,
    routing::{delete, post},
};
use hushleaf_server::{
    accounts,
    database::upsert_model,
    entities::{account, daily_usage},
    error::{ApiError, ApiResult},
    extract::ApiPath,
    jobs::run_cleanup,
    plan::Plan,
    quota::QuotaDay,
    state::AppState,
};
use sea_orm::{EntityTrait, IntoActiveModel};
use serde::Deserialize;
use uuid::Uuid;

use crate::stand_ins::OffsetClock;

pub fn build_dev_router(state: AppState, clock: Arc<OffsetClock>) -> Router {
    Router::new()
        .route("/dev/accounts/{id}", delete(delete_account))
        .route("/dev/accounts/{id}/plan", post(set_plan))
        .route("/dev/accounts/{id}/usage", post(set_usage))
        .route("/dev/clock", post(set_clock).layer(Extension(clock)))
        .with_state(state)
}

async fn delete_account(
    State(state): State<AppState>,
    ApiPath(account_id): ApiPath<Uuid>,
) -> ApiResult<StatusCode> {
    accounts::delete_account(&state.database, &state.mailer, account_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize)]
struct PlanRequest {
    plan: Plan,
}

async fn set_plan(
    State(state): State<AppState>,
    ApiPath(account_id): ApiPath<Uuid>,
    Json(request): Json<PlanRequest>,
) -> ApiResult<StatusCode> {
    accounts::grant_plan(&state.database, account_id, request.plan).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct UsageRequest {
    transcriptions: u16,
    summaries: u16,
}

/// Replaces today's usage.
async fn set_usage(
    State(state): State<AppState>,
    ApiPath(account_id): ApiPath<Uuid>,
    Json(request): Json<UsageRequest>,
) -> ApiResult<StatusCode> {
    let account = account::Entity::find_by_id(account_id)
        .one(&state.database)
        .await?
        .ok_or(ApiError::NotFound)?;
    let usage = daily_usage::Model {
        account_id,
        date: QuotaDay::of_account(&account, state.now()).date,
        transcriptions: request.transcriptions.into(),
        recording_sec: 0,
        summaries: request.summaries.into(),
    };
    upsert_model(&state.database, usage.into_active_model()).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ClockRequest {
    offset_sec: i32,
}

/// Sets the clock's offset from the system time, then runs the cleanup that would be due.
async fn set_clock(
    State(state): State<AppState>,
    Extension(clock): Extension<Arc<OffsetClock>>,
    Json(request): Json<ClockRequest>,
) -> StatusCode {
    clock.set_offset(request.offset_sec);
    run_cleanup(&state).await;
    StatusCode::NO_CONTENT
}
