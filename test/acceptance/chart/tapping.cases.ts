import { screen } from '@testing-library/react-native';

import {
  getRow,
  getRowPoint,
  INCLUDE_HIDDEN,
  longPressRow,
  queryRow,
  tapPoint,
  tapRow,
} from '@/test/support/chartGestures';

import { DISTANT_TASKS, EMPTY_POINT, GROUPED_TASKS, LINKED_TASKS, renderChart } from './fixtures';

describe('tapping', () => {
  test('a tap on a bar replaces the selection', async () => {
    const chart = await renderChart(LINKED_TASKS);
    await chart.tapBar('A');

    await chart.tapBar('B');

    expect(getRow('A')).not.toBeSelected();
    expect(getRow('B')).toBeSelected();
  });

  test('a tap on the empty canvas clears the selection', async () => {
    const chart = await renderChart(LINKED_TASKS);
    await chart.tapBar('A');

    await tapPoint(EMPTY_POINT);

    expect(getRow('A')).not.toBeSelected();
  });

  test('a double tap on a bar opens the Task Editor', async () => {
    const chart = await renderChart(LINKED_TASKS);

    await chart.doubleTapBar('B');

    expect(screen.getByDisplayValue('B')).toBeOnTheScreen();
  });

  test('a tap on a row opens the Task Editor', async () => {
    await renderChart(LINKED_TASKS);

    await tapRow('B');

    expect(screen.getByDisplayValue('B')).toBeOnTheScreen();
  });

  test('after a long press, taps add to the selection', async () => {
    await renderChart(LINKED_TASKS);
    await longPressRow('A');

    await tapRow('C');

    expect(getRow('A')).toBeSelected();
    expect(getRow('C')).toBeSelected();
  });

  test('a tap on the chevron collapses a group', async () => {
    await renderChart(GROUPED_TASKS);

    await tapPoint({ ...getRowPoint('Group'), x: 14 });

    expect(getRow('Group')).toBeCollapsed();
    expect(queryRow('A')).toBeNull();
  });

  test('a tap on an edge marker scrolls to its bar', async () => {
    const chart = await renderChart(DISTANT_TASKS);
    expect(screen.getByText('1 Sep ›', INCLUDE_HIDDEN)).toBeOnTheScreen();

    await tapPoint({ ...getRowPoint('B'), x: 370 });

    expect(chart.getBarBounds('B').x).toBeCloseTo(172);
  });
});
