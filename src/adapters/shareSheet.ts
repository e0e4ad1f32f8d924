// ShareSheet on react-native-share.
import Share from 'react-native-share';
import type { ShareSheet } from '../ports/ShareSheet';

export const shareSheet: ShareSheet = {
  async shareFile(fileUri, mimeType) {
    await Share.open({ url: fileUri, type: mimeType, failOnCancel: false });
  },
};
