import type { ReactNode } from 'react';

import { useIsFirstFrame } from '@/hooks/canvas/useIsFirstFrame';

/** Keeps children that are initially invisible from delaying the first frame. */
export function AfterFirstFrame({ children }: { readonly children: ReactNode }): ReactNode {
  return useIsFirstFrame() ? null : children;
}
