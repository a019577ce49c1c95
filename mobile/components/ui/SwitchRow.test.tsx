import { render, screen, userEvent } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

test.each([
  { disabled: false, expectedCalls: [[true]] },
  { disabled: true, expectedCalls: [] },
])(
  'pressing the title toggles unless disabled ($disabled)',
  async ({ disabled, expectedCalls }) => {
    const onChange = jest.fn();
    render(<SwitchRow title="Email" value={false} disabled={disabled} onChange={onChange} />);

    await userEvent.press(screen.getByText('Email'));

    expect(onChange.mock.calls).toEqual(expectedCalls);
  },
);
