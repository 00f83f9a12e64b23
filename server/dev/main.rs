//! The development entry point: the real server with stand-ins and unauthenticated control routes.
//!
//! Run it with `cargo run --example dev-server`. None of this is in the production binary.

mod database;
mod routes;
mod stand_ins;

use std::{num::NonZeroU32, sync::Arc};

use axum::http::header::RETRY_AFTER;
use hushleaf_server::{
    config::{Config, Environment},
    logging::init_logging,
    rate_limit::RateLimits,
    router::build_router,
    server::serve_until_signal,
    state::{AppState, Dependencies},
};
use tower_http::cors::CorsLayer;

use crate::stand_ins::{ApprovingVerifier, OffsetClock};

/// High enough that test suites never meet a rate limit.
const RATE_LIMIT_FACTOR: NonZeroU32 = NonZeroU32::new(10_000).unwrap();

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let environment = Environment::from_process()
        .with_default(
            "DATABASE_URL",
            "postgres://postgres@127.0.0.1:5432/hushleaf_dev",
        )
        .with_default("DATABASE_POOL_SIZE", "4")
        .with_default("JWT_SECRET", "development-only-secret-of-32-bytes");
    init_logging(&environment)?;
    let config = Config::read(&environment)?;
    database::create_database_if_missing(&config.database.url).await?;

    let clock = Arc::new(OffsetClock::default());
    let dependencies = Dependencies {
        clock: clock.clone(),
        purchase_verifier: Box::new(ApprovingVerifier),
        rate_limits: RateLimits::scaled_by(RATE_LIMIT_FACTOR),
    };
    let state = AppState::connect(config, dependencies).await?;
    let router = build_router(state.clone())
        .merge(routes::build_dev_router(state.clone(), clock))
        .layer(CorsLayer::very_permissive().expose_headers([RETRY_AFTER]));
    serve_until_signal(state, router).await
}
