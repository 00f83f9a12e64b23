use axum::{Json, extract::State, http::StatusCode};
use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use garde::Validate;
use sea_orm::PaginatorTrait;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Session,
    devices::select_active_devices,
    entities::account,
    error::ApiResult,
    extract::ValidJson,
    plan::{Plan, PlanLimits},
    quota::{QuotaDay, get_usage},
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_account, delete_account))
        .routes(routes!(update_time_zone))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    id: Uuid,
    plan: Plan,
    /// The plan that restoring purchases returns to.
    entitled_plan: Plan,
    time_zone: String,
    limits: LimitsByPlan,
    usage: Usage,
    /// When `usage` returns to zero.
    resets_at: DateTime<Utc>,
    device_count: u64,
}

#[derive(Serialize, ToSchema)]
struct LimitsByPlan {
    free: PlanLimits,
    comfort: PlanLimits,
    pro: PlanLimits,
}

/// Completed work on the account's current local day.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Usage {
    date: NaiveDate,
    transcriptions: i32,
    recording_sec: i32,
    summaries: i32,
}

pub async fn describe_account(
    state: &AppState,
    account: account::Model,
) -> ApiResult<Json<Account>> {
    let quota_day = QuotaDay::of_account(&account, state.now());
    let usage = get_usage(&state.database, account.id, quota_day.date).await?;
    Ok(Json(Account {
        id: account.id,
        plan: account.plan,
        entitled_plan: account.entitled_plan,
        time_zone: account.time_zone,
        limits: LimitsByPlan {
            free: Plan::Free.limits(),
            comfort: Plan::Comfort.limits(),
            pro: Plan::Pro.limits(),
        },
        usage: Usage {
            date: usage.date,
            transcriptions: usage.transcriptions,
            recording_sec: usage.recording_sec,
            summaries: usage.summaries,
        },
        resets_at: quota_day.resets_at,
        device_count: select_active_devices(account.id)
            .count(&state.database)
            .await?,
    }))
}

/// Returns the plan, the limits of all plans and today's usage.
#[utoipa::path(get, path = "/account", operation_id = "getAccount", tag = "account",
    responses((status = OK, description = "The caller's account.", body = Account)))]
async fn get_account(State(state): State<AppState>, session: Session) -> ApiResult<Json<Account>> {
    describe_account(&state, session.account).await
}

/// Erases the account, after which its devices get `account_gone`.
#[utoipa::path(delete, path = "/account", operation_id = "deleteAccount", tag = "account",
    responses((status = NO_CONTENT, description = "The account is erased.")))]
async fn delete_account(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    super::delete_account(&state.database, &state.mailer, session.account.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct TimeZoneRequest {
    /// An IANA name.
    #[schema(value_type = String, example = "Asia/Shanghai")]
    time_zone: Tz,
}

/// Sets the zone whose midnight resets the quotas.
///
/// The day in progress keeps its reset time.
#[utoipa::path(put, path = "/account/time-zone", operation_id = "updateTimeZone", tag = "account",
    request_body = TimeZoneRequest,
    responses((status = OK, description = "The updated account.", body = Account)))]
async fn update_time_zone(
    State(state): State<AppState>,
    session: Session,
    ValidJson(request): ValidJson<TimeZoneRequest>,
) -> ApiResult<Json<Account>> {
    let account = super::change_time_zone(&state, session.account.id, request.time_zone).await?;
    describe_account(&state, account).await
}
