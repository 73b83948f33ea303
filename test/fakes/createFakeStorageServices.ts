import { createIdSequence } from '@/test/support/projectBuilders';
import type { IdGenerator } from '@/types/project.types';

import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeFileStorage, type FakeFileStorage } from './createFakeFileStorage';

export interface FakeStorageServices {
  readonly fileStorage: FakeFileStorage;
  readonly clock: FakeClock;
  readonly createId: IdGenerator;
}

/** Returns the services that the stores need. They load without React Native. */
export function createFakeStorageServices(): FakeStorageServices {
  return {
    fileStorage: createFakeFileStorage(),
    clock: createFakeClock(),
    createId: createIdSequence('id'),
  };
}
