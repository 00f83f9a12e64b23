use sea_orm_migration::{prelude::*, schema::*};

use super::{define_account_table, define_index};

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let accounts = Table::create()
            .table("accounts")
            .col(uuid("id").primary_key())
            .col(text("auth_subject"))
            .col(text("plan"))
            .col(text("entitled_plan"))
            .col(text("time_zone"))
            .col(date("quota_date"))
            .col(timestamp_with_time_zone("quota_resets_at"))
            .col(uuid("sync_epoch"))
            .col(big_integer("last_sequence"))
            .col(big_integer("stored_bytes"))
            .col(timestamp_with_time_zone("created_at"))
            .col(boolean("deleted"))
            .to_owned();
        let devices = define_account_table("devices")
            .col(uuid("id").primary_key())
            .col(text("secret_hash"))
            .col(text("name"))
            .col(blob("public_key"))
            .col(integer("token_generation"))
            .col(big_integer("issued_sequence"))
            .col(big_integer("presented_sequence"))
            .col(timestamp_with_time_zone("linked_at"))
            .col(boolean("revoked"))
            .to_owned();
        let account_emails = define_account_table("account_emails")
            .primary_key(Index::create().col("account_id"))
            .col(text_null("address"))
            .col(text("language"))
            .col(text_null("pending_address"))
            .col(blob("code_digest"))
            .col(timestamp_with_time_zone("code_expires_at"))
            .col(integer("attempt_count"))
            .col(timestamp_with_time_zone("send_window_ends_at"))
            .col(integer("send_count"))
            .to_owned();
        let install_stats = Table::create()
            .table("install_stats")
            .col(uuid("install_id").primary_key())
            .col(integer("journal_count"))
            .col(integer("entry_count"))
            .col(integer("summary_count"))
            .col(date("reported_on"))
            .to_owned();

        for table in [accounts, devices, account_emails, install_stats] {
            manager.create_table(table).await?;
        }
        manager
            .create_index(define_index("devices", &["account_id"]))
            .await
    }
}
