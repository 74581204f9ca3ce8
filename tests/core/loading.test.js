import { aMember, anActivity, aRecord, aWeeklyActivity } from '../builders';
import { phoneWith, TestPhone } from '../TestPhone';

async function phoneAfter(damage) {
  const phone = await new TestPhone().hold({
    activities: [anActivity()],
    sessions: [aRecord('2027-01-05')],
  });
  damage(phone.storage.values, phone);
  return phone.launch();
}

test('a fresh install writes no household', async () => {
  const phone = await new TestPhone().launch();
  expect([...phone.storage.values.keys()]).toEqual(['entitlement']);
});

test('the first save writes schemaVersion last', async () => {
  const phone = await new TestPhone().launch();
  await phone.run('addMember', aMember());
  expect(phone.storage.writes.at(-1)).toBe('schemaVersion');
});

test('without schemaVersion there is no household', async () => {
  const phone = await phoneAfter((values) => values.delete('schemaVersion'));
  expect(phone.state).toMatchObject({ status: 'ready', household: { members: [] } });
});

describe.each([
  ['members', '{'],
  ['members', 'null'],
  ['members', '[1]'],
  ['sessions', undefined],
  ['sessions', '[1]'],
  [
    'sessions',
    '[["swimming",[["id","2027-02-31","17:00","attended","2027-01-05T18:00:00Z",false]]]]',
  ],
  ['settings', '[]'],
  ['schemaVersion', 'one'],
])('when %s holds %s', (key, text) => {
  const damage = (values) => values.set(key, text);

  test('the data is corrupt', async () => {
    expect((await phoneAfter(damage)).state.status).toBe('corrupt');
  });

  test('nothing is overwritten', async () => {
    const phone = await phoneAfter(damage);
    await phone.comeToForeground();
    await phone.run('addMember', aMember()).catch(() => {});
    expect(phone.storage.writes).toEqual([]);
  });
});

test('data from a newer version is left alone', async () => {
  const phone = await phoneAfter((values) => values.set('schemaVersion', '2'));
  expect([phone.state.status, phone.storage.writes]).toEqual(['newer', []]);
});

test('a read that fails is not corruption, and writes nothing', async () => {
  const phone = await phoneAfter((_, { storage }) =>
    jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('Busy')),
  );
  expect([phone.state.status, phone.storage.writes]).toEqual(['unreadable', []]);
});

test('a bad entitlement cache is not corruption', async () => {
  expect((await phoneAfter((values) => values.set('entitlement', '{'))).state.status).toBe('ready');
});

test('loading drops records whose parent is gone', async () => {
  const { household } = await phoneAfter((values) => values.set('members', '[]'));
  expect([household.activities, household.sessions.size]).toEqual([[], 0]);
});

test('session records are stored as rows under their activity', async () => {
  const sessions = [
    aRecord('2027-01-05', { id: 'a' }),
    aRecord('2027-01-06', { id: 'b', visit: true }),
  ];
  const phone = await phoneWith({ activities: [aWeeklyActivity()], sessions });
  expect(JSON.parse(phone.storage.values.get('sessions'))).toEqual([
    [
      'swimming',
      [
        ['a', '2027-01-05', '17:00', 'attended', '2027-01-05T18:00:00.000Z', false],
        [
          'b',
          '2027-01-06',
          '17:00',
          'attended',
          '2027-01-06T18:00:00.000Z',
          false,
          { visit: true },
        ],
      ],
    ],
  ]);
});
