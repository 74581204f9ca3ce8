import { swatches } from '../../constants/theme';
import { addDays, toDate, toDay } from '../../domain/days';
import { emptyHousehold } from '../../domain/household';
import { byStart } from '../../domain/records';
import { occurrencesIn } from '../../domain/schedule';

const COLOURS = [swatches.pink, swatches.teal, swatches.purple, swatches.blue];

export const weekly = (weekday, startTime, durationMin = 60) => ({
  weekday,
  startTime,
  durationMin,
});

function recordsOf({ activity, markOf, visitDays = [] }, today, newId) {
  const past = occurrencesIn(activity, { from: activity.startDate, to: addDays(today, -1) });
  const marked = past
    .sort(byStart)
    .reverse()
    .map((occurrence, sessionsAgo) => ({ ...occurrence, ...markOf(sessionsAgo) }));
  const visits = visitDays.map((date) => ({
    date,
    startTime: '10:00',
    status: 'attended',
    auto: false,
    visit: true,
  }));
  return [...marked, ...visits].map((record) => ({
    id: newId(),
    activityId: activity.id,
    markedAt: toDate(record.date, record.startTime).toISOString(),
    ...record,
  }));
}

/**
 * The lists of a household, from its members' `names` and an outline of each activity. An outline
 * has the activity's fields, its `member`'s name, `markOf(sessionsAgo)` and any `visitDays`.
 */
export function buildFamily({ names, outlines, now }) {
  let count = 0;
  const newId = () => `00000000-0000-4000-8000-${String((count += 1)).padStart(12, '0')}`;
  const members = names.map((name, index) => ({
    id: newId(),
    name,
    colour: COLOURS[index],
    sortOrder: index,
    createdAt: now.toISOString(),
  }));

  const plans = outlines.map(({ member, markOf, visitDays, ...fields }) => {
    const createdAt = toDate(fields.startDate).toISOString();
    const activity = {
      id: newId(),
      memberId: members.find(({ name }) => name === member).id,
      status: 'active',
      schedule: [],
      billingCycle: 'monthly',
      reminderEnabled: Boolean(fields.nextBillingDate),
      reminderLeadDays: 2,
      reminderTime: '09:00',
      createdAt,
      updatedAt: createdAt,
      ...fields,
    };
    return { activity, markOf, visitDays };
  });

  return {
    members,
    activities: plans.map(({ activity }) => activity),
    sessions: plans.flatMap((plan) => recordsOf(plan, toDay(now), newId)),
    daysOff: [],
    settings: emptyHousehold('£').settings,
  };
}
