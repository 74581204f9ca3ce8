import * as v from 'valibot';
import * as limits from '../constants/limits';
import { CYCLE_NAMES } from './cycles';
import { isOnCalendar } from './days';

// The one schema for forms, storage and backups. Each message is a key under `problems` in the
// locale files. Rules with no message are ones that a form cannot break.

export const SCHEMA_VERSION = 1;
/** The statuses that a session record can hold. A pending session has no record. */
export const MARKS = ['attended', 'missed', 'noSession'];
export const THEME_CHOICES = ['system', 'light', 'dark'];

/** A long history repeats the same days and times, so each is checked only once. */
function remembering(check) {
  const passed = new Set();
  return (text) => {
    if (passed.has(text)) return true;
    const passes = typeof text === 'string' && check(text);
    if (passes) passed.add(text);
    return passes;
  };
}

const isRealDay = remembering(isOnCalendar);
const isTime = remembering((text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text));
const isWithinLimits = (day) => day >= limits.FIRST_DAY && day <= limits.LAST_DAY;
const isId = (text) => typeof text === 'string' && text.length > 0 && text.length <= 64;
const isDay = remembering((text) => isRealDay(text) && isWithinLimits(text));

const TIME_AFTER_DAY =
  /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-][01]\d:?[0-5]\d)?$/;
const isInstant = (text) =>
  typeof text === 'string' && isRealDay(text.slice(0, 10)) && TIME_AFTER_DAY.test(text);

const id = v.custom(isId);
const time = v.custom(isTime);
const instant = v.custom(isInstant, 'dateImpossible');
const day = v.pipe(
  v.custom(isRealDay, 'dateImpossible'),
  v.check(isWithinLimits, 'dateOutOfRange'),
);
const moment = v.pipe(instant, v.isoDateTime());

const wholeNumber = (min, max, message) =>
  v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));

// Spreading counts an emoji as one character, where `length` counts two.
const text = (max, tooLong) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.check((value) => [...value.normalize()].length <= max, tooLong),
  );

const name = (max, tooLong) => v.pipe(text(max, tooLong), v.nonEmpty('nameRequired'));

const price = {
  costAmount: v.pipe(
    v.number(),
    v.minValue(0),
    v.maxValue(limits.MAX_AMOUNT),
    v.check((amount) => Number(amount.toFixed(2)) === amount),
  ),
  billingCycle: v.picklist(CYCLE_NAMES),
};

const endNotBeforeStart = (start, end) =>
  v.forward(
    v.partialCheck(
      [[start], [end]],
      (record) => !record[end] || record[end] >= record[start],
      'endBeforeStart',
    ),
    [end],
  );

const slot = v.object({
  weekday: wholeNumber(1, 7),
  startTime: time,
  durationMin: wholeNumber(limits.MIN_DURATION, limits.MAX_DURATION, 'durationOutOfRange'),
});

const hasNoRepeats = (slots) =>
  new Set(slots.map(({ weekday, startTime }) => `${weekday} ${startTime}`)).size === slots.length;

export const memberFieldsSchema = v.object({
  name: name(limits.MAX_MEMBER_NAME, 'memberNameTooLong'),
  colour: v.pipe(v.string(), v.hexColor()),
});

const member = v.object({
  id,
  ...memberFieldsSchema.entries,
  sortOrder: v.pipe(v.number(), v.integer()),
  createdAt: instant,
});

const activityFields = {
  memberId: id,
  name: name(limits.MAX_ACTIVITY_NAME, 'activityNameTooLong'),
  notes: v.nullish(text(limits.MAX_NOTES, 'notesTooLong')),
  startDate: day,
  endDate: v.nullish(day),
  schedule: v.pipe(
    v.array(slot),
    v.maxLength(limits.MAX_SLOTS, 'tooManySlots'),
    v.check(hasNoRepeats, 'slotRepeated'),
  ),
  everyWeeks: v.nullish(v.picklist(limits.WEEK_INTERVALS)),
  ...price,
  nextBillingDate: v.nullish(day),
  noticeDays: v.nullish(wholeNumber(0, limits.MAX_NOTICE_DAYS, 'noticeOutOfRange')),
  reminderEnabled: v.boolean(),
  reminderLeadDays: v.picklist(limits.REMINDER_LEAD_DAYS),
  reminderTime: time,
};

