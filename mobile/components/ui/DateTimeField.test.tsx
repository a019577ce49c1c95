import { screen } from '@testing-library/react-native';

import { pickDate, pickTime } from '@/test/datePicker';
import { setDeviceTimeZone } from '@/test/deviceTimeZone';
import { renderComponent } from '@/test/renderComponent';

import { DateTimeField } from './DateTimeField';

function renderField(value: string) {
  const onChange = jest.fn();
  renderComponent(<DateTimeField label="Opens" value={value} onChange={onChange} />);
  return onChange;
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'picking a date keeps the time on a device in %s',
  async (timeZone) => {
    setDeviceTimeZone(timeZone);
    const onChange = renderField('2027-03-01T09:00');

    await pickDate('Opens, date', '2027-08-01');

    expect(onChange).toHaveBeenCalledWith('2027-08-01T09:00');
  },
);

test('a time that the device’s own DST change skips can be picked', async () => {
  setDeviceTimeZone('America/Los_Angeles');
  const onChange = renderField('2027-03-14T09:00');

  await pickTime('Opens, time', '02:30');

  expect(onChange).toHaveBeenCalledWith('2027-03-14T02:30');
});

test('each button is named with its value', () => {
  renderField('2027-03-01T21:05');

  expect(screen.getByRole('button', { name: 'Opens, date: Mar 1, 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Opens, time: 21:05' })).toBeOnTheScreen();
});
