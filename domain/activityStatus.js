/** `ended` is worked out from the day, never written, so a wrong clock ends nothing for good. */
export function statusOn(activity, today) {
  return activity.endDate && today > activity.endDate ? 'ended' : activity.status;
}

export const isActive = (activity, today) => statusOn(activity, today) === 'active';
export const isPaid = (activity) => activity.costAmount > 0;
export const hasSchedule = (activity) => activity.schedule.length > 0;

/** Whether an end date of today would be allowed, and would change anything. */
export function canEnd(activity, today) {
  return (
    activity.startDate <= today &&
    activity.endDate !== today &&
    statusOn(activity, today) !== 'ended'
  );
}
