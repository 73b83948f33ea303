import { LIGHT_COLORS } from '@/constants/theme';
import { buildScene, type SceneOptions } from '@/test/support/chartScene';
import { generatePlan } from '@/test/support/generatePlan';
import { buildProject, type ProjectSpec } from '@/test/support/projectBuilders';

import { getBarRect } from './barGeometry';
import { computeChartLayout } from './chartLayout';
import { CLIP_MARGIN } from './metrics';

const WINDOW = { x: 0, y: 0, width: 400, height: 220 };
const BLUE = '#3B82F6';

function layOutChart(spec: ProjectSpec, options: SceneOptions = {}, window = WINDOW) {
  return computeChartLayout(buildScene(buildProject(spec), options), window);
}

describe('bars', () => {
  test('span the weekend inside a task', () => {
    const { rows } = layOutChart({ tasks: [{ id: 'A', start: '2027-03-05', durationDays: 3 }] });

    expect(rows[0].bar).toEqual({ x: 40, y: 10, width: 50, height: 24 });
  });

  test('center a milestone on its day', () => {
    const { rows } = layOutChart({ tasks: [{ id: 'M', durationDays: 0 }] }, { dayWidth: 32 });

    expect(rows[0].bar).toEqual({ x: 6, y: 12, width: 20, height: 20 });
  });

  test('are relative to the window', () => {
    const window = { x: -100, y: 44, width: 400, height: 44 };

    const { rows } = layOutChart({ tasks: [{ id: 'A' }, { id: 'B' }, { id: 'C' }] }, {}, window);

    expect(rows).toMatchObject([{ rowIndex: 1, bar: { x: 100, y: 10 } }]);
  });

  test('fill the finished part in the task color', () => {
    const { paths } = layOutChart({ tasks: [{ id: 'A', durationDays: 5, percentDone: 40 }] });

    expect(paths.find(({ fill }) => fill === BLUE)?.d).toMatch(/H20V34Z$/);
  });

  test('of one style share their paths', () => {
    const { paths } = layOutChart({ tasks: [{ id: 'A' }, { id: 'B' }, { id: 'C' }] });

    expect(paths).toMatchObject([{ fill: '#bcd5fc' }, { stroke: BLUE }]);
  });

  test.each([
    ['solid', undefined],
    ['dashed', '5 3'],
    ['dotted', '0.1 4'],
  ] as const)('have a %s outline', (lineType, strokeDasharray) => {
    const { paths } = layOutChart({ tasks: [{ id: 'A', lineType }] });

    expect(paths.at(-1)).toMatchObject({ fill: 'none', strokeDasharray });
  });

  test('have their shadow painted first', () => {
    const { paths } = layOutChart({ tasks: [{ id: 'A' }, { id: 'B', shadow: true }] });

    expect(paths[0]).toMatchObject({ fill: '#000000', fillOpacity: 0.26 });
  });

  test.each([
    [true, LIGHT_COLORS.statusError],
    [false, BLUE],
  ])(
    'that are critical, with showCriticalPath %s, are outlined in %s',
    (showCriticalPath, stroke) => {
      const { paths } = layOutChart({ tasks: [{ id: 'A' }] }, { showCriticalPath });

      expect(paths.at(-1)).toMatchObject({ stroke });
    },
  );

  test('are cut near the window', () => {
    const window = { ...WINDOW, x: 50_000 };

    const { paths } = layOutChart({ tasks: [{ id: 'A', durationDays: 10_000 }] }, {}, window);

    const coordinates = paths.flatMap(({ d }) => d.match(/[\d.]+/g) ?? []).map(Number);
    expect(Math.max(...coordinates)).toBe(WINDOW.width + CLIP_MARGIN);
  });

  test('of a filter heading are dimmed', () => {
    const tasks = [{ id: 'Group', children: [{ id: 'Match' }] }];

    const { paths } = layOutChart({ tasks }, { filter: { nameQuery: 'match' } });

    expect(paths[0].fill).toBe('#e5e6ef');
  });

  test('are laid out only for the rows in the window', () => {
    const scene = buildScene(generatePlan({ taskCount: 10_000 }));
    const window = { x: getBarRect(scene, 5000).x, y: 5000 * 44, width: 400, height: 3 * 44 };

    const { rows } = computeChartLayout(scene, window);

    expect(rows.map(({ rowIndex }) => rowIndex)).toEqual([5000, 5001, 5002]);
  });

  test('are absent below the last row', () => {
    const layout = layOutChart({ tasks: [{ id: 'A' }] }, {}, { ...WINDOW, y: 440 });

    expect(layout).toEqual({ rows: [], paths: [], texts: [] });
  });
});

