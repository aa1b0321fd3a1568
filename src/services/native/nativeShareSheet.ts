import Share from 'react-native-share';

import type { ShareSheet } from '../shareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareImage(uri) {
    await Share.open({ url: uri, type: 'image/png', failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
