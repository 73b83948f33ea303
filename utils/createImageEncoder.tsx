import { fromBase64 } from '@exodus/bytes/base64.js';
import { useSyncExternalStore, type ComponentType, type ReactNode } from 'react';

import { buildRasterPage, type RasterMessage } from '@/core/export/rasterPage';
import { buildTiffFile } from '@/core/export/tiffFile';
import type { ImageEncoder, ImageRequest, RasterViewProps } from '@/types/export.types';

import { createStore, type Store } from './createStore';

export const RASTER_TIMEOUT_MS = 60_000;

type JobStore = Store<RasterViewProps | null>;

/** Publishes `html` as the current job and resolves to the base64 data that the page posts. */
function runRasterPage(jobStore: JobStore, html: string, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const chunks: string[] = [];
    const timeoutId = setTimeout(
      () => failJob(`no result within ${RASTER_TIMEOUT_MS} ms`),
      RASTER_TIMEOUT_MS,
    );

    function releaseJob(): void {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', abortJob);
      jobStore.setState(null);
    }
    function failJob(reason: string): void {
      releaseJob();
      reject(new Error(`Image encoding failed: ${reason}`));
    }
    function abortJob(): void {
      failJob('signal was aborted');
    }
    function handleMessage(json: string): void {
      const message = JSON.parse(json) as RasterMessage;
      if (message.type === 'chunk') {
        chunks.push(message.base64);
      } else if (message.type === 'error') {
        failJob(message.reason);
      } else {
        releaseJob();
        resolve(chunks.join(''));
      }
    }

    signal.addEventListener('abort', abortJob);
    if (signal.aborted) abortJob();
    else jobStore.setState({ html, onMessage: handleMessage, onFailure: failJob });
  });
}

/**
 * Returns an encoder that handles one request at a time. Each request mounts a new `RasterView`,
 * so its memory is released afterwards and a crashed browser process affects only that request.
 */
export function createImageEncoder(RasterView: ComponentType<RasterViewProps>): ImageEncoder {
  const jobStore: JobStore = createStore<RasterViewProps | null>(null);

  function Host(): ReactNode {
    const job = useSyncExternalStore(jobStore.subscribe, jobStore.getState);
    return job && <RasterView {...job} />;
  }

  async function encodeImage(request: ImageRequest, signal: AbortSignal): Promise<Uint8Array> {
    const bytes = fromBase64(await runRasterPage(jobStore, buildRasterPage(request), signal));
    return request.format === 'tiff'
      ? buildTiffFile(bytes, request.pixelWidth, request.pixelHeight)
      : bytes;
  }

  return { Host, encodeImage };
}
