//! The production binary and its operator commands.

use anyhow::{Context, bail};
use clap::{Parser, Subcommand};
use hushleaf_server::{
    accounts,
    config::{Config, DatabaseConfig, Environment, MailConfig},
    database::connect_database,
    email::Mailer,
    error::{ApiError, ApiResult},
    logging::init_logging,
    plan::Plan,
    router::{build_openapi, build_router},
    server::serve_until_signal,
    state::{AppState, Dependencies},
};
use tokio_util::task::TaskTracker;
use uuid::Uuid;

/// The Hushleaf server. Settings come from environment variables; see docs/self-hosting.md.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Apply pending migrations and serve the API
    Serve,
    /// Set an account's plan and entitlement
    SetPlan { account_id: Uuid, plan: Plan },
    /// Erase an account; its phones erase their copies when they next connect
    DeleteAccount { account_id: Uuid },
    /// Print the OpenAPI document
    PrintOpenapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let environment = Environment::from_process();
    init_logging(&environment)?;

    match arguments.command {
        Command::Serve => {
            let state =
                AppState::connect(Config::read(&environment)?, Dependencies::default()).await?;
            serve_until_signal(state.clone(), build_router(state)).await?;
        }
        Command::SetPlan { account_id, plan } => {
            let database = connect_database(&DatabaseConfig::read(&environment)?).await?;
            check_outcome(
                account_id,
                accounts::grant_plan(&database, account_id, plan).await,
            )?;
            println!("account {account_id} is on the {plan:?} plan");
        }
        Command::DeleteAccount { account_id } => {
            let tasks = TaskTracker::new();
            let mailer = Mailer::new(MailConfig::read(&environment)?.as_ref(), tasks.clone())?;
            let database = connect_database(&DatabaseConfig::read(&environment)?).await?;
            check_outcome(
                account_id,
                accounts::delete_account(&database, &mailer, account_id).await,
            )?;
            println!("account {account_id} is deleted");
            tasks.close();
            tasks.wait().await;
        }
        Command::PrintOpenapi => println!("{}", build_openapi().to_pretty_json()?),
    }
    Ok(())
}

fn check_outcome(account_id: Uuid, outcome: ApiResult<()>) -> anyhow::Result<()> {
    match outcome {
        Err(ApiError::NotFound) => bail!("no account has id={account_id}"),
        outcome => outcome.with_context(|| format!("cannot update account_id={account_id}")),
    }
}
