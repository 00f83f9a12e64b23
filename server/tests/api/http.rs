use governor::Quota;
use hushleaf_server::rate_limit::RateLimit;
use reqwest::Method;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn reports_health_without_a_token() {
    let app = TestApp::start().await;

    assert_eq!(
        app.get("/health").await.expect_success(),
        json!({"status": "ok"})
    );
}

#[tokio::test]
async fn forbids_caching_of_replies() {
    let app = TestApp::start().await;

    assert_eq!(
        app.sign_in().await.get("/account").await.headers["cache-control"],
        "no-store"
    );
}

#[tokio::test]
async fn answers_routing_errors_in_the_error_format() {
    let app = TestApp::start().await;

    app.get("/unknown").await.expect_error(404, "not_found");
    app.delete("/health")
        .await
        .expect_error(405, "method_not_allowed");
    app.get("/events")
        .await
        .expect_error(422, "invalid_request");
    app.sign_in()
        .await
        .delete("/devices/not-a-uuid")
        .await
        .expect_error(422, "invalid_request");
}

#[tokio::test]
async fn refuses_malformed_json() {
    let app = TestApp::start().await;
    let deeply_nested = format!(r#"{{"deviceName":{}"#, "[".repeat(10_000));

    for body in [
        b"".as_slice(),
        b"{\"deviceId\":",
        b"null",
        b"\xff\xfe",
        deeply_nested.as_bytes(),
    ] {
        let request = app
            .build_request(Method::POST, "/auth/session")
            .header("content-type", "application/json")
            .body(body.to_vec());
        Reply::receive(request)
            .await
            .expect_error(422, "invalid_request");
    }
}

#[tokio::test]
async fn refuses_an_oversized_json_body() {
    let app = TestApp::start().await;

    let reply = app
        .post("/auth/session", &json!({"deviceName": "a".repeat(20_000)}))
        .await;

    reply.expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn rate_limits_each_device_separately() {
    let app = TestApp::builder()
        .with_dependencies(|dependencies| {
            dependencies.rate_limits.requests_per_device =
                RateLimit::new(Quota::per_hour(1.try_into().unwrap()));
        })
        .start()
        .await;
    let (phone, other_phone) = (app.sign_in().await, app.sign_in().await);

    phone.get("/account").await.expect_success();
    phone
        .get("/account")
        .await
        .expect_error(429, "rate_limited");
    other_phone.get("/account").await.expect_success();
}
