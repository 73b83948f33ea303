import { screen } from '@testing-library/react-native';

import { measureAnnotation } from '@/core/chart/annotationLayout';
import { getRow, performAccessibilityAction } from '@/test/support/chartGestures';
import { openPlanWithReader } from '@/test/support/formActions';
import { buildAnnotation, type TaskSpec } from '@/test/support/projectBuilders';
import { enterText, pressButton, pressControl } from '@/test/support/screenActions';

const TASKS = [{ id: 'Paint' }];

async function openAnnotation(tasks: TaskSpec[] = TASKS) {
  const annotation = buildAnnotation({ text: 'Buy brushes' });
  const readProject = await openPlanWithReader({ tasks, annotations: [annotation] });
  await performAccessibilityAction(screen.getByLabelText(annotation.text), 'activate');
  return readProject;
}

async function saveWithAnchor(taskName: string) {
  await pressButton('Points to');
  await pressControl('radio', taskName);
  await pressButton('Save');
}

describe('Annotation sheet', () => {
  test('creates a callout that fits its text', async () => {
    const readProject = await openPlanWithReader({ tasks: TASKS });

    await pressButton('Callout');
    await enterText('Text', 'Buy two brushes');
    await pressButton('Save');

    expect(measureAnnotation(readProject().annotations[0]).lines).toEqual(['Buy two brushes']);
  });

  test('empty text is an inline error', async () => {
    await openPlanWithReader({ tasks: TASKS });

    await pressButton('Callout');
    await pressButton('Save');

    expect(screen.getByText('Enter some text.')).toBeOnTheScreen();
  });

  test('counts the characters against the limit', async () => {
    await openAnnotation();

    expect(screen.getByText('11 / 500')).toBeOnTheScreen();
  });

  test('saves every field', async () => {
    const readProject = await openAnnotation();

    await pressControl('radio', 'Balloon');
    await pressControl('radio', 'Fill 2');
    await pressControl('radio', 'Border 2');
    await pressButton('Points to');
    await pressControl('radio', 'Paint');
    await pressControl('radio', 'Serif');
    await enterText('Font size', '16');
    await pressControl('switch', 'Shadow');
    await pressButton('Save');

    expect(readProject().annotations[0]).toMatchObject({
      kind: 'balloon',
      fill: '#FFFFFF',
      border: '#3B82F6',
      taskId: 'Paint',
      fontFamily: 'serif',
      fontSize: 16,
      shadow: true,
    });
  });

  test('scrolls to a callout whose new anchor is off screen', async () => {
    await openAnnotation([...TASKS, { id: 'Tile', start: '2027-09-01' }]);

    await saveWithAnchor('Tile');

    expect(screen.getByLabelText('Visible dates')).toHaveAccessibilityValue({ text: /Sep 2027/ });
  });

  test('expands the collapsed group of the new anchor', async () => {
    await openPlanWithReader({ tasks: [{ id: 'Floor', children: [{ id: 'Tile' }] }] });
    await performAccessibilityAction(getRow('Floor'), 'collapse');
    await pressButton('Callout');
    await enterText('Text', 'Buy grout');

    await saveWithAnchor('Tile');

    expect(getRow('Floor')).toBeExpanded();
  });

  test('asks before discarding typed text', async () => {
    await openAnnotation();
    await enterText('Text', 'Buy rollers');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('deletes the annotation after a confirmation', async () => {
    const readProject = await openAnnotation();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(readProject().annotations).toEqual([]);
    expect(screen.queryByLabelText('Text')).toBeNull();
  });
});
