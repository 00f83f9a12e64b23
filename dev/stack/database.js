const { randomBytes } = require('node:crypto');
const { Client, escapeIdentifier } = require('pg');

/** The address of the development database; tests use the same PostgreSQL. */
function getDatabaseUrl() {
  return (
    process.env.DATABASE_URL ??
    'postgres://postgres@127.0.0.1:5432/hushleaf_dev'
  );
}

function getSiblingUrl(databaseName) {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

async function runWithClient(databaseUrl, operation) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 30_000,
  });
  try {
    await client.connect();
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Resolves to the rows of `sql`. */
async function runQuery(databaseUrl, sql) {
  return (await runWithClient(databaseUrl, client => client.query(sql))).rows;
}

/** Runs `sql` on the maintenance database, which every PostgreSQL has. */
function runMaintenanceQuery(sql) {
  return runQuery(getSiblingUrl('postgres'), sql);
}

function formatValue(value) {
  return Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value);
}

/** Resolves to every stored value as text, with `bytea` decoded as UTF-8. */
function dumpDatabaseText(databaseUrl) {
  return runWithClient(databaseUrl, async client => {
    const tables = await client.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    const lines = [];
    for (const { tablename } of tables.rows) {
      const { rows } = await client.query(
        `SELECT * FROM ${escapeIdentifier(tablename)}`,
      );
      for (const row of rows) {
        lines.push([tablename, ...Object.values(row).map(formatValue)].join());
      }
    }
    return lines.join('\n');
  });
}

async function createTestDatabase() {
  const name = `hushleaf_test_${randomBytes(8).toString('hex')}`;
  const url = getSiblingUrl(name);
  await runMaintenanceQuery(`CREATE DATABASE ${name}`);

  return {
    url,
    dumpText: () => dumpDatabaseText(url),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

module.exports = {
  createTestDatabase,
  dumpDatabaseText,
  getDatabaseUrl,
  runMaintenanceQuery,
  runQuery,
};
