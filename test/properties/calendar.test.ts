import { execFileSync } from 'node:child_process';

const SCRIPT_PATH = require.resolve('./checkCalendar');
const TIME_ZONES = ['America/New_York', 'Europe/Berlin', 'Pacific/Auckland'];

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  let report: unknown;

  beforeAll(() => {
    const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' } as const;
    report = JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH], options));
  });

  test('the calendar agrees with a day-by-day version', () => {
    expect(report).toMatchObject({ timeZone, failure: null });
  });

  test('three days from Friday 12 March end on Tuesday 16 March', () => {
    expect(report).toMatchObject({ endOfThreeDaysFrom12March: '2027-03-16' });
  });
});
