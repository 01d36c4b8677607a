import * as z from 'zod/mini';
import { MAX_SLOTS_PER_TURN, TURN_COUNT } from '../../domain/limits';
import { ROLES } from '../../domain/roles';
import {
  TABLE_SOURCES,
  TABLE_STATES,
  type RotationTable,
  type RuleSet,
  type Slot,
  type Turn,
} from '../../domain/table';
import { ruleFields, tableFields } from './fields';
import { personSchema } from './member-schema';
import { hasNoRepeats, id, listById, timestamp, type EveryField } from './schema-parts';

/** A table's id goes into routes, where "new" is taken and signs such as % and / don't survive. */
const tableId = z.string().check(z.regex(/^(?!new$)[\p{L}\p{N} _-]+$/u, 'Not a usable table id'));

const turnNumber = z.int().check(z.gte(0), z.lte(TURN_COUNT.max));

const forbiddenPair = z
  .tuple([id, id])
  .check(z.refine(hasNoRepeats, 'A pair names the same member twice'));

const absence = z
  .object({ memberId: id, from: turnNumber, to: turnNumber })
  .check(z.refine(({ from, to }) => from <= to, 'An absence ends before it starts'));

const tally = z.object({ memberId: id, played: turnNumber, present: turnNumber });

const rules = z.object({
  ...ruleFields,
  memberIds: z.array(id).check(z.refine(hasNoRepeats, 'An id is repeated')),
  forbiddenPairs: z.array(forbiddenPair),
  absences: z.optional(z.array(absence)),
  balanceWith: z.optional(
    z.array(z.object({ tableId: id, title: tableFields.title, tallies: z.array(tally) })),
  ),
} satisfies EveryField<RuleSet>);

const slot = z.object({
  role: z.enum(ROLES),
  memberId: z.nullable(z.string()),
  pinned: z.optional(z.boolean()),
} satisfies EveryField<Slot>);

const turn = z.object({
  index: turnNumber,
  slots: z
    .array(slot)
    .check(z.maxLength(MAX_SLOTS_PER_TURN, `A turn has over ${MAX_SLOTS_PER_TURN} slots`)),
  label: z.optional(tableFields.turnLabel),
} satisfies EveryField<Turn>);

/** `resting` and `hasViolations` are left out: both are worked out from the slots when needed. */
const table = z.object({
  id: tableId,
  title: tableFields.title,
  eventDate: tableFields.eventDate,
  timing: z.optional(tableFields.timing),
  rules,
  turns: z.array(turn),
  memberSnapshot: listById(personSchema),
  source: z.enum(TABLE_SOURCES),
  state: z.enum(TABLE_STATES),
  proof: z.optional(z.object({ fullest: z.boolean(), fairest: z.boolean() })),
  createdAt: timestamp,
  updatedAt: timestamp,
} satisfies EveryField<RotationTable>);

export const tableSchema: z.ZodMiniType<RotationTable> = z.pipe(
  table.check(
    z.refine(hasEveryTurnInOrder, 'Turns are missing or out of order'),
    z.refine(knowsEveryone, 'A member is missing from memberSnapshot'),
    z.refine(hasNobodyTwiceInATurn, 'A member holds two slots in one turn'),
  ),
  z.transform((checked) => toOwnConventions(checked)),
);

function playersIn({ slots }: Turn): string[] {
  return slots.map(({ memberId }) => memberId).filter((memberId) => memberId !== null);
}

function hasEveryTurnInOrder({ rules, turns }: RotationTable): boolean {
  const first = turns[0]?.index === 1 ? 1 : 0;
  return turns.length === rules.turnCount && turns.every(({ index }, i) => index === first + i);
}

function knowsEveryone({ rules, turns, memberSnapshot }: RotationTable): boolean {
  const known = new Set(memberSnapshot.map((person) => person.id));
  const areKnown = (ids: readonly string[]) => ids.every((memberId) => known.has(memberId));
  return areKnown(rules.memberIds) && turns.map(playersIn).every(areKnown);
}

function hasNobodyTwiceInATurn({ turns }: RotationTable): boolean {
  return turns.map(playersIn).every(hasNoRepeats);
}

/**
 * Another program may count turns from 1, place someone who isn't in `memberIds`, or list people
 * in the snapshot who take no part. A table from this app comes through as it was.
 */
function toOwnConventions(table: RotationTable): RotationTable {
  const takingPart = new Set(table.rules.memberIds.concat(...table.turns.map(playersIn)));
  return {
    ...table,
    rules: { ...table.rules, memberIds: [...takingPart] },
    turns: table.turns.map((turn, index) => ({ ...turn, index })),
    memberSnapshot: table.memberSnapshot.filter((person) => takingPart.has(person.id)),
  };
}
