import { parseHexColorInput } from './hexColor';

test.each([
  ['#3b82f6', '#3B82F6'],
  [' 3B82F6 ', '#3B82F6'],
  ['#f80', '#FF8800'],
])('parses "%s" as %s', (text, expectedColor) => {
  expect(parseHexColorInput(text)).toBe(expectedColor);
});

test.each(['', '#', 'red', '#3B82F', '#3B82F680', '#GGGGGG'])('rejects "%s"', (text) => {
  expect(parseHexColorInput(text)).toBeNull();
});
