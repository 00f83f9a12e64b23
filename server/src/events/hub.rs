//! Routes the notifications that this instance hears to its own WebSockets.

use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
    time::Duration,
};

use anyhow::Context;
use sea_orm::sqlx::{self, postgres::PgListener};
use tokio::sync::watch;
use uuid::Uuid;

use super::{Audience, CHANNEL, EventType, Notification};
use crate::{
    entities::device,
    error::{ApiError, ApiResult},
    state::AppState,
};

const MAX_SUBSCRIPTIONS_PER_DEVICE: usize = 8;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// The event types that a subscriber has yet to send. Repeats merge, so a slow socket needs no
/// queue and misses nothing.
type PendingEvents = watch::Sender<Vec<EventType>>;

#[derive(Clone)]
struct Subscriber {
    device_id: Uuid,
    pending_events: PendingEvents,
}

impl Subscriber {
    fn add_event(&self, event_type: EventType) {
        self.pending_events.send_if_modified(|events| {
            let is_new = !events.contains(&event_type);
            if is_new {
                events.push(event_type);
            }
            is_new
        });
    }
}

/// Device ids are chosen by clients, so they must not share a key space with account ids.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
enum Topic {
    Account(Uuid),
    Device(Uuid),
}

#[derive(Default)]
pub struct EventHub(Mutex<HashMap<Topic, Vec<Subscriber>>>);

pub struct Subscription<'a> {
    hub: &'a EventHub,
    topics: [Topic; 2],
    pending_events: PendingEvents,
}

impl EventHub {
    pub fn subscribe(&self, device: &device::Model) -> ApiResult<Subscription<'_>> {
        let mut subscribers = self.lock_subscribers();
        let device_topic = Topic::Device(device.id);
        if subscribers.get(&device_topic).map_or(0, Vec::len) >= MAX_SUBSCRIPTIONS_PER_DEVICE {
            return Err(ApiError::RateLimited {
                retry_delay: RECONNECT_DELAY,
            });
        }
        let topics = [device_topic, Topic::Account(device.account_id)];
        let subscriber = Subscriber {
            device_id: device.id,
            pending_events: PendingEvents::default(),
        };
        for topic in topics {
            subscribers
                .entry(topic)
                .or_default()
                .push(subscriber.clone());
        }
        Ok(Subscription {
            hub: self,
            topics,
            pending_events: subscriber.pending_events,
        })
    }

    fn dispatch_notification(
        &self,
        Notification {
            audience,
            event_type,
        }: Notification,
    ) {
        let (topic, excluded_device_id) = match audience {
            Audience::Account(account_id) => (Topic::Account(account_id), None),
            Audience::OtherDevices {
                account_id,
                device_id,
            } => (Topic::Account(account_id), Some(device_id)),
            Audience::Device(device_id) => (Topic::Device(device_id), None),
        };
        for subscriber in self.lock_subscribers().get(&topic).into_iter().flatten() {
            if Some(subscriber.device_id) != excluded_device_id {
                subscriber.add_event(event_type);
            }
        }
    }

    fn dispatch_all_changes(&self) {
        for subscriber in self.lock_subscribers().values().flatten() {
            for event_type in EventType::ALL_CHANGES {
                subscriber.add_event(event_type);
            }
        }
    }

    fn lock_subscribers(&self) -> MutexGuard<'_, HashMap<Topic, Vec<Subscriber>>> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Subscription<'_> {
    /// Waits until events are pending and takes them. Cancelling the future loses none.
    pub async fn receive_events(&self) -> Vec<EventType> {
        // `wait_for` fails only when every sender is gone, and `self` holds one.
        let _ = self
            .pending_events
            .subscribe()
            .wait_for(|events| !events.is_empty())
            .await;
        self.pending_events.send_replace(Vec::new())
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        let mut subscribers = self.hub.lock_subscribers();
        for topic in self.topics {
            let remaining = subscribers.entry(topic).or_default();
            remaining
                .retain(|subscriber| !subscriber.pending_events.same_channel(&self.pending_events));
            if remaining.is_empty() {
                subscribers.remove(&topic);
            }
        }
    }
}

/// Subscribes to the notification channel, then forwards in the background until shutdown.
pub async fn start_event_listener(state: AppState) -> anyhow::Result<()> {
    let listener = connect_listener(&state)
        .await
        .context("cannot LISTEN for change events")?;
    tokio::spawn(async move {
        state
            .shutdown
            .run_until_cancelled(forward_notifications(&state, listener))
            .await
    });
    Ok(())
}

async fn connect_listener(state: &AppState) -> Result<PgListener, sqlx::Error> {
    let mut listener = PgListener::connect(&state.config.database.url).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn forward_notifications(state: &AppState, mut listener: PgListener) {
    loop {
        while let Ok(Some(notification)) = listener.try_recv().await {
            match serde_json::from_str(notification.payload()) {
                Ok(notification) => state.event_hub.dispatch_notification(notification),
                Err(error) => tracing::warn!("ignoring a malformed notification: {error}"),
            }
        }
        tracing::warn!("the LISTEN connection was lost; reconnecting");
        listener = loop {
            tokio::time::sleep(RECONNECT_DELAY).await;
            if let Ok(listener) = connect_listener(state).await {
                break listener;
            }
        };
        // Notifications sent in the meantime are lost.
        state.event_hub.dispatch_all_changes();
    }
}
