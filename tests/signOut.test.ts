import { expect, test } from 'vitest';
import { serverForFile } from '../apps/server/src/testing';
import { offline, online, TestDevice } from './testing/device';

const server = await serverForFile();
const proof = { salt: 'salt', hash: 'hash' };

async function signedIn() {
  const practice = await server.newPractice();
  const phone = await TestDevice.signedIn(server, practice.staff);
  const authorization = `Bearer ${JSON.parse(phone.secrets.tokens!).token}`;
  return {
    practice,
    phone,
    status: async () => (await server.anonymous.get('/auth/me', { authorization })).status,
  };
}

test('a sign-out made offline ends the tokens at the next contact, even after closing the app', async () => {
  const { phone, status } = await signedIn();
  phone.network = offline;
  await phone.device.signOut();
  await phone.launch();
  expect(await status()).toBe(200);

  phone.network = online;
  await phone.device.resume();
  expect(await status()).toBe(401);
  expect([...phone.rows.keys()].filter((name) => name.startsWith('ended'))).toEqual([]);
});

test.each(['staff', 'clinician'])(
  'a new sign-in, as %s, ends the earlier tokens and what unlocked them',
  async (role) => {
    const { practice, phone, status } = await signedIn();
    await phone.device.keepPasswordProof(proof);
    await phone.signIn(practice[role]);
    await expect.poll(status).toBe(401);
    expect(await phone.device.passwordProof()).toBeUndefined();
  },
);

test('once a device hears that its session was ended elsewhere, the old password unlocks nothing', async () => {
  const { practice, phone } = await signedIn();
  await phone.device.keepPasswordProof(proof);
  expect(await phone.device.passwordProof()).toEqual(proof);
  await server.services.db.deleteFrom('sessions').where('user_id', '=', practice.staff.user.id).execute();
  await phone.device.refreshAccount().catch(() => undefined);
  await expect.poll(() => phone.state.status).toBe('signed_out');
  expect(await phone.device.passwordProof()).toBeUndefined();
});
