import {
  createFakeFileStorage,
  type FakeFileStorage,
  FULL_DISK_FAULT,
  type StorageFault,
} from '@/test/fakes/createFakeFileStorage';
import { FAULT_MODES, runWithFaultAtEachStep } from '@/test/support/storageFaults';

import { deleteRevisions, listBaseNames, readCurrentRevision, writeRevision } from './saveProtocol';
import { tryOperation } from './tryOperation';

function createStorage(files: Record<string, string>): FakeFileStorage {
  const storage = createFakeFileStorage();
  for (const [path, text] of Object.entries(files)) storage.files.set(path, text);
  return storage;
}

/** Returns the JSON value of the file, or the cause of the failure. */
function readFile(storage: FakeFileStorage): unknown {
  const result = readCurrentRevision(storage, 'file', (value) => ({ ok: true, value }));
  return result.ok ? result.value : result.cause;
}

interface DeviceState {
  readonly files: Record<string, string>;
  readonly lastWrittenValue: string;
}

function saveWithFault(state: DeviceState, value: string, fault: StorageFault): DeviceState {
  const storage = createStorage(state.files);
  let { lastWrittenValue } = state;
  storage.setFault((step) => {
    const isFault = fault(step);
    if (step.operation === 'write' && !isFault) lastWrittenValue = value;
    return isFault;
  });
  tryOperation(() => writeRevision(storage, 'file', JSON.stringify(value)));
  return { files: Object.fromEntries(storage.files), lastWrittenValue };
}

describe.each(FAULT_MODES)('when storage %s at any step', (mode) => {
  test('three consecutive saves lose no completely written revision', () => {
    function checkSaves(state: DeviceState, [value, ...laterValues]: string[]): void {
      runWithFaultAtEachStep(mode, (fault) => {
        const nextState = saveWithFault(state, value, fault);
        expect(readFile(createStorage(nextState.files))).toBe(nextState.lastWrittenValue);
        if (laterValues.length > 0) checkSaves(nextState, laterValues);
      });
    }

    checkSaves({ files: { 'file.json': '"a"' }, lastWrittenValue: 'a' }, ['b', 'c', 'd']);
  });

  test('a recovery loses no completely written revision', () => {
    runWithFaultAtEachStep(mode, (fault) => {
      const storage = createStorage({ 'file.bak': '"a"', 'file.json': '"b"', 'file.tmp': '"c"' });
      storage.setFault(fault);
      expect(['c', 'ioError']).toContain(readFile(storage));

      storage.setFault(null);
      expect(readFile(storage)).toBe('c');
    });
  });

  test('a deletion leaves the current revision or no file', () => {
    runWithFaultAtEachStep(mode, (fault) => {
      const storage = createStorage({ 'file.bak': '"a"', 'file.json': '"b"', 'file.tmp': '"c' });
      storage.setFault(fault);

      const isDeleted = tryOperation(() => deleteRevisions(storage, 'file'));

      storage.setFault(null);
      if (isDeleted) expect(storage.files.size).toBe(0);
      else expect(readFile(storage)).toBe('b');
    });
  });
});

test('keeps the previous revision beside the current one', () => {
  const storage = createStorage({ 'file.bak': '"a"', 'file.json': '"b"' });

  writeRevision(storage, 'file', '"c"');

  expect(Object.fromEntries(storage.files)).toEqual({ 'file.bak': '"b"', 'file.json': '"c"' });
});

test('reads the current revision while the disk is still full', () => {
  const storage = createStorage({ 'file.json': '"a"' });
  storage.setFault(FULL_DISK_FAULT);

  expect(() => writeRevision(storage, 'file', '"b"')).toThrow('operation=write');
  expect(readFile(storage)).toBe('a');
});

test('neither falls back nor changes a file when the current revision is truncated', () => {
  const files = { 'file.bak': '"a"', 'file.json': '"b' };
  const storage = createStorage(files);

  expect(readFile(storage)).toBe('invalidJson');
  expect(Object.fromEntries(storage.files)).toEqual(files);
});

test('lists each name once, from any of the three extensions', () => {
  const storage = createStorage({
    'd/a.json': '',
    'd/a.bak': '',
    'd/b.tmp': '',
    'd/c.bak': '',
    'd/.DS_Store': '',
  });

  expect(listBaseNames(storage, 'd')).toEqual(['a', 'b', 'c']);
});
