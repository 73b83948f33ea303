import { strToU8, zipSync } from 'fflate';

interface WorkbookSpec {
  /** The `row` elements of the first tab. Styles: 1 date, 2 percent, 3 indented, 4 custom date. */
  readonly rows: string;
  /** The content of each `si` element. */
  readonly sharedStrings?: readonly string[];
  readonly properties?: string;
  /** The content of the first tab's `sheetPr` element. */
  readonly sheetProperties?: string;
}

/** Returns a workbook whose first tab is stored as `sheet2.xml`, before a second tab. */
export function buildWorkbook({
  rows,
  sharedStrings = [],
  properties = '',
  sheetProperties = '',
}: WorkbookSpec): Uint8Array {
  const parts = {
    'xl/workbook.xml': `<workbook><workbookPr ${properties}/><sheets>
      <sheet name="Plan" r:id="plan"/><sheet name="Budget" r:id="budget"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="budget" Type="types/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="plan" Type="types/worksheet" Target="/xl/worksheets/sheet2.xml"/>
      <Relationship Id="styles" Type="types/styles" Target="styles.xml"/>
      <Relationship Id="strings" Type="types/sharedStrings" Target="sharedStrings.xml"/>
      </Relationships>`,
    'xl/styles.xml': `<styleSheet>
      <numFmts><numFmt numFmtId="164" formatCode="[$-407]d\\ mmm"/></numFmts>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="9"/>
      <xf numFmtId="0"><alignment indent="1"/></xf><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst>${sharedStrings.map((item) => `<si>${item}</si>`).join('')}</sst>`,
    'xl/worksheets/sheet1.xml': '<worksheet><sheetData/></worksheet>',
    'xl/worksheets/sheet2.xml': `<worksheet><sheetPr>${sheetProperties}</sheetPr>
      <sheetData>${rows}</sheetData></worksheet>`,
  };
  const entries = Object.entries(parts).map(([partPath, xml]) => [partPath, strToU8(xml)] as const);
  return zipSync(Object.fromEntries(entries), { level: 1, mtime: new Date(2027, 2, 1) });
}

export function renderTextCells(...texts: readonly string[]): string {
  return texts.map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`).join('');
}
