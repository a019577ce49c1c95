import { readdirSync } from 'node:fs';
import path from 'node:path';

import * as api from '@/services/api/generated';
import { createShareLink, signIn } from '@/test/server/builders';

const APP_DIRECTORY = path.join(__dirname, '../../mobile/app');

/** Lists every route of the app, such as `/bookings/[bookingId]/edit`. */
export function listRoutes(): string[] {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`)
    .sort();
}

/** Signs in the demo group's admin, and adds the financial role so that every screen opens. */
export async function signInDemoAdmin() {
  const admin = await signIn('maja@example.com');
  const [group] = (await api.listGroups({ auth: admin.token })).data.items;
  await api.setMemberRoles({
    auth: admin.token,
    path: { groupId: group.id, userId: admin.userId },
    body: { roles: ['admin', 'financialAdmin'], propertyAdminOf: [] },
  });
  return { admin, group };
}

export type DemoGroup = Awaited<ReturnType<typeof signInDemoAdmin>>;

/** Fills the parameters of `route` from the demo data. */
export async function buildDemoHref({ admin, group }: DemoGroup, route: string): Promise<string> {
  const auth = admin.token;
  const request = { auth, path: { groupId: group.id } };
  const [property] = (await api.listProperties(request)).data.items;
  const today = { from: property.currentDate, to: property.currentDate };
  const albumId = await getFirstId(api.listAlbums(request));
  const invite = route.startsWith('/community')
    ? (await api.createCommunityInvite(request)).data
    : await createShareLink({ admin, group });
  const parameters: Record<string, string> = {
    albumId,
    bookingId: await getFirstId(api.listBookings({ ...request, query: today })),
    contactId: await getFirstId(api.listContacts(request)),
    guideId: await getFirstId(api.listGuides(request)),
    photoId: await getFirstId(api.listPhotos({ auth, path: { albumId } })),
    postId: await getFirstId(api.listPosts(request)),
    propertyId: property.id,
    ruleId: await getFirstId(api.listBookingRules(request)),
    token: invite.token,
    userId: admin.userId,
    year: property.currentDate.slice(0, 4),
  };
  const pathname = route.replace(/\[(\w+)\]/g, (_, name: string) => parameters[name]);
  return `${pathname}?propertyId=${property.id}`;
}

async function getFirstId(response: Promise<{ data: { items: { id: string }[] } }>) {
  return (await response).data.items[0].id;
}
