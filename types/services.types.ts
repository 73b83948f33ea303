import type { ComponentType } from 'react';

import type { HtmlPreviewProps, ImageEncoder, PrintingService } from './export.types';
import type { IdGenerator, Timestamp, Weekday } from './project.types';

/** Synchronous access to the document directory. Paths are relative to it. I/O errors throw. */
export interface FileStorage {
  /** Returns an empty list when `directoryPath` does not exist. */
  readonly listFileNames: (directoryPath: string) => string[];
  readonly hasFile: (path: string) => boolean;
  readonly readText: (path: string) => string;
  /** Creates missing directories. Not atomic. */
  readonly writeText: (path: string, text: string) => void;
  /** Deletes an existing `destinationPath` first. Not atomic. */
  readonly moveFile: (sourcePath: string, destinationPath: string) => void;
  readonly deleteFile: (path: string) => void;
}

/** The export directory inside the cache directory. */
export interface ExportCache {
  /** Returns the URI of the written file. */
  readonly writeFile: (fileName: string, content: string | Uint8Array) => string;
  readonly deleteAllFiles: () => void;
}

export interface SharingService {
  readonly isAvailable: () => Promise<boolean>;
  /** Resolves on cancellation too, and may never settle on iOS. */
  readonly shareFile: (uri: string, mimeType: string) => Promise<void>;
}

export type ClipboardReadResult =
  | { readonly status: 'text'; readonly text: string }
  | { readonly status: 'empty' }
  | { readonly status: 'denied' };

export interface ClipboardService {
  readonly readText: () => Promise<ClipboardReadResult>;
  readonly writeText: (text: string) => Promise<void>;
}

export interface PickedFile {
  readonly name: string;
  readonly byteCount: number;
  readonly readBytes: () => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null on cancellation and rejects on failure. */
  readonly pickFile: () => Promise<PickedFile | null>;
}

/** A key pressed together with Cmd or Ctrl. `key` is a lower-case letter. */
export interface ShortcutEvent {
  readonly key: string;
  readonly shiftKey: boolean;
}

export interface ShortcutListenerProps {
  readonly active: boolean;
  readonly onShortcut: (event: ShortcutEvent) => void;
}

/** In points. `x` is relative to the parent view; a positive delta scrolls right or down. */
export interface WheelScrollEvent {
  readonly x: number;
  readonly deltaX: number;
  readonly deltaY: number;
}

export interface WheelListenerProps {
  readonly onWheelScroll: (event: WheelScrollEvent) => void;
}

export interface HapticsService {
  readonly playSelection: () => void;
  readonly playImpact: () => void;
  readonly playWarning: () => void;
}

export interface SystemLocale {
  readonly languageCode: string | null;
  readonly languageScriptCode: string | null;
  readonly languageRegionCode: string | null;
}

export interface LocalizationService {
  /** In order of preference. */
  readonly getLocales: () => readonly SystemLocale[];
  readonly getFirstWeekday: () => Weekday;
}

export interface SystemUiService {
  readonly hideSplashScreen: () => void;
  /** Applies the theme to the root view and to system dialogs. Null follows the system. */
  readonly applyTheme: (colorScheme: 'light' | 'dark' | null, backgroundColor: string) => void;
  readonly isScreenReaderEnabled: () => Promise<boolean>;
}

export interface Clock {
  readonly getTimestamp: () => Timestamp;
}

/** Everything that the app needs from the device. Each entry point passes its own to `<App>`. */
export interface Services {
  readonly fileStorage: FileStorage;
  readonly exportCache: ExportCache;
  readonly sharing: SharingService;
  readonly printing: PrintingService;
  readonly imageEncoder: ImageEncoder;
  readonly clipboard: ClipboardService;
  readonly filePicker: FilePicker;
  readonly haptics: HapticsService;
  readonly localization: LocalizationService;
  readonly systemUi: SystemUiService;
  readonly clock: Clock;
  readonly createId: IdGenerator;
  readonly HtmlPreview: ComponentType<HtmlPreviewProps>;
  readonly ShortcutListener: ComponentType<ShortcutListenerProps>;
  /** Reports the mouse wheel over its parent view. */
  readonly WheelListener: ComponentType<WheelListenerProps>;
}
