import Share from 'react-native-share';
import { convertPathToUri } from './fileUri';

/** @returns {import('./interfaces').ShareSheet} */
export function createShareSheet() {
  return {
    async shareFile({ path, mimeType }) {
      const { success } = await Share.open({
        url: convertPathToUri(path),
        type: mimeType,
        failOnCancel: false,
      });
      return success;
    },
  };
}
