import { useEffect, useState, type ReactNode } from 'react';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { PressGuardContext } from '@/contexts/PressGuardContext';
import { SheetContext, type SheetState } from '@/contexts/SheetContext';
import { getTopSheetId } from '@/contexts/stores/overlayStore';
import { useOverlayStore } from '@/hooks/useOverlayStore';
import type { SheetContent, SheetEntry } from '@/types/overlay.types';
import { getLastPressedViewRef, moveAccessibilityFocus } from '@/utils/accessibilityFocus';

import { ChoiceSheet } from './ChoiceSheet';
import { ProgressSheet } from './ProgressSheet';

interface SheetSlotProps {
  readonly sheet: SheetEntry;
  readonly isActive: boolean;
}

/** Mounts one sheet. After its exit animation, removes it and returns the focus to its opener. */
export function SheetSlot({ sheet, isActive }: SheetSlotProps): ReactNode {
  const { id, content, isClosing } = sheet;
  const store = useOverlayStore();
  const [openerRef] = useState(getLastPressedViewRef);
  const state: SheetState = { isActive, isClosing, closeSheet: () => store.closeSheet(id) };

  useEffect(() => {
    if (!isClosing) return undefined;
    const timeout = setTimeout(() => {
      const isReplaced = store.getState().sheets.some((other) => other.id > id && !other.isClosing);
      store.removeSheet(id);
      if (!isReplaced) moveAccessibilityFocus(openerRef);
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [store, id, isClosing, openerRef]);

  return (
    <SheetContext value={state}>
      <PressGuardContext value={() => getTopSheetId(store.getState()) === id}>
        {renderContent(content)}
      </PressGuardContext>
    </SheetContext>
  );
}

function renderContent(content: SheetContent): ReactNode {
  switch (content.kind) {
    case 'element':
      return content.element;
    case 'choice':
      return <ChoiceSheet {...content.options} onAnswer={content.onAnswer} />;
    case 'progress':
      return <ProgressSheet {...content.options} fraction={content.fraction} />;
  }
}
