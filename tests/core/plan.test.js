import { aMember, aRemindedActivity, completeLists, leo } from '../builders';
import { TestPhone } from '../TestPhone';

async function phoneWhoseStore(behaviour) {
  const phone = await new TestPhone().hold({ activities: [aRemindedActivity()] });
  Object.assign(phone.entitlements, behaviour);
  return phone.launch();
}

const lapsedPhone = () => phoneWhoseStore({ state: 'lapsed' });
const canEdit = (phone) =>
  phone.run('addMember', aMember()).then(
    () => true,
    () => false,
  );

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a lapsed plan', () => {
  test.each([
    'addMember',
    'editMember',
    'saveActivity',
    'pauseActivity',
    'resumeActivity',
    'endActivity',
    'keepActivity',
    'markSession',
    'clearSession',
    'addVisit',
    'addDaysOff',
  ])('refuses %s', async (action) => {
    await expect((await lapsedPhone()).run(action, {})).rejects.toThrow('planLapsed');
  });

  test('refuses an import', async () => {
    await expect((await lapsedPhone()).core.backups.restore(completeLists())).rejects.toThrow(
      'planLapsed',
    );
  });

  test('allows deleting', async () => {
    const phone = await lapsedPhone();
    await phone.run('deleteMember', 'mia');
    expect(phone.household.members).toEqual([]);
  });

  test('allows changing settings', async () => {
    const phone = await lapsedPhone();
    await phone.run('changeSettings', { weekStart: 7 });
    expect(phone.household.settings.weekStart).toBe(7);
  });

  test('allows backing up', async () => {
    const phone = await lapsedPhone();
    await phone.core.backups.backUp();
    expect(phone.files.saved).toHaveLength(1);
  });

  test('allows erasing, which clears every key', async () => {
    const phone = await lapsedPhone();
    await phone.core.backups.eraseAll();
    expect(phone.storage.values.size).toBe(0);
  });

  test('allows recovering from corrupt data', async () => {
    const phone = await lapsedPhone();
    phone.storage.values.set('members', '{');
    await (await phone.launch()).core.backups.restore(completeLists({ members: [leo] }));
    expect(phone.household.members).toEqual([leo]);
  });

  test('still sends reminders', async () => {
    expect((await lapsedPhone()).notifier.pending.size).toBe(1);
  });

  test('is remembered while the store cannot be reached', async () => {
    const phone = await lapsedPhone();
    phone.entitlements.isReachable = false;
    expect(await canEdit(await phone.launch())).toBe(false);
  });
});

test('with no cache and a store that times out, editing works', async () => {
  const phone = await phoneWhoseStore({ state: 'lapsed', delayMs: 60_000 });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await canEdit(phone)).toBe(true);
});

test('a purchase that the store confirms after the timeout still unlocks', async () => {
  const phone = await lapsedPhone();
  phone.entitlements.delayMs = 30_000;
  phone.core.plan.purchase('wewent.annual').catch(() => {});
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await canEdit(phone)).toBe(true);
});
