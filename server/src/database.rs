//! The PostgreSQL connection pool and schema migration.

use std::time::Duration;

use anyhow::{Context, ensure};
use sea_orm::{
    ActiveModelTrait, ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DbErr,
    EntityTrait, Iterable, RuntimeErr, TransactionTrait, sea_query::OnConflict, sqlx,
};
use sea_orm_migration::MigratorTrait;
use url::Url;

use crate::{config::DatabaseConfig, migrations::Migrator};

/// Shorter than the app's request timeout, so that an outage is reported as a 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(8);
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const MIGRATION_LOCK_KEY: i64 = i64::from_be_bytes(*b"hushleaf");

pub async fn connect_database(config: &DatabaseConfig) -> anyhow::Result<DatabaseConnection> {
    // SeaORM's own errors for a bad URL quote it, password included.
    let url = Url::parse(&config.url).context("DATABASE_URL is invalid")?;
    ensure!(
        matches!(url.scheme(), "postgres" | "postgresql"),
        "DATABASE_URL must start with postgres://"
    );
    let mut options = ConnectOptions::new(url);
    options
        .max_connections(config.pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .idle_timeout(IDLE_TIMEOUT)
        .test_before_acquire_if_idle_for(Duration::from_secs(1))
        .sqlx_logging(false);
    Database::connect(options)
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")
}

/// Applies pending migrations. The advisory lock makes instances that start together take turns.
pub async fn run_migrations(database: &DatabaseConnection) -> Result<(), DbErr> {
    let transaction = database.begin().await?;
    transaction
        .execute_unprepared(&format!(
            "SELECT pg_advisory_xact_lock({MIGRATION_LOCK_KEY})"
        ))
        .await?;
    Migrator::up(&transaction, None).await?;
    transaction.commit().await
}

/// Inserts `model`, or replaces the row that has its primary key.
pub async fn upsert_model<A: ActiveModelTrait>(
    database: &impl ConnectionTrait,
    model: A,
) -> Result<(), DbErr> {
    let on_conflict = OnConflict::columns(<A::Entity as EntityTrait>::PrimaryKey::iter())
        .update_columns(<A::Entity as EntityTrait>::Column::iter())
        .to_owned();
    A::Entity::insert(model)
        .on_conflict(on_conflict)
        .exec_without_returning(database)
        .await?;
    Ok(())
}

/// Whether `error` comes from an outage or contention, so that a retry may succeed.
pub fn is_transient_error(error: &DbErr) -> bool {
    /// SQLSTATE classes: connection, rollback, insufficient resources, operator intervention.
    const TRANSIENT_CLASSES: [&str; 4] = ["08", "40", "53", "57"];

    match error {
        DbErr::ConnectionAcquire(_) | DbErr::Conn(_) => true,
        DbErr::Exec(RuntimeErr::SqlxError(cause)) | DbErr::Query(RuntimeErr::SqlxError(cause)) => {
            match cause.as_ref() {
                sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
                sqlx::Error::Database(cause) => cause.code().is_some_and(|code| {
                    TRANSIENT_CLASSES
                        .iter()
                        .any(|class| code.starts_with(class))
                }),
                _ => false,
            }
        }
        _ => false,
    }
}
