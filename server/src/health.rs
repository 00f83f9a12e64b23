//! The health check for load balancers and the app's connectivity probe.

use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{error::ApiResult, state::AppState};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    #[schema(example = "ok")]
    status: &'static str,
}

/// Succeeds when the database answers.
#[utoipa::path(get, path = "/health", operation_id = "getHealth", tag = "health", security(()),
    responses((status = OK, description = "The server is ready.", body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    state.database.ping().await?;
    Ok(Json(Health { status: "ok" }))
}
