import type { Person } from '../domain/member';
import { toPlayers, type Player } from '../domain/players';
import { ROLES, type Role } from '../domain/roles';
import { hardestPace, type RestRules } from '../domain/rules';
import { sumOf } from '../domain/sum';
import type { RuleSet } from '../domain/table';
import { playsAnyOf, ROLE_SETS } from './role-sets';

/** Too few people play one of `roles`. The three counts describe the window that lacks most. */
export type Shortfall = Readonly<{
  roles: readonly Role[];
  windowLength: number;
  playersNeeded: number;
  playersThere: number;
  /** Every turn of every window that falls short. */
  turns: readonly number[];
  /** At least this many slots of these roles stay empty. */
  leastEmpty: number;
}>;

export type Shortfalls = Readonly<{ shortfalls: readonly Shortfall[]; leastEmpty: number }>;

type Available = Pick<Player, 'canPlay' | 'awayIn'>;

/** People who are there for the same turns. Most groups have only a few of these. */
type Party = { awayIn: readonly boolean[]; players: Available[] };

/** Neighbouring turns with `missing` more slots than the people who are there can fill. */
type Window = { from: number; length: number; missing: number; playersThere: number };

function partiesOf(players: readonly Available[]): Party[] {
  const parties = new Map<string, Party>();
  for (const player of players) {
    const key = player.awayIn.includes(true) ? player.awayIn.join() : 'always there';
    const party = parties.get(key) ?? { awayIn: player.awayIn, players: [] };
    party.players.push(player);
    parties.set(key, party);
  }
  return [...parties.values()];
}

/** Within one stint and its pause, nobody plays more than one stint. Earliest window first. */
function shortWindows(parties: readonly Party[], slots: readonly number[], rest: RestRules) {
  const { stint, pause } = hardestPace(rest);
  const windows: Window[] = [];
  const tallies = parties.map(({ awayIn, players }) => ({
    awayIn,
    size: players.length,
    there: 0,
  }));
  for (let from = 0; from < slots.length; from++) {
    let missing = 0;
    let playersThere = 0;
    for (const tally of tallies) tally.there = 0;
    for (let turn = from; turn < from + stint + pause && turn < slots.length; turn++) {
      missing += slots[turn] ?? 0;
      for (const tally of tallies) {
        if (tally.awayIn[turn]) continue;
        tally.there++;
        if (tally.there === 1) playersThere += tally.size;
        if (tally.there <= stint) missing -= tally.size;
      }
      if (missing > 0) windows.push({ from, length: turn - from + 1, missing, playersThere });
    }
  }
  return windows;
}

/** The most slots missing from windows that don't overlap, so that none is counted twice. */
function mostMissing(windows: readonly Window[], turnCount: number): number {
  const mostBefore = new Array<number>(turnCount + 1).fill(0);
  for (const { from, length, missing } of windows) {
    const total = (mostBefore[from] ?? 0) + missing;
    for (let turn = from + length; (mostBefore[turn] ?? total) < total; turn++) {
      mostBefore[turn] = total;
    }
  }
  return mostBefore[turnCount] ?? 0;
}

function describe(windows: readonly Window[], rest: RestRules) {
  const worst = windows.reduce((a, b) => (b.missing > a.missing ? b : a));
  const turnsEach = Math.min(worst.length, hardestPace(rest).stint);
  const turns = new Set<number>();
  for (const { from, length } of windows) {
    for (let turn = from; turn < from + length; turn++) turns.add(turn);
  }
  return {
    windowLength: worst.length,
    playersNeeded: worst.playersThere + Math.ceil(worst.missing / turnsEach),
    playersThere: worst.playersThere,
    turns: [...turns],
  };
}

/** `slots` gives each turn's slots by role. A set of roles is listed if it lacks more than its parts. */
export function shortfallsOf(
  players: readonly Available[],
  slots: readonly RuleSet['required'][],
  rest: RestRules,
): Shortfalls {
  const parties = partiesOf(players);
  const shortfalls: Shortfall[] = [];
  const known = new Map<string, number>();
  const leastEmptyIn = (roles: readonly Role[]) => known.get(roles.join()) ?? 0;

  for (const roles of ROLE_SETS.slice(1)) {
    const windows = shortWindows(
      parties.map((party) => ({
        awayIn: party.awayIn,
        players: party.players.filter((player) => playsAnyOf(player, roles)),
      })),
      slots.map((turn) => sumOf(roles, (role) => turn[role])),
      rest,
    );
    const leastEmpty = mostMissing(windows, slots.length);
    const inParts = Math.max(
      ...roles.map(
        (one) => leastEmptyIn([one]) + leastEmptyIn(roles.filter((role) => role !== one)),
      ),
    );
    if (leastEmpty > inParts) shortfalls.push({ roles, leastEmpty, ...describe(windows, rest) });
    known.set(roles.join(), Math.max(leastEmpty, inParts));
  }
  return { shortfalls, leastEmpty: leastEmptyIn(ROLES) };
}

/** What counting alone shows to be missing under `rules`. It leaves forbidden pairs out. */
export function countShortfalls(
  people: readonly Pick<Person, 'id' | 'roles'>[],
  rules: RuleSet,
): Shortfalls {
  const slots = new Array<RuleSet['required']>(rules.turnCount).fill(rules.required);
  return shortfallsOf([...toPlayers(people, rules, []).values()], slots, rules);
}
