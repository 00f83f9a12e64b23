use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::Value;

use super::{Phone, create_credentials};

/// An HTTP client for one server instance.
#[derive(Clone)]
pub struct Client {
    pub base_url: String,
    pub token: Option<String>,
    pub forwarded_for: Option<String>,
    http: reqwest::Client,
}

#[derive(Debug)]
pub struct Reply {
    pub status: u16,
    pub headers: HeaderMap,
    /// Null when the reply has no body.
    pub body: Value,
}

impl Client {
    pub fn new(base_url: String) -> Self {
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        Self {
            base_url,
            token: None,
            forwarded_for: None,
            http: builder.build().unwrap(),
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let mut request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        if let Some(token) = &self.token {
            request = request.bearer_auth(token);
        }
        if let Some(address) = &self.forwarded_for {
            request = request.header("x-forwarded-for", address);
        }
        request
    }

    pub async fn get(&self, path: &str) -> Reply {
        Reply::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> Reply {
        Reply::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> Reply {
        Reply::receive(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> Reply {
        Reply::receive(self.build_request(Method::PUT, path).json(body)).await
    }

    /// Signs a new device in, which creates its account.
    pub async fn sign_in(&self) -> Phone {
        self.sign_in_with(create_credentials()).await
    }

    pub async fn sign_in_with(&self, credentials: Value) -> Phone {
        let session = self
            .post("/auth/session", &credentials)
            .await
            .expect_success();
        let mut client = self.clone();
        client.token = session["token"].as_str().map(Into::into);
        Phone {
            client,
            device_id: credentials["deviceId"].as_str().unwrap().into(),
            account_id: session["accountId"].as_str().unwrap().into(),
            credentials,
        }
    }
}

impl Reply {
    pub async fn receive(request: RequestBuilder) -> Self {
        Self::try_receive(request).await.unwrap()
    }

    pub async fn try_receive(request: RequestBuilder) -> reqwest::Result<Self> {
        let response = request.send().await?;
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let bytes = response.bytes().await?;
        let body = if bytes.is_empty() {
            Value::Null
        } else {
            serde_json::from_slice(&bytes).expect("the reply is not JSON")
        };
        Ok(Self {
            status,
            headers,
            body,
        })
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            matches!(self.status, 200 | 204),
            "status={} body={}",
            self.status,
            self.body
        );
        self.body
    }

    #[track_caller]
    pub fn expect_error(self, status: u16, code: &str) -> Value {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (status, Some(code)),
            "body={}",
            self.body
        );
        assert!(self.body["message"].is_string());
        assert_eq!(
            self.headers.contains_key("retry-after"),
            matches!(status, 429 | 503)
        );
        self.body
    }
}
