import type { RotationTable } from '../../domain/table';
import { Replan } from './replan';

export function SomeoneArrivedScreen({ table }: { table: RotationTable }) {
  return <Replan table={table} kind="arrived" />;
}
