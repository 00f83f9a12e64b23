use hushleaf_server::migrations::Migrator;
use sea_orm::Database;
use sea_orm_migration::MigratorTrait;

use crate::support::*;

#[tokio::test]
async fn transcription_receipts_become_charge_receipts() {
    let database = TestDatabase::create().await;
    let connection = Database::connect(&database.url).await.unwrap();
    Migrator::up(&connection, Some(3)).await.unwrap();
    database
        .execute_sql(
            "ALTER TABLE transcription_receipts
               DROP CONSTRAINT transcription_receipts_account_id_fkey;
             INSERT INTO transcription_receipts (account_id, audio_digest, expires_at)
               VALUES (gen_random_uuid(), 'digest', now())",
        )
        .await;

    Migrator::up(&connection, None).await.unwrap();

    let kept_receipts = "charge_receipts WHERE request_digest = 'digest'";
    assert_eq!(database.count_rows(kept_receipts).await, 1);
}
