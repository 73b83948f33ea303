/** Derives the launcher and splash images that app.json names from assets/icon.svg. */
import sharp, { type Sharp } from 'sharp';

const SOURCE_PATH = 'assets/icon.svg';
const IMAGE_SIZE = 1024;
/** Android launchers show only the central two thirds of an adaptive icon. */
const ADAPTIVE_MARGIN = 180;

const HIDDEN_BACKGROUND = '#background { display: none }';
const ROUNDED_BACKGROUND_MASK = Buffer.from(
  `<svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"><rect width="100%" height="100%" rx="22.5%"/></svg>`,
);
const WHITE_MARK = '#mark rect { fill: #FFFFFF }';

function renderAdaptiveLayer(stylesheet: string): Sharp {
  return sharp(SOURCE_PATH, { svg: { stylesheet } })
    .resize(IMAGE_SIZE - 2 * ADAPTIVE_MARGIN)
    .extend({
      top: ADAPTIVE_MARGIN,
      right: ADAPTIVE_MARGIN,
      bottom: ADAPTIVE_MARGIN,
      left: ADAPTIVE_MARGIN,
      background: 'transparent',
    });
}

async function generateIcons(): Promise<void> {
  const images = {
    // The App Store rejects an icon with an alpha channel.
    'assets/icon.png': sharp(SOURCE_PATH).removeAlpha(),
    'assets/adaptive-icon.png': renderAdaptiveLayer(HIDDEN_BACKGROUND),
    'assets/monochrome-icon.png': renderAdaptiveLayer(`${HIDDEN_BACKGROUND} ${WHITE_MARK}`),
    'assets/splash-icon.png': sharp(SOURCE_PATH).composite([
      { input: ROUNDED_BACKGROUND_MASK, blend: 'dest-in' },
    ]),
  };
  for (const [outputPath, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(outputPath);
    console.log(`Wrote ${outputPath}`);
  }
}

void generateIcons();
