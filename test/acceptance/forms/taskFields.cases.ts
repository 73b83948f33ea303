import { screen } from '@testing-library/react-native';

import { getTaskResources } from '@/core/schedule/assignments';
import { performAccessibilityAction } from '@/test/support/chartGestures';
import { openPlanWithReader, openTaskEditor } from '@/test/support/formActions';
import { buildProject, type ProjectSpec } from '@/test/support/projectBuilders';
import { enterText, pressButton, pressControl } from '@/test/support/screenActions';

const PLAN: ProjectSpec = { tasks: [{ id: 'Paint' }, { id: 'Plaster', resourceNames: ['Ana'] }] };

describe('Task Editor fields', () => {
  test('saves the text, progress, priority and custom fields', async () => {
    const readProject = await openTaskEditor(PLAN, 'Paint');

    await enterText('Name', ' Paint walls ');
    await performAccessibilityAction(screen.getByLabelText('Done'), 'increment');
    await pressControl('radio', '5 High');
    await enterText('Notes', 'Two coats');
    await enterText('Custom text', 'Matt');
    await enterText('Custom whole number', '-3');
    await enterText('Custom decimal', '-2,5');
    await pressButton('Save');

    expect(readProject().tasks[0]).toMatchObject({
      name: 'Paint walls',
      percentDone: 5,
      priority: 5,
      notes: 'Two coats',
      customText: 'Matt',
      customInt: -3,
      customFloat: -2.5,
    });
  });

  test('saves the style fields', async () => {
    const readProject = await openTaskEditor(PLAN, 'Paint');

    await pressControl('radio', 'Colour 3');
    await pressControl('radio', 'Dotted');
    await pressControl('radio', 'Serif');
    await enterText('Font size', '24');
    await pressControl('switch', 'Shadow');
    await pressButton('Save');

    expect(readProject().tasks[0]).toMatchObject({
      color: '#1D9E75',
      lineType: 'dotted',
      fontFamily: 'serif',
      fontSize: 24,
      shadow: true,
    });
  });

  test('turns a task into a finished milestone', async () => {
    const readProject = await openTaskEditor(PLAN, 'Paint');

    await pressControl('radio', 'Milestone');
    await pressControl('switch', 'Done');
    await pressButton('Save');

    expect(readProject().tasks[0]).toMatchObject({
      type: 'milestone',
      durationDays: 0,
      percentDone: 100,
    });
  });

  test('assigns a person and creates one whose name was only typed', async () => {
    const readProject = await openTaskEditor(PLAN, 'Paint');

    await pressControl('checkbox', 'Ana');
    await pressButton('Add person');
    await enterText('Person’s name', 'Chen');
    await pressButton('Save');

    expect(getTaskResources(readProject(), 'Paint')).toMatchObject([
      { name: 'Ana' },
      { name: 'Chen' },
    ]);
  });

  test.each([
    ['Name', ' ', 'Enter a name.'],
    ['Custom whole number', '1.5', 'Enter a whole number, such as 12 or -3.'],
    ['Custom decimal', 'many', 'Enter a number, such as 2.5 or -0.75.'],
  ])('%s "%s" is an inline error that blocks saving', async (label, text, expectedError) => {
    await openTaskEditor(PLAN, 'Paint');

    await enterText(label, text);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

describe('leaving the Task Editor', () => {
  test('one undo reverts the fields, the people and the links', async () => {
    const readProject = await openTaskEditor(PLAN, 'Paint');
    await enterText('Name', 'Paint walls');
    await pressButton('Add person');
    await enterText('Person’s name', 'Chen');
    await pressButton('Add predecessor');
    await pressControl('radio', 'Plaster');
    await pressButton('Save');
    expect(readProject().links).toHaveLength(1);

    await pressButton('Undo');

    expect(readProject()).toEqual(buildProject(PLAN));
  });

  test('saving an unchanged form adds no undo step', async () => {
    await openTaskEditor(PLAN, 'Plaster');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('Keep editing retains the typed text', async () => {
    await openTaskEditor(PLAN, 'Paint');
    await enterText('Notes', 'Two coats');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Two coats');
  });

  test('asks before discarding a name that was typed in the quick entry', async () => {
    const readProject = await openPlanWithReader();
    await pressButton('Add task');
    await enterText('Task name', 'Paint');
    await pressButton('Details');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.queryByText('New task')).toBeNull();
    expect(readProject().tasks).toEqual([]);
  });
});
