import { act, render, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';

import { Button } from './Button';

function createPendingAction() {
  let resolvePromise = () => {};
  const onPress = jest.fn(() => new Promise<void>((resolve) => (resolvePromise = resolve)));
  return { onPress, resolveAction: () => act(async () => resolvePromise()) };
}

test('a second press is ignored while the first is pending', async () => {
  const { onPress } = createPendingAction();
  render(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();
});

test('a press is accepted again once the first has resolved', async () => {
  const { onPress, resolveAction } = createPendingAction();
  render(<Button label="Save" onPress={onPress} />);
  await pressButton('Save');
  await resolveAction();

  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([{ isLoading: true }, { disabled: true }])(
  'a press is ignored with %j',
  async (props) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...props} />);

    await pressButton('Save');

    expect(onPress).not.toHaveBeenCalled();
  },
);
