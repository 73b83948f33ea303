import { fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';

import { PathSurface } from '@/components/timeline/PathSurface';
import { LIGHT_COLORS } from '@/constants/theme';
import {
  createChartDriver,
  dragPoint,
  dragRowBelow,
  emitGesture,
  getDayWidth,
  getOutlineWidth,
  getRow,
  getRowPoint,
  getScrollOffset,
  INCLUDE_HIDDEN,
  longPressRow,
  performAccessibilityAction,
  pinchChart,
  queryRow,
  tapPoint,
  tapRow,
} from '@/test/support/chartGestures';
import {
  buildAnnotation,
  buildProject,
  formatLinks,
  formatOutline,
  getDates,
  type ProjectSpec,
} from '@/test/support/projectBuilders';
import { renderEditor, TABLET_WINDOW } from '@/test/support/renderApp';
import { advanceTime, pressButton, pressControl } from '@/test/support/screenActions';

const LINKED_TASKS: ProjectSpec = {
  tasks: [{ id: 'A', durationDays: 2 }, { id: 'B', durationDays: 2 }, { id: 'C' }],
  links: [['A', 'B']],
};
const GROUPED_TASKS: ProjectSpec = {
  tasks: [{ id: 'Group', children: [{ id: 'A', durationDays: 5 }] }, { id: 'B' }],
};
const MANY_TASKS = {
  tasks: Array.from({ length: 200 }, (_, index) => ({ id: `Step ${index + 1}` })),
};
const DISTANT_TASKS: ProjectSpec = { tasks: [{ id: 'A' }, { id: 'B', start: '2027-09-01' }] };
const ANNOTATED_TASK: ProjectSpec = {
  tasks: [{ id: 'A' }],
  annotations: [buildAnnotation({ taskId: 'A', x: 2, y: 1, width: 120, height: 56 })],
};
const ANNOTATION_CENTER = { x: 240, y: 120 };
const ANNOTATION_CORNER = { x: 300, y: 148 };
const EMPTY_POINT = { x: 360, y: 500 };

async function renderChart(spec: ProjectSpec) {
  const project = buildProject(spec);
  const services = await renderEditor(project);
  return { services, ...createChartDriver(services, project) };
}

async function resizeCanvas(height: number) {
  const layout = { x: 0, y: 0, width: 390, height };
  fireEvent(screen.getByTestId('gantt-canvas'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
}

async function dragDivider(offsetX: number) {
  await emitGesture('outline-divider-pan', [{ absoluteX: 140 }, { absoluteX: 140 + offsetX }]);
  await advanceTime();
}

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

describe('annotations', () => {
  test('a drag moves a callout', async () => {
    const chart = await renderChart(ANNOTATED_TASK);

    await dragPoint(ANNOTATION_CENTER, { x: 264, y: 208 });

    expect(chart.getSavedProject().annotations[0]).toMatchObject({ x: 4, y: 3 });
  });

  test('the corner of a selected callout resizes it', async () => {
    const chart = await renderChart(ANNOTATED_TASK);
    await tapPoint(ANNOTATION_CENTER);

    await dragPoint(ANNOTATION_CORNER, { x: 330, y: 168 });

    expect(chart.getSavedProject().annotations[0]).toMatchObject({ width: 150, height: 76 });
  });

  test('a double tap opens the Annotation Editor', async () => {
    await renderChart(ANNOTATED_TASK);

    await tapPoint(ANNOTATION_CENTER, 2);

    expect(screen.getByDisplayValue('Check the delivery')).toBeOnTheScreen();
  });
});

describe('scrolling and zooming', () => {
  test('a fling continues after the release', async () => {
    await renderChart(MANY_TASKS);

    await dragPoint(EMPTY_POINT, { ...EMPTY_POINT, y: 400 }, { velocityY: -2000 });

    expect(getScrollOffset().y).toBeGreaterThan(400);
  });

  test('mounts only the rows near the viewport', async () => {
    await renderChart(MANY_TASKS);

    await dragPoint(EMPTY_POINT, { ...EMPTY_POINT, y: EMPTY_POINT.y - 4400 });

    expect(queryRow('Step 1')).toBeNull();
    expect(getRow('Step 101')).toBeOnTheScreen();
    expect(queryRow('Step 200')).toBeNull();
  });

  test('a pinch keeps the date between the fingers in place', async () => {
    const chart = await renderChart(LINKED_TASKS);
    const focalX = chart.getBarBounds('B').x;

    await pinchChart(3, focalX);

    expect(getDayWidth()).toBe(36);
    expect(chart.getBarBounds('B').x).toBeCloseTo(focalX);
  });

  test('a pinch updates the zoom level in the header', async () => {
    await renderChart(LINKED_TASKS);

    await pinchChart(3, 200);

    expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  });

  test('Today scrolls from a future project to the current date', async () => {
    await renderChart({ startDate: '2027-09-06', tasks: [{ id: 'A' }] });

    await pressButton('Today');

    expect(screen.getByText('1 Mar', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('keeps a revealed task in view when the keyboard shrinks the canvas', async () => {
    await renderChart({
      tasks: [...MANY_TASKS.tasks.slice(0, 9), { id: 'Last', start: '2027-09-01' }],
    });
    await tapPoint({ ...getRowPoint('Last'), x: 370 });

    await resizeCanvas(250);

    expect(getRowPoint('Last').y).toBeLessThan(250);
  });
});

describe('outline', () => {
  test('dragging the divider right reveals the other columns', async () => {
    await renderChart(LINKED_TASKS);

    await dragDivider(220);

    expect(getOutlineWidth()).toBe(390);
    expect(screen.getByText('Start', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('dragging the divider left hides the outline', async () => {
    await renderChart(LINKED_TASKS);

    await dragDivider(-100);

    expect(getOutlineWidth()).toBe(0);
  });

  test('a tablet shows the columns from the start', async () => {
    await renderEditor(buildProject(GROUPED_TASKS), { windowSize: TABLET_WINDOW });

    expect(getRow('A')).toHaveTextContent(/^1\.1/);
    expect(screen.getByText('Days', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

test('a solid path does not reuse the native view of a dashed one', () => {
  const rect = { x: 0, y: 0, width: 10, height: 10 };
  const path = { d: 'M0 0H10', fill: 'none', stroke: '#000000' };
  render(<PathSurface {...rect} paths={[{ ...path, strokeDasharray: '5 3' }]} />);
  const dashedInstance = screen.UNSAFE_getByType(Path).instance;

  screen.rerender(<PathSurface {...rect} paths={[path]} />);

  expect(screen.UNSAFE_getByType(Path).instance).not.toBe(dashedInstance);
});

describe('screen reader', () => {
  test('a row announces its name, dates, progress and status', async () => {
    await renderChart({ tasks: [{ id: 'A', durationDays: 3, percentDone: 40 }] });

    expect(getRow('A')).toHaveAccessibleName('A, 1 Mar – 3 Mar 2027, 40%, In progress');
  });

  test.each([
    ['moveEarlier', ['2027-02-26', '2027-03-01']],
    ['moveLater', ['2027-03-02', '2027-03-03']],
    ['lengthen', ['2027-03-01', '2027-03-03']],
    ['shorten', ['2027-03-01', '2027-03-01']],
  ])('the %s action changes a task by one working day', async (actionName, expectedDates) => {
    const chart = await renderChart(LINKED_TASKS);

    await performAccessibilityAction(getRow('A'), actionName);

    expect(getDates(chart.getSavedProject(), 'A')).toEqual(expectedDates);
  });

  test('the link action links to the next activated row', async () => {
    const chart = await renderChart(LINKED_TASKS);
    await performAccessibilityAction(getRow('B'), 'link');

    await performAccessibilityAction(getRow('C'), 'activate');

    expect(formatLinks(chart.getSavedProject())).toEqual(['A>B', 'B>C']);
  });

  test('scrolls the rows by a page', async () => {
    await renderChart(MANY_TASKS);
    await resizeCanvas(488);

    await performAccessibilityAction(screen.getByLabelText('Visible rows'), 'increment');

    expect(screen.getByLabelText('Visible rows')).toHaveAccessibilityValue({
      text: 'Row 11 of 200',
    });
  });

  test('scrolls the dates by a page', async () => {
    await renderChart(DISTANT_TASKS);

    await performAccessibilityAction(screen.getByLabelText('Visible dates'), 'increment');

    expect(screen.getByLabelText('Visible dates')).toHaveAccessibilityValue({
      text: '20 Mar – 10 Apr 2027',
    });
  });

  test('adjusts the divider', async () => {
    await renderChart(LINKED_TASKS);

    await performAccessibilityAction(screen.getByLabelText('Task list width'), 'increment');

    expect(getOutlineWidth()).toBe(240);
  });

  test('opens an annotation', async () => {
    await renderChart(ANNOTATED_TASK);

    await performAccessibilityAction(
      screen.getByRole('button', { name: 'Check the delivery' }),
      'activate',
    );

    expect(screen.getByDisplayValue('Check the delivery')).toBeOnTheScreen();
  });
});
