import { buildAnnotation, buildProject, unwrapEdit } from '@/test/support/projectBuilders';
import type { Annotation } from '@/types/project.types';

import { addAnnotation, deleteAnnotation, updateAnnotation } from './annotationEdits';

const annotationId = 'first';
const plan = buildProject({
  tasks: [{ id: 'A' }],
  annotations: [buildAnnotation({ id: annotationId, x: 2, y: 1 })],
});

test('adds an anchored annotation', () => {
  const annotation = buildAnnotation({ id: 'second', taskId: 'A' });

  expect(unwrapEdit(addAnnotation(plan, { annotation })).annotations[1]).toEqual(annotation);
});

test('refuses an unknown anchor', () => {
  const annotation = buildAnnotation({ taskId: 'Deleted' });

  expect(addAnnotation(plan, { annotation })).toEqual({ ok: false, error: 'notFound' });
});

test('updates only the given properties', () => {
  const project = unwrapEdit(updateAnnotation(plan, { annotationId, patch: { x: 5 } }));

  expect(project.annotations).toMatchObject([{ x: 5, y: 1 }]);
});

test('returns the same project for an unchanged annotation', () => {
  expect(unwrapEdit(updateAnnotation(plan, { annotationId, patch: { x: 2 } }))).toBe(plan);
});

test.each<[string, Partial<Annotation>]>([
  ['501 characters', { text: 'x'.repeat(501) }],
  ['a position that is not a number', { x: NaN }],
  ['no width', { width: 0 }],
])('refuses %s', (_name, patch) => {
  expect(updateAnnotation(plan, { annotationId, patch })).toEqual({
    ok: false,
    error: 'invalidValue',
  });
});

test('deletes an annotation', () => {
  expect(unwrapEdit(deleteAnnotation(plan, { annotationId })).annotations).toEqual([]);
});
