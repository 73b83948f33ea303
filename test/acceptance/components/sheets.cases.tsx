import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DateSheet } from '@/components/overlay/DateSheet';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { parseIsoDate } from '@/core/calendar/epochDay';
import { renderComponent, renderSheets } from '@/test/support/renderComponent';
import { doubleTapButton, pressButton, runAction } from '@/test/support/screenActions';

const onResult = jest.fn();

afterEach(() => onResult.mockReset());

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

    await runAction(() => {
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

    await runAction(() =>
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
