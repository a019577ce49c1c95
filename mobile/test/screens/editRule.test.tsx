import { screen } from '@testing-library/react-native';

import { buildBookingRule, buildPickingGroup } from '@/test/builders/bookingRule';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { mockBookingRule } from '@/test/mockBookingRule';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

const EDITOR_URL = '/seasons/rule-1/edit';

/** Saves the form and returns the body that it sent. */
async function saveRule(buttonName = 'Save') {
  const updateRule = mockApi('updateBookingRule', buildBookingRule());
  await pressButton(buttonName);
  await screen.findByText('Nights this season');
  return updateRule.mock.lastCall?.[0].body;
}

beforeEach(() => mockBookingRule());

test('a moved group keeps its ID and takes the window of its new position', async () => {
  await renderApp(EDITOR_URL);

  await pressButton('Move Elin');
  await pressButton('Move up');

  expect((await saveRule())?.pickingGroups).toMatchObject([
    { id: 'picking-group-per', windowStart: '2027-06-21T09:00' },
    { id: 'picking-group-elin', windowStart: '2027-06-28T09:00' },
    { id: 'picking-group-maja', windowStart: '2027-07-05T09:00' },
  ]);
});

test('a removed group is left out', async () => {
  await renderApp(EDITOR_URL);

  await pressButton(/^3\. Elin/);
  await pressButton('Remove group');

  expect((await saveRule())?.pickingGroups).toMatchObject([{ name: 'Per' }, { name: 'The Bergs' }]);
});

test('a group that is named after its members follows them', async () => {
  await renderApp(EDITOR_URL);

  await pressButton(/^1\. Per/);
  await pressControl('checkbox', 'Elin');

  expect((await saveRule())?.pickingGroups[0].name).toBe('Per and Elin');
});

test('a cleared cap is left out', async () => {
  await renderApp(EDITOR_URL);

  await fillField('Nights per person', '');

  expect(await saveRule()).not.toHaveProperty('maxNightsPerPerson');
});

test('someone who has left the family is dropped from their group', async () => {
  mockBookingRule({ pickingGroups: [buildPickingGroup({ memberIds: ['user-1', 'former-user'] })] });
  await renderApp(EDITOR_URL);

  expect((await saveRule())?.pickingGroups[0].memberIds).toEqual(['user-1']);
});

describe('when someone else saves during the edit', () => {
  async function saveWithConflict() {
    mockApiError('updateBookingRule', 409, { code: 'conflict', message: 'Someone changed this.' });
    await pressButton('Save');
    await screen.findByText('Someone changed this.');
  }

  beforeEach(async () => {
    await renderApp(EDITOR_URL);
    await fillField('Season name', 'My winter');
    mockBookingRule({ name: 'Their winter', version: 2 });
    await emitRealtimeEvent('bookingRule.updated');
  });

  test('the save names the version that the edit started from', async () => {
    expect((await saveRule())?.version).toBe(1);
  });

  test('the refused edit can replace theirs', async () => {
    await saveWithConflict();

    expect(await saveRule('Replace their changes')).toMatchObject({
      name: 'My winter',
      version: 2,
    });
  });

  test('their version can be loaded', async () => {
    await saveWithConflict();

    await pressButton('Load');

    expect(await saveRule()).toMatchObject({ name: 'Their winter', version: 2 });
  });
});
