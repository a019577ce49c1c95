import { render } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';

import { Stepper } from './Stepper';

test.each([
  { value: 2, button: 'Increase Guests', expectedCalls: [[3]] },
  { value: 2, button: 'Decrease Guests', expectedCalls: [[1]] },
  { value: 3, button: 'Increase Guests', expectedCalls: [] },
  { value: 1, button: 'Decrease Guests', expectedCalls: [] },
])('$button at $value stays between 1 and 3', async ({ value, button, expectedCalls }) => {
  const onChange = jest.fn();
  render(<Stepper label="Guests" value={value} min={1} max={3} onChange={onChange} />);

  await pressButton(button);

  expect(onChange.mock.calls).toEqual(expectedCalls);
});
