//! Plan changes requested by the app. Only a `PurchaseVerifier` can raise an entitlement.

use async_trait::async_trait;
use axum::{Json, extract::State};
use garde::Validate;
use sea_orm::TransactionTrait;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    accounts::{Account, describe_account, lock_account, store_plan},
    auth::Session,
    error::{ApiError, ApiResult},
    extract::ValidJson,
    plan::Plan,
    state::AppState,
};

#[async_trait]
pub trait PurchaseVerifier: Send + Sync {
    /// Succeeds if the account has paid for `plan`.
    async fn verify_purchase(&self, account_id: Uuid, plan: Plan) -> ApiResult<()>;
}

/// The verifier of a server that has no store attached.
pub struct NoStore;

#[async_trait]
impl PurchaseVerifier for NoStore {
    async fn verify_purchase(&self, _account_id: Uuid, _plan: Plan) -> ApiResult<()> {
        Err(ApiError::PurchaseUnavailable)
    }
}

pub(crate) fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(purchase_plan))
        .routes(routes!(restore_purchases))
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
struct PurchaseRequest {
    plan: Plan,
}

/// Upgrades or downgrades.
///
/// A plan above `entitledPlan` needs a verified purchase, or the answer is `purchase_unavailable`.
/// A downgrade keeps the entitlement and deletes nothing.
#[utoipa::path(post, path = "/billing/purchase", operation_id = "purchasePlan", tag = "billing",
    request_body = PurchaseRequest,
    responses((status = OK, description = "The account on its new plan.", body = Account)))]
async fn purchase_plan(
    State(state): State<AppState>,
    session: Session,
    ValidJson(PurchaseRequest { plan }): ValidJson<PurchaseRequest>,
) -> ApiResult<Json<Account>> {
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, session.account.id).await?;
    if plan > account.entitled_plan {
        state
            .purchase_verifier
            .verify_purchase(account.id, plan)
            .await?;
    }
    let entitled_plan = account.entitled_plan.max(plan);
    let account = store_plan(&transaction, account, plan, entitled_plan).await?;
    transaction.commit().await?;
    describe_account(&state, account).await
}

/// Returns the account to its `entitledPlan`.
#[utoipa::path(post, path = "/billing/restore", operation_id = "restorePurchases", tag = "billing",
    responses((status = OK, description = "The account on its entitled plan.", body = Account)))]
async fn restore_purchases(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<Account>> {
    let transaction = state.database.begin().await?;
    let account = lock_account(&transaction, session.account.id).await?;
    let plan = account.entitled_plan;
    let account = store_plan(&transaction, account, plan, plan).await?;
    transaction.commit().await?;
    describe_account(&state, account).await
}
