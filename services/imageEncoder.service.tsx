import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageEncoder, RasterViewProps } from '@/types/export.types';
import { createImageEncoder } from '@/utils/createImageEncoder';

import { OfflineWebView } from './OfflineWebView';

function RasterWebView({ html, onMessage, onFailure }: RasterViewProps): ReactNode {
  return (
    <View aria-hidden style={styles.hidden}>
      <OfflineWebView
        html={html}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onError={(event) => onFailure(event.nativeEvent.description)}
        onContentProcessDidTerminate={() => onFailure('the WebView content process terminated')}
        onRenderProcessGone={() => onFailure('the WebView render process terminated')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS creates a WebView only inside a window, so it cannot use `display: 'none'`.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});

export const imageEncoderService: ImageEncoder = createImageEncoder(RasterWebView);
