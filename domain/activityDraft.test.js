import { aRemindedActivity, aSlot, at } from '../tests/builders';
import { blankDraft, copyDraft, draftOf, readDraft } from './activityDraft';

const TODAY = '2027-01-10';
const aDraft = (changes) => ({
  ...blankDraft('mia', TODAY),
  name: 'Swimming',
  amount: '40',
  ...changes,
});
const aTime = (changes) => ({ weekdays: [2], startTime: '17:00', duration: '60', ...changes });
const everyDayAt = (startTime) => aTime({ weekdays: [1, 2, 3, 4, 5, 6, 7], startTime });

test('a name and an amount are all that a draft needs', () => {
  expect(readDraft(aDraft()).fields).toMatchObject({
    name: 'Swimming',
    costAmount: 40,
    billingCycle: 'monthly',
    schedule: [],
  });
});

test('one time applies to each of its weekdays', () => {
  expect(readDraft(aDraft({ times: [aTime({ weekdays: [2, 4] })] })).fields.schedule).toEqual([
    aSlot(),
    aSlot({ weekday: 4 }),
  ]);
});

test.each([
  ['name', 'nameRequired', { name: '   ' }],
  ['name', 'activityNameTooLong', { name: 'x'.repeat(51) }],
  ['notes', 'notesTooLong', { notes: 'x'.repeat(1001) }],
  ['costAmount', 'amountUnclear', { amount: '1,200' }],
  ['startDate', 'dateOutOfRange', { startDate: '1900-01-01' }],
  ['endDate', 'endBeforeStart', { endDate: '2027-01-09' }],
  ['schedule', 'slotRepeated', { times: [aTime(), aTime({ duration: '30' })] }],
  ['schedule', 'durationOutOfRange', { times: [aTime({ duration: '4' })] }],
  ['schedule', 'durationOutOfRange', { times: [aTime({ duration: '601' })] }],
  ['schedule', 'durationOutOfRange', { times: [aTime({ duration: '' })] }],
  ['schedule', 'tooManySlots', { times: ['08:00', '10:00', '12:00', '14:00'].map(everyDayAt) }],
  ['noticeDays', 'noticeOutOfRange', { notice: '366' }],
  ['noticeDays', 'noticeOutOfRange', { notice: 'a month' }],
  ['nextBillingDate', 'reminderNeedsBillingDate', { reminderEnabled: true }],
])('a bad %s is reported as %s', (field, problem, changes) => {
  expect(readDraft(aDraft(changes))).toEqual({ fields: null, problems: { [field]: problem } });
});

test('every field’s problem is reported at once', () => {
  const { problems } = readDraft(
    aDraft({ name: '', amount: '', notice: 'x', endDate: '2027-01-01', reminderEnabled: true }),
  );
  expect(Object.keys(problems).sort()).toEqual([
    'costAmount',
    'endDate',
    'name',
    'nextBillingDate',
    'noticeDays',
  ]);
});

test('an activity may start and end on the same day', () => {
  expect(readDraft(aDraft({ endDate: TODAY })).problems).toEqual({});
});

test('an activity comes through its draft unchanged', () => {
  const activity = aRemindedActivity({
    notes: 'Lane 4',
    endDate: '2027-06-01',
    everyWeeks: 2,
    noticeDays: 30,
    schedule: [aSlot(), aSlot({ weekday: 6, startTime: '09:00' })],
  });
  expect(activity).toMatchObject(readDraft(draftOf(activity, '40.00', TODAY)).fields);
});

test.each([
  [1, TODAY],
  [2, '2026-12-22'],
])('a copy that runs every %i weeks starts on %s', (everyWeeks, startDate) => {
  expect(copyDraft(aDraft({ startDate: '2026-12-22', everyWeeks }), 'leo', TODAY).startDate).toBe(
    startDate,
  );
});

test.each([
  [TODAY, true],
  ['2027-01-09', false],
])(
  'for an activity entered on %s, a new price is taken for a correction: %s',
  (day, correctPrice) => {
    const activity = aRemindedActivity({ createdAt: at(day).toISOString() });
    expect(draftOf(activity, '40.00', TODAY).correctPrice).toBe(correctPrice);
  },
);
