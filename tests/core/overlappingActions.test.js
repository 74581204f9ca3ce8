import * as fc from 'fast-check';
import { checkImport } from '../../domain/checkImport';
import { addDays, lastDays, toDay } from '../../domain/days';
import { toLists } from '../../domain/household';
import { visitAt } from '../../domain/marks';
import { Refusal } from '../../domain/Refusal';
import { familySessionsIn } from '../../domain/sessions';
import { createDisk } from '../../store/createDisk';
import {
  aMember,
  aRemindedActivity,
  aSlot,
  at,
  completeLists,
  leo,
  someMembers,
} from '../builders';
import { sessionOn } from '../scenario';
import { phoneWith } from '../TestPhone';

const swimming = aRemindedActivity({ schedule: [aSlot()] });
const FAMILY = {
  members: [aMember(), leo, ...someMembers(1)],
  activities: [swimming, { ...swimming, id: 'judo', memberId: 'leo' }],
};

/** What a person could do next, given what the screens show now. `choice` picks among records. */
function movesOn(phone, choice) {
  const { household, clock, core } = phone;
  const { actions } = core.store;
  const today = toDay(clock.now());
  const pick = (records, fallback) => records[choice % records.length] ?? fallback;
  const member = pick(household.members, leo);
  const activity = pick(household.activities, swimming);
  const session = pick(
    familySessionsIn(household, lastDays(14, today), clock.now()),
    sessionOn(today),
  );
  const schedule = [aSlot({ weekday: (choice % 7) + 1, startTime: `1${choice % 3}:00` })];
  return [
    () => actions.addMember(aMember()),
    () => actions.addMember(aMember()),
    () => actions.deleteMember(member.id),
    () => actions.saveActivity({ fields: { ...swimming, memberId: member.id } }),
    () =>
      actions.saveActivity({
        id: activity.id,
        fields: { ...activity, reminderEnabled: !activity.reminderEnabled },
      }),
    () =>
      actions.saveActivity({
        id: activity.id,
        fields: { ...activity, schedule },
        answers: { correctSchedule: choice % 2 === 0 },
      }),
    ...['pause', 'resume', 'end', 'delete'].map(
      (verb) => () => actions[`${verb}Activity`](activity.id),
    ),
    () => actions.markSession({ session, status: 'attended' }),
    () => actions.clearSession({ session }),
    () => actions.addVisit({ session: visitAt(activity.id, today, '10:00') }),
    () => actions.addDaysOff({ from: today, to: today, activityId: activity.id }),
    () => core.backups.restore(completeLists(FAMILY)),
    () => phone.comeToForeground(),
    () => phone.notifier.advanceTo(at(addDays(today, choice))),
  ];
}

const runs = fc.array(fc.record({ move: fc.nat(), choice: fc.nat(20), pause: fc.nat(40) }), {
  minLength: 10,
  maxLength: 30,
});

function unlessRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}

/** Starts each move without waiting for the last, a few promise steps apart, then checks the end. */
function afterAnyRun(check) {
  const property = fc.asyncProperty(runs, async (steps) => {
    const phone = await phoneWith(FAMILY);
    const started = [];
    for (const { move, choice, pause } of steps) {
      const moves = movesOn(phone, choice);
      started.push(moves[move % moves.length]().catch(unlessRefusal));
      for (let step = 0; step < pause; step += 1) await null;
    }
    await Promise.all([...started, phone.idle()]);
    await check(phone);
  });
  return fc.assert(property, { numRuns: 60 });
}

test('any run leaves at most four members, no orphan and one record a session', () =>
  afterAnyRun((phone) => expect(() => checkImport(toLists(phone.household))).not.toThrow()));

test('any run leaves storage holding what the screens show', () =>
  afterAnyRun(async (phone) =>
    expect((await createDisk(phone.storage).read()).household).toEqual(phone.household),
  ));

test('any run leaves one pending reminder for each activity that is due one, and no other', () =>
  afterAnyRun(({ household, notifier }) => {
    const due = household.activities.filter(
      ({ reminderEnabled, status, endDate }) => reminderEnabled && status === 'active' && !endDate,
    );
    const pendingIds = new Map(
      [...notifier.pending].map(([activityId, { id }]) => [activityId, id]),
    );
    expect(pendingIds).toEqual(new Map(due.map(({ id, notificationId }) => [id, notificationId])));
  }));
