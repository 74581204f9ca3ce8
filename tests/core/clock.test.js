import { aRemindedActivity, aSlot, at, aWeeklyActivity } from '../builders';
import { phoneWith, TestPhone } from '../TestPhone';

const missedDays = ({ household }) =>
  (household.sessions.get('swimming') ?? []).map(({ date }) => date);

test('a session turns into a stored miss at midnight, with the app left open', async () => {
  const phone = await phoneWith({ activities: [aWeeklyActivity()] }, '2027-01-05 23:59');
  await phone.goTo('2027-01-06 00:00');
  expect(phone.storage.values.get('sessions')).toContain('2027-01-05');
});

test('weeks spent in the background are caught up on return', async () => {
  const phone = await phoneWith({ activities: [aWeeklyActivity()] }, '2027-01-04');
  await phone.goTo('2027-01-16');
  expect(missedDays(phone)).toEqual(['2027-01-05', '2027-01-12']);
});

test('a session that runs past midnight is missed when it ends', async () => {
  const schedule = [aSlot({ startTime: '23:00', durationMin: 120 })];
  const phone = await phoneWith(
    { activities: [aWeeklyActivity({ schedule })] },
    '2027-01-06 00:30',
  );
  await phone.goTo('2027-01-06 01:01');
  expect(missedDays(phone)).toEqual(['2027-01-05']);
});

test('a tick or a foreground with nothing due writes no session records', async () => {
  const phone = await phoneWith(
    { activities: [aRemindedActivity({ schedule: [aSlot()] })] },
    '2027-01-10 12:00',
  );
  phone.storage.writes = [];
  await phone.goTo('2027-01-10 12:01');
  await phone.comeToForeground();
  expect(phone.storage.writes).not.toContain('sessions');
});

describe('after a year without opening the app', () => {
  const aYearLater = () =>
    phoneWith({ activities: [aWeeklyActivity(), aWeeklyActivity({ id: 'judo' })] }, '2028-01-01');

  test('every week has its miss', async () => {
    expect(missedDays(await aYearLater())).toHaveLength(52);
  });

  test('catching up takes one write', async () => {
    expect((await aYearLater()).storage.writes.sort()).toEqual(['entitlement', 'sessions']);
  });
});

describe('a clock set years ahead and then put right', () => {
  async function thereAndBack() {
    const phone = await phoneWith({
      activities: [aRemindedActivity({ schedule: [aSlot()], endDate: '2029-01-01' })],
    });
    for (const now of ['2031-06-01', '2027-01-10']) {
      await phone.goTo(now);
      await phone.comeToForeground();
    }
    return phone;
  }

  test('leaves no false misses', async () => {
    expect(missedDays(await thereAndBack())).toEqual(['2027-01-05']);
  });

  test('brings the billing date and its reminder back', async () => {
    const { notifier } = await thereAndBack();
    expect(notifier.pending.get('swimming')).toMatchObject({
      fireAt: at('2027-01-18 09:00'),
      body: expect.stringContaining('20 Jan'),
    });
  });
});

describe('a change of zone while the app lives', () => {
  async function flyFromLondonToLosAngeles(activity) {
    travelTo('Europe/London');
    const phone = await new TestPhone('2027-07-28 00:30').hold({ activities: [activity] });
    await phone.launch();
    travelTo('America/Los_Angeles');
    await phone.comeToForeground();
    return phone;
  }

  test('withdraws an automatic miss whose day has not ended there', async () => {
    expect(
      missedDays(await flyFromLondonToLosAngeles(aWeeklyActivity({ startDate: '2027-07-20' }))),
    ).toEqual(['2027-07-20']);
  });

  test('moves a reminder to 09:00 there', async () => {
    const { notifier } = await flyFromLondonToLosAngeles(aRemindedActivity());
    expect(notifier.pending.get('swimming').fireAt.toISOString()).toBe('2027-08-18T16:00:00.000Z');
  });
});
