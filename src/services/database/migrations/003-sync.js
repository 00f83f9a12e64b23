export default `
  -- A copy of the record's writerVersions, so that a save need not decrypt.
  ALTER TABLE records ADD COLUMN writer_versions TEXT NOT NULL DEFAULT '{}';
  INSERT INTO metadata VALUES ('writerId', json_quote(hex(randomblob(6))));

  -- Where each record stands with the server; sync/syncTable.js has the states.
  CREATE TABLE sync_records (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    base_sequence INTEGER NOT NULL DEFAULT 0,
    upload_order INTEGER NOT NULL DEFAULT 1,
    is_restored INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX sync_records_by_state ON sync_records (state, upload_order);

  -- A journal is uploaded before its contents and its tombstone after theirs,
  -- so that no device sees entries without their journal.
  CREATE TRIGGER queue_inserted_record AFTER INSERT ON records BEGIN
    INSERT INTO sync_records (id, state, upload_order)
      VALUES (NEW.id, 'pending', iif(NEW.record_type = 'journal', 2 * NEW.is_deleted, 1))
      ON CONFLICT DO UPDATE SET state = 'pending', upload_order = excluded.upload_order;
  END;
  CREATE TRIGGER queue_updated_record AFTER UPDATE OF version, nonce ON records BEGIN
    UPDATE sync_records
      SET state = 'pending', upload_order = iif(NEW.record_type = 'journal', 2 * NEW.is_deleted, 1)
      WHERE id = NEW.id;
  END;
  CREATE TRIGGER forget_removed_record AFTER DELETE ON records BEGIN
    DELETE FROM sync_records WHERE id = OLD.id;
  END;

  -- The last version of a synced journal, kept until its deletion has synced,
  -- so that it returns under its name if another device wrote in it meanwhile.
  CREATE TABLE deleted_journals (
    id TEXT PRIMARY KEY,
    record_type TEXT NOT NULL,
    key_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    nonce BLOB NOT NULL,
    ciphertext BLOB NOT NULL
  );
  CREATE TRIGGER keep_deleted_journal AFTER UPDATE OF is_deleted ON records
  WHEN NEW.record_type = 'journal' AND NEW.is_deleted AND NOT OLD.is_deleted BEGIN
    DELETE FROM deleted_journals WHERE id = OLD.id;
    INSERT INTO deleted_journals
      SELECT id, OLD.record_type, OLD.key_id, OLD.version, OLD.nonce, OLD.ciphertext
      FROM sync_records WHERE id = OLD.id AND base_sequence > 0;
  END;
`;
