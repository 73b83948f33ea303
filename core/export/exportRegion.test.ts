import { getContentHeight } from '@/core/chart/contentBounds';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { buildScene } from '@/test/support/chartScene';
import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';

import { getExportedRows } from './exportRegion';

const SCENE = buildScene(
  buildProject({ tasks: [{ id: 'A' }, { id: 'B' }], annotations: [buildAnnotation({ y: 4 })] }),
);
const DATES = { start: SCENE.originDay, end: SCENE.originDay + 20 };

test('a visible range that ends at the last task includes the annotations below it', () => {
  const rows = getExportedRows(SCENE, { dates: DATES, firstRowIndex: 0, lastRowIndex: 1 });

  expect(rows.height).toBeGreaterThanOrEqual(getContentHeight(SCENE));
});

test('a visible range that ends above the last task includes only its own rows', () => {
  const rows = getExportedRows(SCENE, { dates: DATES, firstRowIndex: 0, lastRowIndex: 0 });

  expect(rows).toEqual({ y: 0, height: ROW_HEIGHT });
});
