type Person = { userId: string; displayName: string };

const MAX_LISTED_NAME_COUNT = 3;

function getFirstName({ displayName }: Person): string {
  return displayName.split(' ')[0];
}

/** Returns the first name, or the whole name when another of `people` has that first name too. */
export function getShortName(person: Person, people: readonly Person[]): string {
  const isAmbiguous = people.some(
    (other) => other.userId !== person.userId && getFirstName(other) === getFirstName(person),
  );
  return isAmbiguous ? person.displayName : getFirstName(person);
}

/** "Per", "Per and Elin" or "Per, Elin and 4 others". Hermes has no `Intl.ListFormat`. */
export function formatNames(userIds: readonly string[], people: readonly Person[]): string {
  const names = people
    .filter(({ userId }) => userIds.includes(userId))
    .map((person) => getShortName(person, people));
  const keptCount = MAX_LISTED_NAME_COUNT - 1;
  const parts =
    names.length > MAX_LISTED_NAME_COUNT
      ? [...names.slice(0, keptCount), `${names.length - keptCount} others`]
      : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}
