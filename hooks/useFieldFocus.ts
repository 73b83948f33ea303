import { use, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { FocusedFieldContext } from '@/contexts/FocusedFieldContext';

interface FieldFocus {
  /** Attach to the view that must stay visible above the keyboard. */
  readonly fieldRef: RefObject<View | null>;
  readonly isFocused: boolean;
  readonly handleFocus: () => void;
  readonly handleBlur: () => void;
}

export function useFieldFocus(): FieldFocus {
  const listener = use(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    listener?.onFieldFocus(fieldRef.current);
  }

  function handleBlur(): void {
    setIsFocused(false);
    listener?.onFieldBlur(fieldRef.current);
  }

  return { fieldRef, isFocused, handleFocus, handleBlur };
}
