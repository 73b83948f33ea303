import { DAYS_PER_WEEK } from '@/core/calendar/epochDay';
import type {
  HapticsService,
  LocalizationService,
  Services,
  SystemUiService,
} from '@/types/services.types';

import { browserClipboard } from './browserClipboard';
import { browserFilePicker } from './browserFilePicker';
import { BrowserHtmlPreview } from './BrowserHtmlPreview';
import { browserImageEncoder } from './browserImageEncoder';
import { browserPrinting } from './browserPrinting';
import { browserExportCache, browserSharing } from './browserSharing';
import { BrowserShortcutListener } from './BrowserShortcutListener';
import { BrowserWheelListener } from './BrowserWheelListener';
import { createBrowserFileStorage } from './createBrowserFileStorage';

const browserHaptics: HapticsService = {
  playSelection: () => {},
  playImpact: () => {},
  playWarning: () => {},
};

const browserLocalization: LocalizationService = {
  getLocales: () =>
    navigator.languages.map((tag) => {
      const { language, script = null, region = null } = new Intl.Locale(tag);
      return { languageCode: language, languageScriptCode: script, languageRegionCode: region };
    }),
  // `firstDay` counts Sunday as 7.
  getFirstWeekday: () => new Intl.Locale(navigator.language).getWeekInfo().firstDay % DAYS_PER_WEEK,
};

const browserSystemUi: SystemUiService = {
  hideSplashScreen: () => {},
  applyTheme: (colorScheme, backgroundColor) => {
    document.body.style.colorScheme = colorScheme ?? 'light dark';
    document.body.style.backgroundColor = backgroundColor;
  },
  isScreenReaderEnabled: () => Promise.resolve(false),
};

export async function createBrowserServices(): Promise<Services> {
  return {
    fileStorage: await createBrowserFileStorage(),
    exportCache: browserExportCache,
    sharing: browserSharing,
    printing: browserPrinting,
    imageEncoder: browserImageEncoder,
    clipboard: browserClipboard,
    filePicker: browserFilePicker,
    haptics: browserHaptics,
    localization: browserLocalization,
    systemUi: browserSystemUi,
    clock: { getTimestamp: () => Date.now() },
    createId: () => crypto.randomUUID(),
    HtmlPreview: BrowserHtmlPreview,
    ShortcutListener: BrowserShortcutListener,
    WheelListener: BrowserWheelListener,
  };
}
