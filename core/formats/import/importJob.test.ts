import { createProjectDocument } from '@/core/storage/projectDocument';
import {
  createClipboardSource,
  createFileSource,
  getRefusal,
  importTasks,
  listTaskDates,
  runImport,
} from '@/test/support/importFixtures';
import { buildProject, createIdSequence, formatOutline } from '@/test/support/projectBuilders';

import { serializeBackupFile } from '../backupFile';
import { serializeProjectFile } from '../projectFile';
import { listEncodingPreviews } from './encodings';
import { createImportJob } from './importJob';

describe('text and clipboard', () => {
  test.each([
    ['tabs', 'Design\n\tSand, paint\n\nBuild'],
    ['spaces', '  Design\r\n      Sand, paint\r\n  Build'],
    ['Markdown bullets', '- Design\n  * [ ] Sand, paint\n- Build'],
    ['bullets followed by tabs', '1.\tDesign\n\t•\tSand, paint\n2.\tBuild'],
  ])('reads an outline with %s', async (_notation, text) => {
    const { project } = await importTasks(createClipboardSource(text));

    expect(formatOutline(project)).toEqual(['1 Design', '1.1 Sand, paint', '2 Build']);
  });

  test.each([
    ['with', 'Task\tStart\tEnd\nPaint\t2027-03-02\t2027-03-03\n'],
    ['without', 'Paint\t2027-03-02\t2027-03-03\n'],
  ])('reads copied cells %s their header as a table', async (_trait, text) => {
    const { project } = await importTasks(createClipboardSource(text));

    expect(listTaskDates(project)).toEqual(['Paint 2027-03-02 2027-03-03']);
  });

  test.each([
    ['a header word', 'Brief\tTask\t2027-03-01\nLogo\tTask\t2027-03-02'],
    ['two header words', 'Summary\tDone\t2027-03-01\nLogo\tOpen\t2027-03-02'],
    ['no number', 'Brief\tAnn\t\nLogo\tBen\t3'],
  ])('keeps a first row of copied cells that has %s', async (_trait, text) => {
    expect((await importTasks(createClipboardSource(text))).taskCount).toBe(2);
  });

  test('keeps every line of an outline in which one line resembles a header', async () => {
    const names = ['Book band', 'Agree venue, date, owner', 'Send invitations'];

    const { project } = await importTasks(createClipboardSource(names.join('\n')));

    expect(project.tasks.map(({ name }) => name)).toEqual(names);
  });

  test('reads a text file that has CSV headers as a table', async () => {
    const { project } = await importTasks(createFileSource('plan.txt', 'Name,Duration\nPaint,2'));

    expect(listTaskDates(project)).toEqual(['Paint 2027-03-01 2027-03-02']);
  });
});

describe('encodings', () => {
  const windowsBytes = Uint8Array.from(Buffer.from('Name\nCafé', 'latin1'));

  test.each(['utf8', 'utf16le'] as const)('honors the byte order mark of %s', async (encoding) => {
    const bytes = Uint8Array.from(Buffer.from('\ufeffName\nCafé', encoding));

    expect((await importTasks(createFileSource('plan.csv', bytes))).project.tasks[0].name).toBe(
      'Café',
    );
  });

  test('asks for the encoding of a file that is not UTF-8', async () => {
    expect(await runImport(createFileSource('plan.csv', windowsBytes))).toEqual({
      kind: 'invalidEncoding',
    });
  });

  test('decodes with the chosen encoding', async () => {
    const { project } = await importTasks(createFileSource('plan.csv', windowsBytes), {
      encoding: 'windows-1252',
    });

    expect(project.tasks[0].name).toBe('Café');
  });

  test('previews the line on which the encodings differ', () => {
    expect(listEncodingPreviews(windowsBytes)).toContainEqual({
      label: 'windows-1251',
      script: 'cyrillic',
      excerpt: 'Cafй',
    });
  });

  test('omits an encoding in which a byte is unassigned', () => {
    const shiftJisBytes = Uint8Array.of(0x8d, 0xec, 0x8b, 0xc6);

    expect(listEncodingPreviews(shiftJisBytes).map(({ label }) => label)).not.toContain(
      'windows-1252',
    );
  });

  test('omits an encoding that cannot decode the preview', () => {
    expect(listEncodingPreviews(windowsBytes).map(({ label }) => label)).not.toContain('shift_jis');
  });
});

describe('project files', () => {
  const projectText = serializeProjectFile(createProjectDocument(buildProject(), 0));

  test.each([
    ['a project file', projectText],
    ['a backup', serializeBackupFile([projectText])],
  ])('recognizes %s', async (_kind, text) => {
    expect(await runImport(createFileSource('plan.json', text))).toEqual({
      kind: 'projectArchive',
      text,
    });
  });

  test('refuses a file from a newer version', async () => {
    const text = projectText.replace('"schemaVersion":1', '"schemaVersion":99');

    expect(await getRefusal(createFileSource('plan.json', text))).toEqual({
      reason: 'newerVersion',
    });
  });
});

describe('refusals', () => {
  test.each(['', '\ufeff \n\n', ',,\n,,', 'Name,Start\n'])(
    'finds nothing to import in %j',
    async (csv) => {
      expect(await getRefusal(csv)).toEqual({ reason: 'nothingToImport' });
    },
  );

  test('finds nothing to import in an empty file of any type', async () => {
    expect(await getRefusal(createFileSource('plan.gan', ''))).toEqual({
      reason: 'nothingToImport',
    });
  });

  test('finds nothing to import in blank clipboard text', async () => {
    expect(await getRefusal(createClipboardSource(' \n'))).toEqual({ reason: 'nothingToImport' });
  });

  test.each([
    ['image.csv', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0)],
    ['plan.pdf', '%PDF-1.7\n'],
    ['other.json', '{"name":"A"}'],
    ['list.json', '[1, 2]'],
    ['page.html', '<!DOCTYPE html><html></html>'],
    ['pom.xml', '<project><name>A</name></project>'],
  ])('refuses %s as the wrong kind of file', async (name, content) => {
    expect(await getRefusal(createFileSource(name, content))).toEqual({
      reason: 'unsupportedFile',
    });
  });
});

test('reports increasing progress in many steps for a long file', async () => {
  const job = await createImportJob(
    createFileSource('plan.csv', `Name,Duration\n${'A,1\n'.repeat(5000)}`),
    {
      target: { kind: 'openProject', project: buildProject() },
      columnTitles: {},
      createId: createIdSequence(),
    },
  );

  const percents = [...job].map((fraction) => Math.round(fraction * 100));

  expect(percents.length).toBeGreaterThan(20);
  expect(percents).toEqual([...percents].sort((first, second) => first - second));
});
