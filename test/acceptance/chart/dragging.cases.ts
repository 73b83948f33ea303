import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/theme';
import { dragPoint, dragRowBelow, getRow, getScrollOffset } from '@/test/support/chartGestures';
import { buildProject, formatLinks, formatOutline, getDates } from '@/test/support/projectBuilders';
import { pressButton, pressControl } from '@/test/support/screenActions';

import { GROUPED_TASKS, LINKED_TASKS, MANY_TASKS, renderChart } from './fixtures';

function getArrowPaths(): string[] {
  return screen
    .UNSAFE_getAllByType(Path)
    .filter((path) => path.props.stroke === LIGHT_COLORS.linkLine)
    .map((path) => path.props.d);
}

describe('dragging a bar', () => {
  test('acceptance check 4: dragging A a day later pushes B and redraws the arrow', async () => {
    const chart = await renderChart(LINKED_TASKS);
    const originalArrows = getArrowPaths();

    await chart.dragBar('A', 1);

    expect(getRow('B')).toHaveAccessibleName(/4 Mar – 5 Mar 2027/);
    expect(getArrowPaths()).toHaveLength(originalArrows.length);
    expect(getArrowPaths()).not.toEqual(originalArrows);
  });

  test('one undo restores the dragged task and its successor', async () => {
    const chart = await renderChart(LINKED_TASKS);
    await chart.dragBar('A', 3);

    await pressButton('Undo');

    expect(chart.getSavedProject().tasks).toEqual(buildProject(LINKED_TASKS).tasks);
  });

  test('plays a haptic tick when the day changes', async () => {
    const chart = await renderChart(LINKED_TASKS);

    await chart.dragBar('A', 3);

    expect(chart.services.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  test('snaps a successor back and explains why', async () => {
    const chart = await renderChart(LINKED_TASKS);

    await chart.dragBar('B', -2);

    expect(getDates(chart.getSavedProject(), 'B')).toEqual(['2027-03-03', '2027-03-04']);
    expect(screen.getByText('B can’t start before A ends.')).toBeOnTheScreen();
  });

  test('moves all selected tasks together', async () => {
    const chart = await renderChart(LINKED_TASKS);
    await chart.longPressBar('A');
    await chart.tapBar('C');

    await chart.dragBar('A', 2);

    expect(getDates(chart.getSavedProject(), 'C')).toEqual(['2027-03-03', '2027-03-03']);
  });

  test('points to Shift when a parent is dragged', async () => {
    const chart = await renderChart(GROUPED_TASKS);

    await chart.dragBar('Group', 2);

    expect(getDates(chart.getSavedProject(), 'A')).toEqual(['2027-03-01', '2027-03-05']);
    expect(screen.getByText(/Use Shift/)).toBeOnTheScreen();
  });

  test.each([
    ['a second finger', { numberOfPointers: 2 }],
    ['the system', { state: State.CANCELLED }],
  ])('changes nothing when %s cancels the drag', async (_cause, endFields) => {
    const chart = await renderChart(LINKED_TASKS);

    await chart.dragBar('A', 3, endFields);

    expect(getDates(chart.getSavedProject(), 'A')).toEqual(['2027-03-01', '2027-03-02']);
  });

  test('scrolls instead when the drag starts vertically', async () => {
    const chart = await renderChart(MANY_TASKS);
    const { x, y } = chart.getBarPoint('Step 8');

    await dragPoint({ x, y }, { x: x + 24, y: y - 200 });

    expect(getScrollOffset().y).toBe(200);
    expect(getDates(chart.getSavedProject(), 'Step 8')).toEqual(['2027-03-01', '2027-03-01']);
  });
});

describe('resizing', () => {
  test('dragging the start edge of an unselected bar keeps its end', async () => {
    const chart = await renderChart(GROUPED_TASKS);

    await chart.dragBarEdge('A', 'start', 2);

    expect(getDates(chart.getSavedProject(), 'A')).toEqual(['2027-03-03', '2027-03-05']);
  });

  test('the end handle lengthens a selected one-day task', async () => {
    const chart = await renderChart(LINKED_TASKS);
    await chart.tapBar('C');

    await chart.dragBarEdge('C', 'end', 2);

    expect(getDates(chart.getSavedProject(), 'C')).toEqual(['2027-03-01', '2027-03-03']);
  });
});

describe('linking', () => {
  test('dragging the link handle to a bar links the tasks', async () => {
    const chart = await renderChart(LINKED_TASKS);

    await chart.dragLinkHandle('B', 'C');

    expect(formatLinks(chart.getSavedProject())).toEqual(['A>B', 'B>C']);
  });

  test('acceptance check 5: a link that would create a loop is refused', async () => {
    const chart = await renderChart(LINKED_TASKS);

    await chart.dragLinkHandle('B', 'A');

    expect(screen.getByText('This link would create a loop')).toBeOnTheScreen();
    expect(chart.getSavedProject()).toEqual(buildProject(LINKED_TASKS));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('after Link, a tap chooses the task that follows', async () => {
    const chart = await renderChart(LINKED_TASKS);
    await chart.tapBar('B');
    await pressButton('Link');

    await chart.tapBar('C');

    expect(formatLinks(chart.getSavedProject())).toEqual(['A>B', 'B>C']);
  });
});

describe('reordering', () => {
  test('a long press and drag moves a row below another', async () => {
    const chart = await renderChart(LINKED_TASKS);

    await dragRowBelow('A', 'C');

    expect(formatOutline(chart.getSavedProject())).toEqual(['1 B', '2 C', '3 A']);
  });

  test('is refused with the reason while the tasks are sorted', async () => {
    const chart = await renderChart(LINKED_TASKS);
    await pressButton('Filter and sort');
    await pressControl('radio', 'Name');
    await pressButton(/^Show/);

    await dragRowBelow('A', 'C');

    expect(formatOutline(chart.getSavedProject())).toEqual(['1 A', '2 B', '3 C']);
    expect(screen.getByText(/while they are sorted/)).toBeOnTheScreen();
  });
});
