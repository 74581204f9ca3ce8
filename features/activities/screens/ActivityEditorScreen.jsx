import { useState } from 'react';
import { blankDraft, copyDraft, draftOf } from '../../../domain/activityDraft';
import { findById } from '../../../domain/household';
import { useHousehold, useToday } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveWhen } from '../../../hooks/useLeaveWhen';
import ActivityForm from '../components/editor/ActivityForm';

/** Edits `activityId`, or starts a new activity for `memberId`, blank or as a copy of `copyOf`. */
export default function ActivityEditorScreen({ route }) {
  const format = useFormat();
  const { members, activities } = useHousehold();
  const today = useToday();
  // "Save and add another" moves on to a new request without leaving the screen.
  const [{ activityId, memberId, copyOf, round = 0 }, setRequest] = useState(route.params);

  const activity = findById(activities, activityId);
  const isGone = activityId ? !activity : members.length === 0;
  useLeaveWhen(isGone);
  if (isGone) return null;

  function initialDraft() {
    const toDraft = (source) => draftOf(source, format.typedAmount(source.costAmount), today);
    if (activity) return toDraft(activity);
    const original = findById(activities, copyOf);
    if (original) return copyDraft(toDraft(original), memberId, today);
    return blankDraft(memberId ?? members[0].id, today);
  }

  return (
    <ActivityForm
      key={round}
      activity={activity}
      initialDraft={initialDraft}
      onAddAnother={(saved) => setRequest({ memberId: saved.memberId, round: round + 1 })}
    />
  );
}
