import { DEFAULT_SETTINGS } from '@/core/storage/settingsStorage';
import { FULL_DISK_FAULT } from '@/test/fakes/createFakeFileStorage';
import { createFakeStorageServices } from '@/test/fakes/createFakeStorageServices';
import { FAULT_MODES, runWithFaultAtEachStep } from '@/test/support/storageFaults';

import { createSettingsStore } from './settingsStore';

const NEWER_FILE_TEXT = '{"format":"spanwise-settings","schemaVersion":2}';

test('starts a first launch with the defaults and no failure', () => {
  const store = createSettingsStore(createFakeStorageServices());

  expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  expect(store.hasLoadFailed).toBe(false);
});

test('keeps an update across a restart', () => {
  const services = createFakeStorageServices();

  createSettingsStore(services).updateSettings({ theme: 'dark' });

  expect(createSettingsStore(services).getState().settings).toEqual({
    ...DEFAULT_SETTINGS,
    theme: 'dark',
  });
});

test.each([
  ['truncated', '{"format":"spanw'],
  ['from a newer version', NEWER_FILE_TEXT],
])('starts with the defaults and changes no file when the file is %s', (_description, text) => {
  const services = createFakeStorageServices();
  services.fileStorage.files.set('settings.json', text);

  const store = createSettingsStore(services);

  expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  expect(store.hasLoadFailed).toBe(true);
  expect([...services.fileStorage.files]).toEqual([['settings.json', text]]);
});

test.each(FAULT_MODES)(
  'keeps an unreadable file through later saves when storage %s at any step',
  (mode) => {
    runWithFaultAtEachStep(mode, (fault) => {
      const services = createFakeStorageServices();
      services.fileStorage.files.set('settings.json', NEWER_FILE_TEXT);
      const store = createSettingsStore(services);
      services.fileStorage.setFault(fault);

      store.updateSettings({ theme: 'dark' });
      store.updateSettings({ theme: 'light' });

      expect([...services.fileStorage.files.values()]).toContain(NEWER_FILE_TEXT);
    });
  },
);

test('applies an update on a full disk and saves it on retry', () => {
  const services = createFakeStorageServices();
  const store = createSettingsStore(services);
  services.fileStorage.setFault(FULL_DISK_FAULT);

  store.updateSettings({ theme: 'dark' });
  expect(store.getState()).toMatchObject({ settings: { theme: 'dark' }, hasSaveFailed: true });

  services.fileStorage.setFault(null);
  store.retrySave();
  expect(createSettingsStore(services).getState().settings.theme).toBe('dark');
});
