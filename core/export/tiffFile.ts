import { encode, type IFD } from 'utif2';

/** Larger than the header that `buildTiffFile` writes. */
const STRIP_OFFSET = 512;
const COMPRESSION_DEFLATE = 8;
const PHOTOMETRIC_RGB = 2;
const RESOLUTION_UNIT_INCH = 2;
const PIXELS_PER_INCH = 144;

/** Returns a single-strip TIFF file. `strip` holds 8-bit RGB rows, compressed in zlib format. */
export function buildTiffFile(strip: Uint8Array, width: number, height: number): Uint8Array {
  const tags: Record<string, unknown> = {
    t256: [width],
    t257: [height],
    t258: [8, 8, 8], // BitsPerSample
    t259: [COMPRESSION_DEFLATE],
    t262: [PHOTOMETRIC_RGB],
    t273: [STRIP_OFFSET],
    t277: [3], // SamplesPerPixel
    t278: [height], // RowsPerStrip
    t279: [strip.length],
    t282: [[PIXELS_PER_INCH, 1]],
    t283: [[PIXELS_PER_INCH, 1]],
    t296: [RESOLUTION_UNIT_INCH],
  };
  const file = new Uint8Array(STRIP_OFFSET + strip.length);
  // `IFD` describes a decoded directory; `encode` accepts tag keys only.
  file.set(new Uint8Array(encode([tags as IFD])));
  file.set(strip, STRIP_OFFSET);
  return file;
}
