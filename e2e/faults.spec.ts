import { randomUUID } from 'node:crypto';

import * as api from '@/services/api/generated';
import { createBooking, type Account } from '@/test/server/builders';
import { createGroupWithRate } from '@/test/server/costs';
import { addDays } from '@/utils/dates';

import { getBookingBar } from './support/calendar';
import { buildStorageState } from './support/fixtures';
import { getVisibleText } from './support/interactions';
import type { MailServer } from './support/mailServer';
import { expect, test, type ProductionFixtures } from './support/productionServer';

type Fault = (fixtures: Pick<ProductionFixtures, 'database' | 'server'>) => Promise<void>;
type GroupFixture = Awaited<ReturnType<typeof createGroupWithRate>>;

const FAULTS: Record<string, Fault> = {
  'the server process is killed': ({ server }) => server.killAndRestart(),
  'the database connections are terminated': ({ database }) => database.terminateConnections(),
};
const NEXT_YEAR = new Date().getFullYear() + 1;
const BOOKING_COUNT = 100;
const NIGHTLY_RATE = 100;

for (const [description, injectFault] of Object.entries(FAULTS)) {
  test(`each acknowledged booking is stored with its charge when ${description}`, async ({
    database,
    mailServer,
    server,
  }) => {
    const fixture = await createGroupWithRate(await createAccount(mailServer));
    const saves = Array.from({ length: BOOKING_COUNT }, (_, index) =>
      bookNightWithRetries(fixture, addDays(`${NEXT_YEAR}-02-01`, index)),
    );

    await Promise.race(saves);
    await injectFault({ database, server });
    const acknowledgedIds = await Promise.all(saves);

    const request = { auth: fixture.admin.token, path: { groupId: fixture.group.id } };
    const query = { from: `${NEXT_YEAR}-01-01`, to: `${NEXT_YEAR}-12-31` };
    const { data: bookings } = await api.listBookings({ ...request, query });
    expect(bookings.items.map(({ id }) => id)).toEqual(acknowledgedIds);
    const { data: ledger } = await api.listBalances(request);
    expect(Number(ledger.items[0].balances[0].charged)).toBe(BOOKING_COUNT * NIGHTLY_RATE);
  });

  test(`an open calendar refetches by itself after ${description}`, async ({
    browser,
    database,
    mailServer,
    server,
  }) => {
    const fixture = await createGroupWithRate(await createAccount(mailServer));
    const page = await browser.newPage({
      storageState: buildStorageState(server.url, fixture.admin),
    });
    await page.goto(`/app/calendar?month=${NEXT_YEAR}-07`);
    await expect(getVisibleText(page, 'No stays')).toBeVisible();

    await injectFault({ database, server });
    await bookNightWithRetries(fixture, `${NEXT_YEAR}-07-03`);

    await expect(getBookingBar(page, 'You, Lake House, Jul 3 – 4')).toBeVisible();
    await page.close();
  });
}

async function createAccount(mailServer: MailServer): Promise<Account> {
  const email = 'maja@example.com';
  await api.requestSignIn({ body: { email } });
  const linkParameters = Object.fromEntries(mailServer.getSignInLink(email).searchParams);
  const { token, user } = (await api.verifySignIn({ body: linkParameters })).data;
  await api.updateCurrentUser({ auth: token, body: { displayName: 'Maja Berg' } });
  return { token, userId: user.id };
}

/** Repeats a save with one ID, as the app's form does, and returns the ID once it is acknowledged. */
async function bookNightWithRetries(fixture: GroupFixture, checkIn: string): Promise<string> {
  const input = { id: randomUUID(), checkIn, checkOut: addDays(checkIn, 1) };
  await expect(() => createBooking(fixture, fixture.admin, input)).toPass();
  return input.id;
}
