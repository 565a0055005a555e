import Share from 'react-native-share';
import type { ShareSheet } from '../types/adapters';
import { encodeFileUri } from './file-uri-utils';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    // The result is unused: Android reports completed shares as dismissed.
    await Share.open({
      url: encodeFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
