import { screen } from '@testing-library/react-native';

import { ColorSheet } from '@/components/overlay/ColorSheet';
import { DateRangeSheet } from '@/components/overlay/DateRangeSheet';
import { DateSheet } from '@/components/overlay/DateSheet';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { parseIsoDate } from '@/core/calendar/epochDay';
import { renderSheets } from '@/test/support/renderComponent';
import { enterText, pressButton, pressControl } from '@/test/support/screenActions';

const onResult = jest.fn();

afterEach(() => onResult.mockReset());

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

  test('a color is accepted only as a valid hex code', async () => {
    await renderSheets(<ColorSheet title="Fill" value="#3B82F6" onSelect={onResult} />);
    await enterText('Hex code', '#12');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();

    await enterText('Hex code', '12ab9c');
    await pressButton('Done');

    expect(onResult).toHaveBeenCalledWith('#12AB9C');
  });
});
