export default `
  -- Journals, entries and summaries. The columns beside the ciphertext hold
  -- only what lists filter and sort by. A tombstone has no journal or date.
  CREATE TABLE records (
    id TEXT PRIMARY KEY,
    record_type TEXT NOT NULL,
    key_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL,
    journal_id TEXT,
    local_date TEXT,
    created_at INTEGER,
    level TEXT,
    has_text INTEGER NOT NULL,
    nonce BLOB NOT NULL,
    preview BLOB,
    ciphertext BLOB NOT NULL
  );
  CREATE INDEX records_by_journal
    ON records (record_type, journal_id, local_date, created_at, id);
  CREATE INDEX records_by_date ON records (record_type, local_date);

  -- The audio of a voice entry and its transcription state. Never synced.
  CREATE TABLE memos (
    entry_id TEXT PRIMARY KEY,
    key_id TEXT NOT NULL,
    file_extension TEXT NOT NULL,
    status TEXT NOT NULL,
    has_audio INTEGER NOT NULL DEFAULT 1,
    duration_ms INTEGER NOT NULL DEFAULT 0,
    levels TEXT NOT NULL DEFAULT '[]',
    error_code TEXT,
    retry_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL DEFAULT 0,
    blocked_plan TEXT,
    expires_at INTEGER
  );

  CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT NOT NULL);

  -- Kept by triggers, so that Journals opens in the same time at any size.
  CREATE TABLE entry_counts (
    journal_id TEXT PRIMARY KEY,
    entry_count INTEGER NOT NULL
  );
  CREATE TRIGGER count_inserted_entry AFTER INSERT ON records
  WHEN NEW.record_type = 'entry' AND NEW.journal_id IS NOT NULL BEGIN
    INSERT INTO entry_counts VALUES (NEW.journal_id, 1)
      ON CONFLICT DO UPDATE SET entry_count = entry_count + 1;
  END;
  CREATE TRIGGER count_moved_entry AFTER UPDATE ON records
  WHEN NEW.record_type = 'entry' AND NEW.journal_id IS NOT OLD.journal_id BEGIN
    UPDATE entry_counts SET entry_count = entry_count - 1
      WHERE journal_id = OLD.journal_id;
    INSERT INTO entry_counts SELECT NEW.journal_id, 1
      WHERE NEW.journal_id IS NOT NULL
      ON CONFLICT DO UPDATE SET entry_count = entry_count + 1;
  END;
  CREATE TRIGGER count_removed_entry AFTER DELETE ON records
  WHEN OLD.record_type = 'entry' BEGIN
    UPDATE entry_counts SET entry_count = entry_count - 1
      WHERE journal_id = OLD.journal_id;
  END;
`;
