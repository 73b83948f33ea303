import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { renderComponent } from '@/test/support/renderComponent';
import { advanceTime, pressButton, runAction } from '@/test/support/screenActions';

const onResult = jest.fn();
const UNDO_TOAST = { message: 'Deleted', action: { label: 'Undo', onPress: onResult } };
const announceMessage = jest.mocked(
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility,
);

afterEach(() => onResult.mockReset());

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

    await runAction(() => requestChoice({ title: 'Move?', choices }).then(onResult));
    await pressButton(label);

    expect(onResult).toHaveBeenCalledWith(expectedValue);
  });

  test('a toast is announced, and later disappears', async () => {
    const { showToast } = await renderComponent();

    await runAction(() => showToast({ message: 'Copied' }));
    expect(announceMessage.mock.lastCall?.[0]).toBe('Copied');

    await advanceTime(5000);
    expect(screen.queryByText('Copied')).toBeNull();
  });

  test('a toast with an action disappears within 10 seconds', async () => {
    const { showToast } = await renderComponent();
    await runAction(() => showToast(UNDO_TOAST));

    await advanceTime(10_000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('a toast with an action stays longer for a screen reader', async () => {
    const services = createFakeServices();
    services.systemUi.isScreenReaderEnabled.mockResolvedValue(true);
    const { showToast } = await renderComponent(null, services);
    await runAction(() => showToast(UNDO_TOAST));

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('a toast is announced after a closing sheet has returned the focus', async () => {
    const overlay = await renderComponent(
      <Button label="Open" onPress={() => overlay.showSheet(<Sheet title="Actions" />)} />,
    );
    await pressButton('Open');

    await runAction(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Close' }));
      overlay.showToast({ message: 'Deleted' });
    });

    const focusCallOrder = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock
      .invocationCallOrder;
    expect(announceMessage.mock.invocationCallOrder.at(-1)).toBeGreaterThan(focusCallOrder.at(-1)!);
  });

  test('Cancel closes the progress sheet and cancels the job', async () => {
    const { showProgress } = await renderComponent();
    await runAction(() => showProgress({ title: 'Saving', onCancel: onResult }).setFraction(0.25));
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });

    await pressButton('Cancel');

    expect(onResult).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});
