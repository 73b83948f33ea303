import { parsePredecessors } from './predecessor';

describe('parsePredecessors', () => {
  const keys = ['2', '4', 'KAN-24', 'Sand, then paint'];
  const resolveRow = (key: string) => (keys.includes(key) ? keys.indexOf(key) : null);

  test.each([
    ['4,2', [1, 0]],
    ['4;;2;9', [1, 0, null]],
    ['4; 2', [1, 0]],
    ['4 2', [1, 0]],
    ['4FS+2d,2', [1, 0]],
    ['4+1,2SS', [1, 0]],
    ['KAN-24, 2', [2, 0]],
    ['Sand, then paint;2', [3, 0]],
    ['2-4', [null]],
  ])('resolves %s to the rows %j', (text, expected) => {
    expect(parsePredecessors(text, resolveRow).map(({ rowIndex }) => rowIndex)).toEqual(expected);
  });

  test.each([
    ['4+3d', 'finishToStart', 3],
    ['4-1d', 'finishToStart', -1],
    ['4FS+2 days', 'finishToStart', 2],
    ['4EA-5t', 'finishToStart', -5],
    ['4EA+1,5 Tage', 'finishToStart', 2],
    ['4AA', 'startToStart', 0],
    ['4CC', 'startToStart', 0],
    ['4EE', 'finishToFinish', 0],
    ['4AE', 'startToFinish', 0],
    ['4-SS=P2D', 'startToStart', 2],
    ['4FS+50%', 'finishToStart', null],
  ])('reads %s as %s with the lag %p', (text, type, lagDays) => {
    expect(parsePredecessors(text, resolveRow)).toEqual([{ text, rowIndex: 1, type, lagDays }]);
  });
});
