import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, PixelRatio, Platform, StyleSheet } from 'react-native';

import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider';
import { ListRow } from '@/components/ui/ListRow';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { renderComponent } from '@/test/support/renderComponent';
import { runAction } from '@/test/support/screenActions';

const onResult = jest.fn();

afterEach(() => onResult.mockReset());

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
    await runAction(() => DeviceEventEmitter.emit('keyboardDidHide'));
    expect(screen.getByTestId('form')).toHaveStyle({ paddingBottom: 0 });
  });
});
