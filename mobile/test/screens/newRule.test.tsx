import { screen } from '@testing-library/react-native';

import { buildBookingRule } from '@/test/builders/bookingRule';
import { buildGroup } from '@/test/builders/group';
import { pickDate, pickTime } from '@/test/datePicker';
import { fillField, pressButton, pressControl, setSwitch } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { mockBookingRule } from '@/test/mockBookingRule';
import { goOffline } from '@/test/network';
import { renderApp } from '@/test/renderApp';

const EDITOR_URL = '/seasons/new?propertyId=property-1';

async function addGroup(...memberNames: string[]) {
  await pressButton('Add group');
  for (const name of memberNames) await pressControl('checkbox', name);
}

/** Saves the form and returns the body that it sent. */
async function saveRule() {
  const createRule = mockApi('createBookingRule', buildBookingRule());
  await pressButton('Save');
  await screen.findByText('Nights this season');
  return createRule.mock.lastCall?.[0].body;
}

function mockPropertyAdmin(propertyId: string) {
  const group = buildGroup({ roles: ['propertyAdmin'], propertyAdminOf: [propertyId] });
  mockApi('listGroups', { items: [group] });
}

beforeEach(() => mockBookingRule());

test('a property admin adds a season with a cap and no picking groups', async () => {
  mockPropertyAdmin('property-1');
  await renderApp('/properties/property-1/rules');

  await pressButton('Add season');
  await fillField('Season name', 'Summer');
  await pickDate('First night', '2028-06-15');
  await fillField('Nights per person', ' 14 ');

  expect(await saveRule()).toEqual({
    name: 'Summer',
    seasonStart: '2028-06-15',
    seasonEnd: '2028-08-31',
    maxNightsPerPerson: 14,
    pickingGroups: [],
  });
});

test('the admin of another property cannot open the editor', async () => {
  mockPropertyAdmin('property-2');

  await renderApp(EDITOR_URL);

  expect(await screen.findByText('Only an admin can open this')).toBeOnTheScreen();
});

test('a first start and days per turn fill in the windows', async () => {
  await renderApp(EDITOR_URL);
  await addGroup('Per', 'Elin');
  await addGroup('Maja');

  await pickDate('First turn opens, date', '2028-03-01');
  await pressButton('Decrease Days per turn');

  expect(await saveRule()).toMatchObject({
    pickingGroups: [
      { name: 'Per and Elin', windowStart: '2028-03-01T09:00', windowEnd: '2028-03-07T09:00' },
      { name: 'Maja', windowStart: '2028-03-07T09:00', windowEnd: '2028-03-13T09:00' },
    ],
    openAllAt: '2028-03-13T09:00',
  });
});

test('one window can be changed by itself', async () => {
  await renderApp(EDITOR_URL);
  await pressButton('Give each person a turn');

  await pressButton(/^2\. Per/);
  await pickTime('Turn closes, time', '07:30');

  expect((await saveRule())?.pickingGroups.map(({ windowEnd }) => windowEnd)).toEqual([
    '2027-07-10T09:00',
    '2027-07-17T07:30',
    '2027-07-24T09:00',
  ]);
});

test('a new season is named after its suggested dates', async () => {
  await renderApp(EDITOR_URL);

  expect(await saveRule()).toMatchObject({ name: 'Summer 2028', seasonStart: '2028-06-01' });
});

test('the editor names the members who have no group', async () => {
  await renderApp(EDITOR_URL);

  await addGroup('Per');

  expect(screen.getByText(/^Without a group, Maja and Elin will/)).toBeOnTheScreen();
});

test('a season without groups can have an opening date', async () => {
  await renderApp(EDITOR_URL);

  await setSwitch('Set an opening date', true);
  await pickDate('Open to everyone from, date', '2028-02-01');

  expect((await saveRule())?.openAllAt).toBe('2028-02-01T09:00');
});

test('the editor warns when picking runs into the season', async () => {
  await renderApp(EDITOR_URL);
  await addGroup('Per');

  await pickDate('First turn opens, date', '2028-05-30');

  expect(screen.getByText('The season begins before it opens to everyone')).toBeOnTheScreen();
});

test('a first night after the last night moves the whole season', async () => {
  await renderApp(EDITOR_URL);

  await pickDate('First night', '2028-12-01');

  expect(screen.getByRole('button', { name: 'Last night: Mar 2, 2029' })).toBeOnTheScreen();
});

test('a cap that is not a whole number is refused beside the field', async () => {
  await renderApp(EDITOR_URL);

  await fillField('Nights per person', '7,5');
  await pressButton('Save');

  expect(await screen.findByText('Use a whole number, like 14.')).toBeOnTheScreen();
});

describe('when the server refuses a collapsed group', () => {
  const message = 'A turn must close after it opens.';

  beforeEach(async () => {
    const error = { code: 'invalid_field', field: 'pickingGroups.1.windowEnd', message };
    mockApiError('createBookingRule', 422, error);
    await renderApp(EDITOR_URL);
    await pressButton('Give each person a turn');
    await pressButton('Save');
  });

  test('the group opens with the message, and the footer points to it', async () => {
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^2\. Per/ })).toBeExpanded();
    expect(screen.getByText('Check group 2')).toBeOnTheScreen();
  });

  test('a correction clears the message and keeps the group open', async () => {
    await pickDate('Turn closes, date', '2027-07-16');

    expect(screen.queryByText(message)).toBeNull();
    expect(screen.getByRole('button', { name: /^2\. Per/ })).toBeExpanded();
  });
});

test('an offline save keeps the draft', async () => {
  await renderApp(EDITOR_URL);
  await addGroup('Per');
  await goOffline();

  await pressButton('Save');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Per' })).toBeChecked();
});

test('closing the editor after adding a group asks first', async () => {
  const app = await renderApp('/properties/property-1/rules');
  await pressButton('Add season');
  await addGroup('Per');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/seasons/new');
});

test('Copy to next year moves the dates on and puts the first group last', async () => {
  await renderApp('/seasons/rule-1');

  await pressButton('Copy to next year');

  expect(await saveRule()).toMatchObject({
    name: 'Winter 2028–29',
    seasonStart: '2028-12-15',
    seasonEnd: '2029-03-15',
    maxNightsPerPerson: 7,
    pickingGroups: [
      { name: 'The Bergs', memberIds: ['user-1'], windowStart: '2028-06-21T09:00' },
      { name: 'Elin', memberIds: ['user-3'], windowStart: '2028-06-28T09:00' },
      { name: 'Per', memberIds: ['user-2'], windowStart: '2028-07-05T09:00' },
    ],
    openAllAt: '2028-07-12T09:00',
  });
});
