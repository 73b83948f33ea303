import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HtmlPreviewProps } from '@/types/export.types';

import { OfflineWebView } from './OfflineWebView';

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactNode {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.container}>
      <OfflineWebView
        html={html}
        javaScriptEnabled={false}
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        importantForAccessibility="no-hide-descendants"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches must reach the ScrollView that contains the preview.
  container: { flex: 1, pointerEvents: 'box-only' },
});
