import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { FormScreen } from '@/components/layout/FormScreen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormGuard } from '@/hooks/useFormGuard';
import { PREVIOUS_SCREEN_TEXT, renderComponent } from '@/test/support/renderComponent';
import { doubleTapButton, pressButton, runAction } from '@/test/support/screenActions';

const onResult = jest.fn();

afterEach(() => onResult.mockReset());

describe('a form screen', () => {
  test('closes on the VoiceOver escape gesture', async () => {
    await renderComponent(
      <FormScreen title="Edit task">
        <Text>Fields</Text>
      </FormScreen>,
    );

    await runAction(() => fireEvent(screen.getByText('Fields'), 'accessibilityEscape'));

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
