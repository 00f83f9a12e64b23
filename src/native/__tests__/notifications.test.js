import { createNotifications } from '../notifications';
import { center } from './mocks/notifications';

jest.mock('expo-notifications', () => require('./mocks/notifications'));

const notifications = createNotifications();
const reminder = { hour: 21, minute: 0, title: 'Title', body: 'Body' };

beforeEach(() => center.reset());

test('reports a refused permission', async () => {
  center.isGranted = false;

  expect(await notifications.requestPermission()).toBe(false);
});

test('replaces the previous schedule', async () => {
  await notifications.scheduleDaily(reminder);
  await notifications.scheduleDaily({ ...reminder, hour: 8 });

  expect([...center.requests.values()].map(({ trigger }) => trigger)).toEqual([
    { type: 'daily', hour: 8, minute: 0 },
  ]);
});

test('cancels the schedule', async () => {
  await notifications.scheduleDaily(reminder);
  await notifications.cancelDaily();

  expect(center.requests.size).toBe(0);
});

test('reports the launching tap once', () => {
  const listener = jest.fn();
  center.storeTap();

  const unsubscribe = notifications.subscribeToTaps(listener);
  center.emitTap();
  unsubscribe();
  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  center.storeTap();
  center.emitTap();

  expect(listener).toHaveBeenCalledTimes(1);
});
