import { createSignedInPhone } from '../../../../dev/testing/phone';

let phone, notifications, reminder;

beforeEach(async () => {
  phone = await createSignedInPhone();
  notifications = phone.adapters.notifications;
  reminder = phone.services.reminder;
});

async function getSchedule() {
  await phone.services.reminder.waitUntilIdle();
  return notifications.schedule;
}

const isEnabled = () =>
  phone.services.settings.store.getState().reminderEnabled;

describe('the schedule', () => {
  test('is empty by default', async () => {
    expect(await getSchedule()).toBeNull();
  });

  test('holds a fixed text at 21:00 once enabled', async () => {
    await reminder.setEnabled(true);

    expect(await getSchedule()).toEqual({
      hour: 21,
      minute: 0,
      title: 'A minute for yourself',
      body: 'What’s on your mind? Tap to record.',
    });
  });

  test('follows the chosen time', async () => {
    await reminder.setEnabled(true);

    await reminder.setTime({ hour: 7, minute: 45 });

    expect(await getSchedule()).toMatchObject({ hour: 7, minute: 45 });
  });

  test('follows the language', async () => {
    await reminder.setEnabled(true);

    await phone.services.settings.update({ language: 'ru' });

    expect(await getSchedule()).toMatchObject({ title: 'Минута для себя' });
  });

  test('is cancelled when disabled', async () => {
    await reminder.setEnabled(true);

    await reminder.setEnabled(false);

    expect(await getSchedule()).toBeNull();
  });

  test('is cancelled when the data is erased', async () => {
    await reminder.setEnabled(true);

    await phone.services.session.deleteAccount();

    expect(await getSchedule()).toBeNull();
  });

  test('is cancelled when an interrupted erase resumes', async () => {
    await reminder.setEnabled(true);
    await phone.services.localData.markForErasure('accountGone');

    await phone.launch();

    expect(await getSchedule()).toBeNull();
  });

  test('is restored at launch if iOS lost it', async () => {
    await reminder.setEnabled(true);
    notifications.schedule = null;

    await phone.launch();

    expect(await getSchedule()).toMatchObject({ hour: 21 });
  });
});

describe('the setting', () => {
  test('stays off without the permission', async () => {
    notifications.isGranted = false;

    await expect(reminder.setEnabled(true)).rejects.toMatchObject({
      code: 'notifications_denied',
    });

    expect(isEnabled()).toBe(false);
  });

  test('stays off if scheduling fails', async () => {
    notifications.scheduleDaily = () => Promise.reject(new Error('refused'));

    await expect(reminder.setEnabled(true)).rejects.toThrow('refused');

    expect(isEnabled()).toBe(false);
  });
});

describe('a tap', () => {
  const hasPendingTap = () => reminder.store.getState().hasPendingTap;

  test('is held for a screen to follow', () => {
    notifications.emitTap();

    expect(hasPendingTap()).toBe(true);
  });

  test('is dropped when the user leaves the app first', () => {
    notifications.emitTap();

    phone.adapters.appState.setState('background');

    expect(hasPendingTap()).toBe(false);
  });

  test('is ignored while signed out', async () => {
    await phone.services.session.signOut();

    notifications.emitTap();

    expect(hasPendingTap()).toBe(false);
  });
});
