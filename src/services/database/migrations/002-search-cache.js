const dropMonth = row => `
  DELETE FROM search_blocks WHERE month = substr(${row}.local_date, 1, 7);
  INSERT INTO search_months SELECT substr(${row}.local_date, 1, 7), 1
    WHERE ${row}.local_date IS NOT NULL
    ON CONFLICT DO UPDATE SET revision = revision + 1;`;

export default `
  CREATE INDEX records_with_text ON records (local_date, created_at, id)
    WHERE has_text;

  -- Every month ('YYYY-MM') that was ever written to. The revision counts the
  -- writes, so a rebuild can tell that its block is stale.
  CREATE TABLE search_months (month TEXT PRIMARY KEY, revision INTEGER NOT NULL);
  INSERT INTO search_months
    SELECT DISTINCT substr(local_date, 1, 7), 1 FROM records
    WHERE local_date IS NOT NULL;

  -- The encrypted texts of a month, newest first, in blocks of bounded size.
  CREATE TABLE search_blocks (
    month TEXT NOT NULL,
    block_index INTEGER NOT NULL,
    ciphertext BLOB NOT NULL,
    PRIMARY KEY (month, block_index)
  );

  CREATE TRIGGER drop_search_month_on_insert AFTER INSERT ON records BEGIN
    ${dropMonth('NEW')}
  END;
  CREATE TRIGGER drop_search_month_on_update
  AFTER UPDATE OF ciphertext, key_id, journal_id, local_date ON records BEGIN
    ${dropMonth('OLD')}
    ${dropMonth('NEW')}
  END;
  CREATE TRIGGER drop_search_month_on_delete AFTER DELETE ON records BEGIN
    ${dropMonth('OLD')}
  END;
`;
