import { refreshBalance } from './fair-share';
import type { GroupData } from './group-data';
import { peopleAmong, toPerson, type Member, type PossiblePlayer } from './member';
import { addPairs, pairsAmong } from './pairs';
import type { RotationTable, RuleSet } from './table';

/** The part of a table that can change without making its turns anew. */
export type TableDetails = Pick<RotationTable, 'title' | 'eventDate' | 'timing'>;

const FIRST_RULES: RuleSet = {
  turnCount: 20,
  required: { bell: 2, drum: 2, largeDrum: 1 },
  minRest: 1,
  maxConsecutive: 2,
  memberIds: [],
  forbiddenPairs: [],
};

/** A table that is yet to be set up. It gets its id and its dates when it is stored. */
export function blankTable(group: GroupData): RotationTable {
  return {
    id: '',
    title: '',
    eventDate: null,
    rules: startingRules(group),
    turns: [],
    memberSnapshot: [],
    source: 'local',
    state: 'generated',
    createdAt: '',
    updatedAt: '',
  };
}

/** Absences and balancing belong to one day, so they aren't carried on. */
function startingRules({ members, tables }: GroupData): RuleSet {
  const { turnCount, required, minRest, maxConsecutive, forbiddenPairs } =
    newestLocalTable(tables)?.rules ?? FIRST_RULES;
  return {
    turnCount,
    required,
    minRest,
    maxConsecutive,
    memberIds: members.filter(({ inactive }) => !inactive).map(({ id }) => id),
    forbiddenPairs: pairsAmong(forbiddenPairs, members),
  };
}

/**
 * A duplicate becomes the newest table, from which the next one starts. So it takes on the pairs
 * that were added after its original was made, or they would be forgotten.
 */
export function withCurrentPairs(table: RotationTable, group: GroupData): RotationTable {
  if (table.source === 'imported') return table;
  const forbiddenPairs = addPairs(table.rules.forbiddenPairs, startingRules(group).forbiddenPairs);
  return { ...table, rules: { ...table.rules, forbiddenPairs } };
}

function newestLocalTable(tables: readonly RotationTable[]): RotationTable | undefined {
  const oldestFirst = tables
    .filter(({ source }) => source === 'local')
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return oldestFirst.pop();
}

/** Everyone who may take part. An imported table's people were never in this phone's list. */
export function possiblePlayers(
  table: RotationTable,
  members: readonly Member[],
): readonly PossiblePlayer[] {
  return table.source === 'local' ? members : table.memberSnapshot;
}

/** What the assigner is given: `table` with its people and its balanced tables as they are today. */
export function toDraft(table: RotationTable, { members, tables }: GroupData): RotationTable {
  const { rules } = table;
  const people = peopleAmong(possiblePlayers(table, members), rules.memberIds);
  const remaining = new Set(people.map(({ id }) => id));
  return {
    ...table,
    memberSnapshot: people.map(toPerson),
    rules: {
      ...rules,
      memberIds: [...remaining],
      absences: rules.absences?.filter(({ memberId }) => remaining.has(memberId)),
      balanceWith: rules.balanceWith && refreshBalance(rules.balanceWith, tables),
    },
  };
}

/** The turns whose labels go when a draft is generated, since its rules now ask for fewer turns. */
export function turnsLosingLabels({ turns, rules }: RotationTable): number[] {
  return turns
    .slice(rules.turnCount)
    .filter(({ label }) => label)
    .map(({ index }) => index);
}
