import { mapInBatches, type Job } from '@/core/job';

import { assertWithinLimit } from './importError';
import { findParentsByLevel, type ImportPlan, type ImportRow } from './importPlan';
import { cleanName, measureIndent } from './values/text';

const BULLET_PATTERN = /^\s*(?:(?:[-*+–—·]|\d{1,3}[.)])\s+|(?:o|[a-z][.)])\t|[•◦▪‣●○■・]\s*)/;
const CHECKBOX_PATTERN = /^\[([ xX])\]\s+/;

interface TextLine {
  readonly lineNumber: number;
  readonly text: string;
}

/** Yields the non-blank lines of `text` without splitting all of it first. */
export function* iterateLines(text: string): Generator<TextLine, void, void> {
  let startIndex = 0;
  for (let lineNumber = 1; startIndex < text.length; lineNumber += 1) {
    const newlineIndex = text.indexOf('\n', startIndex);
    const endIndex = newlineIndex === -1 ? text.length : newlineIndex;
    const lineText = text.slice(startIndex, endIndex);
    if (lineText.trim() !== '') yield { lineNumber, text: lineText };
    startIndex = endIndex + 1;
  }
}

export function removeBullet(lineText: string): string {
  return lineText.replace(BULLET_PATTERN, '').trim();
}

function readLine({ lineNumber, text }: TextLine): ImportRow {
  const itemText = removeBullet(text);
  const isChecked = CHECKBOX_PATTERN.exec(itemText)?.[1].toLowerCase() === 'x';
  const name = cleanName(itemText.replace(CHECKBOX_PATTERN, ''));
  return {
    rowNumber: lineNumber,
    name,
    isMilestone: false,
    start: null,
    end: null,
    durationDays: null,
    resourceNames: [],
    fields: isChecked ? { percentDone: 100 } : {},
    error: name === '' ? { reason: 'missingName', field: 'name', value: '' } : null,
  };
}

/** Reads one task per line. A line that is indented further than the one above is its child. */
export function* readOutline(text: string): Job<ImportPlan> {
  const lines: TextLine[] = [];
  for (const line of iterateLines(text)) {
    lines.push(line);
    assertWithinLimit('taskCount', lines.length);
  }
  const rows = yield* mapInBatches(lines, readLine);
  const parentIndices = findParentsByLevel(lines.map((line) => measureIndent(line.text)));
  return { rows, parentIndices, links: [], warnings: [] };
}
