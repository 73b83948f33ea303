import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

import { DARK_THEME, LIGHT_THEME, TONES, type ColorName } from './theme';

extend([accessibilityPlugin]);

type ColorPair = [text: ColorName, background: ColorName];

const PAGE_TEXT_COLORS: ColorName[] = [
  'foreground',
  'foregroundSubtle',
  'brand',
  'actionForeground',
  'statusError',
  'statusSuccess',
  'statusWarning',
];

const TEXT_COLOR_PAIRS: ColorPair[] = [
  ...PAGE_TEXT_COLORS.flatMap((text): ColorPair[] => [
    [text, 'background'],
    [text, 'surface'],
    [text, 'nonWorkingDay'],
  ]),
  ...Object.values(TONES).map(({ foreground, tint }): ColorPair => [foreground, tint]),
  ['foreground', 'actionTint'],
  ['foregroundSubtle', 'actionTint'],
  ['foreground', 'surfaceRaised'],
  ['onAction', 'action'],
  ['onAction', 'actionDestructive'],
  ['inverseForeground', 'inverseSurface'],
  ['inverseAction', 'inverseSurface'],
  ['inverseWarning', 'inverseSurface'],
];

describe.each([LIGHT_THEME, DARK_THEME])('$colorScheme theme', ({ colors }) => {
  test.each(TEXT_COLOR_PAIRS)('%s on %s has a contrast of at least 4.5:1', (text, background) => {
    expect(colord(colors[text]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
