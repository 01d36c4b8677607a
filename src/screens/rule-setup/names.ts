import type { Person } from '../../domain/member';
import type { ForbiddenPair } from '../../domain/table';
import type { Strings } from '../../i18n/strings';

const MOST_NAMES = 4;

export function pairText(pair: ForbiddenPair, people: readonly Person[], t: Strings): string {
  const words = t.setup.pairs;
  const nameOf = (id: string) => people.find((person) => person.id === id)?.name ?? words.unlisted;
  return words.pair(nameOf(pair[0]), nameOf(pair[1]));
}

/** The first few names, and how many more there are. */
export function namesText(people: readonly Person[], t: Strings): string {
  const names = t.common.list(people.slice(0, MOST_NAMES).map(({ name }) => name));
  const more = people.length - MOST_NAMES;
  return more > 0 ? t.setup.members.andMore(names, more) : names;
}
