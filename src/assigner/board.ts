import { talliesElsewhere, turnsPresent } from '../domain/fair-share';
import { toPlayers, type Player } from '../domain/players';
import { perRole, ROLES, type Role } from '../domain/roles';
import { mostTurns, type RestRules } from '../domain/rules';
import { sumOf } from '../domain/sum';
import type { RotationTable, Turn } from '../domain/table';
import { unevennessOf, type Cost, type Totals } from './cost';
import { seededRandom, type Random } from './random';

/** The slots of one role in one turn that are the assigner's to fill. */
export type Section = {
  /** Its place in `board.sections`. */
  readonly index: number;
  readonly turn: number;
  readonly role: Role;
  readonly size: number;
  /** Someone fixed keeps the role from falling silent. */
  readonly hasFixedPlayer: boolean;
  readonly players: Musician[];
};

export type Musician = Player & {
  /** Their place in `board.musicians`. */
  readonly index: number;
  /** By turn. A fixed placement is in `roleIn` but not here, so rules see it and no move does. */
  readonly sectionIn: (Section | null)[];
  readonly timesOn: Record<Role, number>;
  /** This count and the next two include the tables balanced with. */
  played: number;
  readonly present: number;
  /** Rest and absences keep `played` from going above this. */
  readonly mostPlayed: number;
  /** In a re-plan, the row in the old table. */
  oldRoleIn: readonly (Role | null)[] | null;
  /** For a newcomer, what `played` should come to. */
  due: number;
};

/** One entry into or exit from a section. With the steps before it, it stands for a whole table. */
export type Step = {
  readonly previous: Step | null;
  /** How many steps lead here from the empty board. */
  readonly depth: number;
  readonly musician: Musician;
  readonly action: 'enters' | 'leaves';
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
  /** Off during the search, which has to move freely among tables that are as full and as fair. */
  countsSameness: boolean;
  lastStep: Step | null;
  /** Counts the work done. It stands in for the clock, so a seed gives one table on any device. */
  effort: number;
};

function musiciansOf({ memberSnapshot, rules, turns }: RotationTable): Musician[] {
  const elsewhere = talliesElsewhere(rules.balanceWith);
  return [...toPlayers(memberSnapshot, rules, turns).values()].map((player, index) => {
    const { played = 0, present = 0 } = elsewhere.get(player.id) ?? {};
    const roles = player.roleIn.filter(Boolean);
    // Extended in place, since players refer to one another.
    return Object.assign(player, {
      index,
      sectionIn: new Array<Section | null>(rules.turnCount).fill(null),
      timesOn: perRole((role) => roles.filter((other) => other === role).length),
      played: played + roles.length,
      present: present + turnsPresent(player),
      mostPlayed: played + roles.length + mostTurns(player, rules),
      oldRoleIn: null,
      due: 0,
    });
  });
}

const SCARCEST_FIRST = [...ROLES].reverse();

function sectionsByTurn(turns: readonly Turn[], fromTurn: number): Section[][] {
  let index = 0;
  return turns.map(({ index: turn, slots }) =>
    SCARCEST_FIRST.flatMap((role) => {
      const ofRole = slots.filter((slot) => slot.role === role);
      const size = ofRole.filter((slot) => slot.memberId === null).length;
      if (turn < fromTurn || size === 0) return [];
      return {
        index: index++,
        turn,
        role,
        size,
        hasFixedPlayer: size < ofRole.length,
        players: [],
      };
    }),
  );
}

/** Whoever is in `table` is fixed there. Its empty slots from `fromTurn` on are to be filled. */
export function createBoard(table: RotationTable, seed: number, fromTurn = 0): Board {
  const musicians = musiciansOf(table);
  const sectionsIn = sectionsByTurn(table.turns, fromTurn);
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
