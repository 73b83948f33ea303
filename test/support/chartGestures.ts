import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { computeBarRect, getBarKind } from '@/core/chart/barGeometry';
import { HEADER_HEIGHT, ROW_HEIGHT } from '@/core/chart/metrics';
import { getCenter } from '@/core/chart/rect';
import { getLinkHandleCenter } from '@/core/gestures/hitMap';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import type { Point, Rect } from '@/types/chart.types';
import type { Project } from '@/types/project.types';

import { advanceTime } from './screenActions';
import { readSavedDocument } from './storageFixtures';

type GestureEvent = Record<string, number>;

/** The timeline and the columns are hidden from screen readers, so their queries need this. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

const PAN_START_DISTANCE = 10;

export function emitGesture(testId: string, events: GestureEvent[]) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function getLayerTransform(testId: string): Record<string, number> {
  const [layer] = screen.getAllByTestId(testId, INCLUDE_HIDDEN);
  return Object.assign({}, ...getAnimatedStyle(layer).transform);
}

export function getDayWidth() {
  return getLayerTransform('time-layer').scaleX;
}

/** Returns the chart coordinates at the top left corner of the timeline. */
export function getScrollOffset(): Point {
  return {
    x: -getLayerTransform('time-layer').translateX,
    y: Math.abs(getLayerTransform('row-layer').translateY),
  };
}

export function getOutlineWidth(): number {
  const outline = screen.queryByTestId('outline');
  return outline ? StyleSheet.flatten(outline.props.style).width : 0;
}

export function queryRow(name: string) {
  const rows = screen.queryAllByTestId('outline-row');
  return rows.find((row) => within(row).queryByText(name) !== null) ?? null;
}

export function getRow(name: string) {
  const row = queryRow(name);
  if (!row) throw new Error(`No mounted outline row has the name "${name}"`);
  return row;
}

/** Returns the canvas coordinates of the middle of an outline row. */
export function getRowPoint(name: string): Point {
  const row = getRow(name);
  const listRows = (band: typeof row) => within(band).queryAllByTestId('outline-row');
  const [band] = screen
    .getAllByTestId('outline-band')
    .filter((candidate) => listRows(candidate).includes(row));
  const rowTop =
    StyleSheet.flatten(band.props.style).top + listRows(band).indexOf(row) * ROW_HEIGHT;
  const { translateY } = getLayerTransform('row-layer');
  return { x: getOutlineWidth() / 2, y: HEADER_HEIGHT + translateY + rowTop + ROW_HEIGHT / 2 };
}

export async function tapPoint({ x, y }: Point, tapCount = 1) {
  for (let count = 0; count < tapCount; count++)
    await emitGesture('chart-tap', [
      { x, y },
      { x, y },
    ]);
  await advanceTime();
}

async function longPressPoint({ x, y }: Point) {
  await emitGesture('chart-long-press', [
    { x, y },
    { x, y },
  ]);
  await advanceTime();
}

/** `endFields` overrides fields of the last events, such as `velocityY` or `numberOfPointers`. */
export async function dragPoint(from: Point, to: Point, endFields: GestureEvent = {}) {
  const translationX = to.x - from.x;
  const translationY = to.y - from.y;
  const startRatio = PAN_START_DISTANCE / Math.hypot(translationX, translationY);
  const start = { x: from.x + translationX * startRatio, y: from.y + translationY * startRatio };
  const end = { ...to, translationX, translationY, velocityX: 0, ...endFields };
  await emitGesture('chart-pan', [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...start, translationX: 0 },
    { ...end, state: State.ACTIVE },
    { state: State.END, ...end },
  ]);
  await advanceTime();
}

export async function pinchChart(scale: number, focalX: number) {
  await emitGesture('chart-pinch', [
    { scale: 1, focalX },
    { scale, focalX },
  ]);
  await advanceTime();
}

export function tapRow(name: string) {
  return tapPoint(getRowPoint(name));
}

export function longPressRow(name: string) {
  return longPressPoint(getRowPoint(name));
}

export async function dragRowBelow(name: string, targetName: string) {
  const from = getRowPoint(name);
  await longPressPoint(from);
  await dragPoint(from, { x: from.x, y: getRowPoint(targetName).y + ROW_HEIGHT / 4 });
}

export async function performAccessibilityAction(
  element: ReturnType<typeof getRow>,
  actionName: string,
) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** Returns the gestures on bars. `openedProject` is the project as it was when the editor opened. */
export function createChartDriver(services: FakeServices, openedProject: Project) {
  const originDay = computeSchedule(openedProject).range.start;

  function getSavedProject(): Project {
    return readSavedDocument(services, openedProject.id).project;
  }

  /** Returns canvas coordinates. */
  function getBarBounds(name: string): Rect {
    const schedule = computeSchedule(getSavedProject());
    const taskIndex = schedule.project.tasks.findIndex((task) => task.name === name);
    const scale = { originDay, dayWidth: getDayWidth() };
    const bar = computeBarRect(
      scale,
      getBarKind(schedule, taskIndex),
      getTaskRange(schedule, taskIndex),
      0,
    );
    const x = getOutlineWidth() + bar.x - getScrollOffset().x;
    return { ...bar, x, y: getRowPoint(name).y - bar.height / 2 };
  }

  const getBarPoint = (name: string) => getCenter(getBarBounds(name));

  function dragByDays(from: Point, dayCount: number, endFields?: GestureEvent) {
    return dragPoint(from, { x: from.x + dayCount * getDayWidth(), y: from.y }, endFields);
  }

  return {
    getSavedProject,
    getBarBounds,
    getBarPoint,
    tapBar: (name: string) => tapPoint(getBarPoint(name)),
    doubleTapBar: (name: string) => tapPoint(getBarPoint(name), 2),
    longPressBar: (name: string) => longPressPoint(getBarPoint(name)),
    dragBar: (name: string, dayCount: number, endFields?: GestureEvent) =>
      dragByDays(getBarPoint(name), dayCount, endFields),
    dragBarEdge(name: string, edge: 'start' | 'end', dayCount: number) {
      const { x, width } = getBarBounds(name);
      return dragByDays({ x: edge === 'start' ? x : x + width, y: getRowPoint(name).y }, dayCount);
    },
    /** Selects `fromName`, then drags its link handle to the bar of `toName`. */
    async dragLinkHandle(fromName: string, toName: string) {
      await tapPoint(getBarPoint(fromName));
      await dragPoint(getLinkHandleCenter(getBarBounds(fromName)), getBarPoint(toName));
    },
  };
}
