//! The `/events` WebSocket.

use std::time::Duration;

use axum::{
    extract::{
        State, WebSocketUpgrade,
        ws::{CloseFrame, Message, WebSocket, close_code},
    },
    response::Response,
};
use axum_extra::extract::WithRejection;
use serde::{Deserialize, Serialize};
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::EventType;
use crate::{auth::authenticate_token, error::ApiError, state::AppState};

const HANDSHAKE_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Below the idle timeout of common proxies. A peer that misses one ping is disconnected.
const PING_INTERVAL: Duration = Duration::from_secs(30);
/// Clients send only the handshake. The library's default buffer is 128 KiB per socket.
const MAX_MESSAGE_BYTES: usize = 2048;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_events))
}

/// The client's first message on `/events`.
#[derive(Deserialize, ToSchema)]
pub struct EventsHandshake {
    token: String,
}

/// A server message on `/events`.
#[derive(Serialize, ToSchema)]
pub struct EventMessage {
    r#type: EventType,
}

enum Disconnect {
    PeerGone,
    Shutdown,
    Refused(ApiError),
}

impl From<ApiError> for Disconnect {
    fn from(error: ApiError) -> Self {
        Self::Refused(error)
    }
}

/// Opens a WebSocket for change notifications.
///
/// The client sends an `EventsHandshake`. The server answers `ready`, then sends an `EventMessage`
/// per change; a device is not told of its own blob writes. When the token stops being valid, the
/// server closes the socket with code 1008 and the error code as the reason.
#[utoipa::path(get, path = "/events", operation_id = "openEvents", tag = "events", security(()),
    responses((status = SWITCHING_PROTOCOLS, description = "The WebSocket is open.")))]
async fn open_events(
    State(state): State<AppState>,
    WithRejection(upgrade, _): WithRejection<WebSocketUpgrade, ApiError>,
) -> Response {
    upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(move |socket| state.tasks.track_future(run_socket(state.clone(), socket)))
}

async fn run_socket(state: AppState, mut socket: WebSocket) {
    let disconnect = match state
        .shutdown
        .run_until_cancelled(forward_events(&state, &mut socket))
        .await
    {
        Some(Err(disconnect)) => disconnect,
        None => Disconnect::Shutdown,
    };
    let frame = match disconnect {
        Disconnect::PeerGone => return,
        Disconnect::Shutdown => CloseFrame {
            code: close_code::RESTART,
            reason: "".into(),
        },
        Disconnect::Refused(error) => {
            let (status, error_code, _) = error.classify();
            CloseFrame {
                code: if status.is_server_error() {
                    close_code::AGAIN
                } else {
                    close_code::POLICY
                },
                reason: serde_json::json!(error_code)
                    .as_str()
                    .unwrap_or_default()
                    .into(),
            }
        }
    };
    // The socket is dropped whether or not the peer receives the frame.
    let _ = send_message(&mut socket, Message::Close(Some(frame))).await;
}

async fn forward_events(
    state: &AppState,
    socket: &mut WebSocket,
) -> Result<std::convert::Infallible, Disconnect> {
    let token = receive_token(socket).await?;
    let mut device = authenticate_token(state, &token).await?.device;
    let mut subscription = state.event_hub.subscribe(&device)?;
    send_event(socket, EventType::Ready).await?;

    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    let mut is_awaiting_pong = false;
    loop {
        let must_reauthenticate = tokio::select! {
            events = subscription.receive_events() => {
                for &event_type in &events {
                    send_event(socket, event_type).await?;
                }
                events.contains(&EventType::Devices)
            }
            message = socket.recv() => {
                message.and_then(Result::ok).ok_or(Disconnect::PeerGone)?;
                is_awaiting_pong = false;
                false
            }
            _ = ping_timer.tick() => {
                if is_awaiting_pong {
                    return Err(Disconnect::PeerGone);
                }
                is_awaiting_pong = true;
                send_message(socket, Message::Ping(Default::default())).await?;
                true
            }
        };
        if must_reauthenticate {
            let current_device = authenticate_token(state, &token).await?.device;
            if current_device.account_id != device.account_id {
                device = current_device;
                subscription = state.event_hub.subscribe(&device)?;
                for event_type in EventType::ALL_CHANGES {
                    send_event(socket, event_type).await?;
                }
            }
        }
    }
}

async fn receive_token(socket: &mut WebSocket) -> Result<String, Disconnect> {
    let Ok(Some(Ok(Message::Text(text)))) = timeout(HANDSHAKE_TIMEOUT, socket.recv()).await else {
        return Err(ApiError::Unauthorized.into());
    };
    let handshake: EventsHandshake =
        serde_json::from_str(&text).map_err(|_| ApiError::Unauthorized)?;
    Ok(handshake.token)
}

async fn send_event(socket: &mut WebSocket, event_type: EventType) -> Result<(), Disconnect> {
    let text = serde_json::json!(EventMessage { r#type: event_type }).to_string();
    send_message(socket, Message::text(text)).await
}

async fn send_message(socket: &mut WebSocket, message: Message) -> Result<(), Disconnect> {
    match timeout(SEND_TIMEOUT, socket.send(message)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(Disconnect::PeerGone),
    }
}
