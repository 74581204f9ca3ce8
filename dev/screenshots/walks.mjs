// Each walk takes a phone from openPhone, and the family that the phone is shown with.

async function shootPages(phone, screen, pages) {
  for (let page = 1; page <= pages; page += 1) {
    await phone.shoot(page === 1 ? screen : `${screen}-${page}`);
    await phone.scroll();
  }
}

async function firstLaunch(phone) {
  const { say, tap, type, shoot } = phone;
  await shoot('first-launch');
  await tap(say('members.add'));
  await type(say('common.name'), 'Mia');
  await shoot('member-sheet');
  await tap(say('common.save'));
  await shoot('dashboard-empty');
  await tap(say('tabs.spend'), 'tab');
  await shoot('spend-empty');
  await tap(say('tabs.members'), 'tab');
  await tap(/^Mia,/);
  await shoot('member-empty');
}

async function editor(phone) {
  const { say, tap, shoot } = phone;
  await tap(say('tabs.add'), 'tab');
  await shoot('editor');
  await tap(/./, 'checkbox');
  await tap(say('activity.reminder'), 'switch');
  await tap(new RegExp(`^${say('editor.more')},`));
  await tap(say('common.save'));
  await shootPages(phone, 'editor-problems', 3);
  await tap(say('common.back'));
  await shoot('discard');
  await tap(say('discard.confirm'));
}

async function week(phone, { sample, member, activity }) {
  const { say, tap, hold, shoot } = phone;
  await phone.useDevPanel(sample, 'granted');
  await shoot('dashboard');
  const session = new RegExp(`^${activity}.*, ${member}`);
  await tap(session);
  await shoot('checked-in');
  await hold(session);
  await shoot('session-choices');
  await tap(say('common.close'));
  await tap(new RegExp(`^${say('notices.more_other').replace('{{count}}', '\\d')}`));
  await shoot('notices');
  await tap(new RegExp(say('catchUp.notice_one').split('{{')[0]));
  await shoot('catch-up');
  await tap(say('common.back'));
  await tap(say('daysOff.title'));
  await shoot('days-off-empty');
  await tap(say('daysOff.add'));
  await tap(new RegExp(`^${member}`));
  await shoot('days-off-sheet');
  await tap(say('common.save'));
  await shoot('days-off');
  await phone.useDevPanel(sample);
  await tap(say('common.menu'));
  await shoot('drawer');
  await tap(say('tabs.members'), 'menuitem');
}

async function details(phone, { lowUse }) {
  const { say, tap, shoot } = phone;
  await shoot('members');
  await tap(new RegExp(`^${lowUse.member}.*,`));
  await shoot('member');
  await tap(new RegExp(`^${lowUse.activity}`));
  await shootPages(phone, 'activity', 4);
  await tap(say('activity.edit'));
  await tap(say('activity.delete'));
  await shoot('delete-activity');
  await tap(say('common.cancel'));
  await tap(say('common.back'));
  await tap(say('tabs.spend'), 'tab');
  await shootPages(phone, 'spend', 4);
  await tap(/^September 2027/);
  await shoot('spend-month');
  await tap(say('common.close'));
}

async function settings(phone) {
  const { say, tap, shoot } = phone;
  await phone.useDevPanel('denied', 'sample backup');
  await tap(say('tabs.settings'), 'tab');
  await shootPages(phone, 'settings', 2);
  await tap(say('restore.action'));
  await shoot('restore');
  await tap(say('common.cancel'));
  await tap(say('erase.action'));
  await shoot('erase');
  await phone.useDevPanel('lapsed');
  await tap(say('tabs.add'), 'tab');
  await shoot('paywall');
  await phone.useDevPanel('corrupt');
  await shoot('corrupt');
}

export const WALKS = [firstLaunch, editor, week, details, settings];
