//! Change notifications: published through PostgreSQL to every instance, then to WebSockets.
//!
//! An event carries no data and may be lost; it only tells a device what to fetch again.

mod hub;
mod socket;

use sea_orm::{ConnectionTrait, DatabaseTransaction, DbBackend, DbErr, Statement};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub use hub::{EventHub, start_event_listener};
pub use socket::{EventMessage, EventsHandshake, build_routes};

const CHANNEL: &str = "hushleaf_events";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EventType {
    Ready,
    Blobs,
    Link,
    Plan,
    Devices,
}

impl EventType {
    /// What to send to a device that may have missed events.
    const ALL_CHANGES: [Self; 4] = [Self::Blobs, Self::Link, Self::Plan, Self::Devices];
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub enum Audience {
    Account(Uuid),
    /// The account's devices, except the one that made the change.
    OtherDevices {
        account_id: Uuid,
        device_id: Uuid,
    },
    Device(Uuid),
}

#[derive(Serialize, Deserialize)]
struct Notification {
    audience: Audience,
    event_type: EventType,
}

/// Queues an event that PostgreSQL delivers if and when `transaction` commits.
pub async fn publish_event(
    transaction: &DatabaseTransaction,
    audience: Audience,
    event_type: EventType,
) -> Result<(), DbErr> {
    let payload = serde_json::to_string(&Notification {
        audience,
        event_type,
    })
    .map_err(|error| DbErr::Json(error.to_string()))?;
    let statement = Statement::from_sql_and_values(
        DbBackend::Postgres,
        "SELECT pg_notify($1, $2)",
        [CHANNEL.into(), payload.into()],
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}
