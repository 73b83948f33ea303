import { screen } from '@testing-library/react-native';

import { getOutlineWidth, getRow, performAccessibilityAction } from '@/test/support/chartGestures';
import { formatLinks, getDates } from '@/test/support/projectBuilders';

import {
  ANNOTATED_TASK,
  DISTANT_TASKS,
  LINKED_TASKS,
  MANY_TASKS,
  renderChart,
  resizeCanvas,
} from './fixtures';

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
