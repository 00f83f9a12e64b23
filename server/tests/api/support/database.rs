use sea_orm::sqlx::{self, AssertSqlSafe, Connection, PgConnection, Row};
use url::Url;
use uuid::Uuid;

/// A new, empty database that is dropped with this value.
pub struct TestDatabase {
    pub url: String,
    name: String,
}

fn get_server_url() -> String {
    std::env::var("DATABASE_URL").unwrap_or("postgres://postgres@127.0.0.1:5432/postgres".into())
}

async fn query_rows(url: &str, sql: String) -> Vec<sqlx::postgres::PgRow> {
    let mut connection = PgConnection::connect(url)
        .await
        .expect("cannot connect to DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(sql))
        .fetch_all(&mut connection)
        .await
        .unwrap()
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("hushleaf_api_test_{}", Uuid::new_v4().simple());
        query_rows(&get_server_url(), format!("CREATE DATABASE {name}")).await;
        let mut url = Url::parse(&get_server_url()).unwrap();
        url.set_path(&name);
        Self {
            url: url.into(),
            name,
        }
    }

    pub async fn execute_sql(&self, sql: &str) {
        query_rows(&self.url, sql.into()).await;
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        query_rows(&self.url, format!("SELECT count(*) FROM {table}")).await[0].get(0)
    }

    /// Returns every row of every table as text, with printable bytes unescaped.
    pub async fn dump_rows(&self) -> String {
        let mut dump = String::new();
        let list_tables = "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'";
        for table in query_rows(&self.url, list_tables.into()).await {
            let table: &str = table.get(0);
            let sql = format!("SET bytea_output = escape; SELECT t::text FROM {table} AS t");
            for row in query_rows(&self.url, sql).await {
                dump += &format!("{table} {}\n", row.get::<&str, _>(0));
            }
        }
        dump
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // The test's own runtime cannot be blocked on from inside.
        let drop_database = move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build();
            runtime
                .unwrap()
                .block_on(query_rows(&get_server_url(), sql));
        };
        let _ = std::thread::spawn(drop_database).join();
    }
}
