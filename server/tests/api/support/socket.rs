use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use super::{Client, wait_for};

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    /// Connects and sends the client's token.
    pub async fn open(client: &Client) -> Self {
        let url = format!("{}/events", client.base_url.replacen("http", "ws", 1));
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream
            .send(Message::text(json!({"token": client.token}).to_string()))
            .await
            .unwrap();
        Self(stream)
    }

    async fn receive_message(&mut self) -> Message {
        wait_for(async {
            loop {
                let message = self.0.next().await.expect("the socket ended").unwrap();
                if !message.is_ping() {
                    return message;
                }
            }
        })
        .await
    }

    pub async fn receive_event(&mut self) -> Value {
        let message = self.receive_message().await;
        assert!(message.is_text(), "expected an event, received {message:?}");
        serde_json::from_str(message.to_text().unwrap()).unwrap()
    }

    /// Asserts the type of the next event.
    pub async fn expect_event(&mut self, event_type: &str) {
        assert_eq!(self.receive_event().await, json!({"type": event_type}));
    }

    /// Skips events of other types.
    pub async fn wait_for_event(&mut self, event_type: &str) {
        while self.receive_event().await["type"] != event_type {}
    }

    /// Skips events, and returns the code and reason of the close frame.
    pub async fn wait_for_close(&mut self) -> (u16, String) {
        loop {
            if let Message::Close(Some(frame)) = self.receive_message().await {
                return (frame.code.into(), frame.reason.to_string());
            }
        }
    }
}
