//! Anonymous usage statistics: three counts per random install id.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use sea_orm::{ColumnTrait, DatabaseConnection, DbErr, EntityTrait, QueryFilter};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    database::upsert_model,
    entities::install_stats,
    error::ApiResult,
    extract::{ClientAddress, ValidJson},
    state::AppState,
};

const STATS_RETENTION: TimeDelta = TimeDelta::days(90);

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(report_stats))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct StatsReport {
    install_id: Uuid,
    #[schema(minimum = 0)]
    #[garde(range(min = 0))]
    journal_count: i32,
    #[schema(minimum = 0)]
    #[garde(range(min = 0))]
    entry_count: i32,
    #[schema(minimum = 0)]
    #[garde(range(min = 0))]
    summary_count: i32,
}

/// Replaces the counts of an installation.
///
/// It takes no token, and the caller's address is not stored.
#[utoipa::path(post, path = "/stats", operation_id = "reportStats", tag = "stats", security(()),
    request_body = StatsReport,
    responses((status = NO_CONTENT, description = "The counts are stored.")))]
async fn report_stats(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    ValidJson(report): ValidJson<StatsReport>,
) -> ApiResult<StatusCode> {
    state
        .rate_limits
        .stats_reports_per_address
        .check_key(&address)?;
    let stats = install_stats::Model {
        install_id: report.install_id,
        journal_count: report.journal_count,
        entry_count: report.entry_count,
        summary_count: report.summary_count,
        reported_on: state.now().date_naive(),
    };
    upsert_model(&state.database, install_stats::ActiveModel::from(stats)).await?;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn delete_stale_stats(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> Result<u64, DbErr> {
    let result = install_stats::Entity::delete_many()
        .filter(install_stats::Column::ReportedOn.lt((now - STATS_RETENTION).date_naive()))
        .exec(database)
        .await?;
    Ok(result.rows_affected)
}
