import { expect, test } from 'vitest';
import { newEmail, outcome, password } from '../accounts/testing/server';
import { ok, serverForFile } from '../../testing';
import { issueSetupLink } from './setup';

const { services, anonymous } = await serverForFile();
const details = {
  practice_name: 'Test Clinic',
  billing_contact: 'Test Billing',
  seat_count: 2,
  name: 'Test Founder',
  password,
};
const setUp = (token) => anonymous.post('/auth/setup', { token, email: newEmail(), ...details });

test('of the set-up links that several servers print, one works, once', async () => {
  const links = [await issueSetupLink(services), await issueSetupLink(services)];
  expect(outcome(await setUp('guessed'))).toBe('422 link_invalid');
  const answers = await Promise.all(links.map((link) => setUp(link.split('#')[1])));
  expect(answers.map(outcome).sort()).toEqual(['200', '422 link_invalid']);
  const held = answers
    .flatMap(({ body }) => body.memberships ?? [])
    .map(({ role, clinical_lead }) => [role, clinical_lead]);
  expect(held.sort()).toEqual([
    ['admin', false],
    ['clinician', true],
  ]);
  expect(ok(await anonymous.get('/auth/options')).needs_setup).toBe(false);
});

test('without a mail server, asking for a magic link says so', async () => {
  expect(outcome(await anonymous.post('/auth/magic-link', { email: newEmail() }))).toBe('409 no_mail');
});
