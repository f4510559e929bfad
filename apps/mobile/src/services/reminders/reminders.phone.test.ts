import * as Notifications from 'expo-notifications';
import { allowReminders, setReminders } from '.';
import { calendarEntry } from './calendar';

const system = jest.mocked(Notifications);
let scheduled: Notifications.NotificationRequestInput[] = [];
const times = () => scheduled.map(({ trigger }) => (trigger as Notifications.DateTriggerInput).date);
const now = new Date(2027, 0, 6, 9);

beforeEach(() => {
  scheduled = [];
  system.scheduleNotificationAsync.mockImplementation(async (request) => String(scheduled.push(request)));
  system.cancelAllScheduledNotificationsAsync.mockImplementation(async () => void (scheduled = []));
});

test('a reminder comes on the evening of the due day and a week later, and names nobody', async () => {
  await setReminders(['2027-02-03'], now);
  expect(times()).toEqual([new Date(2027, 1, 3, 18), new Date(2027, 1, 10, 18)]);
  expect(scheduled[0]!.content).toEqual({ title: 'Dermomap', body: 'Your next photos are due.' });
});

test('overdue photos are recalled on the same weekday, never in the past', async () => {
  await setReminders(['2026-12-01'], now);
  expect(times()).toEqual([new Date(2027, 0, 12, 18), new Date(2027, 0, 19, 18)]);
});

test('two children due on one day share a reminder', async () => {
  await setReminders(['2027-02-03', '2027-02-03'], now);
  expect(scheduled).toHaveLength(2);
});

test('turning reminders off while they are being set leaves none', async () => {
  await Promise.all([setReminders(['2027-02-03'], now), setReminders([], now)]);
  expect(scheduled).toEqual([]);
});

test('a refused permission is reported', async () => {
  system.requestPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  } as Notifications.NotificationPermissionsStatus);
  expect(await allowReminders()).toBe(false);
  expect(await allowReminders()).toBe(true);
});

test('a calendar entry has the same local time', () => {
  expect(calendarEntry('id', '2027-02-03', now)).toContain('\r\nDTSTART:20270203T180000\r\n');
});
