import { useCallback, useMemo, useState } from 'react';
import type { Member } from '../../domain/member';
import type { Entry } from '../../domain/roster/entry';
import { planRoster, STEP_KINDS } from '../../domain/roster/plan';
import type { Roster } from '../../formats/roster/read-roster';
import { useStore } from '../../state/app-context';
import { useSelection } from '../../ui/use-selection';

export type ChangeEntries = (changed: readonly Entry[]) => void;

/** A roster with the organiser's answers so far, and what confirming it would do. */
export function useDraft(roster: Roster) {
  const store = useStore();
  // Confirm freezes the plan, or every row would turn to "No change" while the screen slides away.
  const [frozen, setFrozen] = useState<readonly Member[] | null>(null);
  const members = frozen ?? store.members;
  const { selected: sheets, toggle: toggleSheet } = useSelection([roster[0].sheet]);
  const [answered, setAnswered] = useState<ReadonlyMap<string, Entry>>(new Map());

  const asRead = useMemo(
    () => roster.filter(({ sheet }) => sheets.has(sheet)).flatMap((list) => list.entries),
    [roster, sheets],
  );
  // Rows are ordered as they were first read, so that none jumps away when it is answered.
  const firstKinds = useMemo(
    () => planRoster(asRead, members).map(({ kind }) => kind),
    [asRead, members],
  );
  const { entries, steps } = useMemo(() => {
    const current = asRead.map((entry) => answered.get(entry.id) ?? entry);
    const plan = planRoster(current, members);
    const ordered = STEP_KINDS.flatMap((kind) => plan.filter((_, i) => firstKinds[i] === kind));
    return { entries: current, steps: ordered };
  }, [asRead, answered, members, firstKinds]);

  const change = useCallback<ChangeEntries>((changed) => {
    const byId = changed.map((entry) => [entry.id, entry] as const);
    setAnswered((before) => new Map([...before, ...byId]));
  }, []);

  const freeze = () => setFrozen(members);

  return { entries, steps, change, freeze, hasAnswers: answered.size > 0, sheets, toggleSheet };
}
