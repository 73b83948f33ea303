import fc from 'fast-check';

import { createProjectDocument } from '@/core/storage/projectDocument';
import { createFileSource, readImportFixture, runImport } from '@/test/support/importFixtures';
import { buildWorkbook, renderTextCells } from '@/test/support/workbookBuilders';

import { parseProjectFile, serializeProjectFile } from '../projectFile';

const RUN_PARAMETERS = { seed: 2027, numRuns: 60 };
const TOKEN_PATTERN = /\d+|\p{L}+|[^]/gu;
const SHEET_ROWS = `<row r="1">${renderTextCells('Name', 'Start', 'Progress', 'Duration')}</row>
  <row r="2"><c r="A2" t="s"><v>0</v></c><c s="1"><v>46448</v></c><c s="2"><v>1</v></c><c><v>3</v></c></row>`;

const replacementArbitrary = fc.constantFrom(
  '',
  '0',
  '1',
  '-1',
  '0.5',
  '1900',
  '2199',
  '9999',
  '1e999',
  '99999999999999999999',
  'NaN',
  '"',
  ',',
  ';',
  '\n',
  '\t',
  '<',
  '>',
  '&',
  '&#1114112;',
  '__proto__',
  'x'.repeat(300),
);
const mutationsArbitrary = fc.array(
  fc.record({ position: fc.nat(), isNumberOnly: fc.boolean(), replacement: replacementArbitrary }),
  { minLength: 1, maxLength: 4 },
);

/** Replaces tokens of `text`. Replacing only numbers keeps the syntax valid. */
function mutateText(text: string): fc.Arbitrary<string> {
  const tokens = [...(text.match(TOKEN_PATTERN) ?? [])];
  const allIndices = [...tokens.keys()];
  const numberIndices = allIndices.filter((index) => /\d/.test(tokens[index]));
  return fc.noBias(mutationsArbitrary).map((mutations) => {
    const mutatedTokens = [...tokens];
    for (const { position, isNumberOnly, replacement } of mutations) {
      const indices = isNumberOnly ? numberIndices : allIndices;
      mutatedTokens[indices[position % indices.length]] = replacement;
    }
    return mutatedTokens.join('');
  });
}

function mutateBytes(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  return fc
    .noBias(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)))
    .map(([position, value]) => bytes.map((byte, index) => (index === position ? value : byte)));
}

function buildPlanWorkbook(rows: string): Uint8Array {
  return buildWorkbook({ rows, sharedStrings: ['<t>Paint</t>'] });
}

test.each<[string, fc.Arbitrary<string | Uint8Array>]>([
  ['kitchen.csv', mutateText(readImportFixture('kitchen.csv'))],
  [
    'dates.csv',
    mutateText(
      'ID,Task,Start,End,Parent,Depends on\n1,P,,,,\n2,A,13/3/2027,16/3/2027,1,\n3,B,15/3/2027,19/3/2027,,2SS+1d',
    ),
  ],
  ['kitchen.xml', mutateText(readImportFixture('kitchen.xml'))],
  ['kitchen.gan', mutateText(readImportFixture('kitchen.gan'))],
  ['outline.txt', mutateText('1. Design\n\t- Measure up\n\t\t- [x] Sketch\n2. Build\n')],
  ['cells.xlsx', mutateText(SHEET_ROWS).map(buildPlanWorkbook)],
  ['archive.xlsx', mutateBytes(buildPlanWorkbook(SHEET_ROWS))],
])(
  'a mutated %s is refused or gives a project that saves and loads',
  async (name, contentArbitrary) => {
    const property = fc.asyncProperty(contentArbitrary, async (content) => {
      const result = await runImport(createFileSource(name, content));
      if (result.kind !== 'tasks') return;

      const savedText = serializeProjectFile(createProjectDocument(result.project, 0));

      expect(parseProjectFile(savedText)).toMatchObject({ ok: true });
    });

    await fc.assert(property, RUN_PARAMETERS);
  },
);
