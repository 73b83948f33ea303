import { getI18n } from './i18n';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en', 'Row 1,234 of 10,000'],
  ['de', 'Zeile 1.234 von 10.000'],
] as const)('formats the numbers of a text in %s', (language, expectedText) => {
  expect(getI18n(language).t('chart.rowPosition', { row: 1234, total: 10_000 })).toBe(expectedText);
});

test('creates no number format per value', () => {
  const { t } = getI18n('en');
  const createNumberFormat = jest.spyOn(Intl, 'NumberFormat');

  t('chart.rowPosition', { row: 7, total: 8 });

  expect(createNumberFormat).not.toHaveBeenCalled();
});
