import { aMember, aRecord, aRemindedActivity, aSlot, leo } from './builders';
import { hold, openActivity, openEditor, openMember, openTab, openWith, tap } from './person';

const BUSY_FAMILY = {
  members: [aMember(), leo],
  activities: [
    aRemindedActivity({
      schedule: [aSlot(), aSlot({ weekday: 4, startTime: '18:00' })],
      nextBillingDate: '2027-02-10',
      pastPrices: [{ costAmount: 35, billingCycle: 'monthly', until: '2027-01-10' }],
    }),
    aRemindedActivity({
      id: 'comic',
      name: 'Comic',
      memberId: 'leo',
      billingCycle: 'annual',
      nextBillingDate: '2027-01-31',
    }),
  ],
  sessions: [aRecord('2027-01-05')],
  daysOff: [{ id: 'half-term', from: '2027-02-15', to: '2027-02-19' }],
};

const tapping = (name) => () => tap(name);
const opening = (tab) => () => openTab(tab);

/** The steps from the Dashboard to each screen and sheet. */
const WAYS = {
  Dashboard: [],
  'the drawer': [tapping('Open menu')],
  'the notices': [tapping('2 more')],
  'a session’s choices': [() => hold(/^Swimming, Mia, Tuesday/)],
  'Catch up': [tapping('2 more'), tapping(/^Catch up/)],
  'Days off': [tapping('Days off')],
  'the days-off sheet': [tapping('Days off'), tapping('Add days off'), tapping('Mia')],
  Members: [opening('Members')],
  'the member sheet': [opening('Members'), tapping('Add member')],
  'Member Detail': [openMember],
  'Activity Detail': [openActivity],
  'a new activity': [opening('Add')],
  'the Activity Editor': [openEditor, tapping('Annual'), tapping(/^More options/)],
  'a confirmation': [openEditor, tapping('Delete activity')],
  Spend: [opening('Spend')],
  'a month’s charges': [opening('Spend'), tapping(/^March 2027/)],
  Settings: [opening('Settings')],
  'the currency sheet': [opening('Settings'), tapping(/^Currency/)],
  'the theme choices': [opening('Settings'), tapping(/^Theme/)],
  'the Paywall': [opening('Settings'), tapping(/^Plan,/)],
};

export const PLACES = Object.keys(WAYS);

export async function visit(place, settings) {
  await openWith({ ...BUSY_FAMILY, settings }, '2027-01-30');
  for (const step of WAYS[place]) await step();
}
