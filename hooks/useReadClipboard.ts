import { useTranslation } from 'react-i18next';

import { useOverlay } from './useOverlay';
import { useServices } from './useServices';

/** Returns a function that resolves to the clipboard text, or shows a toast and resolves to null. */
export function useReadClipboard(): () => Promise<string | null> {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { clipboard } = useServices();

  return async () => {
    const result = await clipboard.readText();
    if (result.status === 'text') return result.text;
    showToast({ message: t(`importing.clipboardErrors.${result.status}`) });
    return null;
  };
}
