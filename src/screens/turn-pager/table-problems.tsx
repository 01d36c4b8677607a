import type { RotationTable } from '../../domain/table';
import { violationsOf } from '../../domain/violations';
import { ProblemLine } from '../../ui/problem-line';
import { useStrings } from '../../ui/use-strings';
import { GapsNotice } from '../generation/gaps-notice';

/** Says which turns need a look, since only one turn is in view at a time. */
export function TableProblems({ table }: { table: RotationTable }) {
  const words = useStrings().table;
  const turns = [...new Set(violationsOf(table).map(({ turn }) => turn))];
  return (
    <>
      {turns.length > 0 && <ProblemLine text={words.brokenIn(turns)} />}
      <GapsNotice table={table} />
    </>
  );
}
