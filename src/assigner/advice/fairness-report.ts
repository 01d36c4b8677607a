import { refreshBalance } from '../../domain/fair-share';
import { statisticsOf, type Statistics } from '../../domain/statistics';
import type { BalancedTable, RotationTable } from '../../domain/table';
import { explainStandOuts, type StandOutReason } from './stand-outs';

export const SCOPES = ['thisTable', 'combined'] as const;

/** Whether the tables that this one is balanced with are counted too. */
export type Scope = (typeof SCOPES)[number];

export type FairnessReport = Statistics & {
  /** The titles of the tables that this one is balanced with. */
  balancedWith: string[];
  isFairest: boolean;
  /** By member id. */
  reasons: ReadonlyMap<string, StandOutReason>;
};

/** A table's statistics, with what may truthfully be claimed of them. */
export function fairnessReport(
  table: RotationTable,
  tables: readonly RotationTable[],
  scope: Scope,
): FairnessReport {
  const asGenerated = table.rules.balanceWith ?? [];
  const others = refreshBalance(asGenerated, tables);
  const statistics = statisticsOf(table, scope === 'combined' ? others : []);

  // The proof is of the combined counts as they were, so an edit to another table withdraws it too.
  const isFairest = table.proof?.fairest === true && haveSameTallies(others, asGenerated);
  const showsProvenCounts = isFairest && (scope === 'combined' || others.length === 0);
  return {
    ...statistics,
    balancedWith: others.map(({ title }) => title),
    isFairest,
    reasons: showsProvenCounts ? explainStandOuts(table, statistics.members) : new Map(),
  };
}

function haveSameTallies(a: readonly BalancedTable[], b: readonly BalancedTable[]): boolean {
  const figuresOf = ({ tallies }: BalancedTable) =>
    tallies.map(({ memberId, played, present }) => [memberId, played, present]);
  return JSON.stringify(a.map(figuresOf)) === JSON.stringify(b.map(figuresOf));
}
