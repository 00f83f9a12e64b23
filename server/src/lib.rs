//! The Hushleaf server: accounts, transcription, summaries and end-to-end encrypted sync.
//!
//! Each resource has one module, which holds its routes and its rules. All shared state is in
//! PostgreSQL, so any number of instances can serve the same accounts.

pub mod accounts;
pub mod billing;
pub mod clock;
pub mod config;
pub mod database;
pub mod email;
pub mod entities;
pub mod error;
pub mod extract;
pub mod jobs;
pub mod language;
pub mod logging;
pub mod migrations;
pub mod plan;
pub mod quota;
pub mod rate_limit;
pub mod router;
pub mod server;
pub mod state;

mod auth;
mod base64_bytes;
mod devices;
mod digest;
mod events;
mod health;
mod link;
mod openapi;
mod stats;
mod summaries;
mod sync;
mod transcriptions;
