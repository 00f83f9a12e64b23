use anyhow::Context;
use sea_orm::sqlx::{self, AssertSqlSafe, ConnectOptions, postgres::PgConnectOptions};

/// SQLSTATE `invalid_catalog_name`.
const MISSING_DATABASE: &str = "3D000";
/// SQLSTATE `duplicate_database` and `unique_violation`: another instance created it first.
const ALREADY_CREATED: [&str; 2] = ["42P04", "23505"];

pub async fn create_database_if_missing(url: &str) -> anyhow::Result<()> {
    let options: PgConnectOptions = url.parse().context("DATABASE_URL is invalid")?;
    match options.connect().await {
        Err(error) if has_code(&error, &[MISSING_DATABASE]) => {}
        outcome => {
            return outcome
                .map(drop)
                .context("cannot connect to PostgreSQL at DATABASE_URL");
        }
    }

    let name = options.get_database().unwrap_or(options.get_username());
    let statement = format!(r#"CREATE DATABASE "{}""#, name.replace('"', r#""""#));
    let mut connection = options.clone().database("postgres").connect().await?;
    match sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
    {
        Err(error) if has_code(&error, &ALREADY_CREATED) => Ok(()),
        outcome => outcome
            .map(drop)
            .with_context(|| format!("cannot create database {name}")),
    }
}

fn has_code(error: &sqlx::Error, codes: &[&str]) -> bool {
    let code = error.as_database_error().and_then(|error| error.code());
    code.is_some_and(|code| codes.contains(&code.as_ref()))
}
