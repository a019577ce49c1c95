import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '@/test/interactions';
import { renderComponent } from '@/test/renderComponent';

import { ReorderableList } from './ReorderableList';
import { ReorderHandle } from './ReorderHandle';

const NAMES = ['Maja', 'Per', 'Elin'];
const ROW_HEIGHT = 60;

function getHandle(name: string) {
  return screen.getByRole('button', { name: `Move ${name}` });
}

function renderList() {
  const onMove = jest.fn();
  renderComponent(
    <ReorderableList
      items={NAMES}
      getKey={(name) => name}
      renderItem={(name) => <ReorderHandle label={name} />}
      onMove={onMove}
    />,
  );
  for (const name of NAMES) {
    fireEvent(getHandle(name), 'layout', { nativeEvent: { layout: { height: ROW_HEIGHT } } });
  }
  return onMove;
}

async function dragFirstRow(translationY: number, finalState: State = State.END) {
  // The gesture receives its latest callbacks in a microtask.
  await act(async () => {});
  act(() =>
    fireGestureHandler(getByGestureTestId('reorder-0'), [
      { state: State.ACTIVE, translationY },
      { state: finalState, translationY },
    ]),
  );
}

test('a row that is dragged past the next one takes its position', async () => {
  const onMove = renderList();

  await dragFirstRow(ROW_HEIGHT);

  expect(onMove).toHaveBeenCalledWith(0, 1);
});

test('an interrupted drag moves nothing', async () => {
  const onMove = renderList();

  await dragFirstRow(ROW_HEIGHT, State.CANCELLED);

  expect(onMove).not.toHaveBeenCalled();
});

test('a tap on the handle moves the row without dragging', async () => {
  const onMove = renderList();

  await pressButton('Move Elin');
  await pressButton('Move to top');

  expect(onMove).toHaveBeenCalledWith(2, 0);
});

test('a screen reader action moves the row', () => {
  const onMove = renderList();

  fireEvent(getHandle('Per'), 'accessibilityAction', { nativeEvent: { actionName: 'Move down' } });

  expect(onMove).toHaveBeenCalledWith(1, 2);
});

test('the first row cannot move up', async () => {
  renderList();

  await pressButton('Move Maja');

  expect(screen.queryByText('Move up')).toBeNull();
});
