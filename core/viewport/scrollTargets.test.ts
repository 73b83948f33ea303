import { buildScene } from '@/test/support/chartScene';
import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';
import { ORIGIN_DAY, PHONE_METRICS } from '@/test/support/viewportMetrics';

import {
  computeVisibleRange,
  getBoxRevealPosition,
  getFitPosition,
  getInitialPosition,
  getRevealPosition,
  getUncoveredRowPosition,
  measureContent,
} from './scrollTargets';

const START_POSITION = { leftDay: ORIGIN_DAY, top: 0, dayWidth: 10 };

describe('getInitialPosition', () => {
  const marchTasks = Array.from({ length: 20 }, (_, index) => ({ id: `March ${index}` }));
  const project = buildProject({
    tasks: [...marchTasks, { id: 'June', start: '2027-06-01', durationDays: 20 }],
  });
  const getPosition = (today: number) =>
    getInitialPosition(buildScene(project, { today, dayWidth: 10 }), PHONE_METRICS);

  test('shows today if it lies within the project', () => {
    expect(getPosition(ORIGIN_DAY + 100).leftDay).toBe(ORIGIN_DAY + 90.5);
  });

  test('scrolls down to the first task near today', () => {
    expect(getPosition(ORIGIN_DAY + 100).top).toBe(19 * 44);
  });

  test('leaves space for a left label before the start', () => {
    const scene = buildScene(
      { ...project, leftLabelField: 'start' },
      { today: ORIGIN_DAY - 30, dayWidth: 10 },
    );

    expect(getInitialPosition(scene, PHONE_METRICS).leftDay).toBe(ORIGIN_DAY - 7.2);
  });

  test.each([-30, 2, 400])('shows the start if today is %i days from it', (dayOffset) => {
    expect(getPosition(ORIGIN_DAY + dayOffset)).toMatchObject({
      leftDay: ORIGIN_DAY - 1.6,
      top: 0,
    });
  });
});

describe('getRevealPosition', () => {
  test('does not move for a visible task', () => {
    const task = { rowIndex: 3, start: ORIGIN_DAY + 5 };

    expect(getRevealPosition(START_POSITION, PHONE_METRICS, task)).toEqual(START_POSITION);
  });

  test('lifts a row above the bottom inset', () => {
    const metrics = { ...PHONE_METRICS, bottomInset: 100 };

    const { top } = getRevealPosition(START_POSITION, metrics, { rowIndex: 9, start: ORIGIN_DAY });

    expect(top).toBe(122);
  });

  test('centers a task just past the right edge', () => {
    const task = { rowIndex: 0, start: ORIGIN_DAY + 26 };

    const { leftDay } = getRevealPosition(START_POSITION, PHONE_METRICS, task);

    expect(task.start - leftDay).toBe(12.5);
  });
});

describe('getBoxRevealPosition', () => {
  test.each([
    ['does not move for a visible box', { x: 50, y: 50, width: 100 }, { dayOffset: 0, top: 0 }],
    ['moves only as far as needed', { x: 200, y: 500, width: 100 }, { dayOffset: 5, top: 100 }],
    ['shows the start of a wide box', { x: 200, y: 50, width: 400 }, { dayOffset: 20, top: 0 }],
  ])('%s', (_title, box, { dayOffset, top }) => {
    const position = getBoxRevealPosition(START_POSITION, PHONE_METRICS, { ...box, height: 40 });

    expect(position).toMatchObject({ leftDay: ORIGIN_DAY + dayOffset, top });
  });
});

describe('getUncoveredRowPosition', () => {
  test.each([
    ['does not move for a row above the inset', 7, 0],
    ['moves a covered row above the inset', 9, 58],
    ['does not move for a row below the viewport', 10, 0],
  ])('%s', (_title, rowIndex, expectedTop) => {
    const metrics = { ...PHONE_METRICS, bottomInset: 58 };

    expect(getUncoveredRowPosition(START_POSITION, metrics, rowIndex).top).toBe(expectedTop);
  });
});

test('fitting shows the first and the last day', () => {
  const { contentDates, timelineWidth } = PHONE_METRICS;

  const { dates } = computeVisibleRange(
    getFitPosition(contentDates, timelineWidth),
    PHONE_METRICS,
    1,
  );

  expect(dates.start).toBeLessThan(contentDates.start);
  expect(dates.end).toBeGreaterThan(contentDates.end);
});

test('the visible range includes partly visible rows', () => {
  expect(computeVisibleRange({ ...START_POSITION, top: 50 }, PHONE_METRICS, 100)).toEqual({
    dates: { start: ORIGIN_DAY, end: ORIGIN_DAY + 24 },
    firstRowIndex: 1,
    lastRowIndex: 11,
  });
});

test('the content extends to an annotation below the last row', () => {
  const project = buildProject({ tasks: [{ id: 'A' }], annotations: [buildAnnotation({ y: 30 })] });

  expect(measureContent(buildScene(project)).contentHeight).toBeGreaterThan(31 * 44);
});
