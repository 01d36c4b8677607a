import { toPlayers, type Player } from '../../domain/players';
import { hardestPace, mayPlay } from '../../domain/rules';
import type { Board, Musician, Section } from '../board';
import type { Work } from '../effort';
import { keptApartCircles } from './circles';

// A market stands for the table with its ties between people cut. Each musician picks a whole row
// alone, for the best pay, and prices do the work of the slots' limits, the pairs and fairness.

export type Price = {
  value: number;
  /** The range in which a proof holds: see proof/regret.ts. */
  min: number;
  max: number;
  /** Its value at the end of the last round of a proof. */
  lastValue: number;
};

/** A section on offer. In a negotiation, `takers` have chosen it, and the next would get `offer`. */
export type Job = {
  readonly section: Section;
  readonly wage: Price;
  takers: number;
  offer: number;
};

/** One turn of people who are kept apart: only one of them may take it. */
export type Meeting = {
  readonly openings: readonly Opening[];
  readonly fine: Price;
  takers: number;
};

/** One turn of one musician's row. */
export type Opening = {
  readonly musician: Musician;
  readonly turn: number;
  readonly jobs: readonly Job[];
  readonly meetings: Meeting[];
  /** The most turns in a row that can start here, beside the fixed placements. */
  readonly longestStint: number;
  readonly next: Opening | undefined;
  /** The first turn to play again in, after a stint that ends here. */
  readonly afterPause: Opening | undefined;
  /** The best-paid of `jobs` at today's prices, and its pay after bonus and fines. */
  bestJob: Job | null;
  pay: number;
  /** The pay of the best row from this turn on, and the turns in a row with which it starts. */
  payFromHere: number;
  bestStint: number;
  /** The job of the row that the musician last chose. */
  chosen: Job | null;
};

/** `bonus` is paid for every turn played. The openings run from the last turn back to the first. */
export type Bidder = {
  readonly musician: Musician;
  readonly bonus: Price;
  readonly openings: readonly Opening[];
};

export type Market = Readonly<{ bidders: Bidder[]; jobs: Job[]; meetings: Meeting[] }>;

const newPrice = (): Price => ({ value: 0, min: -Infinity, max: Infinity, lastValue: 0 });

/** Asks the rules, by placing `player` in one turn after another and then taking that back. */
function longestStintFrom(board: Board, player: Player, jobsIn: Job[][], from: number): number {
  let turn = from;
  for (; turn < jobsIn.length; turn++) {
    const role = jobsIn[turn]?.[0]?.section.role;
    if (!role || !mayPlay(player, turn, role, board.rest)) break;
    player.roleIn[turn] = role;
  }
  player.roleIn.fill(null, from, turn);
  return turn - from;
}

function openingsOf(board: Board, musician: Musician, fixedRow: Player, jobsIn: Job[][]) {
  const { pause } = hardestPace(board.rest);
  const openings = new Array<Opening>(jobsIn.length);
  for (let turn = jobsIn.length - 1; turn >= 0; turn--) {
    openings[turn] = {
      musician,
      turn,
      jobs: jobsIn[turn] ?? [],
      meetings: [],
      longestStint: longestStintFrom(board, fixedRow, jobsIn, turn),
      next: openings[turn + 1],
      afterPause: openings[turn + 1 + pause],
      chosen: null,
      bestJob: null,
      pay: 0,
      bestStint: 0,
      payFromHere: 0,
    };
  }
  return openings;
}

/** `rows` holds the openings of each member of one circle. */
function meetingsOf(board: Board, rows: readonly Opening[][]): Meeting[] {
  return board.sectionsIn.map((_, turn) => {
    const openings = rows.flatMap((row) => row[turn] ?? []);
    const meeting = { openings, fine: newPrice(), takers: 0 };
    for (const opening of openings) opening.meetings.push(meeting);
    return meeting;
  });
}

export function* openMarket(board: Board): Work<Market> {
  const { memberSnapshot, rules, turns } = board.table;
  const fixedRows = toPlayers(memberSnapshot, rules, turns);
  const allJobsIn = board.sectionsIn.map((sections) =>
    sections.map((section) => ({ section, wage: newPrice(), takers: 0, offer: 0 })),
  );
  const jobsBySkills = new Map<string, Job[][]>();
  const openingsByPlayer = new Map<Player, Opening[]>();
  const bidders: Bidder[] = [];
  for (const musician of board.musicians) {
    const skills = Object.values(musician.canPlay).join();
    const jobsIn =
      jobsBySkills.get(skills) ??
      allJobsIn.map((jobs) => jobs.filter((job) => musician.canPlay[job.section.role]));
    jobsBySkills.set(skills, jobsIn);
    const openings = openingsOf(board, musician, fixedRows.get(musician.id) ?? musician, jobsIn);
    openingsByPlayer.set(musician, openings);
    bidders.push({ musician, bonus: newPrice(), openings: [...openings].reverse() });
    board.effort += 4 * openings.length;
    yield;
  }

  const meetings: Meeting[] = [];
  for (const circle of keptApartCircles(board.musicians)) {
    const rows = circle.map((player) => openingsByPlayer.get(player) ?? []);
    meetings.push(...meetingsOf(board, rows));
    board.effort += 4 * turns.length;
    yield;
  }
  return { bidders, jobs: allJobsIn.flat(), meetings };
}
