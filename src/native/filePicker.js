import { errorCodes, pick } from '@react-native-documents/picker';
import { convertUriToPath } from './fileUri';

// The library's default, public.item, also matches directories and packages.
const REGULAR_FILE_TYPE = 'public.data';

/**
 * Import mode copies the file to the system's temporary directory, which
 * Storage.swift empties at launch.
 *
 * @param {{files: import('./interfaces').Files}} dependencies
 * @returns {import('./interfaces').FilePicker}
 */
export function createFilePicker({ files }) {
  return {
    async pickFile() {
      try {
        const [{ uri }] = await pick({
          mode: 'import',
          type: REGULAR_FILE_TYPE,
        });
        // The library's name and size are null when it cannot read metadata.
        const path = convertUriToPath(uri);
        const name = path.split('/').pop();
        return { path, name, size: await files.getSize(path) };
      } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
