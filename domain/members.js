import { MAX_MEMBERS } from '../constants/limits';
import { requireValid } from './fields';
import { put, requireById, without } from './household';
import { Refusal } from './Refusal';
import { memberFieldsSchema } from './schema';

export const hasRoomForMember = (household) => household.members.length < MAX_MEMBERS;

export function addMember(household, fields, { now, newId }) {
  if (!hasRoomForMember(household)) throw new Refusal('memberLimit');
  const member = {
    id: newId(),
    ...requireValid(memberFieldsSchema, fields),
    sortOrder: Math.max(-1, ...household.members.map(({ sortOrder }) => sortOrder)) + 1,
    createdAt: now.toISOString(),
  };
  return { ...household, members: put(household.members, member) };
}

export function editMember(household, { id, ...fields }) {
  const member = {
    ...requireById(household.members, id),
    ...requireValid(memberFieldsSchema, fields),
  };
  return { ...household, members: put(household.members, member) };
}

export function deleteMember(household, id) {
  return { ...household, members: without(household.members, id) };
}
