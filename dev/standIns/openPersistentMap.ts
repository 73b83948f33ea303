import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { createStore, entries, promisifyRequest } from 'idb-keyval';

/** New values by key. Null deletes the key. */
type Changes = Map<string, string | null>;

interface PersistentMap {
  readonly values: ReadonlyMap<string, string>;
  /** Null deletes `key`. */
  readonly setValue: (key: string, value: string | null) => void;
}

const JOURNAL_KEY = 'spanwise-journal';
const database = createStore('spanwise-preview', 'files');

function commitChanges(changes: Changes): Promise<void> {
  return database('readwrite', (store) => {
    for (const [key, value] of changes) {
      if (value === null) store.delete(key);
      else store.put(value, key);
    }
    return promisifyRequest(store.transaction);
  });
}

/** Compresses `changes`, because a large project exceeds the 5 MB quota of localStorage. */
function writeJournal(changes: Changes): void {
  const bytes = deflateSync(strToU8(JSON.stringify([...changes])), { level: 1 });
  localStorage.setItem(JOURNAL_KEY, strFromU8(bytes, true));
}

async function replayJournal(): Promise<void> {
  const journal = localStorage.getItem(JOURNAL_KEY);
  if (journal === null) return;
  const json = strFromU8(inflateSync(strToU8(journal, true)));
  await commitChanges(new Map(JSON.parse(json) as [string, string | null][]));
  localStorage.removeItem(JOURNAL_KEY);
}

/**
 * Returns a synchronous map that is mirrored to IndexedDB. A reload aborts open transactions, so a
 * hidden page also writes its uncommitted changes to a journal in localStorage.
 */
export async function openPersistentMap(): Promise<PersistentMap> {
  await replayJournal();
  const values = new Map(await entries<string, string>(database));
  const uncommittedChanges: Changes = new Map();
  let openTransactionCount = 0;
  let isCommitQueued = false;

  function journalChangesIfHidden(): void {
    if (document.hidden && uncommittedChanges.size > 0) writeJournal(uncommittedChanges);
  }

  async function persistChanges(): Promise<void> {
    isCommitQueued = false;
    journalChangesIfHidden();
    openTransactionCount++;
    await commitChanges(uncommittedChanges);
    openTransactionCount--;
    if (openTransactionCount > 0 || isCommitQueued) return;
    uncommittedChanges.clear();
    localStorage.removeItem(JOURNAL_KEY);
  }

  function setValue(key: string, value: string | null): void {
    if (value === null) values.delete(key);
    else values.set(key, value);
    uncommittedChanges.set(key, value);
    if (!isCommitQueued) queueMicrotask(() => void persistChanges());
    isCommitQueued = true;
  }

  document.addEventListener('visibilitychange', journalChangesIfHidden);
  return { values, setValue };
}
