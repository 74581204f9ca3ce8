import { aMember, aRemindedActivity, at, completeLists } from '../builders';
import { BRITAIN } from '../formats';
import { phoneWith, TestPhone } from '../TestPhone';

const remindedPhone = (now, fields) => phoneWith({ activities: [aRemindedActivity(fields)] }, now);
const reminderOn = ({ notifier }) => notifier.pending.get('swimming');

test('a reminder names the activity, the member, the date and the real charge', async () => {
  const phone = await remindedPhone('2027-01-10', { costAmount: 90, billingCycle: 'quarterly' });
  expect(reminderOn(phone).body).toBe('Swimming for Mia renews on 20 Jan: £90.00');
});

test('a notice period adds the cancel-by day to the text', async () => {
  const phone = await remindedPhone('2027-02-01', {
    nextBillingDate: '2027-04-01',
    noticeDays: 30,
  });
  expect(reminderOn(phone).body).toBe('Swimming for Mia renews on 1 Apr: £40.00. Cancel by 2 Mar');
});

test.each([
  ['editMember', aMember({ name: 'Amelia' }), 'Swimming for Amelia renews on 20 Jan: £40.00'],
  ['changeSettings', { currencySymbol: '€' }, 'Swimming for Mia renews on 20 Jan: €40.00'],
  ['changeSettings', { hideAmounts: true }, 'Swimming for Mia renews on 20 Jan'],
])('the text follows %s with %j', async (action, input, body) => {
  const phone = await remindedPhone();
  await phone.run(action, input);
  expect(reminderOn(phone).body).toBe(body);
});

test('the text follows the phone’s language', async () => {
  const phone = await remindedPhone();
  phone.region.read = () => ({ ...BRITAIN, language: 'de', regionCode: 'DE' });
  await phone.comeToForeground();
  expect(reminderOn(phone).body).toBe('Swimming für Mia verlängert sich am 20. Jan.: 40,00\u00a0£');
});

test('a return to the foreground cancels the stored notification before scheduling another', async () => {
  const phone = await remindedPhone();
  const { notificationId } = phone.household.activities[0];
  const cancel = jest.spyOn(phone.notifier, 'cancel');
  await phone.comeToForeground();
  expect(cancel).toHaveBeenCalledWith(notificationId);
});

test('a reminder that fires is followed by the next cycle’s', async () => {
  const phone = await remindedPhone();
  await phone.goTo('2027-01-18 09:00');
  expect(reminderOn(phone).fireAt).toEqual(at('2027-02-18 09:00'));
});

test('a pause takes the reminder away', async () => {
  const phone = await remindedPhone('2027-01-17');
  await phone.run('pauseActivity', 'swimming');
  expect([phone.notifier.pending.size, phone.notifier.nudge]).toEqual([0, null]);
});

test('resuming after the reminder’s time schedules the next cycle’s', async () => {
  const phone = await remindedPhone('2027-01-19', { status: 'paused' });
  await phone.run('resumeActivity', 'swimming');
  expect(reminderOn(phone).fireAt).toEqual(at('2027-02-18 09:00'));
});

test('a save and a return to the foreground at once cancel all but one notification', async () => {
  const phone = await remindedPhone();
  const schedule = jest.spyOn(phone.notifier, 'schedule');
  const cancel = jest.spyOn(phone.notifier, 'cancel');
  await Promise.all([
    phone.run('saveActivity', { id: 'swimming', fields: aRemindedActivity({ name: 'Diving' }) }),
    phone.comeToForeground(),
  ]);
  const scheduled = await Promise.all(schedule.mock.results.map(({ value }) => value));
  expect(scheduled.filter((id) => !cancel.mock.calls.flat().includes(id))).toEqual([
    reminderOn(phone).id,
  ]);
});

test('launching clears a notification whose activity is gone', async () => {
  const phone = new TestPhone();
  await phone.notifier.schedule({ activityId: 'gone', fireAt: at('2027-02-01'), body: '' });
  expect((await phone.launch()).notifier.pending.size).toBe(0);
});

test('the nudge is pending beside the reminder, and is not counted as one', async () => {
  const { notifier } = await remindedPhone();
  expect([notifier.pending.size, notifier.nudge.fireAt]).toEqual([1, at('2027-02-17 09:00')]);
});

test('erasing all data cancels every notification', async () => {
  const phone = await remindedPhone();
  await phone.core.backups.eraseAll();
  expect([phone.notifier.pending.size, phone.notifier.nudge]).toEqual([0, null]);
});

describe('when scheduling throws', () => {
  async function saveWhileFailing() {
    const phone = await remindedPhone();
    phone.notifier.failsToSchedule = true;
    await phone.run('saveActivity', {
      id: 'swimming',
      fields: aRemindedActivity({ name: 'Diving' }),
    });
    return phone;
  }

  test('the activity is saved with no notification id', async () => {
    const { storage } = await saveWhileFailing();
    expect(JSON.parse(storage.values.get('activities'))).toMatchObject([
      { name: 'Diving', notificationId: null },
    ]);
  });

  test('the next foreground tries again', async () => {
    const phone = await saveWhileFailing();
    phone.notifier.failsToSchedule = false;
    await phone.comeToForeground();
    expect(reminderOn(phone).body).toMatch(/^Diving/);
  });
});

describe('permission', () => {
  async function phoneWithPermission(permission) {
    const phone = await new TestPhone().hold({ activities: [aRemindedActivity()] });
    phone.notifier.setPermission(permission);
    return phone.launch();
  }

  test('that is denied schedules nothing', async () => {
    expect((await phoneWithPermission('denied')).notifier.pending.size).toBe(0);
  });

  test('granted in the system settings takes effect on return', async () => {
    const phone = await phoneWithPermission('denied');
    phone.notifier.setPermission('granted');
    await phone.comeToForeground();
    expect(phone.notifier.pending.size).toBe(1);
  });

  test('is not asked for at launch', async () => {
    expect((await phoneWithPermission('undetermined')).notifier.promptCount).toBe(0);
  });

  test('is asked for when a restore brings a new phone its first reminders', async () => {
    const phone = await new TestPhone().launch();
    phone.notifier.setPermission('undetermined');
    await phone.core.backups.restore(
      completeLists({
        members: [aMember()],
        activities: [aRemindedActivity()],
        settings: { notificationsAsked: true },
      }),
    );
    expect([phone.notifier.promptCount, phone.notifier.pending.size]).toEqual([1, 1]);
  });
});
