import { generatedFamily } from '../../dev/samples/generatedFamily';
import { toLists } from '../../domain/household';
import { aMember, anActivity, aSlot, at, completeLists, someMembers } from '../builders';
import { phoneWith } from '../TestPhone';

const familyOf = (recordCount) => generatedFamily({ seed: 1, recordCount, now: at('2027-01-10') });
const largestValue = ({ storage }) =>
  Math.max(...[...storage.values.values()].map((text) => Buffer.byteLength(text)));
const threeTimesADay = ['08:00', '12:00', '16:00'].flatMap((startTime) =>
  [1, 2, 3, 4, 5, 6, 7].map((weekday) => aSlot({ weekday, startTime })),
);

test('of two inserts racing for the fourth place, one is refused', async () => {
  const phone = await phoneWith({ members: someMembers(3) });
  const results = await Promise.allSettled([
    phone.run('addMember', aMember()),
    phone.run('addMember', aMember()),
  ]);
  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'memberLimit' } }]);
});

test('an import of five members is refused', async () => {
  const phone = await phoneWith();
  await expect(
    phone.core.store.importHousehold(completeLists({ members: someMembers(5) })),
  ).rejects.toThrow('memberLimit');
});

test('15,600 session records fit', async () => {
  const phone = await phoneWith(familyOf(15_600));
  expect(toLists(phone.household).sessions).toHaveLength(15_600);
});

test('a change that would not fit is refused before anything is written', async () => {
  const phone = await phoneWith();
  phone.storage.writes = [];
  const refusal = await phone
    .run('saveActivity', {
      fields: anActivity({ startDate: '2000-01-01', schedule: threeTimesADay }),
    })
    .catch((error) => error);
  expect([refusal.code, phone.storage.writes]).toEqual(['storageFull', []]);
});

test('a small import that would bring millions of automatic misses is refused', async () => {
  const activities = Array.from({ length: 200 }, (_, index) =>
    anActivity({ id: `activity-${index}`, startDate: '2000-01-01', schedule: threeTimesADay }),
  );
  const phone = await phoneWith();
  await expect(
    phone.core.backups.restore(completeLists({ members: [aMember()], activities })),
  ).rejects.toThrow('importTooLarge');
});

describe('when automatic misses have outgrown storage', () => {
  const overfullPhone = () => phoneWith(familyOf(18_000), '2031-01-10');

  test('the app opens, and no stored value passes 2,000,000 bytes', async () => {
    const phone = await overfullPhone();
    expect([phone.state.status, largestValue(phone) <= 2_000_000]).toEqual(['ready', true]);
  });

  test('a backup can still be restored', async () => {
    const { core, files } = await overfullPhone();
    await core.backups.backUp();
    files.nextPick = files.saved[0].text;
    expect((await core.backups.pick()).sessions).toHaveLength(18_000);
  });

  test('deleting activities makes room for check-ins again', async () => {
    const phone = await overfullPhone();
    for (const { id } of phone.household.activities.slice(0, 4))
      await phone.run('deleteActivity', id);
    await phone.run('markSession', {
      session: toLists(phone.household).sessions.at(-1),
      status: 'attended',
    });
    expect(toLists((await phone.launch()).household).sessions.at(-1).status).toBe('attended');
  });
});
