import { MAX_DAY_WIDTH, MIN_DAY_WIDTH } from '@/core/chart/timeScale';
import { copyTask } from '@/core/copyTask';
import { clamp } from '@/core/math';
import { findProjectViolation } from '@/core/schedule/invariants';
import type { ProjectHeader, ReadResult } from '@/types/library.types';
import type { ProjectDocument } from '@/types/project.types';

import {
  PROJECT_SIGNATURE,
  type ProjectFile,
  projectFileSchema,
  projectHeaderSchema,
} from './projectFileSchema';
import { parseJson, validateVersionedJson } from './versionedJson';

export { serializeProjectFile } from './projectFileEncoder';

function convertToDocument(file: ProjectFile): ProjectDocument {
  return {
    project: {
      id: file.id,
      title: file.title,
      startDate: file.startDate,
      workingWeekdays: file.workingWeekdays,
      holidays: file.holidays,
      extraWorkingDates: file.extraWorkingDates,
      dateFormat: file.dateFormat,
      showWeekNumbers: file.showWeekNumbers,
      leftLabelField: file.leftLabelField,
      rightLabelField: file.rightLabelField,
      visibleColumns: file.visibleColumns,
      // The copy leaves out `collapsed`, which belongs to the view state.
      tasks: file.tasks.map((task) => copyTask(task)),
      links: file.links,
      resources: file.resources,
      assignments: file.assignments,
      annotations: file.annotations,
    },
    viewState: {
      dayWidth: clamp(file.dayWidth, MIN_DAY_WIDTH, MAX_DAY_WIDTH),
      collapsedTaskIds: new Set(file.tasks.filter((task) => task.collapsed).map((task) => task.id)),
      showCriticalPath: file.showCriticalPath,
      showBaseline: file.showBaseline,
    },
    thumbnail: file.thumbnail,
    createdAt: file.createdAt,
    updatedAt: file.updatedAt,
    deletedAt: file.deletedAt,
  };
}

export function decodeProjectHeader(json: unknown): ReadResult<ProjectHeader> {
  return validateVersionedJson(json, PROJECT_SIGNATURE, projectHeaderSchema);
}

export function decodeProjectFile(json: unknown): ReadResult<ProjectDocument> {
  const file = validateVersionedJson(json, PROJECT_SIGNATURE, projectFileSchema);
  if (!file.ok) return file;
  const document = convertToDocument(file.value);
  if (findProjectViolation(document.project)) return { ok: false, cause: 'invalidStructure' };
  return { ok: true, value: document };
}

export function parseProjectFile(text: string): ReadResult<ProjectDocument> {
  const json = parseJson(text);
  return json.ok ? decodeProjectFile(json.value) : json;
}
