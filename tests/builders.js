import { toDate } from '../domain/days';
import { emptyHousehold, fromLists } from '../domain/household';

// Valid records with plain defaults, so that a test states only what it is about.

const CREATED_AT = '2026-09-01T09:00:00.000Z';

/** A local time, written as '2027-01-05 17:00'. With no time, noon. */
export const at = (text) => toDate(...text.split(' '));

export const aMember = (fields) => ({
  id: 'mia',
  name: 'Mia',
  colour: '#E7152D',
  sortOrder: 0,
  createdAt: CREATED_AT,
  ...fields,
});

/** Tuesdays at 17:00, for an hour. */
export const aSlot = (fields) => ({ weekday: 2, startTime: '17:00', durationMin: 60, ...fields });

/** Mia's swimming from 1 Jan 2027, at 40 a month, with no schedule, billing date or reminder. */
export const anActivity = (fields) => ({
  id: 'swimming',
  memberId: 'mia',
  name: 'Swimming',
  status: 'active',
  startDate: '2027-01-01',
  schedule: [],
  costAmount: 40,
  billingCycle: 'monthly',
  reminderEnabled: false,
  reminderLeadDays: 2,
  reminderTime: '09:00',
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...fields,
});

/** A swimming session at 17:00 that a person marked as attended. */
export const aRecord = (date, fields) => ({
  id: `${fields?.activityId ?? 'swimming'}-${date}-${fields?.startTime ?? '17:00'}`,
  activityId: 'swimming',
  date,
  startTime: '17:00',
  status: 'attended',
  markedAt: `${date}T18:00:00.000Z`,
  auto: false,
  ...fields,
});

export const anAutoMiss = (date, fields) =>
  aRecord(date, { status: 'missed', auto: true, ...fields });

/** Fills in the lists and settings that a test leaves out. */
export const completeLists = ({ settings, ...lists } = {}) => ({
  members: lists.members ?? [],
  activities: lists.activities ?? [],
  sessions: lists.sessions ?? [],
  daysOff: lists.daysOff ?? [],
  settings: { ...emptyHousehold('£').settings, ...settings },
});

/** A household as the domain holds it. Its one member is Mia, unless `members` says otherwise. */
export const aHousehold = (lists) => fromLists(completeLists({ members: [aMember()], ...lists }));

/** Swimming on Tuesdays at 17:00. */
export const aWeeklyActivity = (fields) => anActivity({ schedule: [aSlot()], ...fields });

/** Swimming billed monthly from 20 Jan 2027, with a reminder two days before at 09:00. */
export const aRemindedActivity = (fields) =>
  anActivity({ nextBillingDate: '2027-01-20', reminderEnabled: true, ...fields });

export const leo = aMember({ id: 'leo', name: 'Leo', colour: '#277800', sortOrder: 1 });

export const someMembers = (count) =>
  Array.from({ length: count }, (_, index) =>
    aMember({ id: `member-${index}`, name: `Member ${index}`, sortOrder: index }),
  );
