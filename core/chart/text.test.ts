import type { ChartFont } from '@/types/chart.types';

import { ellipsizeText, estimateTextWidth, wrapText } from './text';

const FONT: ChartFont = { fontFamily: 'sans', fontSize: 10, isBold: false };

describe('estimateTextWidth', () => {
  test('gives an ideograph one em', () => {
    expect(estimateTextWidth('基礎工事', FONT)).toBe(40);
  });

  test('gives Thai vowel and tone marks no width', () => {
    expect(estimateTextWidth('ที่', FONT)).toBe(estimateTextWidth('ท', FONT));
  });

  test('gives all monospace letters one width', () => {
    const font: ChartFont = { ...FONT, fontFamily: 'mono' };

    expect(estimateTextWidth('iii', font)).toBe(estimateTextWidth('WWW', font));
  });
});

describe('wrapText', () => {
  test('breaks Latin text between words', () => {
    expect(wrapText('Cabinets arrive on Tuesday', 80, FONT)).toEqual([
      'Cabinets arrive',
      'on Tuesday',
    ]);
  });

  test('keeps typed line breaks', () => {
    expect(wrapText('One\n\nTwo', 80, FONT)).toEqual(['One', '', 'Two']);
  });

  test('never starts a Japanese line with a full stop', () => {
    expect(wrapText('水道を止めます。', 70, FONT)).toEqual(['水道を止めま', 'す。']);
  });

  test('keeps Thai vowels and marks with their consonant', () => {
    expect(wrapText('ไฟฟ้าที่', 13, FONT)).toEqual(['ไฟ', 'ฟ้า', 'ที่']);
  });
});

describe('ellipsizeText', () => {
  test('returns text that fits unchanged', () => {
    expect(ellipsizeText('基礎工事', 40, FONT)).toBe('基礎工事');
  });

  test('leaves space for the ellipsis', () => {
    expect(ellipsizeText('基礎工事', 39, FONT)).toBe('基礎…');
  });

  test('does not split an emoji', () => {
    expect(ellipsizeText('🔨🔨🔨', 30, FONT)).toBe('🔨…');
  });
});
