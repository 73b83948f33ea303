import { screen, within } from '@testing-library/react-native';

import { openPlan, selectTasks, tapTask, readSavedProject } from '@/test/support/editorActions';
import { TABLET_WINDOW } from '@/test/support/renderApp';
import { enterText, pressButton, pressText } from '@/test/support/screenActions';

import { FLAT_PLAN, GROUPED_PLAN } from './plans';

async function addCallout(text: string) {
  await pressButton('Callout');
  await enterText('Text', text);
  await pressButton('Save');
}

describe('selection', () => {
  test('opens the Task Editor on a tap on the text of the card', async () => {
    await openPlan({ tasks: [{ id: 'A' }] });
    await tapTask('A');

    await pressText(/1 day · 0%/);

    expect(screen.getByText('Edit task')).toBeOnTheScreen();
  });

  test('shows the dates, duration and progress of the selected task', async () => {
    await openPlan({ tasks: [{ id: 'A', durationDays: 3, percentDone: 60 }] });

    await tapTask('A');

    expect(screen.getByText('1 Mar – 3 Mar · 3 days · 60%')).toBeOnTheScreen();
  });

  test('restores the idle toolbar when it is cleared', async () => {
    await openPlan(FLAT_PLAN);
    await tapTask('A');
    expect(screen.queryByRole('button', { name: 'Add task' })).toBeNull();

    await pressButton('Clear selection');

    expect(screen.getByRole('button', { name: 'Add task' })).toBeOnTheScreen();
  });

  test('selects every task with Select all', async () => {
    await openPlan(GROUPED_PLAN);
    await pressButton('Select');

    await pressButton('Select all');

    expect(screen.getByText('4 tasks selected')).toBeOnTheScreen();
  });

  test('disables the commands that cannot apply to the first, unlinked task', async () => {
    await openPlan(FLAT_PLAN);
    await selectTasks('A');
    for (const name of ['Indent', 'Outdent'])
      expect(screen.getByRole('button', { name })).toBeDisabled();

    await pressButton('More');

    for (const name of ['Unlink', 'Move up'])
      expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('offers a command under More when the toolbar has no space for it', async () => {
    await openPlan(FLAT_PLAN, { windowSize: { width: 320, height: 568 } });
    await selectTasks('A');
    expect(screen.queryByRole('button', { name: 'Style' })).toBeNull();

    await pressButton('More');

    expect(screen.getByRole('button', { name: 'Style' })).toBeEnabled();
  });

  test('enables the selection commands of the tablet toolbar', async () => {
    const names = [
      '−1 day',
      '+1 day',
      'Outdent',
      'Indent',
      'Link',
      'Unlink',
      'Style',
      'Copy',
      'Duplicate',
      'Delete',
    ];
    await openPlan(GROUPED_PLAN, { windowSize: TABLET_WINDOW });
    for (const name of names) expect(screen.getByRole('button', { name })).toBeDisabled();

    await tapTask('B');

    for (const name of names) expect(screen.getByRole('button', { name })).toBeEnabled();
  });
});

describe('callout', () => {
  test('is anchored to the selected task', async () => {
    const services = await openPlan(FLAT_PLAN);
    await tapTask('B');
    await pressButton('More');

    await addCallout('Call first');

    expect(readSavedProject(services).annotations).toMatchObject([
      { taskId: 'B', text: 'Call first' },
    ]);
  });

  test('is edited from its selection card', async () => {
    await openPlan(FLAT_PLAN);
    await addCallout('Call first');

    await pressButton('Edit');
    await enterText('Text', 'Write first');
    await pressButton('Save');

    expect(within(screen.getByTestId('selection-card')).getByText('Write first')).toBeOnTheScreen();
  });

  test('is duplicated one row below', async () => {
    const services = await openPlan(FLAT_PLAN);
    await addCallout('Call first');

    await pressButton('Duplicate');

    const [original, copy] = readSavedProject(services).annotations;
    expect(copy).toMatchObject({ text: 'Call first', y: original.y + 1 });
  });

  test('is deleted from its selection card', async () => {
    const services = await openPlan(FLAT_PLAN);
    await addCallout('Call first');

    await pressButton('Delete');
    expect(screen.getByText('Delete this callout?')).toBeOnTheScreen();
    await pressButton('Delete');

    expect(readSavedProject(services).annotations).toEqual([]);
  });
});
