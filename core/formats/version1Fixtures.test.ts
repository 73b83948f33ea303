import { parseIsoDate } from '@/core/calendar/epochDay';
import { readVersion1Fixture, unwrapRead } from '@/test/support/storageFixtures';
import type { ProjectDocument, Task } from '@/types/project.types';

import { parseProjectArchive } from './backupFile';
import {
  decodeProjectFile,
  decodeProjectHeader,
  parseProjectFile,
  serializeProjectFile,
} from './projectFile';
import { decodeSettingsFile } from './settingsFile';

const PROJECT_ID = '6f1c2a9e-4b7d-4e0a-9c35-1d8e5f7a2b40';

const DESIGN_TASK: Task = {
  id: 'design',
  parentId: null,
  name: 'Design',
  type: 'task',
  start: parseIsoDate('2027-03-01'),
  durationDays: 1,
  percentDone: 0,
  priority: 3,
  color: '#3B82F6',
  fontFamily: 'sans',
  fontSize: 12,
  lineType: 'solid',
  shadow: false,
  notes: '',
  customText: '',
  customInt: null,
  customFloat: null,
  deadline: null,
  baselineStart: null,
  baselineEnd: null,
};

const EXPECTED_DOCUMENT: ProjectDocument = {
  project: {
    id: PROJECT_ID,
    title: 'Café fit-out [v2] / ก่อสร้าง',
    startDate: parseIsoDate('2027-03-01'),
    workingWeekdays: [1, 2, 3, 4, 5],
    extraWorkingDates: [parseIsoDate('2027-03-06')],
    holidays: [
      {
        id: 'holiday-1',
        startDate: parseIsoDate('2027-03-03'),
        endDate: parseIsoDate('2027-03-03'),
        label: 'Site closed',
      },
      {
        id: 'holiday-2',
        startDate: parseIsoDate('2027-03-26'),
        endDate: parseIsoDate('2027-03-29'),
        label: 'Easter',
      },
    ],
    dateFormat: 'dd/MM/yyyy',
    showWeekNumbers: false,
    leftLabelField: 'start',
    rightLabelField: 'customText',
    visibleColumns: [
      'name',
      'wbs',
      'start',
      'end',
      'duration',
      'percentDone',
      'priority',
      'resources',
      'customText',
      'customInt',
      'customFloat',
      'slack',
      'variance',
      'deadline',
    ],
    tasks: [
      DESIGN_TASK,
      {
        ...DESIGN_TASK,
        id: 'survey',
        parentId: 'design',
        name: 'Survey',
        durationDays: 2,
        percentDone: 100,
        priority: 1,
        color: '#1D9E75',
        fontFamily: 'mono',
        fontSize: 9,
        lineType: 'dotted',
      },
      {
        id: 'drawings',
        parentId: 'design',
        name: 'Drawings 図面 📐',
        type: 'task',
        start: parseIsoDate('2027-03-04'),
        durationDays: 3,
        percentDone: 40,
        priority: 5,
        color: '#9333EA',
        fontFamily: 'serif',
        fontSize: 24,
        lineType: 'dashed',
        shadow: true,
        notes: 'Scale 1:50\n"Final" set',
        customText: '=SUM(A1)',
        customInt: -7,
        customFloat: 1250.75,
        deadline: parseIsoDate('2027-03-09'),
        baselineStart: parseIsoDate('2027-03-02'),
        baselineEnd: parseIsoDate('2027-03-05'),
      },
      {
        ...DESIGN_TASK,
        id: 'approval',
        name: 'Approval',
        type: 'milestone',
        start: parseIsoDate('2027-03-10'),
        durationDays: 0,
      },
    ],
    links: [
      { id: 'link-1', fromTaskId: 'survey', toTaskId: 'drawings', lagDays: -1 },
      { id: 'link-2', fromTaskId: 'design', toTaskId: 'approval', lagDays: 2 },
    ],
    resources: [{ id: 'ana', name: 'Ana', color: '#DB6B2C' }],
    assignments: [{ taskId: 'drawings', resourceId: 'ana' }],
    annotations: [
      {
        id: 'callout-1',
        taskId: 'drawings',
        kind: 'callout',
        text: 'Needs the landlord’s consent',
        x: 1.5,
        y: -1,
        width: 160,
        height: 56,
        fill: '#FEF3C7',
        border: '#CA8A04',
        fontFamily: 'serif',
        fontSize: 14,
        shadow: true,
      },
      {
        id: 'balloon-1',
        taskId: null,
        kind: 'balloon',
        text: 'Phase 1',
        x: 12,
        y: 2.25,
        width: 96,
        height: 48,
        fill: '#FFFFFF',
        border: '#19235E',
        fontFamily: 'sans',
        fontSize: 12,
        shadow: false,
      },
    ],
  },
  viewState: {
    dayWidth: 40.5,
    collapsedTaskIds: new Set(['design']),
    showCriticalPath: true,
    showBaseline: false,
  },
  thumbnail: JSON.parse(readVersion1Fixture('project')).thumbnail,
  createdAt: Date.parse('2027-02-01T08:30:00.000Z'),
  updatedAt: Date.parse('2027-02-20T17:45:12.345Z'),
  deletedAt: Date.parse('2027-02-25T10:00:00.000Z'),
};

test('opens every field of the version 1 project file', () => {
  expect(unwrapRead(parseProjectFile(readVersion1Fixture('project')))).toEqual(EXPECTED_DOCUMENT);
});

test('reads the card summary of the version 1 project file', () => {
  const header = unwrapRead(decodeProjectHeader(JSON.parse(readVersion1Fixture('project'))));

  expect(header.summary).toEqual({
    span: { start: parseIsoDate('2027-03-01'), end: parseIsoDate('2027-03-10') },
    percentDone: 64,
    taskCount: 4,
    dueCounts: [
      { date: parseIsoDate('2027-03-06'), taskCount: 1 },
      { date: parseIsoDate('2027-03-10'), taskCount: 1 },
    ],
  });
});

test('writes exactly the fields of the version 1 project file', () => {
  const json = JSON.parse(serializeProjectFile(EXPECTED_DOCUMENT));

  expect(json).toEqual(JSON.parse(readVersion1Fixture('project')));
});

test('opens every project of the version 1 backup', () => {
  const archivedProjects = unwrapRead(parseProjectArchive(readVersion1Fixture('backup')));

  const documents = archivedProjects.map((json) => unwrapRead(decodeProjectFile(json)));

  expect(documents).toMatchObject([
    { ...EXPECTED_DOCUMENT, deletedAt: null },
    { project: { title: 'Weekend market', workingWeekdays: [0, 6], tasks: [] } },
  ]);
});

test('opens every field of the version 1 settings file', () => {
  expect(unwrapRead(decodeSettingsFile(JSON.parse(readVersion1Fixture('settings'))))).toEqual({
    language: 'zh-Hant',
    theme: 'dark',
    defaultDateFormat: 'yyyy-MM-dd',
    librarySortKey: 'name',
    lastOpenedProjectId: PROJECT_ID,
    hasSeenEditorHint: true,
  });
});
