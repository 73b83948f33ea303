import type { ImageEncoder, ImageFormat, ImageRequest } from '@/types/export.types';

/** The file signature of each format. */
export const FAKE_IMAGE_BYTES: Readonly<Record<ImageFormat, Uint8Array>> = {
  png: Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
  jpeg: Uint8Array.of(0xff, 0xd8, 0xff),
  tiff: Uint8Array.of(0x4d, 0x4d, 0x00, 0x2a),
};

export interface FakeImageEncoder extends ImageEncoder {
  readonly requests: ImageRequest[];
}

export function createFakeImageEncoder(): FakeImageEncoder {
  const requests: ImageRequest[] = [];
  return {
    requests,
    Host: () => null,
    encodeImage: (request) => {
      requests.push(request);
      return Promise.resolve(FAKE_IMAGE_BYTES[request.format]);
    },
  };
}
