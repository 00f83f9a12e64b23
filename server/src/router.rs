//! Assembles the routes, the middleware and the OpenAPI document.

use std::time::Duration;

use anyhow::anyhow;
use axum::{
    BoxError, Router,
    error_handling::HandleErrorLayer,
    extract::{DefaultBodyLimit, MatchedPath, Request},
    http::{HeaderValue, header::CACHE_CONTROL},
    response::{IntoResponse, Response},
};
use tower::ServiceBuilder;
use tower_http::{
    catch_panic::CatchPanicLayer, set_header::SetResponseHeaderLayer,
    timeout::RequestBodyTimeoutLayer, trace::TraceLayer,
};
use tracing::Span;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::{
    accounts, auth, billing, devices, email,
    error::ApiError,
    events, health, link,
    openapi::{ApiDocument, add_error_responses},
    state::AppState,
    stats, summaries, sync, transcriptions,
};

/// Routes with larger bodies set their own limit.
const DEFAULT_BODY_LIMIT_BYTES: usize = 16 * 1024;
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(60);
/// Long enough to upload a full sync batch over a slow connection.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(120);

fn build_api_routes() -> OpenApiRouter<AppState> {
    let timeout = ServiceBuilder::new()
        .layer(HandleErrorLayer::new(|error: BoxError| async move {
            ApiError::ServiceUnavailable(anyhow!(error))
        }))
        .timeout(REQUEST_TIMEOUT);

    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(health::build_routes())
        .merge(auth::build_routes())
        .merge(accounts::build_routes())
        .merge(devices::build_routes())
        .merge(email::build_routes())
        .merge(billing::build_routes())
        .merge(stats::build_routes())
        .merge(sync::build_routes())
        .merge(link::build_routes())
        .merge(events::build_routes())
        .layer(timeout)
        // These two are bounded by their engines' timeouts, which grow with the input.
        .merge(transcriptions::build_routes())
        .merge(summaries::build_routes())
}

pub fn build_router(state: AppState) -> Router {
    let tracing = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_request(())
        .on_response(log_response)
        .on_eos(())
        .on_failure(());
    let middleware = ServiceBuilder::new()
        .layer(tracing)
        .layer(SetResponseHeaderLayer::overriding(
            CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::Internal(anyhow!("the handler panicked")).into_response()
        }))
        .layer(DefaultBodyLimit::max(DEFAULT_BODY_LIMIT_BYTES));

    Router::from(build_api_routes())
        .fallback(|| async { ApiError::NotFound })
        .method_not_allowed_fallback(|| async { ApiError::MethodNotAllowed })
        .layer(RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT))
        .layer(middleware)
        .with_state(state)
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = build_api_routes().into_openapi();
    add_error_responses(&mut document);
    document
}

/// Names the route template rather than the path, which can hold a link code.
fn create_request_span(request: &Request) -> Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map_or("unmatched", MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

fn log_response<B>(response: &Response<B>, latency: Duration, _span: &Span) {
    tracing::info!(
        status = response.status().as_u16(),
        latency_ms = latency.as_millis()
    );
}
