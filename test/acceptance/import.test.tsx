import { screen } from '@testing-library/react-native';

import { serializeProjectFile } from '@/core/formats/projectFile';
import { LIMITS } from '@/core/limits';
import { createProjectDocument } from '@/core/storage/projectDocument';
import { listProjectIds } from '@/core/storage/projectStorage';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { executeMenuCommand } from '@/test/support/editorActions';
import { buildProject, formatOutline } from '@/test/support/projectBuilders';
import { renderApp, renderEditor } from '@/test/support/renderApp';
import { pressButton, pressControl } from '@/test/support/screenActions';
import { readSavedDocument } from '@/test/support/storageFixtures';

const CSV_WITH_BAD_DATE = [
  'WBS,Name,Type,Start,Duration,PercentDone,Priority,Resources,Predecessors,CustomText,CustomInt,CustomFloat,Notes',
  '1,Measure up,task,2027-03-01,2,0,3,Ana,,,,,',
  '2,Draw layout,task,2027-03-03,3,0,3,Ana,1,,,,',
  '3,Order tiles,task,2027-03-08,1,0,3,,2,,,,',
  '4,Remove units,task,2027-03-08,2,0,3,Ben,2,,,,',
  '5,Plumbing,task,2027-03-10,3,0,3,Ben,,,,,',
  '6,Wiring,task,2027-02-31,2,0,3,,,,,,',
].join('\n');

function readSavedOutline(services: FakeServices) {
  return formatOutline(
    readSavedDocument(services, listProjectIds(services.fileStorage)[0]).project,
  );
}

async function pickFile(services: FakeServices, content: string | Uint8Array, byteCount?: number) {
  services.filePicker.setNextFile('Site.csv', content, byteCount);
  await pressButton('CSV or Excel file');
}

async function pickFileInLibrary(content: string | Uint8Array, byteCount?: number) {
  const services = await renderApp();
  await pressButton('Import');
  await pickFile(services, content, byteCount);
  return services;
}

async function readClipboardInLibrary(prepareClipboard: (services: FakeServices) => void) {
  const services = await renderApp();
  prepareClipboard(services);
  await pressButton('Import');
  await pressButton('Clipboard');
  return services;
}

describe('from the Library', () => {
  test('acceptance check 8: imports the 5 valid rows and reports the row with an invalid date', async () => {
    const services = await pickFileInLibrary(CSV_WITH_BAD_DATE);
    expect(screen.getByText('Row 7: invalid date')).toBeOnTheScreen();
    expect(screen.getByText('Start is “2027-02-31”')).toBeOnTheScreen();

    await pressButton('Import 5 tasks');

    expect(readSavedOutline(services)).toEqual([
      '1 Measure up',
      '2 Draw layout',
      '3 Order tiles',
      '4 Remove units',
      '5 Plumbing',
    ]);
  });

  test('opens the new project in the editor', async () => {
    await pickFileInLibrary(CSV_WITH_BAD_DATE);

    await pressButton('Import 5 tasks');

    expect(screen.getByText(/Ends 12 Mar 2027/)).toBeOnTheScreen();
  });

  test('creates no project when the review is canceled', async () => {
    const services = await pickFileInLibrary(CSV_WITH_BAD_DATE);

    await pressButton('Cancel');

    expect(listProjectIds(services.fileStorage)).toEqual([]);
  });

  test('adds a Spanwise project file without a review', async () => {
    const document = createProjectDocument(buildProject({ title: 'Shared plan' }), 0);

    await pickFileInLibrary(serializeProjectFile(document));

    expect(screen.getByText('Shared plan')).toBeOnTheScreen();
  });

  test('reads the hierarchy of indented clipboard text', async () => {
    const services = await readClipboardInLibrary(({ clipboard }) =>
      clipboard.setText('Design\n\tSketch\nBuild'),
    );

    await pressButton('Import 3 tasks');

    expect(readSavedOutline(services)).toEqual(['1 Design', '1.1 Sketch', '2 Build']);
  });
});

