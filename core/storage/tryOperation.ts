/** Runs a file operation and returns whether it completed without throwing. */
export function tryOperation(operation: () => void): boolean {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}
