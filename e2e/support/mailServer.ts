import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type MailServer = {
  port: number;
  /** Returns the sign-in link in the latest email to the address `to`. */
  getSignInLink: (to: string) => URL;
  stop: () => Promise<void>;
};

/** Starts an SMTP server on a free port of `host`. It keeps the emails that it receives. */
export async function startMailServer(host: string): Promise<MailServer> {
  const latestEmails = new Map<string, ParsedMail>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((email) => {
        for (const { address } of envelope.rcptTo) latestEmails.set(address, email);
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, host);
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    getSignInLink(to) {
      const link = latestEmails.get(to)?.text?.match(/^http\S+\/verify\S+$/m)?.[0];
      if (!link) throw new Error(`The latest email to ${to} has no sign-in link`);
      return new URL(link);
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
