import type { ImportWarning, LinkType, UnsupportedFeature } from '@/types/import.types';

import { assertWithinLimit } from '../importError';
import {
  createRowWarning,
  findParentsByLevel,
  type ImportLink,
  type ImportPlan,
  type ImportRow,
} from '../importPlan';

/** A link as one task states it. `isIncoming` is true if the other task is the predecessor. */
export interface XmlLink {
  readonly otherTaskId: string;
  readonly isIncoming: boolean;
  readonly type: LinkType;
  readonly lagDays: number;
}

export interface XmlTask {
  readonly id: string;
  readonly level: number;
  readonly row: Omit<ImportRow, 'resourceNames'>;
  readonly links: readonly XmlLink[];
}

/** What the XML formats have in common: records that refer to each other by the file's ids. */
interface XmlPlan extends Pick<ImportPlan, 'title' | 'calendar'> {
  readonly tasks: readonly XmlTask[];
  readonly resourceNameById: ReadonlyMap<string, string>;
  readonly assignments: readonly { readonly taskId: string; readonly resourceId: string }[];
  readonly unsupportedFeatures: Iterable<UnsupportedFeature>;
}

/** Replaces the file's ids by row indices and resource names. */
export function resolveXmlPlan(plan: XmlPlan): ImportPlan {
  const { title, calendar, tasks, resourceNameById } = plan;
  const rowIndexById = new Map(tasks.map((task, rowIndex) => [task.id, rowIndex]));
  const rows = tasks.map((task) => ({ ...task.row, resourceNames: new Array<string>() }));
  for (const { taskId, resourceId } of plan.assignments) {
    const rowIndex = rowIndexById.get(taskId);
    const resourceName = resourceNameById.get(resourceId);
    if (rowIndex !== undefined && resourceName) rows[rowIndex].resourceNames.push(resourceName);
  }

  const warnings = [...plan.unsupportedFeatures].map((feature): ImportWarning => ({
    kind: 'unsupportedFeature',
    feature,
  }));
  const links: ImportLink[] = [];
  tasks.forEach((task, rowIndex) => {
    for (const { otherTaskId, isIncoming, type, lagDays } of task.links) {
      const otherIndex = rowIndexById.get(otherTaskId);
      if (otherIndex === undefined) {
        warnings.push(
          createRowWarning(rows[rowIndex], {
            kind: 'unknownPredecessor',
            predecessor: otherTaskId,
          }),
        );
      } else {
        const [fromIndex, toIndex] = isIncoming ? [otherIndex, rowIndex] : [rowIndex, otherIndex];
        links.push({ fromIndex, toIndex, type, lagDays });
      }
    }
  });
  assertWithinLimit('linkCount', links.length);

  const parentIndices = findParentsByLevel(tasks.map((task) => task.level));
  const resourceNames = [...resourceNameById.values()].filter((name) => name !== '');
  return { title, calendar, rows, parentIndices, links, warnings, resourceNames };
}
