use std::collections::HashSet;

use chrono::TimeDelta;
use serde_json::json;

use crate::support::*;

const ADDRESS: &str = "writer@example.org";

struct MailTest {
    app: TestApp,
    smtp: SmtpServer,
    phone: Phone,
}

impl MailTest {
    async fn start() -> Self {
        let smtp = SmtpServer::start().await;
        let app = TestApp::builder()
            .with_variable("DEFAULT_PLAN", "pro")
            .with_variable("SMTP_URL", &smtp.url)
            .with_variable("MAIL_FROM", "Hushleaf <notices@example.org>")
            .start()
            .await;
        let phone = app.sign_in().await;
        Self { app, smtp, phone }
    }

    async fn start_confirmed() -> Self {
        let mut test = Self::start().await;
        let code = test.receive_code(ADDRESS).await;
        test.confirm_code(&code).await.expect_success();
        test
    }

    async fn receive_code(&mut self, address: &str) -> String {
        request_code(&self.phone, address, "en")
            .await
            .expect_success();
        let mail = self.smtp.receive_mail().await;
        assert_eq!(mail.recipients, [address]);
        find_code(&mail.body)
    }

    async fn confirm_code(&self, code: &str) -> Reply {
        self.phone
            .post("/account/email/confirm", &json!({"code": code}))
            .await
    }

    async fn expect_refusal(&self, code: &str, reason: &str) {
        assert_eq!(
            self.confirm_code(code)
                .await
                .expect_error(422, "invalid_request")["reason"],
            reason
        );
    }
}

async fn request_code(phone: &Phone, address: &str, language: &str) -> Reply {
    phone
        .put(
            "/account/email",
            &json!({"address": address, "language": language}),
        )
        .await
}

fn find_code(body: &str) -> String {
    body.split(|character: char| !character.is_ascii_digit())
        .find(|digits| digits.len() == 6)
        .unwrap()
        .into()
}

#[tokio::test]
async fn is_unavailable_without_an_smtp_server() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    let settings = phone.get("/account/email").await.expect_success();

    assert_eq!(
        settings,
        json!({"isAvailable": false, "address": null, "pendingAddress": null})
    );
    request_code(&phone, ADDRESS, "en")
        .await
        .expect_error(503, "service_unavailable");
}

#[tokio::test]
async fn keeps_the_confirmed_address_until_a_new_one_is_confirmed() {
    let mut test = MailTest::start_confirmed().await;

    let code = test.receive_code("new@example.org").await;

    let expected =
        json!({"isAvailable": true, "address": ADDRESS, "pendingAddress": "new@example.org"});
    assert_eq!(
        test.phone.get("/account/email").await.expect_success(),
        expected
    );
    let expected =
        json!({"isAvailable": true, "address": "new@example.org", "pendingAddress": null});
    assert_eq!(test.confirm_code(&code).await.expect_success(), expected);
}

#[tokio::test]
async fn five_incorrect_codes_invalidate_the_right_one() {
    let mut test = MailTest::start().await;
    let code = test.receive_code(ADDRESS).await;

    for _ in 0..5 {
        test.expect_refusal("wrong", "code_incorrect").await;
    }

    test.expect_refusal(&code, "code_expired").await;
}

#[tokio::test]
async fn a_code_expires_after_15_minutes() {
    let mut test = MailTest::start().await;
    let code = test.receive_code(ADDRESS).await;

    test.app.advance_time(TimeDelta::minutes(15));

    test.expect_refusal(&code, "code_expired").await;
}

#[tokio::test]
async fn cleanup_erases_an_address_that_was_never_confirmed() {
    let mut test = MailTest::start().await;
    test.receive_code(ADDRESS).await;

    test.app.advance_time(TimeDelta::minutes(15));
    test.app.run_cleanup().await;

    assert!(!test.app.database.dump_rows().await.contains(ADDRESS));
}