describe('markers', () => {
  test.each([true, false])('follow showBaseline %s', (showBaseline) => {
    const tasks = [{ id: 'A', baselineStart: '2027-03-01', baselineEnd: '2027-03-02' }];

    const { paths } = layOutChart({ tasks }, { showBaseline });

    expect(paths.some(({ fill }) => fill === LIGHT_COLORS.foregroundDisabled)).toBe(showBaseline);
  });

  test.each([
    ['2027-03-03', LIGHT_COLORS.foregroundSubtle],
    ['2027-03-02', LIGHT_COLORS.statusError],
  ])('color a deadline of %s on a task that ends on 3 March %s', (deadline, fill) => {
    const { paths } = layOutChart({ tasks: [{ id: 'A', durationDays: 3, deadline }] });

    expect(paths.at(-1)).toMatchObject({ fill });
  });
});

describe('labels', () => {
  test('show the chosen field on each side', () => {
    const { texts } = layOutChart({
      leftLabelField: 'name',
      rightLabelField: 'duration',
      tasks: [{ id: 'Paint', start: '2027-03-15', durationDays: 3 }],
    });

    expect(texts).toMatchObject([
      { text: 'Paint', alignment: 'right' },
      { text: '3 days', alignment: 'left', x: 178 },
    ]);
  });

  test('use the font of their task', () => {
    const { texts } = layOutChart({
      tasks: [{ id: 'A', resourceNames: ['Ana'], fontFamily: 'serif', fontSize: 24 }],
    });

    expect(texts).toMatchObject([{ fontFamily: 'serif', fontSize: 24, y: 6, height: 32 }]);
  });

  test('fall back to the progress of a group and the date of a milestone', () => {
    const children = [
      { id: 'A', percentDone: 50 },
      { id: 'M', durationDays: 0 },
    ];

    const { texts } = layOutChart({ tasks: [{ id: 'Group', children }] });

    expect(texts.map(({ text }) => text)).toEqual(['50%', '1 Mar']);
  });

  test.each([{ fontFamily: 'mono' }, { fontSize: 20 }] as const)(
    'fall back to the name of a task with %j, so that the font is visible',
    (font) => {
      const { texts } = layOutChart({ tasks: [{ id: 'A', ...font }] });

      expect(texts).toMatchObject([{ text: 'A', ...font }]);
    },
  );

  test('keep glyphs of size 24 inside their row above an arrow', () => {
    const [{ y, height, fontSize }] = layOutChart({
      tasks: [
        { id: 'A', fontSize: 24 },
        { id: 'B', start: '2027-03-29' },
      ],
      links: [['A', 'B']],
    }).texts;

    expect(y + (height - fontSize) / 2).toBeGreaterThanOrEqual(0);
  });

  test('start past the bend of an arrow', () => {
    const { texts } = layOutChart({
      tasks: [
        { id: 'A', resourceNames: ['Ana'] },
        { id: 'B', start: '2027-03-05' },
      ],
      links: [['A', 'B']],
    });

    expect(texts).toMatchObject([{ x: 53, y: 14 }]);
  });

  test('sit above an arrow whose bend is far away', () => {
    const { texts } = layOutChart({
      tasks: [
        { id: 'A', resourceNames: ['Ana'] },
        { id: 'B', start: '2027-03-29' },
      ],
      links: [['A', 'B']],
    });

    expect(texts).toMatchObject([{ x: 18, y: 6, height: 16 }]);
  });

  test('start past a deadline marker', () => {
    const { texts } = layOutChart({
      tasks: [{ id: 'A', resourceNames: ['Ana'], deadline: '2027-03-03' }],
    });

    expect(texts).toMatchObject([{ x: 39 }]);
  });
});
