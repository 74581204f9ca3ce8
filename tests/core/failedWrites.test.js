// Fails each write of each action in turn, then restarts on what was stored.
import { toLists } from '../../domain/household';
import { visitAt } from '../../domain/marks';
import { ALWAYS_ALLOWED, DELETES, EDITS } from '../../store/actions';
import { aMember, aRecord, aRemindedActivity, aSlot, completeLists, leo } from '../builders';
import { sessionOn } from '../scenario';
import { phoneWith, TestPhone } from '../TestPhone';

const swimming = aRemindedActivity({ schedule: [aSlot()] });
const FAMILY = {
  members: [aMember(), leo],
  activities: [swimming, { ...swimming, id: 'judo', memberId: 'leo', status: 'paused' }],
  sessions: [
    aRecord('2027-01-05'),
    aRecord('2027-01-07', { visit: true }),
    aRecord('2027-01-05', { activityId: 'judo' }),
  ],
  daysOff: [{ id: 'half-term', from: '2027-02-15', to: '2027-02-19', memberId: 'mia' }],
};
const halfPast = { ...swimming, schedule: [aSlot({ startTime: '17:30' })] };

const CHANGES = [
  ['addMember', aMember({ name: 'Sam' })],
  ['editMember', aMember({ name: 'Amelia' })],
  ['deleteMember', 'mia'],
  ['saveActivity', { fields: swimming }],
  ['saveActivity', { id: 'swimming', fields: halfPast }],
  ['saveActivity', { id: 'swimming', fields: halfPast, answers: { correctSchedule: true } }],
  ['pauseActivity', 'swimming'],
  ['resumeActivity', 'judo'],
  ['endActivity', 'swimming'],
  ['keepActivity', 'swimming'],
  ['deleteActivity', 'swimming'],
  ['markSession', { session: sessionOn('2027-01-12'), status: 'attended' }],
  ['clearSession', { session: sessionOn('2027-01-05') }],
  ['undoMark', { session: sessionOn('2027-01-05') }],
  ['addVisit', { session: visitAt('swimming', '2027-01-09', '10:00') }],
  ['removeVisit', { session: visitAt('swimming', '2027-01-07', '17:00') }],
  ['addDaysOff', { from: '2027-01-11', to: '2027-01-17' }],
  ['removeDaysOff', 'half-term'],
  ['changeSettings', { weekStart: 7 }],
];

const FAULTS = {
  'one write fails': (failing) => (name, number) => number === failing,
  'the app dies at a write': (failing) => (name, number) => number >= failing,
};

/** What a person could notice. Automatic misses and notifications get new ids when made again. */
function noticeable(household) {
  const lists = toLists(household);
  return {
    ...lists,
    activities: lists.activities.map(({ notificationId, ...activity }) => activity),
    sessions: lists.sessions
      .map(({ activityId, date, startTime, status, auto }) =>
        [activityId, date, startTime, status, auto].join(' '),
      )
      .sort(),
  };
}

/** Gives the outcome of `change` for a fault at each of its writes. */
async function outcomesOf(change, fault, makePhone = () => phoneWith(FAMILY, '2027-01-22')) {
  const outcomes = [];
  for (let failing = 1; ; failing += 1) {
    const phone = await makePhone();
    const before = noticeable(phone.household);
    Object.assign(phone.storage, { writes: [], rejects: fault(failing) });
    const isSaved = await change(phone).then(
      () => true,
      () => false,
    );
    await phone.idle();
    if (phone.storage.writes.length < failing) return outcomes;

    const shown = noticeable(phone.household);
    phone.storage.rejects = () => false;
    await phone.launch();
    if (phone.state.safetyCopy) await phone.core.backups.restore(phone.state.safetyCopy.lists);
    outcomes.push({
      isSaved,
      before,
      shown,
      status: phone.state.status,
      reopened: noticeable(phone.household),
    });
  }
}

test('every action is among the changes tried here', () => {
  expect(new Set(CHANGES.map(([action]) => action))).toEqual(
    new Set(Object.keys({ ...EDITS, ...DELETES, ...ALWAYS_ALLOWED })),
  );
});

describe.each(Object.entries(FAULTS))('when %s', (_, fault) => {
  beforeEach(() => expect.hasAssertions());

  test.each(CHANGES)(
    '%s (%#) reopens as it was reported: saved whole, or not at all',
    async (action, input) => {
      for (const { isSaved, before, shown, status, reopened } of await outcomesOf(
        (phone) => phone.run(action, input),
        fault,
      )) {
        expect({ status, shown, reopened }).toEqual({
          status: 'ready',
          shown: isSaved ? reopened : before,
          reopened: shown,
        });
      }
    },
  );

  test('a restore leaves the old household, or offers it back whole', async () => {
    const restore = (phone) => phone.core.backups.restore(completeLists({ members: [leo] }));
    for (const { before, reopened } of await outcomesOf(restore, fault))
      expect(reopened).toEqual(before);
  });

  test('an erase leaves the whole household at its first write, and a fresh install after that', async () => {
    const outcomes = await outcomesOf((phone) => phone.core.backups.eraseAll(), fault);
    expect(outcomes.map(({ reopened }) => reopened.members.length)).toEqual([2, 0]);
  });

  test('the first save leaves a fresh install', async () => {
    const outcomes = await outcomesOf(
      (phone) => phone.run('addMember', aMember()),
      fault,
      () => new TestPhone().launch(),
    );
    for (const { isSaved, status, reopened } of outcomes)
      expect([isSaved, status, reopened.members]).toEqual([false, 'ready', []]);
  });

  test('a delete is committed by its first write', async () => {
    const [first, ...later] = await outcomesOf((phone) => phone.run('deleteMember', 'mia'), fault);
    expect([first.isSaved, later.every(({ isSaved }) => isSaved)]).toEqual([false, true]);
  });
});

test('automatic misses that could not be stored are stored once writing works again', async () => {
  const phone = await new TestPhone('2027-01-06').hold({ activities: [swimming] });
  phone.storage.rejects = () => true;
  await phone.launch();
  phone.storage.rejects = () => false;
  await phone.comeToForeground();
  expect(phone.storage.values.get('sessions')).toContain('2027-01-05');
});

test('a restore that fails once puts the old household back by itself', async () => {
  const phone = await phoneWith(FAMILY);
  Object.assign(phone.storage, { writes: [], rejects: FAULTS['one write fails'](4) });
  await phone.core.backups.restore(completeLists()).catch(() => {});
  expect((await phone.launch()).household.members).toEqual(FAMILY.members);
});
