import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { tapRow } from '@/test/support/chartGestures';
import { openPlan } from '@/test/support/editorActions';
import { buildProject, type ProjectSpec } from '@/test/support/projectBuilders';
import { renderApp, restartApp } from '@/test/support/renderApp';
import { changeAppState, pressButton, pressControl } from '@/test/support/screenActions';

const LABEL_PROP_NAMES = ['accessibilityLabel', 'aria-label', 'aria-valuetext', 'placeholder'];

const JAPANESE_PLAN: ProjectSpec = {
  title: '台所の改装',
  tasks: [{ id: '採寸', durationDays: 3 }],
};

function createSystemLocales(...languageCodes: string[]) {
  return languageCodes.map((languageCode) => ({
    languageCode,
    languageScriptCode: null,
    languageRegionCode: null,
  }));
}

function createServicesWithLanguages(...languageCodes: string[]) {
  const services = createFakeServices();
  services.localization.setLocales(createSystemLocales(...languageCodes));
  return services;
}

/** Returns every rendered text and screen reader label, including those of hidden elements. */
function listRenderedTexts(): string[] {
  return screen.root
    .findAll((element) => typeof element.type === 'string')
    .flatMap(({ children, props }) => [
      ...children,
      ...LABEL_PROP_NAMES.map((propName) => props[propName]),
      ...(props.accessibilityActions ?? []).map(({ label }: { label?: string }) => label),
    ])
    .filter((value) => typeof value === 'string');
}

async function chooseGerman() {
  await pressControl('tab', 'Settings');
  await pressButton('Language');
  await pressControl('radio', 'Deutsch');
}

describe('acceptance check 11: the editor in Japanese', () => {
  beforeEach(() => openPlan(JAPANESE_PLAN, { settings: { language: 'ja' } }));

  test('has Japanese labels', () => {
    expect(screen.getByRole('button', { name: 'タスクを追加' })).toHaveTextContent(/タスク/);
    expect(screen.getByText('マイルストーン')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '週' })).toBeChecked();
  });

  test('has Japanese dates', () => {
    expect(screen.getByText(/2027年3月3日終了/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^採寸.*3月1日〜3月3日/)).toBeOnTheScreen();
  });

  test.each([
    ['週', ['3月1日', '火', '水']],
    ['月', ['2027年3月']],
  ])('has a Japanese time header at zoom %s', async (zoomLabel, expectedTexts) => {
    await pressControl('radio', zoomLabel);

    expect(listRenderedTexts()).toEqual(expect.arrayContaining(expectedTexts));
  });

  test('has no word in Latin letters, with its menu open', async () => {
    await pressButton('プロジェクトメニュー');

    expect(listRenderedTexts().filter((text) => /[a-z]{2}/i.test(text))).toEqual([]);
  });
});

describe('a chosen language', () => {
  test('applies at once to a screen that is already mounted', async () => {
    await renderApp({ projects: [buildProject({ tasks: [{ id: 'A', durationDays: 3 }] })] });

    await chooseGerman();
    await pressControl('tab', 'Bibliothek');

    expect(screen.getByText('Projekte')).toBeOnTheScreen();
    expect(screen.getByText('1. März – 3. März 2027')).toBeOnTheScreen();
  });

  test('overrides the system language after a restart', async () => {
    const services = await renderApp();
    await chooseGerman();
    services.localization.setLocales(createSystemLocales('ja'));

    await restartApp(services);

    expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('sets the decimal separator of a stored number', async () => {
    const tasks = [{ id: 'A', customFloat: 1250.5 }];
    await openPlan({ tasks }, { settings: { language: 'de' } });

    await tapRow('A');

    expect(screen.getByLabelText('Eigene Dezimalzahl')).toHaveDisplayValue('1250,5');
  });
});

test('the editor omits the current year from a subtitle that is too wide', async () => {
  await openPlan({ tasks: [{ id: 'A', durationDays: 3 }] }, { settings: { language: 'de' } });

  fireEvent(screen.getByText(/^Ende 3\. März 2027/), 'layout', {
    nativeEvent: { layout: { width: 176 } },
  });

  expect(screen.getByText('Ende 3. März · 0 % fertig')).toBeOnTheScreen();
});

describe('the System language setting', () => {
  test('uses the first system language that the app has', async () => {
    await renderApp({ services: createServicesWithLanguages('el', 'ja', 'en') });

    expect(screen.getByRole('tab', { name: '設定' })).toBeOnTheScreen();
  });

  test('follows a change of the system language on resume', async () => {
    const { localization } = await renderApp();

    localization.setLocales(createSystemLocales('de'));
    await changeAppState('active');

    expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
  });
});
