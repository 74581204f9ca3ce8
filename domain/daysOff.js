import { MAX_DAYS_OFF } from '../constants/limits';
import { requireValid } from './fields';
import { put, requireById, without } from './household';
import { Refusal } from './Refusal';
import { daysOffFieldsSchema } from './schema';

/** Days off name one activity or one member. With neither, they are for everyone. */
export function daysOffFor(household, activity) {
  return household.daysOff.filter(({ activityId, memberId }) => {
    if (activityId) return activityId === activity.id;
    return !memberId || memberId === activity.memberId;
  });
}

export function addDaysOff(household, input, { newId }) {
  if (household.daysOff.length >= MAX_DAYS_OFF) throw new Refusal('daysOffLimit');
  const fields = requireValid(daysOffFieldsSchema, input);
  if (fields.memberId) requireById(household.members, fields.memberId);
  if (fields.activityId) requireById(household.activities, fields.activityId);
  // An activity's days off name no member, so they follow it if it passes to another.
  const daysOff = { id: newId(), ...fields, memberId: fields.activityId ? null : fields.memberId };
  return { ...household, daysOff: put(household.daysOff, daysOff) };
}

export function removeDaysOff(household, id) {
  return { ...household, daysOff: without(household.daysOff, id) };
}
