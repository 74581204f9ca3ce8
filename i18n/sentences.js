import { cancelByDay } from '../domain/billing';
import { daysBetween } from '../domain/days';
import { chargeCents, yearlyCents } from '../domain/money';
import { NO_FIGURE } from './createFormat';

// Sentences that more than one part of the app says. Each takes the `format` of createFormat.

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

export function withCancelBy(format, text, { activity, renewal }) {
  if (!activity.noticeDays) return text;
  const date = format.date(cancelByDay(activity, renewal));
  return `${text}. ${format.t('reminders.cancelBy', { date })}`;
}

export function renewalSentence(format, { activity, member, renewal }) {
  // A notification can show over any screen, so it keeps hidden amounts hidden too.
  const text = format.t(format.hidesAmounts ? 'reminders.renewsNoAmount' : 'reminders.renews', {
    activity: activity.name,
    member: member.name,
    date: format.date(renewal),
    amount: format.money(chargeCents(activity)),
  });
  return withCancelBy(format, text, { activity, renewal });
}

export function priceSentence(format, price) {
  if (price.costAmount === 0) return format.t('figures.free');
  return format.t(`cycles.${price.billingCycle}.price`, {
    amount: format.money(chargeCents(price)),
  });
}

export const perMonthSentence = (format, cents) =>
  format.t('figures.perMonth', { amount: format.money(cents) });

/** Wherever misses are counted, this follows to say how many of them nobody confirmed. */
function withUnconfirmed(format, text, { unconfirmed }) {
  if (unconfirmed === 0) return text;
  return `${text} (${format.t('figures.unconfirmed', { count: unconfirmed })})`;
}

export function rateSentence(format, attendance) {
  if (attendance.rate === null) return NO_FIGURE;
  return withUnconfirmed(format, format.percent(attendance.attended, attendance.total), attendance);
}

export function wentSentence(format, member, attendance) {
  return withUnconfirmed(
    format,
    format.t('facts.went', { member: member.name, ...attendance }),
    attendance,
  );
}

/** What each attended session cost, and what a year of the activity costs. */
export function costSentence({ t, money }, activity, { centsPerSession }) {
  return joinFacts(
    centsPerSession === null
      ? t('facts.noneAttended')
      : t('figures.perSession', { amount: money(centsPerSession) }),
    t('figures.perYear', { amount: money(yearlyCents(activity)) }),
  );
}

/** A visit added for an earlier day has no true time, so no visit shows one. */
export const sessionTime = (format, session) =>
  session.visit ? format.t('visits.visit') : format.time(session.startTime);

export function lastVisitSentence(format, lastVisit, today) {
  if (!lastVisit) return format.t('visits.none');
  const count = daysBetween(lastVisit, today);
  return count === 0 ? format.t('visits.lastToday') : format.t('visits.lastAgo', { count });
}

/** Who and what a backup, a safety copy or the phone holds. */
export function contentsLines({ t }, { members, activities, sessions }) {
  if (members.length === 0) return [t('counts.nothing')];
  return [
    joinFacts(
      t('counts.members', { count: members.length }),
      members.map(({ name }) => name).join(', '),
    ),
    joinFacts(
      t('counts.activities', { count: activities.length }),
      t('counts.sessions', { count: sessions.length }),
    ),
  ];
}

export function refusalSentence(format, { code, details }) {
  const opensAt = details.opensAt && format.instant(details.opensAt);
  return format.t(`refusals.${code}`, { ...details, opensAt });
}
