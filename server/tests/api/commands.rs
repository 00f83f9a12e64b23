use std::process::Output;

use crate::support::*;

#[track_caller]
fn expect_failure(output: Output, expected_text: &str) -> String {
    let stderr = String::from_utf8(output.stderr).unwrap();
    assert!(
        !output.status.success() && stderr.contains(expected_text),
        "stderr={stderr}"
    );
    stderr
}

#[tokio::test]
async fn set_plan_changes_the_plan_and_notifies_the_phone() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let mut socket = phone.subscribe_to_events().await;

    assert!(
        app.run_command(&["set-plan", &phone.account_id, "pro"])
            .await
            .status
            .success()
    );

    socket.expect_event("plan").await;
    assert_eq!(phone.get_account().await["plan"], "pro");
}

#[tokio::test]
async fn delete_account_makes_the_account_gone() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;

    assert!(
        app.run_command(&["delete-account", &phone.account_id])
            .await
            .status
            .success()
    );

    phone
        .get("/account")
        .await
        .expect_error(410, "account_gone");
}

#[tokio::test]
async fn commands_name_an_unknown_account() {
    let app = TestApp::start().await;
    let account_id = uuid::Uuid::new_v4().to_string();

    for arguments in [
        &["set-plan", &account_id, "pro"][..],
        &["delete-account", &account_id],
    ] {
        expect_failure(
            app.run_command(arguments).await,
            &format!("no account has id={account_id}"),
        );
    }
}

#[tokio::test]
async fn print_openapi_matches_the_committed_file() {
    let output = TestApp::start().await.run_command(&["print-openapi"]).await;

    assert!(
        output.stdout == include_bytes!("../../openapi.json"),
        "openapi.json is stale; run `npm run api:generate`"
    );
}

#[tokio::test]
async fn serve_names_an_invalid_variable_without_printing_its_value() {
    let mut app = TestApp::start().await;
    let valid_variables = app.variables.clone();

    for (name, value) in [
        ("JWT_SECRET", "hunter2"),
        ("JWT_SECRET", ""),
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "mysql://user:hunter2@127.0.0.1/journal"),
        (
            "DATABASE_URL",
            "postgres://user:hunter2@127.0.0.1/journal?sslmode=invalid",
        ),
        ("DATABASE_POOL_SIZE", "0"),
        ("DEFAULT_PLAN", "hunter2"),
        ("BIND_ADDRESS", "hunter2"),
    ] {
        app.variables = valid_variables.clone();
        app.variables.insert(name.into(), value.into());
        let stderr = expect_failure(app.run_command(&["serve"]).await, name);
        assert!(!stderr.contains("hunter2"), "stderr={stderr}");
    }
}

#[tokio::test]
async fn instances_that_start_together_migrate_once() {
    let app = TestApp::start().await;
    app.database
        .execute_sql("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        .await;

    let servers = futures_util::future::join_all((0..3).map(|_| app.spawn_binary())).await;

    for server in servers {
        server
            .sign_in()
            .await
            .get("/account")
            .await
            .expect_success();
    }
}
