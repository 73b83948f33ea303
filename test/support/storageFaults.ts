import type { StorageFault } from '@/test/fakes/createFakeFileStorage';

/** `stops` fails every later step too, like a killed process. `fails` is one I/O error. */
export const FAULT_MODES = ['stops', 'fails'] as const;

/** Calls `runScenario` with a fault at step 0, 1 and so on, until a run does not reach the fault. */
export function runWithFaultAtEachStep(
  mode: (typeof FAULT_MODES)[number],
  runScenario: (fault: StorageFault) => void,
): void {
  let isFaultReached = true;
  for (let faultIndex = 0; isFaultReached; faultIndex++) {
    isFaultReached = false;
    runScenario(({ index }) => {
      isFaultReached ||= index === faultIndex;
      return mode === 'stops' ? index >= faultIndex : index === faultIndex;
    });
    if (faultIndex === 0 && !isFaultReached) throw new Error('runScenario made no storage call');
  }
}
