import { anActivity, aWeeklyActivity } from '../tests/builders';
import { Scenario, sessionOn } from '../tests/scenario';
import { addVisit, clearSession, removeVisit, visitAt } from './marks';

const TUESDAY = '2027-01-05';
const tuesdays = (now) => new Scenario(now, aWeeklyActivity());
const session = sessionOn(TUESDAY);

test.each(['attended', 'missed'])('a session cannot be %s before check-in opens', (status) => {
  expect(() => tuesdays('2027-01-05 16:29').mark(TUESDAY, status)).toThrow('checkInNotOpen');
});

test('check-in opens 30 minutes before the start', () => {
  expect(tuesdays('2027-01-05 16:30').mark(TUESDAY, 'attended').sessions()).toEqual([
    '01-05 17:00 attended',
  ]);
});

test('a future session can be marked as no session', () => {
  expect(tuesdays('2027-01-01').mark(TUESDAY, 'noSession').sessions({ to: TUESDAY })).toEqual([
    '01-05 17:00 noSession',
  ]);
});

test('checking in again changes nothing', () => {
  const swimming = tuesdays('2027-01-05 17:00').mark(TUESDAY, 'attended');
  const { records } = swimming;
  expect(swimming.goTo('2027-01-05 17:30').mark(TUESDAY, 'attended').records).toBe(records);
});

test('confirming an automatic miss makes it the person’s own', () => {
  expect(tuesdays('2027-01-06').mark(TUESDAY, 'missed').records).toMatchObject([
    { status: 'missed', auto: false },
  ]);
});

test('a session that the schedule does not make cannot be marked', () => {
  expect(() => tuesdays('2027-01-07').mark('2027-01-06', 'attended')).toThrow('gone');
});

test('records stay in order whichever is marked first', () => {
  const swimming = tuesdays('2027-01-20')
    .mark('2027-01-26', 'noSession')
    .mark('2027-01-12', 'attended');
  expect(swimming.records.map(({ date }) => date)).toEqual([
    TUESDAY,
    '2027-01-12',
    '2027-01-19',
    '2027-01-26',
  ]);
});

test('clearing today’s session makes it pending', () => {
  const swimming = tuesdays('2027-01-05 19:00')
    .mark(TUESDAY, 'attended')
    .do(clearSession, { session });
  expect(swimming.sessions()).toEqual(['01-05 17:00 pending']);
});

test('clearing a finished day leaves an automatic miss', () => {
  const swimming = tuesdays('2027-01-06').mark(TUESDAY, 'noSession').do(clearSession, { session });
  expect(swimming.records).toMatchObject([{ status: 'missed', auto: true }]);
});

describe('a visit', () => {
  const visit = { session: visitAt('swimming', TUESDAY, '17:00') };
  const pass = (now) => new Scenario(now, anActivity());

  test('counts as attended', () => {
    expect(pass('2027-01-06').do(addVisit, visit).sessions()).toEqual(['01-05 17:00 attended']);
  });

  test('does not take the place of a session at the same time', () => {
    expect(tuesdays('2027-01-05 17:00').do(addVisit, visit).sessions()).toEqual([
      '01-05 17:00 attended',
      '01-05 17:00 pending',
    ]);
  });

  test('leaves no miss when it is removed', () => {
    expect(pass('2027-01-06').do(addVisit, visit).do(removeVisit, visit).sessions()).toEqual([]);
  });

  test('cannot be in the future', () => {
    expect(() => pass('2027-01-04').do(addVisit, visit)).toThrow('visitInFuture');
  });

  test('is not doubled by a second tap', () => {
    expect(() => pass('2027-01-06').do(addVisit, visit).do(addVisit, visit)).toThrow(
      'visitRepeated',
    );
  });
});
