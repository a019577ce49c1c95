import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useModalQueue } from './useModalQueue';

function openModal(id: string, parentId: string | null = null) {
  const { result, rerender, unmount } = renderHook(
    (isOpen: boolean) => useModalQueue({ id, parentId, isOpen }),
    { initialProps: true },
  );
  return {
    unmount,
    isVisible: () => result.current.isVisible,
    setIsOpen: rerender,
    emitDismiss: () => act(() => result.current.handleDismiss()),
  };
}

test('a modal is not visible while a sibling is open', () => {
  openModal('sheet');

  expect(openModal('dialog').isVisible()).toBe(false);
});

test('only iOS waits for the dismiss event of a closed sibling', () => {
  const sheet = openModal('sheet');
  const dialog = openModal('dialog');

  sheet.setIsOpen(false);

  expect(dialog.isVisible()).toBe(Platform.OS !== 'ios');
});

test('a modal is visible once its sibling is dismissed', () => {
  const sheet = openModal('sheet');
  const dialog = openModal('dialog');

  sheet.setIsOpen(false);
  sheet.emitDismiss();

  expect(dialog.isVisible()).toBe(true);
});

test('an unmounted modal leaves the queue', () => {
  const sheet = openModal('sheet');
  const dialog = openModal('dialog');

  sheet.unmount();

  expect(dialog.isVisible()).toBe(true);
});

test('a modal that closes before it is presented leaves the queue', () => {
  const sheet = openModal('sheet');
  openModal('menu').setIsOpen(false);
  sheet.unmount();

  expect(openModal('dialog').isVisible()).toBe(true);
});

test('a child is visible on top of its parent', () => {
  openModal('sheet');

  expect(openModal('dialog', 'sheet').isVisible()).toBe(true);
});

test('a closed parent stays visible until its child is dismissed', () => {
  const sheet = openModal('sheet');
  const dialog = openModal('dialog', 'sheet');
  sheet.setIsOpen(false);
  expect(sheet.isVisible()).toBe(true);

  dialog.setIsOpen(false);
  dialog.emitDismiss();

  expect(sheet.isVisible()).toBe(false);
});
