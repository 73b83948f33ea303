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
import { unpackArchive } from './zipArchive';

const PART_PATH_PATTERN = /^xl\/(?:_rels\/|worksheets\/)?[^/]+\.(?:xml|rels)$/;
const ELEMENT_NAMES = listElementNames('workbookPr sheets sheet Relationship');
/** The fraction of the progress of a part that decoding its text takes. */
const DECODING_FRACTION = 0.1;

interface WorkbookPart {
  readonly id: string;
  readonly type: string;
  readonly path: string;
}

function parsePart(text: string | null): Job<XmlElement> {
  return parseXml(text ?? '', { elementNames: ELEMENT_NAMES });
}

function parseWorkbookPart(text: string | null): Job<XmlElement> {
  if (text === null) throw new ImportError({ reason: 'unsupportedFile' });
  return parsePart(text);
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

  /** `read` receives null if there is no entry at `path`. */
  function* readXml<Result>(path: string, read: (xml: string | null) => Job<Result>): Job<Result> {
    const xml = yield* scaleProgress(readEntry(path), 0, DECODING_FRACTION);
    return yield* scaleProgress(read(xml), DECODING_FRACTION, 1);
  }

  const workbook = yield* scaleProgress(readXml('xl/workbook.xml', parseWorkbookPart), 0.2, 0.21);
  const relationships = yield* scaleProgress(
    readXml('xl/_rels/workbook.xml.rels', parsePart),
    0.21,
    0.22,
  );
  const parts = relationships.children.map(readPart);
  const worksheets = listWorksheets(workbook, parts);
  if (worksheets.length === 0) throw new ImportError({ reason: 'nothingToImport' });

  // No entry has the empty path.
  const findPartPath = (type: string): string =>
    parts.find((part) => part.type === type)?.path ?? '';
  const styles = yield* scaleProgress(readXml(findPartPath('styles'), readCellStyles), 0.22, 0.25);
  const sharedStrings = yield* scaleProgress(
    readXml(findPartPath('sharedStrings'), readSharedStrings),
    0.25,
    0.4,
  );
  const is1904 = findElements(workbook, 'workbookPr').some((element) =>
    ['1', 'true'].includes(getAttribute(element, 'date1904')),
  );
  const context = { sharedStrings, styles, dateSystem: is1904 ? 1904 : 1900 } as const;
  const rows = yield* scaleProgress(
    readXml(worksheets[0].path, (xml) => readWorksheet(xml ?? '', context)),
    0.4,
    1,
  );
  return { rows, hasOtherSheets: worksheets.length > 1 };
}
