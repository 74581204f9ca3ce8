import {
  deleteActivity,
  endActivity,
  keepActivity,
  pauseActivity,
  resumeActivity,
} from '../domain/activities';
import { addDaysOff, removeDaysOff } from '../domain/daysOff';
import { changeSettings } from '../domain/household';
import { addVisit, clearSession, markSession, removeVisit, setRecord } from '../domain/marks';
import { addMember, deleteMember, editMember } from '../domain/members';
import { saveActivity } from '../domain/saveActivity';

// Every change a screen can ask for. Each is `(household, input, { now, newId }) => household`.

/** These create or edit, so a lapsed plan refuses them. */
export const EDITS = {
  addMember,
  editMember,
  saveActivity,
  pauseActivity,
  resumeActivity,
  endActivity,
  keepActivity,
  markSession,
  clearSession,
  addVisit,
  addDaysOff,
};

/** These refresh the safety copy, so that it does not keep what was deleted. */
export const DELETES = { deleteMember, deleteActivity, removeVisit, removeDaysOff };

export const ALWAYS_ALLOWED = { changeSettings, undoMark: setRecord };
