import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { PathSurface } from '@/components/timeline/PathSurface';
import {
  dragPoint,
  emitGesture,
  getDayWidth,
  getOutlineWidth,
  getRow,
  getRowPoint,
  getScrollOffset,
  INCLUDE_HIDDEN,
  performAccessibilityAction,
  pinchChart,
  queryRow,
  tapPoint,
} from '@/test/support/chartGestures';
import { buildProject } from '@/test/support/projectBuilders';
import { renderEditor, TABLET_WINDOW } from '@/test/support/renderApp';
import { advanceTime, pressButton } from '@/test/support/screenActions';

import {
  EMPTY_POINT,
  GROUPED_TASKS,
  LINKED_TASKS,
  MANY_TASKS,
  renderChart,
  resizeCanvas,
} from './fixtures';

async function dragDivider(offsetX: number) {
  await emitGesture('outline-divider-pan', [{ absoluteX: 140 }, { absoluteX: 140 + offsetX }]);
  await advanceTime();
}

describe('scrolling and zooming', () => {
  test('a fling continues after the release', async () => {
    await renderChart(MANY_TASKS);

    await dragPoint(EMPTY_POINT, { ...EMPTY_POINT, y: 400 }, { velocityY: -2000 });

    expect(getScrollOffset().y).toBeGreaterThan(400);
  });

  test('the mouse wheel scrolls by its delta', async () => {
    await renderChart(MANY_TASKS);

    fireEvent(screen.getByTestId('wheel-listener'), 'wheelScroll', {
      x: 300,
      deltaX: 0,
      deltaY: 128,
    });
    await advanceTime();

    expect(getScrollOffset().y).toBe(128);
  });

  test('mounts only the rows near the viewport', async () => {
    await renderChart(MANY_TASKS);

    await dragPoint(EMPTY_POINT, { ...EMPTY_POINT, y: EMPTY_POINT.y - 4400 });

    expect(queryRow('Step 1')).toBeNull();
    expect(getRow('Step 101')).toBeOnTheScreen();
    expect(queryRow('Step 200')).toBeNull();
  });

  test('an edit updates a mounted row below the viewport', async () => {
    await renderChart({ ...MANY_TASKS, links: [['Step 1', 'Step 24']] });
    await resizeCanvas(488);

    await performAccessibilityAction(getRow('Step 1'), 'moveLater');

    expect(getRow('Step 24')).toHaveAccessibleName(/3 Mar 2027/);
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
