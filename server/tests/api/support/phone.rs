use std::ops::Deref;

use reqwest::{
    Method, RequestBuilder,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, EventSocket, Reply, create_base64};

/// A signed-in device.
#[derive(Clone)]
pub struct Phone {
    pub client: Client,
    pub credentials: Value,
    pub device_id: String,
    pub account_id: String,
}

impl Deref for Phone {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

pub fn create_credentials() -> Value {
    json!({
        "deviceId": Uuid::new_v4(),
        "deviceSecret": create_base64(32),
        "deviceName": "iPhone 17",
        "publicKey": create_base64(32),
        "timeZone": "UTC",
    })
}

/// The first version of a new record.
pub fn create_blob() -> Value {
    json!({
        "id": Uuid::new_v4(),
        "recordType": "entry",
        "ciphertext": create_base64(64),
        "nonce": create_base64(24),
        "version": 1,
        "updatedAt": "2025-06-02T10:00:00.123Z",
        "deleted": false,
        "baseSequence": 0,
    })
}

/// Another write of the same record: a new ciphertext and nonce, with `changes` applied.
pub fn edit_blob(blob: &Value, changes: Value) -> Value {
    let mut edited = create_blob();
    edited["id"] = blob["id"].clone();
    edited
        .as_object_mut()
        .unwrap()
        .extend(changes.as_object().unwrap().clone());
    edited
}

pub fn create_link_answer() -> Value {
    json!({"ephemeralPublicKey": create_base64(32), "mac": create_base64(32)})
}

impl Phone {
    /// The same device, talking to another instance.
    pub fn connect_to(&self, instance: &Client) -> Self {
        let mut phone = self.clone();
        phone.client.base_url = instance.base_url.clone();
        phone
    }

    pub async fn get_account(&self) -> Value {
        self.get("/account").await.expect_success()
    }

    pub async fn get_usage(&self) -> Value {
        self.get_account().await["usage"].take()
    }

    pub async fn remove_device(&self, device: &Phone) -> Reply {
        self.delete(&format!("/devices/{}", device.device_id)).await
    }

    pub fn build_upload(&self, audio: Vec<u8>) -> RequestBuilder {
        let form = Form::new().part("audio", Part::bytes(audio).file_name("memo.wav"));
        self.build_request(Method::POST, "/transcriptions")
            .multipart(form)
    }

    pub async fn transcribe_audio(&self, audio: Vec<u8>) -> Reply {
        Reply::receive(self.build_upload(audio)).await
    }

    pub async fn summarize_text(&self, text: &str) -> Reply {
        self.post("/summaries", &json!({"level": "daily", "texts": [text]}))
            .await
    }

    pub async fn write_blob(&self, blob: &Value) -> Reply {
        self.put(
            &format!("/sync/blobs/{}", blob["id"].as_str().unwrap()),
            blob,
        )
        .await
    }

    pub async fn write_batch(&self, blobs: &[Value]) -> Reply {
        self.post("/sync/blobs", &json!({"blobs": blobs})).await
    }

    /// Reads the page after `previous_page`, or the first page if that is null.
    pub async fn read_page(&self, previous_page: &Value) -> Reply {
        let query = previous_page["cursor"]
            .as_str()
            .map(|cursor| format!("?since={cursor}"));
        self.get(&format!("/sync/blobs{}", query.unwrap_or_default()))
            .await
    }

    /// Reads from the start until a page is empty, so the last cursor is presented.
    pub async fn read_all_blobs(&self) -> Vec<Value> {
        let (mut blobs, mut page) = (Vec::new(), Value::Null);
        while page["blobs"] != json!([]) {
            page = self.read_page(&page).await.expect_success();
            blobs.extend_from_slice(page["blobs"].as_array().unwrap());
        }
        blobs
    }

    pub async fn request_link_code(&self) -> Reply {
        self.post("/link", &json!({"ephemeralPublicKey": create_base64(32)}))
            .await
    }

    /// Returns the path of a new link session.
    pub async fn create_link(&self) -> String {
        let link = self.request_link_code().await.expect_success();
        format!("/link/{}", link["code"].as_str().unwrap())
    }

    pub async fn answer_link(&self, link_path: &str) -> Reply {
        self.post(&format!("{link_path}/answer"), &create_link_answer())
            .await
    }

    pub async fn send_link_key(&self, link_path: &str) -> Reply {
        self.put(
            &format!("{link_path}/key"),
            &json!({"encryptedKey": create_base64(72)}),
        )
        .await
    }

    pub async fn complete_link(&self, link_path: &str) -> Reply {
        Reply::receive(self.build_request(Method::POST, &format!("{link_path}/complete"))).await
    }

    /// Runs the exchange up to the state `key_sent`, and returns the session's path.
    pub async fn invite_phone(&self, new_phone: &Phone) -> String {
        let link_path = self.create_link().await;
        new_phone.answer_link(&link_path).await.expect_success();
        self.send_link_key(&link_path).await.expect_success();
        link_path
    }

    /// Signs a new device in and links it to this account.
    pub async fn link_new_phone(&self) -> Phone {
        let mut new_phone = self.sign_in().await;
        new_phone
            .complete_link(&self.invite_phone(&new_phone).await)
            .await
            .expect_success();
        new_phone.account_id = self.account_id.clone();
        new_phone
    }

    pub async fn subscribe_to_events(&self) -> EventSocket {
        let mut socket = EventSocket::open(self).await;
        socket.expect_event("ready").await;
        socket
    }
}
