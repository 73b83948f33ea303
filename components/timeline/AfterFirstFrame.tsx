import type { ReactNode } from 'react';

import { useIsFirstFrame } from '@/hooks/canvas/useIsFirstFrame';

/** Keeps controls, and children that are initially invisible, from delaying the chart's first frame. */
export function AfterFirstFrame({ children }: { readonly children: ReactNode }): ReactNode {
  return useIsFirstFrame() ? null : children;
}
