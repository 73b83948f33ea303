import { getStringAsync, hasStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import type { ClipboardService } from '@/types/services.types';

export const clipboardService: ClipboardService = {
  readText: async () => {
    if (!(await hasStringAsync())) return { status: 'empty' };
    const text = await getStringAsync();
    if (text !== '') return { status: 'text', text };
    // iOS returns an empty string when the user denies its paste prompt. Android has no prompt.
    return { status: Platform.OS === 'ios' ? 'denied' : 'empty' };
  },
  writeText: async (text) => {
    await setStringAsync(text);
  },
};
