import { z } from 'zod';

import type { ReadResult } from '@/types/library.types';

import { decodeProjectHeader } from './projectFile';
import { type FileSignature, parseJson, validateVersionedJson } from './versionedJson';

const BACKUP_SIGNATURE: FileSignature = { format: 'spanwise-backup', schemaVersion: 1 };

/** Each project is validated separately, so that a damaged one does not block the others. */
const backupSchema = z.object({ projects: z.array(z.unknown()) });

/** Embeds each text from `serializeProjectFile` as it is, without parsing it again. */
export function serializeBackupFile(projectFileTexts: readonly string[]): string {
  const { format, schemaVersion } = BACKUP_SIGNATURE;
  const projects = projectFileTexts.join(',');
  return `{"format":"${format}","schemaVersion":${schemaVersion},"projects":[${projects}]}`;
}

/** Returns the input for `decodeProjectFile` of each project in a backup or a project file. */
export function parseProjectArchive(text: string): ReadResult<readonly unknown[]> {
  const json = parseJson(text);
  if (!json.ok) return json;

  const backup = validateVersionedJson(json.value, BACKUP_SIGNATURE, backupSchema);
  if (backup.ok) return { ok: true, value: backup.value.projects };
  if (backup.cause !== 'unknownFormat') return backup;

  const header = decodeProjectHeader(json.value);
  return header.ok ? { ok: true, value: [json.value] } : header;
}
