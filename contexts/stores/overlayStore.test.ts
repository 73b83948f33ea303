import { createElement, Fragment } from 'react';

import { createOverlayStore, getTopSheetId } from './overlayStore';

const SHEET = createElement(Fragment);

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.fn();

  createOverlayStore(dismissKeyboard).actions.showSheet(SHEET);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('opening a sheet removes an earlier toast', () => {
  const { actions, getState } = createOverlayStore(jest.fn());
  actions.showToast({ message: 'Copied' });

  actions.showSheet(SHEET);

  expect(getState().toast).toBeNull();
});

test('closing a progress sheet twice leaves the sheet below it open', () => {
  const { actions, getState } = createOverlayStore(jest.fn());
  actions.showSheet(SHEET);
  const lowerSheetId = getState().sheets[0].id;
  const progress = actions.showProgress({ title: 'Saving', onCancel: jest.fn() });

  progress.close();
  progress.close();

  expect(getTopSheetId(getState())).toBe(lowerSheetId);
});
