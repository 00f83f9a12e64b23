use async_trait::async_trait;
use hushleaf_server::{billing::PurchaseVerifier, error::ApiResult, plan::Plan};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

struct PaidVerifier;

#[async_trait]
impl PurchaseVerifier for PaidVerifier {
    async fn verify_purchase(&self, _account_id: Uuid, plan: Plan) -> ApiResult<()> {
        assert_eq!(plan, Plan::Comfort);
        Ok(())
    }
}

async fn purchase_plan(phone: &Phone, plan: &str) -> Reply {
    phone
        .post("/billing/purchase", &json!({"plan": plan}))
        .await
}

fn get_plans(account: &Value) -> [&Value; 2] {
    [&account["plan"], &account["entitledPlan"]]
}

#[tokio::test]
async fn the_production_binary_lets_no_client_raise_its_plan() {
    let app = TestApp::start().await;
    let server = app.spawn_binary().await;
    let mut credentials = create_credentials();
    credentials["plan"] = "pro".into();
    let phone = server.sign_in_with(credentials).await;
    let pro_fields = json!({"plan": "pro", "entitledPlan": "pro", "timeZone": "UTC"});

    for plan in ["comfort", "pro"] {
        purchase_plan(&phone, plan)
            .await
            .expect_error(409, "purchase_unavailable");
    }
    phone
        .post("/billing/restore", &pro_fields)
        .await
        .expect_success();
    phone
        .put("/account/time-zone", &pro_fields)
        .await
        .expect_success();
    for path in [
        &format!("/dev/accounts/{}/plan", phone.account_id),
        "/dev/clock",
    ] {
        phone
            .post(path, &pro_fields)
            .await
            .expect_error(404, "not_found");
    }

    assert_eq!(get_plans(&phone.get_account().await), ["free", "free"]);
}

#[tokio::test]
async fn a_verified_purchase_raises_the_plan_and_the_entitlement() {
    let app = TestApp::builder()
        .with_dependencies(|dependencies| dependencies.purchase_verifier = Box::new(PaidVerifier))
        .start()
        .await;

    let account = purchase_plan(&app.sign_in().await, "comfort")
        .await
        .expect_success();

    assert_eq!(get_plans(&account), ["comfort", "comfort"]);
}

#[tokio::test]
async fn a_downgrade_keeps_the_entitlement() {
    let app = TestApp::start_pro().await;

    let account = purchase_plan(&app.sign_in().await, "free")
        .await
        .expect_success();

    assert_eq!(get_plans(&account), ["free", "pro"]);
}

#[tokio::test]
async fn restore_resumes_sync_with_nothing_deleted() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    phone.write_blob(&create_blob()).await.expect_success();
    purchase_plan(&phone, "comfort").await.expect_success();
    phone
        .get("/sync/blobs")
        .await
        .expect_error(403, "plan_required");

    let account = phone
        .post("/billing/restore", &json!({}))
        .await
        .expect_success();

    assert_eq!(account["plan"], "pro");
    assert_eq!(phone.read_all_blobs().await.len(), 1);
}