describe('a refused source', () => {
  test.each([
    ['an empty file', '', 'Nothing to import'],
    ['a PDF', '%PDF-1.7\n\u0000\u0001', /can’t read this kind of file/],
    [
      'a duration past the limit',
      'Name,Duration\nA,10001',
      'Row 2: A task can last up to 10,000 working days.',
    ],
  ])('names the cause for %s', async (_description, content, expectedMessage) => {
    await pickFileInLibrary(content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('names the size limit for an oversized file', async () => {
    await pickFileInLibrary('', LIMITS.maxImportBytes + 1);

    expect(screen.getByText('This file is larger than 50 MB')).toBeOnTheScreen();
  });

  test('reports a failure of the file picker', async () => {
    const services = await renderApp();
    services.filePicker.failNextPick();

    await pressButton('Import');
    await pressButton('Text file');

    expect(screen.getByText('Could not read the file')).toBeOnTheScreen();
  });

  test('reports an exception during the conversion', async () => {
    const services = createFakeServices();
    jest.spyOn(services, 'createId').mockImplementation(() => {
      throw new Error('createId failed');
    });
    await renderApp({ services });

    await pressButton('Import');
    await pickFile(services, 'Name\nPaint');

    expect(screen.getByText('Could not read the file')).toBeOnTheScreen();
  });

  test('reports an empty clipboard', async () => {
    await readClipboardInLibrary(({ clipboard }) => clipboard.setText(''));

    expect(screen.getByText('Clipboard is empty')).toBeOnTheScreen();
  });

  test('reports denied clipboard access', async () => {
    await readClipboardInLibrary(({ clipboard }) => clipboard.denyAccess());

    expect(screen.getByText('Clipboard access was denied')).toBeOnTheScreen();
  });
});

describe('the review', () => {
  const AMBIGUOUS_CSV = 'Name,Start\nPaint,03/05/2027';

  test('blocks the import while the date order is ambiguous', async () => {
    await pickFileInLibrary(AMBIGUOUS_CSV);

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test.each([
    ['Day first', '3 May 2027'],
    ['Month first', '5 Mar 2027'],
  ])('previews the dates after choosing "%s"', async (order, expectedDate) => {
    await pickFileInLibrary(AMBIGUOUS_CSV);

    await pressControl('radio', order);

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  test('decodes a file in the chosen encoding', async () => {
    await pickFileInLibrary(Uint8Array.from(Buffer.from('Name,Duration\nFaçade,2', 'latin1')));

    await pressControl('radio', 'Western European');

    expect(screen.getByText('Façade')).toBeOnTheScreen();
  });

  test('applies a changed column mapping', async () => {
    await pickFileInLibrary('Name,Xyz\nPaint,4');

    await pressButton('Columns');
    await pressButton('Xyz');
    await pressControl('radio', 'Duration');
    await pressButton('Done');

    expect(screen.getByText('4 days')).toBeOnTheScreen();
  });

  test('names the columns that are not imported', async () => {
    await pickFileInLibrary('Name,Cost,Supplier\nPaint,40,Acme');

    expect(screen.getByText('Not imported · Cost, Supplier')).toBeOnTheScreen();
  });

  test('lists a link that was left out', async () => {
    await pickFileInLibrary('WBS,Name,Predecessors\n1,Paint,9');

    expect(screen.getByText('Link left out: “9” was not found')).toBeOnTheScreen();
  });

  test('shows further tasks on request', async () => {
    await pickFileInLibrary('Name\nA\nB\nC\nD\nE\nF\nG\nLast task');

    await pressButton('2 more');

    expect(screen.getByText('Last task')).toBeOnTheScreen();
  });
});

describe('from the editor', () => {
  async function appendTwoTasks() {
    const services = await renderEditor(buildProject({ tasks: [{ id: 'Existing' }] }));
    await executeMenuCommand('Import');
    await pickFile(services, 'Name,Duration\nPaint,2\nTile,3');
    await pressButton('Import 2 tasks');
    return services;
  }

  test('appends the tasks', async () => {
    const services = await appendTwoTasks();

    expect(readSavedOutline(services)).toEqual(['1 Existing', '2 Paint', '3 Tile']);
  });

  test('is one undo step', async () => {
    const services = await appendTwoTasks();

    await pressButton('Undo');

    expect(readSavedOutline(services)).toEqual(['1 Existing']);
  });
});
