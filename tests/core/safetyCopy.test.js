import { aMember, anActivity, completeLists, leo } from '../builders';
import { phoneWith } from '../TestPhone';

const familyPhone = () => phoneWith({ members: [aMember(), leo], activities: [anActivity()] });
const namesInCopy = ({ files }) =>
  JSON.parse(files.safetyCopy.text).members.map(({ name }) => name);

test.each([
  ['2027-01-10 23:59', 2],
  ['2027-01-11 00:00', 3],
])('it is refreshed once a day: at %s it holds %i members', async (now, count) => {
  const phone = await familyPhone();
  await phone.run('addMember', aMember({ name: 'Sam' }));
  await phone.goTo(now);
  expect(namesInCopy(phone)).toHaveLength(count);
});

test('it is refreshed after a delete', async () => {
  const phone = await familyPhone();
  await phone.run('deleteMember', 'mia');
  expect(namesInCopy(phone)).toEqual(['Leo']);
});

test('a refresh that failed after a delete is tried again the same day', async () => {
  const phone = await familyPhone();
  jest.spyOn(phone.files, 'writeSafetyCopy').mockRejectedValueOnce(new Error('No space'));
  await phone.run('deleteMember', 'mia');
  await phone.comeToForeground();
  expect(namesInCopy(phone)).toEqual(['Leo']);
});

test('a restore writes the copy, removes schemaVersion, writes the collections, then schemaVersion', async () => {
  const phone = await familyPhone();
  phone.storage.writes = [];
  jest
    .spyOn(phone.files, 'writeSafetyCopy')
    .mockImplementation(async () => phone.storage.writes.push('safety copy'));
  await phone.core.backups.restore(completeLists());
  expect(phone.storage.writes).toEqual([
    'safety copy',
    'remove schemaVersion',
    'sessions',
    'daysOff',
    'activities',
    'members',
    'settings',
    'schemaVersion',
  ]);
});

test('a restore does not start when the copy cannot be written', async () => {
  const phone = await familyPhone();
  jest.spyOn(phone.files, 'writeSafetyCopy').mockRejectedValue(new Error('No space'));
  await expect(phone.core.backups.restore(completeLists())).rejects.toThrow('safetyCopyFailed');
});

describe.each([
  ['corrupt', (values) => values.set('activities', '{')],
  ['emptied', (values) => values.clear()],
])('when storage is %s', (status, damage) => {
  async function damagedPhone() {
    const phone = await familyPhone();
    damage(phone.storage.values);
    return phone.launch();
  }

  test('the copy is offered', async () => {
    expect((await damagedPhone()).state).toMatchObject({
      status,
      safetyCopy: { lists: { members: [aMember(), leo] } },
    });
  });

  test('the copy is not overwritten as the days pass', async () => {
    const phone = await damagedPhone();
    await phone.goTo('2027-01-12');
    await phone.comeToForeground();
    expect(namesInCopy(phone)).toEqual(['Mia', 'Leo']);
  });
});

test('a copy that is itself damaged is not offered', async () => {
  const phone = await familyPhone();
  phone.storage.values.set('activities', '{');
  phone.files.safetyCopy.text = phone.files.safetyCopy.text.slice(0, 100);
  expect((await phone.launch()).state).toMatchObject({ status: 'corrupt', safetyCopy: null });
});

test('empty storage beside a copy that cannot be read just now is not taken for a fresh install', async () => {
  const phone = await familyPhone();
  phone.storage.values.clear();
  jest.spyOn(phone.files, 'readSafetyCopy').mockRejectedValueOnce(new Error('Busy'));
  expect((await phone.launch()).state.status).toBe('unreadable');
});

test('erasing removes the copy', async () => {
  const phone = await familyPhone();
  await phone.core.backups.eraseAll();
  await phone.goTo('2027-01-12');
  expect(phone.files.safetyCopy).toBeNull();
});

test('erasing stops if the copy cannot be removed first', async () => {
  const phone = await familyPhone();
  jest.spyOn(phone.files, 'clearCache').mockRejectedValue(new Error('Busy'));
  await phone.core.backups.eraseAll().catch(() => {});
  expect(phone.storage.values.get('schemaVersion')).toBe('1');
});
