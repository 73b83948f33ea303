import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  PixelRatio,
  Platform,
  StyleSheet,
} from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FormScreen } from '@/components/layout/FormScreen';
import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider';
import { ColorSheet } from '@/components/overlay/ColorSheet';
import { DateRangeSheet } from '@/components/overlay/DateRangeSheet';
import { DateSheet } from '@/components/overlay/DateSheet';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { parseIsoDate } from '@/core/calendar/epochDay';
import { useFormGuard } from '@/hooks/useFormGuard';
import { PREVIOUS_SCREEN_TEXT, renderComponent } from '@/test/support/renderComponent';
import { advanceTime, enterText, pressButton, pressControl } from '@/test/support/screenActions';

const onResult = jest.fn();
const announceMessage = jest.mocked(
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility,
);

afterEach(() => onResult.mockReset());

async function runAndSettle(action: () => unknown) {
  act(() => void action());
  await advanceTime();
}

/** Both presses arrive before the next render, as they do while the JavaScript thread is busy. */
function doubleTapButton(name: string) {
  const button = screen.getByRole('button', { name });
  return runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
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

    await doubleTapButton('Today');

    expect(onResult.mock.calls).toEqual([[parseIsoDate('2027-03-01')]]);
  });

  test('open once on a double tap', async () => {
    const overlay = await renderComponent(
      <Button label="Open" onPress={() => overlay.showSheet(<Sheet title="Filter" />)} />,
    );

    await doubleTapButton('Open');

    expect(screen.getAllByText('Filter', { includeHiddenElements: true })).toHaveLength(1);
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
    expect(announceMessage.mock.lastCall?.[0]).toBe('Copied');

    await advanceTime(5000);
    expect(screen.queryByText('Copied')).toBeNull();
  });

  test('a toast is announced after a closing sheet has returned the focus', async () => {
    const overlay = await renderComponent(
      <Button label="Open" onPress={() => overlay.showSheet(<Sheet title="Actions" />)} />,
    );
    await pressButton('Open');

    await runAndSettle(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Close' }));
      overlay.showToast({ message: 'Deleted' });
    });

    const focusCallOrder = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock
      .invocationCallOrder;
    expect(announceMessage.mock.invocationCallOrder.at(-1)).toBeGreaterThan(focusCallOrder.at(-1)!);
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

describe('a form screen', () => {
  test('closes on the VoiceOver escape gesture', async () => {
    await renderComponent(
      <FormScreen title="Edit task">
        <Text>Fields</Text>
      </FormScreen>,
    );

    await runAndSettle(() => fireEvent(screen.getByText('Fields'), 'accessibilityEscape'));

    expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  });

  test('ignores a tap that arrives after it was left', async () => {
    function CancelButton() {
      const navigation = useNavigation();
      return (
        <Button
          label="Cancel"
          onPress={() => {
            navigation.goBack();
            onResult();
          }}
        />
      );
    }
    await renderComponent(<CancelButton />);

    await doubleTapButton('Cancel');

    expect(onResult).toHaveBeenCalledTimes(1);
  });
});

test('a row moves its value into the subtitle at a large font scale', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });

  await renderComponent(<ListRow title="Deadline" value="5 Mar" subtitle="Missed" />);

  expect(screen.getByText('5 Mar · Missed')).toBeOnTheScreen();
});

describe('platform differences', () => {
  test('only Android lists the standard actions of an adjustable control', async () => {
    await renderComponent(<Slider label="Done" value={0} min={0} max={100} onChange={onResult} />);

    expect(screen.getByLabelText('Done')).toHaveProp(
      'accessibilityActions',
      Platform.select({ android: [{ name: 'increment' }, { name: 'decrement' }], ios: [] }),
    );
  });

  test('only Android drops the line height of text beyond its maximum font scale', async () => {
    const getFontScale = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
    await renderComponent(<Text maxFontSizeMultiplier={1.3}>Label</Text>);
    getFontScale.mockRestore();

    const { lineHeight } = StyleSheet.flatten(screen.getByText('Label').props.style);
    expect(lineHeight).toBe(Platform.select({ android: undefined, ios: 21 }));
  });

  test('only Android pads for a keyboard that was open before the screen mounted', async () => {
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
    await renderComponent(<KeyboardAvoider testID="form" />);

    expect(screen.getByTestId('form')).toHaveStyle({
      paddingBottom: Platform.select({ android: 300, ios: 0 }),
    });
    await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide'));
    expect(screen.getByTestId('form')).toHaveStyle({ paddingBottom: 0 });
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

    await doubleTapButton('Save');

    expect(onResult).toHaveBeenCalledTimes(1);
    expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  });
});
