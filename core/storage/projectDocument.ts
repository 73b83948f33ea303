import { renderThumbnail } from '@/core/chart/thumbnail';
import { DEFAULT_STORED_VIEW_STATE } from '@/core/defaults';
import { LIMITS } from '@/core/limits';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { truncateText } from '@/core/text';
import type { CopyTitleFormatter, ProjectHeader } from '@/types/library.types';
import type { Project, ProjectDocument, StoredViewState, Timestamp } from '@/types/project.types';

import { summarizeSchedule } from './projectSummary';

export function createProjectDocument(
  project: Project,
  now: Timestamp,
  viewState: StoredViewState = DEFAULT_STORED_VIEW_STATE,
): ProjectDocument {
  const thumbnail = renderThumbnail(computeSchedule(project));
  return { project, viewState, thumbnail, createdAt: now, updatedAt: now, deletedAt: null };
}

export function getProjectHeader(document: ProjectDocument): ProjectHeader {
  const { project, thumbnail, updatedAt, deletedAt } = document;
  const { id, title, dateFormat } = project;
  const summary = summarizeSchedule(computeSchedule(project));
  return { id, title, dateFormat, thumbnail, updatedAt, deletedAt, summary };
}

/** Shortens the original title where the formatted one would exceed the length limit. */
export function copyProjectDocument(
  document: ProjectDocument,
  { id, now, formatTitle }: { id: string; now: Timestamp; formatTitle: CopyTitleFormatter },
): ProjectDocument {
  const maxOriginalLength = LIMITS.maxTitleLength - formatTitle('').length;
  const title = formatTitle(truncateText(document.project.title, maxOriginalLength).trimEnd());
  const project = { ...document.project, id, title: truncateText(title, LIMITS.maxTitleLength) };
  return { ...document, project, createdAt: now, updatedAt: now, deletedAt: null };
}
