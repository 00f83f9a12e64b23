import { Zip, ZipDeflate } from 'fflate';
import { concatBytes, encodeUtf8 } from '../../utils/bytes';
import { getToday } from '../../utils/localDate';
import { toFileName } from '../transfer/fileName';
import { iterateEntryRows } from '../transfer/recordRows';
import { createTask } from '../transfer/task';
import { toDayOneEntry } from './dayOneEntry';

const DAY_ONE_VERSION = '1.0';
/**
 * The fastest level, because compression runs on the JavaScript thread. fflate
 * compresses the first 96 KiB in one step unless it has a dictionary, and then
 * every 8 KiB. An empty dictionary adds nothing for a reader to need.
 */
const DEFLATE_OPTIONS = { level: 1, dictionary: new Uint8Array(0) };

/** Numbers names that are equal on a file system that ignores case. */
function createFileNamer() {
  const usedNames = new Set();
  return function assignFileName(journalName) {
    const baseName = toFileName(journalName);
    let name = baseName;
    for (let number = 2; usedNames.has(name.toLowerCase()); number++) {
      name = `${baseName} ${number}`;
    }
    usedNames.add(name.toLowerCase());
    return `${name}.json`;
  };
}

/** Writes every journal, unencrypted, as a ZIP archive in Day One's JSON shape. */
export function createDayOneExport({
  database,
  recordStore,
  journals,
  transferFiles,
  files,
  clock,
}) {
  /** Yields the JSON of `journal` piece by piece, and adds to `counts`. */
  async function* iterateJson({ id, name, icon, color }, counts) {
    const metadata = {
      version: DAY_ONE_VERSION,
      hushleaf: { name, icon, color },
    };
    yield `{\n"metadata": ${JSON.stringify(metadata)},\n"entries": [`;
    let separator = '\n';
    for await (const row of iterateEntryRows(database, id)) {
      const entry = recordStore.decryptRow(row);
      if (entry && row.has_text) {
        counts.entryCount += 1;
        yield separator + JSON.stringify(toDayOneEntry(entry), null, 2);
        separator = ',\n';
      } else {
        counts[entry ? 'emptyCount' : 'unreadableCount'] += 1;
        yield '';
      }
    }
    yield '\n]\n}\n';
  }

  async function writeArchive(path, task) {
    const journalList = await journals.listJournals();
    const totalCount = journalList.reduce(
      (total, item) => total + item.entryCount,
      0,
    );
    const counts = { entryCount: 0, emptyCount: 0, unreadableCount: 0 };
    const assignFileName = createFileNamer();
    const outputs = [];
    const zip = new Zip((error, bytes) => {
      if (error) {
        throw error;
      }
      outputs.push(bytes);
    });
    const flushOutputs = () =>
      outputs.length > 0 &&
      files.appendBytes(path, concatBytes(...outputs.splice(0)));

    await files.writeBytes(path, new Uint8Array(0));
    for (const journal of journalList) {
      const member = new ZipDeflate(
        assignFileName(journal.name),
        DEFLATE_OPTIONS,
      );
      zip.add(member);
      for await (const json of iterateJson(journal, counts)) {
        member.push(encodeUtf8(json));
        await flushOutputs();
        task.reportProgress(counts.entryCount, totalCount + 1);
        await task.yieldOrCancel();
      }
      member.push(new Uint8Array(0), true);
    }
    zip.end();
    await flushOutputs();
    return { ...counts, journalCount: journalList.length };
  }

  /**
   * Offers the archive in the share sheet. Resolves to `{isShared, journalCount,
   * entryCount}`, with the `emptyCount` and `unreadableCount` of entries left out.
   */
  function exportJournals(options) {
    const task = createTask(options);
    const name = `Hushleaf-${getToday(clock)}.zip`;
    return transferFiles.shareNewFile(
      { name, mimeType: 'application/zip', task },
      path => writeArchive(path, task),
    );
  }

  return { exportJournals };
}
