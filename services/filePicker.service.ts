import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '@/types/services.types';

export const filePickerService: FilePicker = {
  pickFile: async () => {
    const result = await getDocumentAsync({
      // Android's providers disagree on MIME types, so the caller validates the content.
      type: '*/*',
      // On Android `File` reads the content URI, and Expo Go may deny access to a cached copy.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    if (result.canceled) return null;
    const [{ uri, name, size }] = result.assets;
    const file = new File(uri);
    return { name, byteCount: size ?? file.size, readBytes: () => file.bytes() };
  },
};
