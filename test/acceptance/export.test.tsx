import { act, screen } from '@testing-library/react-native';

import { FAKE_IMAGE_BYTES } from '@/test/fakes/createFakeImageEncoder';
import { FAKE_PDF_BYTES } from '@/test/fakes/createFakePrinting';
import { generatePlan } from '@/test/support/generatePlan';
import { buildProject } from '@/test/support/projectBuilders';
import { renderEditor, TABLET_WINDOW } from '@/test/support/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pressText,
} from '@/test/support/screenActions';

const KITCHEN = buildProject({
  title: 'New kitchen',
  tasks: [
    { id: 'Plumbing', durationDays: 4 },
    { id: 'Tiling', durationDays: 3 },
  ],
  links: [['Plumbing', 'Tiling']],
});

async function openExport(...args: Parameters<typeof renderEditor>) {
  const services = await renderEditor(...args);
  await pressButton('Export');
  return services;
}

function getPreviewHtml(): string {
  return screen.getByRole('img', { name: 'Preview' }).props['aria-valuetext'];
}

describe('PDF', () => {
  test('acceptance check 9: shares a PDF whose header shows the project title', async () => {
    const { printing, sharing } = await openExport(KITCHEN);

    await pressButton('Share PDF');

    expect(printing.pdfRequests[0].html).toContain('>New kitchen</text>');
    expect(sharing.sharedFiles).toEqual([
      {
        fileName: 'New kitchen 2027-03-01.pdf',
        mimeType: 'application/pdf',
        content: FAKE_PDF_BYTES,
      },
    ]);
  });

  test('uses the chosen paper', async () => {
    const { printing } = await openExport(KITCHEN);

    await pressText('Paper');
    await pressControl('radio', 'A3');
    await pressControl('radio', 'Portrait');
    await pressButton('Done');
    await pressButton('Share PDF');

    expect(printing.pdfRequests).toMatchObject([{ pageWidth: 842, pageHeight: 1191 }]);
  });

  test('previews the next page', async () => {
    await openExport(generatePlan({ taskCount: 50 }), { windowSize: TABLET_WINDOW });

    await pressButton('Next page');

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
    expect(getPreviewHtml()).toContain('Page 2 of 3');
  });

  test('limits the pages to the visible range', async () => {
    await openExport(generatePlan({ taskCount: 50 }));

    await pressControl('radio', 'Visible range');

    expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
  });

  test('uses the light theme in dark mode', async () => {
    await openExport(KITCHEN, { settings: { theme: 'dark' } });

    expect(getPreviewHtml()).toMatch(/fill="#0F0E2A"[^>]*>New kitchen/);
  });

  test('prints from the Print button', async () => {
    const { printing } = await openExport(KITCHEN);

    await pressButton('Print');

    expect(printing.printJobs).toEqual([
      { uri: 'file:///cache/exports/New kitchen 2027-03-01.pdf', orientation: 'landscape' },
    ]);
  });

  test('prints once from the keyboard shortcut', async () => {
    const { keyboard, printing } = await renderEditor(KITCHEN);

    act(() => keyboard.pressShortcut('p'));
    await advanceTime();
    await pressControl('radio', 'PNG');

    expect(printing.printJobs).toHaveLength(1);
  });
});

describe('images', () => {
  test.each([
    ['PNG', 'png', 'image/png', FAKE_IMAGE_BYTES.png],
    ['JPEG', 'jpg', 'image/jpeg', FAKE_IMAGE_BYTES.jpeg],
    ['TIFF', 'tiff', 'image/tiff', FAKE_IMAGE_BYTES.tiff],
  ])('shares a %s file', async (formatName, extension, mimeType, content) => {
    const { sharing } = await openExport(KITCHEN);

    await pressControl('radio', formatName);
    await pressButton(`Share ${formatName}`);

    expect(sharing.sharedFiles).toEqual([
      { fileName: `New kitchen 2027-03-01.${extension}`, mimeType, content },
    ]);
  });

  test('suggests PDF for a chart that would be unreadable', async () => {
    await openExport(generatePlan({ taskCount: 600 }));

    await pressControl('radio', 'PNG');
    await pressButton('Use PDF');

    expect(screen.getByRole('radio', { name: 'PDF' })).toBeChecked();
    expect(screen.queryByText(/too large to read/)).toBeNull();
  });
});

describe('task lists', () => {
  test.each([
    ['CSV', 'Share CSV', 'WBS,Name,Type,Start'],
    ['Text', 'Share file', 'Plumbing\nTiling'],
  ])('shares %s', async (formatName, buttonName, expected) => {
    const { sharing } = await openExport(KITCHEN);

    await pressControl('radio', formatName);
    await pressButton(buttonName);

    expect(sharing.sharedFiles[0].content).toContain(expected);
  });

  test.each([
    ['Project file', 'New kitchen 2027-03-01.json'],
    ['Microsoft Project XML', 'New kitchen 2027-03-01.xml'],
  ])('shares the format "%s"', async (formatName, fileName) => {
    const { sharing } = await openExport(KITCHEN);

    await pressButton('More formats');
    await pressText(formatName);
    await pressButton('Share file');

    expect(sharing.sharedFiles).toMatchObject([
      { fileName, content: expect.stringContaining('Tiling') },
    ]);
  });

  test('copies a table to the clipboard', async () => {
    const { clipboard } = await openExport(KITCHEN);

    await pressControl('radio', 'Clipboard');
    await pressButton('Copy to clipboard');

    expect(clipboard.getText()).toContain('2\tTiling\t');
    expect(screen.getByText('Copied 2 tasks')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('an empty project has nothing to export', async () => {
    await renderEditor(buildProject());

    await pressButton(/^Import/);
    await pressControl('radio', 'Export');

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });

  test('a filter without matches disables the chart formats until it is cleared', async () => {
    await renderEditor(KITCHEN);
    await pressButton('Filter and sort');
    await enterText('Task name', 'Roof');
    await pressButton('Show 0 tasks');
    await pressButton('Export');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();

    await pressButton('Clear filter');

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });

  test('a canceled export shares nothing when it finishes later', async () => {
    const { printing, sharing } = await openExport(KITCHEN);
    jest
      .spyOn(printing, 'renderPdf')
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, 5000, FAKE_PDF_BYTES)),
      );

    await pressButton('Share PDF');
    await pressButton('Cancel');
    await advanceTime(5000);

    expect(sharing.sharedFiles).toEqual([]);
    expect(screen.queryByText('Preparing the export…')).toBeNull();
  });

  test('a failed export is reported and can be repeated', async () => {
    const { printing, sharing } = await openExport(KITCHEN);
    jest.spyOn(printing, 'renderPdf').mockRejectedValueOnce(new Error('Out of memory'));

    await pressButton('Share PDF');
    expect(screen.getByText(/^Could not export/)).toBeOnTheScreen();
    await pressButton('Share PDF');

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  test('the file stays in the cache when sharing is unavailable', async () => {
    const { exportCache, sharing } = await openExport(KITCHEN);
    sharing.setAvailable(false);

    await pressButton('Share PDF');

    expect(screen.getByText('Sharing is not available on this device')).toBeOnTheScreen();
    expect([...exportCache.files.keys()]).toEqual(['New kitchen 2027-03-01.pdf']);
  });
});
