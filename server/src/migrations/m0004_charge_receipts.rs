use sea_orm_migration::prelude::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let rename_table = Table::rename()
            .table("transcription_receipts", "charge_receipts")
            .to_owned();
        let rename_column = Table::alter()
            .table("charge_receipts")
            .rename_column("audio_digest", "request_digest")
            .to_owned();

        manager.rename_table(rename_table).await?;
        manager.alter_table(rename_column).await
    }
}
