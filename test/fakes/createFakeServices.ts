import type { HapticsService, Services, SystemUiService } from '@/types/services.types';

import { createFakeClipboard, type FakeClipboard } from './createFakeClipboard';
import type { FakeClock } from './createFakeClock';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import type { FakeFileStorage } from './createFakeFileStorage';
import { createFakeImageEncoder, type FakeImageEncoder } from './createFakeImageEncoder';
import { createFakeKeyboard, type FakeKeyboard } from './createFakeKeyboard';
import { createFakeLocalization, type FakeLocalization } from './createFakeLocalization';
import { createFakePrinting, type FakePrinting } from './createFakePrinting';
import {
  createFakeExportCache,
  createFakeSharing,
  type FakeExportCache,
  type FakeSharing,
} from './createFakeSharing';
import { createFakeStorageServices } from './createFakeStorageServices';
import { FakeHtmlPreview } from './FakeHtmlPreview';
import { FakeWheelListener } from './FakeWheelListener';

export interface FakeServices extends Services {
  readonly fileStorage: FakeFileStorage;
  readonly exportCache: FakeExportCache;
  readonly sharing: FakeSharing;
  readonly printing: FakePrinting;
  readonly imageEncoder: FakeImageEncoder;
  readonly clipboard: FakeClipboard;
  readonly filePicker: FakeFilePicker;
  readonly haptics: jest.Mocked<HapticsService>;
  readonly localization: FakeLocalization;
  readonly systemUi: jest.Mocked<SystemUiService>;
  readonly clock: FakeClock;
  readonly keyboard: FakeKeyboard;
}

/** Returns one simulated device. Rendering the app again with the same services is a restart. */
export function createFakeServices(): FakeServices {
  const exportCache = createFakeExportCache();
  const keyboard = createFakeKeyboard();
  return {
    ...createFakeStorageServices(),
    exportCache,
    sharing: createFakeSharing(exportCache),
    printing: createFakePrinting(),
    imageEncoder: createFakeImageEncoder(),
    clipboard: createFakeClipboard(),
    filePicker: createFakeFilePicker(),
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playWarning: jest.fn() },
    localization: createFakeLocalization(),
    systemUi: {
      hideSplashScreen: jest.fn(),
      applyTheme: jest.fn(),
      isScreenReaderEnabled: jest.fn(async () => false),
    },
    HtmlPreview: FakeHtmlPreview,
    ShortcutListener: keyboard.ShortcutListener,
    WheelListener: FakeWheelListener,
    keyboard,
  };
}
