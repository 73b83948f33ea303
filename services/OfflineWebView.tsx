import type { ReactNode } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

// The library opens a URL that fails `originWhitelist` in the system browser. Accepting every
// origin sends all requests to `onShouldStartLoadWithRequest`, which refuses them.
const ALL_ORIGINS = ['*'];
const INLINE_HTML_URL = 'about:blank';

/** A WebView that shows `html` and allows no navigation. */
export function OfflineWebView({ html, ...props }: WebViewProps & { html: string }): ReactNode {
  return (
    <WebView
      {...props}
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_HTML_URL}
      textZoom={100}
      minimumFontSize={1}
    />
  );
}
