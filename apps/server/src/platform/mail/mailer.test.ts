import { expect, onTestFinished, test } from 'vitest';
import { smtpMailer, withTlsRequired } from './mailer';
import { startInbox } from './testing/inbox';

const mail = { to: 'someone@test.example', subject: 'Sign in', text: 'A link' };

test.each(['', '?ignoreTLS=true', '?requireTLS=false&opportunisticTLS=true'])(
  'mail to another machine is not sent if that offers no TLS, also with "%s"',
  async (query) => {
    const inbox = await startInbox();
    onTestFinished(async () => void (await inbox.close()));
    // The settings for a distant server, pointed at this one.
    const { search } = new URL(withTlsRequired(`smtp://mail.test.example:587${query}`));
    await expect(smtpMailer(inbox.url + search, 'from@test.example').send(mail)).rejects.toThrow(/TLS/);
    expect(inbox.unreadBy(mail.to)).toEqual([]);
  },
);

test('only loopback goes without', () => {
  const needsTls = (host: string) => withTlsRequired(`smtp://user:pass@${host}:25`).includes('requireTLS');
  expect(['localhost', '127.0.0.1', '[::1]'].filter(needsTls)).toEqual([]);
  expect(['127.0.0.1.test.example', 'localhost.test.example', '10.0.0.1'].every(needsTls)).toBe(true);
});
