import { talliesElsewhere } from '../domain/fair-share';
import { toPlayers, type Player } from '../domain/players';
import { perRole, ROLES, type Role } from '../domain/roles';
import type { RestRules } from '../domain/rules';
import { sumOf } from '../domain/sum';
import type { RotationTable, Turn } from '../domain/table';
import { unevennessOf, type Cost, type Totals } from './cost';
import { seededRandom, type Random } from './random';

/** The fewest changes with which a chain has come here so far: see moves/chain.ts. */
export type Marked = { reachedWith: number };

/** The slots of one role in one turn that are the assigner's to fill. */
export type Section = {
  readonly turn: number;
  readonly role: Role;
  readonly size: number;
  /** Someone fixed keeps the role from falling silent. */
  readonly hasFixedPlayer: boolean;
  readonly players: Musician[];
} & Marked;

export type Musician = Player & {
  /** By turn. A fixed placement is in `roleIn` but not here, so rules see it and no move does. */
  readonly sectionIn: (Section | null)[];
  readonly timesOn: Record<Role, number>;
  /** Both counts include the tables balanced with. */
  played: number;
  readonly present: number;
  /** In a re-plan, the row in the old table. */
  oldRoleIn: readonly (Role | null)[] | null;
  /** For a newcomer, what `played` should come to. */
  due: number;
} & Marked;

/** One entry into or exit from a section. With the steps before it, it stands for a whole table. */
export type Step = {
  readonly previous: Step | null;
  readonly depth: number;
  readonly musician: Musician;
  readonly section: Section;
};

/** The table being worked on. Only steps.ts changes who plays where. */
export type Board = {
  /** Holds the fixed placements alone. */
  readonly table: RotationTable;
  readonly rest: RestRules;
  readonly musicians: readonly Musician[];
  readonly skilledIn: Record<Role, readonly Musician[]>;
  /** In the order of filling: turn by turn, scarcest role first. */
  readonly sections: readonly Section[];
  readonly sectionsIn: readonly (readonly Section[])[];
  readonly random: Random;
  readonly cost: Cost;
  readonly totals: Totals;
  /** Off until the search is over, since it would bar the moves between equal tables. */
  countsSameness: boolean;
  lastStep: Step | null;
  /** Counts the work done. It stands in for the clock, so a seed gives one table on any device. */
  effort: number;
};

function musiciansOf({ memberSnapshot, rules, turns }: RotationTable): Musician[] {
  const elsewhere = talliesElsewhere(rules.balanceWith);
  return [...toPlayers(memberSnapshot, rules, turns).values()].map((player) => {
    const { played = 0, present = 0 } = elsewhere.get(player.id) ?? {};
    const roles = player.roleIn.filter(Boolean);
    // Extended in place, since players refer to one another.
    return Object.assign(player, {
      sectionIn: new Array<Section | null>(rules.turnCount).fill(null),
      timesOn: perRole((role) => roles.filter((other) => other === role).length),
      played: played + roles.length,
      present: present + rules.turnCount - player.awayIn.filter(Boolean).length,
      oldRoleIn: null,
      due: 0,
      reachedWith: Infinity,
    });
  });
}

function sectionsOf({ index, slots }: Turn): Section[] {
  return ROLES.map((role) => ({
    turn: index,
    role,
    size: slots.filter((slot) => slot.role === role && slot.memberId === null).length,
    hasFixedPlayer: slots.some((slot) => slot.role === role && slot.memberId !== null),
    players: [],
    reachedWith: Infinity,
  }))
    .filter((section) => section.size > 0)
    .reverse();
}

/** Whoever is in `table` is fixed there. Its empty slots from `fromTurn` on are to be filled. */
export function createBoard(table: RotationTable, seed: number, fromTurn = 0): Board {
  const musicians = musiciansOf(table);
  const sectionsIn = table.turns.map((turn) => (turn.index < fromTurn ? [] : sectionsOf(turn)));
  const sections = sectionsIn.flat();
  const totals = {
    present: sumOf(musicians, ({ present }) => present),
    played: sumOf(musicians, ({ played }) => played),
    squares: sumOf(musicians, ({ played }) => played * played),
    products: sumOf(musicians, ({ played, present }) => played * present),
  };
  return {
    table,
    rest: table.rules,
    musicians,
    skilledIn: perRole((role) => musicians.filter((musician) => musician.canPlay[role])),
    sections,
    sectionsIn,
    random: seededRandom(seed),
    cost: {
      silent: sections.filter(isSilent).length,
      empty: sumOf(sections, ({ size }) => size),
      owed: 0,
      changes: 0,
      unevenness: unevennessOf(totals),
      sameness: 0,
    },
    totals,
    countsSameness: false,
    lastStep: null,
    effort: 0,
  };
}

/** Turns played above one's fair share, scaled by `totals.present` to a whole number. */
export function surplusOf({ totals }: Board, { played, present }: Musician): number {
  return played * totals.present - totals.played * present;
}

export function hasRoom({ players, size }: Section): boolean {
  return players.length < size;
}

export function isSilent({ players, hasFixedPlayer }: Section): boolean {
  return players.length === 0 && !hasFixedPlayer;
}

export function rowOf({ sectionIn }: Musician): Section[] {
  return sectionIn.filter((section) => section !== null);
}
