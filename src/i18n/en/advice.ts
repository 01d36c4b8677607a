import { counted, turnList } from './common';

const restOf = (turns: number) => (turns === 1 ? "1 turn's rest" : `${turns} turns' rest`);

function takes(roles: readonly string[], count: number, more: string): string {
  if (roles.length === 0) return `this takes ${counted(count, `${more}member`)}`;
  const verb = roles.length === 1 ? 'takes' : 'together take';
  return `${roles.join(' and ').toLowerCase()} ${verb} ${counted(count, `${more}player`)}`;
}

export const advice = {
  warning: (count: number) => `At least ${counted(count, 'slot')} will stay empty`,
  warningPinsAside: (count: number) =>
    `Pins aside, at least ${counted(count, 'slot')} will stay empty`,
  title: 'Filling every slot',

  pace: {
    oneTurn: 'In each turn',
    rest: (turns: number) => `With ${restOf(turns)}`,
    inARow: (turns: number) => `With at most ${counted(turns, 'turn')} in a row`,
  },
  /** With no roles, the whole group is too small. */
  tooFew: (pace: string, roles: readonly string[], needed: number, there: number) =>
    `${pace}, ${takes(roles, needed, '')}. You have ${there}.`,
  tooManyAway: (turns: readonly number[], roles: readonly string[], lacking: number) =>
    `With people away, ${takes(roles, lacking, 'more ')} during ${turnList(turns)}.`,
  onePair: (pair: string) => `There are enough players, but not while ${pair} are kept apart.`,
  severalPairs: (pairs: readonly string[]) =>
    `There are enough players, but not while all these pairs are kept apart: ${pairs.join('; ')}.`,

  remedies: 'Tap a change to apply it',
  include: (names: string) => `Include ${names}`,
  inactive: (name: string) => `${name} (inactive)`,
  lessRest: (turns: number) => `Shorten the rest to ${counted(turns, 'turn')}`,
  moreInARow: (turns: number) => `Allow ${turns} turns in a row`,
  fewer: (role: string, count: number) =>
    count === 0
      ? `Go without ${role.toLowerCase()}`
      : `Reduce ${role.toLowerCase()} to ${counted(count, 'player')}`,
  enough: 'Then there are enough players',
  stillShort: (count: number) => `Helps, but leaves at least ${counted(count, 'slot')} empty`,
  noRemedy: 'No small change helps. Add members, or check their roles, absences and pairs.',
  generateAnyway: 'You can also generate the table as it is, and fill the empty slots by hand.',
  solved: 'There are enough players now',
};
