import { listRowActionNames } from './rowActions';

const LEAF = {
  isParent: false,
  isCollapsed: false,
  isDimmed: false,
  isSelected: false,
  durationDays: 2,
};

test('a one-day task cannot be shortened', () => {
  expect(listRowActionNames({ ...LEAF, durationDays: 1 })).not.toContain('shorten');
});

test('a milestone cannot be lengthened', () => {
  expect(listRowActionNames({ ...LEAF, durationDays: 0 })).not.toContain('lengthen');
});

test('a collapsed group can be expanded', () => {
  expect(listRowActionNames({ ...LEAF, isParent: true, isCollapsed: true })).toContain('expand');
});

test('a dimmed heading can only be collapsed', () => {
  expect(listRowActionNames({ ...LEAF, isParent: true, isDimmed: true })).toEqual(['collapse']);
});
