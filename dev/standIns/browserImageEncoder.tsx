import { useLayoutEffect, useRef, type ReactNode } from 'react';

import type { ImageEncoder, RasterViewProps } from '@/types/export.types';
import { createImageEncoder } from '@/utils/createImageEncoder';

const MESSAGE_BRIDGE =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

function RasterFrame({ html, onMessage }: RasterViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    function forwardMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} hidden sandbox="allow-scripts" srcDoc={MESSAGE_BRIDGE + html} />;
}

/** Runs the phone's raster page in an iframe. */
export const browserImageEncoder: ImageEncoder = createImageEncoder(RasterFrame);
