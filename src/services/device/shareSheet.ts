import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../Services';
import { resolveFile } from './resolveFile';

export const shareSheet: ShareSheet = {
  shareFile: (location, mimeType) => shareAsync(resolveFile(location).uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
