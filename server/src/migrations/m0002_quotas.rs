use sea_orm_migration::{prelude::*, schema::*};

use super::define_account_table;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let daily_usage = define_account_table("daily_usage")
            .col(date("date"))
            .col(integer("transcriptions"))
            .col(integer("recording_sec"))
            .col(integer("summaries"))
            .primary_key(Index::create().col("account_id").col("date"))
            .to_owned();
        let quota_reservations = define_account_table("quota_reservations")
            .col(uuid("id"))
            .col(date("date"))
            .col(text("resource"))
            .col(timestamp_with_time_zone("expires_at"))
            .primary_key(Index::create().col("account_id").col("id"))
            .to_owned();
        let transcription_receipts = define_account_table("transcription_receipts")
            .col(blob("audio_digest"))
            .col(timestamp_with_time_zone("expires_at"))
            .primary_key(Index::create().col("account_id").col("audio_digest"))
            .to_owned();

        for table in [daily_usage, quota_reservations, transcription_receipts] {
            manager.create_table(table).await?;
        }
        Ok(())
    }
}
