import { createProject } from '@/core/defaults';
import { applyChanges, rejectEdit } from '@/core/edits/editResult';
import { findSettingsError } from '@/core/edits/validation';
import { applyTemplate, type TextLookup } from '@/core/templates/applyTemplate';
import type { EditResult } from '@/types/edit.types';
import type { DateFormat, EpochDay, IdGenerator, TemplateId } from '@/types/project.types';

export interface NewProjectForm {
  readonly title: string;
  readonly startDate: EpochDay;
  /** Null for a blank project. */
  readonly templateId: TemplateId | null;
}

interface NewProjectOptions {
  readonly dateFormat: DateFormat;
  readonly getText: TextLookup;
  readonly createId: IdGenerator;
}

export function buildNewProject(
  { title, startDate, templateId }: NewProjectForm,
  { dateFormat, getText, createId }: NewProjectOptions,
): EditResult {
  const project = createProject({ id: createId(), title: title.trim(), startDate, dateFormat });
  const error = findSettingsError(project);
  if (error) return rejectEdit(error);
  return templateId === null
    ? applyChanges(project, {})
    : applyTemplate(project, { templateId, getText, createId });
}
