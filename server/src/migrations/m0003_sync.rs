use sea_orm_migration::{prelude::*, schema::*};

use super::{define_account_table, define_index};

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sync_blobs = define_account_table("sync_blobs")
            .col(uuid("id"))
            .col(text("record_type"))
            .col(blob("ciphertext"))
            .col(blob("nonce"))
            .col(integer("version"))
            .col(timestamp_with_time_zone("updated_at"))
            .col(boolean("deleted"))
            .col(big_integer("sequence"))
            .col(timestamp_with_time_zone("stored_at"))
            .primary_key(Index::create().col("account_id").col("id"))
            .to_owned();
        let link_sessions = define_account_table("link_sessions")
            .col(blob("code_hash").primary_key())
            .col(text("state"))
            .col(uuid("creator_device_id"))
            .col(blob("ephemeral_public_key"))
            .col(timestamp_with_time_zone("expires_at"))
            .col(uuid_null("answer_device_id"))
            .col(blob_null("answer_ephemeral_public_key"))
            .col(blob_null("answer_mac"))
            .col(blob_null("encrypted_key"))
            .to_owned();
        for table in [sync_blobs, link_sessions] {
            manager.create_table(table).await?;
        }

        for index in [
            define_index("sync_blobs", &["account_id", "sequence"]),
            define_index("sync_blobs", &["stored_at"])
                .and_where(Expr::col("deleted"))
                .to_owned(),
            define_index("link_sessions", &["account_id"]),
            define_index("link_sessions", &["answer_device_id"]),
        ] {
            manager.create_index(index).await?;
        }

        // Ciphertext is incompressible, so PostgreSQL should not spend time trying.
        manager
            .get_connection()
            .execute_unprepared("ALTER TABLE sync_blobs ALTER ciphertext SET STORAGE EXTERNAL")
            .await?;
        Ok(())
    }
}
