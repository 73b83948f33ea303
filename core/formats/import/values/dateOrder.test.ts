import { runJob } from '@/core/job';

import { decideDateOrder } from './dateOrder';

describe('decideDateOrder', () => {
  test.each([
    [['01/03/2027', '13/03/2027'], 'dayFirst'],
    [['01/03/2027', '03/13/2027'], 'monthFirst'],
    [['14/05/27', '16/05/27'], 'dayFirst'],
    [['14/05/27', '31/02/27'], 'dayFirst'],
    [['lun 01-03-27'], 'dayFirst'],
    [['Mon 26-03-02'], 'yearFirst'],
    [['27/03/02 (火)'], 'yearFirst'],
    [['1/1/2027'], 'dayFirst'],
  ])('resolves %j as %s', (texts, order) => {
    expect(runJob(decideDateOrder(texts, 'd MMM yyyy'))).toMatchObject({
      order,
      isAmbiguous: false,
    });
  });

  test('asks when both orders fit', () => {
    expect(runJob(decideDateOrder(['01/03/2027'], 'd MMM yyyy'))?.isAmbiguous).toBe(true);
  });

  test('proposes year first when that gives a much shorter plan', () => {
    expect(runJob(decideDateOrder(['27-03-02', '27-03-19'], 'd MMM yyyy'))).toMatchObject({
      order: 'yearFirst',
      isAmbiguous: true,
    });
  });

  test("uses the project's format when both orders fit", () => {
    expect(runJob(decideDateOrder(['01/03/2027'], 'MM/dd/yyyy'))).toMatchObject({
      order: 'monthFirst',
      isAmbiguous: false,
    });
  });

  test("prefers the file's evidence to the project's format", () => {
    expect(runJob(decideDateOrder(['13/03/2027'], 'MM/dd/yyyy'))?.order).toBe('dayFirst');
  });

  test('has nothing to decide for ISO and dotted dates', () => {
    expect(runJob(decideDateOrder(['2027-03-01', '01.03.2027'], 'MM/dd/yyyy'))).toBeNull();
  });
});
