import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FormScreen } from '@/components/layout/FormScreen';
import { ColorSheet } from '@/components/overlay/ColorSheet';
import { DateRangeSheet } from '@/components/overlay/DateRangeSheet';
import { DateSheet } from '@/components/overlay/DateSheet';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { parseIsoDate } from '@/core/calendar/epochDay';
import { useFormGuard } from '@/hooks/useFormGuard';
import { PREVIOUS_SCREEN_TEXT, renderComponent } from '@/test/support/renderComponent';
import { advanceTime, enterText, pressButton, pressControl } from '@/test/support/screenActions';

const onResult = jest.fn();

afterEach(() => onResult.mockReset());

async function runAndSettle(action: () => unknown) {
  act(() => void action());
  await advanceTime();
}

async function renderSheets(...sheets: ReactElement[]) {
  const overlay = await renderComponent(<Text>Screen content</Text>);
  for (const sheet of sheets) await runAndSettle(() => overlay.showSheet(sheet));
}

describe('sheets', () => {
  test('hide the screen from screen readers until they close', async () => {
    await renderSheets(<Sheet title="Filter" />);
    expect(screen.queryByText('Screen content')).toBeNull();

    await pressButton('Close');

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });

  test('take the accessibility focus and return it to their opener', async () => {
    const overlay = await renderComponent(
      <Button label="Open" onPress={() => overlay.showSheet(<Sheet title="Filter" />)} />,
    );
    const getFocusTarget = () =>
      jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall?.[0];

    await pressButton('Open');
    expect(getFocusTarget()).toHaveProperty('props.role', 'heading');

    await pressButton('Close');
    expect(getFocusTarget()).toHaveProperty('props.accessibilityLabel', 'Open');
  });

  test('close one at a time on Android Back or the VoiceOver escape gesture', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSheets(<Sheet title="Filter" />, <Sheet title="Person" />);

    await runAndSettle(() => {
      if (Platform.OS === 'android') Reflect.apply(addBackListener.mock.lastCall![1], null, []);
      else fireEvent(screen.getByText('Person'), 'accessibilityEscape');
    });

    expect(screen.queryByText('Person', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Filter')).toBeOnTheScreen();
  });

  test.each([
    [30, 0],
    [200, 1],
  ])('dragged down by %d points are dismissed %d times', async (translationY, expectedCount) => {
    await renderSheets(<Sheet title="Filter" onDismiss={onResult} />);

    await runAndSettle(() =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { state: State.ACTIVE },
        { state: State.END, translationY },
      ]),
    );

    expect(onResult).toHaveBeenCalledTimes(expectedCount);
  });

  test('stay open when the user keeps unsaved changes', async () => {
    await renderSheets(<Sheet title="Callout" isDirty />);

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByText('Callout')).toBeOnTheScreen();
  });

  test('ignore a second tap while they close', async () => {
    await renderSheets(<DateSheet title="Start" value={null} onSelect={onResult} />);
    const button = screen.getByRole('button', { name: 'Today' });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(onResult.mock.calls).toEqual([[parseIsoDate('2027-03-01')]]);
  });

  test('that crashed do not render again after Restart', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const FaultySheet = () => {
      throw new Error('Injected render error');
    };
    await renderSheets(<FaultySheet />);
    logError.mockRestore();

    await pressButton('Restart');

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });
});

describe('questions, toasts and progress', () => {
  test.each([
    ['Keep dates', 'keep'],
    ['Cancel', null],
    ['Close', null],
  ])('answering a choice with %s resolves to %s', async (label, expectedValue) => {
    const { requestChoice } = await renderComponent();
    const choices = [
      { value: 'move', label: 'Move tasks' },
      { value: 'keep', label: 'Keep dates' },
    ];

    await runAndSettle(() => requestChoice({ title: 'Move?', choices }).then(onResult));
    await pressButton(label);

    expect(onResult).toHaveBeenCalledWith(expectedValue);
  });

  test('a toast is announced, and later disappears', async () => {
    const { showToast } = await renderComponent();

    await runAndSettle(() => showToast({ message: 'Copied' }));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Copied');

    await advanceTime(5000);
    expect(screen.queryByText('Copied')).toBeNull();
  });

  test('Cancel closes the progress sheet and cancels the job', async () => {
    const { showProgress } = await renderComponent();
    await runAndSettle(() =>
      showProgress({ title: 'Saving', onCancel: onResult }).setFraction(0.25),
    );
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });

    await pressButton('Cancel');

    expect(onResult).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('pickers', () => {
  test('a list of 10,000 options mounts few rows and finds the last by search', async () => {
    const options = Array.from({ length: 10_000 }, (_, value) => ({
      value,
      label: `No. ${value}`,
    }));
    await renderSheets(<OptionSheet title="Task" options={options} onSelect={onResult} />);
    expect(screen.getAllByRole('radio').length).toBeLessThan(50);

    await enterText('Search', '9999');
    await pressControl('radio', 'No. 9999');

    expect(onResult).toHaveBeenCalledWith(9999);
  });

  test('the month grid jumps to a typed year and a tapped month', async () => {
    await renderSheets(<DateSheet title="Start" value={null} onSelect={onResult} />);

    await pressButton('March 2027');
    await enterText('Year', '2031');
    await pressControl('radio', 'Nov');
    await pressButton('18 Nov 2031');

    expect(onResult).toHaveBeenCalledWith(parseIsoDate('2031-11-18'));
  });

  test('a range can be tapped end first, across months', async () => {
    await renderSheets(<DateRangeSheet title="Holiday" value={null} onSelect={onResult} />);

    for (const label of ['3 Mar 2027', 'Previous month', '22 Feb 2027', 'Done']) {
      await pressButton(label);
    }

    const [start, end] = ['2027-02-22', '2027-03-03'].map(parseIsoDate);
    expect(onResult).toHaveBeenCalledWith({ start, end });
  });

  test('a colour is accepted only as a valid hex code', async () => {
    await renderSheets(<ColorSheet title="Fill" value="#3B82F6" onSelect={onResult} />);
    await enterText('Hex code', '#12');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();

    await enterText('Hex code', '12ab9c');
    await pressButton('Done');

    expect(onResult).toHaveBeenCalledWith('#12AB9C');
  });
});

describe('a form with unsaved changes', () => {
  function DirtyForm() {
    const submitForm = useFormGuard(true);
    return (
      <FormScreen title="Edit task">
        <Button label="Save" onPress={() => submitForm(onResult)} />
      </FormScreen>
    );
  }

  test('closes after the user discards them', async () => {
    await renderComponent(<DirtyForm />);

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  });

  test('saves once on a double tap, and closes without asking', async () => {
    onResult.mockReturnValue(true);
    await renderComponent(<DirtyForm />);
    const button = screen.getByRole('button', { name: 'Save' });

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(onResult).toHaveBeenCalledTimes(1);
    expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  });
});
