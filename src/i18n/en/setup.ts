import { MAX_BALANCED_TABLES, MAX_LENGTH } from '../../domain/limits';
import { counted } from './common';

export const setup = {
  newTable: 'New table',
  titleAndRules: 'Title and rules',
  generate: 'Generate',
  noMembers: {
    title: 'Add your members first',
    message: 'A table is made from the people in your member list.',
    addOne: 'Add a member',
  },
  noRoom: 'No room for another table',

  title: 'Title',
  titleExample: 'e.g. Festival eve',
  eventDate: 'Event date',
  errors: {
    required: 'Enter a title',
    tooLong: `Keep the title to ${MAX_LENGTH.title} characters or fewer`,
    noSlots: 'Give at least one role a player',
    noMembers: 'Choose at least one member',
  },

  turnCount: 'Number of turns',
  playersEachTurn: 'Players in each turn',
  rest: 'Rest',
  minRest: 'Turns of rest',
  minRestHint: 'After playing, everyone sits out at least this many turns.',
  maxConsecutive: 'Most turns in a row',
  maxConsecutiveUnused: 'Only used when rest is 0. With rest, nobody plays twice in a row.',

  members: {
    title: 'Members taking part',
    summary: (chosen: number, all: number) => `${chosen} of ${counted(all, 'member')}`,
    andMore: (names: string, count: number) => `${names} and ${count} more`,
  },

  options: 'More options',
  none: 'None',
  remove: (what: string) => `Remove: ${what}`,

  pairs: {
    title: 'Forbidden pairs',
    hint: 'Two members who never play in the same turn. Pairs are private, and carry on to your next table.',
    summary: (count: number) => counted(count, 'pair'),
    add: 'Add a pair',
    chooseTwo: 'Choose two members',
    keepApart: 'Keep them apart',
    pair: (first: string, second: string) => `${first} and ${second}`,
    unlisted: '(not listed)',
    moreElsewhere: (summary: string, count: number) =>
      `${summary} (other tables have ${count} more)`,
    elsewhere: 'Kept apart in other tables',
    addThis: (pair: string) => `Add: ${pair}`,
    dormant: "They aren't both taking part. Kept for later tables.",
  },

  away: {
    title: 'Who is away',
    hint: 'For those who come late or go home early. Their share of turns follows the time that they are there.',
    summary: (count: number) => `${counted(count, 'member')} away`,
    add: 'Add an absence',
    markAway: 'Mark as away',
    who: 'Who',
    wholeGrades: 'Whole grades',
    byName: 'Choose by name',
    when: 'When',
    kinds: { leavesEarly: 'Leaves early', arrivesLate: 'Arrives late', stepsOut: 'Steps out' },
    from: 'First turn away',
    to: 'Last turn away',
    end: 'End',
    leavesAt: (time: string) => `Away from ${time}`,
    backAt: (time: string) => `Here from ${time}`,
    untilTheEnd: (from: number) => `Turn ${from + 1} to the end`,
    turns: (from: number, to: number) =>
      from === to ? `Turn ${from + 1}` : `Turns ${from + 1}–${to + 1}`,
    withTimes: (turns: string, from: string, to: string) => `${turns} (${from}–${to})`,
    afterLastTurn: "Starts after the last turn, so it won't be kept",
  },

  times: {
    title: 'Times',
    start: 'Start time',
    hint: 'With a start time, every turn shows when it begins.',
    minutesPerTurn: 'Minutes per turn',
    summary: (start: string, end: string, minutes: number) =>
      `${start}–${end}, ${counted(minutes, 'minute')} a turn`,
  },

  balance: {
    title: 'Balance with',
    hint: 'Choose other tables, such as day one. Whoever played less there plays more here.',
    choose: 'Choose tables',
    noOthers: 'There is no other table with these members yet.',
    limit: `You can balance with up to ${MAX_BALANCED_TABLES} tables. Untick one first.`,
    notOnPhone: 'Not on this phone. Its saved counts are used.',
  },
};
