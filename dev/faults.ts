import type { Services } from '@/types/services.types';

/** The values of the preview's `fault` query parameter. */
export type Fault = 'read' | 'write' | 'render';

/** Returns `services` with one operation that always throws, to preview the app's error states. */
export function injectFault(services: Services, fault: string | null): Services {
  function throwFault(): never {
    throw new Error(`Injected fault: fault=${fault}`);
  }

  switch (fault) {
    case 'read':
      return { ...services, fileStorage: { ...services.fileStorage, listFileNames: throwFault } };
    case 'write':
      return { ...services, fileStorage: { ...services.fileStorage, writeText: throwFault } };
    case 'render':
      return { ...services, ShortcutListener: throwFault };
    default:
      return services;
  }
}
