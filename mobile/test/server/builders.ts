import { randomInt, randomUUID } from 'node:crypto';

import * as api from '@/services/api/generated';

import { getSignInCode } from './mail';

// Shared by Jest and Playwright, so nothing here may import React Native.
// Every test creates its own accounts and groups, because test files share one server.

/** A `session` for `renderApp` or `openApp`. To call the API as this user, pass `auth: account.token`. */
export type Account = { token: string; userId: string };

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Gives a device its own client IP, because sign-in emails are limited per IP. */
export function createClientHeaders() {
  return { 'X-Forwarded-For': `192.0.2.${randomInt(1, 255)}` };
}

export async function signIn(email: string): Promise<Account> {
  await api.requestSignIn({ headers: createClientHeaders(), body: { email } });
  const { data } = await api.verifySignIn({ body: { email, code: await getSignInCode(email) } });
  return { token: data.token, userId: data.user.id };
}

export async function createAccount(displayName: string): Promise<Account> {
  const account = await signIn(createUniqueEmail());
  await api.updateCurrentUser({ auth: account.token, body: { displayName } });
  return account;
}

/** Creates "Lindqvist family" with the admin Maja Berg and the property Lake House. */
export async function createGroupWithProperty(existingAdmin?: Account) {
  const admin = existingAdmin ?? (await createAccount('Maja Berg'));
  const { data: group } = await api.createGroup({
    auth: admin.token,
    body: { name: 'Lindqvist family' },
  });
  const { data: property } = await api.createProperty({
    auth: admin.token,
    path: { groupId: group.id },
    body: { name: 'Lake House', color: '#2563eb', timezone: 'America/Toronto' },
  });
  return { admin, group, property };
}

type GroupFixture = { admin: Account; group: api.Group };

export async function createShareLink({ admin, group }: GroupFixture): Promise<api.Invite> {
  const { data: invite } = await api.createInvite({
    auth: admin.token,
    path: { groupId: group.id },
    body: { kind: 'link' },
  });
  return invite;
}

/** Creates an account that has joined the fixture's group without a role. */
export async function addMember(fixture: GroupFixture, displayName: string): Promise<Account> {
  const member = await createAccount(displayName);
  const { token } = await createShareLink(fixture);
  await api.acceptInvite({ auth: member.token, path: { token } });
  return member;
}

/** Books the fixture's property for `owner`, by default for two guests. */
export async function createBooking(
  { property }: { property: api.Property },
  owner: Account,
  input: Partial<api.BookingCreation> & Pick<api.BookingInput, 'checkIn' | 'checkOut'>,
): Promise<api.Booking> {
  const { data: booking } = await api.createBooking({
    auth: owner.token,
    path: { groupId: property.groupId },
    body: { id: randomUUID(), propertyId: property.id, guests: 2, ...input },
  });
  return booking;
}
