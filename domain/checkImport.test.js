import { aMember, anActivity, aRecord, completeLists } from '../tests/builders';
import { checkImport } from './checkImport';
import { recordsOf } from './records';

const imported = (lists) =>
  checkImport(completeLists({ members: [aMember()], activities: [anActivity()], ...lists }));

test('session records are put in order', () => {
  const household = imported({ sessions: [aRecord('2027-01-12'), aRecord('2027-01-05')] });
  expect(recordsOf(household, 'swimming').map(({ date }) => date)).toEqual([
    '2027-01-05',
    '2027-01-12',
  ]);
});

test('another phone’s notification ids are dropped', () => {
  expect(
    imported({ activities: [anActivity({ notificationId: 'theirs' })] }).activities[0]
      .notificationId,
  ).toBeNull();
});

test.each(['2026-09-01T09:00:00Z', '2026-09-01T14:30:00+05:30', '2026-09-01T09:00:00.000+0000'])(
  '%s is accepted as an instant',
  (createdAt) => {
    expect(imported({ members: [aMember({ createdAt })] }).members[0].createdAt).toBe(createdAt);
  },
);
