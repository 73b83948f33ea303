import { randomUUID } from 'expo-crypto';

import type { Services } from '@/types/services.types';

import { clipboardService } from './clipboard.service';
import { exportCacheService } from './exportCache.service';
import { filePickerService } from './filePicker.service';
import { fileStorageService } from './fileStorage.service';
import { hapticsService } from './haptics.service';
import { HtmlPreview } from './htmlPreview.service';
import { imageEncoderService } from './imageEncoder.service';
import { localizationService } from './localization.service';
import { printingService } from './printing.service';
import { createSharingService } from './sharing.service';
import { ShortcutListener } from './shortcutListener.service';
import { systemUiService } from './systemUi.service';
import { WheelListener } from './wheelListener.service';

export const deviceServices: Services = {
  fileStorage: fileStorageService,
  exportCache: exportCacheService,
  sharing: createSharingService(),
  printing: printingService,
  imageEncoder: imageEncoderService,
  clipboard: clipboardService,
  filePicker: filePickerService,
  haptics: hapticsService,
  localization: localizationService,
  systemUi: systemUiService,
  clock: { getTimestamp: () => Date.now() },
  createId: randomUUID,
  HtmlPreview,
  ShortcutListener,
  WheelListener,
};