export const activityFieldsSchema = v.pipe(
  v.object(activityFields),
  endNotBeforeStart('startDate', 'endDate'),
  v.forward(
    v.partialCheck(
      [['reminderEnabled'], ['nextBillingDate']],
      ({ reminderEnabled, nextBillingDate }) => !reminderEnabled || Boolean(nextBillingDate),
      'reminderNeedsBillingDate',
    ),
    ['nextBillingDate'],
  ),
);

const activity = v.pipe(
  v.object({
    id,
    ...activityFields,
    status: v.picklist(['active', 'paused', 'ended']),
    sessionsFrom: v.nullish(moment),
    trackedFrom: v.nullish(day),
    pausedOn: v.nullish(day),
    pastPauses: v.nullish(v.array(v.object({ from: day, to: day }))),
    pastPrices: v.nullish(v.array(v.object({ ...price, until: day }))),
    keptFor: v.nullish(day),
    notificationId: v.nullish(v.string()),
    createdAt: instant,
    updatedAt: instant,
  }),
  endNotBeforeStart('startDate', 'endDate'),
);

export const daysOffFieldsSchema = v.pipe(
  v.object({ from: day, to: day, memberId: v.nullish(id), activityId: v.nullish(id) }),
  endNotBeforeStart('from', 'to'),
);

const daysOff = v.pipe(
  v.object({ id, ...daysOffFieldsSchema.entries }),
  endNotBeforeStart('from', 'to'),
);

export const currencyFieldsSchema = v.object({
  currencySymbol: v.pipe(
    text(limits.MAX_CURRENCY_SYMBOL, 'symbolTooLong'),
    v.nonEmpty('symbolRequired'),
    v.regex(/^\D*$/, 'symbolHasDigits'),
  ),
});

const settings = v.object({
  ...currencyFieldsSchema.entries,
  // Sunday is 7 here, and 0 in much other software. Both mean the same week.
  weekStart: wholeNumber(0, 7),
  notificationsAsked: v.boolean(),
  schemaVersion: v.optional(v.literal(SCHEMA_VERSION), SCHEMA_VERSION),
  theme: v.nullish(v.picklist(THEME_CHOICES)),
  hideAmounts: v.nullish(v.boolean()),
  lastBackupAt: v.nullish(instant),
});

/** The name of a session record's first bad field, or null. */
function badSessionField(record) {
  if (!isId(record?.id)) return 'id';
  if (!isDay(record.date)) return 'date';
  if (!isTime(record.startTime)) return 'startTime';
  if (!MARKS.includes(record.status)) return 'status';
  if (!isInstant(record.markedAt)) return 'markedAt';
  if (typeof record.auto !== 'boolean') return 'auto';
  if (record.visit && (record.visit !== true || record.status !== 'attended')) return 'visit';
  if (record.movedTo && !isTime(record.movedTo)) return 'movedTo';
  return null;
}

// One pass over the list, where the other collections have a `v.object` for each record: this runs
// on the whole history at launch, and a schema a record takes several times as long.
export const sessionRecordsSchema = v.pipe(
  v.custom(Array.isArray),
  v.rawCheck(({ dataset, addIssue }) => {
    const index = dataset.typed ? dataset.value.findIndex(badSessionField) : -1;
    if (index === -1) return;
    const key = badSessionField(dataset.value[index]);
    const value = dataset.value[index]?.[key] ?? null;
    const dateSchema = { date: day, markedAt: instant }[key];
    addIssue({
      input: value,
      path: [{ key: index }, { key }],
      message: dateSchema && v.safeParse(dateSchema, value).issues[0].message,
    });
  }),
);

export const collectionSchemas = {
  members: v.pipe(v.array(member), v.maxLength(limits.MAX_MEMBERS)),
  activities: v.array(activity),
  sessions: v.map(id, sessionRecordsSchema),
  daysOff: v.array(daysOff),
  settings,
};
