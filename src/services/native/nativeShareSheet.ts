import { Share } from 'react-native';
import FileShare from 'react-native-share';

import type { ShareSheet } from '../shareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareImage(uri) {
    await FileShare.open({ url: uri, type: 'image/png', failOnCancel: false });
  },

  // Text is shared from a modal. On iOS, react-native-share can dismiss its presenting view
  // controller on completion, and Modal is not notified of that dismissal.
  async shareText(text) {
    await Share.share({ message: text });
  },
};
