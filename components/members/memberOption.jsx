import MemberDisc from './MemberDisc';

/** A member as one of a ChipsField's options. */
export const memberOption = (member) => ({
  value: member.id,
  label: member.name,
  leading: <MemberDisc member={member} size={20} />,
});
