import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

// A press takes fake time, in which a list's timer can update state.
const user = userEvent.setup({
  advanceTimers: (delayMs) => {
    act(() => jest.advanceTimersByTime(delayMs));
  },
});

/** Waits for the button with the accessible name `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

/** Waits for the field labelled `label`, and replaces its text. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Waits for the tab, segment, chip or option with the accessible name `name`, and presses it. */
export async function pressControl(
  role: 'tab' | 'radio' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  await user.press(await screen.findByRole(role, { name }));
}

/** Waits for the switch with the accessible name `name`, and sets it to `value`. */
export async function setSwitch(name: string | RegExp, value: boolean): Promise<void> {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

/** Waits for a tab's top bar to show `groupName` as the current group. */
export function findGroupSwitcher(groupName: string) {
  return screen.findByRole('button', { name: `${groupName}, switch family` });
}
