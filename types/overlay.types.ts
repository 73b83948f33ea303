import type { ReactElement } from 'react';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

export interface LabeledAction {
  readonly label: string;
  readonly onPress: () => void;
}

export interface ToastOptions {
  readonly message: string;
  /** Navigating removes a toast with an `action`, which may not apply to the next screen. */
  readonly action?: LabeledAction;
  /** The `action` applies to every screen, so the toast stays after navigating. */
  readonly isGlobal?: boolean;
}

interface QuestionOptions {
  readonly title: string;
  readonly message?: string;
  readonly cancelLabel?: string;
}

export interface ConfirmationOptions extends QuestionOptions {
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
}

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  /** Defaults to `primary` for the first choice and to `secondary` for the others. */
  readonly variant?: ButtonVariant;
}

export interface ChoiceOptions<Value> extends QuestionOptions {
  readonly choices: readonly Choice<Value>[];
}

export interface ProgressOptions {
  readonly title: string;
  readonly onCancel: () => void;
}

export interface ProgressHandle {
  /** `fraction` is between 0 and 1. The progress is indeterminate until the first call. */
  readonly setFraction: (fraction: number) => void;
  readonly close: () => void;
}

export type SheetContent =
  | { readonly kind: 'element'; readonly element: ReactElement }
  | {
      readonly kind: 'choice';
      readonly options: ChoiceOptions<unknown>;
      /** `choiceIndex` is null when the sheet is dismissed. */
      readonly onAnswer: (choiceIndex: number | null) => void;
    }
  | {
      readonly kind: 'progress';
      readonly options: ProgressOptions;
      readonly fraction: number | null;
    };

export interface SheetEntry {
  readonly id: number;
  readonly content: SheetContent;
  /** True during the exit animation. */
  readonly isClosing: boolean;
}

export interface ToastEntry extends ToastOptions {
  readonly id: number;
}

export interface OverlayState {
  /** From the bottom of the stack to its top. */
  readonly sheets: readonly SheetEntry[];
  readonly toast: ToastEntry | null;
  /** The heights of the bars docked at the bottom of the window. */
  readonly toastInsets: readonly { readonly height: number }[];
}

export interface OverlayActions {
  readonly showSheet: (element: ReactElement) => void;
  readonly requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  /** Resolves to null when the sheet is dismissed. */
  readonly requestChoice: <Value>(options: ChoiceOptions<Value>) => Promise<Value | null>;
  /** Replaces the current toast. */
  readonly showToast: (options: ToastOptions) => void;
  readonly showProgress: (options: ProgressOptions) => ProgressHandle;
}
