import axios from 'axios';

import { apiUrl } from '@/services/api/apiUrl';

type Email = { subject: string; text: string };

/** Returns the code in the latest email that the server sent to the address `to`. */
export async function getSignInCode(to: string): Promise<string> {
  const { data } = await axios.get<{ items: Email[] }>(`${apiUrl}/dev/mail`, { params: { to } });
  const code = data.items.at(-1)?.text.match(/\d{4} \d{4}/)?.[0];
  if (!code) throw new Error(`The latest email to ${to} holds no sign-in code`);
  return code;
}
