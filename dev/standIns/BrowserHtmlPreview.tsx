import type { CSSProperties, ReactNode } from 'react';

import type { HtmlPreviewProps } from '@/types/export.types';

const FRAME_STYLE: CSSProperties = {
  width: '100%',
  height: '100%',
  border: 0,
  pointerEvents: 'none',
};

export function BrowserHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactNode {
  return (
    <iframe title={accessibilityLabel} sandbox="" srcDoc={html} tabIndex={-1} style={FRAME_STYLE} />
  );
}
