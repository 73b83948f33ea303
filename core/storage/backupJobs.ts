import { parseProjectArchive, serializeBackupFile } from '@/core/formats/backupFile';
import { decodeTextInChunks } from '@/core/formats/import/encodings';
import { decodeProjectFile, serializeProjectFile } from '@/core/formats/projectFile';
import { scaleProgress, type Job } from '@/core/job';
import { LIMITS } from '@/core/limits';
import type { ImportedProject, ReadResult } from '@/types/library.types';
import type { ProjectDocument } from '@/types/project.types';

/** The fraction of the progress of a restore at which decoding the file ends. */
const DECODING_END = 0.2;

type BackupResult =
  | { readonly status: 'created'; readonly bytes: Uint8Array; readonly unreadableCount: number }
  | { readonly status: 'empty' }
  /** Over the import limit, so it could not be restored. */
  | { readonly status: 'tooLarge' };

export interface RestoreResult {
  readonly importedProjects: readonly ImportedProject[];
  readonly unreadableCount: number;
}

/** Creates the backup file of every readable project that is not in Recently deleted. */
export function* createBackupJob(
  projectIds: readonly string[],
  readDocument: (projectId: string) => ReadResult<ProjectDocument>,
): Job<BackupResult> {
  const projectFileTexts: string[] = [];
  let characterCount = 0;
  let unreadableCount = 0;
  for (const [index, projectId] of projectIds.entries()) {
    yield index / projectIds.length;
    const document = readDocument(projectId);
    if (!document.ok) {
      unreadableCount++;
    } else if (document.value.deletedAt === null) {
      const text = serializeProjectFile(document.value);
      projectFileTexts.push(text);
      characterCount += text.length;
    }
    // A character takes at least one byte, so this bounds memory without encoding each text.
    if (characterCount > LIMITS.maxImportBytes) return { status: 'tooLarge' };
  }
  if (projectFileTexts.length === 0) return { status: 'empty' };
  const bytes = new TextEncoder().encode(serializeBackupFile(projectFileTexts));
  if (bytes.length > LIMITS.maxImportBytes) return { status: 'tooLarge' };
  return { status: 'created', bytes, unreadableCount };
}

/** `archivedProjects` is the result of `parseProjectArchive`. */
export function* createRestoreJob(
  archivedProjects: readonly unknown[],
  importDocument: (document: ProjectDocument) => ImportedProject,
): Job<RestoreResult> {
  const importedProjects: ImportedProject[] = [];
  for (const [index, json] of archivedProjects.entries()) {
    yield index / archivedProjects.length;
    const document = decodeProjectFile(json);
    yield (index + 0.5) / archivedProjects.length;
    if (document.ok) importedProjects.push(importDocument(document.value));
  }
  return { importedProjects, unreadableCount: archivedProjects.length - importedProjects.length };
}

/** Restores the backup or the project file in `content`, which is its bytes or its decoded text. */
export function* createFileRestoreJob(
  content: Uint8Array | string,
  importDocument: (document: ProjectDocument) => ImportedProject,
): Job<ReadResult<RestoreResult>> {
  const text =
    typeof content === 'string'
      ? content
      : yield* scaleProgress(decodeTextInChunks(content), 0, DECODING_END);
  const archive = parseProjectArchive(text);
  if (!archive.ok) return archive;
  const job = createRestoreJob(archive.value, importDocument);
  return { ok: true, value: yield* scaleProgress(job, DECODING_END, 1) };
}
