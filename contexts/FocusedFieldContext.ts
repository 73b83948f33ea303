import { createContext } from 'react';
import type { View } from 'react-native';

/** Lets a field notify the enclosing `ScrollBody` that it has the keyboard focus. */
export interface FocusedFieldListener {
  readonly onFieldFocus: (field: View | null) => void;
  readonly onFieldBlur: (field: View | null) => void;
}

export const FocusedFieldContext = createContext<FocusedFieldListener | null>(null);
