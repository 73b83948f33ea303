import { formatIsoDate } from '@/core/calendar/epochDay';
import type { EpochDay } from '@/types/project.types';

/** Leaves space for the date and the extension within the file system's 255 bytes. */
const MAX_TITLE_BYTES = 200;
/** Reserved in file names or in Android's file URIs; controls; unpaired surrogates. */
const UNSAFE_CHARACTER_PATTERN = /[[\]|/\\:*?"<>^\p{Cc}\p{Cs}]/gu;
/** A leading dot hides a file. */
const LEADING_DOTS_PATTERN = /^[. ]+/;

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = Array.from(text);
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Returns a name such as `Office move 2027-03-01.pdf` that is valid on every platform. */
export function createExportFileName(title: string, today: EpochDay, extension: string): string {
  const safeTitle = title
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(LEADING_DOTS_PATTERN, '');
  const shortTitle = truncateToByteCount(safeTitle, MAX_TITLE_BYTES).trimEnd();
  return `${shortTitle} ${formatIsoDate(today)}.${extension}`.trimStart();
}
