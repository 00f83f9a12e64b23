use chrono::TimeDelta;
use futures_util::future::join_all;
use governor::Quota;
use hushleaf_server::rate_limit::RateLimit;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn returns_a_known_device_to_its_account() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    let returning_phone = app.sign_in_with(phone.credentials.clone()).await;

    assert_eq!(returning_phone.get_account().await["id"], phone.account_id);
}

#[tokio::test]
async fn refuses_a_known_device_with_the_wrong_secret() {
    let app = TestApp::start().await;
    let mut credentials = app.sign_in().await.credentials;
    credentials["deviceSecret"] = create_base64(32).into();

    app.post("/auth/session", &credentials)
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn creates_one_account_for_simultaneous_first_sign_ins() {
    let app = TestApp::start().await;
    let credentials = create_credentials();

    let phones = join_all((0..4).map(|_| app.sign_in_with(credentials.clone()))).await;

    assert!(
        phones
            .iter()
            .all(|phone| phone.account_id == phones[0].account_id)
    );
    assert_eq!(app.database.count_rows("accounts").await, 1);
}

#[tokio::test]
async fn refuses_invalid_credentials_without_creating_an_account() {
    let app = TestApp::start().await;
    for (field, value) in [
        ("deviceId", json!("not-a-uuid")),
        ("deviceSecret", json!(create_base64(8))),
        ("deviceSecret", json!("not base64")),
        ("publicKey", json!(null)),
        ("deviceName", json!("")),
        ("deviceName", json!("a".repeat(101))),
        ("deviceName", json!("nul\u{0}")),
    ] {
        let mut credentials = create_credentials();
        credentials[field] = value;
        app.post("/auth/session", &credentials)
            .await
            .expect_error(422, "invalid_request");
    }
    assert_eq!(app.database.count_rows("accounts").await, 0);
}

#[tokio::test]
async fn signs_in_from_an_unknown_time_zone_as_utc() {
    let app = TestApp::start().await;
    let mut credentials = create_credentials();
    credentials["timeZone"] = "Mars/Olympus".into();

    let phone = app.sign_in_with(credentials).await;

    assert_eq!(phone.get_account().await["timeZone"], "UTC");
}

#[tokio::test]
async fn refuses_a_request_without_a_token() {
    let app = TestApp::start().await;

    app.get("/account").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn refuses_a_token_signed_with_another_secret() {
    let mut app = TestApp::start().await;
    let phone = app.sign_in().await;
    app.variables.insert(
        "JWT_SECRET".into(),
        "another-secret-of-at-least-32-bytes".into(),
    );

    let reply = phone
        .connect_to(&app.add_instance().await)
        .get("/account")
        .await;

    reply.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn answers_unauthorized_for_a_device_that_the_database_lost() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    app.database.execute_sql("DELETE FROM devices").await;

    phone
        .get("/account")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn expires_a_token_after_30_days() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    app.advance_time(TimeDelta::days(30) - TimeDelta::seconds(1));
    phone.get("/account").await.expect_success();
    app.advance_time(TimeDelta::seconds(1));
    phone
        .get("/account")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn sign_out_ends_earlier_tokens_but_allows_a_new_one() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    phone.delete("/auth/session").await.expect_success();
    let returning_phone = app.sign_in_with(phone.credentials.clone()).await;

    phone
        .get("/account")
        .await
        .expect_error(401, "unauthorized");
    returning_phone.get("/account").await.expect_success();
}

async fn start_app_with_one_account_per_address(trusted_proxy_count: &str) -> TestApp {
    TestApp::builder()
        .with_variable("TRUSTED_PROXY_COUNT", trusted_proxy_count)
        .with_dependencies(|dependencies| {
            let quota = Quota::per_hour(1.try_into().unwrap());
            dependencies.rate_limits.account_creations_per_address = RateLimit::new(quota);
        })
        .start()
        .await
}

async fn create_account_from(app: &TestApp, forwarded_for: &str) -> Reply {
    let mut client = Client::clone(app);
    client.forwarded_for = Some(forwarded_for.into());
    client.post("/auth/session", &create_credentials()).await
}

#[tokio::test]
async fn rate_limits_new_accounts_but_not_known_devices() {
    let app = start_app_with_one_account_per_address("0").await;
    let phone = app.sign_in().await;

    app.post("/auth/session", &create_credentials())
        .await
        .expect_error(429, "rate_limited");
    app.post("/auth/session", &phone.credentials)
        .await
        .expect_success();
}

#[tokio::test]
async fn ignores_forwarding_headers_by_default() {
    let app = start_app_with_one_account_per_address("").await;

    create_account_from(&app, "192.0.2.1")
        .await
        .expect_success();
    create_account_from(&app, "192.0.2.2")
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn trusts_only_the_address_that_the_proxy_appended() {
    let app = start_app_with_one_account_per_address("1").await;

    create_account_from(&app, "192.0.2.1")
        .await
        .expect_success();
    create_account_from(&app, "192.0.2.2")
        .await
        .expect_success();
    create_account_from(&app, "192.0.2.3, 192.0.2.1")
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn counts_an_ipv6_prefix_as_one_address() {
    let app = start_app_with_one_account_per_address("1").await;

    create_account_from(&app, "2001:db8::1")
        .await
        .expect_success();
    create_account_from(&app, "2001:db8::2")
        .await
        .expect_error(429, "rate_limited");
}
