import { screen } from '@testing-library/react-native';

import { openPlan, readSavedProject, tapTask } from '@/test/support/editorActions';
import { formatLinks, formatOutline } from '@/test/support/projectBuilders';
import { pressButton } from '@/test/support/screenActions';

import { FLAT_PLAN, LINKED_PLAN } from './plans';

describe('edit feedback', () => {
  test('offers to remove the link that stopped a move', async () => {
    const services = await openPlan(LINKED_PLAN);
    await tapTask('B');
    await pressButton('−1 day');

    await pressButton('Unlink');

    expect(formatLinks(readSavedProject(services))).toEqual(['B>C']);
  });

  test('names a predecessor whose lag stopped a move', async () => {
    await openPlan({ ...FLAT_PLAN, links: [['A', 'B', 2]] });
    await tapTask('B');

    await pressButton('−1 day');

    expect(screen.getByText('B can’t start any earlier because it follows A.')).toBeOnTheScreen();
  });

  test('reports the link that an indent removes', async () => {
    await openPlan(LINKED_PLAN);
    await tapTask('B');

    await pressButton('Indent');

    expect(screen.getByText(/^1 link was removed/)).toBeOnTheScreen();
  });

  test('restores the outline and the removed link with one undo', async () => {
    const services = await openPlan(LINKED_PLAN);
    await tapTask('B');
    await pressButton('Indent');

    await pressButton('Undo');

    const project = readSavedProject(services);
    expect(formatOutline(project)).toEqual(['1 A', '2 B', '3 C']);
    expect(formatLinks(project)).toEqual(['A>B', 'B>C']);
  });

  test('names the limit that refused an edit', async () => {
    await openPlan({ startDate: '2199-12-31', tasks: [{ id: 'A' }] });
    await tapTask('A');

    await pressButton('+1 day');

    expect(screen.getByText('Dates must be between 1900 and 2199.')).toBeOnTheScreen();
  });
});
