import type { RotationTable } from '../../domain/table';
import { Replan } from './replan';

export function SomeoneLeftScreen({ table }: { table: RotationTable }) {
  return <Replan table={table} kind="left" />;
}
