import { FIRST_DAY } from '../constants/limits';
import { toDay } from '../domain/days';
import { markSession } from '../domain/marks';
import { recordsOf } from '../domain/records';
import { saveActivity } from '../domain/saveActivity';
import { sessionsIn } from '../domain/sessions';
import { settle } from '../domain/settle';
import { aHousehold, at } from './builders';

export const sessionOn = (date, startTime = '17:00') => ({
  activityId: 'swimming',
  date,
  startTime,
});

/** One activity's life under the rules alone, settled after each step as the store would. */
export class Scenario {
  #idCount = 0;

  constructor(now, activity, lists) {
    this.household = aHousehold({ activities: activity ? [activity] : [], ...lists });
    this.goTo(now);
  }

  get activity() {
    return this.household.activities[0];
  }

  get records() {
    return recordsOf(this.household, this.activity.id);
  }

  goTo(now) {
    this.now = typeof now === 'string' ? at(now) : now;
    return this.do((household) => household);
  }

  do(change, input) {
    const context = { now: this.now, newId: () => `id-${(this.#idCount += 1)}` };
    this.household = settle(change(this.household, input, context), context);
    return this;
  }

  mark(date, status, startTime) {
    return this.do(markSession, {
      session: { ...sessionOn(date, startTime), activityId: this.activity.id },
      status,
    });
  }

  saveFor(changes, answers) {
    return { id: this.activity.id, fields: { ...this.activity, ...changes }, answers };
  }

  edit(changes, answers) {
    return this.do(saveActivity, this.saveFor(changes, answers));
  }

  /** The answer of a rule that takes the household, the activity and the time. */
  ask(rule, ...rest) {
    return rule(this.household, this.activity, this.now, ...rest);
  }

  /** Each session as '01-05 17:00 missed', up to the end of today unless told otherwise. */
  sessions({ from = FIRST_DAY, to = toDay(this.now) } = {}) {
    return sessionsIn(this.household, this.activity, { from, to }, this.now).map(
      ({ date, startTime, status }) => `${date.slice(5)} ${startTime} ${status}`,
    );
  }
}
