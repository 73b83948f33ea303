import type { TextInput } from 'react-native';

/** Focuses `input` anew, because a `ScrollBody` scrolls to a field only on its focus event. */
export function revealInput(input: TextInput | null): void {
  input?.blur();
  input?.focus();
}
