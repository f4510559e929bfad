import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Received {
  to: string;
  subject: string;
  text: string;
  link: string;
  token: string;
  code: string;
}

/** A real SMTP server on a free port. While `down`, it turns connections away. */
export async function startInbox() {
  const unread: Received[] = [];
  const state = { down: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(state.down ? new Error('Down') : undefined),
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '' } = await simpleParser(stream);
      const link = /^http\S+/m.exec(text)?.[0] ?? '';
      const code = /: (\d{6})$/m.exec(text)?.[1] ?? '';
      unread.push({ to: envelope.rcptTo[0].address, subject, text, link, token: link.split('#')[1], code });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const unreadBy = (address: string) => unread.filter(({ to }) => to === address);
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    state,
    unreadBy,
    /** Waits for the next mail to this address. */
    async next(address: string): Promise<Received> {
      for (let waited = 0; waited < 1000; waited += 1) {
        const [mail] = unreadBy(address);
        if (mail) return unread.splice(unread.indexOf(mail), 1)[0]!;
        await sleep(10);
      }
      throw new Error(`No mail came for ${address}.`);
    },
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}
