const MOST_SUGGESTIONS = 8;

/** A name without its capitals, accents and extra spaces. */
const plain = (name) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Another of the member's activities with this name. */
export function findNamesake(household, { id, memberId, name }) {
  return household.activities.find(
    (other) => other.id !== id && other.memberId === memberId && plain(other.name) === plain(name),
  );
}

/** The common names that would complete what is typed, leaving out those the member has. */
export function suggestNames(household, { memberId, name }, commonNames) {
  const typed = plain(name);
  return commonNames
    .filter((common) => plain(common).startsWith(typed) && plain(common) !== typed)
    .filter((common) => !findNamesake(household, { memberId, name: common }))
    .slice(0, MOST_SUGGESTIONS);
}
