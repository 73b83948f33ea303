import { screen } from '@testing-library/react-native';

import { getRow, tapRow } from '@/test/support/chartGestures';
import { executeMenuCommand } from '@/test/support/editorActions';
import { getFieldValue, openPlanWithReader } from '@/test/support/formActions';
import { buildProject, type ProjectSpec } from '@/test/support/projectBuilders';
import { renderApp } from '@/test/support/renderApp';
import { enterText, pressButton, pressControl, pressText } from '@/test/support/screenActions';
import { readSavedDocument } from '@/test/support/storageFixtures';

const PLAN: ProjectSpec = {
  tasks: [
    { id: 'Plaster', durationDays: 5, resourceNames: ['Ana'] },
    { id: 'Tile', start: '2027-03-04', durationDays: 2, resourceNames: ['Ana'] },
    { id: 'Paint', start: '2027-03-08', resourceNames: ['Ana', 'Chen'] },
  ],
};
const EMPTY_PROJECT = buildProject({ id: 'garden', title: 'Garden' });

async function openResourcesTab(lastOpenedProjectId = 'project') {
  const projects = [EMPTY_PROJECT, buildProject(PLAN)];
  const services = await renderApp({ projects, settings: { lastOpenedProjectId } });
  await pressControl('tab', 'Resources');
  return (projectId?: string) => readSavedDocument(services, projectId).project;
}

async function addPerson(name: string) {
  await pressButton('Add person');
  await enterText('Person’s name', name);
  await pressButton('Save');
}

describe('Resources', () => {
  test('offers to create a project when there is none', async () => {
    await renderApp();
    await pressControl('tab', 'Resources');

    await pressButton('New project');

    expect(screen.getByLabelText('Project name')).toBeOnTheScreen();
  });

  test('shows the empty state of the last opened project', async () => {
    await openResourcesTab('garden');

    expect(getFieldValue('Project')).toBe('Garden');
    expect(screen.getByText('No people yet')).toBeOnTheScreen();
  });

  test('shows another project if the last opened one is unreadable', async () => {
    const projects = [EMPTY_PROJECT, buildProject(PLAN)];
    const services = await renderApp({ projects, settings: { lastOpenedProjectId: 'garden' } });
    const gardenPath = [...services.fileStorage.files.keys()].find((path) =>
      path.includes('garden'),
    );
    services.fileStorage.writeText(gardenPath!, '{');

    await pressControl('tab', 'Resources');

    expect(getFieldValue('Project')).toBe('Test plan');
  });

  test('adds a person to the project chosen in the picker', async () => {
    const readProject = await openResourcesTab();

    await pressButton('Project');
    await pressControl('radio', 'Garden');
    await addPerson('Omar');

    expect(readProject('garden').resources).toMatchObject([{ name: 'Omar' }]);
  });

  test('states the load and the overbooked days', async () => {
    await openResourcesTab();

    expect(getFieldValue('Ana')).toBe('3 tasks · 8 days · 2 days overbooked');
  });

  test('marks the tasks of a person that overlap', async () => {
    await openResourcesTab();

    await pressButton('Ana');

    expect(getFieldValue('Tile')).toContain('Overbooked');
    expect(getFieldValue('Paint')).not.toContain('Overbooked');
  });

  test('opens a task of a person in the editor', async () => {
    await openResourcesTab();

    await pressButton('Chen');
    await pressButton('Paint');

    expect(getRow('Paint')).toBeSelected();
  });

  test('renames and recolors a person', async () => {
    const readProject = await openResourcesTab();

    await pressButton('More actions for Ana');
    await pressButton('Edit person');
    await enterText('Person’s name', 'Anna');
    await pressControl('radio', 'Colour 4');
    await pressButton('Save');

    expect(readProject().resources[0]).toEqual({ id: 'Ana', name: 'Anna', color: '#9333EA' });
  });

  test('a duplicate name is an inline error', async () => {
    await openResourcesTab();

    await addPerson('ana');

    expect(screen.getByText('Someone already has this name.')).toBeOnTheScreen();
  });

  test('deletes a person after a confirmation that counts the assignments', async () => {
    const readProject = await openResourcesTab();
    await pressButton('More actions for Ana');
    await pressButton('Delete');
    expect(screen.getByText('They will be removed from 3 tasks.')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(readProject().assignments).toEqual([{ taskId: 'Paint', resourceId: 'Chen' }]);
  });

  test('an edit from the editor joins its undo history', async () => {
    const readProject = await openPlanWithReader(PLAN);
    await executeMenuCommand('Resources');
    await addPerson('Omar');
    await pressButton('Close');
    expect(readProject().resources).toHaveLength(3);

    await pressButton('Undo');

    expect(readProject().resources).toHaveLength(2);
  });

  test('edits from the tab and the editor in turn are all saved', async () => {
    const readProject = await openResourcesTab();

    await addPerson('Omar');
    await pressControl('tab', 'Library');
    await pressText('Test plan');
    await tapRow('Tile');
    await pressControl('checkbox', 'Omar');
    await pressButton('Save');
    await pressButton('Back');
    await pressControl('tab', 'Resources');
    await addPerson('Lena');

    const { resources, assignments } = readProject();
    expect(resources.map(({ name }) => name)).toEqual(['Ana', 'Chen', 'Omar', 'Lena']);
    expect(assignments).toContainEqual({ taskId: 'Tile', resourceId: resources[2].id });
  });
});
