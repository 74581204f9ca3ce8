import { format as formatDate } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { addDays, daysBetween, PLAIN_MONDAY, toDate, toDay, toTime } from '../domain/days';
import { i18n } from './config';
import { conventionsOf } from './conventions';

const DATE_LOCALES = { en: enUS, es, fr, de };
const NEAR_DAYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };
const NO_BREAK_SPACE = '\u00a0';

export const NO_FIGURE = '—';
export const HIDDEN_AMOUNT = '••••';

/** The one place where money, dates and times become text. `t` speaks the same language. */
export function createFormat({ region, settings: { currencySymbol, hideAmounts }, today }) {
  const t = i18n.getFixedT(region.language);
  const conventions = conventionsOf(region);
  const uses24HourClock = region.uses24HourClock ?? conventions.uses24HourClock;
  const order = conventions.isMonthFirst ? 'monthFirst' : 'dayFirst';

  const inPattern = (day, pattern, time) =>
    formatDate(toDate(day, time), pattern, { locale: DATE_LOCALES[region.language] });

  function money(cents) {
    if (cents === null) return NO_FIGURE;
    if (hideAmounts) return HIDDEN_AMOUNT;
    const amount = conventions.groupedAmount.format(Math.round(cents) / 100);
    if (!conventions.isSymbolFirst) return amount + NO_BREAK_SPACE + currencySymbol;
    const isWord = /[a-z.]$/i.test(currencySymbol);
    return currencySymbol + (isWord ? NO_BREAK_SPACE : '') + amount;
  }

  /** The year is left out while it is this one. */
  function date(day) {
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return inPattern(day, t(`dates.${order}.${isThisYear ? 'short' : 'withYear'}`));
  }

  const time = (value) => inPattern(PLAIN_MONDAY, uses24HourClock ? 'HH:mm' : 'h:mm a', value);
  const weekdayIn = (pattern) => (weekday) =>
    inPattern(addDays(PLAIN_MONDAY, weekday - 1), pattern);
  const dayAndDate = (day) =>
    t('dates.dayAndDate', { weekday: inPattern(day, 'EEE'), date: date(day) });

  function nearDay(day) {
    const near = NEAR_DAYS[daysBetween(today, day)];
    return near ? t(near) : dayAndDate(day);
  }

  const dayAndTime = (day, value) =>
    t('dates.dayAndTime', { day: nearDay(day), time: time(value) });

  return {
    t,
    uses24HourClock,
    hidesAmounts: Boolean(hideAmounts),
    money,
    /** For the amount field, which never groups digits. */
    typedAmount: (amount) => conventions.plainAmount.format(amount),
    /** Takes the two counts, since their quotient can land just under a half and round down. */
    percent: (part, whole) => t('figures.percent', { value: Math.round((100 * part) / whole) }),
    date,
    dayAndDate,
    nearDay,
    time,
    dayAndTime,
    instant: (when) => dayAndTime(toDay(when), toTime(when)),
    range: ({ from, to }) =>
      from === to ? date(from) : t('dates.range', { from: date(from), to: date(to) }),
    weekday: weekdayIn('EEEE'),
    tinyWeekday: weekdayIn('EEEEEE'),
    month: (day) => inPattern(day, 'LLLL yyyy'),
  };
}
