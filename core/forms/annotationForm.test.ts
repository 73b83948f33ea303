import { measureAnnotation } from '@/core/chart/annotationLayout';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { EMPTY_FILTER } from '@/core/outline/filter';
import { buildVisibleRows } from '@/core/outline/visibleRows';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';
import { ANNOTATION_KINDS, type Annotation } from '@/types/project.types';

import {
  changeAnchor,
  createAnnotation,
  finalizeAnnotation,
  truncateAnnotation,
} from './annotationForm';

function createFitted(patch: Partial<Annotation>) {
  const original = createAnnotation('note', { taskId: null, x: 0, y: 0 });
  return finalizeAnnotation(original, { ...original, ...patch });
}

describe('finalizeAnnotation', () => {
  test.each(ANNOTATION_KINDS)('narrows a new %s to one line of text', (kind) => {
    const annotation = createFitted({ kind, text: 'Call the plumber' });

    expect(measureAnnotation(annotation).lines).toEqual(['Call the plumber']);
    expect(annotation.width).toBeLessThan(160);
  });

  test.each(ANNOTATION_KINDS)('makes a new %s high enough for long text', (kind) => {
    const annotation = createFitted({ kind, text: 'Cabinets arrive. '.repeat(25), fontSize: 24 });

    expect(annotation.height).toBe(measureAnnotation(annotation).boxSize.height);
  });

  test('fits an annotation again when its text changes', () => {
    const original = createFitted({ text: 'Call' });

    const edited = finalizeAnnotation(original, { ...original, text: 'Call the plumber' });

    expect(edited.width).toBeGreaterThan(original.width);
  });

  test('keeps a high annotation clear of the anchor below it', () => {
    const { y, height } = createFitted({
      taskId: 'A',
      y: -1.5,
      text: 'Cabinets arrive. '.repeat(10),
    });

    expect(y * ROW_HEIGHT + height).toBeLessThan(0);
  });

  test('keeps a size that was set on the chart', () => {
    const original = { ...createFitted({ text: 'Call' }), width: 300, height: 90 };

    const edited = finalizeAnnotation(original, { ...original, text: 'Call the plumber' });

    expect(edited).toMatchObject({ width: 300, height: 90 });
  });

  test('leaves an unchanged annotation equal', () => {
    const original = createFitted({ text: 'Call the plumber' });

    expect(finalizeAnnotation(original, original)).toEqual(original);
  });
});

describe('changeAnchor', () => {
  const schedule = computeSchedule(
    buildProject({ tasks: [{ id: 'A' }, { id: 'B', start: '2027-03-08' }] }),
  );
  const rows = buildVisibleRows(schedule, {
    collapsedTaskIds: new Set(),
    filter: EMPTY_FILTER,
    sortKey: 'outline',
    today: 0,
    language: 'en',
  });
  const placement = { taskId: 'B', x: 20, y: 0.5 };

  test('keeps the chart position of a detached annotation', () => {
    expect(changeAnchor({ schedule, rows }, placement, null)).toEqual({
      taskId: null,
      x: 27,
      y: 1.5,
    });
  });

  test('moves the annotation next to a new anchor', () => {
    expect(changeAnchor({ schedule, rows }, placement, 'A')).toEqual({ taskId: 'A', x: 1, y: 1.2 });
  });

  test('keeps the offset if the same anchor is chosen', () => {
    expect(changeAnchor({ schedule, rows }, placement, 'B')).toEqual(placement);
  });
});

test.each([
  ['keeps a text of maxLineCount lines', 'a\nb\nc', 'a\nb\nc'],
  ['ends a longer text with an ellipsis', 'a\nb\nc\nd', 'a\nb\n…'],
])('truncateAnnotation %s', (_title, text, expectedText) => {
  expect(truncateAnnotation(buildAnnotation({ text }), 3).text).toBe(expectedText);
});
