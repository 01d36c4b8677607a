import type { RotationTable } from '../../domain/table';
import { violationsOf } from '../../domain/violations';
import { useStrings } from '../../ui/use-strings';
import { GapsNotice } from '../generation/gaps-notice';
import { Reasons } from './reasons';

/** Says which turns need a look, since only one turn is in view at a time. */
export function TableProblems({ table }: { table: RotationTable }) {
  const words = useStrings().table;
  const turns = [...new Set(violationsOf(table).map(({ turn }) => turn))];
  return (
    <>
      {turns.length > 0 && <Reasons reasons={[words.brokenIn(turns)]} />}
      <GapsNotice table={table} />
    </>
  );
}
