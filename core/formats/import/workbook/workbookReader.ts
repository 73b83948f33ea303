import { scaleProgress, type Job } from '@/core/job';

import { ImportError } from '../importError';
import type { Table } from '../table/table';
import {
  findElements,
  getAttribute,
  listElementNames,
  parseXml,
  type XmlElement,
} from '../xml/xmlParser';
import { readCellStyles } from './cellStyles';
import { readSharedStrings, readWorksheet } from './worksheet';
import { unpackArchive, type EntryReader } from './zipArchive';

const PART_PATH_PATTERN = /^xl\/(?:_rels\/|worksheets\/)?[^/]+\.(?:xml|rels)$/;
const ELEMENT_NAMES = listElementNames('workbookPr sheets sheet Relationship');

interface WorkbookPart {
  readonly id: string;
  readonly type: string;
  readonly path: string;
}

function parsePart(readEntry: EntryReader, path: string): Job<XmlElement> {
  return parseXml(readEntry(path) ?? '', { elementNames: ELEMENT_NAMES });
}

function readPart(relationship: XmlElement): WorkbookPart {
  const [id, typeUri, target] = ['Id', 'Type', 'Target'].map((name) =>
    getAttribute(relationship, name),
  );
  const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
  return { id, type: typeUri.slice(typeUri.lastIndexOf('/') + 1), path };
}

/** Returns the visible worksheets in tab order. */
function listWorksheets(workbook: XmlElement, parts: readonly WorkbookPart[]): WorkbookPart[] {
  const partById = new Map(parts.map((part) => [part.id, part]));
  return findElements(workbook, 'sheets', 'sheet')
    .filter((sheet) => ['', 'visible'].includes(getAttribute(sheet, 'state')))
    .flatMap((sheet) => partById.get(getAttribute(sheet, 'r:id')) ?? [])
    .filter(({ type }) => type === 'worksheet');
}

/** Reads the first visible sheet of an `.xlsx` file. */
export function* readWorkbook(bytes: Uint8Array): Job<Table> {
  const readEntry = yield* scaleProgress(unpackArchive(bytes, PART_PATH_PATTERN), 0, 0.2);
  if (readEntry('xl/workbook.xml') === null) throw new ImportError({ reason: 'unsupportedFile' });
  const workbook = yield* scaleProgress(parsePart(readEntry, 'xl/workbook.xml'), 0.2, 0.21);
  const relationships = yield* scaleProgress(
    parsePart(readEntry, 'xl/_rels/workbook.xml.rels'),
    0.21,
    0.22,
  );
  const parts = relationships.children.map(readPart);
  const worksheets = listWorksheets(workbook, parts);
  if (worksheets.length === 0) throw new ImportError({ reason: 'nothingToImport' });

  function readPartOfType(type: string): string | null {
    const part = parts.find((candidate) => candidate.type === type);
    return part ? readEntry(part.path) : null;
  }

  const styles = yield* scaleProgress(readCellStyles(readPartOfType('styles')), 0.22, 0.25);
  const sharedStrings = yield* scaleProgress(
    readSharedStrings(readPartOfType('sharedStrings')),
    0.25,
    0.4,
  );
  const is1904 = findElements(workbook, 'workbookPr').some((element) =>
    ['1', 'true'].includes(getAttribute(element, 'date1904')),
  );
  const context = { sharedStrings, styles, dateSystem: is1904 ? 1904 : 1900 } as const;
  const rows = yield* scaleProgress(
    readWorksheet(readEntry(worksheets[0].path) ?? '', context),
    0.4,
    1,
  );
  return { rows, hasOtherSheets: worksheets.length > 1 };
}
