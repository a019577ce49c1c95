import { client } from '@/services/api/generated/client.gen';

type Email = { subject: string; text: string; html: string };

/** Returns the emails that the server has sent to the address `to`, oldest first. */
export async function listEmails(to: string): Promise<Email[]> {
  const { data } = await client.get<{ 200: { items: Email[] } }, unknown, true>({
    url: '/dev/mail',
    query: { to },
  });
  return data.items;
}

/** Returns the latest sign-in code sent to the address `to`. */
export function getSignInCode(to: string): Promise<string> {
  return findLatestMatch(to, /^\d{4} \d{4}$/m);
}

/** Returns the latest sign-in or invite link sent to the address `to`. */
export function getEmailLink(to: string): Promise<string> {
  return findLatestMatch(to, /^http\S+\/(verify|invite)\S+$/m);
}

async function findLatestMatch(to: string, pattern: RegExp): Promise<string> {
  const emails = await listEmails(to);
  const match = emails.flatMap(({ text }) => text.match(pattern)?.[0] ?? []).at(-1);
  if (!match) throw new Error(`No email to ${to} matches ${pattern}`);
  return match;
}
