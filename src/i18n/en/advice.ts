import { counted } from './common';
import { turnList } from './generation';

const restOf = (turns: number) => (turns === 1 ? "1 turn's rest" : `${turns} turns' rest`);

export const advice = {
  warning: (count: number) => `At least ${counted(count, 'slot')} will stay empty`,
  title: 'Filling the gaps',

  /** A shortfall is told as a pace, a demand and a supply. */
  shortfall: (pace: string, demand: string, supply: string) => `${pace}, ${demand}. ${supply}.`,
  pace: {
    oneTurn: 'In each turn',
    rest: (turns: number) => `With ${restOf(turns)}`,
    inARow: (turns: number) => `With at most ${counted(turns, 'turn')} in a row`,
  },
  demand: {
    roles: (roles: readonly string[], count: number) =>
      `${roles.join(' and ').toLowerCase()} ${roles.length === 1 ? 'takes' : 'together take'} ${counted(count, 'player')}`,
    everyRole: (count: number) => `this takes ${counted(count, 'member')}`,
  },
  supply: {
    always: (count: number) => `You have ${count}`,
    whileAway: (count: number, turns: readonly number[]) =>
      `With people away, you are down to ${count} during ${turnList(turns)}`,
  },
  onePair: (pair: string) => `There are enough players, but not while ${pair} are kept apart.`,
  severalPairs: (pairs: readonly string[]) =>
    `There are enough players, but not while all these pairs are kept apart: ${pairs.join('; ')}.`,

  remedies: 'Tap a change to make it',
  include: (names: string) => `Include ${names}`,
  lessRest: (turns: number) => `Shorten the rest to ${counted(turns, 'turn')}`,
  moreInARow: (turns: number) => `Allow ${turns} turns in a row`,
  fewer: (role: string, count: number) =>
    count === 0 ? `Go without ${role.toLowerCase()}` : `Have ${count} on ${role.toLowerCase()}`,
  enough: 'Then there are enough players',
  stillShort: (count: number) => `Helps, but leaves at least ${counted(count, 'slot')} empty`,
  noRemedy: 'No small change helps. Add members, or check their roles, absences and pairs.',
  generateAnyway: 'You can also generate the table as it is, and fill the gaps by hand.',
  solved: 'There are enough players now',
};
