//! The database schema, as an ordered list of migrations.

mod m0001_accounts;
mod m0002_quotas;
mod m0003_sync;
mod m0004_charge_receipts;

use sea_orm_migration::prelude::*;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m0001_accounts::Migration),
            Box::new(m0002_quotas::Migration),
            Box::new(m0003_sync::Migration),
            Box::new(m0004_charge_receipts::Migration),
        ]
    }
}

/// Starts the definition of a table whose rows belong to an account.
fn define_account_table(name: &'static str) -> TableCreateStatement {
    Table::create()
        .table(name)
        .col(ColumnDef::new("account_id").uuid().not_null())
        .foreign_key(
            ForeignKey::create()
                .from(name, "account_id")
                .to("accounts", "id"),
        )
        .to_owned()
}

fn define_index(table: &'static str, columns: &[&'static str]) -> IndexCreateStatement {
    let mut index = Index::create();
    index
        .name(format!("{table}_{}_index", columns.join("_")))
        .table(table);
    for column in columns {
        index.col(*column);
    }
    index
}
