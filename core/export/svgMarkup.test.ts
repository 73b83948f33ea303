import { escapeMarkup } from './svgMarkup';

test.each([
  ['&', '&amp;'],
  ['<', '&lt;'],
  ['>', '&gt;'],
  ['"', '&quot;'],
  ['\u001f', ' '],
  ['\ufffe', ' '],
])('replaces %j when it is the only unsafe character', (character, expected) => {
  expect(escapeMarkup(`a${character}b`)).toBe(`a${expected}b`);
});
