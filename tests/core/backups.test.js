import * as fc from 'fast-check';
import { generatedFamily } from '../../dev/samples/generatedFamily';
import { anyHousehold } from '../anyHousehold';
import {
  aMember,
  anActivity,
  aRecord,
  aRemindedActivity,
  at,
  completeLists,
  leo,
  someMembers,
} from '../builders';
import { phoneWith } from '../TestPhone';

const LISTS = completeLists({
  members: [aMember()],
  activities: [anActivity()],
  sessions: [aRecord('2027-01-05')],
});
const fileOf = (changes) => JSON.stringify({ schemaVersion: 1, ...LISTS, ...changes }, null, 2);
const familyOf = (recordCount) => generatedFamily({ seed: 1, recordCount, now: at('2027-01-10') });

const withoutNotificationIds = (household) => ({
  ...household,
  activities: household.activities.map(({ notificationId, ...activity }) => activity),
});

async function restoreText(phone, text) {
  phone.files.nextPick = text;
  await phone.core.backups.restore(await phone.core.backups.pick());
  return phone.household;
}

async function expectRoundTrip(lists) {
  const phone = await phoneWith(lists);
  await phone.core.backups.backUp();
  const before = phone.household;
  await phone.core.backups.eraseAll();
  await restoreText(phone, phone.files.saved[0].text);
  const after = withoutNotificationIds((await phone.launch()).household);
  expect(after).toEqual({ ...before, activities: lists.activities, daysOff: lists.daysOff });
}

describe('a backup', () => {
  async function backUp() {
    const phone = await phoneWith(
      { ...LISTS, activities: [aRemindedActivity()] },
      '2027-01-10 12:00',
    );
    await phone.core.backups.backUp();
    return phone.files.saved[0];
  }

  test('is named by its day', async () => {
    expect((await backUp()).name).toBe('wewent-backup-2027-01-10.json');
  });

  test('holds readable records, and no plan or notification id', async () => {
    expect(JSON.parse((await backUp()).text)).toEqual({
      ...LISTS,
      schemaVersion: 1,
      activities: [aRemindedActivity()],
      settings: { ...LISTS.settings, lastBackupAt: '2027-01-10T12:00:00.000Z' },
    });
  });

  test('that the person backs out of is not noted as made', async () => {
    const phone = await phoneWith(LISTS);
    phone.files.cancelsSave = true;
    await phone.core.backups.backUp();
    expect(phone.household.settings.lastBackupAt).toBeUndefined();
  });
});

test('back up, erase and restore gives the same household, whatever it holds', () =>
  fc.assert(fc.asyncProperty(anyHousehold, expectRoundTrip), { numRuns: 50 }));

test('back up, erase and restore gives the same household at 15,600 records', () =>
  expectRoundTrip(familyOf(15_600)));

const reversingKeys = (key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['a byte-order mark', `\ufeff${fileOf()}`],
  ['CRLF line ends', fileOf().replaceAll('\n', '\r\n')],
  ['tabs', JSON.stringify(JSON.parse(fileOf()), null, '\t')],
  ['its keys reordered', JSON.stringify(JSON.parse(fileOf()), reversingKeys)],
  ['no list of days off', fileOf({ daysOff: undefined })],
])('a file with %s restores the same', async (_, text) => {
  expect(await restoreText(await phoneWith(), text)).toEqual((await phoneWith(LISTS)).household);
});

describe.each([
  ['five members', 'memberLimit', fileOf({ members: someMembers(5) })],
  ['nothing in it', 'fileEmpty', ' \n'],
  ['its end cut off', 'fileCutOff', fileOf().slice(0, -20)],
  ['CSV', 'fileNotJson', 'name,cost\nSwimming,40'],
  ['a photo', 'fileNotJson', '\ufffdPNG\r\n\u001a\n\0'],
  ['another app’s JSON', 'fileFromOtherApp', '{"schemaVersion":7,"habits":[]}'],
  ['JSON that is no object', 'fileFromOtherApp', 'null'],
  ['a newer version', 'fileFromNewerVersion', fileOf({ schemaVersion: 2 })],
  ['no sessions', 'importFieldMissing', fileOf({ sessions: undefined })],
  [
    'an amount in words',
    'importFieldBad',
    fileOf({ activities: [anActivity({ costAmount: 'forty' })] }),
  ],
  [
    'a fraction of a cent',
    'importFieldBad',
    fileOf({ activities: [anActivity({ costAmount: 1.005 })] }),
  ],
  [
    'an unknown status',
    'importFieldBad',
    fileOf({ sessions: [aRecord('2027-01-05', { status: 'late' })] }),
  ],
  ['a repeated id', 'importIdRepeated', fileOf({ members: [aMember(), aMember()] })],
  [
    'one session twice',
    'importSessionRepeated',
    fileOf({ sessions: [aRecord('2027-01-05'), aRecord('2027-01-05', { id: 'again' })] }),
  ],
  ['an activity without its member', 'importMemberMissing', fileOf({ members: [leo] })],
  ['a session without its activity', 'importActivityMissing', fileOf({ activities: [] })],
  [
    'an impossible start date',
    'importDateImpossible',
    fileOf({ activities: [anActivity({ startDate: '2027-02-31' })] }),
  ],
  [
    'an impossible session date',
    'importDateImpossible',
    fileOf({ sessions: [aRecord('2027-02-31')] }),
  ],
  [
    'a start date in 1900',
    'importDateOutOfRange',
    fileOf({ activities: [anActivity({ startDate: '1900-01-01' })] }),
  ],
  [
    'an end before the start',
    'importEndBeforeStart',
    fileOf({ activities: [anActivity({ endDate: '2026-01-01' })] }),
  ],
  ['more than storage can hold', 'importTooLarge', fileOf(familyOf(19_200))],
])('a file with %s', (_, code, text) => {
  test(`is refused as ${code}, and changes nothing`, async () => {
    const phone = await phoneWith({ members: [leo] });
    phone.storage.writes = [];
    const refusal = await restoreText(phone, text).catch((error) => error);
    expect([refusal.code, phone.storage.writes]).toEqual([code, []]);
  });
});

test('a file over 10 MB is refused before it is read', async () => {
  const phone = await phoneWith();
  const readText = jest.fn();
  phone.files.pickFile = async () => ({ size: 10_000_001, readText });
  const refusal = await phone.core.backups.pick().catch((error) => error);
  expect([refusal.code, readText.mock.calls]).toEqual(['fileTooLarge', []]);
});
