import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HtmlPreviewProps } from '@/types/export.types';

/** Exposes `html` as the accessibility value, where text queries do not match it. */
export function FakeHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactNode {
  return <View accessible role="img" aria-label={accessibilityLabel} aria-valuetext={html} />;
}
