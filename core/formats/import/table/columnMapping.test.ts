import { getColumnTitlesInAllLanguages } from '@/locales/columnTitles';
import { importTasks, listTaskDates } from '@/test/support/importFixtures';
import { IMPORT_FIELDS, type ColumnTitles, type ImportOptions } from '@/types/import.types';

import { overrideColumn } from './columnOverrides';
import { createHeaderMatcher } from './headerMatcher';

async function readMappedFields(csv: string, options?: Partial<ImportOptions>) {
  return (await importTasks(csv, options)).columns.map(({ field }) => field);
}

describe('column mapping', () => {
  test.each([
    'Vorgangsname,Anfang,Ende',
    'Nombre de tarea,Comienzo,Fin',
    'Aktivitet,Start_dato,Slut_dato',
    'Título,Hora de inicio,Hora de finalización',
    'Summary,Custom field (Start date),Due date',
    'タスク名,予定開始日,予定終了日',
    'Задача,Дата начала,Дата окончания',
    'Zadanie,Od,Do',
    'Task,Start,Deadline',
    'Task,Start,Completion',
    '작업,시작,완료',
  ])('maps %s to the name, start and end', async (headers) => {
    expect(await readMappedFields(`${headers}\nA,2027-03-01,2027-03-02`)).toEqual([
      'name',
      'start',
      'end',
    ]);
  });

  test('maps a translated column title that has no built-in alias', async () => {
    const columnTitles = { customText: ['Freitext'] };

    expect(await readMappedFields('Name,Freitext\nA,x', { columnTitles })).toEqual([
      'name',
      'customText',
    ]);
  });

  test("matches each of the app's column titles to its own field", () => {
    const columnTitles: ColumnTitles = getColumnTitlesInAllLanguages();
    const { findExactField } = createHeaderMatcher(columnTitles);

    const mismatches = IMPORT_FIELDS.flatMap((field) =>
      (columnTitles[field] ?? []).filter((title) => findExactField(title) !== field),
    );

    expect(mismatches).toEqual([]);
  });

  test('prefers an exact header to a contained word', async () => {
    expect(
      await readMappedFields('Project name,Actual start,Name,Start\nP,2027-03-01,A,2027-03-02'),
    ).toEqual([null, null, 'name', 'start']);
  });

  test.each(['Task,Actual start,Plan start', '作業名,開始実績日,開始予定日'])(
    'prefers the planned date to the actual date in %s',
    async (headers) => {
      expect(await readMappedFields(`${headers}\nA,2027-03-03,2027-03-01`)).toEqual([
        'name',
        null,
        'start',
      ]);
    },
  );

  test('takes the first mostly unique text column as the name', async () => {
    expect(
      await readMappedFields('Project name,Step\nBuild,Sand\nBuild,Prime\nBuild,Paint'),
    ).toEqual([null, 'name']);
  });

  test('does not take a column of merged cells as the name', async () => {
    expect(await readMappedFields('Phase,Step\nBuild,Sand\n,Prime\n,Paint')).toEqual([
      null,
      'name',
    ]);
  });

  test('does not take a creation date as the start', async () => {
    expect(await readMappedFields('Summary,Created\nA,2027-01-04')).toEqual(['name', null]);
  });

  test('moves a field to the column that the user chose', async () => {
    const columnOverrides = overrideColumn(undefined, 1, 'name');

    expect(await readMappedFields('Name,Label\nA,Paint', { columnOverrides })).toEqual([
      null,
      'name',
    ]);
  });

  test('applies the date order that the user chose', async () => {
    const { project } = await importTasks('Name,Start\nA,03/02/2027', { dateOrder: 'monthFirst' });

    expect(listTaskDates(project)).toEqual(['A 2027-03-02 2027-03-02']);
  });
});
