//! The life cycle of a server instance: start-up, serving and graceful shutdown.

use std::{net::SocketAddr, time::Duration};

use anyhow::Context;
use axum::{Router, serve::ListenerExt};
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};

use crate::{events::start_event_listener, jobs, state::AppState};

/// How long requests in progress may continue after a shutdown starts.
const SHUTDOWN_GRACE_PERIOD: Duration = Duration::from_secs(25);

/// Binds `BIND_ADDRESS`, prints the address, and serves until SIGINT or SIGTERM.
pub async fn serve_until_signal(state: AppState, router: Router) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown = state.shutdown.clone();
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        shutdown.cancel();
    });

    let server = Server::start(state).await?;
    println!("listening on http://{}", server.local_address()?);
    server.serve(router).await
}

pub struct Server {
    state: AppState,
    listener: TcpListener,
}

impl Server {
    /// Binds the address, cleans up after any earlier crash and subscribes to change events.
    pub async fn start(state: AppState) -> anyhow::Result<Self> {
        let address = state.config.bind_address;
        let listener = TcpListener::bind(address)
            .await
            .with_context(|| format!("cannot bind BIND_ADDRESS={address}"))?;
        jobs::run_cleanup(&state).await;
        start_event_listener(state.clone()).await?;
        Ok(Self { state, listener })
    }

    pub fn local_address(&self) -> std::io::Result<SocketAddr> {
        self.listener.local_addr()
    }

    /// Serves `router` until `state.shutdown` is cancelled, then finishes the work in progress.
    pub async fn serve(self, router: Router) -> anyhow::Result<()> {
        let Self { state, listener } = self;
        let mut scheduler = jobs::start_scheduler(state.clone()).await?;
        let listener = listener.tap_io(|stream| {
            if let Err(error) = stream.set_nodelay(true) {
                tracing::debug!("cannot set TCP_NODELAY: {error}");
            }
        });

        let serve_and_drain = async {
            axum::serve(
                listener,
                router.into_make_service_with_connect_info::<SocketAddr>(),
            )
            .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
            .await?;
            state.tasks.close();
            state.tasks.wait().await;
            anyhow::Ok(())
        };
        let deadline = async {
            state.shutdown.cancelled().await;
            tracing::info!("shutting down");
            tokio::time::sleep(SHUTDOWN_GRACE_PERIOD).await;
        };
        tokio::select! {
            result = serve_and_drain => result?,
            () = deadline => tracing::warn!("the shutdown grace period ended; aborting requests"),
        }
        Ok(scheduler.shutdown().await?)
    }
}
