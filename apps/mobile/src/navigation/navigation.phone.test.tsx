import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '@/services/device';
import { launch, press, serverForFile, signIn } from '@/testing/app';

const clinic = serverForFile();
const heading = (name: string) => screen.findByRole('heading', { name });

beforeEach(async () => {
  await device.start();
  await device.setServer(clinic.origin);
});

test('a link opened while signed out is followed after signing in', async () => {
  const app = await launch('/admin/audit');
  await screen.findByLabelText('Password');
  expect(app.getPathname()).toBe('/sign-in');
  fireEvent.changeText(screen.getByLabelText('E-mail'), clinic.emails.admin);
  fireEvent.changeText(screen.getByLabelText('Password'), clinic.password);
  await press('button', 'Sign in');
  expect(await heading('Audit log')).toBeVisible();
});

test('an admin has no Review tab, opens members and settings, and signs out', async () => {
  await signIn(clinic, 'admin');
  await launch('/admin');
  await screen.findByText('Test clinician');
  expect(screen.queryByRole('tab', { name: /Review/ })).toBeNull();
  await press('tab', 'Settings');
  await press('button', 'Sign out');
  expect(await screen.findByLabelText('Password')).toBeVisible();
});

test('a clinician is told how many home sets wait, and opens the list', async () => {
  await signIn(clinic, 'clinician');
  await launch('/settings');
  await press('tab', 'Review, 1 waiting');
  expect(await screen.findByText('Test Patient')).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
});

test("a patient is kept out of the clinic's screens, and moves through the companion", async () => {
  await signIn(clinic, 'companion');
  const app = await launch('/admin');
  await heading('Your record');
  expect(app.getPathname()).toBe('/home');
  for (const tab of ['Progress', 'Photos', 'Profile']) {
    await press('tab', tab);
    expect(await heading(tab)).toBeVisible();
  }
});

test("a clinician goes from the patient list to a signed encounter's map, and finds its pin", async () => {
  await signIn(clinic, 'clinician');
  const app = await launch('/patients');
  await press('button', /Test Patient/);
  expect(await heading('Encounters')).toBeVisible();
  expect(app.getPathname()).toBe(`/patients/${clinic.patientId}`);
  await press('button', /^7 Sep 2026(?! ·)/);
  await press('button', 'Open Vertex photo, 1 site');
  expect(await heading('Vertex · 7 Sep 2026')).toBeVisible();
  expect(screen.getByText(/· Crown 1$/)).toBeVisible();
  expect(screen.getByText('Signed · read-only')).toBeVisible();
});

test("a draft's map offers the last visit's site for recapture", async () => {
  await signIn(clinic, 'clinician');
  await launch(`/patients/${clinic.patientId}/encounters/${clinic.draftId}`);
  expect(await screen.findByRole('button', { name: 'Review and sign' })).toBeVisible();
  await press('button', 'Open Vertex photo, 0 of 1 site');
  expect(await screen.findByText('0 recaptured · 1 due')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add pin' })).toBeVisible();
});
