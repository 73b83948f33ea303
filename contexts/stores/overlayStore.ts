import type {
  ChoiceOptions,
  ConfirmationOptions,
  OverlayActions,
  OverlayState,
  ProgressHandle,
  ProgressOptions,
  SheetContent,
  SheetEntry,
} from '@/types/overlay.types';
import { createStore, type ReadonlyStore } from '@/utils/createStore';

export interface OverlayStore extends ReadonlyStore<OverlayState> {
  readonly actions: OverlayActions;
  /** Starts the exit animation, after which the sheet calls `removeSheet`. */
  readonly closeSheet: (sheetId: number) => void;
  readonly removeSheet: (sheetId: number) => void;
  readonly removeAllSheets: () => void;
  readonly removeToast: (toastId: number) => void;
  /** Removes a toast whose action belongs to the current screen. */
  readonly removeScreenToast: () => void;
  /** Returns the function that removes the inset. */
  readonly addToastInset: (height: number) => () => void;
}

export function getTopSheetId(state: OverlayState): number | null {
  return state.sheets.findLast((sheet) => !sheet.isClosing)?.id ?? null;
}

export function createOverlayStore(dismissKeyboard: () => void): OverlayStore {
  const { getState, setState, subscribe } = createStore<OverlayState>({
    sheets: [],
    toast: null,
    toastInsets: [],
  });
  let nextId = 1;

  function updateState(patch: Partial<OverlayState>): void {
    setState({ ...getState(), ...patch });
  }

  function addSheet(content: SheetContent): number {
    const id = nextId++;
    dismissKeyboard();
    // An earlier toast would cover the controls of the new sheet.
    updateState({ sheets: [...getState().sheets, { id, content, isClosing: false }], toast: null });
    return id;
  }

  function updateSheet(sheetId: number, patch: Partial<SheetEntry>): void {
    const { sheets } = getState();
    updateState({
      sheets: sheets.map((sheet) => (sheet.id === sheetId ? { ...sheet, ...patch } : sheet)),
    });
  }

  function closeSheet(sheetId: number): void {
    updateSheet(sheetId, { isClosing: true });
  }

  function requestChoice<Value>(options: ChoiceOptions<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      addSheet({
        kind: 'choice',
        options,
        onAnswer: (index) => resolve(index === null ? null : options.choices[index].value),
      });
    });
  }

  async function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
    const variant = options.isDestructive ? 'destructive' : 'primary';
    const choice = { value: true, label: options.confirmLabel, variant } as const;
    return (await requestChoice({ ...options, choices: [choice] })) ?? false;
  }

  function showProgress(options: ProgressOptions): ProgressHandle {
    const sheetId = addSheet({ kind: 'progress', options, fraction: null });
    return {
      setFraction: (fraction) =>
        updateSheet(sheetId, { content: { kind: 'progress', options, fraction } }),
      close: () => closeSheet(sheetId),
    };
  }

  function addToastInset(height: number): () => void {
    const inset = { height };
    updateState({ toastInsets: [...getState().toastInsets, inset] });
    return () =>
      updateState({ toastInsets: getState().toastInsets.filter((other) => other !== inset) });
  }

  return {
    getState,
    subscribe,
    closeSheet,
    addToastInset,
    removeSheet: (sheetId) =>
      updateState({ sheets: getState().sheets.filter((sheet) => sheet.id !== sheetId) }),
    removeAllSheets: () => updateState({ sheets: [] }),
    removeToast: (toastId) => {
      if (getState().toast?.id === toastId) updateState({ toast: null });
    },
    removeScreenToast: () => {
      const { toast } = getState();
      if (toast?.action && !toast.isGlobal) updateState({ toast: null });
    },
    actions: {
      showSheet: (element) => void addSheet({ kind: 'element', element }),
      showToast: (options) => updateState({ toast: { ...options, id: nextId++ } }),
      requestChoice,
      requestConfirmation,
      showProgress,
    },
  };
}
