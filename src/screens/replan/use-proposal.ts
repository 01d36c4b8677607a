import { useState } from 'react';
import type { Plan } from '../../assigner/plan';
import { replanTable } from '../../assigner/replan';
import { toReplanDraft, type Attendance } from '../../domain/attendance';
import { changesBetween, type TurnChanges } from '../../domain/changes';
import type { RotationTable } from '../../domain/table';
import { useApp } from '../../state/app-context';
import { commitTable, findTable, undo } from '../../state/table-actions';
import { useSearch } from '../generation/use-search';

/** A mended table, with what led to it. It is stored only once it is approved. */
export type Proposal = Plan &
  Readonly<{
    before: RotationTable;
    attendance: Attendance;
    newcomerIds: readonly string[];
    changes: readonly TurnChanges[];
    approved: boolean;
  }>;

/** A search that is cancelled leaves the earlier proposal in place. */
export function useProposal(table: RotationTable) {
  const app = useApp();
  const search = useSearch();
  const [latest, setLatest] = useState<Proposal | null>(null);
  const stored = () => findTable(app.store, table.id);

  // A proposal lapses when anything else changes the table, such as an undo or an import.
  const expected = latest?.approved ? latest.table : latest?.before;
  const proposal = expected === table ? latest : null;

  async function propose(attendance: Attendance): Promise<void> {
    const { draft, newcomerIds } = toReplanDraft(table, attendance, app.store);
    const request = { fromTurn: attendance.fromTurn, newcomerIds };
    const plan = await search.run((seed) => replanTable(draft, request, seed));
    // The earlier proposal may have been approved while this one was being worked out.
    if (!plan || stored() !== table) return;
    const changes = changesBetween(table, plan.table);
    setLatest({ ...plan, before: table, attendance, newcomerIds, changes, approved: false });
  }

  // These two ask the store, since a second tap can come before the first one is drawn.
  function approve() {
    if (!proposal || stored() !== proposal.before) return;
    commitTable(app, proposal.table);
    setLatest({ ...proposal, table: stored() ?? proposal.table, approved: true });
  }

  function takeBack() {
    if (stored() === proposal?.table) undo(app, table.id);
  }

  return { proposal, search, propose, approve, takeBack };
}
