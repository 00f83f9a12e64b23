// Small unencrypted JSON values that are erased with the database.

export async function getMetadata(executor, name) {
  const [row] = await executor.query(
    'SELECT value FROM metadata WHERE name = ?',
    [name],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function setMetadata(executor, name, value) {
  await executor.query('INSERT OR REPLACE INTO metadata VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}