#[tokio::test]
async fn sends_five_codes_an_hour_even_if_the_address_is_erased() {
    let mut test = MailTest::start().await;
    for _ in 0..5 {
        test.receive_code(ADDRESS).await;
        test.phone.delete("/account/email").await.expect_success();
    }

    request_code(&test.phone, ADDRESS, "en")
        .await
        .expect_error(429, "rate_limited");
    test.app.advance_time(TimeDelta::hours(1));
    request_code(&test.phone, ADDRESS, "en")
        .await
        .expect_success();
}

#[tokio::test]
async fn refuses_anything_but_one_plain_address() {
    let test = MailTest::start().await;

    for address in [
        "",
        "writer",
        "a@example.org, b@example.org",
        "a@example.org\r\nBcc: b@example.org",
        "\"a\u{0}\"@example.org",
    ] {
        request_code(&test.phone, address, "en")
            .await
            .expect_error(422, "invalid_request");
    }
}

#[tokio::test]
async fn sends_every_message_in_each_of_the_seven_languages() {
    let mut test = MailTest::start().await;
    let mut subjects = HashSet::new();

    for language in ["en", "es", "fr", "ru", "th", "uk", "zh"] {
        test.phone = test.app.sign_in().await;
        request_code(&test.phone, ADDRESS, language)
            .await
            .expect_success();
        let code_mail = test.smtp.receive_mail().await;
        test.confirm_code(&find_code(&code_mail.body))
            .await
            .expect_success();
        let other_phone = test.phone.link_new_phone().await;
        let linked_mail = test.smtp.receive_mail().await;
        test.phone
            .remove_device(&other_phone)
            .await
            .expect_success();
        let removed_mail = test.smtp.receive_mail().await;
        test.phone.delete("/account").await.expect_success();
        let deleted_mail = test.smtp.receive_mail().await;

        assert!(linked_mail.body.contains("iPhone 17") && removed_mail.body.contains("iPhone 17"));
        subjects
            .extend([code_mail, linked_mail, removed_mail, deleted_mail].map(|mail| mail.subject));
    }

    assert_eq!(subjects.len(), 7 * 4);
}

#[tokio::test]
async fn sends_no_notice_to_an_unconfirmed_address() {
    let mut test = MailTest::start_confirmed().await;
    test.receive_code("unconfirmed@example.org").await;

    test.phone.link_new_phone().await;

    let mail = test.smtp.receive_mail().await;
    assert_eq!(mail.subject, "A device was linked to your Hushleaf account");
    assert_eq!(mail.recipients, [ADDRESS]);
}

#[tokio::test]
async fn an_operators_deletion_notifies_the_address_and_erases_it() {
    let mut test = MailTest::start_confirmed().await;

    test.app
        .run_command(&["delete-account", &test.phone.account_id])
        .await;

    assert_eq!(
        test.smtp.receive_mail().await.subject,
        "Your Hushleaf account was deleted"
    );
    assert!(!test.app.database.dump_rows().await.contains(ADDRESS));
}

#[tokio::test]
async fn a_mail_failure_never_fails_the_action() {
    let test = MailTest::start_confirmed().await;

    test.smtp.reject_recipients();

    let other_phone = test.phone.link_new_phone().await;
    test.phone
        .remove_device(&other_phone)
        .await
        .expect_success();
    test.phone.delete("/account").await.expect_success();
}

#[tokio::test]
async fn reports_an_unsent_code_without_logging_the_address() {
    let test = MailTest::start().await;
    let server = test.app.spawn_binary().await;
    let phone = server.sign_in().await;
    test.smtp.reject_recipients();

    let error = request_code(&phone, ADDRESS, "en")
        .await
        .expect_error(503, "service_unavailable");

    assert_eq!(error["reason"], "mail_failed");
    assert!(phone.get("/account/email").await.expect_success()["pendingAddress"].is_null());
    let logs = server.read_logs();
    assert!(
        logs.contains("status=550") && !logs.contains(ADDRESS),
        "{logs}"
    );
}
