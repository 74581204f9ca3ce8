import { aRecord, aSlot, aWeeklyActivity } from '../tests/builders';
import { Scenario } from '../tests/scenario';

const tuesdays = (now, fields, lists) => new Scenario(now, aWeeklyActivity(fields), lists);

test.each([
  ['2027-01-05 23:59', 'pending'],
  ['2027-01-06 00:00', 'missed'],
])('at %s, an unmarked Tuesday session is %s', (now, status) => {
  expect(tuesdays(now).sessions()).toEqual([`01-05 17:00 ${status}`]);
});

test('a miss is written as an automatic record', () => {
  expect(tuesdays('2027-01-06').records).toMatchObject([
    { date: '2027-01-05', status: 'missed', auto: true },
  ]);
});

test.each([
  ['2027-01-06 00:30', 'pending'],
  ['2027-01-06 01:01', 'missed'],
])('at %s, two hours from 23:00 the day before are %s', (now, status) => {
  const schedule = [aSlot({ startTime: '23:00', durationMin: 120 })];
  expect(tuesdays(now, { schedule }).sessions()).toEqual([`01-05 23:00 ${status}`]);
});

test('gaps between marked sessions are filled with misses', () => {
  const swimming = tuesdays('2027-01-20', {}, { sessions: [aRecord('2027-01-12')] });
  expect(swimming.records.map(({ status }) => status)).toEqual(['missed', 'attended', 'missed']);
});

describe('when the clocks change in London', () => {
  beforeEach(() => travelTo('Europe/London'));
  const saturdayNight = (startDate) => ({
    startDate,
    schedule: [aSlot({ weekday: 6, startTime: '23:00', durationMin: 240 })],
  });

  test.each([
    ['03:59', 'pending'],
    ['04:00', 'missed'],
  ])('at %s on the 23-hour day, four hours from 23:00 are %s', (time, status) => {
    expect(tuesdays(`2027-03-28 ${time}`, saturdayNight('2027-03-27')).sessions()).toEqual([
      `03-27 23:00 ${status}`,
    ]);
  });

  test.each([
    ['01:59', 'pending'],
    ['02:00', 'missed'],
  ])('at %s on the 25-hour day, four hours from 23:00 are %s', (time, status) => {
    expect(tuesdays(`2027-10-31 ${time}`, saturdayNight('2027-10-30')).sessions()).toEqual([
      `10-30 23:00 ${status}`,
    ]);
  });

  test('a session on the 25-hour day is pending until its midnight', () => {
    const fields = {
      startDate: '2027-10-31',
      schedule: [aSlot({ weekday: 7, startTime: '00:00' })],
    };
    expect(tuesdays('2027-10-31 23:59', fields).sessions()).toEqual(['10-31 00:00 pending']);
  });

  test('a start time that does not exist that day still makes one session that can be attended', () => {
    const fields = {
      startDate: '2027-03-28',
      schedule: [aSlot({ weekday: 7, startTime: '01:30' })],
    };
    expect(
      tuesdays('2027-03-28 02:30', fields).mark('2027-03-28', 'attended', '01:30').sessions(),
    ).toEqual(['03-28 01:30 attended']);
  });
});

describe('a wrong clock', () => {
  const wednesdays = { schedule: [aSlot({ weekday: 3 })] };

  test('leaves no false misses once it is put right', () => {
    expect(tuesdays('2030-01-01').goTo('2027-01-06').records).toMatchObject([
      { date: '2027-01-05' },
    ]);
  });

  test('never withdraws a person’s mark', () => {
    expect(
      tuesdays('2027-01-06').mark('2027-01-05', 'missed').goTo('2027-01-02').records,
    ).toHaveLength(1);
  });

  test('does not hold back the sessions of a schedule that was changed while it was ahead', () => {
    const swimming = tuesdays('2030-01-01').edit(wednesdays).goTo('2027-01-06 09:00');
    expect(swimming.sessions()).toEqual(['01-05 17:00 missed', '01-06 17:00 pending']);
  });

  test('does not spread a new schedule over the past while it is behind', () => {
    const sessions = ['2027-01-05', '2027-01-12', '2027-01-19'].map((date) => aRecord(date));
    const swimming = tuesdays('2027-01-22', {}, { sessions })
      .edit(wednesdays)
      .goTo('2027-01-02')
      .goTo('2027-01-23');
    expect(swimming.records).toHaveLength(3);
  });
});
