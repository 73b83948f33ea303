import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getStringAsync, hasStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, Platform, View } from 'react-native';

import { readProjectDocument, writeProjectDocument } from '@/core/storage/projectStorage';
import { buildProject } from '@/test/support/projectBuilders';
import { advanceTime } from '@/test/support/screenActions';
import { buildDocument } from '@/test/support/storageFixtures';
import type { SharingService } from '@/types/services.types';

import { deviceServices } from './deviceServices';
import { createSharingService } from './sharing.service';

const mockLoadOrder: string[] = [];

jest.mock('@/polyfills/textDecoder', () => mockLoadOrder.push('polyfill'));
jest.mock('@/app/App', () => {
  mockLoadOrder.push('app');
  return jest.requireActual('@/app/App');
});

// expo-file-system runs on the in-memory native module that it publishes for Jest.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), hasStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageCode: 'en', languageScriptCode: null, languageRegionCode: 'US' }],
  getCalendars: () => [{ firstWeekday: 1 }],
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const { fileStorage, exportCache, clipboard, filePicker, ShortcutListener } = deviceServices;
const DOCUMENT = buildDocument(buildProject({ title: 'ก่อสร้าง' }));

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test('the production entry point shows a project from the document directory', async () => {
  writeProjectDocument(fileStorage, DOCUMENT);

  jest.requireActual('@/index');
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
  render(<Root />);
  await advanceTime();

  expect(screen.getByText('ก่อสร้าง')).toBeOnTheScreen();
  expect(mockLoadOrder).toEqual(['polyfill', 'app']);
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).toHaveBeenCalled();
});

describe('file storage', () => {
  test('lists no files before the first save', () => {
    expect(fileStorage.listFileNames('projects')).toEqual([]);
  });

  test('replaces both revisions on repeated saves', () => {
    for (const updatedAt of [1, 2, 3])
      writeProjectDocument(fileStorage, { ...DOCUMENT, updatedAt });

    expect(fileStorage.listFileNames('projects').sort()).toEqual(['project.bak', 'project.json']);
    expect(readProjectDocument(fileStorage, 'project')).toMatchObject({ value: { updatedAt: 3 } });
  });

  test('discards a temporary file that was truncated inside a character', () => {
    writeProjectDocument(fileStorage, DOCUMENT);
    new File(Paths.document, 'projects/project.tmp').write(Uint8Array.of(0x22, 0xe0, 0xb8));

    expect(readProjectDocument(fileStorage, 'project')).toEqual({ ok: true, value: DOCUMENT });
  });
});

describe('export cache', () => {
  test('percent-encodes the file name in the URI', () => {
    expect(exportCache.writeFile('Café #1 50%.csv', 'text')).toMatch(
      /\/exports\/Caf%C3%A9%20%231%2050%25\.csv$/,
    );
  });

  test('replaces an earlier export of the same name', () => {
    exportCache.writeFile('Plan.csv', 'earlier');

    const uri = exportCache.writeFile('Plan.csv', 'later');

    expect(new File(uri).textSync()).toBe('later');
  });

  test('deletes all files', () => {
    const uri = exportCache.writeFile('Plan.csv', 'text');

    exportCache.deleteAllFiles();

    expect(new File(uri).exists).toBe(false);
  });
});

describe('file picker', () => {
  test('measures a file whose provider reports no size', async () => {
    const uri = exportCache.writeFile('copy', 'abc');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri, name: 'Tasks.csv', lastModified: 0 }],
    });

    const file = await filePicker.pickFile();

    expect(file).toMatchObject({ name: 'Tasks.csv', byteCount: 3 });
    expect(await file?.readBytes()).toHaveLength(3);
  });

  test('resolves to null on cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await expect(filePicker.pickFile()).resolves.toBeNull();
  });

  test('rejects on failure', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Failed to read the document'));

    await expect(filePicker.pickFile()).rejects.toThrow('Failed to read the document');
  });
});

describe('clipboard', () => {
  test.each([
    ['text', true, 'Paint', { status: 'text', text: 'Paint' }],
    ['no text', false, '', { status: 'empty' }],
    ['withheld text', true, '', { status: Platform.select({ ios: 'denied', android: 'empty' }) }],
  ])('reports %s', async (_description, hasString, text, expectedResult) => {
    jest.mocked(hasStringAsync).mockResolvedValue(hasString);
    jest.mocked(getStringAsync).mockResolvedValue(text);

    await expect(clipboard.readText()).resolves.toEqual(expectedResult);
  });
});

describe('sharing', () => {
  let sharing: SharingService;

  beforeEach(() => {
    jest.mocked(shareAsync).mockReset();
    sharing = createSharingService();
  });

  test('opens one share sheet for a double tap', async () => {
    await sharing.shareFile('file:///a.csv', 'text/csv');
    await sharing.shareFile('file:///a.csv', 'text/csv');

    expect(jest.mocked(shareAsync).mock.calls).toMatchObject([
      ['file:///a.csv', { mimeType: 'text/csv' }],
    ]);
  });

  test('shares again after a request that never settles', async () => {
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
    void sharing.shareFile('file:///a.csv', 'text/csv');
    jest.advanceTimersByTime(1000);

    await sharing.shareFile('file:///b.csv', 'text/csv');

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('rejects on failure', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));

    await expect(sharing.shareFile('file:///a.csv', 'text/csv')).rejects.toThrow('Failed to share');
  });
});

describe('shortcut listener', () => {
  test('renders nothing where the native module is not linked', () => {
    render(<ShortcutListener active onShortcut={jest.fn()} />);

    expect(screen.toJSON()).toBeNull();
  });

  test('forwards the key of a native event', () => {
    const viewModule = jest.requireActual('@/modules/keyboard-shortcuts/src/KeyboardShortcutsView');
    const linkedView = jest.replaceProperty(viewModule, 'KeyboardShortcutsView', View);
    const onShortcut = jest.fn();
    render(<ShortcutListener active onShortcut={onShortcut} />);
    linkedView.restore();

    screen.root.props.onShortcut({ nativeEvent: { key: 'z', shiftKey: true, target: 12 } });

    expect(onShortcut).toHaveBeenCalledWith({ key: 'z', shiftKey: true });
  });
});

test('counts Sunday as weekday 0', () => {
  expect(deviceServices.localization.getFirstWeekday()).toBe(0);
});

test('returns the color scheme to the system for a null theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceServices.systemUi.applyTheme(null, '#FFFFFF');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
