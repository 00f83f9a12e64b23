async function readDirectory(directory) {
  const blobs = [];
  for await (const handle of directory.values()) {
    blobs.push(
      ...(handle.kind === 'file'
        ? [await handle.getFile()]
        : await readDirectory(handle)),
    );
  }
  return blobs;
}

/**
 * Resolves to everything that the phone has stored, decoded as UTF-8: SQLite's
 * raw files, the app's files, the keychain and the settings.
 */
export async function dumpStoredText(files) {
  const paths = await files.listPaths('');
  return new Blob([
    ...(await readDirectory(await navigator.storage.getDirectory())),
    ...(await Promise.all(paths.map(path => files.readBlob(path)))),
    paths.join('\n'),
    JSON.stringify(localStorage),
  ]).text();
}
