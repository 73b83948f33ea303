import { fireEvent, screen } from '@testing-library/react-native';

import { getRowNames } from '@/test/support/editorActions';
import { buildProject } from '@/test/support/projectBuilders';
import { renderApp } from '@/test/support/renderApp';
import { advanceTime, pressButton, pressText } from '@/test/support/screenActions';

import { FLAT_PLAN } from './plans';

const PROJECT = buildProject({ ...FLAT_PLAN, title: 'Kitchen' });

/** Presses the card without running the timer that reads the file. */
function startOpening(title: string) {
  fireEvent.press(screen.getByText(title));
}

describe('opening a project', () => {
  test('shows the editor as loading before the file is read', async () => {
    await renderApp({ projects: [PROJECT] });

    startOpening('Kitchen');

    expect(screen.getByLabelText('Loading…')).toBeBusy();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  test('replaces the skeleton with the rows', async () => {
    await renderApp({ projects: [PROJECT] });

    await pressText('Kitchen');

    expect(screen.queryByLabelText('Loading…')).toBeNull();
    expect(getRowNames()).toEqual(['A', 'B', 'C']);
  });

  test('does not show the previous project while the next one loads', async () => {
    const garden = buildProject({ id: 'garden', title: 'Garden', tasks: [{ id: 'Dig' }] });
    await renderApp({ projects: [PROJECT, garden] });
    await pressText('Kitchen');
    await pressButton('Back');

    startOpening('Garden');

    expect(screen.queryByText('Kitchen')).toBeNull();
    expect(screen.queryByTestId('outline-row')).toBeNull();
  });

  test('reads no file if Back is pressed while loading', async () => {
    const { fileStorage } = await renderApp({ projects: [PROJECT] });
    const readText = jest.spyOn(fileStorage, 'readText');
    startOpening('Kitchen');

    await pressButton('Back');

    expect(readText).not.toHaveBeenCalled();
  });

  test('returns to the Library with a message if the file cannot be read', async () => {
    const { fileStorage } = await renderApp({ projects: [PROJECT] });
    fileStorage.setFault((step) => step.operation === 'read');

    startOpening('Kitchen');
    await advanceTime();

    expect(screen.getByText('Could not open this project')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
  });
});
