//! Servers, clients and fixtures shared by the tests and the benchmarks.

mod app;
mod audio;
mod client;
mod cluster;
mod database;
mod engine;
mod phone;
mod process;
mod smtp;
mod socket;

use std::time::Duration;

use base64::prelude::{BASE64_STANDARD, Engine};

pub use app::TestApp;
pub use audio::{create_silence, create_speech, start_partial_upload};
pub use client::{Client, Reply};
pub use cluster::PostgresCluster;
pub use database::TestDatabase;
pub use engine::{ENGINE_TEXT, EngineMode};
pub use phone::{Phone, create_blob, create_credentials, create_link_answer, edit_blob};
pub use process::ServerProcess;
pub use smtp::SmtpServer;
pub use socket::EventSocket;

/// Reached only when a test fails.
const WAIT_TIMEOUT: Duration = Duration::from_secs(120);

pub fn create_base64(byte_count: usize) -> String {
    let mut bytes = vec![0; byte_count];
    rand::fill(&mut bytes[..]);
    BASE64_STANDARD.encode(bytes)
}

pub async fn wait_for<T>(future: impl Future<Output = T>) -> T {
    tokio::time::timeout(WAIT_TIMEOUT, future)
        .await
        .expect("the wait exceeded WAIT_TIMEOUT")
}

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    wait_for(async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    })
    .await;
}
