use chrono::TimeDelta;
use serde_json::json;

use crate::support::*;

const INSTALL_ID: &str = "6f1c2a80-5b1e-4c58-9d55-0d6f3b7f4a11";

async fn report_entries(client: &Client, entry_count: i64) -> Reply {
    let report = json!({"installId": INSTALL_ID, "journalCount": 2, "entryCount": entry_count, "summaryCount": 4});
    client.post("/stats", &report).await
}

#[tokio::test]
async fn stores_only_the_latest_counts_and_a_date() {
    let app = TestApp::start().await;

    report_entries(&app, 30).await.expect_success();
    report_entries(&app, 31).await.expect_success();

    let dump = app.database.dump_rows().await;
    let rows: Vec<_> = dump
        .lines()
        .filter(|row| !row.starts_with("seaql_migrations"))
        .collect();
    assert_eq!(
        rows,
        [format!("install_stats ({INSTALL_ID},2,31,4,2025-06-02)")]
    );
}

#[tokio::test]
async fn refuses_counts_out_of_range() {
    let app = TestApp::start().await;

    for entry_count in [-1, 1 << 31] {
        report_entries(&app, entry_count)
            .await
            .expect_error(422, "invalid_request");
    }
}

#[tokio::test]
async fn forgets_an_installation_after_90_days() {
    let app = TestApp::start().await;
    report_entries(&app, 1).await.expect_success();

    app.advance_time(TimeDelta::days(91));
    app.run_cleanup().await;

    assert_eq!(app.database.count_rows("install_stats").await, 0);
}
