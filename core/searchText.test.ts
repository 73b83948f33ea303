import { createTextMatcher } from './searchText';

test.each([
  ['PAINT', 'Repaint walls'],
  ['izin', 'İZİN'],
  ['kapi', 'Kapı'],
  ['facade', 'Façade'],
  ['façade', 'Facade'],
  ['duong', 'Đường'],
  ['lodz', 'Łódź'],
  ['strasse', 'Straße'],
  ['qa', 'ＱＡ'],
  [' roof ', 'Roof'],
  ['', 'Roof'],
])('finds "%s" in "%s"', (query, text) => {
  expect(createTextMatcher(query)(text)).toBe(true);
});

test('does not treat the query as a pattern', () => {
  expect(createTextMatcher('r..f')('Roof')).toBe(false);
});
