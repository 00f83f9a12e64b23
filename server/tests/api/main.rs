//! Tests of the HTTP API against real PostgreSQL, with one database per test.
//!
//! `DATABASE_URL` names a server on which the tests may create databases. The restart tests also
//! need `pg_config` on the PATH, to run a PostgreSQL cluster of their own.

mod account;
mod auth;
mod billing;
mod commands;
mod devices;
mod email;
mod events;
mod faults;
mod http;
mod link;
mod migrations;
mod privacy;
mod quota;
mod stats;
mod summaries;
mod support;
mod sync;
mod sync_cursors;
mod sync_limits;
mod sync_tombstones;
mod transcriptions;
