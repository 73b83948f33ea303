import { screen } from '@testing-library/react-native';

import { dragPoint, tapPoint } from '@/test/support/chartGestures';

import { ANNOTATED_TASK, renderChart } from './fixtures';

const ANNOTATION_CENTER = { x: 240, y: 120 };
const ANNOTATION_CORNER = { x: 300, y: 148 };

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
